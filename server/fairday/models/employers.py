from django.contrib.postgres.fields import ArrayField
from django.db import models

from fairday.limits import MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, MAX_URL_LENGTH
from fairday.models.accounts import School
from fairday.models.base import UUIDModel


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
