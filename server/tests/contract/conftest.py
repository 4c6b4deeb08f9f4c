"""One record of each kind, and one caller for each relation that a user can have to them."""

import re

import pytest
from rest_framework.test import APIClient

from tests.clients import create_client
from tests.factories import CounselorFactory, FairEmployerFactory, RecruiterFactory, StudentFactory
from tests.images.builders import build_picture, upload_picture


@pytest.fixture
def create_caller_client(fair, student, recruiter, counselor):
    user_builders = {
        "student": lambda: student,
        "other_student": StudentFactory,
        "recruiter": lambda: recruiter.user,
        "other_employer_recruiter": lambda: (
            RecruiterFactory(employer=FairEmployerFactory(fair=fair).employer).user
        ),
        "other_school_recruiter": lambda: RecruiterFactory().user,
        "counselor": lambda: counselor,
        "other_counselor": CounselorFactory,
    }

    def create_caller_client(caller):
        return APIClient() if caller == "guest" else create_client(user_builders[caller]())

    return create_caller_client


@pytest.fixture
def path_values(fair, employer, recruiter, booking, counselor_client):
    """The value of each parameter that a URL pattern can have."""
    invite = counselor_client.post("/invite-codes", {"employerId": employer.id})
    logo = upload_picture(counselor_client, f"/employers/{employer.id}/logo", build_picture())
    return {
        "booking_id": booking.id,
        "code": invite.json()["code"],
        "employer_id": employer.id,
        "fair_id": fair.id,
        "image_id": re.fullmatch(r"/images/(.+)\.webp", logo.json()["logoUrl"])[1],
        "recruiter_id": recruiter.id,
        "resume_id": booking.resume_id,
        "slot_id": booking.slot_id,
    }
