import errno

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import FileSystemStorage

from tests.accounts.helpers import download_resume, list_stored_files, upload_resume
from tests.factories import PDF_BYTES, build_pdf
from tests.responses import get_outcome

# Files are deleted after the commit, so these tests need real commits.
pytestmark = pytest.mark.django_db(transaction=True)

NEW_PDF_BYTES = build_pdf(page_count=2)


class FullDiskStorage(FileSystemStorage):
    def _save(self, name, content):
        super()._save(name, ContentFile(content.read(10)))
        raise OSError(errno.ENOSPC, "No space left on device")


class UndeletableStorage(FileSystemStorage):
    def delete(self, name):
        raise OSError(errno.EACCES, "Permission denied")


def use_storage(settings, storage_class):
    settings.STORAGES = {"default": {"BACKEND": f"{__name__}.{storage_class.__name__}"}}


def read_stored_files(media_root):
    return [path.read_bytes() for path in list_stored_files(media_root)]


def test_existing_booking_shares_the_new_file(student_client, recruiter_client, booking):
    resume = upload_resume(student_client, NEW_PDF_BYTES).json()

    assert resume["id"] == str(booking.resume_id)
    assert download_resume(recruiter_client, booking.resume_id).content == NEW_PDF_BYTES


def test_previous_file_is_deleted(student_client, media_root):
    upload_resume(student_client, NEW_PDF_BYTES)

    assert read_stored_files(media_root) == [NEW_PDF_BYTES]


def test_refused_file_leaves_the_previous_resume(student, student_client):
    upload_resume(student_client, b"Plain text")

    assert download_resume(student_client, student.resume.id).content == PDF_BYTES


def test_storage_failure_leaves_the_previous_resume(student_client, settings):
    previous_resume = student_client.get("/me").json()["resume"]
    use_storage(settings, FullDiskStorage)

    response = upload_resume(student_client, NEW_PDF_BYTES, part_name="new.pdf")

    assert get_outcome(response) == (503, "service_unavailable")
    assert student_client.get("/me").json()["resume"] == previous_resume
    assert download_resume(student_client, previous_resume["id"]).content == PDF_BYTES


def test_storage_failure_leaves_no_partial_file(student_client, settings, media_root):
    use_storage(settings, FullDiskStorage)

    upload_resume(student_client, NEW_PDF_BYTES)

    assert read_stored_files(media_root) == [PDF_BYTES]


def test_replacement_succeeds_when_the_previous_file_cannot_be_deleted(student_client, settings):
    use_storage(settings, UndeletableStorage)

    resume = upload_resume(student_client, NEW_PDF_BYTES).json()

    assert download_resume(student_client, resume["id"]).content == NEW_PDF_BYTES
