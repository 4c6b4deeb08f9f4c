"""Sends requests at the same instant, each on its own thread and PostgreSQL connection."""

import time
from functools import partial

from django.db import connection

from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.responses import get_outcome

QUERY_DELAY_SECONDS = 0.01


def delay_after_query(execute, sql, params, many, context):
    """Widen the window between a check and its write, so that a missing lock shows reliably."""
    result = execute(sql, params, many, context)
    time.sleep(QUERY_DELAY_SECONDS)
    return result


def send_delayed_request(send_request, client, *arguments):
    client.raise_request_exception = False
    with connection.execute_wrapper(delay_after_query):
        return get_outcome(send_request(client, *arguments))


def race_requests(*requests):
    """Return the outcome of each request, given as (request function, user, *arguments)."""
    return run_concurrently(
        [
            partial(send_delayed_request, send_request, create_client(user), *arguments)
            for send_request, user, *arguments in requests
        ]
    )
