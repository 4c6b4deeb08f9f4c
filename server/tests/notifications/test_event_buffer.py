import pytest
from channels.layers import get_channel_layer

from fairday.event_buffer import EventBuffer
from tests.polling import wait_until

FIRST_EVENT = {"type": "slots_changed", "employerId": "1"}
SECOND_EVENT = {"type": "slots_changed", "employerId": "2"}


@pytest.fixture
def channel_layer(settings):
    backend = "tests.notifications.fakes.RecordingChannelLayer"
    settings.CHANNEL_LAYERS = {"default": {"BACKEND": backend}}
    return get_channel_layer()


@pytest.fixture
def event_buffer():
    """A buffer that holds FIRST_EVENT for the group "fair.1"."""
    event_buffer = EventBuffer()
    event_buffer.add_event("fair.1", FIRST_EVENT)
    return event_buffer


async def test_events_are_sent_as_one_batch_per_group(channel_layer, event_buffer):
    event_buffer.add_event("fair.2", FIRST_EVENT)
    event_buffer.add_event("fair.1", SECOND_EVENT)

    await event_buffer.flush_events()

    assert channel_layer.sent_batches == [
        ("fair.1", [FIRST_EVENT, SECOND_EVENT]),
        ("fair.2", [FIRST_EVENT]),
    ]


async def test_equal_events_are_merged(channel_layer, event_buffer):
    event_buffer.add_event("fair.1", dict(FIRST_EVENT))

    await event_buffer.flush_events()

    assert channel_layer.sent_batches == [("fair.1", [FIRST_EVENT])]


async def test_sent_event_leaves_the_buffer(channel_layer, event_buffer):
    await event_buffer.flush_events()
    await event_buffer.flush_events()

    assert len(channel_layer.sent_batches) == 1


async def test_event_from_an_outage_is_sent_and_repeated_once(channel_layer, event_buffer):
    channel_layer.is_reachable = False
    await event_buffer.flush_events()
    channel_layer.is_reachable = True

    for _ in range(3):
        await event_buffer.flush_events()

    assert channel_layer.sent_batches == [("fair.1", [FIRST_EVENT])] * 2


def test_event_is_accepted_while_the_channel_layer_hangs(channel_layer, event_buffer):
    channel_layer.is_hanging = True
    event_buffer.start_thread()
    wait_until(lambda: channel_layer.call_count)

    event_buffer.add_event("fair.1", SECOND_EVENT)

    channel_layer.is_hanging = False
    event_buffer.stop_thread()
    assert channel_layer.sent_batches == [("fair.1", [FIRST_EVENT]), ("fair.1", [SECOND_EVENT])]


def test_stopping_the_thread_sends_the_pending_events(channel_layer, event_buffer):
    event_buffer.start_thread()

    event_buffer.stop_thread()

    assert channel_layer.sent_batches == [("fair.1", [FIRST_EVENT])]
