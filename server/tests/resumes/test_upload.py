from io import BytesIO

import pytest
from django.utils import timezone
from pypdf import PdfWriter

from fairday.limits import MAX_RESUME_BYTES, MEBIBYTE, TOKEN_IDLE_LIFETIME
from tests.accounts.helpers import download_resume, get_field_error_codes, upload_resume
from tests.clients import create_client
from tests.factories import PDF_BYTES, UserFactory, build_pdf
from tests.responses import get_outcome

ENCRYPTION_ALGORITHMS = ["RC4-128", "AES-128", "AES-256"]


def serialize_pdf(writer):
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def build_encrypted_pdf(user_password, algorithm):
    writer = PdfWriter(clone_from=BytesIO(PDF_BYTES))
    writer.encrypt(user_password, owner_password="owner-secret", algorithm=algorithm)
    return serialize_pdf(writer)


def build_pdf_of_size(size_bytes):
    writer = PdfWriter(clone_from=BytesIO(PDF_BYTES))
    writer.add_attachment("padding", bytes(size_bytes - 2000))
    return serialize_pdf(writer).ljust(size_bytes, b"\n")


def test_first_upload_creates_the_resume(db):
    student = UserFactory()
    client = create_client(student)

    response = upload_resume(client, part_name="cv.pdf")

    resume = response.json()
    assert (response.status_code, resume["userId"]) == (201, str(student.id))
    assert (resume["fileName"], resume["sizeBytes"]) == ("cv.pdf", len(PDF_BYTES))
    assert client.get("/me").json()["resume"] == resume


@pytest.mark.parametrize(
    "name_fields",
    [
        {"part_name": "Résumé José.pdf"},
        {"part_name": "R%C3%A9sum%C3%A9%20Jos%C3%A9.pdf", "fileName": "Résumé José.pdf"},
    ],
)
def test_accented_name_and_bytes_round_trip(student_client, name_fields):
    content = build_pdf(page_count=2)

    resume = upload_resume(student_client, content, **name_fields).json()

    response = download_resume(student_client, resume["id"])
    assert (resume["fileName"], response.content) == ("Résumé José.pdf", content)
    assert response["Content-Disposition"] == (
        "attachment; filename*=utf-8''R%C3%A9sum%C3%A9%20Jos%C3%A9.pdf"
    )


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("../x.pdf", "x.pdf"),
        ("..\\..\\x.pdf", "x.pdf"),
        ("CV 2026/27.pdf", "CV 2026-27.pdf"),
        ("cv\r\nSet-Cookie a=b.pdf", "cvSet-Cookie a=b.pdf"),
        ("cv\u202efdp.exe", "cvfdp.exe.pdf"),
        ("cv.html", "cv.html.pdf"),
        ("CV.PDF", "CV.PDF"),
        ("Sam Lee Jr..pdf", "Sam Lee Jr..pdf"),
        ("履歴書\u3000山田.pdf", "履歴書\u3000山田.pdf"),
        ("100% final.pdf", "100% final.pdf"),
        ("..", "resume.pdf"),
        ("x" * 300 + ".pdf", "x" * 251 + ".pdf"),
    ],
)
def test_file_name_becomes_a_plain_pdf_name(student_client, file_name, expected_name):
    assert upload_resume(student_client, fileName=file_name).json()["fileName"] == expected_name


def test_quote_in_a_file_name_is_escaped_in_the_header(student_client):
    resume = upload_resume(student_client, fileName='a"; b.pdf').json()

    response = download_resume(student_client, resume["id"])

    assert response["Content-Disposition"] == 'attachment; filename="a\\"; b.pdf"'


def test_storage_path_does_not_name_the_student(student, student_client):
    upload_resume(student_client, part_name="Okafor.pdf")

    student.resume.refresh_from_db()
    assert "Okafor" not in student.resume.file.name


def test_file_at_the_size_limit_is_accepted(student_client):
    response = upload_resume(student_client, build_pdf_of_size(MAX_RESUME_BYTES))

    assert response.json()["sizeBytes"] == 5 * 1024**2


def test_file_one_byte_over_the_size_limit_is_refused(student_client):
    response = upload_resume(student_client, build_pdf_of_size(MAX_RESUME_BYTES + 1))

    assert get_outcome(response) == (413, "resume_too_large")


@pytest.mark.parametrize("content", [b"", b"Plain text", b"PK\x03\x04word/document.xml"])
def test_other_content_named_pdf_is_refused(student_client, content):
    assert get_outcome(upload_resume(student_client, content)) == (400, "resume_not_pdf")


@pytest.mark.parametrize(
    "content",
    [b"%PDF-1.7\n", PDF_BYTES[:100], build_pdf(page_count=0)],
    ids=["signature_only", "truncated", "no_pages"],
)
def test_damaged_pdf_is_refused(student_client, content):
    assert get_outcome(upload_resume(student_client, content)) == (400, "resume_damaged")


@pytest.mark.parametrize(
    "content",
    [b"\xef\xbb\xbf\r\n" + PDF_BYTES, PDF_BYTES + bytes(2048)],
    ids=["leading_bytes", "trailing_padding"],
)
def test_irregular_pdf_that_viewers_open_is_accepted(student_client, content):
    assert upload_resume(student_client, content).status_code == 201


@pytest.mark.parametrize("algorithm", ENCRYPTION_ALGORITHMS)
def test_pdf_that_needs_a_password_is_refused(student_client, algorithm):
    response = upload_resume(student_client, build_encrypted_pdf("user-secret", algorithm))

    assert get_outcome(response) == (400, "resume_password_protected")


@pytest.mark.parametrize("algorithm", ENCRYPTION_ALGORITHMS)
def test_pdf_with_only_an_owner_password_is_accepted(student_client, algorithm):
    assert upload_resume(student_client, build_encrypted_pdf("", algorithm)).status_code == 201


def test_request_without_a_file_is_refused(student_client):
    response = student_client.post("/me/resume", {"fileName": "cv.pdf"}, format="multipart")

    assert get_field_error_codes(response) == {"file": "required"}


def test_large_upload_with_an_expired_token_answers_401(student_client, time_machine):
    time_machine.move_to(timezone.now() + TOKEN_IDLE_LIFETIME)

    response = upload_resume(student_client, build_pdf_of_size(4 * MEBIBYTE))

    assert get_outcome(response) == (401, "invalid_token")
