"""Reads a booth's rectangle, in floor plan pixels."""

import re
import unicodedata
from typing import NamedTuple

from fairday.importing.fields import ImportField
from fairday.importing.problems import CellValueError, ImportErrorCode, ImportWarningCode, Problem
from fairday.importing.row_reader import RowReader

MAX_COORDINATE = 100_000
NUMBER = re.compile(r"[-+]?([0-9]+([.,][0-9]*)?|[.,][0-9]+)(e[-+]?[0-9]+)?")
# "1,270" and "1.270" are each 1270 in one locale and 1.27 in another.
GROUPED_NUMBER = re.compile(r"[1-9][.,][0-9]{3}")


class Rectangle(NamedTuple):
    x: float
    y: float
    w: float
    h: float


def parse_coordinate(text: str) -> float:
    digits = unicodedata.normalize("NFKC", text).lower().removesuffix("px").strip()
    if not NUMBER.fullmatch(digits):
        raise CellValueError(ImportErrorCode.INVALID_NUMBER, "value must be a number")
    if GROUPED_NUMBER.fullmatch(digits):
        reason = "number must be written without a thousands separator"
        raise CellValueError(ImportErrorCode.AMBIGUOUS_NUMBER, reason)
    coordinate = round(float(digits.replace(",", ".")), 3)
    if not 0 <= coordinate <= MAX_COORDINATE:
        reason = f"number must be between 0 and {MAX_COORDINATE}"
        raise CellValueError(ImportErrorCode.NUMBER_OUT_OF_RANGE, reason)
    return coordinate


def parse_size(text: str) -> float:
    size = parse_coordinate(text)
    if size == 0:
        raise CellValueError(ImportErrorCode.NUMBER_OUT_OF_RANGE, "size must be greater than 0")
    return size


def read_rectangle(reader: RowReader) -> Rectangle | None:
    values = [
        reader.read_value(ImportField.X, parse_coordinate),
        reader.read_value(ImportField.Y, parse_coordinate),
        reader.read_value(ImportField.WIDTH, parse_size),
        reader.read_value(ImportField.HEIGHT, parse_size),
    ]
    numbers = [value for value in values if value is not None]
    if len(numbers) == len(values):
        return Rectangle(*numbers)
    if numbers:
        reason = "a rectangle needs x, y, width and height"
        code = ImportWarningCode.INCOMPLETE_RECTANGLE
        reader.problems.add(Problem(code, reason, reader.row_number))
    return None
