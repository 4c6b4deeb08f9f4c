"""Re-encodes an uploaded picture as an upright sRGB WebP image without metadata."""

import struct
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO

from django.core.files import File
from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError

from fairday.errors import InvalidInputError, TooLargeError
from fairday.limits import MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS

ACCEPTED_FORMATS = ("PNG", "JPEG", "WEBP")
# JPEG's own limit. Pillow allocates memory per row, so the pixel count alone does not bound it.
MAX_SOURCE_SIDE = 65_535
# `ImageOps.exif_transpose` also rewrites the EXIF block, and raises on any malformed tag in it.
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
AXIS_SWAPPING_ORIENTATIONS = (5, 6, 7, 8)
WEBP_QUALITY = 90


@dataclass(frozen=True)
class EncodedImage:
    """`source_width` and `source_height` describe the upright upload, before downscaling."""

    webp_bytes: bytes
    source_width: int
    source_height: int


def encode_image(file: File[bytes], *, max_side: int, background: str | None) -> EncodedImage:
    """Fit `file` into `max_side` pixels. A `background` color replaces its transparency."""
    if file.size > MAX_IMAGE_BYTES:
        message = f"file must be at most {MAX_IMAGE_BYTES} bytes, got {file.size}"
        raise TooLargeError("image_too_large", message, field_name="file")

    try:
        image, source_size = decode_image(file, max_side)
    except Image.DecompressionBombError as error:
        raise TooLargeError("image_too_many_pixels", str(error), field_name="file") from error
    except UnidentifiedImageError as error:
        message = f"file must be an image in one of the formats {ACCEPTED_FORMATS}"
        raise InvalidInputError("image_format_unsupported", message, field_name="file") from error
    # Pillow's PNG decoder reports a corrupt chunk as a SyntaxError.
    except (OSError, SyntaxError, ValueError) as error:
        message = f"file is a truncated or corrupt image: {error}"
        raise InvalidInputError("image_corrupt", message, field_name="file") from error

    if background and image.mode == "RGBA":
        image = Image.composite(image, Image.new("RGB", image.size, background), mask=image)
    output = BytesIO()
    # The WebP encoder writes only the metadata that is passed to it.
    image.save(output, "WEBP", quality=WEBP_QUALITY)
    return EncodedImage(output.getvalue(), *source_size)


def decode_image(file: File[bytes], max_side: int) -> tuple[Image.Image, tuple[int, int]]:
    """Return the upright, downscaled RGB or RGBA image, and its upright size in `file`."""
    # A full-size copy takes up to 200 MB, so each step rebinds `image` to free the previous one.
    image: Image.Image = Image.open(file, formats=ACCEPTED_FORMATS)
    width, height = image.size
    validate_dimensions(width, height)

    scale = min(1, max_side / max(width, height))
    target_width, target_height = max(1, round(width * scale)), max(1, round(height * scale))
    # Lets the JPEG decoder skip the resolution that downscaling would discard.
    image.draft(None, (target_width, target_height))
    image.load()
    orientation = read_orientation(image)

    image = convert_for_resampling(image)
    # A single `resize` also premultiplies alpha and scales each axis, but keeps all those copies.
    if image.mode == "RGBA":
        image = image.convert("RGBa")
    for size in ((target_width, image.height), (target_width, target_height)):
        image = image.resize(size, Image.Resampling.LANCZOS, reducing_gap=3)
    if image.mode == "RGBa":
        image = image.convert("RGBA")

    if orientation in TRANSPOSE_BY_ORIENTATION:
        image = image.transpose(TRANSPOSE_BY_ORIENTATION[orientation])
    if orientation in AXIS_SWAPPING_ORIENTATIONS:
        width, height = height, width
    return convert_to_srgb(image), (width, height)


def validate_dimensions(width: int, height: int) -> None:
    if width * height > MAX_IMAGE_PIXELS or max(width, height) > MAX_SOURCE_SIDE:
        raise Image.DecompressionBombError(
            f"file must have at most {MAX_IMAGE_PIXELS} pixels and {MAX_SOURCE_SIDE} per side, "
            f"got {width} x {height}"
        )


def read_orientation(image: Image.Image) -> int | None:
    """Return the EXIF orientation, or None if it is absent or malformed."""
    with suppress(IndexError, SyntaxError, struct.error):
        return image.getexif().get(ExifTags.Base.Orientation)
    return None


def convert_for_resampling(image: Image.Image) -> Image.Image:
    """Return `image` with 8 bits per channel, no palette, and any transparency as alpha."""
    if image.mode == "I;16":
        # `convert` clips 16-bit values instead of scaling them.
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data and image.mode != "RGBA":
        return image.convert("RGBA")
    if image.mode in ("1", "P"):
        return image.convert("RGB")
    return image


def convert_to_srgb(image: Image.Image) -> Image.Image:
    output_mode = "RGBA" if image.mode == "RGBA" else "RGB"
    if icc_profile := image.info.get("icc_profile"):
        # Image viewers also ignore a profile that is corrupt or does not match the color mode.
        with suppress(ImageCms.PyCMSError):
            transform = ImageCms.buildTransform(
                BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, output_mode
            )
            return transform.apply(image)
    return image.convert(output_mode)
