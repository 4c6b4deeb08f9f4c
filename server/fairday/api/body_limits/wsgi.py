from collections.abc import Iterable, Iterator
from contextlib import closing
from io import BytesIO
from wsgiref.types import InputStream, StartResponse, WSGIEnvironment

from django.core.handlers.wsgi import WSGIHandler

from fairday.api.body_limits.middleware import MAX_DISCARDED_BYTES, get_body_limit

READ_SIZE_BYTES = 64 * 1024


class WsgiBodyLimiter:
    """Measures a chunked body, and discards what Django leaves unread, as after a 401 or 413."""

    def __init__(self, application: WSGIHandler) -> None:
        self.application = application

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if environ.get("CONTENT_LENGTH") or "HTTP_TRANSFER_ENCODING" in environ:
            return self.handle_request_with_body(environ, start_response)
        return self.application(environ, start_response)

    def handle_request_with_body(
        self, environ: WSGIEnvironment, start_response: StartResponse
    ) -> Iterator[bytes]:
        input_stream = environ["wsgi.input"]
        if not environ.get("CONTENT_LENGTH"):
            # One byte past the limit is enough for BodyLimitMiddleware to refuse the request.
            body = input_stream.read(get_body_limit(environ["PATH_INFO"]).max_bytes + 1)
            environ = {**environ, "CONTENT_LENGTH": str(len(body)), "wsgi.input": BytesIO(body)}
        with closing(self.application(environ, start_response)) as response:
            yield from response
        discard_unread_body(input_stream)


def discard_unread_body(input_stream: InputStream) -> None:
    for _ in range(MAX_DISCARDED_BYTES // READ_SIZE_BYTES):
        if not input_stream.read(READ_SIZE_BYTES):
            return
