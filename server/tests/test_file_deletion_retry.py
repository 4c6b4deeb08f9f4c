import pytest
from django.core.files.storage import FileSystemStorage, default_storage
from django.test import override_settings

from fairday.models.stored_files import PendingFileDeletion
from fairday.tasks import retry_file_deletions


class UndeletableStorage(FileSystemStorage):
    def delete(self, name):
        raise OSError(f"cannot delete {name!r}")


def simulate_storage_outage():
    return override_settings(STORAGES={"default": {"BACKEND": f"{__name__}.UndeletableStorage"}})


@pytest.fixture
def remaining_file_name(student, student_client, django_capture_on_commit_callbacks):
    """The file of a résumé that was deleted during a storage outage."""
    file_name = student.resume.file.name
    with simulate_storage_outage(), django_capture_on_commit_callbacks(execute=True):
        student_client.delete("/me/resume")
    assert default_storage.exists(file_name)
    return file_name


def test_retry_deletes_the_file_after_the_outage(remaining_file_name):
    retry_file_deletions()

    assert not default_storage.exists(remaining_file_name)


def test_successful_retry_is_not_repeated(remaining_file_name):
    retry_file_deletions()

    assert not PendingFileDeletion.objects.exists()


def test_failed_retry_stays_pending(remaining_file_name):
    with simulate_storage_outage():
        retry_file_deletions()

    assert PendingFileDeletion.objects.get().file_name == remaining_file_name
