"""Live update events. An event names what changed; clients refetch the data over HTTP."""

from collections.abc import Callable
from typing import Literal
from uuid import UUID

from asgiref.sync import async_to_sync, sync_to_async
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.conf import settings
from django.db import transaction
from django.utils.module_loading import import_string

# The consumer closes its socket on this event instead of forwarding it.
TOKEN_REVOKED_EVENT = {"type": "token_revoked"}


def get_group_name(scope: Literal["fair", "employer", "user", "device"], record_id: UUID) -> str:
    return f"{scope}.{record_id}"


def get_slots_group_name(fair_id: UUID, employer_id: UUID) -> str:
    """Slots have a group per employer, or each booking would reach every socket of the fair."""
    return f"slots.{fair_id}.{employer_id}"


def send_event(group_name: str, event: dict[str, str]) -> None:
    """Send `event` now, in the caller's thread, and raise if the channel layer is unreachable."""
    group_send = async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)
    group_send(group_name, {"type": "forward.event", "event": event})


def run_with_shared_connection(function: Callable[[], None]) -> None:
    """Run `function` in this thread, with one Redis connection for all its `send_event` calls.

    The channel layer connects once per event loop, and a nested `async_to_sync` reuses this loop.
    """
    async_to_sync(sync_to_async(function))()


def publish_event(group_name: str, event: dict[str, str]) -> None:
    """Pass `event` to the EVENT_SENDER function after the current transaction commits."""
    event_sender = import_string(settings.EVENT_SENDER)
    transaction.on_commit(lambda: event_sender(group_name, event), robust=True)


def publish_directory_changed(fair_id: UUID) -> None:
    """Cover the fair's own fields, its floor plan and its employers."""
    event = {"type": "directory_changed", "fairId": str(fair_id)}
    publish_event(get_group_name("fair", fair_id), event)


def publish_slots_changed(fair_id: UUID, employer_id: UUID) -> None:
    event = {"type": "slots_changed", "fairId": str(fair_id), "employerId": str(employer_id)}
    publish_event(get_slots_group_name(fair_id, employer_id), event)


def publish_announcements_changed(fair_id: UUID) -> None:
    event = {"type": "announcements_changed", "fairId": str(fair_id)}
    publish_event(get_group_name("fair", fair_id), event)


def publish_student_bookings_changed(student_id: UUID) -> None:
    publish_event(get_group_name("user", student_id), {"type": "bookings_changed"})


def publish_employer_bookings_changed(employer_id: UUID) -> None:
    publish_event(get_group_name("employer", employer_id), {"type": "bookings_changed"})


def publish_notifications_changed(user_id: UUID) -> None:
    publish_event(get_group_name("user", user_id), {"type": "notifications_changed"})


def publish_token_revoked(device_token_id: UUID) -> None:
    publish_event(get_group_name("device", device_token_id), TOKEN_REVOKED_EVENT)
