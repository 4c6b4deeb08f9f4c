import gzip

import pytest
from django.http import HttpResponse, JsonResponse

from fairday.api.compression import JsonGZipMiddleware
from tests.factories import SchoolFactory

GZIP_HEADERS = {"Accept-Encoding": "gzip"}
LONG_TEXT = "text " * 1000


def test_large_list_is_compressed(guest_client):
    SchoolFactory.create_batch(30)

    response = guest_client.get("/schools", headers=GZIP_HEADERS)

    assert gzip.decompress(response.content) == guest_client.get("/schools").content


@pytest.mark.parametrize(
    ("method", "response"),
    [
        ("GET", JsonResponse({"text": "text " * 100})),
        ("GET", HttpResponse(LONG_TEXT, content_type="application/pdf")),
        ("GET", JsonResponse({"text": LONG_TEXT}, headers={"Vary": "Accept-Encoding"})),
        ("POST", JsonResponse({"token": LONG_TEXT})),
    ],
    ids=["small", "not JSON", "negotiated by the view", "may hold a token"],
)
def test_other_responses_are_not_compressed(rf, method, response):
    middleware = JsonGZipMiddleware(lambda request: response)

    assert "Content-Encoding" not in middleware(rf.generic(method, "/", headers=GZIP_HEADERS))
