"""Publishes each live update about bookings and slots once per employer and student."""

from collections.abc import Sequence

from fairday.events import (
    publish_employer_bookings_changed,
    publish_slots_changed,
    publish_student_bookings_changed,
)
from fairday.models.bookings import Booking, Slot


def publish_slot_changes(slots: Sequence[Slot]) -> None:
    for fair_employer in {slot.fair_employer for slot in slots}:
        publish_slots_changed(fair_employer.fair_id, fair_employer.employer_id)


def publish_booking_changes(bookings: Sequence[Booking]) -> None:
    for employer_id in {booking.slot.fair_employer.employer_id for booking in bookings}:
        publish_employer_bookings_changed(employer_id)
    for student_id in {booking.student_id for booking in bookings if booking.student_id}:
        publish_student_bookings_changed(student_id)
