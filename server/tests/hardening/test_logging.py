import pytest
from django.db import IntegrityError

from config.log_formatting import RedactingFormatter
from fairday.tasks import send_outbox_messages
from tests.accounts.helpers import confirm_reset, obtain_reset_code, sign_in, upload_resume
from tests.notifications.helpers import register_device


def test_database_error_is_logged_without_the_row_values(student):
    push_token = "secret-push-token"
    register_device(student, push_token)
    with pytest.raises(IntegrityError, match=push_token) as raised:
        register_device(student, push_token)

    log_text = RedactingFormatter().formatException((raised.type, raised.value, raised.tb))

    assert "violates unique constraint" in log_text
    assert push_token not in log_text


def test_sign_in_and_password_reset_log_nothing(student, caplog):
    sign_in(student.email)
    sign_in(student.email, "wrong-password")
    confirm_reset(student.email, obtain_reset_code(student))
    send_outbox_messages()

    assert caplog.text == ""


def test_damaged_resume_is_not_quoted_in_the_log(student_client, caplog):
    upload_resume(student_client, b"Maria Ortiz\n%PDF-1.7")

    assert "Maria" not in caplog.text
