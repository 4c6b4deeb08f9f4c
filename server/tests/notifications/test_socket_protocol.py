from uuid import uuid4

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from django.db import transaction

from fairday import events
from fairday.api.notifications.consumers import MAX_SUBSCRIPTIONS
from tests.notifications.sockets import SocketClient

FAIR_ID = str(uuid4())

publish_directory_changed = database_sync_to_async(events.publish_directory_changed)


async def test_ping_is_answered_with_pong(connect_socket):
    socket = await connect_socket()

    assert await socket.send_request({"type": "ping"}) == {"type": "pong"}


async def test_subscription_is_acknowledged(connect_socket):
    socket = await connect_socket()

    assert await socket.subscribe_to_fair(FAIR_ID) == {"type": "subscribed", "fairId": FAIR_ID}


@pytest.mark.parametrize(
    ("publish_event", "event_type"),
    [
        (events.publish_directory_changed, "directory_changed"),
        (events.publish_announcements_changed, "announcements_changed"),
    ],
)
async def test_guest_receives_fair_events(connect_socket, publish_event, event_type):
    socket = await connect_socket()
    await socket.subscribe_to_fair(FAIR_ID)

    await database_sync_to_async(publish_event)(FAIR_ID)

    assert await socket.receive_event() == {"type": event_type, "fairId": FAIR_ID}


async def test_socket_receives_no_event_of_another_fair(connect_socket):
    socket = await connect_socket()
    await socket.subscribe_to_fair(FAIR_ID)

    await publish_directory_changed(uuid4())

    assert await socket.receive_nothing()


async def test_unsubscribe_stops_the_events(connect_socket):
    socket = await connect_socket()
    await socket.subscribe_to_fair(FAIR_ID)
    await socket.send_json_to({"type": "unsubscribe", "fairId": FAIR_ID})
    await socket.send_request({"type": "ping"})

    await publish_directory_changed(FAIR_ID)

    assert await socket.receive_nothing()


async def test_event_of_a_rolled_back_transaction_is_not_sent(connect_socket):
    socket = await connect_socket()
    await socket.subscribe_to_fair(FAIR_ID)

    @transaction.atomic
    def publish_and_roll_back():
        events.publish_directory_changed(FAIR_ID)
        transaction.set_rollback(True)

    await database_sync_to_async(publish_and_roll_back)()

    assert await socket.receive_nothing()


async def test_subscription_count_is_bounded(connect_socket):
    socket = await connect_socket()

    answers = [await socket.subscribe_to_fair(uuid4()) for _ in range(MAX_SUBSCRIPTIONS + 1)]

    assert answers[-2]["type"] == "subscribed"
    assert answers[-1]["code"] == "subscription_limit_reached"


async def test_repeated_subscription_counts_once(connect_socket):
    socket = await connect_socket()

    answers = [await socket.subscribe_to_fair(FAIR_ID) for _ in range(MAX_SUBSCRIPTIONS + 1)]

    assert answers[-1]["type"] == "subscribed"


@pytest.mark.parametrize(
    "frame",
    [
        {"bytes": b"\x00"},
        {"text": ""},
        {"text": "ping"},
        {"text": "[]"},
        {"text": "[" * 512},
        {"text": "[" * 100_000},
        {"text": '{"type": ["ping"]}'},
        {"text": '{"type": "forward.event", "event": {}}'},
        {"text": '{"type": "subscribe", "fairId": 7}'},
        {"text": '{"type": "subscribe", "fairId": "\\ud800\\u0000"}'},
        {"text": '{"type": "authenticate", "token": null}'},
        {"text": '{"type": "authenticate", "token": "\\ud800"}'},
    ],
)
async def test_invalid_message_is_answered_with_an_error(connect_socket, frame):
    socket = await connect_socket()

    await socket.send_input({"type": "websocket.receive", **frame})

    assert (await socket.receive_event())["code"] == "invalid_message"


async def test_handshake_on_an_unknown_path_is_refused(transactional_db):
    socket = SocketClient("/missing")

    is_connected, _ = await socket.connect()

    assert not is_connected
    await socket.disconnect()


async def test_disconnect_leaves_every_group(connect_socket, student_token):
    await get_channel_layer().flush()
    socket = await connect_socket(student_token)
    await socket.subscribe_to_fair(FAIR_ID)

    await socket.disconnect()

    assert get_channel_layer().groups == {}
