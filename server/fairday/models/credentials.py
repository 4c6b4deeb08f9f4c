from django.db import models

from fairday.models.accounts import Role, School, User
from fairday.models.base import UUIDModel
from fairday.models.employers import Employer

MAX_PUSH_TOKEN_LENGTH = 255


class DeviceToken(UUIDModel):
    """The bearer token of one signed-in device. Only its SHA-256 digest is stored."""

    user = models.ForeignKey(User, models.CASCADE, related_name="device_tokens")
    digest = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField()
    push_token = models.CharField(max_length=MAX_PUSH_TOKEN_LENGTH, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["push_token"],
                condition=~models.Q(push_token=""),
                name="device_token_push_token_unique",
            )
        ]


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


class PasswordResetCode(UUIDModel):
    """The latest code requested for an email, whether or not that email has an account."""

    email_digest = models.CharField(max_length=64, unique=True)
    code_digest = models.CharField(max_length=64)
    expires_at = models.DateTimeField()


class AttemptCounter(UUIDModel):
    """The attempts of one email under one rate limit, until `expires_at`."""

    key_digest = models.CharField(max_length=64, unique=True)
    attempt_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()
