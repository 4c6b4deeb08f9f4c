"""Per-device bearer tokens with a sliding expiry."""

import hashlib
import secrets
from datetime import timedelta

from django.db import IntegrityError, transaction
from django.utils import timezone

from fairday.errors import AuthenticationError, ConflictError
from fairday.limits import TOKEN_IDLE_LIFETIME
from fairday.models.accounts import User
from fairday.models.credentials import DeviceToken

# Bounds the expiry updates to one write per token and interval.
EXPIRY_REFRESH_INTERVAL = timedelta(hours=1)


def compute_digest(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_token(user: User) -> str:
    token = secrets.token_urlsafe(32)
    DeviceToken.objects.create(
        user=user, digest=compute_digest(token), expires_at=timezone.now() + TOKEN_IDLE_LIFETIME
    )
    return token


def authenticate_token(token: str) -> DeviceToken:
    """Return the unexpired record of `token` and extend its expiry."""
    now = timezone.now()
    try:
        device_token = DeviceToken.objects.select_related("user").get(
            digest=compute_digest(token), expires_at__gt=now
        )
    except DeviceToken.DoesNotExist:
        raise AuthenticationError("invalid_token", "bearer token is unknown or expired") from None

    extended_expiry = now + TOKEN_IDLE_LIFETIME
    if extended_expiry - device_token.expires_at > EXPIRY_REFRESH_INTERVAL:
        device_token.expires_at = extended_expiry
        DeviceToken.objects.filter(id=device_token.id).update(expires_at=extended_expiry)
    return device_token


@transaction.atomic
def set_push_token(*, device_token: DeviceToken, push_token: str | None) -> None:
    """Assign `push_token` to `device_token` alone; None clears it.

    A phone keeps its push token across accounts, and must stop getting the previous one's pushes.
    """
    if push_token:
        DeviceToken.objects.filter(push_token=push_token).update(push_token="")
    try:
        DeviceToken.objects.filter(id=device_token.id).update(push_token=push_token or "")
    except IntegrityError:
        raise ConflictError(
            "push_token_conflict", "pushToken was assigned by a concurrent request"
        ) from None
