import time

import pytest
from django.core.cache import cache
from django.utils import timezone
from rest_framework.test import APIClient

from fairday.api.throttles import ClientAddressThrottle
from tests.accounts.helpers import sign_in
from tests.factories import PASSWORD
from tests.responses import get_outcome


@pytest.fixture(autouse=True)
def empty_cache():
    cache.clear()
    yield
    cache.clear()


@pytest.fixture
def exhausted_address():
    cache.set("client_address:127.0.0.1", [time.time()] * ClientAddressThrottle().num_requests)


def test_2000_simultaneous_requests_do_not_throttle_their_address(rf, student, time_machine):
    time_machine.move_to(timezone.now(), tick=False)

    for _ in range(2000):
        assert ClientAddressThrottle().allow_request(rf.post("/auth/signin"), view=None)

    assert sign_in(student.email).status_code == 200


@pytest.mark.parametrize("path", ["signup", "signin", "password-reset", "password-reset/confirm"])
def test_address_is_throttled_at_its_limit(guest_client, exhausted_address, path):
    assert get_outcome(guest_client.post(f"/auth/{path}")) == (429, "throttled")


def test_throttled_address_does_not_affect_another_address(student, exhausted_address):
    client = APIClient(REMOTE_ADDR="192.0.2.7")

    response = client.post("/auth/signin", {"email": student.email, "password": PASSWORD})

    assert response.status_code == 200
