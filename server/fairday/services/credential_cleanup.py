from django.utils import timezone

from fairday.models.credentials import AttemptCounter, DeviceToken, InviteCode, PasswordResetCode


def delete_expired_credentials() -> None:
    """Reclaim rows only. Every lookup checks `expires_at` itself."""
    now = timezone.now()
    for model in (AttemptCounter, DeviceToken, InviteCode, PasswordResetCode):
        model.objects.filter(expires_at__lte=now).delete()
