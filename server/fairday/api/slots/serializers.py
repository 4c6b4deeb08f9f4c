from typing import Any

from rest_framework import serializers

from fairday.api.fairs.fields import FairTimeField
from fairday.limits import (
    MAX_SLOT_CAPACITY,
    MAX_SLOT_MINUTES,
    MAX_SLOTS_PER_REQUEST,
    MIN_SLOT_MINUTES,
)

MAX_GAP_MINUTES = 24 * 60


class SlotSerializer(serializers.Serializer[Any]):
    """The recruiter's fields are null for a past slot whose recruiter account was deleted."""

    id = serializers.UUIDField()
    fair_id = serializers.UUIDField(source="fair_employer.fair_id")
    employer_id = serializers.UUIDField(source="fair_employer.employer_id")
    recruiter_id = serializers.UUIDField(allow_null=True)
    recruiter_name = serializers.CharField(source="recruiter.user.display_name", allow_null=True)
    recruiter_title = serializers.CharField(source="recruiter.title", allow_null=True)
    starts_at = serializers.DateTimeField()
    minutes = serializers.IntegerField()
    capacity = serializers.IntegerField()
    booked_count = serializers.IntegerField()


class SlotFilterSerializer(serializers.Serializer[Any]):
    employer_id = serializers.UUIDField(required=False)


class SlotSeriesSerializer(serializers.Serializer[Any]):
    starts_at = FairTimeField()
    minutes = serializers.IntegerField(min_value=MIN_SLOT_MINUTES, max_value=MAX_SLOT_MINUTES)
    slot_count = serializers.IntegerField(min_value=1, max_value=MAX_SLOTS_PER_REQUEST)
    capacity = serializers.IntegerField(min_value=1, max_value=MAX_SLOT_CAPACITY)
    gap_minutes = serializers.IntegerField(min_value=0, max_value=MAX_GAP_MINUTES, default=0)
    recruiter_id = serializers.UUIDField(required=False, help_text="Defaults to the caller.")
