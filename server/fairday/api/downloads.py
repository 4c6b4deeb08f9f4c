from typing import TypeVar

from django.http import HttpResponseBase
from django.utils.http import content_disposition_header

from fairday.file_names import sanitize_file_name

ResponseT = TypeVar("ResponseT", bound=HttpResponseBase)


def mark_as_download(response: ResponseT, file_name: str) -> ResponseT:
    """Make `response` an attachment named `file_name` that no cache stores."""
    disposition = content_disposition_header(True, sanitize_file_name(file_name))
    response["Content-Disposition"] = str(disposition)
    response["Cache-Control"] = "private, no-store"
    return response
