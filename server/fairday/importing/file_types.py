"""Tells file types apart by content, since a phone's picker gives no reliable name or type."""

from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from fairday.errors import InvalidInputError

ZIP_SIGNATURE = b"PK\x03\x04"
PDF_SIGNATURE = b"%PDF-"
# The container of both .xls files and encrypted .xlsx files.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
OTHER_SIGNATURES = (b"\x89png", b"\xff\xd8\xff", b"<!doctype", b"<html", b"<table", b"<?xml")


class UnsupportedFileError(InvalidInputError):
    def __init__(self, code: str, file_type: str) -> None:
        super().__init__(code, f"file must be CSV, TSV or XLSX, got {file_type}")


def is_archive(content: bytes) -> bool:
    return content.startswith(ZIP_SIGNATURE)


def validate_signature(content: bytes) -> None:
    if content.startswith(PDF_SIGNATURE):
        raise UnsupportedFileError("pdf_not_supported", "a PDF")
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        if ENCRYPTED_STREAM_NAME in content:
            raise UnsupportedFileError("workbook_encrypted", "a password-protected workbook")
        raise UnsupportedFileError("xls_not_supported", "an Excel 97-2003 file (.xls)")
    if content[:100].lstrip().lower().startswith(OTHER_SIGNATURES):
        raise UnsupportedFileError("not_a_spreadsheet", "an image, HTML or XML")


def validate_archive_type(archive: ZipFile) -> None:
    part_names = archive.namelist()
    if any(name.endswith(".iwa") for name in part_names):
        raise UnsupportedFileError("numbers_not_supported", "a Numbers document (.numbers)")
    if "content.xml" in part_names:
        raise UnsupportedFileError("ods_not_supported", "an OpenDocument file (.ods)")
    has_workbook_part = any(name.startswith("xl/") for name in part_names)
    # XLSX allows no other method, and zipfile unpacks the others without a size bound.
    compression_methods = {part.compress_type for part in archive.infolist()}
    if not has_workbook_part or compression_methods - {ZIP_STORED, ZIP_DEFLATED}:
        raise UnsupportedFileError("not_a_spreadsheet", "a ZIP archive that is no workbook")
