"""Keeps the demo fairs current: one is in progress whenever the development server starts."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import F
from django.utils import timezone

from dev.demo.fair_templates import CURRENT_FAIR, UPCOMING_FAIRS, FairTemplate
from fairday.formatting import to_local_time
from fairday.models.bookings import Booking, Slot
from fairday.models.fairs import Fair
from fairday.selectors.fairs import get_active_fairs
from fairday.services.locks import lock_fair
from fairday.services.revisions import increment_fair_revisions

logger = logging.getLogger(__name__)

LATE_MORNING_HOUR = 11
MIN_REMAINING_TIME = timedelta(hours=2)
# Together these have every whole-hour UTC offset, with and without daylight saving time.
TIMEZONE_NAMES = [
    *["America/New_York", "America/Chicago", "America/Denver", "America/Los_Angeles"],
    *["America/Anchorage", "America/Halifax", "America/Sao_Paulo", "America/Noronha"],
    *["Europe/London", "Europe/Berlin", "Atlantic/Reykjavik", "Atlantic/Cape_Verde"],
    *["Africa/Johannesburg", "Africa/Nairobi", "Asia/Dubai", "Asia/Karachi", "Asia/Dhaka"],
    *["Asia/Jakarta", "Asia/Hong_Kong", "Asia/Tokyo", "Australia/Sydney", "Australia/Brisbane"],
    *["Pacific/Auckland", "Pacific/Honolulu", "Pacific/Noumea", "Pacific/Fiji"],
    *["Pacific/Pago_Pago", "Pacific/Gambier"],
]


def choose_late_morning_timezone(now: datetime) -> str:
    """Return a zone in which `now` is between 10:30 and 11:30."""

    def compute_hour_difference(timezone_name: str) -> float:
        local_time = to_local_time(now, timezone_name)
        return abs(local_time.hour + local_time.minute / 60 - LATE_MORNING_HOUR)

    return min(TIMEZONE_NAMES, key=compute_hour_difference)


def reschedule_expired_fairs() -> list[str]:
    """Move each demo fair that has ended, or soon will, forward. Return the moved fairs' names."""
    now = timezone.now()
    timezone_name = choose_late_morning_timezone(now)
    moved_names = []
    for fair in get_active_fairs().filter(ends_at__lt=now + MIN_REMAINING_TIME):
        template = find_movable_template(fair)
        if template is None:
            continue
        starts_at = template.compute_start(now, timezone_name)
        if starts_at <= fair.starts_at:
            continue
        try:
            move_fair(fair.id, starts_at, timezone_name)
        except IntegrityError:
            logger.warning("%s keeps its date: a booking would overlap another", fair.name)
        else:
            moved_names.append(fair.name)
    return moved_names


def find_movable_template(fair: Fair) -> FairTemplate | None:
    """Return None for the past demo fair and for a fair that the developer created."""
    for template in [CURRENT_FAIR, *UPCOMING_FAIRS]:
        if template.derive_fair_id(fair.school_id) == fair.id:
            return template
    return None


@transaction.atomic
def move_fair(fair_id: UUID, starts_at: datetime, timezone_name: str) -> None:
    """Shift the fair with all its slots and bookings. No record is created or deleted."""
    fair = lock_fair(fair_id)
    shift = starts_at - fair.starts_at
    fair.starts_at += shift
    fair.ends_at += shift
    fair.timezone = timezone_name
    fair.save(update_fields=["starts_at", "ends_at", "timezone"])
    Slot.objects.filter(fair_employer__fair=fair).update(starts_at=F("starts_at") + shift)

    bookings = Booking.objects.filter(fair_employer__fair=fair)
    # PostgreSQL checks the overlap constraint row by row, so later bookings must move first.
    for booking_start in sorted(set(bookings.values_list("starts_at", flat=True)), reverse=True):
        bookings.filter(starts_at=booking_start).update(
            starts_at=F("starts_at") + shift, ends_at=F("ends_at") + shift, reminder_sent_at=None
        )
    increment_fair_revisions([fair.id])
