from datetime import timedelta

import pytest
from channels.db import database_sync_to_async
from django.utils import timezone

from fairday.limits import TOKEN_IDLE_LIFETIME
from tests.accounts.helpers import confirm_reset, obtain_reset_code
from tests.notifications.helpers import filter_device_tokens


def sign_out(client, user):
    return client.post("/auth/signout")


def delete_account(client, user):
    return client.delete("/me")


def reset_password(client, user):
    return confirm_reset(user.email, obtain_reset_code(user))


def discard_event(group_name, event):
    """An EVENT_SENDER that loses every event, as a web worker does when it is killed."""


@pytest.fixture
def frequent_token_checks(settings):
    settings.SOCKET_TOKEN_CHECK_SECONDS = 0.01


async def test_unknown_token_closes_the_socket(connect_socket):
    socket = await connect_socket()

    await socket.send_json_to({"type": "authenticate", "token": "unknown"})

    assert await socket.receive_close_code() == 4401


async def test_closed_socket_answers_no_further_message(connect_socket):
    socket = await connect_socket()

    await socket.send_json_to({"type": "authenticate", "token": "unknown"})
    await socket.send_json_to({"type": "ping"})

    await socket.receive_close_code()
    assert await socket.receive_nothing()


@pytest.mark.parametrize("end_token", [sign_out, delete_account, reset_password])
async def test_socket_closes_when_its_token_ends(
    connect_socket, guest_client, student, student_token, end_token
):
    socket = await connect_socket(student_token)
    guest_client.credentials(HTTP_AUTHORIZATION=f"Bearer {student_token}")

    await database_sync_to_async(end_token)(guest_client, student)

    assert await socket.receive_close_code() == 4401


async def test_sign_out_of_another_device_keeps_the_socket_open(
    connect_socket, student_client, student_token
):
    socket = await connect_socket(student_token)

    await database_sync_to_async(student_client.post)("/auth/signout")

    assert await socket.receive_nothing()


async def test_socket_closes_at_the_expiry_of_its_token(
    connect_socket, student_token, frequent_token_checks, time_machine
):
    socket = await connect_socket(student_token)

    time_machine.move_to(timezone.now() + TOKEN_IDLE_LIFETIME)

    assert await socket.receive_close_code() == 4401


async def test_extended_token_keeps_the_socket_open(
    connect_socket, student_token, frequent_token_checks, time_machine
):
    socket = await connect_socket(student_token)
    original_expiry = timezone.now() + TOKEN_IDLE_LIFETIME
    await filter_device_tokens(student_token).aupdate(
        expires_at=original_expiry + timedelta(days=1)
    )

    time_machine.move_to(original_expiry)

    assert await socket.receive_nothing()


async def test_socket_closes_even_if_the_revocation_event_is_lost(
    connect_socket, student_token, frequent_token_checks, settings
):
    settings.EVENT_SENDER = f"{__name__}.discard_event"
    socket = await connect_socket(student_token)

    await filter_device_tokens(student_token).adelete()

    assert await socket.receive_close_code() == 4401
