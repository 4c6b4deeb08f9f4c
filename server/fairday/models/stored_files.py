from django.db import models

from fairday.models.base import UUIDModel


class PendingFileDeletion(UUIDModel):
    """A file that no record references any more. The row exists until the file is deleted."""

    file_name = models.TextField()
