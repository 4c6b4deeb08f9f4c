"""What the preview reports about a row, a column or the whole table."""

from dataclasses import dataclass, field

from django.db import models

MAX_QUOTED_VALUE_LENGTH = 100


class ImportErrorCode(models.TextChoices):
    # These block the whole import.
    INVALID_QUOTING = "invalid_quoting"
    MISSING_NAME_COLUMN = "missing_name_column"
    DUPLICATE_FIELD = "duplicate_field"
    PRIVATE_COLUMN = "private_column"
    NO_ROWS = "no_rows"
    UNKNOWN_DAY = "unknown_day"
    # These make one row invalid.
    MISSING_NAME = "missing_name"
    EXTRA_CELLS = "extra_cells"
    TOO_LONG = "too_long"
    TOO_MANY_VALUES = "too_many_values"
    INVALID_NUMBER = "invalid_number"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    NUMBER_OUT_OF_RANGE = "number_out_of_range"
    UNKNOWN_STATUS = "unknown_status"
    AMBIGUOUS_EMPLOYER = "ambiguous_employer"


class ImportWarningCode(models.TextChoices):
    IGNORED_SHEET = "ignored_sheet"
    TOTALS_ROW = "totals_row"
    EMPTY_ROW = "empty_row"
    MERGED_ROW = "merged_row"
    WITHDRAWN_EMPLOYER = "withdrawn_employer"
    MISSING_DAY = "missing_day"
    MISSING_BOOTH = "missing_booth"
    STALE_RECTANGLE = "stale_rectangle"
    INCOMPLETE_RECTANGLE = "incomplete_rectangle"
    RECTANGLE_OUTSIDE_PLAN = "rectangle_outside_plan"
    UNKNOWN_POSITION_TYPE = "unknown_position_type"
    INVALID_BOOLEAN = "invalid_boolean"
    INVALID_WEBSITE = "invalid_website"
    FORMULA_ERROR = "formula_error"


ProblemCode = ImportErrorCode | ImportWarningCode


@dataclass
class Problem:
    """`row` is the number that a spreadsheet program shows, and `column` is a header."""

    code: ProblemCode
    reason: str
    row: int | None = None
    column: str | None = None
    value: str | None = None

    def __post_init__(self) -> None:
        self.value = self.value[:MAX_QUOTED_VALUE_LENGTH] if self.value else None

    @property
    def message(self) -> str:
        parameters = {"row": self.row, "column": self.column, "value": self.value}
        location = ", ".join(f"{name} {value!r}" for name, value in parameters.items() if value)
        return f"{location}: {self.reason}" if location else self.reason


@dataclass
class ProblemLog:
    errors: list[Problem] = field(default_factory=list)
    warnings: list[Problem] = field(default_factory=list)

    def add(self, problem: Problem) -> None:
        is_error = isinstance(problem.code, ImportErrorCode)
        (self.errors if is_error else self.warnings).append(problem)


class CellValueError(Exception):
    """A value cannot be used. The caller knows its row and column, and logs it as a `Problem`."""

    def __init__(self, code: ProblemCode, reason: str) -> None:
        super().__init__(reason)
        self.code = code
        self.reason = reason


class TableError(Exception):
    """`problem` blocks the whole import."""

    def __init__(self, problem: Problem) -> None:
        super().__init__(problem.message)
        self.problem = problem
