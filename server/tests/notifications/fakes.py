"""Backends that the tests select through settings."""

import asyncio
from smtplib import SMTPDataError

from django.core.mail.backends import locmem


class RecordingPushSender:
    sent_messages = []
    failing_tokens = set()

    def send(self, token, title, body):
        if token in self.failing_tokens:
            raise ConnectionError(f"cannot deliver {body!r} to {token}")
        self.sent_messages.append((token, title, body))


class RejectingEmailBackend(locmem.EmailBackend):
    """Rejects every mail whose subject is "Rejected"."""

    def send_messages(self, messages):
        if messages[0].subject == "Rejected":
            raise SMTPDataError(451, messages[0].body)
        return super().send_messages(messages)


class RecordingChannelLayer:
    def __init__(self):
        self.sent_batches = []
        self.is_reachable = True
        self.is_hanging = False
        self.call_count = 0

    async def group_send(self, group_name, message):
        self.call_count += 1
        while self.is_hanging:
            await asyncio.sleep(0.01)
        if not self.is_reachable:
            raise ConnectionError("connection refused")
        self.sent_batches.append((group_name, message["events"]))
