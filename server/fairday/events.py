"""Live update events. An event names what changed; clients refetch the data over HTTP."""

from typing import Literal
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction


def get_group_name(scope: Literal["fair", "employer", "user"], record_id: UUID) -> str:
    return f"{scope}.{record_id}"


def send_event(group_name: str, event: dict[str, str]) -> None:
    group_send = async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)
    group_send(group_name, {"type": "forward.event", "event": event})


def publish_event(group_name: str, event: dict[str, str]) -> None:
    """Send `event` after the current transaction commits. A failed send is only logged."""
    transaction.on_commit(lambda: send_event(group_name, event), robust=True)


def publish_directory_changed(fair_id: UUID) -> None:
    """Cover the fair's own fields, its floor plan and its employers."""
    event = {"type": "directory_changed", "fairId": str(fair_id)}
    publish_event(get_group_name("fair", fair_id), event)


def publish_slots_changed(fair_id: UUID, employer_id: UUID) -> None:
    event = {"type": "slots_changed", "fairId": str(fair_id), "employerId": str(employer_id)}
    publish_event(get_group_name("fair", fair_id), event)


def publish_announcements_changed(fair_id: UUID) -> None:
    event = {"type": "announcements_changed", "fairId": str(fair_id)}
    publish_event(get_group_name("fair", fair_id), event)


def publish_student_bookings_changed(student_id: UUID) -> None:
    publish_event(get_group_name("user", student_id), {"type": "bookings_changed"})


def publish_employer_bookings_changed(employer_id: UUID) -> None:
    publish_event(get_group_name("employer", employer_id), {"type": "bookings_changed"})


def publish_notifications_changed(user_id: UUID) -> None:
    publish_event(get_group_name("user", user_id), {"type": "notifications_changed"})
