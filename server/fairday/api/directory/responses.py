"""The cached directory as a conditional HTTP response."""

import re
from uuid import UUID

from django.http import HttpRequest, HttpResponse, HttpResponseNotModified
from django.utils.http import parse_etags

from fairday.api.directory.serializers import DirectoryEntrySerializer
from fairday.api.json_renderer import CamelCaseRenderer
from fairday.selectors.directory import get_directory_entries, get_directory_version
from fairday.services.directory_cache import get_rendered_directory

# Matches "gzip" unless its weight is zero, as in "gzip;q=0".
ACCEPTS_GZIP_PATTERN = re.compile(r"\bgzip\b(?!\s*;\s*q=0\.?0*\s*(,|$))", re.IGNORECASE)


def render_directory(fair_id: UUID) -> bytes:
    serializer = DirectoryEntrySerializer(get_directory_entries(fair_id), many=True)
    return CamelCaseRenderer().render(serializer.data)


def build_directory_response(request: HttpRequest, fair_id: UUID) -> HttpResponse:
    version = get_directory_version(fair_id)
    entity_tag = f'"{version.revision}-{version.updated_at.timestamp()}"'
    # The tag is weak because the gzip and identity bodies share it.
    headers = {"ETag": f"W/{entity_tag}", "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}

    client_etags = parse_etags(request.META.get("HTTP_IF_NONE_MATCH", ""))
    if any(etag.removeprefix("W/") in (entity_tag, "*") for etag in client_etags):
        return HttpResponseNotModified(headers=headers)

    directory = get_rendered_directory(version=version, render=render_directory)
    if ACCEPTS_GZIP_PATTERN.search(request.META.get("HTTP_ACCEPT_ENCODING", "")):
        headers["Content-Encoding"] = "gzip"
        body = directory.gzip_body
    else:
        body = directory.identity_body
    headers["Content-Length"] = str(len(body))
    return HttpResponse(body, content_type="application/json", headers=headers)
