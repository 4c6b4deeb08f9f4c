"""Cancels bookings and deletes slots, inside the caller's transaction.

Slots that have started are never affected, so their attendance can still be recorded.
"""

from collections.abc import Sequence

from django.db.models import F, QuerySet
from django.utils import timezone

from fairday.models.accounts import Recruiter, User
from fairday.models.bookings import Booking, BookingState, Slot
from fairday.models.fairs import FairEmployer
from fairday.selectors.bookings import select_booking_details
from fairday.selectors.slots import get_future_slots
from fairday.services.booking_events import publish_booking_changes, publish_slot_changes
from fairday.services.booking_notices import notify_cancelled_by_employer
from fairday.services.locks import lock_slots, lock_user
from fairday.services.waitlist import notify_waitlist


def cancel_student_future_bookings(*, student: User) -> None:
    """Notify the waitlists of the freed slots."""
    lock_user(student.id)
    held_bookings = student.bookings.filter(state=BookingState.BOOKED)
    slots = lock_slots(get_future_slots().filter(id__in=held_bookings.values("slot")))
    release_bookings(list(select_booking_details(held_bookings.filter(slot__in=slots))))


def delete_recruiter_future_slots(*, recruiter: Recruiter) -> None:
    """Notify the booked students. The caller locks the fairs and increments their revisions."""
    lock_user(recruiter.user_id)
    slots = lock_slots(get_future_slots().filter(recruiter=recruiter))
    notify_cancelled_by_employer(delete_locked_slots(slots))


def delete_future_slots(*, fair_employers: QuerySet[FairEmployer]) -> list[Booking]:
    """Return the cancelled bookings. The caller locks the fair and notifies the students."""
    slots = lock_slots(get_future_slots().filter(fair_employer__in=fair_employers))
    return delete_locked_slots(slots)


def delete_locked_slots(slots: Sequence[Slot]) -> list[Booking]:
    """Soft-delete `slots`, none of which has started, and return their cancelled bookings."""
    held_bookings = Booking.objects.filter(slot__in=slots, state=BookingState.BOOKED)
    bookings = list(select_booking_details(held_bookings))
    mark_bookings_cancelled(bookings)
    Slot.objects.filter(id__in=[slot.id for slot in slots]).update(
        deleted_at=timezone.now(), booked_count=0
    )
    publish_slot_changes(slots)
    return bookings


def release_bookings(bookings: Sequence[Booking]) -> None:
    """Cancel one student's `bookings`, read after their slots were locked, and free capacity."""
    mark_bookings_cancelled(bookings)
    slots = [booking.slot for booking in bookings]
    Slot.objects.filter(id__in=[slot.id for slot in slots]).update(
        booked_count=F("booked_count") - 1
    )
    for slot in slots:
        slot.booked_count -= 1
    publish_slot_changes(slots)
    notify_waitlist(opened_slots=slots)


def mark_bookings_cancelled(bookings: Sequence[Booking]) -> None:
    now = timezone.now()
    Booking.objects.filter(id__in=[booking.id for booking in bookings]).update(
        state=BookingState.CANCELLED, cancelled_at=now
    )
    for booking in bookings:
        booking.state = BookingState.CANCELLED
        booking.cancelled_at = now
    publish_booking_changes(bookings)
