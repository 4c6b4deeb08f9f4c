from typing import Any

from rest_framework import serializers

from fairday.api.fairs.fields import FairTimeField, ImageUrlField, validate_timezone_name
from fairday.formatting import format_utc_offset, to_local_time
from fairday.models.fairs import Fair


class FairSerializer(serializers.ModelSerializer[Fair]):
    school_id = serializers.UUIDField()
    school_name = serializers.CharField(source="school.name")
    timezone_abbreviation = serializers.SerializerMethodField()
    utc_offset = serializers.SerializerMethodField(
        help_text="The offset at startsAt, for a client whose zone database lacks timezone."
    )
    floor_plan_url = ImageUrlField(source="floor_plan", allow_null=True)
    employer_count = serializers.IntegerField()

    class Meta:
        model = Fair
        fields = read_only_fields = [
            "id",
            "school_id",
            "school_name",
            "name",
            "venue",
            "starts_at",
            "ends_at",
            "timezone",
            "timezone_abbreviation",
            "utc_offset",
            "booking_enabled",
            "floor_plan_url",
            "plan_width",
            "plan_height",
            "employer_count",
            "updated_at",
        ]

    def get_timezone_abbreviation(self, fair: Fair) -> str:
        abbreviation = str(to_local_time(fair.starts_at, fair.timezone).tzname())
        # A zone without a customary abbreviation has a bare offset instead, such as "+04".
        return abbreviation if abbreviation.isalpha() else f"UTC{abbreviation}"

    def get_utc_offset(self, fair: Fair) -> str:
        return format_utc_offset(fair.starts_at, fair.timezone)


class FairInputSerializer(serializers.ModelSerializer[Fair]):
    starts_at = FairTimeField()
    ends_at = FairTimeField()
    timezone = serializers.CharField(validators=[validate_timezone_name])

    class Meta:
        model = Fair
        fields = ["name", "venue", "starts_at", "ends_at", "timezone", "booking_enabled"]


class FairCreationSerializer(FairInputSerializer):
    id = serializers.UUIDField(
        required=False, help_text="Makes a retry safe: a repeated id updates that fair."
    )

    class Meta(FairInputSerializer.Meta):
        fields = ["id", *FairInputSerializer.Meta.fields]


class FairListQuerySerializer(serializers.Serializer[Any]):
    scope = serializers.ChoiceField(
        ["mine"], required=False, help_text="Lists the signed-in caller's fairs, past ones too."
    )


class ImageUploadSerializer(serializers.Serializer[Any]):
    file = serializers.FileField()
