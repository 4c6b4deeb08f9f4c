from contextlib import contextmanager

import psycopg
import pytest
from django.db import connection, transaction
from websockets.exceptions import InvalidStatus

from fairday.services.tokens import issue_token
from tests.concurrency import is_blocking_another_transaction
from tests.factories import PDF_BYTES, build_pdf
from tests.notifications.helpers import start_in_thread
from tests.polling import wait_until
from tests.processes.clients import book_slot, open_socket, send_request, upload_resume
from tests.processes.launcher import APPLICATION_NAME, HOST, find_free_port


@contextmanager
def simulate_database_outage():
    """Disconnect the launched servers from the test database and refuse new connections."""
    database_name = connection.settings_dict["NAME"]
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    with psycopg.connect(**parameters, autocommit=True) as admin_connection:
        admin_connection.execute(f'ALTER DATABASE "{database_name}" ALLOW_CONNECTIONS false')
        try:
            admin_connection.execute(
                "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
                " WHERE datname = %s AND application_name = %s",
                [database_name, APPLICATION_NAME],
            )
            yield
        finally:
            admin_connection.execute(f'ALTER DATABASE "{database_name}" ALLOW_CONNECTIONS true')


@contextmanager
def suspend_booking(address, student, slot):
    """Yield the future of a booking request that has written its rows but not committed them."""
    token = issue_token(student)
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute("LOCK TABLE fairday_outboxmessage")
        response_future = start_in_thread(lambda: book_slot(address, token, slot))
        wait_until(is_blocking_another_transaction)
        yield response_future


def test_booking_interrupted_by_a_killed_worker_can_be_retried(launcher, student, slot):
    address = launcher.start_web_server("gunicorn")
    with suspend_booking(address, student, slot) as response_future:
        launcher.kill_gunicorn_worker()
        assert isinstance(response_future.exception(), ConnectionError)

    status, _ = book_slot(address, issue_token(student), slot)

    slot.refresh_from_db()
    assert (status, slot.booked_count) == (201, 1)


def test_booking_interrupted_by_a_database_outage_can_be_retried(address, student, slot):
    with suspend_booking(address, student, slot) as response_future, simulate_database_outage():
        interrupted_status, _ = response_future.result()

    retry_status, _ = book_slot(address, issue_token(student), slot)

    slot.refresh_from_db()
    assert (interrupted_status, retry_status, slot.booked_count) == (503, 201, 1)


def test_database_outage_answers_503(address):
    send_request(address, "GET", "/schools")

    with simulate_database_outage():
        status, body = send_request(address, "GET", "/schools")

    assert (status, body["code"]) == (503, "service_unavailable")


def test_database_outage_is_logged_with_its_cause(address, shared_launcher):
    send_request(address, "GET", "/schools")

    with simulate_database_outage():
        send_request(address, "GET", "/schools")

    logged_cause = shared_launcher.log_path.read_text().rpartition("database is unavailable")[2]
    assert "not currently accepting connections" in logged_cause.splitlines()[0]


def test_failed_revocation_does_not_log_the_invite_code(address, shared_launcher):
    with simulate_database_outage():
        send_request(address, "DELETE", "/invite-codes/ABCD-EFGH-JKMN", token="token")

    log_text = shared_launcher.log_path.read_text()
    assert "/invite-codes/[redacted]" in log_text
    assert "ABCD-EFGH-JKMN" not in log_text


@pytest.mark.parametrize("failed_request_count", [0, 2])
def test_first_request_after_a_database_outage_succeeds(address, failed_request_count):
    send_request(address, "GET", "/schools")
    with simulate_database_outage():
        for _ in range(failed_request_count):
            send_request(address, "GET", "/schools")

    assert send_request(address, "GET", "/schools") == (200, [])


def test_booking_succeeds_without_redis(address, student, slot):
    status, _ = book_slot(address, issue_token(student), slot)

    assert status == 201


def test_socket_is_refused_without_redis(web_server_addresses, transactional_db):
    socket = open_socket(web_server_addresses["uvicorn"], "token")

    with pytest.raises(InvalidStatus, match="403"), socket:
        pass


def test_replacement_during_an_s3_outage_keeps_the_resume(launcher, student, student_client):
    launcher.environment |= {
        "AWS_ACCESS_KEY_ID": "dummy",
        "AWS_SECRET_ACCESS_KEY": "dummy",
        "AWS_EC2_METADATA_DISABLED": "true",
        "S3_BUCKET_NAME": "fairday",
        "S3_ENDPOINT_URL": f"http://{HOST}:{find_free_port()}",
    }
    address = launcher.start_web_server("gunicorn")

    status, body = upload_resume(address, issue_token(student), build_pdf(page_count=2))

    assert (status, body["code"]) == (503, "service_unavailable")
    assert student_client.get(f"/resumes/{student.resume.id}/file").content == PDF_BYTES
