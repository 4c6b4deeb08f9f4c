import asyncio
from contextlib import suppress

from channels.db import database_sync_to_async
from django.conf import settings
from django.utils import timezone

from fairday.api.error_responses import DATABASE_ERRORS
from fairday.models.credentials import DeviceToken


async def wait_until_token_ends(device_token: DeviceToken) -> None:
    """Return once `device_token` is expired or deleted. HTTP requests extend it meanwhile."""
    while (remaining_seconds := (device_token.expires_at - timezone.now()).total_seconds()) > 0:
        await asyncio.sleep(min(remaining_seconds, settings.SOCKET_TOKEN_CHECK_SECONDS))
        try:
            with suppress(*DATABASE_ERRORS):
                await database_sync_to_async(device_token.refresh_from_db)(fields=["expires_at"])
        except DeviceToken.DoesNotExist:
            return
