import json
from contextlib import closing, contextmanager
from http.client import HTTPConnection

from websockets.sync.client import connect

TIMEOUT_SECONDS = 25


def send_request(address, method, path, *, token=None, body=None, headers=None):
    """Return the status and JSON body of the response. An iterator as `body` is sent chunked.

    Like a phone's HTTP client, it writes the whole body first and fails if the server resets.
    """
    all_headers = {"Content-Type": "application/json", **(headers or {})}
    if token is not None:
        all_headers["Authorization"] = f"Bearer {token}"
    if isinstance(body, dict):
        body = json.dumps(body, default=str)
    with closing(HTTPConnection(address, timeout=TIMEOUT_SECONDS)) as connection:
        connection.request(method, path, body, all_headers)
        response = connection.getresponse()
        return response.status, json.loads(response.read() or "null")


@contextmanager
def open_socket(address, token):
    with connect(f"ws://{address}/ws", proxy=None, open_timeout=TIMEOUT_SECONDS) as socket:
        socket.send(json.dumps({"type": "authenticate", "token": token}))
        receive_event(socket, "authenticated")
        yield socket


def receive_event(socket, event_type):
    """Return the next event of `event_type`, skipping all others."""
    while (event := json.loads(socket.recv(TIMEOUT_SECONDS)))["type"] != event_type:
        pass
    return event
