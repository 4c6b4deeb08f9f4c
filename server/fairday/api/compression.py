from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.middleware.gzip import GZipMiddleware
from django.utils.cache import has_vary_header

# A smaller body fits in one packet uncompressed.
MIN_COMPRESSED_BYTES = 1024


class JsonGZipMiddleware(GZipMiddleware):
    """Compresses large JSON responses to GET.

    BREACH does not apply: tokens are returned only by POST, and without cookies another site
    cannot make a browser send an authenticated request.
    """

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        if request.method == "GET" and is_compressible(response):
            return super().process_response(request, response)
        return response


def is_compressible(response: HttpResponseBase) -> bool:
    return (
        isinstance(response, HttpResponse)
        and response.get("Content-Type") == "application/json"
        and len(response.content) >= MIN_COMPRESSED_BYTES
        # A view that sets this header has chosen the encoding itself.
        and not has_vary_header(response, "Accept-Encoding")
    )
