import re

import pytest
from django.db import transaction
from django.urls import URLResolver, get_resolver

from tests.contract.permission_table import CALLERS, EXPECTED_ACCESS

METHODS = ["GET", "POST", "PUT", "PATCH", "DELETE"]


def list_endpoints(url_patterns):
    for url_pattern in url_patterns:
        if isinstance(url_pattern, URLResolver):
            yield from list_endpoints(url_pattern.url_patterns)
            continue
        path = "/" + re.sub(r"<\w+:(\w+)>", r"{\1}", str(url_pattern.pattern))
        view_class = url_pattern.callback.view_class
        yield from ((method, path) for method in METHODS if hasattr(view_class, method.lower()))


def get_access_result(client, method, url):
    """Send a request without a body, and roll back its effects for the next caller."""
    with transaction.atomic():
        status_code = client.generic(method, url).status_code
        transaction.set_rollback(True)
    return str(status_code) if status_code in {401, 403, 404} or status_code >= 500 else "ok"


def test_permission_table_lists_every_endpoint():
    assert set(EXPECTED_ACCESS) == set(list_endpoints(get_resolver().url_patterns))


@pytest.mark.parametrize(("method", "path"), EXPECTED_ACCESS)
def test_endpoint_admits_only_the_expected_callers(method, path, path_values, create_caller_client):
    url = path.format_map(path_values)

    access_results = {
        caller: get_access_result(create_caller_client(caller), method, url) for caller in CALLERS
    }

    assert access_results == EXPECTED_ACCESS[method, path]
