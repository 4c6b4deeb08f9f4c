import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from fairday.models.credentials import PasswordResetCode
from fairday.models.notifications import OutboxMessage
from fairday.services.password_reset import CODE_ATTEMPT_LIMIT, CODE_LIFETIME, CODE_REQUEST_LIMIT
from fairday.services.sign_in import FAILED_SIGN_IN_LIMIT
from tests.accounts.helpers import (
    NEW_PASSWORD,
    confirm_reset,
    get_field_error_codes,
    obtain_reset_code,
    request_reset,
    sign_in,
)
from tests.clients import create_client
from tests.responses import get_outcome

UNKNOWN_EMAIL = "nobody@example.com"
INVALID_CODE_ERROR = (400, "invalid_reset_code")


@pytest.fixture
def code(student):
    return obtain_reset_code(student)


def confirm_wrong_code(email):
    return confirm_reset(email, "wrong-code")


def exhaust_code_attempts(email):
    for _ in range(CODE_ATTEMPT_LIMIT.max_attempts):
        assert get_outcome(confirm_wrong_code(email)) == INVALID_CODE_ERROR


def trace_reset_flow(email):
    """Return the responses and SQL commands of a flow that exceeds both rate limits."""
    with CaptureQueriesContext(connection) as queries:
        responses = [request_reset(email) for _ in range(CODE_REQUEST_LIMIT.max_attempts + 1)]
        responses += [confirm_wrong_code(email) for _ in range(CODE_ATTEMPT_LIMIT.max_attempts + 1)]
    return (
        [(response.status_code, response.content) for response in responses],
        [query["sql"].split()[0] for query in queries],
    )


def test_mailed_code_replaces_the_password(student, code):
    response = confirm_reset(student.email, code)

    assert response.status_code == 204
    assert sign_in(student.email).status_code == 401
    assert sign_in(student.email, NEW_PASSWORD).status_code == 200


def test_reset_ends_all_tokens_of_that_account_only(student, code, counselor_client):
    clients = [create_client(student), create_client(student), counselor_client]

    confirm_reset(student.email, code)

    assert [client.get("/me").status_code for client in clients] == [401, 401, 200]


def test_requesting_a_code_signs_nobody_out(student_client, code):
    assert student_client.get("/me").status_code == 200


def test_code_is_accepted_with_spaces(student, code):
    assert confirm_reset(student.email, f" {code[:4]} {code[4:]} ").status_code == 204


def test_code_works_once(student, code):
    confirm_reset(student.email, code)

    assert get_outcome(confirm_reset(student.email, code)) == INVALID_CODE_ERROR


def test_code_expires(student, code, time_machine):
    time_machine.move_to(timezone.now() + CODE_LIFETIME)

    assert get_outcome(confirm_reset(student.email, code)) == INVALID_CODE_ERROR


def test_code_does_not_reset_another_account(counselor, code):
    request_reset(counselor.email)

    assert get_outcome(confirm_reset(counselor.email, code)) == INVALID_CODE_ERROR


def test_new_code_replaces_the_previous_one(student, code):
    request_reset(student.email)

    assert get_outcome(confirm_reset(student.email, code)) == INVALID_CODE_ERROR


def test_right_code_is_refused_after_too_many_wrong_ones(student, code):
    exhaust_code_attempts(student.email)

    assert get_outcome(confirm_reset(student.email, code)) == (429, "too_many_attempts")


def test_new_code_has_its_own_attempts(student, code):
    exhaust_code_attempts(student.email)

    assert confirm_reset(student.email, obtain_reset_code(student)).status_code == 204


def test_weak_password_is_refused_without_using_the_code(student, code):
    response = confirm_reset(student.email, code, password="password123")

    assert get_field_error_codes(response) == {"password": "password_too_common"}
    assert confirm_reset(student.email, code).status_code == 204


def test_reset_ends_the_sign_in_throttle(student, code):
    for _ in range(FAILED_SIGN_IN_LIMIT.max_attempts):
        FAILED_SIGN_IN_LIMIT.count_attempt(student.email)

    confirm_reset(student.email, code)

    assert sign_in(student.email, NEW_PASSWORD).status_code == 200


def test_mail_to_one_address_is_limited(student):
    responses = [request_reset(student.email) for _ in range(CODE_REQUEST_LIMIT.max_attempts + 1)]

    assert get_outcome(responses[-1]) == (429, "too_many_attempts")
    assert OutboxMessage.objects.count() == CODE_REQUEST_LIMIT.max_attempts


def test_unknown_email_succeeds_without_mail(transactional_db):
    response = request_reset(UNKNOWN_EMAIL)

    assert response.status_code == 204
    assert not OutboxMessage.objects.exists()


def test_unknown_email_gets_the_same_responses_and_queries_as_an_account(student):
    assert trace_reset_flow(UNKNOWN_EMAIL) == trace_reset_flow(student.email)


def test_code_record_holds_neither_code_nor_email(student, code):
    stored_values = PasswordResetCode.objects.values_list("email_digest", "code_digest").get()

    assert not {code, student.email} & set(stored_values)
