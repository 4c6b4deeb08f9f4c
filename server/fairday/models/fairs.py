from django.db import models
from django.utils.timezone import now

from fairday.limits import MAX_BOOTH_CODE_LENGTH, MAX_NAME_LENGTH
from fairday.models.accounts import Recruiter, School
from fairday.models.base import UUIDModel
from fairday.models.employers import Employer


class Fair(UUIDModel):
    school = models.ForeignKey(School, models.PROTECT, related_name="fairs")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    venue = models.CharField(max_length=MAX_NAME_LENGTH)
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField(db_index=True)
    timezone = models.CharField(max_length=64)
    booking_enabled = models.BooleanField(default=False)
    floor_plan = models.FileField(upload_to="images", blank=True)
    plan_width = models.PositiveIntegerField(null=True)
    plan_height = models.PositiveIntegerField(null=True)
    # The cache key of the directory. Bookings do not change it.
    revision = models.PositiveIntegerField(default=1)
    updated_at = models.DateTimeField(default=now)
    deleted_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(ends_at__gt=models.F("starts_at")), name="fair_ends_after_start"
            )
        ]


class FairEmployer(UUIDModel):
    """An employer's participation in one fair. `x`, `y`, `w` and `h` are floor plan pixels."""

    fair = models.ForeignKey(Fair, models.PROTECT, related_name="fair_employers")
    employer = models.ForeignKey(Employer, models.PROTECT, related_name="fair_employers")
    booth_code = models.CharField(max_length=MAX_BOOTH_CODE_LENGTH, blank=True)
    x = models.FloatField(null=True)
    y = models.FloatField(null=True)
    w = models.FloatField(null=True)
    h = models.FloatField(null=True)
    booking_enabled = models.BooleanField(default=True)
    present_recruiters = models.ManyToManyField(Recruiter, related_name="present_fair_employers")
    deleted_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["fair", "employer"], name="fair_employer_unique")
        ]


class DirectorySnapshot(models.Model):
    """The rendered directory of a fair, shared by all server processes."""

    fair = models.OneToOneField(Fair, models.CASCADE, primary_key=True, related_name="+")
    # The `Fair.revision` that `gzip_body` was rendered at; 0 before the first rendering.
    revision = models.PositiveIntegerField(default=0)
    gzip_body = models.BinaryField()

    def __str__(self) -> str:
        return f"directory of fair {self.fair_id} at revision {self.revision}"
