from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from fairday.models.accounts import User
from fairday.models.bookings import Slot
from fairday.models.fairs import Fair
from fairday.selectors.fairs import get_recruiter_fair_employers

SLOT_FIELDS = ["starts_at", "minutes", "capacity", "booked_count", "recruiter__user__display_name"]
SLOT_LIST_FIELDS = [
    *SLOT_FIELDS,
    "fair_employer__employer",
    "fair_employer__fair",
    "recruiter__title",
]
SLOT_DETAIL_RELATIONS = ["fair_employer__fair", "fair_employer__employer", "recruiter__user"]
# Selecting only these columns of the six tables shortens the costliest query of a booking.
SLOT_DETAIL_FIELDS = [
    *SLOT_FIELDS,
    "deleted_at",
    "fair_employer__booking_enabled",
    "fair_employer__booth_code",
    "fair_employer__employer__name",
    "fair_employer__fair__booking_enabled",
    "fair_employer__fair__name",
    "fair_employer__fair__venue",
    "fair_employer__fair__starts_at",
    "fair_employer__fair__ends_at",
    "fair_employer__fair__timezone",
]
DETAILED_SLOTS = Slot.objects.select_related(*SLOT_DETAIL_RELATIONS).only(*SLOT_DETAIL_FIELDS)


def get_active_slots() -> QuerySet[Slot]:
    return Slot.objects.filter(deleted_at=None)


def get_detailed_slots(slot_ids: list[UUID]) -> QuerySet[Slot]:
    """Return the slots, deleted ones too, with what a booking's rules, response and mail read."""
    return DETAILED_SLOTS.filter(id__in=slot_ids)


def get_future_slots() -> QuerySet[Slot]:
    return get_active_slots().filter(starts_at__gt=timezone.now()).select_related("fair_employer")


def get_fair_slots(fair: Fair, *, employer_id: UUID | None = None) -> QuerySet[Slot]:
    slots = get_active_slots().filter(fair_employer__fair=fair, fair_employer__deleted_at=None)
    if employer_id:
        slots = slots.filter(fair_employer__employer=employer_id)
    slots = slots.select_related("fair_employer", "recruiter__user").only(*SLOT_LIST_FIELDS)
    return slots.order_by("starts_at", "id")


def get_managed_slots(recruiter_user: User) -> QuerySet[Slot]:
    return get_active_slots().filter(fair_employer__in=get_recruiter_fair_employers(recruiter_user))
