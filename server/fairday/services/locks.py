"""Row locks. Each function returns the rows as they are once the lock is held.

Every transaction locks in the same order: fairs, then one user, then slots in ascending id.
`no_key=True` admits the foreign key checks of other transactions, which would otherwise deadlock.
"""

from uuid import UUID

from django.db.models import QuerySet

from fairday.errors import NotFoundError
from fairday.models.accounts import User
from fairday.models.bookings import Slot
from fairday.models.fairs import Fair
from fairday.selectors.fairs import get_active_fairs


def lock_fair(fair_id: UUID) -> Fair:
    """Serialize changes to the fair's hours, directory and set of slots."""
    try:
        return get_active_fairs().select_for_update(no_key=True).get(id=fair_id)
    except Fair.DoesNotExist:
        raise NotFoundError("not_found", f"fair {fair_id} does not exist") from None


def lock_user(user_id: UUID) -> User:
    """Serialize a student's new bookings, a recruiter's new slots and the account's deletion."""
    try:
        return User.objects.select_for_update(no_key=True).get(id=user_id)
    except User.DoesNotExist:
        raise NotFoundError("not_found", f"user {user_id} does not exist") from None


def lock_slots(slots: QuerySet[Slot]) -> list[Slot]:
    """Serialize changes to each slot's `booked_count` and to the states of its bookings."""
    return list(slots.select_for_update(no_key=True, of=["self"]).order_by("id"))
