"""Reads the visible sheets of an XLSX workbook."""

import re
from datetime import datetime, time
from io import BytesIO
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from fairday.errors import FairdayError, InvalidInputError
from fairday.importing.file_types import validate_archive_type
from fairday.importing.sheets import MAX_COLUMNS, Sheet, collect_filled_rows
from fairday.importing.workbook_limits import validate_workbook_size

ZERO_PADDED_FORMAT = re.compile("0{2,20}")


def read_workbook_sheets(content: bytes) -> list[Sheet]:
    try:
        with ZipFile(BytesIO(content)) as archive:
            validate_archive_type(archive)
            validate_workbook_size(archive)
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
        return [
            read_sheet(worksheet)
            for worksheet in workbook.worksheets
            if worksheet.sheet_state == "visible"
        ]
    except FairdayError:
        raise
    # zipfile and openpyxl raise a dozen unrelated exception types for a damaged file.
    except Exception as error:
        message = f"file is not a readable XLSX workbook: {type(error).__name__}"
        raise InvalidInputError("workbook_damaged", message) from error


def read_sheet(worksheet: Any) -> Sheet:
    # Exporters declare dimensions that are too small, or that span the whole grid.
    worksheet.reset_dimensions()
    rows = collect_filled_rows(map(format_row, worksheet.iter_rows()))
    # A workbook omits trailing empty cells, which a CSV export of the same sheet has.
    column_count = max((len(row.cells) for row in rows), default=0)
    for row in rows:
        row.cells.extend([""] * (column_count - len(row.cells)))
    return Sheet(worksheet.title, rows)


def format_row(cells: tuple[Any, ...]) -> list[str]:
    # The extra column lets `collect_filled_rows` notice a sheet that is too wide.
    return [format_cell(cell) for cell in cells[: MAX_COLUMNS + 1]]


def format_cell(cell: Any) -> str:
    """Return the value of `cell` as a spreadsheet program shows it."""
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, bool):
        return str(value).upper()
    if isinstance(value, int | float):
        text = f"{value:.15g}"
        is_zero_padded = ZERO_PADDED_FORMAT.fullmatch(cell.number_format)
        return text.zfill(len(cell.number_format)) if is_zero_padded else text
    if isinstance(value, datetime) and value.time() == time.min:
        return value.date().isoformat()
    return unescape(str(value))
