from typing import Any

from django.db.models.signals import post_delete, pre_delete
from django.dispatch import receiver

from fairday.events import publish_token_revoked
from fairday.models.accounts import User
from fairday.models.credentials import DeviceToken


@receiver(post_delete, sender=DeviceToken)
def close_device_socket(instance: DeviceToken, **kwargs: Any) -> None:
    """Cover every way that a token ends, including the cascade from a deleted user."""
    publish_token_revoked(instance.id)


@receiver(pre_delete, sender=User)
def lock_deleted_user(instance: User, **kwargs: Any) -> None:
    """Wait for transactions that are notifying the user, so that the cascade sees their rows."""
    User.objects.select_for_update().filter(id=instance.id).exists()
