from typing import Any

from rest_framework import serializers

from fairday.api.resumes.serializers import ResumeSerializer
from fairday.limits import MAX_NAME_LENGTH
from fairday.models.accounts import User


class StudentQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(
        max_length=MAX_NAME_LENGTH,
        default="",
        allow_blank=True,
        help_text="Words of the name or email, in any letter case, with or without accents.",
    )


class StudentSerializer(serializers.ModelSerializer[User]):
    resume = ResumeSerializer(allow_null=True)
    booking_count = serializers.IntegerField(help_text="At all fairs, without cancelled bookings.")

    class Meta:
        model = User
        fields = ["id", "display_name", "email", "resume", "booking_count"]
