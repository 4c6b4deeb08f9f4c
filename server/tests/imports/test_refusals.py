from zipfile import ZIP_BZIP2

import pytest

from fairday.importing.file_types import COMPOUND_FILE_SIGNATURE
from fairday.limits import (
    MAX_SPREADSHEET_BYTES,
    MAX_SPREADSHEET_ROWS,
    MAX_SPREADSHEET_UNPACKED_BYTES,
    MEBIBYTE,
)
from tests.factories import PDF_BYTES
from tests.imports.files import (
    SHEET_PART_NAME,
    build_edited_xlsx,
    build_xlsx,
    build_xlsx_with_extra_rows,
    build_zip,
    parse_names,
    read_fixture,
)
from tests.responses import get_outcome

ENTITY_DECLARATION = b'<!DOCTYPE worksheet [<!ENTITY name "Acme">]><worksheet'
UNREADABLE_FILES = {
    "no-bytes": (b"", "empty_file"),
    "only-delimiters": (b",,\r\n \r\n", "empty_file"),
    "empty-workbook": (build_xlsx(), "empty_file"),
    "pdf": (PDF_BYTES, "pdf_not_supported"),
    "xls": (COMPOUND_FILE_SIGNATURE + "Workbook".encode("utf-16-le"), "xls_not_supported"),
    "password": (
        COMPOUND_FILE_SIGNATURE + "EncryptedPackage".encode("utf-16-le"),
        "workbook_encrypted",
    ),
    "numbers": (build_zip({"Index/Document.iwa": ""}), "numbers_not_supported"),
    "ods": (build_zip({"mimetype": "", "content.xml": ""}), "ods_not_supported"),
    "docx": (build_zip({"word/document.xml": ""}), "not_a_spreadsheet"),
    "bzip2": (build_zip({SHEET_PART_NAME: ""}, ZIP_BZIP2), "not_a_spreadsheet"),
    "png": (b"\x89PNG\r\n\x1a\n", "not_a_spreadsheet"),
    "html": (b"\n<!DOCTYPE html><table></table>", "not_a_spreadsheet"),
    "binary": (bytes(range(256)), "unsupported_encoding"),
    "truncated-workbook": (read_fixture("handshake.xlsx")[:3000], "workbook_damaged"),
    "malformed-xml": (build_edited_xlsx(b"</sheetData>", b""), "workbook_damaged"),
    "xml-entity": (build_edited_xlsx(b"<worksheet", ENTITY_DECLARATION), "workbook_damaged"),
}


def build_name_list(row_count):
    return b"Name\n" + b"".join(b"Employer %d\n" % index for index in range(row_count))


@pytest.mark.parametrize("file_kind", UNREADABLE_FILES)
def test_unreadable_file_gets_a_code_that_names_the_cause(post_file, file_kind):
    content, expected_code = UNREADABLE_FILES[file_kind]

    assert get_outcome(post_file(content)) == (400, expected_code)


def test_file_one_byte_over_the_limit_is_refused(post_file):
    response = post_file(b"a" * (MAX_SPREADSHEET_BYTES + 1))

    assert get_outcome(response) == (413, "spreadsheet_too_large")


def test_title_and_header_do_not_count_toward_the_row_limit():
    content = b"Spring fair\n" + build_name_list(MAX_SPREADSHEET_ROWS)

    assert len(parse_names(content)) == MAX_SPREADSHEET_ROWS


def test_one_row_over_the_limit_is_refused(post_file):
    response = post_file(build_name_list(MAX_SPREADSHEET_ROWS + 1))

    assert get_outcome(response) == (413, "too_many_rows")


@pytest.mark.parametrize("column_count", [257, 16_384, 1_000_000])
def test_csv_with_too_many_columns_is_refused(post_file, column_count):
    assert get_outcome(post_file(b"Name," * column_count)) == (413, "too_many_columns")


def test_zip_bomb_is_refused(post_file):
    content = build_zip({SHEET_PART_NAME: bytes(MAX_SPREADSHEET_UNPACKED_BYTES + 1)})

    assert get_outcome(post_file(content)) == (413, "workbook_too_large")


def test_sheet_with_30_million_characters_is_refused(post_file):
    content = build_xlsx(*[["Tools " * 5000] * 100] * 10)

    assert get_outcome(post_file(content)) == (413, "workbook_too_large")


@pytest.mark.parametrize(
    ("rows_xml", "expected_code"),
    [
        pytest.param(b"<row><c><v>1</v></c></row>" * 1_000_000, "too_many_rows", id="million-rows"),
        pytest.param(b'<row r="999999999999"/>', "too_many_rows", id="row-beyond-the-grid"),
        pytest.param(b'<row><c r="XFD3"><v>1</v></c></row>', "too_many_columns", id="last-column"),
        pytest.param(
            b"<row>%s</row>" % (b"<c><v>1</v></c>" * 300), "too_many_columns", id="unnumbered-cells"
        ),
        pytest.param(b"<row>%s</row>" % (b"<c/>" * 500_000), "workbook_too_large", id="long-row"),
        pytest.param(b" " * 2 * MEBIBYTE, "workbook_too_large", id="long-text"),
    ],
)
def test_oversized_sheet_within_the_byte_limits_is_refused(post_file, rows_xml, expected_code):
    assert get_outcome(post_file(build_xlsx_with_extra_rows(rows_xml))) == (413, expected_code)
