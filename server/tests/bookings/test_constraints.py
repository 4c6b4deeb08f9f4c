"""The database refuses a broken booking rule even when no service checks it."""

import pytest
from django.db import IntegrityError

from fairday.models.bookings import WaitlistEntry
from tests.bookings.helpers import (
    count_held_bookings,
    create_other_employer_slot,
    create_waiting_student,
    update_record,
)
from tests.factories import BookingFactory


@pytest.mark.parametrize(
    ("values", "constraint_name"),
    [
        ({"minutes": 4}, "slot_minutes_in_range"),
        ({"minutes": 31}, "slot_minutes_in_range"),
        ({"capacity": 0}, "slot_capacity_in_range"),
        ({"capacity": 4}, "slot_capacity_in_range"),
        ({"booked_count": 2}, "slot_booked_count_within_capacity"),
        ({"booked_count": -1}, "slot_booked_count_check"),
    ],
)
def test_slot_value_out_of_range_is_refused(slot, values, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        update_record(slot, **values)


def test_second_booking_with_one_employer_is_refused(booking, later_slot):
    with pytest.raises(IntegrityError, match="booking_unique_per_student_and_fair_employer"):
        BookingFactory(slot=later_slot, student=booking.student)


def test_overlapping_booking_is_refused(booking, fair):
    with pytest.raises(IntegrityError, match="booking_no_overlap_per_student"):
        BookingFactory(slot=create_other_employer_slot(fair, 14), student=booking.student)


def test_back_to_back_booking_is_accepted(booking, fair):
    BookingFactory(slot=create_other_employer_slot(fair, 15), student=booking.student)

    assert count_held_bookings() == 2


def test_cancelled_booking_is_exempt_from_the_constraints(booking):
    BookingFactory(slot=booking.slot, student=booking.student, state="cancelled")

    assert booking.student.bookings.count() == 2


def test_duplicate_waitlist_entry_is_refused(fair_employer):
    student = create_waiting_student(fair_employer)

    with pytest.raises(IntegrityError, match="waitlist_entry_unique"):
        WaitlistEntry.objects.create(student=student, fair_employer=fair_employer)
