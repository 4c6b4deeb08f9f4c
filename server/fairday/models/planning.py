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

    class Meta:
        abstract = True


class Favorite(SyncedRecord):
    visit_order = models.PositiveIntegerField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "fair_employer"], name="favorite_unique")
        ]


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
