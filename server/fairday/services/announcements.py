from django.db import transaction

from fairday.events import publish_announcements_changed
from fairday.models.fairs import Fair
from fairday.models.notifications import Announcement, Notification, NotificationKind
from fairday.selectors.announcements import get_email_recipient_ids, get_inbox_recipient_ids
from fairday.services.notifications import queue_notifications


@transaction.atomic
def create_announcement(*, fair: Fair, title: str, body: str) -> Announcement:
    announcement = Announcement.objects.create(fair=fair, title=title, body=body)
    notifications = [
        Notification(
            user_id=user_id,
            kind=NotificationKind.ANNOUNCEMENT,
            title=title,
            body=body,
            fair_id=fair.id,
            created_at=announcement.created_at,
        )
        for user_id in get_inbox_recipient_ids(fair)
    ]
    publish_announcements_changed(fair.id)
    queue_notifications(notifications, email_user_ids=get_email_recipient_ids(fair))
    return announcement
