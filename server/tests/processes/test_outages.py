from contextlib import contextmanager

import psycopg
import pytest
from django.db import connection
from websockets.exceptions import InvalidStatus

from fairday.services.tokens import issue_token
from tests.processes.clients import open_socket, send_request
from tests.processes.launcher import APPLICATION_NAME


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


@pytest.mark.parametrize("failed_request_count", [0, 2])
def test_first_request_after_a_database_outage_succeeds(address, failed_request_count):
    send_request(address, "GET", "/schools")
    with simulate_database_outage():
        for _ in range(failed_request_count):
            send_request(address, "GET", "/schools")

    assert send_request(address, "GET", "/schools") == (200, [])


def test_booking_succeeds_without_redis(address, student, slot):
    token = issue_token(student)

    status, _ = send_request(address, "POST", "/bookings", token=token, body={"slotId": slot.id})

    assert status == 201


def test_socket_is_refused_without_redis(web_server_addresses, transactional_db):
    socket = open_socket(web_server_addresses["uvicorn"], "token")

    with pytest.raises(InvalidStatus, match="403"), socket:
        pass
