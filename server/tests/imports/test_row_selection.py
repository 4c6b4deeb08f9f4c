import pytest

from fairday.importing.spreadsheet import parse_spreadsheet
from tests.imports.files import parse_cells, parse_names
from tests.imports.reports import get_problem_codes

TWO_DAY_FILE = b"Name,Day\nAcme,Day 1\nBolt,day 1; Day 2\nCore,Day 2\n"


@pytest.mark.parametrize(
    "cells",
    [
        {"Status": "Pending approval"},
        {"Status": "DECLINED"},
        {"Status": "Canceled"},
        {"Status": "Waitlisted"},
        {"Status": "Not attending"},
        {"Approved": "no"},
        {"Approved": ""},
        {"Cancelled": "x"},
        {"Cancelled": "Cancelled"},
        {"Status": "approved", "Cancelled": "yes"},
    ],
)
def test_registration_that_does_not_attend_is_skipped(cells):
    spreadsheet = parse_cells(cells)

    assert (spreadsheet.employer_rows, spreadsheet.skipped_row_count) == ([], 1)


@pytest.mark.parametrize(
    "cells",
    [
        {"Status": "Approved - payment pending"},
        {"Status": "Confirmed"},
        {"Status": ""},
        {"Payment status": "pending"},
        {"Approved": "yes", "Cancelled": ""},
    ],
)
def test_attending_registration_is_imported(cells):
    assert len(parse_cells(cells).employer_rows) == 1


def test_skipped_registration_reports_no_problem():
    assert get_problem_codes(parse_cells({"Status": "declined", "X": "wide"})) == []


def test_spellings_of_one_day_are_one_label():
    assert list(parse_spreadsheet(TWO_DAY_FILE).day_labels.values()) == ["Day 1", "Day 2"]


def test_day_label_selects_the_rows_of_that_day():
    assert parse_names(TWO_DAY_FILE, day_label="Day 1") == ["Acme", "Bolt"]


def test_row_without_a_day_counts_for_every_day_with_a_warning():
    spreadsheet = parse_spreadsheet(TWO_DAY_FILE + b"Dune,\n", day_label="Day 1")

    assert spreadsheet.employer_rows[-1].name == "Dune"
    assert get_problem_codes(spreadsheet) == ["missing_day"]


def test_error_on_another_day_is_not_reported():
    spreadsheet = parse_spreadsheet(TWO_DAY_FILE + b",Day 2\n", day_label="Day 1")

    assert get_problem_codes(spreadsheet) == []


@pytest.mark.parametrize("content", [TWO_DAY_FILE, b"Name\nAcme\n"])
def test_unknown_day_label_blocks_the_import(content):
    spreadsheet = parse_spreadsheet(content, day_label="Day 3")

    assert (spreadsheet.is_blocked, get_problem_codes(spreadsheet)) == (True, ["unknown_day"])


@pytest.mark.parametrize("last_line", [b"Total,12", b"Grand total:,", b",Total: 1 employers"])
def test_totals_row_is_skipped_with_a_warning(last_line):
    spreadsheet = parse_spreadsheet(b"Name,Chairs\nAcme,12\n" + last_line)

    assert (len(spreadsheet.employer_rows), get_problem_codes(spreadsheet)) == (1, ["totals_row"])


def test_row_with_only_unmapped_values_is_skipped_with_a_warning():
    spreadsheet = parse_spreadsheet(b"Name,Remarks\nAcme,checked\n,checked\n")

    assert (spreadsheet.skipped_row_count, get_problem_codes(spreadsheet)) == (1, ["empty_row"])


def test_employer_named_total_is_imported():
    assert parse_names(b"Name,Booth\nTotal,A1\n") == ["Total"]


def test_repeated_header_is_no_employer():
    assert parse_names(b"Name,Booth\nAcme,A1\nName,Booth\nBolt,A2\n") == ["Acme", "Bolt"]


def test_unquoted_delimiter_is_an_error_instead_of_shifting_cells():
    assert get_problem_codes(parse_spreadsheet(b"Name,Booth\nAcme, Inc.,A1\n")) == ["extra_cells"]


def test_file_of_one_column_is_not_split():
    assert parse_names(b"Name\nAcme, Inc.\nBolt; Sons\n") == ["Acme, Inc.", "Bolt; Sons"]
