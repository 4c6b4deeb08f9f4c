from uuid import uuid4

import pytest
from channels.db import database_sync_to_async

from fairday import events
from fairday.api.notifications.consumers import MAX_SUBSCRIPTIONS

FAIR_ID = str(uuid4())
EMPLOYER_ID = str(uuid4())
ID_FIELDS = {"fairId": FAIR_ID, "employerId": EMPLOYER_ID}

publish_slots_changed = database_sync_to_async(events.publish_slots_changed)


async def subscribe_to_slots(socket, employer_id=EMPLOYER_ID):
    return await socket.send_request({"type": "subscribe", **ID_FIELDS, "employerId": employer_id})


@pytest.fixture
async def socket(connect_socket):
    return await connect_socket()


async def test_acknowledgement_names_the_employer(socket):
    assert await subscribe_to_slots(socket) == {"type": "subscribed", **ID_FIELDS}


async def test_subscriber_receives_the_slot_changes_of_its_employer(socket):
    await subscribe_to_slots(socket)

    await publish_slots_changed(FAIR_ID, EMPLOYER_ID)

    assert await socket.receive_event() == {"type": "slots_changed", **ID_FIELDS}


async def test_subscriber_receives_no_slot_change_of_another_employer_or_fair(socket):
    await subscribe_to_slots(socket)

    await publish_slots_changed(FAIR_ID, uuid4())
    await publish_slots_changed(uuid4(), EMPLOYER_ID)

    assert await socket.receive_nothing()


async def test_fair_subscriber_receives_no_slot_change(socket):
    await socket.subscribe_to_fair(FAIR_ID)

    await publish_slots_changed(FAIR_ID, EMPLOYER_ID)

    assert await socket.receive_nothing()


async def test_unsubscribing_from_slots_keeps_the_fair_subscription(socket):
    await socket.subscribe_to_fair(FAIR_ID)
    await subscribe_to_slots(socket)
    await socket.send_json_to({"type": "unsubscribe", **ID_FIELDS})
    await socket.send_request({"type": "ping"})

    await publish_slots_changed(FAIR_ID, EMPLOYER_ID)
    await database_sync_to_async(events.publish_directory_changed)(FAIR_ID)

    assert (await socket.receive_event())["type"] == "directory_changed"


async def test_slot_subscriptions_count_toward_the_limit(socket):
    for _ in range(MAX_SUBSCRIPTIONS):
        await subscribe_to_slots(socket, str(uuid4()))

    assert (await socket.subscribe_to_fair(FAIR_ID))["code"] == "subscription_limit_reached"


@pytest.mark.parametrize("employer_id", [None, "", "abc", 7, [], "\ud800"])
async def test_malformed_employer_id_is_an_invalid_message(socket, employer_id):
    assert (await subscribe_to_slots(socket, employer_id))["code"] == "invalid_message"
