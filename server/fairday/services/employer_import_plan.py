"""Works out what a spreadsheet changes in a fair. The records are changed in memory only."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any

from django.db.models import Model

from fairday.importing.employer_rows import EmployerRow
from fairday.importing.fields import ImportField
from fairday.importing.matching import EmployerMatcher, has_hidden_division
from fairday.importing.names import join_division
from fairday.importing.problems import ImportErrorCode, ImportWarningCode, ProblemCode
from fairday.importing.spellings import unify_spellings
from fairday.importing.spreadsheet import ParsedSpreadsheet
from fairday.models.employers import Employer, normalize_employer_name
from fairday.models.fairs import Fair, FairEmployer
from fairday.services.booths import is_inside_plan
from fairday.services.model_fields import assign_fields


@dataclass
class ImportPlan:
    fair: Fair
    spreadsheet: ParsedSpreadsheet
    changed_employers: list[Employer] = field(default_factory=list)
    # Only their imported name or division changed, which no directory shows.
    relinked_employers: list[Employer] = field(default_factory=list)
    changed_fair_employers: list[FairEmployer] = field(default_factory=list)
    moved_fair_employers: list[FairEmployer] = field(default_factory=list)
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    withdrawn_count: int = 0

    def log_problem(self, row: EmployerRow, code: ProblemCode, reason: str) -> None:
        self.spreadsheet.problems.add(row.build_problem(code, reason))


def plan_import(fair: Fair, spreadsheet: ParsedSpreadsheet) -> ImportPlan:
    stored_employers = list(Employer.objects.filter(school=fair.school_id).order_by("id"))
    fair_employers = {entry.employer_id: entry for entry in fair.fair_employers.all()}
    matcher = EmployerMatcher(spreadsheet.attending_keys, stored_employers, fair_employers.keys())
    unify_spellings(spreadsheet.employer_rows, stored_employers)

    plan = ImportPlan(fair, spreadsheet)
    for row in spreadsheet.employer_rows:
        employer = matcher.matches.get(row.key) or Employer(school_id=fair.school_id)
        fair_employer = fair_employers.get(employer.id)
        if matcher.is_ambiguous(row.key):
            reason = "row has no division, and the fair lists several divisions of this name"
            plan.log_problem(row, ImportErrorCode.AMBIGUOUS_EMPLOYER, reason)
        elif fair_employer and fair_employer.deleted_at:
            reason = "employer was withdrawn from this fair and stays withdrawn"
            plan.log_problem(row, ImportWarningCode.WITHDRAWN_EMPLOYER, reason)
            plan.withdrawn_count += 1
        else:
            is_employer_changed = plan_employer(plan, row, employer, matcher.get_display_name(row))
            is_booth_changed = plan_booth(plan, row, employer, fair_employer)
            if fair_employer is None:
                plan.created_count += 1
            elif is_employer_changed or is_booth_changed:
                plan.updated_count += 1
            else:
                plan.unchanged_count += 1
    rename_other_divisions(plan, stored_employers)
    return plan


def plan_employer(plan: ImportPlan, row: EmployerRow, employer: Employer, name: str) -> bool:
    """Apply `row` to `employer`, and tell whether a field that students see has changed."""
    # A row without a division keeps the stored one, like any other blank cell.
    is_relinked = (row.division or not employer.imported_name) and apply_values(
        employer, {"imported_name": row.name, "imported_division": row.division}
    )
    is_changed = apply_values(employer, {"name": name, **row.values})
    if is_changed:
        plan.changed_employers.append(employer)
    elif is_relinked:
        plan.relinked_employers.append(employer)
    return is_changed


def rename_other_divisions(plan: ImportPlan, stored_employers: list[Employer]) -> None:
    """Add the division to the name of each stored employer whose name a new employer shares."""
    new_employers = set(plan.changed_employers).difference(stored_employers)
    new_names = {normalize_employer_name(employer.imported_name) for employer in new_employers}
    for employer in stored_employers:
        if has_hidden_division(employer) and normalize_employer_name(employer.name) in new_names:
            employer.name = join_division(employer.imported_name, employer.imported_division)
            plan.changed_employers.append(employer)


def plan_booth(
    plan: ImportPlan, row: EmployerRow, employer: Employer, stored_entry: FairEmployer | None
) -> bool:
    """Apply `row` to the employer's entry in the fair, and tell whether it has changed."""
    fair_employer = stored_entry or FairEmployer(fair_id=plan.fair.id, employer_id=employer.id)
    booth_code = row.booth_code or fair_employer.booth_code
    rectangle_values = get_rectangle_values(plan, row)

    if fair_employer.booth_code.casefold() not in ("", booth_code.casefold()):
        plan.moved_fair_employers.append(fair_employer)
        if fair_employer.x is not None and not rectangle_values:
            reason = "booth code changes, but the stored rectangle stays"
            plan.log_problem(row, ImportWarningCode.STALE_RECTANGLE, reason)
    if not booth_code and plan.spreadsheet.has_column(ImportField.BOOTH_CODE):
        plan.log_problem(row, ImportWarningCode.MISSING_BOOTH, "employer has no booth code")

    is_changed = apply_values(fair_employer, {"booth_code": booth_code, **rectangle_values})
    if is_changed or stored_entry is None:
        plan.changed_fair_employers.append(fair_employer)
    return is_changed


def get_rectangle_values(plan: ImportPlan, row: EmployerRow) -> dict[str, float]:
    if row.rectangle is None:
        return {}
    if not is_inside_plan(plan.fair, *row.rectangle):
        reason = f"{row.rectangle} lies outside the floor plan"
        plan.log_problem(row, ImportWarningCode.RECTANGLE_OUTSIDE_PLAN, reason)
        return {}
    return row.rectangle._asdict()


def apply_values(instance: Model, values: Mapping[str, Any]) -> bool:
    """Set `values` on `instance`, and tell whether any of them differed."""
    has_difference = any(getattr(instance, name) != value for name, value in values.items())
    assign_fields(instance, values)
    return has_difference
