import pytest
from django.core.files.base import ContentFile
from django.utils import timezone

from fairday.errors import NotFoundError
from fairday.models.fairs import FairEmployer
from fairday.services.images import replace_floor_plan
from tests.factories import FairEmployerFactory, FairFactory
from tests.images.builders import build_picture


def get_stored_rectangle():
    return FairEmployer.objects.values_list("x", "y", "w", "h").get()


@pytest.mark.parametrize(
    ("image_format", "uploaded_size", "stored_size"),
    [
        ("PNG", (200, 100), (200, 100)),
        ("PNG", (8192, 100), (4096, 50)),
        ("JPEG", (200, 16384), (50, 4096)),
        ("PNG", (20000, 1), (4096, 1)),
    ],
)
def test_plan_size_is_the_uploaded_size_even_if_the_image_is_downscaled(
    upload_plan, download_plan, image_format, uploaded_size, stored_size
):
    fair = upload_plan(build_picture(uploaded_size, image_format)).json()

    assert (fair["planWidth"], fair["planHeight"]) == uploaded_size
    assert download_plan().size == stored_size


def test_first_plan_keeps_imported_rectangles(upload_plan, fair):
    FairEmployerFactory(fair=fair, x=10, y=20, w=30, h=40)

    upload_plan(build_picture())

    assert get_stored_rectangle() == (10, 20, 30, 40)


@pytest.mark.parametrize(
    ("new_size", "expected"),
    [((400, 200), (20, 40, 60, 80)), ((50, 25), (2.5, 5, 7.5, 10)), ((200, 50), (10, 10, 30, 20))],
)
def test_replacement_rescales_booths(upload_plan, fair, new_size, expected):
    upload_plan(build_picture((200, 100)))
    FairEmployerFactory(fair=fair, x=10, y=20, w=30, h=40)

    upload_plan(build_picture(new_size))

    assert get_stored_rectangle() == expected


def test_replacement_leaves_an_unplaced_booth_unplaced(upload_plan, fair_employer):
    upload_plan(build_picture((200, 100)))

    upload_plan(build_picture((400, 200)))

    assert get_stored_rectangle() == (None, None, None, None)


def test_replacement_updates_a_cached_directory(guest_client, upload_plan, fair):
    FairEmployerFactory(fair=fair, x=10, y=20, w=30, h=40)
    upload_plan(build_picture((200, 100)))
    guest_client.get(f"/fairs/{fair.id}/employers")

    upload_plan(build_picture((400, 200)))

    assert guest_client.get(f"/fairs/{fair.id}/employers").json()[0]["x"] == 20


def test_replacement_deletes_the_old_image(
    guest_client, upload_plan, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        urls = [upload_plan(build_picture()).json()["floorPlanUrl"] for _ in range(2)]

    assert [guest_client.get(url).status_code for url in urls] == [404, 200]


def test_fair_deleted_during_the_upload_leaves_no_file(transactional_db, media_root):
    fair = FairFactory(deleted_at=timezone.now())

    with pytest.raises(NotFoundError):
        replace_floor_plan(fair_id=fair.id, file=ContentFile(build_picture()))

    assert list((media_root / "images").iterdir()) == []
