import logging

from django.core.files.storage import default_storage
from django.db import transaction

from fairday.models.stored_files import PendingFileDeletion

logger = logging.getLogger(__name__)


def delete_file_on_commit(file_name: str) -> None:
    """Delete `file_name` from storage after the current transaction commits.

    A failure does not fail the committed change; `retry_file_deletions` repeats the deletion.
    """
    if file_name:
        deletion = PendingFileDeletion.objects.create(file_name=file_name)
        transaction.on_commit(lambda: try_delete_file(deletion), robust=True)


def retry_file_deletions() -> None:
    for deletion in PendingFileDeletion.objects.all():
        try_delete_file(deletion)


def try_delete_file(deletion: PendingFileDeletion) -> None:
    try:
        default_storage.delete(deletion.file_name)
    # Each storage backend raises its own exception types.
    except Exception:
        logger.exception("deleting file %r failed", deletion.file_name)
    else:
        deletion.delete()
