import pytest

from tests.notifications.fakes import RecordingPushSender
from tests.notifications.helpers import register_device
from tests.notifications.sockets import TIMEOUT_SECONDS, SocketClient


@pytest.fixture
def push_sender(settings):
    settings.PUSH_SENDER = "tests.notifications.fakes.RecordingPushSender"
    RecordingPushSender.sent_messages.clear()
    RecordingPushSender.failing_tokens.clear()
    return RecordingPushSender


@pytest.fixture
def student_token(student):
    """The bearer token of the student's device, whose push token is "phone"."""
    return register_device(student, "phone")


@pytest.fixture
async def connect_socket(transactional_db):
    sockets = []

    async def open_socket(token=None):
        socket = SocketClient()
        sockets.append(socket)
        await socket.connect(TIMEOUT_SECONDS)
        if token is not None:
            answer = await socket.send_request({"type": "authenticate", "token": token})
            assert answer == {"type": "authenticated"}
        return socket

    yield open_socket
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)
