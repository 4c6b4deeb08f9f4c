import pytest

from tests.imports.files import build_csv
from tests.imports.reports import get_fields_by_header, get_rows_and_codes

GERMAN_FILE = b"Aussteller 2027\n\nFirma;Platz;Branche\nAcme;A1;Handel\n"


@pytest.mark.parametrize(
    ("header", "expected_field"),
    [
        ("Table #", "boothCode"),
        ("booth_number", "boothCode"),
        ("Company Description", "description"),
        ("Major(s)", "majors"),
        ("positionTypes", "positionTypes"),
        ("Web site:", "website"),
        ("Payment Status", None),
        ("Sponsor?", None),
        ("Location", None),
        ("Contact Name", None),
    ],
)
def test_header_is_recognized(import_file, header, expected_field):
    report = import_file(build_csv(["Name", header], ["Acme", ""]), dryRun=True)

    assert get_fields_by_header(report)[header] == expected_field


def test_company_column_outranks_a_name_column(import_file, get_directory):
    import_file(b"Name,Company\nDana Reyes,Acme\n")

    assert list(get_directory()) == ["Acme"]


def test_missing_name_column_is_reported_with_the_columns(import_file):
    report = import_file(GERMAN_FILE, dryRun=True)

    assert get_rows_and_codes(report["errors"]) == [(None, "missing_name_column")]
    assert get_fields_by_header(report) == {"Firma": None, "Platz": None, "Branche": None}


def test_missing_name_column_blocks_an_import_that_skips_invalid_rows(import_file):
    assert import_file(GERMAN_FILE, skipInvalidRows=True)["applied"] is False


def test_status_value_is_not_taken_for_the_header(import_file):
    report = import_file(b"Firma,Zustand\nAcme,Approved\n", dryRun=True)

    assert list(get_fields_by_header(report)) == ["Firma", "Zustand"]


def test_mapping_assigns_unrecognized_columns(import_file, get_directory):
    import_file(GERMAN_FILE, mapping={"Firma": "name", "Platz": "boothCode"})

    assert get_directory()["Acme"]["boothCode"] == "A1"


def test_mapping_takes_a_field_from_the_recognized_column(import_file):
    report = import_file(b"Name,Brand\nDana Reyes,Acme\n", mapping={"Brand": "name"})

    assert get_fields_by_header(report) == {"Name": None, "Brand": "name"}


def test_mapping_adds_a_column_to_a_list_field(import_file, get_directory):
    import_file(b"Name,Majors,Minors\nAcme,Physics,Music\n", mapping={"Minors": "majors"})

    assert get_directory()["Acme"]["majors"] == ["Physics", "Music"]


def test_mapping_to_null_ignores_a_column(import_file, get_directory):
    import_file(b"Name,Building\nAcme,North Hall\n", mapping={"Building": None})

    assert get_directory()["Acme"]["boothCode"] == ""


def test_repeated_and_empty_headers_get_unique_names(import_file):
    report = import_file(b"Name,Name,,\nDana Reyes,Acme,A1,\n", dryRun=True)

    assert list(get_fields_by_header(report)) == ["Name", "Name (B)", "Column C"]


def test_two_columns_for_one_single_value_field_are_an_error(import_file):
    report = import_file(GERMAN_FILE, mapping={"Firma": "name", "Platz": "name"})

    assert get_rows_and_codes(report["errors"]) == [(None, "duplicate_field")]


@pytest.mark.parametrize("header", ["Registrant Email", "Phone", "Fullname", "Payment Status"])
def test_contact_or_payment_column_cannot_be_mapped_to_a_stored_field(import_file, header):
    content = build_csv(["Name", header], ["Acme", "private"])

    report = import_file(content, mapping={header: "description"})

    assert get_rows_and_codes(report["errors"]) == [(None, "private_column")]


def test_mapping_of_an_absent_header_is_refused(post_file):
    response = post_file(GERMAN_FILE, mapping={"Company": "name"})

    assert (response.status_code, response.json()["code"]) == (400, "unknown_column")


@pytest.mark.parametrize(
    "mapping_json",
    ["{", "[]", "null", '{"Firma": "logo"}', '{"Firma": []}', pytest.param("[" * 9999, id="deep")],
)
def test_malformed_mapping_is_refused(post_file, mapping_json):
    response = post_file(GERMAN_FILE, columnMapping=mapping_json)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["columnMapping"])
