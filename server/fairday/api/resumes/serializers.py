from typing import Any

from rest_framework import serializers

from fairday.models.accounts import Role, User
from fairday.models.resumes import Resume, ResumeAccess


class ResumeSerializer(serializers.ModelSerializer[Resume]):
    user_id = serializers.UUIDField()

    class Meta:
        model = Resume
        fields = ["id", "user_id", "file_name", "size_bytes", "uploaded_at"]
        read_only_fields = fields


class ResumeUploadSerializer(serializers.Serializer[Any]):
    # The service refuses an empty file with the same code as any other file that is not a PDF.
    file = serializers.FileField(allow_empty_file=True)
    file_name = serializers.CharField(required=False, allow_blank=True)


class ResumeReaderSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = ["id", "display_name", "role", "organization_name"]


class ResumeAccessSerializer(serializers.ModelSerializer[ResumeAccess]):
    display_name = serializers.CharField(
        source="reader.display_name",
        allow_null=True,
        help_text="Null after the reader's account is deleted.",
    )
    role = serializers.ChoiceField(Role.choices, source="reader_role")

    class Meta:
        model = ResumeAccess
        fields = ["id", "display_name", "role", "organization_name", "opened_at"]
        read_only_fields = fields


class ResumeAccessSummarySerializer(serializers.Serializer[Any]):
    readers = ResumeReaderSerializer(many=True, help_text="Who can open the résumé now.")
    history = ResumeAccessSerializer(many=True, help_text="Who opened it, latest first.")
