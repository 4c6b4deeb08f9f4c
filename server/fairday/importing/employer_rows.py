"""Turns one spreadsheet row into the values of one employer."""

import re
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from fairday.importing.fields import ImportField
from fairday.importing.names import EmployerKey, build_employer_key, join_division
from fairday.importing.position_types import read_position_types
from fairday.importing.problems import ImportErrorCode, Problem, ProblemCode
from fairday.importing.rectangles import Rectangle, read_rectangle
from fairday.importing.row_reader import RowReader
from fairday.importing.text import collapse_whitespace
from fairday.importing.values import (
    parse_boolean,
    parse_booth_code,
    parse_description,
    parse_website_cell,
)
from fairday.limits import MAX_NAME_LENGTH
from fairday.models.employers import normalize_employer_name

ALL_MAJORS = re.compile(r"(open to )?(all|any)( majors?)?( accepted| welcome)?[.!]?", re.IGNORECASE)


@dataclass
class EmployerRow:
    row_number: int
    name: str
    division: str
    # By `Employer` field name. A field whose cell is blank or absent has no entry.
    values: dict[str, Any]
    booth_code: str
    rectangle: Rectangle | None

    @cached_property
    def key(self) -> EmployerKey:
        return build_employer_key(self.name, self.division)

    def build_problem(self, code: ProblemCode, reason: str) -> Problem:
        """Return a problem of the whole row, whose `value` is the employer's name."""
        return Problem(code, reason, self.row_number, value=self.name)


def read_employer_row(reader: RowReader) -> EmployerRow:
    name, division = read_name_and_division(reader)
    values = {
        "description": reader.read_value(ImportField.DESCRIPTION, parse_description),
        "industries": reader.read_list(ImportField.INDUSTRIES) or None,
        "position_types": read_position_types(reader) or None,
        "job_titles": reader.read_list(ImportField.JOB_TITLES) or None,
        "majors": read_majors(reader),
        "sponsors_visa": reader.read_value(ImportField.SPONSORS_VISA, parse_boolean),
        "accepts_opt_cpt": reader.read_value(ImportField.ACCEPTS_OPT_CPT, parse_boolean),
        "website": reader.read_value(ImportField.WEBSITE, parse_website_cell),
    }
    return EmployerRow(
        row_number=reader.row_number,
        name=name,
        division=division,
        values={field_name: value for field_name, value in values.items() if value is not None},
        booth_code=reader.read_value(ImportField.BOOTH_CODE, parse_booth_code) or "",
        rectangle=read_rectangle(reader),
    )


def read_name_and_division(reader: RowReader) -> tuple[str, str]:
    name = reader.read_value(ImportField.NAME, collapse_whitespace) or ""
    division = reader.read_value(ImportField.DIVISION, collapse_whitespace) or ""
    # Registrants without divisions repeat their name in that field.
    if normalize_employer_name(division) == normalize_employer_name(name):
        division = ""

    full_name = join_division(name, division)
    if not any(character.isalnum() for character in name):
        reason = "name must contain a letter or a digit"
        reader.log_problem(ImportField.NAME, ImportErrorCode.MISSING_NAME, reason)
    elif len(full_name) > MAX_NAME_LENGTH:
        reason = f"name with division must be at most {MAX_NAME_LENGTH} characters"
        reader.log_problem(ImportField.NAME, ImportErrorCode.TOO_LONG, reason, full_name)
    return name, division


def read_majors(reader: RowReader) -> list[str] | None:
    """Return an empty list for all majors, and None if the row does not say."""
    majors = reader.read_list(ImportField.MAJORS)
    accepts_all_majors = reader.read_value(ImportField.ALL_MAJORS, parse_boolean)
    if accepts_all_majors or any(ALL_MAJORS.fullmatch(major) for major in majors):
        return []
    return majors or None
