from PIL import Image

from tests.factories import FairEmployerFactory
from tests.images.builders import build_picture, download_image, encode_picture


def test_logo_reaches_every_cached_directory(guest_client, upload_logo, fair, employer):
    other_fair = FairEmployerFactory(fair__school=fair.school, employer=employer).fair
    paths = [f"/fairs/{fair.id}/employers", f"/fairs/{other_fair.id}/employers"]
    for path in paths:
        guest_client.get(path)

    logo_url = upload_logo(build_picture()).json()["logoUrl"]

    assert logo_url.startswith("/images/")
    assert [guest_client.get(path).json()[0]["logoUrl"] for path in paths] == [logo_url, logo_url]


def test_large_logo_is_downscaled(guest_client, upload_logo):
    logo_url = upload_logo(build_picture((2048, 1024))).json()["logoUrl"]

    assert download_image(guest_client, logo_url).size == (512, 256)


def test_logo_keeps_its_transparency(guest_client, upload_logo):
    logo_url = upload_logo(encode_picture(Image.new("RGBA", (64, 64)))).json()["logoUrl"]

    assert download_image(guest_client, logo_url).getchannel("A").getextrema() == (0, 0)


def test_replacement_deletes_the_old_logo(
    guest_client, upload_logo, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        urls = [upload_logo(build_picture()).json()["logoUrl"] for _ in range(2)]

    assert [guest_client.get(url).status_code for url in urls] == [404, 200]
