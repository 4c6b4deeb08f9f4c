import csv
from datetime import date

import pytest
from openpyxl.styles import Font

from fairday.importing.spreadsheet import parse_spreadsheet
from tests.imports.files import (
    build_csv,
    build_edited_xlsx,
    build_workbook,
    build_xlsx,
    parse_names,
    read_fixture,
    save_workbook,
)

CLEAN = read_fixture("clean.csv")
ROWS = list(csv.reader(CLEAN.decode().splitlines()))
EXPORT_DETAILS = [["Employers"], ["Name:", "Spring fair"], ["Date:", "2027-02-09"], []]
LAYOUTS = {
    "tabs": build_csv(*ROWS, delimiter="\t"),
    "pipes": build_csv(*ROWS, delimiter="|"),
    "utf-8-bom": build_csv(*ROWS, encoding="utf-8-sig", quoting=csv.QUOTE_ALL),
    "utf-16": build_csv(*ROWS, encoding="utf-16", delimiter="\t"),
    "windows-1252": build_csv(*ROWS, encoding="cp1252"),
    "carriage-returns": build_csv(*ROWS, lineterminator="\r"),
    "separator-line": b"sep=;\r\n" + build_csv(*ROWS, delimiter=";"),
    "space-before-quote": CLEAN.replace(b',"', b', "'),
    "export-details": build_csv(*EXPORT_DETAILS, *ROWS),
    "group-header": build_csv(["Company", "", "", "Jobs"], *ROWS),
    "reversed-columns": build_csv(*(row[::-1] for row in ROWS)),
    "empty-columns": build_csv(*(["", *row, *[""] * 16_000] for row in ROWS)),
    "empty-rows": CLEAN + b" \r\n" + b",,,\r\n" * 6000,
    "xlsx": build_xlsx(*ROWS),
    "xlsx-offset-table": build_xlsx(*EXPORT_DETAILS, *([None, *row] for row in ROWS)),
    "xlsx-note-beside-table": build_xlsx(*ROWS[:-1], [*ROWS[-1], None, "Call back"]),
}


def get_employer_values(content):
    rows = parse_spreadsheet(content).employer_rows
    return [(row.name, row.values, row.booth_code, row.rectangle) for row in rows]


@pytest.mark.parametrize("layout_name", LAYOUTS)
def test_layout_gives_the_result_of_the_clean_file(layout_name):
    assert get_employer_values(LAYOUTS[layout_name]) == get_employer_values(CLEAN)


def test_separator_line_has_no_row_number():
    [employer_row] = parse_spreadsheet(b"sep=;\nName;Booth\nAcme;A1\n").employer_rows

    assert employer_row.row_number == 2


def test_employer_sheet_is_found_behind_a_notes_sheet():
    workbook = build_workbook(["Name"], ["Acme"])
    workbook.create_sheet("Notes", 0).append(["Exported by", "the career center"])

    assert parse_names(save_workbook(workbook)) == ["Acme"]


def test_hidden_sheet_is_not_read():
    workbook = build_workbook(["Name"], ["Acme"])
    hidden_sheet = workbook.create_sheet("Last year")
    hidden_sheet.append(["Name", "Booth"])
    hidden_sheet.sheet_state = "hidden"

    assert parse_names(save_workbook(workbook)) == ["Acme"]


def test_second_employer_sheet_gets_a_warning():
    workbook = build_workbook(["Name"], ["Acme"])
    workbook.copy_worksheet(workbook.active).title = "Day 2"

    [warning] = parse_spreadsheet(save_workbook(workbook)).problems.warnings

    assert (warning.code, warning.value) == ("ignored_sheet", "Day 2")


@pytest.mark.parametrize(
    ("value", "number_format", "expected_code"), [(12.0, "General", "12"), (7, "000", "007")]
)
def test_numeric_booth_is_read_as_displayed(value, number_format, expected_code):
    workbook = build_workbook(["Name", "Booth"], ["Acme", value])
    workbook.active["B2"].number_format = number_format

    assert parse_spreadsheet(save_workbook(workbook)).employer_rows[0].booth_code == expected_code


def test_date_cell_is_a_day_label_without_a_time():
    spreadsheet = parse_spreadsheet(build_xlsx(["Name", "Day"], ["Acme", date(2027, 2, 9)]))

    assert list(spreadsheet.day_labels.values()) == ["2027-02-09"]


def test_escaped_carriage_return_is_a_line_break():
    content = build_xlsx(["Name", "Description"], ["Acme", "One_x000D_\nTwo"])

    assert parse_spreadsheet(content).employer_rows[0].values == {"description": "One\nTwo"}


@pytest.mark.parametrize("dimension", [b"A1:A1", b"A1:XFD1048576"])
def test_declared_sheet_dimension_is_ignored(dimension):
    assert parse_names(build_edited_xlsx(b"A1:A2", dimension)) == ["Acme"]


def test_formatting_in_the_last_cell_of_the_grid_is_ignored():
    workbook = build_workbook(["Name"], ["Acme"])
    workbook.active["XFD1048576"].font = Font(bold=True)

    assert parse_names(save_workbook(workbook)) == ["Acme"]
