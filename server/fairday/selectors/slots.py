from django.db.models import QuerySet
from django.utils import timezone

from fairday.models.accounts import Recruiter, User
from fairday.models.bookings import Slot
from fairday.models.fairs import Fair, FairEmployer
from fairday.selectors.fairs import get_recruiter_fair_employers

SLOT_DETAIL_RELATIONS = ["fair_employer__fair", "fair_employer__employer", "recruiter__user"]


def get_active_slots() -> QuerySet[Slot]:
    return Slot.objects.filter(deleted_at=None)


def get_detailed_slots() -> QuerySet[Slot]:
    """Return the active slots with everything that the booking rules and notices read."""
    return get_active_slots().select_related(*SLOT_DETAIL_RELATIONS)


def get_future_slots() -> QuerySet[Slot]:
    return get_active_slots().filter(starts_at__gt=timezone.now()).select_related("fair_employer")


def get_fair_slots(fair: Fair) -> QuerySet[Slot]:
    return get_active_slots().filter(fair_employer__fair=fair, fair_employer__deleted_at=None)


def get_managed_slots(recruiter_user: User) -> QuerySet[Slot]:
    return get_active_slots().filter(fair_employer__in=get_recruiter_fair_employers(recruiter_user))


def is_recruiter_in_directory(fair_employer: FairEmployer, recruiter: Recruiter) -> bool:
    return get_active_slots().filter(
        fair_employer=fair_employer, recruiter=recruiter
    ).exists() or fair_employer.present_recruiters.contains(recruiter)
