from collections.abc import Callable
from typing import TypeVar

from openpyxl.cell.cell import ERROR_CODES

from fairday.importing.columns import Column
from fairday.importing.fields import ImportField
from fairday.importing.problems import (
    CellValueError,
    ImportWarningCode,
    Problem,
    ProblemCode,
    ProblemLog,
)
from fairday.importing.sheets import SheetRow
from fairday.importing.text import clean_text, is_blank
from fairday.importing.values import parse_list, parse_list_keeping_commas
from fairday.normalization import normalize_spelling

ValueT = TypeVar("ValueT")

FORMULA_ERRORS = {*ERROR_CODES, "#ERROR!", "#SPILL!", "#CALC!"}
# Handshake's column holds one industry, such as "Government - Local, State & Federal".
SINGLE_INDUSTRY_HEADER_KEY = normalize_spelling("Employer Industry")


def has_commas_in_values(column: Column) -> bool:
    is_single_industry = normalize_spelling(column.header) == SINGLE_INDUSTRY_HEADER_KEY
    return is_single_industry or column.field == ImportField.DAY


class RowReader:
    """Reads the mapped cells of one row by field, and logs each bad cell in `problems`."""

    def __init__(self, row: SheetRow, columns: list[Column]) -> None:
        self.row_number = row.number
        self.problems = ProblemLog()
        self.cells: dict[ImportField, list[tuple[Column, str]]] = {}
        for column in columns:
            if column.field is not None:
                text = clean_text(row.get_cell(column.cell_index))
                self.cells.setdefault(column.field, []).append((column, text))

    def has_column(self, field: ImportField) -> bool:
        return field in self.cells

    def has_text(self) -> bool:
        return any(text for cells in self.cells.values() for _, text in cells)

    def read_value(self, field: ImportField, parse: Callable[[str], ValueT]) -> ValueT | None:
        """Return None if `field` has no column, or its cell is blank or invalid."""
        return self.parse_cell(*self.cells[field][0], parse) if self.has_column(field) else None

    def read_list(self, field: ImportField) -> list[str]:
        """Return the values of all columns of `field`."""
        items = []
        for column, text in self.cells.get(field, []):
            parse = parse_list_keeping_commas if has_commas_in_values(column) else parse_list
            items += self.parse_cell(column, text, parse) or []
        return items

    def parse_cell(
        self, column: Column, text: str, parse: Callable[[str], ValueT]
    ) -> ValueT | None:
        try:
            if text in FORMULA_ERRORS:
                raise CellValueError(ImportWarningCode.FORMULA_ERROR, "formula has no result")
            return None if is_blank(text) else parse(text)
        except CellValueError as error:
            self.problems.add(
                Problem(error.code, error.reason, self.row_number, column.header, text)
            )
            return None

    def log_problem(
        self, field: ImportField, code: ProblemCode, reason: str, value: str | None = None
    ) -> None:
        """Log a problem with the first column of `field`. `value` defaults to its cell."""
        column, text = self.cells[field][0]
        self.problems.add(Problem(code, reason, self.row_number, column.header, value or text))
