"""Merges the rows of an employer that registered more than once."""

from dataclasses import replace
from typing import Any

from fairday.importing.employer_rows import EmployerRow
from fairday.importing.names import EmployerKey
from fairday.importing.problems import CellValueError, ImportWarningCode, ProblemLog
from fairday.importing.values import parse_booth_code, validate_list_length


def merge_repeated_rows(rows: list[EmployerRow], problems: ProblemLog) -> list[EmployerRow]:
    rows_by_key: dict[EmployerKey, EmployerRow] = {}
    for row in rows:
        first_row = rows_by_key.setdefault(row.key, row)
        if first_row is row:
            continue
        try:
            rows_by_key[row.key] = merge_rows(first_row, row)
        except CellValueError as error:
            problems.add(row.build_problem(error.code, error.reason))
        else:
            reason = f"row is merged into row {first_row.row_number}"
            problems.add(row.build_problem(ImportWarningCode.MERGED_ROW, reason))
    return list(rows_by_key.values())


def merge_rows(first_row: EmployerRow, second_row: EmployerRow) -> EmployerRow:
    values = dict(first_row.values)
    for field_name, value in second_row.values.items():
        values[field_name] = merge_values(values.get(field_name, value), value)
    return replace(
        first_row,
        values=values,
        booth_code=parse_booth_code(f"{first_row.booth_code}, {second_row.booth_code}"),
        rectangle=first_row.rectangle or second_row.rectangle,
    )


def merge_values(first_value: Any, second_value: Any) -> Any:
    """Unite two lists, keep the first of two texts, and prefer yes to no."""
    if not isinstance(first_value, list):
        return first_value or second_value
    # An empty list stands for all majors, which includes those of the other row.
    if not first_value or not second_value:
        return []
    return validate_list_length(list(dict.fromkeys(first_value + second_value)))
