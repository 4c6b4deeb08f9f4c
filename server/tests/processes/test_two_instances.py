"""Two API servers that share one database."""

from functools import partial

import pytest

from fairday.services.tokens import issue_token
from tests.concurrency import run_concurrently
from tests.factories import SlotFactory, StudentFactory
from tests.processes.clients import book_slot, send_request

pytestmark = pytest.mark.django_db(transaction=True)


def test_acceptance_check_7_holds_across_instances(web_server_addresses):
    slot = SlotFactory(capacity=1)
    booking_requests = [
        partial(book_slot, address, issue_token(student), slot)
        for address in web_server_addresses.values()
        for student in StudentFactory.create_batch(3)
    ]

    statuses = [status for status, _ in run_concurrently(booking_requests)]

    assert sorted(statuses) == [201, 409, 409, 409, 409, 409]


def test_edit_replaces_the_directory_cached_by_another_instance(
    web_server_addresses, counselor, fair, employer
):
    writer_address, reader_address = web_server_addresses.values()
    path = f"/fairs/{fair.id}/employers"
    token = issue_token(counselor)
    send_request(reader_address, "GET", path)

    send_request(writer_address, "PATCH", f"{path}/{employer.id}", token=token, body={"name": "A"})

    _, [entry] = send_request(reader_address, "GET", path)
    assert entry["name"] == "A"
