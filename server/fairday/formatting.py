"""Dates and times as users read them. `timezone_name` is always the fair's IANA time zone."""

from datetime import datetime
from zoneinfo import ZoneInfo

from django.utils import dateformat


def to_local_time(instant: datetime, timezone_name: str) -> datetime:
    return instant.astimezone(ZoneInfo(timezone_name))


def format_local_time(instant: datetime, timezone_name: str) -> str:
    """Return a string such as "11:40 AM EST"."""
    local_time = to_local_time(instant, timezone_name)
    return f"{dateformat.format(local_time, 'g:i A')} {local_time.tzname()}"


def format_local_date(instant: datetime, timezone_name: str) -> str:
    """Return a string such as "Tuesday, February 9"."""
    return dateformat.format(to_local_time(instant, timezone_name), "l, F j")


def format_utc_offset(instant: datetime, timezone_name: str) -> str:
    """Return a string such as "-05:00"."""
    offset = to_local_time(instant, timezone_name).strftime("%z")
    return f"{offset[:3]}:{offset[3:5]}"
