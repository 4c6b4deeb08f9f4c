from datetime import datetime
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

# Keeps time zone conversions and slot arithmetic far from the limits of `datetime`.
MIN_YEAR = 2000
MAX_YEAR = 2999


class FairTimeField(serializers.DateTimeField):
    default_error_messages = {
        "offset_required": "must include a UTC offset, got {value}",
        "year_out_of_range": f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {{year}}",
    }

    def enforce_timezone(self, value: datetime) -> datetime:
        # DRF would read a time without an offset as UTC instead of as the fair's local time.
        if value.tzinfo is None:
            self.fail("offset_required", value=value.isoformat())
        if not MIN_YEAR <= value.year <= MAX_YEAR:
            self.fail("year_out_of_range", year=value.year)
        return super().enforce_timezone(value)


class ImageUrlField(serializers.CharField):
    """A root-relative URL, because the cached directory cannot depend on the Host header."""

    def to_representation(self, value: Any) -> Any:
        return f"/{value}" if value else None


def validate_timezone_name(name: str) -> None:
    if name not in get_timezone_names():
        message = f"must be an IANA time zone name, got {name!r}"
        raise serializers.ValidationError(message, code="unknown_timezone")


@cache
def get_timezone_names() -> frozenset[str]:
    # These files of the time zone database are not zones that a phone knows.
    return frozenset(available_timezones() - {"Factory", "localtime"})
