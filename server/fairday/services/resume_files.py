"""Validation and naming of an uploaded résumé."""

from io import BytesIO

import pypdf
from django.core.files.uploadedfile import UploadedFile
from pypdf.errors import WrongPasswordError

from fairday.errors import InvalidInputError, TooLargeError
from fairday.file_names import sanitize_file_name
from fairday.limits import MAX_RESUME_BYTES
from fairday.models.resumes import MAX_FILE_NAME_LENGTH

PDF_SUFFIX = ".pdf"
PDF_SIGNATURE = b"%PDF-"
# Viewers accept the signature anywhere in this many leading bytes.
PDF_SIGNATURE_RANGE = 1024
MAX_PDF_OBJECTS = 100_000


def read_resume_upload(upload: UploadedFile[bytes]) -> bytes:
    """Return the content of `upload` if it is a PDF within the size limit that anyone can open."""
    content = upload.read(MAX_RESUME_BYTES + 1)
    if len(content) > MAX_RESUME_BYTES:
        raise TooLargeError(
            "resume_too_large",
            f"file must be at most {MAX_RESUME_BYTES} bytes, got {upload.size}",
            field_name="file",
        )
    if PDF_SIGNATURE not in content[:PDF_SIGNATURE_RANGE]:
        raise InvalidInputError("resume_not_pdf", "file is not a PDF", field_name="file")
    validate_pdf_opens(content)
    return content


def validate_pdf_opens(content: bytes) -> None:
    try:
        read_first_page(content)
    except WrongPasswordError:
        raise InvalidInputError(
            "resume_password_protected", "file needs a password to open", field_name="file"
        ) from None
    # On malformed input pypdf also raises built-in errors, such as KeyError and TypeError.
    except Exception:
        raise InvalidInputError(
            "resume_damaged", "file is a damaged PDF or has no pages", field_name="file"
        ) from None


def read_first_page(content: bytes) -> pypdf.PageObject:
    with pypdf.apply_configuration(zlib_maximum_output_length=MAX_RESUME_BYTES):
        reader = pypdf.PdfReader(
            BytesIO(content),
            xref_stream_maximum_entries=MAX_PDF_OBJECTS,
            xref_rebuild_maximum_entries=MAX_PDF_OBJECTS,
        )
        # The empty password opens a PDF that has only an owner password, as a viewer does.
        if reader.is_encrypted and not reader.decrypt(""):
            raise WrongPasswordError
        return reader.pages[0]


def normalize_resume_file_name(file_name: str) -> str:
    """Return a plain name that ends in ".pdf", so that no phone opens it as another file type."""
    stem, suffix = file_name, PDF_SUFFIX
    if file_name.lower().endswith(PDF_SUFFIX):
        stem, suffix = file_name[: -len(PDF_SUFFIX)], file_name[-len(PDF_SUFFIX) :]
    plain_stem = sanitize_file_name(stem)[: MAX_FILE_NAME_LENGTH - len(suffix)]
    return (plain_stem or "resume") + suffix
