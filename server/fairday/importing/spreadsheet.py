"""The entry point of the package: spreadsheet bytes to employer rows."""

import re
from dataclasses import dataclass, field

from fairday.importing.columns import Column, ColumnMapping, map_columns, validate_columns
from fairday.importing.employer_rows import EmployerRow, read_employer_row
from fairday.importing.fields import ImportField
from fairday.importing.merging import merge_repeated_rows
from fairday.importing.names import EmployerKey
from fairday.importing.problems import (
    ImportErrorCode,
    ImportWarningCode,
    Problem,
    ProblemLog,
    TableError,
)
from fairday.importing.row_reader import RowReader
from fairday.importing.sheets import SheetRow
from fairday.importing.statuses import is_absent
from fairday.importing.tables import Table, read_table
from fairday.normalization import normalize_spelling

# A label among numbers only, so that an employer named "Total" with any other text is kept.
TOTALS_ROW = re.compile(
    r"[\W\d]*(grand |sub)?totals?[\W\d]*((employers|companies)[\W\d]*)?", re.IGNORECASE
)


@dataclass
class ParsedSpreadsheet:
    columns: list[Column] = field(default_factory=list)
    row_count: int = 0
    skipped_row_count: int = 0
    # One per employer of the chosen day.
    employer_rows: list[EmployerRow] = field(default_factory=list)
    # Of all days, so that choosing a day changes no employer's name or match.
    attending_keys: list[EmployerKey] = field(default_factory=list)
    # The first spelling of each day, by its normalized spelling.
    day_labels: dict[str, str] = field(default_factory=dict)
    problems: ProblemLog = field(default_factory=ProblemLog)
    is_blocked: bool = False

    def has_column(self, import_field: ImportField) -> bool:
        return any(column.field == import_field for column in self.columns)


def parse_spreadsheet(
    content: bytes, *, column_mapping: ColumnMapping | None = None, day_label: str = ""
) -> ParsedSpreadsheet:
    """Raise a `FairdayError` for a file that is no spreadsheet or is too large.

    Whatever the counselor can fix in the cells or in the preview is returned in `problems`.
    """
    spreadsheet = ParsedSpreadsheet()
    try:
        table = read_table(content, spreadsheet.problems)
        spreadsheet.row_count = len(table.rows)
        spreadsheet.columns = map_columns(table, column_mapping or {})
        validate_columns(spreadsheet.columns)
        for row in table.rows:
            add_row(spreadsheet, table, row, day_label)
        validate_rows(spreadsheet, day_label)
    except TableError as error:
        spreadsheet.problems = ProblemLog(errors=[error.problem])
        spreadsheet.employer_rows = []
        spreadsheet.is_blocked = True
    spreadsheet.employer_rows = merge_repeated_rows(spreadsheet.employer_rows, spreadsheet.problems)
    return spreadsheet


def add_row(spreadsheet: ParsedSpreadsheet, table: Table, row: SheetRow, day_label: str) -> None:
    if extra_text := "".join(row.cells[len(table.header_row.cells) :]).strip():
        reason = "row has more cells than the header; a cell that holds the delimiter needs quotes"
        spreadsheet.problems.add(
            Problem(ImportErrorCode.EXTRA_CELLS, reason, row.number, value=extra_text)
        )
        return

    reader = RowReader(row, spreadsheet.columns)
    if skip_warning := find_skip_warning(row, reader):
        spreadsheet.problems.add(skip_warning)
    if skip_warning or is_absent(reader):
        spreadsheet.skipped_row_count += 1
        return

    employer_row = read_employer_row(reader)
    if employer_row.name:
        spreadsheet.attending_keys.append(employer_row.key)
    day_keys = collect_day_keys(spreadsheet, reader)
    if day_label and not is_on_day(reader, day_keys, day_label):
        spreadsheet.skipped_row_count += 1
    elif reader.problems.errors:
        spreadsheet.problems.errors += reader.problems.errors
    else:
        spreadsheet.problems.warnings += reader.problems.warnings
        spreadsheet.employer_rows.append(employer_row)


def find_skip_warning(row: SheetRow, reader: RowReader) -> Problem | None:
    """Return the warning for a row that is no registration."""
    if TOTALS_ROW.fullmatch(" ".join(row.cells)):
        return Problem(ImportWarningCode.TOTALS_ROW, "a row of totals is skipped", row.number)
    if not reader.has_text():
        reason = "a row with no value in any mapped column is skipped"
        return Problem(ImportWarningCode.EMPTY_ROW, reason, row.number)
    return None


def collect_day_keys(spreadsheet: ParsedSpreadsheet, reader: RowReader) -> set[str]:
    """Return the normalized days of the row, and add the new ones to `spreadsheet.day_labels`."""
    labels = {normalize_spelling(label): label for label in reader.read_list(ImportField.DAY)}
    for day_key, label in labels.items():
        spreadsheet.day_labels.setdefault(day_key, label)
    return set(labels)


def is_on_day(reader: RowReader, day_keys: set[str], day_label: str) -> bool:
    if not day_keys and reader.has_column(ImportField.DAY):
        reason = "row names no day, so it counts for every day"
        reader.log_problem(ImportField.DAY, ImportWarningCode.MISSING_DAY, reason)
        return True
    return normalize_spelling(day_label) in day_keys


def validate_rows(spreadsheet: ParsedSpreadsheet, day_label: str) -> None:
    if spreadsheet.row_count == 0:
        raise TableError(Problem(ImportErrorCode.NO_ROWS, "file has no row below its header"))
    if day_label and normalize_spelling(day_label) not in spreadsheet.day_labels:
        reason = "dayLabel must be one of dayLabels"
        raise TableError(Problem(ImportErrorCode.UNKNOWN_DAY, reason, value=day_label))
