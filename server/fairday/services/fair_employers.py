"""Adds, edits and withdraws a directory entry. `values` mixes employer and booth fields."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fairday.errors import ConflictError, NotFoundError
from fairday.models.employers import Employer
from fairday.models.fairs import Fair, FairEmployer
from fairday.services.booths import (
    BOOTH_FIELD_NAMES,
    assign_booth,
    get_listed_fair_employers,
    update_booths,
)
from fairday.services.cancellations import delete_future_slots
from fairday.services.directory_notices import notify_employer_withdrawn
from fairday.services.employers import find_employer_id, lock_school_fairs, update_employer
from fairday.services.locks import lock_fair
from fairday.services.revisions import increment_fair_revisions


@transaction.atomic
def add_fair_employer(
    *, fair: Fair, employer_id: UUID | None, values: Mapping[str, Any]
) -> FairEmployer:
    """List the school's employer `employer_id` or, without one, the employer named in `values`."""
    lock_school_fairs(fair.school_id)
    fair = lock_fair(fair.id)
    employer_values, booth_values = split_values(values)
    employer = save_employer(fair.school_id, employer_id, employer_values)

    fair_employer, created = fair.fair_employers.get_or_create(employer=employer)
    if not created and fair_employer.deleted_at is None:
        message = f"employer {employer.name!r} is already listed at fair {fair.id}"
        raise ConflictError("employer_already_listed", message, field_name="name")
    assign_booth(fair_employer, booth_values)
    fair_employer.deleted_at = None
    fair_employer.save()
    increment_fair_revisions([fair.id])
    return fair_employer


@transaction.atomic
def update_fair_employer(*, fair: Fair, employer_id: UUID, values: Mapping[str, Any]) -> None:
    lock_school_fairs(fair.school_id)
    employer_values, booth_values = split_values(values)
    [fair_employer] = update_booths(
        fair_id=fair.id, booths=[{"employer_id": employer_id, **booth_values}]
    )
    update_employer(fair_employer.employer, employer_values)


@transaction.atomic
def withdraw_fair_employer(*, fair_id: UUID, employer_id: UUID) -> None:
    fair = lock_fair(fair_id)
    [fair_employer] = get_listed_fair_employers(fair, [employer_id])
    fair_employers = FairEmployer.objects.filter(id=fair_employer.id)
    cancelled_bookings = delete_future_slots(fair_employers=fair_employers)
    notify_employer_withdrawn(fair_employer=fair_employer, cancelled_bookings=cancelled_bookings)
    fair_employers.update(deleted_at=timezone.now())
    increment_fair_revisions([fair.id])


def split_values(values: Mapping[str, Any]) -> tuple[dict[str, Any], dict[str, Any]]:
    """Return the values of `Employer` fields, then those of `FairEmployer` fields."""
    return (
        {name: value for name, value in values.items() if name not in BOOTH_FIELD_NAMES},
        {name: value for name, value in values.items() if name in BOOTH_FIELD_NAMES},
    )


def save_employer(school_id: UUID, employer_id: UUID | None, values: Mapping[str, Any]) -> Employer:
    """Update the school's employer with that id or name, or else create one."""
    if employer_id is None:
        employer_id = find_employer_id(school_id, values["name"])
        if employer_id is None:
            return Employer.objects.create(school_id=school_id, **values)
        # The counselor filled in a blank form, whose empty fields must not erase stored values.
        values = {
            name: value
            for name, value in values.items()
            if name != "name" and value not in ("", [])
        }
    employer = Employer.objects.filter(school=school_id, id=employer_id).first()
    if employer is None:
        raise NotFoundError("not_found", f"employerId {employer_id} is not of school {school_id}")
    update_employer(employer, values)
    return employer
