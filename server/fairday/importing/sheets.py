"""The rows of a sheet as text, whatever the file format, within the size limits."""

from collections.abc import Iterable
from typing import NamedTuple

from fairday.errors import TooLargeError
from fairday.limits import MAX_SPREADSHEET_ROWS

MAX_COLUMNS = 256
# The header is one of the first rows that hold a value.
HEADER_SEARCH_ROWS = 30
MAX_FILLED_ROWS = HEADER_SEARCH_ROWS + MAX_SPREADSHEET_ROWS
# The last row of an Excel sheet.
MAX_ROW_NUMBER = 1_048_576
# A workbook stores a repeated text once, so its size in bytes does not bound its text.
MAX_SHEET_CHARACTERS = 25_000_000


class SheetRow(NamedTuple):
    number: int
    cells: list[str]

    def get_cell(self, index: int) -> str:
        """Return "" for an `index` beyond the end of a short row."""
        return self.cells[index] if index < len(self.cells) else ""


class Sheet(NamedTuple):
    title: str
    rows: list[SheetRow]


class TooManyRowsError(TooLargeError):
    def __init__(self) -> None:
        super().__init__("too_many_rows", f"file has more than {MAX_SPREADSHEET_ROWS} rows")


class TooManyColumnsError(TooLargeError):
    def __init__(self) -> None:
        super().__init__("too_many_columns", f"file has a value beyond column {MAX_COLUMNS}")


class WorkbookTooLargeError(TooLargeError):
    def __init__(self, limit: int, unit: str) -> None:
        super().__init__("workbook_too_large", f"file unpacks to more than {limit} {unit}")


def collect_filled_rows(records: Iterable[list[str]]) -> list[SheetRow]:
    """Number `records` from 1 and return those that hold a value."""
    rows = []
    character_count = 0
    for row_number, cells in enumerate(records, start=1):
        if row_text := "".join(cells).strip():
            if "".join(cells[MAX_COLUMNS:]).strip():
                raise TooManyColumnsError
            rows.append(SheetRow(row_number, cells[:MAX_COLUMNS]))
            character_count += len(row_text)
        if len(rows) > MAX_FILLED_ROWS or row_number > MAX_ROW_NUMBER:
            raise TooManyRowsError
        if character_count > MAX_SHEET_CHARACTERS:
            raise WorkbookTooLargeError(MAX_SHEET_CHARACTERS, "characters in one sheet")
    return rows
