from typing import Any

from rest_framework import serializers

from fairday.models.accounts import Recruiter, Role
from fairday.models.credentials import InviteCode

INVITED_ROLES = [Role.RECRUITER.value, Role.COUNSELOR.value]


class EmployerQuerySerializer(serializers.Serializer[Any]):
    employer_id = serializers.UUIDField(required=False)


class InvitationSerializer(serializers.Serializer[Any]):
    """`{employerId}` invites a recruiter, and `{role: "counselor"}` invites a colleague."""

    role = serializers.ChoiceField(INVITED_ROLES, required=False)
    employer_id = serializers.UUIDField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        role = attrs.get("role", Role.RECRUITER)
        if ("employer_id" in attrs) != (role == Role.RECRUITER):
            raise serializers.ValidationError(
                {"employer_id": "must be present for role recruiter and absent for role counselor"}
            )
        return attrs


class InviteCodeSerializer(serializers.ModelSerializer[InviteCode]):
    role = serializers.ChoiceField(INVITED_ROLES)
    employer_id = serializers.UUIDField(allow_null=True)
    employer_name = serializers.CharField(source="employer.name", allow_null=True)

    class Meta:
        model = InviteCode
        fields = ["code", "role", "employer_id", "employer_name", "expires_at"]


class RecruiterAccountSerializer(serializers.ModelSerializer[Recruiter]):
    display_name = serializers.CharField(source="user.display_name")
    email = serializers.CharField(source="user.email")
    employer_id = serializers.UUIDField()
    employer_name = serializers.CharField(source="employer.name")

    class Meta:
        model = Recruiter
        fields = ["id", "display_name", "email", "title", "employer_id", "employer_name"]
        read_only_fields = fields
