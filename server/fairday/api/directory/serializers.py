from typing import Any

from rest_framework import serializers

from fairday.api.directory.fields import (
    PixelField,
    UniqueListField,
    WebsiteField,
    validate_positive,
)
from fairday.api.fairs.fields import ImageUrlField
from fairday.limits import (
    MAX_BOOTH_CODE_LENGTH,
    MAX_DESCRIPTION_LENGTH,
    MAX_NAME_LENGTH,
    MAX_URL_LENGTH,
)
from fairday.models.accounts import Recruiter
from fairday.models.employers import PositionType
from fairday.models.fairs import FairEmployer
from fairday.selectors.directory import get_attending_recruiters


class EmployerFieldsSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    description = serializers.CharField(max_length=MAX_DESCRIPTION_LENGTH, allow_blank=True)
    industries = UniqueListField(child=serializers.CharField(max_length=MAX_NAME_LENGTH))
    position_types = UniqueListField(child=serializers.ChoiceField(PositionType.choices))
    majors = UniqueListField(child=serializers.CharField(max_length=MAX_NAME_LENGTH))
    job_titles = UniqueListField(child=serializers.CharField(max_length=MAX_NAME_LENGTH))
    sponsors_visa = serializers.BooleanField()
    accepts_opt_cpt = serializers.BooleanField()
    website = WebsiteField(max_length=MAX_URL_LENGTH, allow_blank=True)


class BoothFieldsSerializer(serializers.Serializer[Any]):
    booth_code = serializers.CharField(max_length=MAX_BOOTH_CODE_LENGTH, allow_blank=True)
    x = PixelField()
    y = PixelField()
    w = PixelField(validators=[validate_positive])
    h = PixelField(validators=[validate_positive])
    booking_enabled = serializers.BooleanField()


class EmployerSerializer(EmployerFieldsSerializer):
    id = serializers.UUIDField()
    logo_url = ImageUrlField(source="logo", allow_null=True)


class BoothSerializer(BoothFieldsSerializer):
    employer_id = serializers.UUIDField()


class DirectoryRecruiterSerializer(serializers.Serializer[Recruiter]):
    id = serializers.UUIDField()
    display_name = serializers.CharField(source="user.display_name")
    title = serializers.CharField()


# Stored snapshots keep their fields, so a change here needs a data migration that increments
# every `Fair.revision`.
class DirectoryEntrySerializer(EmployerSerializer, BoothFieldsSerializer):
    recruiters = DirectoryRecruiterSerializer(many=True)

    def to_representation(self, instance: FairEmployer) -> dict[str, Any]:
        # The employer's attributes come last, because `id` is the employer's.
        values = vars(instance) | vars(instance.employer)
        values["recruiters"] = get_attending_recruiters(instance)
        return super().to_representation(values)


class OptionalFieldsSerializer(serializers.Serializer[Any]):
    required_field_names: tuple[str, ...] = ()

    def get_fields(self) -> dict[str, Any]:
        fields = super().get_fields()
        for field_name, field in fields.items():
            field.required = field_name in self.required_field_names
        return fields


class BoothInputSerializer(OptionalFieldsSerializer, BoothSerializer):
    required_field_names = ("employer_id",)


class DirectoryEntryInputSerializer(
    OptionalFieldsSerializer, EmployerFieldsSerializer, BoothFieldsSerializer
):
    pass


class NewDirectoryEntrySerializer(DirectoryEntryInputSerializer):
    employer_id = serializers.UUIDField(
        help_text="Reuses an employer of the school. Without it, `name` is required."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "employer_id" not in attrs and "name" not in attrs:
            raise serializers.ValidationError(
                {"name": "is required without employerId"}, code="required"
            )
        return attrs
