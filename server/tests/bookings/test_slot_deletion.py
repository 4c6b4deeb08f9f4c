import pytest

from tests.bookings.helpers import (
    create_slot,
    get_booked_count,
    get_state,
    update_record,
)
from tests.factories import BookingFactory
from tests.fairs.helpers import get_notified_user_ids
from tests.responses import get_outcome


def test_deleting_a_slot_cancels_its_booking(recruiter_client, slot, booking):
    response = recruiter_client.delete(f"/slots/{slot.id}")

    assert response.status_code == 204
    assert (get_state(booking), get_booked_count(slot)) == ("cancelled", 0)


def test_deleting_a_slot_with_three_bookings_notifies_those_three(
    recruiter_client, slot, later_slot
):
    update_record(slot, capacity=3)
    bookings = BookingFactory.create_batch(3, slot=slot)
    BookingFactory(slot=slot, state="cancelled")
    BookingFactory(slot=later_slot)

    recruiter_client.delete(f"/slots/{slot.id}")

    expected_user_ids = sorted(booking.student_id for booking in bookings)
    assert get_notified_user_ids(kind="booking_cancelled") == expected_user_ids


def test_booking_keeps_the_details_of_its_deleted_slot(
    recruiter_client, student_client, booking, recruiter
):
    recruiter_client.delete(f"/slots/{booking.slot_id}")

    [result] = student_client.get("/bookings").json()["results"]

    assert (result["recruiterName"], result["minutes"]) == (recruiter.user.display_name, 15)


@pytest.mark.parametrize("state", ["booked", "attended", "noShow"])
def test_started_slot_cannot_be_deleted(recruiter_client, started_booking, state):
    update_record(started_booking, state=state)

    response = recruiter_client.delete(f"/slots/{started_booking.slot_id}")

    assert (get_outcome(response), get_state(started_booking)) == ((409, "slot_started"), state)


def test_deleted_slot_is_not_found(recruiter_client, slot):
    recruiter_client.delete(f"/slots/{slot.id}")

    assert recruiter_client.delete(f"/slots/{slot.id}").status_code == 404


def test_recruiter_can_delete_a_colleagues_slot(recruiter_client, fair_employer):
    assert recruiter_client.delete(f"/slots/{create_slot(fair_employer, 0).id}").status_code == 204


def test_recruiter_of_another_employer_cannot_delete(other_recruiter_client, slot):
    assert other_recruiter_client.delete(f"/slots/{slot.id}").status_code == 404
