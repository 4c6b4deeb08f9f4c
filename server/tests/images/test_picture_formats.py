from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from tests.images.builders import build_picture, encode_picture

SIZE = (200, 100)
RED = (255, 0, 0)
GRAY = (128, 128, 128)
WHITE = (255, 255, 255)


def approximate_color(color):
    return pytest.approx(color, abs=4)


def build_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Artist] = "Private Name"
    return exif.tobytes()


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "options", "expected"),
    [
        ("PNG", "RGB", RED, {}, RED),
        ("PNG", "P", RED, {}, RED),
        ("PNG", "1", 1, {}, WHITE),
        ("PNG", "L", 128, {}, GRAY),
        ("PNG", "I;16", 128 * 257, {}, GRAY),
        ("JPEG", "RGB", RED, {"progressive": True}, RED),
        ("JPEG", "RGB", RED, {"icc_profile": b"corrupt"}, RED),
        ("JPEG", "L", 128, {}, GRAY),
        ("JPEG", "CMYK", (0, 255, 255, 0), {}, RED),
        ("WEBP", "RGB", RED, {}, RED),
    ],
)
def test_color_survives_every_mode(
    upload_plan, download_plan, image_format, mode, color, options, expected
):
    upload_plan(encode_picture(Image.new(mode, SIZE, color), image_format, **options))

    assert download_plan().getpixel((5, 5)) == approximate_color(expected)


@pytest.mark.parametrize(
    ("mode", "options"),
    [("RGBA", {}), ("LA", {}), ("P", {"transparency": 0}), ("RGB", {"transparency": (0, 0, 0)})],
)
def test_transparent_plan_gets_a_white_background(upload_plan, download_plan, mode, options):
    upload_plan(encode_picture(Image.new(mode, SIZE), **options))

    assert download_plan().getpixel((5, 5)) == approximate_color(WHITE)


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "MPO"])
def test_first_of_several_frames_is_stored(upload_plan, download_plan, image_format):
    second_frame = Image.new("RGB", SIZE, "blue")

    upload_plan(build_picture(SIZE, image_format, save_all=True, append_images=[second_frame]))

    assert download_plan().getpixel((5, 5)) == approximate_color(RED)


def test_color_profile_is_applied(upload_plan, download_plan):
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    red_and_blue_swapped = (
        srgb_profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    )

    upload_plan(build_picture(icc_profile=red_and_blue_swapped))

    assert download_plan().getpixel((5, 5)) == approximate_color((0, 0, 255))


@pytest.mark.parametrize("orientation", range(1, 9))
def test_photo_is_stored_upright(upload_plan, download_plan, orientation):
    photo = Image.new("RGB", SIZE)
    photo.paste(WHITE, (0, 0, 64, 32))
    content = encode_picture(photo, "JPEG", exif=build_exif(orientation))

    upload_plan(content)

    stored_box, expected_box = (
        image.convert("1", dither=Image.Dither.NONE).getbbox()
        for image in (download_plan(), ImageOps.exif_transpose(Image.open(BytesIO(content))))
    )
    assert stored_box == expected_box


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_plan_size_is_that_of_the_upright_picture(upload_plan, image_format):
    fair = upload_plan(build_picture((200, 100), image_format, exif=build_exif(6))).json()

    assert (fair["planWidth"], fair["planHeight"]) == (100, 200)


def test_photo_with_a_mistyped_exif_tag_is_still_rotated(upload_plan):
    artist_tag = ExifTags.Base.Artist.to_bytes(2)
    exif = build_exif(6).replace(artist_tag, ExifTags.Base.XResolution.to_bytes(2))

    assert upload_plan(build_picture((200, 100), "JPEG", exif=exif)).json()["planWidth"] == 100


def test_unreadable_exif_block_is_ignored(upload_plan):
    assert upload_plan(build_picture(exif=b"Exif\0\0unreadable")).status_code == 200


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_metadata_is_removed(guest_client, upload_plan, image_format):
    content = build_picture(SIZE, image_format, exif=build_exif(1), xmp=b"Private Place")

    url = upload_plan(content).json()["floorPlanUrl"]

    assert b"Private" in content
    assert b"Private" not in guest_client.get(url).content
