"""Changes to an employer record, which all fairs of its school share."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from fairday.errors import ConflictError
from fairday.models.employers import Employer, normalize_employer_name
from fairday.models.fairs import Fair
from fairday.selectors.fairs import get_active_fair_employers
from fairday.services.model_fields import assign_fields
from fairday.services.revisions import increment_fair_revisions


def lock_school_fairs(school_id: UUID) -> None:
    """Serialize changes to the school's employers with each other and with imports.

    With only the edited fair locked, two fairs could each create an employer of the same name, and
    a fair that adds an employer during its edit would miss the revision increment.
    """
    fairs = Fair.objects.filter(school=school_id).select_for_update(no_key=True)
    list(fairs.order_by("id").values("id"))


def find_employer_id(school_id: UUID, name: str) -> UUID | None:
    """Return the id of the school's employer whose name is a spelling of `name`."""
    normalized_name = normalize_employer_name(name)
    employers = Employer.objects.filter(school=school_id, normalized_name=normalized_name)
    return employers.values_list("id", flat=True).first()


def update_employer(employer: Employer, values: Mapping[str, Any]) -> None:
    """Save `values` and invalidate each directory that lists `employer`.

    The caller holds `lock_school_fairs`.
    """
    changes = {name: value for name, value in values.items() if getattr(employer, name) != value}
    if not changes:
        return
    if "name" in changes:
        validate_name_is_available(employer, changes["name"])
    assign_fields(employer, changes)
    employer.save(update_fields=[*changes, "normalized_name"])
    fair_employers = get_active_fair_employers().filter(employer=employer)
    increment_fair_revisions(fair_employers.values_list("fair_id", flat=True))


def validate_name_is_available(employer: Employer, name: str) -> None:
    matching_id = find_employer_id(employer.school_id, name)
    if matching_id not in (None, employer.id):
        message = f"name {name!r} belongs to employer {matching_id} of the same school"
        raise ConflictError("employer_name_taken", message, field_name="name")
