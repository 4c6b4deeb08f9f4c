"""Writes inbox entries, pushes and mail in the caller's transaction. Nothing is sent here."""

from collections.abc import Collection, Sequence
from uuid import UUID

from fairday.events import publish_notifications_changed
from fairday.models.notifications import Notification, OutboxMessage, OutboxTransport


def queue_notifications(
    notifications: Sequence[Notification], *, email_user_ids: Collection[UUID] = ()
) -> None:
    """Save `notifications`, each with a push and, for users in `email_user_ids`, a mail."""
    outbox_messages = []
    for notification in notifications:
        outbox_messages.append(build_outbox_message(notification, OutboxTransport.PUSH))
        if notification.user_id in email_user_ids:
            outbox_messages.append(build_outbox_message(notification, OutboxTransport.EMAIL))
        publish_notifications_changed(notification.user_id)
    Notification.objects.bulk_create(notifications)
    OutboxMessage.objects.bulk_create(outbox_messages)


def queue_email(*, user_id: UUID, subject: str, body: str, calendar_attachment: str = "") -> None:
    """Queue a mail that has no inbox entry."""
    OutboxMessage.objects.create(
        user_id=user_id,
        transport=OutboxTransport.EMAIL,
        title=subject,
        body=body,
        calendar_attachment=calendar_attachment,
    )


def build_outbox_message(notification: Notification, transport: OutboxTransport) -> OutboxMessage:
    return OutboxMessage(
        user_id=notification.user_id,
        transport=transport,
        title=notification.title,
        body=notification.body,
    )
