from typing import Protocol


class PushSender(Protocol):
    def send(self, token: str, title: str, body: str) -> None:
        """Deliver one message to the device that registered `token`."""
