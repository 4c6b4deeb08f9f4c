import json
from contextlib import closing, contextmanager
from http.client import HTTPConnection

from django.core.files.base import ContentFile
from django.test.client import BOUNDARY, MULTIPART_CONTENT, encode_multipart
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


def upload_file(address, method, path, *, token, content, encode_body=bytes):
    body = encode_multipart(BOUNDARY, {"file": ContentFile(content, name="upload")})
    headers = {"Content-Type": MULTIPART_CONTENT}
    return send_request(address, method, path, token=token, body=encode_body(body), headers=headers)


def upload_resume(address, token, content, encode_body=bytes):
    return upload_file(
        address, "POST", "/me/resume", token=token, content=content, encode_body=encode_body
    )


def book_slot(address, token, slot):
    return send_request(address, "POST", "/bookings", token=token, body={"slotId": slot.id})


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
