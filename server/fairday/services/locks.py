"""Row locks. Each function returns the rows as they are once the lock is held.

Every transaction locks in the same order: fairs, then one user, then slots in ascending id.
`no_key=True` admits the foreign key checks of other transactions, which would otherwise deadlock.
"""

from uuid import UUID

from django.db.models import QuerySet

from fairday.errors import NotFoundError
from fairday.models.accounts import User
from fairday.models.bookings import Booking, Slot
from fairday.models.fairs import Fair, FairEmployer
from fairday.selectors.bookings import get_booking_of_detailed_slot
from fairday.selectors.fairs import get_active_fair_employers, get_active_fairs
from fairday.selectors.slots import get_detailed_slots


def lock_fair(fair_id: UUID) -> Fair:
    """Serialize changes to the fair's hours, directory and set of slots."""
    try:
        return get_active_fairs().select_for_update(no_key=True).get(id=fair_id)
    except Fair.DoesNotExist:
        raise NotFoundError("not_found", f"fair {fair_id} does not exist") from None


def lock_fair_employer(fair_employer: FairEmployer) -> FairEmployer:
    """Take the lock that guards against the employer's withdrawal, which is that of the fair."""
    lock_fair(fair_employer.fair_id)
    fair_employers = get_active_fair_employers().select_related("fair", "employer")
    try:
        return fair_employers.get(id=fair_employer.id)
    except FairEmployer.DoesNotExist:
        raise NotFoundError(
            "not_found",
            f"employer {fair_employer.employer_id} is withdrawn from fair {fair_employer.fair_id}",
        ) from None


def lock_user(user_id: UUID) -> User:
    """Serialize a student's new bookings, a recruiter's new slots and the account's deletion."""
    try:
        return User.objects.select_for_update(no_key=True).get(id=user_id)
    except User.DoesNotExist:
        raise NotFoundError("not_found", f"user {user_id} does not exist") from None


def lock_slots(slots: QuerySet[Slot]) -> list[Slot]:
    """Serialize changes to each slot's `booked_count` and to the states of its bookings."""
    return list(slots.select_for_update(no_key=True, of=["self"]).order_by("id"))


def lock_detailed_slots(slot_ids: list[UUID]) -> dict[UUID, Slot]:
    return {slot.id: slot for slot in lock_slots(get_detailed_slots(slot_ids))}


def get_active_slot(locked_slots: dict[UUID, Slot], slot_id: UUID) -> Slot:
    slot = locked_slots.get(slot_id)
    if slot is None or slot.deleted_at:
        raise NotFoundError("slot_not_found", f"slot {slot_id} does not exist or is deleted")
    return slot


def lock_active_slot(slot_id: UUID) -> Slot:
    return get_active_slot(lock_detailed_slots([slot_id]), slot_id)


def lock_booking(booking: Booking) -> Booking:
    """Take the lock that guards the state of `booking`, which is that of its slot."""
    [slot] = lock_slots(get_detailed_slots([booking.slot_id]))
    return get_booking_of_detailed_slot(slot, booking.id)
