"""Downloads the archive through Django's real WSGI and ASGI handlers."""

import asyncio
import os
import tracemalloc

import pytest
from django.core.handlers.asgi import ASGIHandler
from django.core.handlers.wsgi import WSGIHandler
from django.db import connection
from django.test import AsyncRequestFactory, RequestFactory

from fairday.limits import MEBIBYTE
from fairday.services.tokens import issue_token
from tests.factories import BookingFactory

pytestmark = pytest.mark.django_db(transaction=True)

RESUME_COUNT = 40
RESUME_SIZE = MEBIBYTE // 2
TOTAL_SIZE = RESUME_COUNT * RESUME_SIZE


@pytest.fixture
def request_arguments(fair_employer, recruiter):
    BookingFactory.create_batch(
        RESUME_COUNT,
        slot__fair_employer=fair_employer,
        slot__recruiter=recruiter,
        student__resume__file__data=os.urandom(RESUME_SIZE),
    )
    return {
        "path": f"/fairs/{fair_employer.fair_id}/resumes.zip",
        "headers": {"Authorization": f"Bearer {issue_token(recruiter.user)}"},
    }


def open_wsgi_response(request_arguments):
    environ = RequestFactory().get(**request_arguments).environ
    return WSGIHandler()(environ, lambda status, headers: None)


def count_wsgi_bytes(request_arguments):
    response = open_wsgi_response(request_arguments)
    byte_count = sum(len(chunk) for chunk in response)
    response.close()
    return byte_count


def count_asgi_bytes(request_arguments):
    scope = AsyncRequestFactory().get(**request_arguments).scope
    incoming_messages = asyncio.Queue()
    incoming_messages.put_nowait({"type": "http.request"})
    chunk_sizes = []

    async def send(message):
        chunk_sizes.append(len(message.get("body", b"")))

    asyncio.run(ASGIHandler()(scope, incoming_messages.get, send))
    return sum(chunk_sizes)


@pytest.mark.parametrize("count_bytes", [count_wsgi_bytes, count_asgi_bytes])
def test_peak_memory_is_a_fraction_of_the_archive(request_arguments, count_bytes):
    # The first request imports modules, which would count toward the peak.
    count_bytes(request_arguments)

    tracemalloc.start()
    byte_count = count_bytes(request_arguments)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert byte_count > TOTAL_SIZE
    assert peak_bytes < TOTAL_SIZE / 4


def test_download_holds_no_database_connection(request_arguments):
    response = open_wsgi_response(request_arguments)

    next(iter(response))

    assert connection.connection is None
    response.close()
