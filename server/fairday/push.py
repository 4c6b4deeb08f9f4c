from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from fairday.events import get_group_name, send_event
from fairday.models.credentials import DeviceToken


class PushSender(Protocol):
    def send(self, token: str, title: str, body: str) -> None:
        """Deliver one message to the device that registered `token`, or raise to be retried."""


class ChannelsPushSender:
    """Delivers over the device's WebSocket. A device without an open socket receives nothing."""

    def send(self, token: str, title: str, body: str) -> None:
        # Resolved for each message, because a token can be registered after the socket connects.
        device_token = DeviceToken.objects.filter(push_token=token).only("id").first()
        if device_token is not None:
            event = {"type": "push", "title": title, "body": body}
            send_event(get_group_name("device", device_token.id), event)


def get_push_sender() -> PushSender:
    sender_class: type[PushSender] = import_string(settings.PUSH_SENDER)
    return sender_class()
