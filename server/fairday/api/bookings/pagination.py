from datetime import UTC, datetime

from rest_framework.exceptions import NotFound
from rest_framework.pagination import Cursor
from rest_framework.request import Request

from fairday.api.pagination import ForwardCursorPagination


class BookingPagination(ForwardCursorPagination):
    ordering = ("starts_at", "id")
    # The cursor skips bookings with the same start by offset. DRF's default cutoff of 1,000 would
    # repeat one page forever at a fair where more bookings than that start together.
    offset_cutoff = 100_000

    def decode_cursor(self, request: Request) -> Cursor | None:
        cursor = super().decode_cursor(request)
        # DRF passes the position to the query unchecked.
        if cursor and cursor.position is not None and not is_utc_time(str(cursor.position)):
            raise NotFound(self.invalid_cursor_message)
        return cursor


def is_utc_time(text: str) -> bool:
    """Accept only the form in which a cursor stores a time."""
    try:
        return text == str(datetime.fromisoformat(text).replace(tzinfo=UTC))
    except ValueError:
        return False
