"""Reads CSV and TSV files."""

import csv
import re
from collections.abc import Iterator
from contextlib import suppress
from io import StringIO
from itertools import islice
from statistics import median_high

import charset_normalizer

from fairday.errors import InvalidInputError
from fairday.importing.headers import find_header
from fairday.importing.problems import ImportErrorCode, Problem, TableError
from fairday.importing.sheets import (
    MAX_COLUMNS,
    Sheet,
    TooManyColumnsError,
    collect_filled_rows,
)

# Among all code pages, Windows-1252 exports are mistaken for Windows-1250.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"
SAMPLE_CHARACTERS = 200_000
SAMPLE_RECORDS = 200
MAX_DELIMITERS_PER_LINE = 100_000
# Excel takes this first line as an instruction, and gives it no row number.
SEPARATOR_LINE = re.compile(r'\A"?sep=."?(\r\n|\r|\n)', re.IGNORECASE)


def read_delimited_sheet(content: bytes) -> Sheet:
    text = SEPARATOR_LINE.sub("", decode_text(content))
    sample = text[:SAMPLE_CHARACTERS]
    delimiter = max(DELIMITERS, key=lambda delimiter: score_delimiter(sample, delimiter))
    return Sheet(title="", rows=collect_filled_rows(read_records(text, delimiter)))


def decode_text(content: bytes) -> str:
    match = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS).best()
    if match is None:
        message = f"file is not text in any of the encodings {ENCODINGS}"
        raise InvalidInputError("unsupported_encoding", message)
    return str(match)


def score_delimiter(sample: str, delimiter: str) -> tuple[int, int, int]:
    """Prefer more recognized headers, then more columns, then fewer rows wider than the table.

    `csv.Sniffer` is misled by a title line and by the semicolons of lists inside cells.
    """
    records = []
    with suppress(TableError):
        for cells in islice(read_records(sample, delimiter), SAMPLE_RECORDS):
            records.append(cells[:MAX_COLUMNS])
    rows = collect_filled_rows(records)
    cell_counts = [len(cells) for cells in records if cells]

    field_count, column_count = 0, median_high(cell_counts or [0])
    if rows:
        header_index, header_score = find_header(rows)
        if header_score.field_count:
            field_count, column_count = header_score.field_count, len(rows[header_index].cells)
    return field_count, column_count, -sum(count > column_count for count in cell_counts)


def read_records(text: str, delimiter: str) -> Iterator[list[str]]:
    # Without `strict`, an unclosed quote silently joins the following rows into one cell.
    reader = csv.reader(
        read_lines(text, delimiter), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for cells in reader:
            yield cells
            row_number += 1
    except csv.Error as error:
        reason = f"a quoted cell is malformed: {error}"
        raise TableError(Problem(ImportErrorCode.INVALID_QUOTING, reason, row_number)) from error


def read_lines(text: str, delimiter: str) -> Iterator[str]:
    for line in StringIO(text, newline=""):
        # Splitting a line of millions of cells would take hundreds of megabytes.
        if line.count(delimiter) > MAX_DELIMITERS_PER_LINE:
            raise TooManyColumnsError
        yield line
