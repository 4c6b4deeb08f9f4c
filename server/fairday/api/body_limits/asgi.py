import asyncio
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from fairday.api.body_limits.middleware import MAX_DISCARDED_BYTES, get_body_limit

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


class AsgiBodyLimiter:
    """Truncates an oversized body, which Django would spool to disk before any middleware runs."""

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        request = LimitedRequest(scope, receive, send)
        await self.application(request.scope, request.receive_message, request.send_message)
        if request.is_truncated:
            await discard_unread_body(receive)
            await send({"type": "http.response.body"})


class LimitedRequest:
    def __init__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        self.scope = {**scope, "headers": list(scope["headers"])}
        self.receive = receive
        self.send = send
        self.max_bytes = get_body_limit(scope["path"]).max_bytes
        self.content_length: bytes | None = dict(scope["headers"]).get(b"content-length")
        self.received_bytes = 0
        self.is_truncated = False

    async def receive_message(self) -> Message:
        if self.is_truncated:
            # After the body, Django listens only for a disconnect, until it has responded.
            await asyncio.Future()
        if self.content_length is None:
            return await self.receive_chunk()
        if int(self.content_length) > self.max_bytes:
            self.is_truncated = True
            return {"type": "http.request"}
        return await self.receive()

    async def receive_chunk(self) -> Message:
        message = await self.receive()
        self.received_bytes += len(message.get("body", b""))
        has_more_body = message.get("more_body", False)
        if has_more_body and self.received_bytes <= self.max_bytes:
            return message
        # Django reads the headers after the body, and DRF ignores a body without this one.
        self.scope["headers"].append((b"content-length", str(self.received_bytes).encode()))
        self.is_truncated = has_more_body
        return {**message, "more_body": False}

    async def send_message(self, message: Message) -> None:
        # The server may close the connection when the response ends, so the end is deferred.
        if self.is_truncated and message["type"] == "http.response.body":
            message = {**message, "more_body": True}
        await self.send(message)


async def discard_unread_body(receive: Receive) -> None:
    discarded_bytes = 0
    while discarded_bytes < MAX_DISCARDED_BYTES:
        message = await receive()
        if not message.get("more_body"):
            return
        discarded_bytes += len(message["body"])
