from functools import partial

import pytest

from tests.images.builders import download_image, upload_picture


@pytest.fixture
def upload_plan(counselor_client, fair):
    return partial(upload_picture, counselor_client, f"/fairs/{fair.id}/floor-plan")


@pytest.fixture
def upload_logo(counselor_client, employer):
    return partial(upload_picture, counselor_client, f"/employers/{employer.id}/logo")


@pytest.fixture
def download_plan(guest_client, fair):
    def download_current_plan():
        url = guest_client.get(f"/fairs/{fair.id}").json()["floorPlanUrl"]
        return download_image(guest_client, url)

    return download_current_plan
