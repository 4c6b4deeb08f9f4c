from contextlib import closing
from http.client import HTTPConnection

import pytest
from django.utils import timezone

from fairday.limits import MAX_JSON_BYTES, MEBIBYTE
from fairday.services.tokens import issue_token
from tests.factories import PDF_BYTES
from tests.processes.clients import TIMEOUT_SECONDS, send_request, upload_resume


@pytest.fixture(params=["content-length", "chunked"])
def encode_body(request):
    return lambda content: iter([content]) if request.param == "chunked" else content


def test_oversized_body_is_refused_before_it_is_sent(address):
    headers = {"Content-Length": str(100 * MEBIBYTE)}

    status, body = send_request(address, "POST", "/auth/signin", headers=headers)

    assert (status, body["code"]) == (413, "body_too_large")


@pytest.mark.parametrize("connection_header", ["keep-alive", "close"])
def test_sender_of_an_oversized_body_receives_413(address, encode_body, connection_header):
    body = encode_body(b" " * 20 * MEBIBYTE)
    headers = {"Connection": connection_header}

    status, _ = send_request(address, "POST", "/auth/signin", body=body, headers=headers)

    assert status == 413


def test_unfinished_chunked_body_is_refused_past_the_limit(address):
    unfinished_chunk = b"%x\r\n" % (100 * MEBIBYTE) + b" " * (MAX_JSON_BYTES + MEBIBYTE)
    headers = {"Transfer-Encoding": "chunked"}

    status, _ = send_request(address, "PUT", "/notes", body=unfinished_chunk, headers=headers)

    assert status == 413


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 204), (1, 413)])
def test_json_limit_is_exact(address, encode_body, student, excess_bytes, expected_status):
    body = encode_body(b"{}".rjust(MAX_JSON_BYTES + excess_bytes))
    token = issue_token(student)

    status, _ = send_request(address, "POST", "/me/notifications/read", token=token, body=body)

    assert status == expected_status


def test_upload_arrives_complete(address, encode_body, student):
    _, resume = upload_resume(address, issue_token(student), PDF_BYTES, encode_body)

    assert resume["sizeBytes"] == len(PDF_BYTES)


def test_large_upload_with_an_expired_token_receives_401(address, encode_body, student):
    token = issue_token(student)
    student.device_tokens.update(expires_at=timezone.now())

    status, body = upload_resume(address, token, b"x" * 4 * MEBIBYTE, encode_body)

    assert (status, body["code"]) == (401, "invalid_token")


def test_malformed_chunk_is_refused_without_being_logged(address, shared_launcher):
    with closing(HTTPConnection(address, timeout=TIMEOUT_SECONDS)) as connection:
        body = b'{"password": "secret-password"}\r\n'
        connection.request("POST", "/auth/signin", body, {"Transfer-Encoding": "chunked"})
        status = connection.getresponse().status

    assert status == 400
    assert "secret-password" not in shared_launcher.log_path.read_text()
