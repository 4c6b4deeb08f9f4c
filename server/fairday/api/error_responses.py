"""Renders every failure as `{code, message, fields?}`."""

import logging
from collections.abc import Iterator
from typing import Any

from botocore.exceptions import BotoCoreError, ClientError  # type: ignore[import-untyped]
from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse, UnreadablePostError
from rest_framework import status
from rest_framework.exceptions import (
    APIException,
    ErrorDetail,
    NotFound,
    ParseError,
    ValidationError,
)
from rest_framework.response import Response
from rest_framework.views import exception_handler

from fairday.errors import AuthenticationError, FairdayError

logger = logging.getLogger(__name__)

DATABASE_ERRORS = (OperationalError, InterfaceError)
STORAGE_ERRORS = (OSError, BotoCoreError, ClientError)
RETRY_AFTER_SECONDS = 5


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, FairdayError):
        return render_domain_error(error)
    if isinstance(error, DjangoValidationError):
        # The ORM raises it for a lookup value of the wrong format, such as a forged page cursor.
        error = ValidationError(error.messages)
    if isinstance(error, ValidationError):
        return render_validation_error(error)
    if isinstance(error, Http404):
        error = NotFound(str(error))
    if isinstance(error, UnreadablePostError):
        error = ParseError("connection closed before the request body was complete")
    if isinstance(error, DATABASE_ERRORS + STORAGE_ERRORS):
        return render_dependency_error(error)

    response = exception_handler(error, context)
    if response is not None and isinstance(error, APIException):
        response.data = {"code": error.get_codes(), "message": escape_surrogates(str(error.detail))}
    return response


def render_dependency_error(error: Exception) -> Response:
    dependency_name = "database" if isinstance(error, DATABASE_ERRORS) else "file storage"
    message = f"{dependency_name} is unavailable"
    # One line and no traceback, because an outage fails every request.
    logger.error("%s: %s: %s", message, type(error).__name__, str(error).partition("\n")[0])
    return Response(
        {"code": "service_unavailable", "message": message},
        status=status.HTTP_503_SERVICE_UNAVAILABLE,
        headers={"Retry-After": str(RETRY_AFTER_SECONDS)},
    )


def build_error_body(error: FairdayError) -> dict[str, Any]:
    detail = {"code": error.code, "message": escape_surrogates(error.message)}
    return {**detail, "fields": {error.field_name: [detail]}} if error.field_name else detail


def render_domain_error(error: FairdayError) -> Response:
    headers = {"WWW-Authenticate": "Bearer"} if isinstance(error, AuthenticationError) else None
    return Response(build_error_body(error), status=error.status_code, headers=headers)


def render_validation_error(error: ValidationError) -> Response:
    fields: dict[str, list[dict[str, str]]] = {}
    messages = []
    for field_path, detail in flatten_error_details(error.detail):
        message = escape_surrogates(detail)
        fields.setdefault(field_path, []).append({"code": str(detail.code), "message": message})
        messages.append(f"{field_path}: {message}")
    body = {"code": "invalid_input", "message": " ".join(messages), "fields": fields}
    return Response(body, status=error.status_code)


def flatten_error_details(
    details: Any, path: tuple[str, ...] = ()
) -> Iterator[tuple[str, ErrorDetail]]:
    """Yield each leaf of DRF's nested `details` with its dotted path, such as "2.booth_code"."""
    if isinstance(details, ErrorDetail):
        yield ".".join(path) or "non_field_errors", details
    elif isinstance(details, dict):
        for key, child in details.items():
            yield from flatten_error_details(child, (*path, escape_surrogates(str(key))))
    else:
        for index, child in enumerate(details):
            child_path = path if isinstance(child, ErrorDetail) else (*path, str(index))
            yield from flatten_error_details(child, child_path)


def escape_surrogates(text: str) -> str:
    """Make `text` encodable as UTF-8. A message can quote input that holds a lone surrogate."""
    return text.encode(errors="backslashreplace").decode()


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "bad_request", "message": "request is malformed"}, status=400)


def handle_unknown_path(request: HttpRequest, exception: Exception) -> JsonResponse:
    message = f"no endpoint matches path {request.path!r}"
    return JsonResponse({"code": "not_found", "message": message}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "message": "internal server error"}, status=500)
