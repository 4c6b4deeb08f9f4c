import codecs

import pytest

from fairday.models.employers import Employer
from tests.factories import FairFactory
from tests.imports.reports import get_counts, get_fields_by_header, get_rows_and_codes

VALID_FILE = b"Name,Booth\nAcme,A1\n"
FILE_WITH_ERRORS = b"Fair list\n\nName,X,Y,Width,Height\nAcme\n\n,1,2,3,4\nBolt,1,2,wide,tall\n"


def test_report_has_the_documented_fields(import_file):
    assert import_file(b"Name,Notes\nAcme,Call back\n") == {
        "applied": True,
        "rowCount": 1,
        "createdCount": 1,
        "updatedCount": 0,
        "unchangedCount": 0,
        "skippedCount": 0,
        "invalidCount": 0,
        "errors": [],
        "warnings": [],
        "detectedColumns": [
            {"header": "Name", "field": "name"},
            {"header": "Notes", "field": None},
        ],
        "dayLabels": [],
    }


def test_dry_run_counts_without_writing(import_file):
    report = import_file(VALID_FILE, dryRun=True)

    assert (report["applied"], get_counts(report)) == (False, {"created": 1})
    assert not Employer.objects.exists()


def test_errors_carry_spreadsheet_row_numbers(import_file):
    report = import_file(FILE_WITH_ERRORS, dryRun=True)

    expected_errors = [(6, "missing_name"), (7, "invalid_number"), (7, "invalid_number")]
    assert get_rows_and_codes(report["errors"]) == expected_errors
    assert get_counts(report) == {"created": 1, "invalid": 2}


def test_error_names_its_column_and_value(import_file):
    assert import_file(FILE_WITH_ERRORS, dryRun=True)["errors"][1] == {
        "row": 7,
        "code": "invalid_number",
        "column": "Width",
        "value": "wide",
        "message": "row 7, column 'Width', value 'wide': value must be a number",
    }


def test_line_break_in_a_cell_does_not_shift_row_numbers(import_file):
    report = import_file(b'Name,Description\nAcme,"One\nTwo"\n,Three\n')

    assert get_rows_and_codes(report["errors"]) == [(3, "missing_name")]


def test_import_with_errors_writes_nothing(import_file):
    report = import_file(FILE_WITH_ERRORS)

    assert (report["applied"], get_counts(report)) == (False, {"invalid": 2})
    assert not Employer.objects.exists()


def test_skip_invalid_rows_imports_the_valid_rows(import_file, get_directory):
    report = import_file(FILE_WITH_ERRORS, skipInvalidRows=True)

    assert get_counts(report) == {"created": 1, "skipped": 2, "invalid": 2}
    assert list(get_directory()) == ["Acme"]


def test_skip_invalid_rows_does_not_skip_malformed_quoting(import_file):
    content = b'Name,Description\nAcme,Tools\nBolt,"Open quote\nCore,"Chips"\n'

    report = import_file(content, skipInvalidRows=True)

    assert get_rows_and_codes(report["errors"]) == [(3, "invalid_quoting")]
    assert not Employer.objects.exists()


def test_header_without_rows_is_an_error(import_file):
    assert get_rows_and_codes(import_file(b"Name,Booth\n")["errors"]) == [(None, "no_rows")]


def test_request_without_a_file_is_refused(counselor_client, fair):
    url = f"/fairs/{fair.id}/employers/import"

    response = counselor_client.post(url, {"dryRun": True}, format="multipart")

    assert (response.status_code, list(response.json()["fields"])) == (400, ["file"])


@pytest.mark.parametrize(
    ("client_name", "expected_status"),
    [("guest_client", 401), ("student_client", 403), ("recruiter_client", 403)],
)
def test_only_counselors_use_the_endpoints(request, post_file, client_name, expected_status):
    client = request.getfixturevalue(client_name)

    assert post_file(VALID_FILE, client=client).status_code == expected_status
    assert client.get("/employers/import-template.csv").status_code == expected_status


def test_fair_of_another_school_is_not_found(post_file):
    assert post_file(VALID_FILE, fair=FairFactory()).status_code == 404


def test_deleted_fair_is_not_found(post_file, fair):
    deleted_fair = FairFactory(school=fair.school, deleted_at=fair.updated_at)

    assert post_file(VALID_FILE, fair=deleted_fair).status_code == 404


def test_template_is_a_csv_download_with_a_byte_order_mark(counselor_client):
    response = counselor_client.get("/employers/import-template.csv")

    assert response["Content-Type"] == "text/csv; charset=utf-8"
    assert response["Content-Disposition"] == 'attachment; filename="Fairday employers.csv"'
    assert response.content.startswith(codecs.BOM_UTF8)


def test_every_template_column_is_recognized(counselor_client, import_file):
    template = counselor_client.get("/employers/import-template.csv").content

    report = import_file(template + "Lumière Capital,A01".encode())

    assert None not in get_fields_by_header(report).values()
    assert get_counts(report) == {"created": 1}
