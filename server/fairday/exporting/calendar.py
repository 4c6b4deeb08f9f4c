"""Renders bookings as an iCalendar file in the fair's time zone."""

from collections.abc import Iterable
from datetime import date, timedelta
from functools import lru_cache

from icalendar import Calendar, Event, Timezone

from fairday.formatting import to_local_time
from fairday.models.bookings import Booking
from fairday.models.fairs import Fair, FairEmployer

# Covers the difference between a UTC date and the local date in any time zone.
TIMEZONE_DATE_MARGIN = timedelta(days=2)


def render_calendar(fair: Fair, bookings: Iterable[Booking]) -> str:
    calendar = Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Fairday//Bookings//EN")
    calendar.add_component(
        build_timezone(fair.timezone, fair.starts_at.date(), fair.ends_at.date())
    )
    for booking in bookings:
        calendar.add_component(build_event(booking, fair.timezone))
    return str(calendar.to_ical(), "utf-8")


def format_location(fair_employer: FairEmployer) -> str:
    venue = fair_employer.fair.venue
    return f"Booth {fair_employer.booth_code}, {venue}" if fair_employer.booth_code else venue


# The search for offset transitions costs several times as much as the rest of a calendar.
@lru_cache
def build_timezone(timezone_name: str, first_date: date, last_date: date) -> Timezone:
    return Timezone.from_tzid(
        timezone_name,
        first_date=first_date - TIMEZONE_DATE_MARGIN,
        last_date=last_date + TIMEZONE_DATE_MARGIN,
    )


def build_event(booking: Booking, timezone_name: str) -> Event:
    fair_employer = booking.slot.fair_employer
    event = Event()
    # A stable UID makes the mail attachment and the day's file import as one event.
    event.add("uid", str(booking.id))
    event.add("dtstamp", booking.created_at)
    event.add("dtstart", to_local_time(booking.starts_at, timezone_name))
    event.add("dtend", to_local_time(booking.ends_at, timezone_name))
    event.add("summary", f"{fair_employer.employer.name} at {fair_employer.fair.name}")
    event.add("location", format_location(fair_employer))
    return event
