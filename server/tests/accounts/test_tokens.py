from datetime import timedelta

import pytest
from django.utils import timezone

from fairday.limits import TOKEN_IDLE_LIFETIME
from fairday.models.credentials import AttemptCounter, DeviceToken, InviteCode, PasswordResetCode
from fairday.services.credential_cleanup import delete_expired_credentials
from fairday.services.invite_codes import create_invite_code
from fairday.services.password_reset import request_password_reset
from fairday.services.tokens import issue_token
from tests.clients import create_client
from tests.responses import get_outcome


def put_push_token(client, push_token):
    return client.put("/me/push-token", {"pushToken": push_token})


def count_credentials():
    models = (AttemptCounter, DeviceToken, InviteCode, PasswordResetCode)
    return [model.objects.count() for model in models]


@pytest.fixture
def one_credential_of_each_kind(student):
    issue_token(student)
    create_invite_code(school=student.school)
    request_password_reset(email=student.email)


def test_token_is_not_stored_in_plain_text(student):
    token = issue_token(student)

    assert token not in str(DeviceToken.objects.values().get())


def test_token_expires_30_days_after_its_last_use(student_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=30))

    assert get_outcome(student_client.get("/me")) == (401, "invalid_token")


def test_each_use_extends_the_token(student_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=29))
    student_client.get("/me")

    time_machine.move_to(timezone.now() + timedelta(days=29))

    assert student_client.get("/me").status_code == 200


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a b", "Bearer \xff", "Token abc"])
def test_malformed_authorization_header_is_refused(guest_client, header):
    assert guest_client.get("/me", headers={"Authorization": header}).status_code == 401


def test_sign_out_ends_only_the_token_of_this_device(student, student_client):
    other_device_client = create_client(student)

    response = student_client.post("/auth/signout")

    assert response.status_code == 204
    assert student_client.get("/me").status_code == 401
    assert other_device_client.get("/me").status_code == 200


def test_each_device_has_its_own_push_token(student, student_client):
    put_push_token(student_client, "phone")
    put_push_token(create_client(student), "tablet")

    assert {token.push_token for token in student.device_tokens.all()} == {"phone", "tablet"}


def test_push_token_can_be_registered_again(student, student_client):
    put_push_token(student_client, "phone")

    response = put_push_token(student_client, "phone")

    assert (response.status_code, student.device_tokens.get().push_token) == (204, "phone")


def test_null_clears_the_push_token(student, student_client):
    put_push_token(student_client, "phone")

    put_push_token(student_client, None)

    assert student.device_tokens.get().push_token == ""


def test_push_token_moves_to_the_latest_account_on_a_phone(
    student_client, counselor, counselor_client
):
    put_push_token(student_client, "phone")

    put_push_token(counselor_client, "phone")

    assert DeviceToken.objects.get(push_token="phone").user == counselor


@pytest.mark.parametrize("push_token", ["", "x" * 256, "a\x00", {}])
def test_invalid_push_token_is_refused(student_client, push_token):
    assert get_outcome(put_push_token(student_client, push_token)) == (400, "invalid_input")


def test_cleanup_keeps_unexpired_credentials(one_credential_of_each_kind):
    delete_expired_credentials()

    assert count_credentials() == [1, 1, 1, 1]


def test_cleanup_deletes_expired_credentials(one_credential_of_each_kind, time_machine):
    time_machine.move_to(timezone.now() + TOKEN_IDLE_LIFETIME)

    delete_expired_credentials()

    assert count_credentials() == [0, 0, 0, 0]
