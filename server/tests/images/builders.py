from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def encode_picture(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_picture(size=(200, 100), image_format="PNG", **options):
    return encode_picture(Image.new("RGB", size, "red"), image_format, **options)


def upload_picture(client, path, content):
    return client.put(path, {"file": SimpleUploadedFile("picture.png", content)}, "multipart")


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).content))
