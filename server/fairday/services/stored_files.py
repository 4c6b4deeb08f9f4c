from django.core.files.storage import default_storage
from django.db import transaction


def delete_file_on_commit(file_name: str) -> None:
    """Delete `file_name` from storage after the current transaction commits.

    A storage failure is only logged: the committed change must still be reported as a success.
    """
    if file_name:
        transaction.on_commit(lambda: default_storage.delete(file_name), robust=True)
