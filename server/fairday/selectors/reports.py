"""A fair's totals. They name no student, so they also count students who share no data."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from django.db.models import Count, Q, QuerySet, Sum

from fairday.formatting import to_local_time
from fairday.models.accounts import User
from fairday.models.bookings import Booking, BookingState
from fairday.models.fairs import Fair, FairEmployer
from fairday.selectors.fairs import get_active_fair_employers
from fairday.selectors.slots import get_active_slots
from fairday.selectors.students import get_linked_students

# Bounds the number of empty hours in the report of a fair that lasts months.
MAX_ZERO_FILLED_DURATION = timedelta(days=7)
# Every UTC offset is a multiple of this, so no local hour falls between two steps.
HOUR_SCAN_STEP = timedelta(minutes=15)


@dataclass(frozen=True)
class HourlyBookings:
    starts_at: datetime
    booking_count: int


@dataclass(frozen=True)
class FairReport:
    employer_count: int
    slot_count: int
    slot_capacity: int
    booked_count: int
    booking_count: int
    attended_count: int
    no_show_count: int
    bookings_by_hour: list[HourlyBookings]
    employers_without_slots: QuerySet[FairEmployer]
    linked_student_count: int


def get_fair_report(fair: Fair, counselor: User) -> FairReport:
    fair_employers = get_active_fair_employers().filter(fair=fair)
    slots = get_active_slots().filter(fair_employer__fair=fair)
    bookings = Booking.objects.filter(fair_employer__fair=fair).exclude(
        state=BookingState.CANCELLED
    )
    slot_totals = slots.aggregate(
        slot_count=Count("id"),
        slot_capacity=Sum("capacity", default=0),
        booked_count=Sum("booked_count", default=0),
    )
    booking_totals = bookings.aggregate(
        booking_count=Count("id"),
        attended_count=Count("id", filter=Q(state=BookingState.ATTENDED)),
        no_show_count=Count("id", filter=Q(state=BookingState.NO_SHOW)),
    )
    employers_without_slots = (
        fair_employers.filter(booking_enabled=True)
        .exclude(id__in=slots.values("fair_employer"))
        .select_related("employer")
        .only("booth_code", "employer__name")
        .order_by("employer__name")
    )
    return FairReport(
        employer_count=fair_employers.count(),
        bookings_by_hour=count_bookings_by_hour(fair, bookings),
        employers_without_slots=employers_without_slots,
        linked_student_count=get_linked_students(counselor).count(),
        **slot_totals,
        **booking_totals,
    )


def count_bookings_by_hour(fair: Fair, bookings: QuerySet[Booking]) -> list[HourlyBookings]:
    counts_by_hour = dict.fromkeys(get_hour_starts(fair), 0)
    for starts_at, booking_count in bookings.values_list("starts_at").annotate(Count("id")):
        hour_start = truncate_to_local_hour(starts_at, fair.timezone)
        counts_by_hour[hour_start] = counts_by_hour.get(hour_start, 0) + booking_count
    return [HourlyBookings(*item) for item in sorted(counts_by_hour.items())]


def get_hour_starts(fair: Fair) -> set[datetime]:
    """Return the start of each local hour in which the fair is open."""
    scan_end = fair.starts_at + min(fair.ends_at - fair.starts_at, MAX_ZERO_FILLED_DURATION)
    hour_starts = set()
    instant = truncate_to_local_hour(fair.starts_at, fair.timezone)
    while instant < scan_end:
        hour_starts.add(truncate_to_local_hour(instant, fair.timezone))
        instant += HOUR_SCAN_STEP
    return hour_starts


def truncate_to_local_hour(instant: datetime, timezone_name: str) -> datetime:
    # In UTC, the hour that repeats when daylight saving time ends stays two distinct hours.
    local_time = to_local_time(instant, timezone_name)
    return local_time.replace(minute=0, second=0, microsecond=0).astimezone(UTC)
