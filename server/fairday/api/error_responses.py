"""Renders every failure as `{code, message, fields?}`."""

from collections.abc import Iterator
from typing import Any

from django.http import Http404, HttpRequest, JsonResponse
from rest_framework.exceptions import APIException, ErrorDetail, NotFound, ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler

from fairday.errors import AuthenticationError, FairdayError


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, FairdayError):
        return render_domain_error(error)
    if isinstance(error, ValidationError):
        return render_validation_error(error)
    if isinstance(error, Http404):
        error = NotFound(str(error))

    response = exception_handler(error, context)
    if response is not None and isinstance(error, APIException):
        response.data = {"code": error.get_codes(), "message": str(error.detail)}
    return response


def render_domain_error(error: FairdayError) -> Response:
    detail = {"code": error.code, "message": error.message}
    body = {**detail, "fields": {error.field_name: [detail]}} if error.field_name else detail
    headers = {"WWW-Authenticate": "Bearer"} if isinstance(error, AuthenticationError) else None
    return Response(body, status=error.status_code, headers=headers)


def render_validation_error(error: ValidationError) -> Response:
    fields: dict[str, list[dict[str, str]]] = {}
    messages = []
    for field_path, detail in flatten_error_details(error.detail):
        fields.setdefault(field_path, []).append({"code": str(detail.code), "message": detail})
        messages.append(f"{field_path}: {detail}")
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
            yield from flatten_error_details(child, (*path, str(key)))
    else:
        for index, child in enumerate(details):
            child_path = path if isinstance(child, ErrorDetail) else (*path, str(index))
            yield from flatten_error_details(child, child_path)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "bad_request", "message": "request is malformed"}, status=400)


def handle_unknown_path(request: HttpRequest, exception: Exception) -> JsonResponse:
    message = f"no endpoint matches path {request.path!r}"
    return JsonResponse({"code": "not_found", "message": message}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "message": "internal server error"}, status=500)
