from django.db import transaction
from django.utils import timezone

from fairday.limits import REMINDER_LEAD_TIME
from fairday.models.bookings import Booking, BookingState
from fairday.services.notifications import queue_notifications
from fairday.services.reminder_notices import build_reminder


@transaction.atomic
def queue_due_reminders() -> None:
    """Queue one reminder per booking that starts within REMINDER_LEAD_TIME."""
    now = timezone.now()
    bookings = list(
        Booking.objects.filter(
            state=BookingState.BOOKED,
            reminder_sent_at=None,
            starts_at__gt=now,
            starts_at__lte=now + REMINDER_LEAD_TIME,
        )
        .select_related("fair_employer__fair", "fair_employer__employer")
        .select_for_update(no_key=True, skip_locked=True, of=["self"])
    )
    queue_notifications([build_reminder(booking) for booking in bookings])
    Booking.objects.filter(id__in=[booking.id for booking in bookings]).update(reminder_sent_at=now)
