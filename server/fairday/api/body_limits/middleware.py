"""Refuses an oversized request body by its Content-Length, before it is read.

The WSGI and ASGI wrappers in this package set that header on a chunked request.
"""

import re
from collections.abc import Callable
from typing import NamedTuple

from django.http import HttpRequest, HttpResponseBase, JsonResponse

from fairday import limits
from fairday.api.error_responses import build_error_body
from fairday.errors import TooLargeError

# Room for the boundaries and the other fields of a multipart body.
MULTIPART_OVERHEAD_BYTES = 64 * 1024
# Closing a connection with unread data resets it, and the client then loses the response. So the
# rest of a body is discarded after the response is sent, up to this size.
MAX_DISCARDED_BYTES = 64 * limits.MEBIBYTE


class BodyLimit(NamedTuple):
    max_bytes: int
    error_code: str
    field_name: str | None = None


def build_upload_limit(max_file_bytes: int, error_code: str) -> BodyLimit:
    return BodyLimit(max_file_bytes + MULTIPART_OVERHEAD_BYTES, error_code, "file")


JSON_LIMIT = BodyLimit(limits.MAX_JSON_BYTES, "body_too_large")
IMAGE_LIMIT = build_upload_limit(limits.MAX_IMAGE_BYTES, "image_too_large")
UPLOAD_LIMITS = {
    re.compile(r"/me/resume"): build_upload_limit(limits.MAX_RESUME_BYTES, "resume_too_large"),
    re.compile(r"/fairs/[^/]+/floor-plan"): IMAGE_LIMIT,
    re.compile(r"/employers/[^/]+/logo"): IMAGE_LIMIT,
    re.compile(r"/fairs/[^/]+/employers/import"): build_upload_limit(
        limits.MAX_SPREADSHEET_BYTES, "spreadsheet_too_large"
    ),
}


def get_body_limit(path: str) -> BodyLimit:
    upload_limits = (limit for pattern, limit in UPLOAD_LIMITS.items() if pattern.fullmatch(path))
    return next(upload_limits, JSON_LIMIT)


class BodyLimitMiddleware:
    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        limit = get_body_limit(request.path_info)
        if int(request.META.get("CONTENT_LENGTH") or 0) <= limit.max_bytes:
            return self.get_response(request)
        message = f"request body must be at most {limit.max_bytes} bytes"
        error = TooLargeError(limit.error_code, message, field_name=limit.field_name)
        return JsonResponse(build_error_body(error), status=error.status_code)
