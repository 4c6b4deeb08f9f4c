"""Sends generated valid and invalid requests to every operation of openapi.yaml, as each role."""

import pytest
import schemathesis
from django.conf import settings as django_settings
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, transaction
from djangorestframework_camel_case.util import camel_to_underscore
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.wsgi import application
from fairday.services.tokens import issue_token

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# Schemathesis's in-process client does not decompress responses.
UNCOMPRESSED_HEADERS = {"Accept-Encoding": "identity"}

schema = schemathesis.openapi.from_path(
    django_settings.BASE_DIR / "openapi.yaml",
    config=schemathesis.Config.from_dict({"seed": 1}),
)
schema.app = application


@pytest.fixture(autouse=True)
def keep_connection_open(path_values):
    """Keep the WSGI handler from closing the connection that holds the test's transaction.

    It runs after `path_values`, whose test client connects these receivers again.
    """
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def role_headers(student, recruiter, counselor):
    users = [student, recruiter.user, counselor]
    return [{}, *({"Authorization": f"Bearer {issue_token(user)}"} for user in users)]


@schema.parametrize()
@settings(
    max_examples=10,
    derandomize=True,
    deadline=None,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_responses_conform_to_the_schema(case, path_values, role_headers):
    # With generated ids nearly every request would end at a 404.
    for name in case.path_parameters or {}:
        case.path_parameters[name] = str(path_values[camel_to_underscore(name)])

    for headers in role_headers:
        with transaction.atomic():
            case.call_and_validate(headers=headers | UNCOMPRESSED_HEADERS, checks=CHECKS)
            transaction.set_rollback(True)
