import pytest

from tests.bookings.helpers import create_slot
from tests.clients import create_client
from tests.factories import FairEmployerFactory, RecruiterFactory


@pytest.fixture
def later_slot(fair_employer, recruiter):
    return create_slot(fair_employer, 60, recruiter=recruiter)


@pytest.fixture
def other_recruiter_client(fair):
    """A recruiter of another employer at the same fair."""
    return create_client(RecruiterFactory(employer=FairEmployerFactory(fair=fair).employer).user)


@pytest.fixture
def started_booking(booking, time_machine):
    time_machine.move_to(booking.starts_at, tick=False)
    return booking
