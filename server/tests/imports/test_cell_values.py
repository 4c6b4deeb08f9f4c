import pytest

from tests.imports.files import parse_cells, parse_values
from tests.imports.reports import get_problem_codes

RECTANGLE_CELLS = {"X": "1", "Y": "2", "Width": "3", "Height": "4"}


@pytest.mark.parametrize(
    ("cell", "expected_industries"),
    [
        ("Food, Retail", ["Food", "Retail"]),
        ("Food, Wine; Retail;", ["Food, Wine", "Retail"]),
        ("Food, Wine|Retail", ["Food, Wine", "Retail"]),
        ("Food, Wine\r\nRetail", ["Food, Wine", "Retail"]),
        ("Food, N/A", ["Food"]),
        ("Media&PR; R&amp;D", ["Media&PR", "R&D"]),
    ],
)
def test_list_is_split(cell, expected_industries):
    assert parse_values({"Industry": cell}) == {"industries": expected_industries}


@pytest.mark.parametrize("cell", ["", " ", "None", "N/A", "n/a", "NOT SPECIFIED", "-", "TBD"])
def test_placeholder_is_a_blank_cell(cell):
    headers = ["Description", "Majors", "Job types", "Sponsors visa", "Website", "X"]

    spreadsheet = parse_cells(dict.fromkeys(headers, cell))

    assert (spreadsheet.employer_rows[0].values, get_problem_codes(spreadsheet)) == ({}, [])


@pytest.mark.parametrize(
    "cell",
    [
        " Lumière  Capital ",
        "Lumie\u0300re Capital",
        "LumiÃ¨re Capital",
        "Lumière\u00a0Capital\u200b",
        "Lumière\nCapital",
        "Lumi&#232;re&nbsp;Capital",
        "Lumière Capital\x00",
    ],
)
def test_name_is_cleaned(cell):
    assert parse_cells({"Name": cell}).employer_rows[0].name == "Lumière Capital"


@pytest.mark.parametrize("name", ["=1+1", "3M", "L’Oréal", "<b>Acme</b>", "株式会社（東京）"])
def test_name_stays_as_typed(name):
    assert parse_cells({"Name": name}).employer_rows[0].name == name


@pytest.mark.parametrize(
    ("cell", "expected_value"),
    [("Yes.", True), ("TRUE", True), ("x", True), ("1", True), ("n", False), ("0", False)],
)
def test_boolean_is_read(cell, expected_value):
    assert parse_values({"Sponsors visa": cell}) == {"sponsors_visa": expected_value}


@pytest.mark.parametrize(
    ("cell", "expected_website"),
    [
        ("example.com", "https://example.com"),
        ("www.example.com/jobs?id=1", "https://www.example.com/jobs?id=1"),
        ("HTTP://example.com", "http://example.com"),
    ],
)
def test_website_is_an_http_or_https_url(cell, expected_website):
    assert parse_values({"Website": cell}) == {"website": expected_website}


@pytest.mark.parametrize(
    ("header", "cell", "expected_code"),
    [
        ("Website", "javascript:alert(1)", "invalid_website"),
        ("Website", "ftp://example.com", "invalid_website"),
        ("Website", "jobs@example.com", "invalid_website"),
        ("Website", "coming soon", "invalid_website"),
        pytest.param("Website", "example.com/" + "a" * 485, "invalid_website", id="long-website"),
        ("Sponsors visa", "Case by case", "invalid_boolean"),
        ("Job types", "International sales", "unknown_position_type"),
        ("Industry", "#REF!", "formula_error"),
    ],
)
def test_unusable_optional_value_is_dropped_with_a_warning(header, cell, expected_code):
    spreadsheet = parse_cells({header: cell})

    assert spreadsheet.employer_rows[0].values == {}
    assert get_problem_codes(spreadsheet) == [expected_code]


@pytest.mark.parametrize(
    ("cells", "expected_types"),
    [
        ({"Positions": "Summer interns / CO-OPS"}, ["internship", "coop"]),
        ({"Positions": "part time and FullTime"}, ["fulltime", "parttime"]),
        ({"Job types": "Job", "Employment types": "Part-Time"}, ["parttime"]),
        ({"Job types": "Internship", "Employment types": "Full-Time"}, ["internship"]),
        ({"Job types": "", "Employment types": "Full-Time"}, None),
        ({"Job types": "Job"}, ["fulltime"]),
        ({"Employment types": "Part-Time"}, ["parttime"]),
    ],
)
def test_position_types_are_read(cells, expected_types):
    assert parse_values(cells).get("position_types") == expected_types


@pytest.mark.parametrize(
    "cells",
    [
        {"Majors": "ALL MAJORS"},
        {"Majors": "Physics, Any"},
        {"Majors": "Physics", "Accept all majors?": "true"},
    ],
)
def test_all_majors_is_an_empty_list(cells):
    assert parse_values(cells) == {"majors": []}


@pytest.mark.parametrize(
    "cell", ["B13,B14", "B13; B14", "B13\nB14", "B13, B14, B13", "B１３，B１４"]
)
def test_several_booths_are_joined_with_commas(cell):
    assert parse_cells({"Booth": cell}).employer_rows[0].booth_code == "B13, B14"


@pytest.mark.parametrize("cell", ["60.5", "60,5", "60.500", "6.05E+01", "60.5 px", "６０.５"])
def test_number_is_read(cell):
    assert parse_cells(RECTANGLE_CELLS | {"X": cell}).employer_rows[0].rectangle == (60.5, 2, 3, 4)


def test_rectangle_may_start_at_zero():
    assert parse_cells(RECTANGLE_CELLS | {"X": "0"}).employer_rows[0].rectangle == (0, 2, 3, 4)


def test_incomplete_rectangle_is_dropped_with_a_warning():
    spreadsheet = parse_cells(RECTANGLE_CELLS | {"Height": ""})

    assert spreadsheet.employer_rows[0].rectangle is None
    assert get_problem_codes(spreadsheet) == ["incomplete_rectangle"]


@pytest.mark.parametrize(
    ("cells", "expected_code"),
    [
        ({"Name": "N/A"}, "missing_name"),
        ({"Name": "***"}, "missing_name"),
        ({"Name": "Acme " * 41}, "too_long"),
        ({"Division": "Sales " * 33}, "too_long"),
        ({"Booth": "B" * 61}, "too_long"),
        ({"Description": "Tools " * 1700}, "too_long"),
        ({"Majors": "Physics " * 26}, "too_long"),
        ({"Majors": "Physics;" * 301}, "too_many_values"),
        ({"X": "about 60"}, "invalid_number"),
        ({"X": "inf"}, "invalid_number"),
        ({"X": "1,270"}, "ambiguous_number"),
        ({"X": "1.270"}, "ambiguous_number"),
        ({"X": "-1"}, "number_out_of_range"),
        ({"X": "1e999"}, "number_out_of_range"),
        ({"Width": "0"}, "number_out_of_range"),
        ({"Status": "Gold"}, "unknown_status"),
    ],
)
def test_invalid_cell_makes_the_row_invalid(cells, expected_code):
    spreadsheet = parse_cells(cells)

    assert (spreadsheet.employer_rows, get_problem_codes(spreadsheet)) == ([], [expected_code])
