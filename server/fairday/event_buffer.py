"""Sends live update events from a background thread, so that no request waits for Redis."""

import asyncio
import atexit
import logging
import threading
from collections import defaultdict
from functools import cache

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers

logger = logging.getLogger(__name__)

FLUSH_INTERVAL_SECONDS = 0.25
# Longer than the one second after which the channel layer's subscribers reconnect.
RETRY_INTERVAL_SECONDS = 2.0
STOP_TIMEOUT_SECONDS = 2.0

Event = dict[str, str]
# The group name and the event's items.
EventKey = tuple[str, tuple[tuple[str, str], ...]]


class EventBuffer:
    """Collects events and sends them as one message per group and flush.

    Equal events are merged, so during an outage the buffer holds one entry per changed record.
    """

    def __init__(self) -> None:
        self.pending_events: dict[EventKey, Event] = {}
        self.lock = threading.Lock()
        self.last_flush_failed = False
        self.stop_requested = threading.Event()
        self.thread = threading.Thread(target=self.flush_periodically, daemon=True)

    def add_event(self, group_name: str, event: Event) -> None:
        with self.lock:
            self.pending_events[group_name, tuple(event.items())] = event

    def start_thread(self) -> None:
        self.thread.start()

    def stop_thread(self) -> None:
        """Flush one last time and end the thread."""
        self.stop_requested.set()
        self.thread.join(STOP_TIMEOUT_SECONDS)

    def flush_periodically(self) -> None:
        # The channel layer keeps one Redis connection per event loop, so the loop is reused.
        with asyncio.Runner() as runner:
            delay_seconds = FLUSH_INTERVAL_SECONDS
            while not self.stop_requested.wait(delay_seconds):
                delay_seconds = runner.run(self.flush_events())
            runner.run(self.flush_events())

    async def flush_events(self) -> float:
        """Send the pending events and return the seconds until the next flush."""
        with self.lock:
            events, self.pending_events = self.pending_events, {}
        is_retry = self.last_flush_failed
        self.last_flush_failed = not await try_send_events(events)
        if not (self.last_flush_failed or is_retry):
            return FLUSH_INTERVAL_SECONDS

        # A successful retry is repeated too, because subscribers may not have reconnected yet.
        with self.lock:
            self.pending_events = events | self.pending_events
        return RETRY_INTERVAL_SECONDS


async def try_send_events(events: dict[EventKey, Event]) -> bool:
    """Return whether the channel layer accepted all `events`."""
    events_by_group = defaultdict(list)
    for (group_name, _), event in events.items():
        events_by_group[group_name].append(event)
    try:
        for group_name, group_events in events_by_group.items():
            message = {"type": "forward.events", "events": group_events}
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, message)
    except Exception as error:
        logger.warning("sending %d live update events failed: %s", len(events), error)
        return False
    return True


@cache
def get_event_buffer() -> EventBuffer:
    """Start the thread on first use, which is after the server has forked its workers."""
    event_buffer = EventBuffer()
    event_buffer.start_thread()
    atexit.register(event_buffer.stop_thread)
    return event_buffer


def buffer_event(group_name: str, event: Event) -> None:
    get_event_buffer().add_event(group_name, event)
