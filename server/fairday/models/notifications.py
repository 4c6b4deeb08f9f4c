from django.db import models
from django.utils import timezone

from fairday.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from fairday.models.accounts import User
from fairday.models.base import UUIDModel
from fairday.models.bookings import Booking
from fairday.models.employers import Employer
from fairday.models.fairs import Fair


class NotificationKind(models.TextChoices):
    REMINDER = "reminder"
    BOOKING_CANCELLED = "booking_cancelled"
    BOOTH_MOVED = "booth_moved"
    EMPLOYER_WITHDRAWN = "employer_withdrawn"
    FAIR_CANCELLED = "fair_cancelled"
    WAITLIST_OPENING = "waitlist_opening"
    ANNOUNCEMENT = "announcement"


class Notification(UUIDModel):
    """An entry of a user's inbox."""

    user = models.ForeignKey(User, models.CASCADE, related_name="notifications")
    kind = models.CharField(max_length=32, choices=NotificationKind.choices)
    title = models.TextField()
    body = models.TextField()
    fair = models.ForeignKey(Fair, models.PROTECT, related_name="+")
    employer = models.ForeignKey(Employer, models.PROTECT, null=True, related_name="+")
    # Set only on a reminder.
    booking = models.ForeignKey(Booking, models.CASCADE, null=True, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)
    read_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=["user", "-created_at"], name="notification_inbox_order")]


class Announcement(UUIDModel):
    fair = models.ForeignKey(Fair, models.PROTECT, related_name="announcements")
    title = models.CharField(max_length=MAX_NAME_LENGTH)
    body = models.TextField(max_length=MAX_NOTE_LENGTH)
    created_at = models.DateTimeField(default=timezone.now)


class OutboxTransport(models.TextChoices):
    PUSH = "push"
    EMAIL = "email"


class OutboxMessage(UUIDModel):
    """A push or mail that is committed with its cause and sent later by a periodic task."""

    user = models.ForeignKey(User, models.CASCADE, related_name="outbox_messages")
    transport = models.CharField(max_length=8, choices=OutboxTransport.choices)
    title = models.TextField()
    body = models.TextField()
    # Set on a confirmation. The worker renders its calendar file, so the request need not.
    attached_booking = models.ForeignKey(Booking, models.CASCADE, null=True, related_name="+")
    # Set on a reminder, which is discarded once this booking has started or is cancelled.
    booking = models.ForeignKey(Booking, models.CASCADE, null=True, related_name="+")
    # Bulk messages are sent last, so that an announcement delays no reminder or reset code.
    is_bulk = models.BooleanField(default=False)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(
                fields=["transport", "is_bulk", "next_attempt_at"], name="outbox_message_send_order"
            )
        ]
