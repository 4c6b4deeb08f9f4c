"""Finds the employer table in a file: its header row and the rows below it."""

from typing import NamedTuple

from fairday.errors import InvalidInputError
from fairday.importing.delimited import read_delimited_sheet
from fairday.importing.file_types import is_archive, validate_signature
from fairday.importing.headers import find_header, score_header
from fairday.importing.problems import ImportWarningCode, Problem, ProblemLog
from fairday.importing.sheets import Sheet, SheetRow, TooManyRowsError
from fairday.importing.workbook import read_workbook_sheets
from fairday.limits import MAX_SPREADSHEET_ROWS


class Table(NamedTuple):
    header_row: SheetRow
    rows: list[SheetRow]


def read_table(content: bytes, problems: ProblemLog) -> Table:
    sheet_rows = select_sheet(read_sheets(content), problems).rows
    header_index, _ = find_header(sheet_rows)
    header_row = sheet_rows[header_index]
    # Exports that were pasted below each other repeat the header.
    rows = [row for row in sheet_rows[header_index:] if row.cells != header_row.cells]
    if len(rows) > MAX_SPREADSHEET_ROWS:
        raise TooManyRowsError
    return Table(header_row, rows)


def read_sheets(content: bytes) -> list[Sheet]:
    if is_archive(content):
        return read_workbook_sheets(content)
    validate_signature(content)
    return [read_delimited_sheet(content)]


def select_sheet(sheets: list[Sheet], problems: ProblemLog) -> Sheet:
    """Return the first sheet with the most recognized headers. Log other employer sheets."""
    filled_sheets = [sheet for sheet in sheets if sheet.rows]
    if not filled_sheets:
        raise InvalidInputError("empty_file", "file has no cell with a value")
    selected_sheet = max(filled_sheets, key=lambda sheet: score_header(sheet.rows))
    for sheet in filled_sheets:
        if sheet is not selected_sheet and score_header(sheet.rows).has_name:
            reason = f"only sheet {selected_sheet.title!r} is read"
            problems.add(Problem(ImportWarningCode.IGNORED_SHEET, reason, value=sheet.title))
    return selected_sheet
