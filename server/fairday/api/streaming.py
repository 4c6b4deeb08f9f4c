from collections.abc import AsyncIterator, Iterator

from asgiref.sync import sync_to_async
from django.db import connection
from django.http import StreamingHttpResponse


class UnbufferedStreamingResponse(StreamingHttpResponse):
    """Sends a synchronous iterator one chunk at a time, under both WSGI and ASGI.

    Under ASGI, Django's class first collects all chunks in a list. The iterator must run no query.
    """

    def __iter__(self) -> Iterator[bytes]:
        # Django would return the connection to the pool only when a slow download has ended.
        if not connection.in_atomic_block:
            connection.close()
        yield from super().__iter__()

    async def __aiter__(self) -> AsyncIterator[bytes]:
        chunks = iter(self)
        read_chunk = sync_to_async(lambda: next(chunks, None))
        while (chunk := await read_chunk()) is not None:
            yield chunk
