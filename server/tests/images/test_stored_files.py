import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction

from fairday.services.stored_files import delete_file_on_commit

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def file_name():
    return default_storage.save("images/old.webp", ContentFile(b"content"))


@pytest.mark.parametrize("is_rolled_back", [False, True])
def test_file_remains_only_after_a_rollback(file_name, is_rolled_back):
    with transaction.atomic():
        delete_file_on_commit(file_name)
        transaction.set_rollback(is_rolled_back)

    assert default_storage.exists(file_name) == is_rolled_back


def test_storage_failure_is_logged_instead_of_raised(file_name, caplog):
    with transaction.atomic():
        # The storage cannot delete a directory that holds a file.
        delete_file_on_commit("images")

    assert [record.levelname for record in caplog.records] == ["ERROR"]


def test_empty_file_name_is_ignored(caplog):
    delete_file_on_commit("")

    assert caplog.records == []
