import pytest


@pytest.mark.parametrize(
    "body",
    [b"[" * 100_000, b"9" * 100_000, b"\xff", rb'{"role": "\ud800"}'],
    ids=["deep nesting", "huge integer", "invalid UTF-8", "lone surrogate"],
)
def test_malformed_json_answers_400(guest_client, body):
    response = guest_client.generic("POST", "/auth/signup", body, "application/json")

    assert response.status_code == 400


def test_charset_parameter_is_ignored(student_client):
    content_type = "application/json; charset=hex"

    response = student_client.generic("POST", "/me/notifications/read", b"{}", content_type)

    assert response.status_code == 204
