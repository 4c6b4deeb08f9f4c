"""The rules shared by booking, rescheduling and the waitlist. No function here runs a query."""

from collections.abc import Sequence

from django.utils import timezone

from fairday.errors import ConflictError, FairdayError, ForbiddenError
from fairday.limits import BOOKING_CUTOFF, MAX_BOOKINGS_PER_FAIR
from fairday.models.bookings import Booking, BookingState, Slot
from fairday.models.fairs import FairEmployer
from fairday.selectors.bookings import HeldBooking


def validate_booking(slot: Slot, held_bookings: Sequence[HeldBooking], *, has_resume: bool) -> None:
    """Raise the first reason why the student who has `held_bookings` cannot book `slot`."""
    validate_booking_gate(slot.fair_employer, has_resume=has_resume)
    validate_slot_open(slot)
    validate_employer_not_booked(slot.fair_employer, held_bookings)
    validate_no_overlap(slot, held_bookings)
    validate_booking_limit(slot.fair_employer, held_bookings)


def is_bookable(slot: Slot, held_bookings: Sequence[HeldBooking], *, has_resume: bool) -> bool:
    try:
        validate_booking(slot, held_bookings, has_resume=has_resume)
    except FairdayError:
        return False
    return True


def is_overlapping(slot: Slot, other: Slot | HeldBooking) -> bool:
    """Compare half-open time ranges, so back-to-back ranges do not overlap."""
    return slot.starts_at < other.ends_at and other.starts_at < slot.ends_at


def validate_booking_gate(fair_employer: FairEmployer, *, has_resume: bool) -> None:
    if not (fair_employer.fair.booking_enabled and fair_employer.booking_enabled):
        raise ForbiddenError(
            "booking_disabled",
            f"booking is disabled for employer {fair_employer.employer_id} "
            f"at fair {fair_employer.fair_id}",
        )
    if not has_resume:
        raise ForbiddenError("resume_required", "the student has no résumé")


def validate_slot_open(slot: Slot) -> None:
    closes_at = slot.starts_at - BOOKING_CUTOFF
    if timezone.now() >= closes_at:
        raise ConflictError("slot_closed", f"slot {slot.id} closed at {closes_at.isoformat()}")
    if slot.booked_count >= slot.capacity:
        raise ConflictError("slot_taken", f"slot {slot.id} is at its capacity of {slot.capacity}")


def validate_employer_not_booked(
    fair_employer: FairEmployer, held_bookings: Sequence[HeldBooking]
) -> None:
    if any(booking.fair_employer_id == fair_employer.id for booking in held_bookings):
        raise ConflictError(
            "employer_already_booked",
            f"the student already holds a booking with employer {fair_employer.employer_id} "
            f"at fair {fair_employer.fair_id}",
        )


def validate_no_overlap(slot: Slot, held_bookings: Sequence[HeldBooking]) -> None:
    for booking in held_bookings:
        if is_overlapping(slot, booking):
            raise ConflictError(
                "overlap", f"slot {slot.id} overlaps the student's booked slot {booking.slot_id}"
            )


def validate_booking_limit(
    fair_employer: FairEmployer, held_bookings: Sequence[HeldBooking]
) -> None:
    booking_count = sum(booking.fair_id == fair_employer.fair_id for booking in held_bookings)
    if booking_count >= MAX_BOOKINGS_PER_FAIR:
        raise ConflictError(
            "booking_limit_reached",
            f"the student holds the maximum of {MAX_BOOKINGS_PER_FAIR} bookings "
            f"at fair {fair_employer.fair_id}",
        )


def validate_cancellation(booking: Booking) -> None:
    validate_booking_not_final(booking)
    validate_slot_not_started(booking.slot)


def validate_slot_not_started(slot: Slot) -> None:
    if slot.has_started:
        raise ConflictError(
            "slot_started", f"slot {slot.id} started at {slot.starts_at.isoformat()}"
        )


def validate_booking_not_final(booking: Booking) -> None:
    if booking.state != BookingState.BOOKED:
        raise ConflictError(
            "booking_final", f"booking {booking.id} is in the final state {booking.state!r}"
        )
