from django.utils import timezone

from fairday.models.accounts import User
from fairday.services.sign_in import FAILED_SIGN_IN_LIMIT, start_session
from tests.accounts.helpers import get_profile, sign_in
from tests.factories import PASSWORD
from tests.responses import get_outcome


def exhaust_sign_in_attempts(email):
    for _ in range(FAILED_SIGN_IN_LIMIT.max_attempts):
        assert sign_in(email, "wrong-password").status_code == 401


def test_sign_in_returns_a_token_and_the_user(student):
    response = sign_in(student.email)

    assert response.status_code == 200
    assert response.json()["user"]["id"] == str(student.id)
    assert get_profile(response.json()["token"]).status_code == 200


def test_email_is_trimmed_and_compared_in_any_letter_case(student):
    assert sign_in(f" {student.email.upper()} ").status_code == 200


def test_wrong_password_is_refused(student):
    assert get_outcome(sign_in(student.email, "wrong-password")) == (401, "invalid_credentials")


def test_unknown_email_gets_the_same_response_as_a_wrong_password(student):
    assert sign_in("nobody@example.com").json() == sign_in(student.email, "wrong-password").json()


def test_sign_in_ignores_an_expired_token_in_the_header(guest_client, student):
    guest_client.credentials(HTTP_AUTHORIZATION="Bearer expired")

    response = guest_client.post("/auth/signin", {"email": student.email, "password": PASSWORD})

    assert response.status_code == 200


def test_exhausted_email_is_throttled_even_with_the_right_password(student):
    exhaust_sign_in_attempts(student.email)

    assert get_outcome(sign_in(student.email.upper())) == (429, "too_many_attempts")


def test_unknown_email_is_throttled_too(db):
    exhaust_sign_in_attempts("nobody@example.com")

    assert get_outcome(sign_in("nobody@example.com")) == (429, "too_many_attempts")


def test_throttle_does_not_affect_another_email(student, counselor):
    exhaust_sign_in_attempts(student.email)

    assert sign_in(counselor.email).status_code == 200


def test_throttle_ends_with_its_window_despite_further_attempts(student, time_machine):
    exhaust_sign_in_attempts(student.email)
    time_machine.move_to(timezone.now() + FAILED_SIGN_IN_LIMIT.window / 2)
    sign_in(student.email, "wrong-password")

    time_machine.move_to(timezone.now() + FAILED_SIGN_IN_LIMIT.window / 2)

    assert sign_in(student.email).status_code == 200


def test_next_window_has_the_same_limit(student, time_machine):
    exhaust_sign_in_attempts(student.email)
    time_machine.move_to(timezone.now() + FAILED_SIGN_IN_LIMIT.window)

    exhaust_sign_in_attempts(student.email)

    assert sign_in(student.email).status_code == 429


def test_successful_sign_ins_are_not_counted(student):
    responses = [sign_in(student.email) for _ in range(FAILED_SIGN_IN_LIMIT.max_attempts + 1)]

    assert {response.status_code for response in responses} == {200}


def test_no_session_starts_with_a_password_that_was_reset_during_its_check(student):
    User.objects.filter(id=student.id).update(password="hash-of-the-new-password")

    assert start_session(student) is None
