from uuid import UUID

import pytest
from channels.testing import HttpCommunicator

from config.asgi import application
from fairday import limits
from fairday.api.body_limits.middleware import MULTIPART_OVERHEAD_BYTES

RECORD_ID = UUID(int=1)
UPLOAD_ENDPOINTS = [
    ("/me/resume", limits.MAX_RESUME_BYTES, "resume_too_large"),
    (f"/fairs/{RECORD_ID}/floor-plan", limits.MAX_IMAGE_BYTES, "image_too_large"),
    (f"/employers/{RECORD_ID}/logo", limits.MAX_IMAGE_BYTES, "image_too_large"),
    (f"/fairs/{RECORD_ID}/employers/import", limits.MAX_SPREADSHEET_BYTES, "spreadsheet_too_large"),
]


@pytest.mark.parametrize(("path", "max_file_bytes", "error_code"), UPLOAD_ENDPOINTS)
def test_upload_is_refused_only_past_its_own_limit(guest_client, path, max_file_bytes, error_code):
    max_bytes = max_file_bytes + MULTIPART_OVERHEAD_BYTES

    error_codes = [
        guest_client.post(path, CONTENT_LENGTH=str(content_length)).json()["code"]
        for content_length in (max_bytes, max_bytes + 1)
    ]

    assert error_codes == ["not_authenticated", error_code]


def test_multipart_content_type_does_not_raise_the_json_limit(guest_client):
    body = {"email": "x" * limits.MAX_JSON_BYTES}

    response = guest_client.post("/auth/signin", body, format="multipart")

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_final_chunk_past_the_limit_answers_413_on_asgi(transactional_db):
    body = b" " * (limits.MAX_JSON_BYTES + 1)
    communicator = HttpCommunicator(application, "POST", "/auth/signin", body)

    response = await communicator.get_response(timeout=10)
    await communicator.wait()

    assert response["status"] == 413
