from io import BytesIO
from uuid import uuid4

from django.core.files.storage import default_storage
from PIL import Image

from fairday.services.images import get_image_file_name


def save_image(image: Image.Image) -> str:
    """Store `image` where uploaded images are served from, and return its file name."""
    output = BytesIO()
    # Under lossless compression, `quality` and `method` only trade file size for speed.
    image.save(output, "WEBP", lossless=True, quality=20, method=1)
    return default_storage.save(get_image_file_name(uuid4()), output)
