from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import HashIndex
from django.db import models

from fairday.limits import MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, MAX_URL_LENGTH
from fairday.models.accounts import School
from fairday.models.base import UUIDModel
from fairday.normalization import normalize_spelling


def normalize_employer_name(name: str) -> str:
    """Return the key under which two spellings of `name` are the same employer."""
    # Names made only of punctuation would otherwise all share the empty key.
    return normalize_spelling(name) or name.strip()


class NormalizedNameField(models.TextField[str, str]):
    """Derives its value from `name` on `save` and, unlike a `save` override, on `bulk_create`."""

    def pre_save(self, model_instance: Any, add: bool) -> str:
        return normalize_employer_name(model_instance.name)


class PositionType(models.TextChoices):
    FULL_TIME = "fulltime"
    INTERNSHIP = "internship"
    COOP = "coop"
    PART_TIME = "parttime"


class Employer(UUIDModel):
    # Ownership by one school keeps another school's counselor from inviting a recruiter who
    # could then read the résumés shared at this school's fairs.
    school = models.ForeignKey(School, models.PROTECT, related_name="employers")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    # Only for lookups. List it in `update_fields` together with `name`.
    normalized_name = NormalizedNameField(default="")
    # The name and division cells of the last import; blank for an employer added by hand. They
    # let a later import find the employer after `name` was edited or gained a division.
    imported_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True, default="")
    imported_division = models.CharField(max_length=MAX_NAME_LENGTH, blank=True, default="")
    logo = models.FileField(upload_to="images", blank=True)
    description = models.TextField(max_length=MAX_DESCRIPTION_LENGTH, blank=True)
    industries = ArrayField(models.CharField(max_length=MAX_NAME_LENGTH), default=list, blank=True)
    position_types = ArrayField(
        models.CharField(max_length=16, choices=PositionType.choices), default=list, blank=True
    )
    # An empty list means that the employer is open to all majors.
    majors = ArrayField(models.CharField(max_length=MAX_NAME_LENGTH), default=list, blank=True)
    job_titles = ArrayField(models.CharField(max_length=MAX_NAME_LENGTH), default=list, blank=True)
    sponsors_visa = models.BooleanField(default=False)
    accepts_opt_cpt = models.BooleanField(default=False)
    website = models.URLField(max_length=MAX_URL_LENGTH, blank=True)

    class Meta:
        # Normalization can expand a name beyond the size limit of a B-tree entry.
        indexes = [HashIndex(fields=["normalized_name"], name="employer_normalized_name")]
