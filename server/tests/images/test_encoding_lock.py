import pytest
from django.core.files.base import ContentFile
from django.db import transaction

from fairday.services.images import encode_image_exclusively
from tests.concurrency import is_blocking_another_transaction
from tests.images.builders import build_picture
from tests.notifications.helpers import start_in_thread
from tests.polling import wait_until


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("fixture_name", ["upload_plan", "upload_logo"])
def test_upload_waits_while_another_image_is_encoded(request, fixture_name):
    upload_image = request.getfixturevalue(fixture_name)

    # The enclosing transaction keeps the lock after the encoding has ended.
    with transaction.atomic():
        encode_image_exclusively(ContentFile(build_picture()), max_side=1, background=None)
        response_future = start_in_thread(lambda: upload_image(build_picture()))
        wait_until(is_blocking_another_transaction)

    assert response_future.result().status_code == 200
