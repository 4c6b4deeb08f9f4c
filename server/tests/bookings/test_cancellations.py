"""The bulk cancellations behind account deletion, withdrawal and fair deletion."""

import pytest

from fairday.models.bookings import Booking, Slot
from fairday.models.notifications import Notification
from fairday.services.cancellations import (
    cancel_student_future_bookings,
    delete_future_slots,
    delete_recruiter_future_slots,
)
from tests.bookings.helpers import (
    create_later_bookings,
    create_other_employer_slot,
    create_slot,
    create_waiting_student,
    get_booked_count,
    get_state,
)
from tests.factories import BookingFactory
from tests.fairs.helpers import get_notified_user_ids


def test_student_cancellation_skips_started_bookings(started_booking, student, fair):
    future_bookings = create_later_bookings(student, fair, 2)

    cancel_student_future_bookings(student=student)

    assert get_state(started_booking) == "booked"
    assert [get_state(booking) for booking in future_bookings] == ["cancelled", "cancelled"]
    assert [get_booked_count(booking.slot) for booking in future_bookings] == [0, 0]


def test_student_cancellation_notifies_each_waitlist_of_its_own_employer(student, fair):
    expected_pairs = {
        (create_waiting_student(booking.fair_employer).id, booking.fair_employer.employer_id)
        for booking in create_later_bookings(student, fair, 2)
    }

    cancel_student_future_bookings(student=student)

    assert set(Notification.objects.values_list("user", "employer")) == expected_pairs


def test_recruiter_slot_deletion_skips_started_slots_and_colleagues(
    started_booking, later_slot, recruiter, fair_employer
):
    colleague_slot = create_slot(fair_employer, 60)

    delete_recruiter_future_slots(recruiter=recruiter)

    assert set(Slot.objects.filter(deleted_at=None)) == {started_booking.slot, colleague_slot}


def test_recruiter_slot_deletion_notifies_the_students(booking, recruiter):
    delete_recruiter_future_slots(recruiter=recruiter)

    assert get_notified_user_ids(kind="booking_cancelled") == [booking.student_id]


def test_employer_slot_deletion_returns_only_its_future_bookings(
    started_booking, later_slot, employer, fair
):
    future_booking = BookingFactory(slot=later_slot)
    BookingFactory(slot=create_other_employer_slot(fair, 60))

    cancelled_bookings = delete_future_slots(fair_employers=employer.fair_employers.all())

    assert cancelled_bookings == list(Booking.objects.filter(state="cancelled")) == [future_booking]


def test_employer_slot_deletion_sends_no_notice(booking, employer):
    delete_future_slots(fair_employers=employer.fair_employers.all())

    assert (get_state(booking), Notification.objects.count()) == ("cancelled", 0)


@pytest.mark.parametrize("booking_count", [1, 8])
def test_employer_slot_deletion_query_count_is_constant(
    student, fair, booking_count, django_assert_num_queries
):
    create_later_bookings(student, fair, booking_count)

    with django_assert_num_queries(4):
        assert len(delete_future_slots(fair_employers=fair.fair_employers.all())) == booking_count
