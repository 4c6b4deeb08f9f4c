from django.utils import timezone

from tests.bookings.helpers import (
    create_later_bookings,
    create_other_employer_slot,
    create_slot,
    get_booked_count,
    get_state,
    post_cancellation,
    post_reschedule,
    update_record,
)
from tests.clients import create_client
from tests.factories import BookingFactory, StudentFactory
from tests.responses import get_outcome


def test_reschedule_replaces_the_booking(student_client, booking, later_slot):
    response = post_reschedule(student_client, booking, later_slot)

    assert (response.status_code, response.json()["slotId"]) == (201, str(later_slot.id))
    assert (get_state(booking), response.json()["state"]) == ("cancelled", "booked")


def test_reschedule_moves_the_booked_count(student_client, booking, later_slot):
    post_reschedule(student_client, booking, later_slot)

    assert (get_booked_count(booking.slot), get_booked_count(later_slot)) == (0, 1)


def test_new_slot_may_overlap_the_replaced_booking(student_client, booking, fair_employer):
    assert (
        post_reschedule(student_client, booking, create_slot(fair_employer, 5)).status_code == 201
    )


def test_student_at_the_booking_limit_can_reschedule(student_client, booking, later_slot, fair):
    create_later_bookings(booking.student, fair, 7)

    assert post_reschedule(student_client, booking, later_slot).status_code == 201


def test_retry_answers_the_same_new_booking(student_client, booking, later_slot):
    first_response = post_reschedule(student_client, booking, later_slot)

    retry_response = post_reschedule(student_client, booking, later_slot)

    assert (retry_response.status_code, retry_response.json()) == (200, first_response.json())


def test_reschedule_to_the_held_slot_changes_nothing(student_client, booking):
    response = post_reschedule(student_client, booking, booking.slot)

    assert (response.status_code, response.json()["id"]) == (200, str(booking.id))


def test_refused_reschedule_keeps_the_old_booking(student_client, booking, later_slot):
    BookingFactory(slot=later_slot)

    response = post_reschedule(student_client, booking, later_slot)

    assert get_outcome(response) == (409, "slot_taken")
    assert (get_state(booking), get_booked_count(booking.slot)) == ("booked", 1)


def test_new_slot_may_not_overlap_another_booking(student_client, booking, later_slot, fair):
    BookingFactory(slot=create_other_employer_slot(fair, 60), student=booking.student)

    assert get_outcome(post_reschedule(student_client, booking, later_slot)) == (409, "overlap")


def test_reschedule_is_refused_while_booking_is_disabled(student_client, booking, later_slot, fair):
    update_record(fair, booking_enabled=False)

    response = post_reschedule(student_client, booking, later_slot)

    assert get_outcome(response) == (403, "booking_disabled")


def test_slot_of_another_employer_is_refused(student_client, booking, fair):
    response = post_reschedule(student_client, booking, create_other_employer_slot(fair, 60))

    assert get_outcome(response) == (400, "employer_mismatch")


def test_deleted_slot_is_refused(student_client, booking, later_slot):
    update_record(later_slot, deleted_at=timezone.now())

    response = post_reschedule(student_client, booking, later_slot)

    assert get_outcome(response) == (404, "slot_not_found")


def test_started_booking_cannot_be_rescheduled(student_client, started_booking, later_slot):
    response = post_reschedule(student_client, started_booking, later_slot)

    assert get_outcome(response) == (409, "slot_started")


def test_cancelled_booking_cannot_be_rescheduled(student_client, booking, later_slot):
    post_cancellation(student_client, booking)

    response = post_reschedule(student_client, booking, later_slot)

    assert get_outcome(response) == (409, "booking_final")


def test_another_student_cannot_reschedule(booking, later_slot):
    assert post_reschedule(create_client(StudentFactory()), booking, later_slot).status_code == 404
