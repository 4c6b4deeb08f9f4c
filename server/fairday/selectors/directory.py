"""The content and the version of a fair's employer directory."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db import connection
from django.db.models import Prefetch, QuerySet
from django.db.models.functions import Lower

from fairday.errors import NotFoundError
from fairday.models.accounts import Recruiter
from fairday.models.fairs import FairEmployer
from fairday.selectors.fairs import get_active_fair_employers
from fairday.selectors.slots import get_active_slots


class DirectoryVersion(NamedTuple):
    fair_id: UUID
    revision: int
    # Tells apart two revisions with the same number, which a restored backup produces.
    updated_at: datetime


def get_directory_version(fair_id: UUID) -> DirectoryVersion:
    # Every directory request runs this query, which the ORM takes longer to build than to execute.
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT revision, updated_at FROM fairday_fair WHERE id = %s AND deleted_at IS NULL",
            [fair_id],
        )
        row = cursor.fetchone()
    if row is None:
        raise NotFoundError("not_found", f"fair {fair_id} does not exist")
    return DirectoryVersion(fair_id, *row)


def get_directory_entries(fair_id: UUID) -> QuerySet[FairEmployer]:
    """Return the fair's employers by name, prefetched for `get_attending_recruiters`."""
    one_slot_per_recruiter = (
        get_active_slots().distinct("recruiter").select_related("recruiter__user")
    )
    return (
        get_active_fair_employers()
        .filter(fair=fair_id)
        .select_related("employer")
        .prefetch_related(
            Prefetch("present_recruiters", Recruiter.objects.select_related("user")),
            Prefetch("slots", one_slot_per_recruiter),
        )
        .order_by(Lower("employer__name"), "employer_id")
    )


def get_attending_recruiters(fair_employer: FairEmployer) -> list[Recruiter]:
    """Return the recruiters who are marked present or have a slot, by name."""
    recruiters = set(fair_employer.present_recruiters.all())
    recruiters.update(slot.recruiter for slot in fair_employer.slots.all() if slot.recruiter)
    return sorted(recruiters, key=lambda recruiter: (recruiter.user.display_name, recruiter.id))
