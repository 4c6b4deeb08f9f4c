from pathlib import PurePosixPath
from uuid import uuid4

import pytest

from tests.images.builders import build_picture
from tests.responses import get_outcome


def test_image_is_public_and_immutable(guest_client, upload_plan):
    response = guest_client.get(upload_plan(build_picture()).json()["floorPlanUrl"])

    assert response["Content-Type"] == "image/webp"
    assert response["Cache-Control"] == "public, max-age=31536000, immutable"


def test_image_is_served_from_a_storage_without_files(settings, upload_plan, download_plan):
    settings.STORAGES = {"default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}

    upload_plan(build_picture((200, 100)))

    assert download_plan().size == (200, 100)


def test_unknown_image_is_not_found(guest_client):
    assert get_outcome(guest_client.get(f"/images/{uuid4()}.webp")) == (404, "not_found")


@pytest.mark.parametrize(
    "url_template",
    [
        "/{path}",
        "/images/{path.name}",
        "/images/{path.stem}.webp",
        "/images/../{path}",
        "/images/..%2Fresumes%2F{path.name}",
    ],
)
def test_no_image_url_serves_a_resume(student_client, student, url_template):
    url = url_template.format(path=PurePosixPath(student.resume.file.name))

    assert student_client.get(url).status_code == 404
