from uuid import UUID

from django.db import models

from fairday.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from fairday.models.accounts import User
from fairday.models.base import UUIDModel
from fairday.models.fairs import FairEmployer


class SyncedRecord(UUIDModel):
    """A record that devices merge by last write. `deleted` is its tombstone."""

    user = models.ForeignKey(User, models.CASCADE, related_name="%(class)ss")
    fair_employer = models.ForeignKey(FairEmployer, models.PROTECT, related_name="%(class)ss")
    deleted = models.BooleanField(default=False)
    updated_at = models.DateTimeField()
    # The furthest future time that a device sent as `updated_at`. A retry of that write repeats
    # the value, and would otherwise be clamped to a later time and replace the edits made since.
    claimed_future_time = models.DateTimeField(null=True)

    class Meta:
        abstract = True

    @property
    def sync_key(self) -> UUID:
        """The value that is equal for all versions of one record of one user."""
        return self.id


class Favorite(SyncedRecord):
    visit_order = models.PositiveIntegerField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "fair_employer"], name="favorite_unique")
        ]

    @property
    def sync_key(self) -> UUID:
        return self.fair_employer_id


class Note(SyncedRecord):
    text = models.TextField(max_length=MAX_NOTE_LENGTH, blank=True)
    follow_up_done = models.BooleanField(default=False)


class TipSection(models.TextChoices):
    APPEARANCE = "appearance"
    SPEECH = "speech"
    APPROACH = "approach"


class TipArticle(UUIDModel):
    section = models.CharField(max_length=16, choices=TipSection.choices)
    title = models.CharField(max_length=MAX_NAME_LENGTH)
    body = models.TextField()
    order = models.PositiveSmallIntegerField()
