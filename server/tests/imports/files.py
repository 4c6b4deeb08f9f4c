"""Builders of spreadsheet files."""

import csv
from io import BytesIO, StringIO
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook

from fairday.importing.spreadsheet import parse_spreadsheet

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
SHEET_PART_NAME = "xl/worksheets/sheet1.xml"


def read_fixture(file_name):
    return (FIXTURE_DIRECTORY / file_name).read_bytes()


def build_csv(*rows, encoding="utf-8", **writer_options):
    output = StringIO()
    csv.writer(output, **writer_options).writerows(rows)
    return output.getvalue().encode(encoding)


def build_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_xlsx(*rows):
    return save_workbook(build_workbook(*rows))


def build_zip(parts, compression=ZIP_DEFLATED):
    output = BytesIO()
    with ZipFile(output, "w", compression, compresslevel=1) as archive:
        for part_name, content in parts.items():
            archive.writestr(part_name, content)
    return output.getvalue()


def build_edited_xlsx(old_xml, new_xml):
    """Return a workbook that lists Acme, with `old_xml` replaced in its sheet."""
    with ZipFile(BytesIO(build_xlsx(["Name"], ["Acme"]))) as archive:
        parts = {part_name: archive.read(part_name) for part_name in archive.namelist()}
    assert old_xml in parts[SHEET_PART_NAME]
    parts[SHEET_PART_NAME] = parts[SHEET_PART_NAME].replace(old_xml, new_xml, 1)
    return build_zip(parts)


def build_xlsx_with_extra_rows(rows_xml):
    return build_edited_xlsx(b"</sheetData>", rows_xml + b"</sheetData>")


def parse_cells(cells):
    """Parse a file with one employer, Acme, and `cells` by header."""
    cells = {"Name": "Acme", **cells}
    return parse_spreadsheet(build_csv(cells.keys(), cells.values()))


def parse_values(cells):
    [employer_row] = parse_cells(cells).employer_rows
    return employer_row.values


def parse_names(content, **options):
    return [row.name for row in parse_spreadsheet(content, **options).employer_rows]
