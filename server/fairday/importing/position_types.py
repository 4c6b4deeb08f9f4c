"""Reads position types from free text and from Handshake's two columns."""

import re

from fairday.importing.fields import ImportField
from fairday.importing.problems import ImportWarningCode
from fairday.importing.row_reader import RowReader
from fairday.models.employers import PositionType

PATTERNS = {
    PositionType.FULL_TIME: re.compile(r"\b(full[\W_]*time|ft)\b", re.IGNORECASE),
    PositionType.INTERNSHIP: re.compile(r"\bintern(ship)?s?\b", re.IGNORECASE),
    PositionType.COOP: re.compile(r"\bco[\W_]*op(s|erative)?\b", re.IGNORECASE),
    PositionType.PART_TIME: re.compile(r"\b(part[\W_]*time|pt)\b", re.IGNORECASE),
}
JOB = re.compile(r"jobs?\.?", re.IGNORECASE)


def read_position_types(reader: RowReader) -> list[str]:
    """Handshake marks a 40-hour internship "Full-Time", so employment types only describe a job."""
    items = reader.read_list(ImportField.POSITION_TYPES)
    specific_items = [item for item in items if not JOB.fullmatch(item)]
    position_types = match_position_types(reader, ImportField.POSITION_TYPES, specific_items)

    offers_job = len(specific_items) < len(items)
    if offers_job or not reader.has_column(ImportField.POSITION_TYPES):
        employment_types = reader.read_list(ImportField.EMPLOYMENT_TYPES)
        position_types |= match_position_types(
            reader, ImportField.EMPLOYMENT_TYPES, employment_types
        )
        if offers_job and not employment_types:
            position_types.add(PositionType.FULL_TIME)
    return [position_type.value for position_type in PATTERNS if position_type in position_types]


def match_position_types(
    reader: RowReader, field: ImportField, items: list[str]
) -> set[PositionType]:
    position_types = set()
    unknown_items = []
    for item in items:
        matches = {
            position_type for position_type, pattern in PATTERNS.items() if pattern.search(item)
        }
        position_types |= matches
        if not matches:
            unknown_items.append(item)
    if unknown_items:
        reason = f"position type must be one of {PositionType.values}"
        code = ImportWarningCode.UNKNOWN_POSITION_TYPE
        reader.log_problem(field, code, reason, ", ".join(unknown_items))
    return position_types
