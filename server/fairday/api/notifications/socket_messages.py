"""Validation of the messages that a client sends over the WebSocket."""

import json
from typing import Any, NamedTuple
from uuid import UUID

from fairday.errors import InvalidInputError
from fairday.events import get_group_name, get_slots_group_name

MAX_MESSAGE_LENGTH = 512


class Subscription(NamedTuple):
    group_name: str
    # Repeated in the acknowledgement.
    id_fields: dict[str, str]


def parse_message(text: str | None) -> dict[str, Any]:
    if text is None or len(text) > MAX_MESSAGE_LENGTH:
        raise build_message_error(
            f"message must be text of at most {MAX_MESSAGE_LENGTH} characters"
        )
    try:
        message = json.loads(text)
    except ValueError:
        message = None
    if not isinstance(message, dict):
        raise build_message_error("message must be a JSON object")
    return message


def parse_subscription(message: dict[str, Any]) -> Subscription:
    fair_id = parse_id(message, "fairId")
    if "employerId" not in message:
        return Subscription(get_group_name("fair", fair_id), {"fairId": str(fair_id)})
    employer_id = parse_id(message, "employerId")
    id_fields = {"fairId": str(fair_id), "employerId": str(employer_id)}
    return Subscription(get_slots_group_name(fair_id, employer_id), id_fields)


def parse_id(message: dict[str, Any], field_name: str) -> UUID:
    value = message.get(field_name)
    try:
        return UUID(str(value))
    except ValueError:
        raise build_message_error(f"{field_name} must be a UUID, got {value!r}") from None


def build_message_error(reason: str) -> InvalidInputError:
    return InvalidInputError("invalid_message", reason)
