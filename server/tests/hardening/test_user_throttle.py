from datetime import timedelta

import pytest
from django.utils import timezone

from tests.clients import create_client


@pytest.fixture(autouse=True)
def exhausted_student_rate(settings, student_client):
    settings.USER_THROTTLE_RATE = "2/minute"
    for _ in range(2):
        assert student_client.get("/me").status_code == 200


def test_request_past_the_rate_answers_429(student_client):
    response = student_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (429, "throttled")


def test_rate_covers_all_devices_of_the_user(student):
    assert create_client(student).get("/me").status_code == 429


def test_another_user_at_the_same_address_is_not_throttled(counselor_client):
    assert counselor_client.get("/me").status_code == 200


def test_user_is_admitted_again_after_the_window(student_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=1))

    assert student_client.get("/me").status_code == 200


def test_public_read_runs_no_token_query(student_client, django_assert_num_queries):
    with django_assert_num_queries(0):
        student_client.get("/health")
