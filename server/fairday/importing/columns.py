"""Names the columns of a table and decides which field each one fills."""

import re
from collections.abc import Mapping
from typing import NamedTuple

from openpyxl.utils import get_column_letter

from fairday.errors import InvalidInputError
from fairday.importing.fields import FILTER_FIELDS, LIST_FIELDS, ImportField, recognize_fields
from fairday.importing.headers import clean_header
from fairday.importing.problems import ImportErrorCode, Problem, TableError
from fairday.importing.tables import Table

ColumnMapping = Mapping[str, ImportField | None]

PRIVATE_HEADER = re.compile(
    r"e-?mail|phone|contact|(first|last|full)[ _]?name|payment|invoice|billing|credit card",
    re.IGNORECASE,
)


class Column(NamedTuple):
    cell_index: int
    header: str
    field: ImportField | None


def map_columns(table: Table, column_mapping: ColumnMapping) -> list[Column]:
    """Return the columns with their recognized fields, overridden by `column_mapping`."""
    cell_indexes = get_cell_indexes_by_header(table)
    if unknown_headers := column_mapping.keys() - cell_indexes.keys():
        message = f"columnMapping names header {min(unknown_headers)!r}, which file does not have"
        raise InvalidInputError("unknown_column", message, field_name="column_mapping")

    reassigned_fields = set(column_mapping.values()) - LIST_FIELDS
    recognized_fields = {
        header: field
        for header, field in recognize_fields(list(cell_indexes)).items()
        if field not in reassigned_fields
    }
    fields = {**recognized_fields, **column_mapping}
    return [Column(index, header, fields.get(header)) for header, index in cell_indexes.items()]


def get_cell_indexes_by_header(table: Table) -> dict[str, int]:
    """Give each column with a header or a value a unique header, which a mapping can name."""
    cell_indexes: dict[str, int] = {}
    for index, cell in enumerate(table.header_row.cells):
        header = clean_header(cell)
        if not header and not any(row.get_cell(index).strip() for row in table.rows):
            continue
        column_letter = get_column_letter(index + 1)
        header = header or f"Column {column_letter}"
        while header in cell_indexes:
            header = f"{header} ({column_letter})"
        cell_indexes[header] = index
    return cell_indexes


def validate_columns(columns: list[Column]) -> None:
    used_fields: set[ImportField] = set()
    for _, header, field in columns:
        if field is None:
            continue
        if field in used_fields - LIST_FIELDS:
            reason = f"another column is already mapped to field {field.value!r}"
            raise TableError(Problem(ImportErrorCode.DUPLICATE_FIELD, reason, column=header))
        if field not in FILTER_FIELDS and PRIVATE_HEADER.search(header):
            reason = f"a contact or payment column cannot be mapped to field {field.value!r}"
            raise TableError(Problem(ImportErrorCode.PRIVATE_COLUMN, reason, column=header))
        used_fields.add(field)
    if ImportField.NAME not in used_fields:
        reason = "no column is mapped to field 'name'"
        raise TableError(Problem(ImportErrorCode.MISSING_NAME_COLUMN, reason))
