import struct
import zlib

import pytest

from fairday.limits import MAX_IMAGE_BYTES
from tests.factories import PDF_BYTES
from tests.fairs.helpers import get_invalid_field_names
from tests.images.builders import build_picture
from tests.responses import get_outcome


def build_png_with_declared_size(width, height):
    """Return a PNG that cannot be decoded, so only its header can cause a size refusal."""
    png = build_picture()
    header_chunk = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + png[33:]


@pytest.fixture(params=["upload_plan", "upload_logo"])
def upload_image(request):
    return request.getfixturevalue(request.param)


def test_file_at_the_byte_limit_is_accepted(db, upload_image):
    assert upload_image(build_picture().ljust(MAX_IMAGE_BYTES)).status_code == 200


def test_file_over_the_byte_limit_is_refused(db, upload_image):
    response = upload_image(build_picture().ljust(MAX_IMAGE_BYTES + 1))

    assert get_outcome(response) == (413, "image_too_large")


@pytest.mark.parametrize("size", [(10_000, 5001), (60_000, 60_000), (1, 40_000_000)])
def test_too_many_pixels_are_refused_before_decoding(upload_plan, size):
    response = upload_plan(build_png_with_declared_size(*size))

    assert get_outcome(response) == (413, "image_too_many_pixels")


@pytest.mark.parametrize(
    "content", [PDF_BYTES, b"<svg/>", build_picture(image_format="GIF")], ids=["pdf", "svg", "gif"]
)
def test_other_format_is_refused_despite_its_file_name(upload_plan, content):
    assert get_outcome(upload_plan(content)) == (400, "image_format_unsupported")


@pytest.mark.parametrize("image_format", ["PNG", "JPEG", "WEBP"])
def test_truncated_picture_is_refused(upload_plan, image_format):
    content = build_picture((800, 800), image_format)

    assert get_outcome(upload_plan(content[: len(content) // 2])) == (400, "image_corrupt")


def test_empty_file_is_refused(upload_plan):
    assert get_invalid_field_names(upload_plan(b"")) == ["file"]


def test_refused_replacement_keeps_the_plan(upload_plan, download_plan):
    upload_plan(build_picture((200, 100)))

    upload_plan(PDF_BYTES)

    assert download_plan().size == (200, 100)
