from typing import Any

from django.core.exceptions import ValidationError
from django.db import DataError
from rest_framework.exceptions import NotFound
from rest_framework.pagination import CursorPagination
from rest_framework.response import Response


class ForwardCursorPagination(CursorPagination):
    """Renders a page as `{results, next}`. A subclass sets `ordering`."""

    page_size = 100
    # The cursor skips rows with the same position by offset. DRF's default cutoff of 1,000 would
    # repeat one page forever at a fair where more bookings than that start together.
    offset_cutoff = 100_000

    def paginate_queryset(self, *args: Any, **kwargs: Any) -> list[Any] | None:
        try:
            return super().paginate_queryset(*args, **kwargs)
        # DRF passes the cursor's position to the query unchecked.
        except (DataError, ValidationError):
            raise NotFound(self.invalid_cursor_message) from None

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.get_next_link()})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {
                "results": schema,
                "next": {"type": "string", "format": "uri", "nullable": True},
            },
        }
