import pytest
from django.utils import timezone
from websockets.exceptions import ConnectionClosedError

from fairday.limits import REMINDER_LEAD_TIME
from fairday.models.notifications import OutboxMessage
from fairday.services.tokens import issue_token
from tests.factories import BookingFactory
from tests.polling import wait_until
from tests.processes.clients import book_slot, open_socket, receive_event, send_request


def test_acceptance_check_10_reminder_arrives_through_real_processes(launcher, student):
    launcher.start_redis()
    launcher.start_celery()
    address = launcher.start_web_server("uvicorn")
    token = issue_token(student)

    with open_socket(address, token) as socket:
        send_request(address, "PUT", "/me/push-token", token=token, body={"pushToken": "phone"})
        BookingFactory(student=student, slot__starts_at=timezone.now() + REMINDER_LEAD_TIME)

        assert receive_event(socket, "push")["title"] == "Your booking starts soon"


def test_mail_queued_during_a_redis_outage_is_sent_afterwards(launcher, student, slot, tmp_path):
    launcher.environment["EMAIL_URL"] = f"filemail:///{tmp_path}/mail"
    launcher.start_celery()
    address = launcher.start_web_server("gunicorn")
    book_slot(address, issue_token(student), slot)

    launcher.start_redis()
    wait_until(lambda: not OutboxMessage.objects.exists())

    [mail_path] = (tmp_path / "mail").iterdir()
    assert mail_path.read_text().count(f"To: {student.email}") == 1


def test_sign_out_on_gunicorn_closes_the_socket_on_uvicorn(launcher, student):
    launcher.start_redis()
    api_address = launcher.start_web_server("gunicorn")
    token = issue_token(student)

    with open_socket(launcher.start_web_server("uvicorn"), token) as socket:
        send_request(api_address, "POST", "/auth/signout", token=token)

        with pytest.raises(ConnectionClosedError, match="received 4401"):
            receive_event(socket, "pong")


def test_open_socket_holds_no_database_connection(launcher, student):
    launcher.environment["DATABASE_POOL_SIZE"] = "1"
    launcher.start_redis()
    address = launcher.start_web_server("uvicorn")

    with open_socket(address, issue_token(student)):
        status, _ = send_request(address, "GET", "/schools")

    assert status == 200
