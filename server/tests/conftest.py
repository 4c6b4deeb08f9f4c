"""Fixtures that describe one school with one fair, one employer and one user of each role."""

import pytest
from rest_framework.test import APIClient

from tests import event_recorder, factories
from tests.clients import create_client


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def published_events(settings):
    """The (group name, event type) of each live update, recorded when its transaction commits."""
    settings.EVENT_SENDER = f"{event_recorder.__name__}.record_event"
    event_recorder.recorded_events.clear()
    return event_recorder.recorded_events


@pytest.fixture
def school(db):
    return factories.SchoolFactory()


@pytest.fixture
def fair(school):
    return factories.FairFactory(school=school)


@pytest.fixture
def fair_employer(fair):
    return factories.FairEmployerFactory(fair=fair)


@pytest.fixture
def employer(fair_employer):
    return fair_employer.employer


@pytest.fixture
def student(school):
    return factories.StudentFactory(school=school)


@pytest.fixture
def recruiter(employer):
    return factories.RecruiterFactory(employer=employer)


@pytest.fixture
def counselor(school):
    return factories.CounselorFactory(school=school)


@pytest.fixture
def slot(fair_employer, recruiter):
    return factories.SlotFactory(fair_employer=fair_employer, recruiter=recruiter)


@pytest.fixture
def booking(slot, student):
    return factories.BookingFactory(slot=slot, student=student)


@pytest.fixture
def guest_client(db):
    return APIClient()


@pytest.fixture
def student_client(student):
    return create_client(student)


@pytest.fixture
def recruiter_client(recruiter):
    return create_client(recruiter.user)


@pytest.fixture
def counselor_client(counselor):
    return create_client(counselor)
