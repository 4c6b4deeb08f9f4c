"""Validation of the messages that a client sends over the WebSocket."""

import json
from typing import Any
from uuid import UUID

from fairday.errors import InvalidInputError

MAX_MESSAGE_LENGTH = 512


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


def parse_fair_id(fair_id: str) -> UUID:
    try:
        return UUID(fair_id)
    except ValueError:
        raise build_message_error(f"fairId must be a UUID, got {fair_id!r}") from None


def build_message_error(reason: str) -> InvalidInputError:
    return InvalidInputError("invalid_message", reason)
