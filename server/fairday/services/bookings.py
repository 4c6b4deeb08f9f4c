"""Creates, reschedules and cancels one booking. Repeating a call changes nothing."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from django.db import transaction

from fairday.errors import InvalidInputError
from fairday.models.accounts import Role, User
from fairday.models.bookings import Booking, BookingState, Slot
from fairday.models.resumes import Resume
from fairday.selectors.bookings import (
    HeldBooking,
    get_booking_of_detailed_slot,
    get_detailed_booking,
    get_held_bookings,
)
from fairday.services.booking_events import publish_booking_changes, publish_slot_changes
from fairday.services.booking_notices import (
    notify_cancelled_by_employer,
    queue_booking_confirmation,
)
from fairday.services.booking_rules import validate_booking, validate_cancellation
from fairday.services.cancellations import release_bookings
from fairday.services.locks import (
    get_active_slot,
    lock_active_slot,
    lock_booking,
    lock_detailed_slots,
    lock_user,
)
from fairday.services.waitlist import leave_waitlist


class BookingResult(NamedTuple):
    booking: Booking
    # False when the student already held the slot, as on a retry after a lost response.
    created: bool


@transaction.atomic
def create_booking(*, student: User, slot_id: UUID) -> BookingResult:
    student = lock_user(student.id)
    held_bookings = get_held_bookings([student.id])[student.id]
    if existing_booking := find_booking_of_slot(held_bookings, slot_id):
        return BookingResult(existing_booking, created=False)

    slot = lock_active_slot(slot_id)
    booking = book_slot(student, slot, held_bookings)
    leave_waitlist(student=student, fair_employer=slot.fair_employer)
    return BookingResult(booking, created=True)


@transaction.atomic
def reschedule_booking(*, student: User, booking: Booking, slot_id: UUID) -> BookingResult:
    """Replace `booking`. A refusal rolls back its cancellation, so the student keeps the time."""
    student = lock_user(student.id)
    # Locking both slots in one ordered query keeps crossing reschedules from deadlocking.
    locked_slots = lock_detailed_slots([booking.slot_id, slot_id])
    slot = get_active_slot(locked_slots, slot_id)
    validate_same_fair_employer(booking, slot)
    held_bookings = get_held_bookings([student.id])[student.id]
    if existing_booking := find_booking_of_slot(held_bookings, slot_id):
        return BookingResult(existing_booking, created=False)

    booking = get_booking_of_detailed_slot(locked_slots[booking.slot_id], booking.id)
    validate_cancellation(booking)
    release_bookings([booking])
    remaining_bookings = [held for held in held_bookings if held.id != booking.id]
    return BookingResult(book_slot(student, slot, remaining_bookings), created=True)


@transaction.atomic
def cancel_booking(*, user: User, booking: Booking) -> Booking:
    """`user` is the booking's student or a recruiter of its employer."""
    booking = lock_booking(booking)
    if booking.state == BookingState.CANCELLED:
        return booking

    validate_cancellation(booking)
    release_bookings([booking])
    if user.role == Role.RECRUITER:
        notify_cancelled_by_employer([booking])
    return booking


def book_slot(student: User, slot: Slot, held_bookings: Sequence[HeldBooking]) -> Booking:
    """The caller holds the locks of `student` and `slot`."""
    resume: Resume | None = getattr(student, "resume", None)
    validate_booking(slot, held_bookings, has_resume=resume is not None)
    booking = Booking.objects.create(
        slot=slot,
        student=student,
        resume=resume,
        fair_employer=slot.fair_employer,
        starts_at=slot.starts_at,
        ends_at=slot.ends_at,
    )
    slot.booked_count += 1
    slot.save(update_fields=["booked_count"])
    queue_booking_confirmation(student.id, booking)
    publish_slot_changes([slot])
    publish_booking_changes([booking])
    return booking


def find_booking_of_slot(held_bookings: Sequence[HeldBooking], slot_id: UUID) -> Booking | None:
    for held_booking in held_bookings:
        if held_booking.slot_id == slot_id:
            return get_detailed_booking(held_booking.id)
    return None


def validate_same_fair_employer(booking: Booking, slot: Slot) -> None:
    if slot.fair_employer_id != booking.fair_employer_id:
        raise InvalidInputError(
            "employer_mismatch",
            f"slot_id must be of the employer and fair of booking {booking.id}, got {slot.id}",
            field_name="slot_id",
        )
