from concurrent.futures import ThreadPoolExecutor

from django.db import connection

from fairday.models.credentials import DeviceToken
from fairday.models.notifications import Notification, NotificationKind
from fairday.services.notifications import queue_notifications
from fairday.services.tokens import compute_digest, issue_token


def notify_user(user, fair, *, with_email=False, **fields):
    defaults = {"kind": NotificationKind.WAITLIST_OPENING, "title": "Title", "body": "Body"}
    notification = Notification(user=user, fair=fair, **{**defaults, **fields})
    queue_notifications([notification], email_user_ids=[user.id] if with_email else [])
    return notification


def filter_device_tokens(token):
    return DeviceToken.objects.filter(digest=compute_digest(token))


def register_device(user, push_token):
    """Return the bearer token of a new device that holds `push_token`."""
    token = issue_token(user)
    filter_device_tokens(token).update(push_token=push_token)
    return token


def start_in_thread(function):
    """Run `function` with its own database connection, and return its future."""

    def run_and_disconnect():
        try:
            return function()
        finally:
            connection.close()

    executor = ThreadPoolExecutor(max_workers=1)
    future = executor.submit(run_and_disconnect)
    executor.shutdown(wait=False)
    return future
