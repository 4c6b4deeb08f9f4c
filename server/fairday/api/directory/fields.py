from typing import Any

from rest_framework import serializers

from fairday.websites import parse_website

MAX_PIXEL_VALUE = 1_000_000


class PixelField(serializers.FloatField):
    """A position or length on the floor plan; null for a booth that is not placed."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=MAX_PIXEL_VALUE, allow_null=True, **kwargs)

    def to_internal_value(self, data: Any) -> float:
        # PostgreSQL raises an underflow error when it rescales a value such as 5e-324.
        return round(super().to_internal_value(data), 3)


class UniqueListField(serializers.ListField):
    def to_internal_value(self, data: Any) -> list[Any]:
        return list(dict.fromkeys(super().to_internal_value(data)))


class WebsiteField(serializers.CharField):
    default_error_messages = {"invalid_website": "must be an http or https URL, got {value!r}"}

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        website = parse_website(text)
        if website is None:
            self.fail("invalid_website", value=text)
        return website


def validate_positive(value: float) -> None:
    if value <= 0:
        raise serializers.ValidationError(f"must be greater than 0, got {value}", code="min_value")
