"""Finds the header row below any titles and export details."""

from typing import NamedTuple

from fairday.importing.fields import ImportField, recognize_fields
from fairday.importing.sheets import HEADER_SEARCH_ROWS, SheetRow
from fairday.importing.text import clean_text, collapse_whitespace

MAX_HEADER_LENGTH = 200


class HeaderScore(NamedTuple):
    """Compares field by field; the greater score is the likelier header."""

    field_count: int
    has_name: bool
    filled_cell_count: int


def clean_header(cell: str) -> str:
    return collapse_whitespace(clean_text(cell.strip()[:MAX_HEADER_LENGTH]))


def score_row(row: SheetRow) -> HeaderScore:
    headers = [clean_header(cell) for cell in row.cells if cell.strip()]
    fields = set(recognize_fields(headers).values())
    has_name = ImportField.NAME in fields
    # One known word, such as "Approved" or "Date:", also occurs in data rows and export details.
    field_count = len(fields) if has_name or len(fields) > 1 else 0
    return HeaderScore(field_count, has_name, len(headers))


def find_header(rows: list[SheetRow]) -> tuple[int, HeaderScore]:
    """Return the index in `rows` of the header, and its score. `rows` must not be empty."""
    scores = [score_row(row) for row in rows[:HEADER_SEARCH_ROWS]]
    header_score = max(scores)
    if header_score.field_count == 0:
        # Titles are narrow, so an unrecognized header is the first row about as wide as the table.
        half_width = header_score.filled_cell_count / 2
        header_score = next(score for score in scores if score.filled_cell_count > half_width)
    return scores.index(header_score), header_score


def score_header(rows: list[SheetRow]) -> HeaderScore:
    _, header_score = find_header(rows)
    return header_score
