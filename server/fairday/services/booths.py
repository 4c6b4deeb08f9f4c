"""An employer's booth at one fair: its code, floor plan rectangle and booking switch."""

from collections import Counter
from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F

from fairday.errors import InvalidInputError, NotFoundError
from fairday.models.fairs import Fair, FairEmployer
from fairday.services.directory_notices import notify_booths_moved
from fairday.services.locks import lock_fair
from fairday.services.model_fields import assign_fields
from fairday.services.revisions import increment_fair_revisions

BOOTH_FIELD_NAMES = ("booth_code", "x", "y", "w", "h", "booking_enabled")
# Absorbs the rounding error of a rectangle that was computed to end at the plan's edge.
EDGE_TOLERANCE_PIXELS = 0.01


@transaction.atomic
def update_booths(*, fair_id: UUID, booths: Sequence[Mapping[str, Any]]) -> list[FairEmployer]:
    """Update all `booths` or none. Each has an `employer_id`; an absent field keeps its value."""
    employer_ids = [booth["employer_id"] for booth in booths]
    validate_unique_employer_ids(employer_ids)
    fair = lock_fair(fair_id)
    fair_employers = get_listed_fair_employers(fair, employer_ids)
    moved_fair_employers = []
    for fair_employer, booth in zip(fair_employers, booths, strict=True):
        previous_booth_code = fair_employer.booth_code
        assign_booth(fair_employer, booth)
        if previous_booth_code not in ("", fair_employer.booth_code):
            moved_fair_employers.append(fair_employer)

    # An upsert takes linear time, while the CASE expressions of `bulk_update` take quadratic time.
    FairEmployer.objects.bulk_create(
        fair_employers, update_conflicts=True, unique_fields=["id"], update_fields=BOOTH_FIELD_NAMES
    )
    notify_booths_moved(fair=fair, fair_employers=moved_fair_employers)
    increment_fair_revisions([fair.id])
    return fair_employers


def validate_unique_employer_ids(employer_ids: list[UUID]) -> None:
    for employer_id, count in Counter(employer_ids).items():
        if count > 1:
            message = f"employerId must be unique, got {employer_id} {count} times"
            raise InvalidInputError("duplicate_employer_id", message)


def get_listed_fair_employers(fair: Fair, employer_ids: list[UUID]) -> list[FairEmployer]:
    """Return one fair employer per id, in the order of `employer_ids`."""
    fair_employers = fair.fair_employers.filter(deleted_at=None, employer__in=employer_ids)
    by_employer_id = {fair_employer.employer_id: fair_employer for fair_employer in fair_employers}
    for employer_id in employer_ids:
        if employer_id not in by_employer_id:
            message = f"employer {employer_id} is not listed at fair {fair.id}"
            raise NotFoundError("employer_not_listed", message)
    return [by_employer_id[employer_id] for employer_id in employer_ids]


def assign_booth(fair_employer: FairEmployer, values: Mapping[str, Any]) -> None:
    previous_rectangle = get_rectangle(fair_employer)
    assign_fields(fair_employer, values)
    # A rectangle stored before the plan's upload may lie outside it, and must not block an edit.
    if get_rectangle(fair_employer) != previous_rectangle:
        validate_rectangle(fair_employer.fair, get_rectangle(fair_employer))


def get_rectangle(fair_employer: FairEmployer) -> tuple[float | None, ...]:
    return fair_employer.x, fair_employer.y, fair_employer.w, fair_employer.h


def validate_rectangle(fair: Fair, rectangle: tuple[float | None, ...]) -> None:
    numbers = [value for value in rectangle if value is not None]
    if not numbers:
        return
    if len(numbers) < len(rectangle):
        message = f"x, y, w and h must all be numbers or all be null, got {rectangle}"
        raise InvalidInputError("booth_incomplete", message)
    if not is_inside_plan(fair, *numbers):
        raise InvalidInputError(
            "booth_outside_plan",
            f"x, y, w and h must lie within the {fair.plan_width} x {fair.plan_height} floor plan, "
            f"got {rectangle}",
        )


def is_inside_plan(fair: Fair, x: float, y: float, w: float, h: float) -> bool:
    """Return True for any rectangle while `fair` has no floor plan."""
    if fair.plan_width is None or fair.plan_height is None:
        return True
    return max(x + w - fair.plan_width, y + h - fair.plan_height) <= EDGE_TOLERANCE_PIXELS


def rescale_booths(fair: Fair, *, new_plan_width: int, new_plan_height: int) -> None:
    """Keep each rectangle, withdrawn employers' too, at its relative position on the plan."""
    if fair.plan_width is None or fair.plan_height is None:
        return
    fair.fair_employers.update(
        x=F("x") * new_plan_width / fair.plan_width,
        w=F("w") * new_plan_width / fair.plan_width,
        y=F("y") * new_plan_height / fair.plan_height,
        h=F("h") * new_plan_height / fair.plan_height,
    )
