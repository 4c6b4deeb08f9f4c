"""Previews and applies a spreadsheet of employers."""

from dataclasses import dataclass, replace
from typing import Any

from django.core.files import File
from django.db import transaction

from fairday.errors import TooLargeError
from fairday.importing.columns import Column, ColumnMapping
from fairday.importing.problems import Problem
from fairday.importing.spreadsheet import ParsedSpreadsheet, parse_spreadsheet
from fairday.limits import MAX_SPREADSHEET_BYTES
from fairday.models.employers import Employer
from fairday.models.fairs import Fair, FairEmployer
from fairday.selectors.fairs import get_active_fair_employers
from fairday.services.booths import BOOTH_FIELD_NAMES
from fairday.services.directory_notices import notify_booths_moved
from fairday.services.employer_import_plan import ImportPlan, plan_import
from fairday.services.employers import lock_school_fairs
from fairday.services.locks import lock_fair
from fairday.services.revisions import increment_fair_revisions

IMPORTED_EMPLOYER_FIELD_NAMES = (
    "name",
    "normalized_name",
    "imported_name",
    "imported_division",
    "description",
    "industries",
    "position_types",
    "job_titles",
    "majors",
    "sponsors_visa",
    "accepts_opt_cpt",
    "website",
)


@dataclass(frozen=True)
class ImportReport:
    applied: bool
    row_count: int
    created_count: int
    updated_count: int
    unchanged_count: int
    skipped_count: int
    invalid_count: int
    errors: list[Problem]
    warnings: list[Problem]
    detected_columns: list[Column]
    day_labels: list[str]


def import_employers(
    *,
    fair: Fair,
    file: File[Any],
    dry_run: bool = False,
    day_label: str = "",
    skip_invalid_rows: bool = False,
    column_mapping: ColumnMapping | None = None,
) -> ImportReport:
    if file.size > MAX_SPREADSHEET_BYTES:
        message = f"file must be at most {MAX_SPREADSHEET_BYTES} bytes, got {file.size}"
        raise TooLargeError("spreadsheet_too_large", message, field_name="file")
    # Parsing is the slow part, so it precedes the transaction and its locks.
    spreadsheet = parse_spreadsheet(file.read(), column_mapping=column_mapping, day_label=day_label)
    if dry_run or spreadsheet.is_blocked:
        return build_report(plan_import(fair, spreadsheet), skip_invalid_rows)
    return apply_spreadsheet(fair, spreadsheet, skip_invalid_rows)


@transaction.atomic
def apply_spreadsheet(
    fair: Fair, spreadsheet: ParsedSpreadsheet, skip_invalid_rows: bool
) -> ImportReport:
    lock_school_fairs(fair.school_id)
    plan = plan_import(lock_fair(fair.id), spreadsheet)
    report = build_report(plan, skip_invalid_rows)
    if report.errors and not skip_invalid_rows:
        return replace(report, created_count=0, updated_count=0)
    save_plan(plan)
    return replace(report, applied=True)


def save_plan(plan: ImportPlan) -> None:
    Employer.objects.bulk_create(
        {*plan.changed_employers, *plan.relinked_employers},
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=IMPORTED_EMPLOYER_FIELD_NAMES,
    )
    FairEmployer.objects.bulk_create(
        plan.changed_fair_employers,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=BOOTH_FIELD_NAMES,
    )
    notify_booths_moved(fair=plan.fair, fair_employers=plan.moved_fair_employers)

    listings = get_active_fair_employers().filter(employer__in=plan.changed_employers)
    changed_fair_ids = set(listings.values_list("fair_id", flat=True).distinct())
    if plan.changed_fair_employers:
        changed_fair_ids.add(plan.fair.id)
    increment_fair_revisions(changed_fair_ids)


def build_report(plan: ImportPlan, skip_invalid_rows: bool) -> ImportReport:
    spreadsheet = plan.spreadsheet
    invalid_count = len({error.row for error in spreadsheet.problems.errors if error.row})
    skipped_count = spreadsheet.skipped_row_count + plan.withdrawn_count
    return ImportReport(
        applied=False,
        row_count=spreadsheet.row_count,
        created_count=plan.created_count,
        updated_count=plan.updated_count,
        unchanged_count=plan.unchanged_count,
        skipped_count=skipped_count + (invalid_count if skip_invalid_rows else 0),
        invalid_count=invalid_count,
        errors=sort_by_row(spreadsheet.problems.errors),
        warnings=sort_by_row(spreadsheet.problems.warnings),
        detected_columns=spreadsheet.columns,
        day_labels=list(spreadsheet.day_labels.values()),
    )


def sort_by_row(problems: list[Problem]) -> list[Problem]:
    return sorted(problems, key=lambda problem: problem.row or 0)
