from datetime import datetime, timedelta

import pytest

from tests.bookings.helpers import get_booked_count, get_state, post_cancellation, update_record
from tests.clients import create_client
from tests.factories import BookingFactory, RecruiterFactory, StudentFactory
from tests.responses import get_outcome


def test_acceptance_check_11_cancelling_frees_the_slot(student_client, booking):
    response = post_cancellation(student_client, booking)

    listed_bookings = student_client.get("/bookings").json()["results"]
    assert (response.status_code, response.json()["state"]) == (200, "cancelled")
    assert get_booked_count(booking.slot) == 0
    assert listed_bookings == [response.json()]


def test_cancelling_records_its_time(student_client, booking, time_machine):
    now = booking.starts_at - timedelta(seconds=1)
    time_machine.move_to(now, tick=False)

    response = post_cancellation(student_client, booking)

    assert datetime.fromisoformat(response.json()["cancelledAt"]) == now


def test_repeated_cancellation_decrements_nothing(student_client, booking):
    update_record(booking.slot, capacity=2)
    BookingFactory(slot=booking.slot)
    first_response = post_cancellation(student_client, booking)

    retry_response = post_cancellation(student_client, booking)

    assert (retry_response.status_code, retry_response.json()) == (200, first_response.json())
    assert get_booked_count(booking.slot) == 1


def test_any_recruiter_of_the_employer_can_cancel(booking, employer):
    post_cancellation(create_client(RecruiterFactory(employer=employer).user), booking)

    assert (get_state(booking), get_booked_count(booking.slot)) == ("cancelled", 0)


def test_student_can_cancel_while_booking_is_disabled(student_client, booking, fair):
    update_record(fair, booking_enabled=False)

    assert post_cancellation(student_client, booking).status_code == 200


@pytest.mark.parametrize("client_name", ["student_client", "recruiter_client"])
def test_started_booking_cannot_be_cancelled(request, started_booking, client_name):
    response = post_cancellation(request.getfixturevalue(client_name), started_booking)

    assert get_outcome(response) == (409, "slot_started")


@pytest.mark.parametrize("state", ["attended", "noShow"])
def test_final_booking_cannot_be_cancelled(student_client, started_booking, state):
    update_record(started_booking, state=state)

    assert get_outcome(post_cancellation(student_client, started_booking)) == (409, "booking_final")


def test_another_student_cannot_cancel(booking):
    assert post_cancellation(create_client(StudentFactory()), booking).status_code == 404


def test_recruiter_of_another_employer_cannot_cancel(other_recruiter_client, booking):
    assert post_cancellation(other_recruiter_client, booking).status_code == 404


def test_counselor_cannot_cancel(counselor_client, booking):
    assert post_cancellation(counselor_client, booking).status_code == 403
