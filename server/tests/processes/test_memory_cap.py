"""Small uploads that would expand far beyond the launched servers' memory cap."""

from PIL import Image

from fairday.services.tokens import issue_token
from tests.images.builders import encode_picture
from tests.processes.clients import upload_file


def test_picture_with_too_many_pixels_is_refused(address, counselor, fair):
    content = encode_picture(Image.new("1", (10_000, 10_000)))
    path = f"/fairs/{fair.id}/floor-plan"

    status, body = upload_file(address, "PUT", path, token=issue_token(counselor), content=content)

    assert (status, body["code"]) == (413, "image_too_many_pixels")


def test_spreadsheet_with_too_many_rows_is_refused(address, counselor, fair):
    content = b"Name\n" + b"A\n" * 5_000_000
    path = f"/fairs/{fair.id}/employers/import"

    status, body = upload_file(address, "POST", path, token=issue_token(counselor), content=content)

    assert (status, body["code"]) == (413, "too_many_rows")
