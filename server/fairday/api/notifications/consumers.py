"""The `/ws` endpoint.

| Client message                              | Answer                                      |
| ------------------------------------------- | ------------------------------------------- |
| `{type: "authenticate", token}`, once       | `{type: "authenticated"}`, or close 4401    |
| `{type: "subscribe", fairId, employerId?}`  | `{type: "subscribed", fairId, employerId?}` |
| `{type: "unsubscribe", fairId, employerId?}`| none                                        |
| `{type: "ping"}`                            | `{type: "pong"}`                            |
| anything else                               | `{type: "error", code, message}`            |

The server forwards the events of `fairday.events` and `fairday.push`. A subscription with
`employerId` delivers only that employer's `slots_changed`; one without it delivers the fair's
other events. Each is added and removed on its own.
"""

import asyncio
import logging
from contextlib import suppress
from typing import Any

from channels.consumer import get_handler_name
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer, AsyncWebsocketConsumer
from redis import RedisError

from fairday.api.error_responses import DATABASE_ERRORS, build_error_body
from fairday.api.notifications.socket_messages import (
    Subscription,
    build_message_error,
    parse_message,
    parse_subscription,
)
from fairday.api.notifications.token_expiry import wait_until_token_ends
from fairday.errors import AuthenticationError, ConflictError, FairdayError
from fairday.events import TOKEN_REVOKED_EVENT, get_group_name
from fairday.models.accounts import Role
from fairday.models.credentials import DeviceToken
from fairday.services.tokens import authenticate_token

logger = logging.getLogger(__name__)

MAX_SUBSCRIPTIONS = 20
CLOSE_CODE_TRY_AGAIN_LATER = 1013
CLOSE_CODE_UNAUTHENTICATED = 4401


class EventConsumer(AsyncJsonWebsocketConsumer):
    def __init__(self) -> None:
        super().__init__()
        self.public_group_names: set[str] = set()
        self.personal_group_names: set[str] = set()
        self.token_watcher: asyncio.Task[None] | None = None
        self.is_closed = False

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except (RedisError, *DATABASE_ERRORS) as error:
            logger.warning("closing a WebSocket after %s", type(error).__name__)
            await send({"type": "websocket.close", "code": CLOSE_CODE_TRY_AGAIN_LATER})
        finally:
            # Not in `disconnect`, which Channels skips after an exception.
            if self.token_watcher is not None:
                self.token_watcher.cancel()
            for group_name in self.public_group_names | self.personal_group_names:
                with suppress(RedisError):
                    await self.channel_layer.group_discard(group_name, self.channel_name)

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The inherited method passes every message through the one database thread of the
        # process, which slows a broadcast and blocks it behind any slow query.
        if not self.is_closed or message["type"] == "websocket.disconnect":
            await getattr(self, get_handler_name(message))(message)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        try:
            await self.handle_client_message(parse_message(text_data))
        except AuthenticationError:
            await self.close_unauthenticated()
        except FairdayError as error:
            await self.send_json({"type": "error", **build_error_body(error)})

    async def handle_client_message(self, message: dict[str, Any]) -> None:
        match message:
            case {"type": "authenticate", "token": str(token)} if token.isascii():
                await self.authenticate_device(token)
            case {"type": "subscribe"}:
                await self.add_subscription(parse_subscription(message))
            case {"type": "unsubscribe"}:
                await self.remove_subscription(parse_subscription(message))
            case {"type": "ping"}:
                await self.send_json({"type": "pong"})
            case _:
                raise build_message_error("message has an unknown type or an invalid field")

    async def authenticate_device(self, token: str) -> None:
        if self.personal_group_names:
            raise ConflictError("already_authenticated", "socket is already authenticated")
        device_token, self.personal_group_names = await load_device(token)
        for group_name in self.personal_group_names:
            await self.channel_layer.group_add(group_name, self.channel_name)
        self.token_watcher = asyncio.create_task(self.close_when_token_ends(device_token))
        await self.send_json({"type": "authenticated"})

    async def add_subscription(self, subscription: Subscription) -> None:
        # These events are public and an unknown id receives none, so the ids need no query.
        if len(self.public_group_names | {subscription.group_name}) > MAX_SUBSCRIPTIONS:
            reason = f"socket may hold at most {MAX_SUBSCRIPTIONS} subscriptions"
            raise ConflictError("subscription_limit_reached", reason)
        self.public_group_names.add(subscription.group_name)
        await self.channel_layer.group_add(subscription.group_name, self.channel_name)
        await self.send_json({"type": "subscribed", **subscription.id_fields})

    async def remove_subscription(self, subscription: Subscription) -> None:
        self.public_group_names.discard(subscription.group_name)
        await self.channel_layer.group_discard(subscription.group_name, self.channel_name)

    async def forward_event(self, message: dict[str, Any]) -> None:
        await self.forward_events({"events": [message["event"]]})

    async def forward_events(self, message: dict[str, Any]) -> None:
        if TOKEN_REVOKED_EVENT in message["events"]:
            await self.close_unauthenticated()
            return
        for event in message["events"]:
            await self.send_json(event)

    async def close_when_token_ends(self, device_token: DeviceToken) -> None:
        await wait_until_token_ends(device_token)
        await self.close_unauthenticated()

    async def close_unauthenticated(self) -> None:
        if not self.is_closed:
            self.is_closed = True
            await self.close(CLOSE_CODE_UNAUTHENTICATED)


class UnknownPathConsumer(AsyncWebsocketConsumer):
    """Refuses the handshake with 403. Channels' router would raise, which answers 500."""

    async def connect(self) -> None:
        await self.close()


@database_sync_to_async
def load_device(token: str) -> tuple[DeviceToken, set[str]]:
    """Return the record of `token` and the groups whose events its socket may receive."""
    device_token = authenticate_token(token)
    user = device_token.user
    group_names = {get_group_name("device", device_token.id), get_group_name("user", user.id)}
    if user.role == Role.RECRUITER:
        group_names.add(get_group_name("employer", user.recruiter.employer_id))
    return device_token, group_names
