from django.db import models

from fairday.models.accounts import Role, School, User
from fairday.models.base import UUIDModel
from fairday.models.employers import Employer


class DeviceToken(UUIDModel):
    """The bearer token of one signed-in device. Only its SHA-256 digest is stored."""

    user = models.ForeignKey(User, models.CASCADE, related_name="device_tokens")
    digest = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField()
    push_token = models.CharField(max_length=255, blank=True)


class InviteCode(UUIDModel):
    """A single-use code that admits one recruiter or counselor. Sign-up deletes it."""

    code = models.CharField(max_length=32, unique=True)
    role = models.CharField(max_length=16, choices=Role.choices)
    school = models.ForeignKey(School, models.CASCADE, related_name="invite_codes")
    employer = models.ForeignKey(Employer, models.CASCADE, null=True, related_name="invite_codes")
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(role=Role.RECRUITER, employer__isnull=False)
                | models.Q(role=Role.COUNSELOR, employer__isnull=True),
                name="invite_code_employer_matches_role",
            )
        ]
