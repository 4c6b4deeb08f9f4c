from typing import Any

from rest_framework.pagination import CursorPagination
from rest_framework.response import Response


class ForwardCursorPagination(CursorPagination):
    """Renders a page as `{results, next}`. A subclass sets `ordering`."""

    page_size = 100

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
