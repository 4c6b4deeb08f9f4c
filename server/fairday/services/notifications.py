"""Writes inbox entries, pushes and mail in the caller's transaction. Nothing is sent here."""

from collections.abc import Collection, Sequence
from uuid import UUID

from django.db import connection
from django.utils import timezone

from fairday.events import publish_notifications_changed
from fairday.models.accounts import User
from fairday.models.notifications import (
    Notification,
    NotificationKind,
    OutboxMessage,
    OutboxTransport,
)

BULK_KINDS = {
    NotificationKind.ANNOUNCEMENT,
    NotificationKind.BOOTH_MOVED,
    NotificationKind.FAIR_CANCELLED,
}


def queue_notifications(
    notifications: Sequence[Notification], *, email_user_ids: Collection[UUID] = ()
) -> None:
    """Save `notifications`, each with a push and, for users in `email_user_ids`, a mail."""
    if not notifications:
        return
    recipient_ids = lock_recipients([notification.user_id for notification in notifications])
    notifications = [entry for entry in notifications if entry.user_id in recipient_ids]
    email_recipient_ids = set(email_user_ids)

    outbox_messages = []
    for notification in notifications:
        outbox_messages.append(build_outbox_message(notification, OutboxTransport.PUSH))
        if notification.user_id in email_recipient_ids:
            outbox_messages.append(build_outbox_message(notification, OutboxTransport.EMAIL))
    Notification.objects.bulk_create(notifications)
    OutboxMessage.objects.bulk_create(outbox_messages)
    for user_id in recipient_ids:
        publish_notifications_changed(user_id)


def queue_email(
    *, user_id: UUID, subject: str, body: str, attached_booking_id: UUID | None = None
) -> None:
    """Queue a mail that has no inbox entry."""
    OutboxMessage.objects.create(
        user_id=user_id,
        transport=OutboxTransport.EMAIL,
        title=subject,
        body=body,
        attached_booking_id=attached_booking_id,
    )


def mark_notifications_read(*, user: User, notification_ids: Collection[UUID] | None) -> None:
    """Mark the user's entries in `notification_ids` as read, or all of them if it is None."""
    notifications = user.notifications.filter(read_at=None)
    if notification_ids is not None:
        notifications = notifications.filter(id__in=notification_ids)
    if notifications.update(read_at=timezone.now()):
        publish_notifications_changed(user.id)


def lock_recipients(user_ids: list[UUID]) -> set[UUID]:
    """Return the ids of the users that are not being deleted, and block their deletion.

    Without it, one recipient's concurrent account deletion would fail the caller's commit. The
    ORM has no FOR KEY SHARE, which conflicts with a deletion but not with `lock_user`.
    """
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT id FROM fairday_user WHERE id = ANY(%s) FOR KEY SHARE SKIP LOCKED", [user_ids]
        )
        return {user_id for (user_id,) in cursor.fetchall()}


def build_outbox_message(notification: Notification, transport: OutboxTransport) -> OutboxMessage:
    return OutboxMessage(
        user_id=notification.user_id,
        transport=transport,
        title=notification.title,
        body=notification.body,
        booking_id=notification.booking_id,
        is_bulk=notification.kind in BULK_KINDS,
    )
