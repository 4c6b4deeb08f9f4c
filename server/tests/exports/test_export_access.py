from datetime import timedelta

import pytest
from django.utils import timezone

from fairday.models.fairs import Fair, FairEmployer
from tests.clients import create_client
from tests.factories import CounselorFactory, RecruiterFactory


@pytest.fixture(params=["bookings.csv", "resumes.zip"])
def file_name(request):
    return request.param


@pytest.fixture
def url(fair, file_name):
    return f"/fairs/{fair.id}/{file_name}"


def test_export_is_an_uncached_attachment_with_a_plain_name(recruiter_client, url, file_name):
    Fair.objects.update(name="../Fall/Winter\r\n")

    response = recruiter_client.get(url)

    assert response["Content-Disposition"] == f'attachment; filename="Fall-Winter {file_name}"'
    assert response["Cache-Control"] == "private, no-store"


def test_guest_cannot_export(guest_client, url):
    assert guest_client.get(url).status_code == 401


def test_student_cannot_export(student_client, url):
    assert student_client.get(url).status_code == 403


def test_recruiter_of_an_employer_at_another_fair_cannot_export(url):
    assert create_client(RecruiterFactory().user).get(url).status_code == 404


def test_recruiter_of_a_withdrawn_employer_cannot_export(recruiter_client, url):
    FairEmployer.objects.update(deleted_at=timezone.now())

    assert recruiter_client.get(url).status_code == 404


def test_recruiter_who_signed_up_after_the_fair_cannot_export(url, fair, employer):
    sign_up_time = fair.ends_at + timedelta(minutes=1)
    recruiter = RecruiterFactory(employer=employer, user__created_at=sign_up_time)

    assert create_client(recruiter.user).get(url).status_code == 404


def test_recruiter_exports_after_the_fair_has_ended(recruiter_client, url, fair, time_machine):
    time_machine.move_to(fair.ends_at + timedelta(days=1))

    assert recruiter_client.get(url).status_code == 200


def test_counselor_of_another_school_cannot_export_bookings(fair):
    response = create_client(CounselorFactory()).get(f"/fairs/{fair.id}/bookings.csv")

    assert response.status_code == 404


def test_counselor_cannot_export_resumes(counselor_client, fair):
    assert counselor_client.get(f"/fairs/{fair.id}/resumes.zip").status_code == 403
