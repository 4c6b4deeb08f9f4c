from typing import Any

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from fairday.api.resumes.serializers import ResumeSerializer
from fairday.limits import MAX_NAME_LENGTH
from fairday.models.accounts import Role, School, User
from fairday.models.credentials import MAX_PUSH_TOKEN_LENGTH

MAX_EMAIL_LENGTH = 254
MAX_PASSWORD_LENGTH = 256
MAX_CODE_LENGTH = 64


class LowercaseEmailField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(serializers.CharField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, **options)


class SchoolIdField(serializers.PrimaryKeyRelatedField[School]):
    queryset = School.objects.all()

    def __init__(self, **options: Any) -> None:
        super().__init__(source="school", pk_field=serializers.UUIDField(), **options)


class UserSerializer(serializers.ModelSerializer[User]):
    """The fields of another role are null."""

    school_id = serializers.UUIDField(allow_null=True)
    school_name = serializers.CharField(source="school.name", allow_null=True)
    counselor_sharing_enabled = serializers.SerializerMethodField()
    employer_id = serializers.UUIDField(source="recruiter.employer_id", allow_null=True)
    employer_name = serializers.CharField(source="recruiter.employer.name", allow_null=True)
    recruiter_id = serializers.UUIDField(source="recruiter.id", allow_null=True)
    title = serializers.CharField(source="recruiter.title", allow_null=True)
    resume = ResumeSerializer(allow_null=True)

    class Meta:
        model = User
        fields = [
            "id",
            "email",
            "role",
            "display_name",
            "school_id",
            "school_name",
            "counselor_sharing_enabled",
            "employer_id",
            "employer_name",
            "recruiter_id",
            "title",
            "resume",
            "created_at",
        ]
        read_only_fields = fields

    def get_counselor_sharing_enabled(self, user: User) -> bool | None:
        return user.counselor_sharing_enabled if user.role == Role.STUDENT else None


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    user = UserSerializer()


class SignUpSerializer(serializers.Serializer[Any]):
    """A student needs `schoolId`, the other roles `inviteCode`. Only a recruiter has a `title`."""

    email = LowercaseEmailField()
    password = PasswordField(validators=[validate_password])
    display_name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    role = serializers.ChoiceField(Role.choices)
    school_id = SchoolIdField(required=False, allow_null=True)
    invite_code = serializers.CharField(
        max_length=MAX_CODE_LENGTH, required=False, allow_blank=True
    )
    title = serializers.CharField(max_length=MAX_NAME_LENGTH, required=False, allow_blank=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        message = f"is required for role {attrs['role']}"
        if attrs["role"] == Role.STUDENT and not attrs.get("school"):
            raise serializers.ValidationError({"school_id": message}, code="required")
        if attrs["role"] != Role.STUDENT and not attrs.get("invite_code"):
            raise serializers.ValidationError({"invite_code": message}, code="required")
        return attrs


class SignInSerializer(serializers.Serializer[Any]):
    email = LowercaseEmailField()
    password = PasswordField()


class PasswordResetSerializer(serializers.Serializer[Any]):
    email = LowercaseEmailField()


class PasswordResetConfirmationSerializer(PasswordResetSerializer):
    code = serializers.CharField(max_length=MAX_CODE_LENGTH)
    password = PasswordField(validators=[validate_password])


class ProfileSerializer(serializers.Serializer[Any]):
    """`schoolId` and `counselorSharingEnabled` are for students, `title` is for recruiters."""

    display_name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    school_id = SchoolIdField()
    counselor_sharing_enabled = serializers.BooleanField()
    title = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True)


class PushTokenSerializer(serializers.Serializer[Any]):
    push_token = serializers.CharField(max_length=MAX_PUSH_TOKEN_LENGTH, allow_null=True)
