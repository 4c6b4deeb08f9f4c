from uuid import UUID

from django.db import transaction

from fairday.errors import ConflictError
from fairday.events import publish_announcements_changed
from fairday.models.fairs import Fair
from fairday.models.notifications import Announcement, Notification, NotificationKind
from fairday.selectors.announcements import get_email_recipient_ids, get_inbox_recipient_ids
from fairday.services.notifications import queue_notifications


@transaction.atomic
def create_announcement(
    *, fair: Fair, announcement_id: UUID, title: str, body: str
) -> tuple[Announcement, bool]:
    """Return the announcement and whether it is new. Repeating a call changes nothing."""
    announcement, is_created = Announcement.objects.get_or_create(
        id=announcement_id, defaults={"fair": fair, "title": title, "body": body}
    )
    if (announcement.fair_id, announcement.title, announcement.body) != (fair.id, title, body):
        raise ConflictError("id_taken", f"id {announcement_id} belongs to another announcement")
    if is_created:
        notify_recipients(announcement)
    return announcement, is_created


def notify_recipients(announcement: Announcement) -> None:
    fair = announcement.fair
    notifications = [
        Notification(
            user_id=user_id,
            kind=NotificationKind.ANNOUNCEMENT,
            title=announcement.title,
            body=announcement.body,
            fair_id=fair.id,
            created_at=announcement.created_at,
        )
        for user_id in get_inbox_recipient_ids(fair)
    ]
    publish_announcements_changed(fair.id)
    queue_notifications(notifications, email_user_ids=get_email_recipient_ids(fair))
