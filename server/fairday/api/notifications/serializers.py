from typing import Any

from rest_framework import serializers

from fairday.models.notifications import Announcement, Notification

MAX_READ_NOTIFICATION_IDS = 500


class NotificationSerializer(serializers.ModelSerializer[Notification]):
    fair_id = serializers.UUIDField()
    employer_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = Notification
        fields = ["id", "kind", "title", "body", "fair_id", "employer_id", "created_at", "read_at"]
        read_only_fields = fields


class MarkNotificationsReadSerializer(serializers.Serializer[Any]):
    ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_READ_NOTIFICATION_IDS,
        required=False,
        help_text="Absent: all of the caller's notifications.",
    )


class AnnouncementSerializer(serializers.ModelSerializer[Announcement]):
    fair_id = serializers.UUIDField(read_only=True)

    class Meta:
        model = Announcement
        fields = ["id", "fair_id", "title", "body", "created_at"]
        read_only_fields = ["created_at"]


class AnnouncementInputSerializer(serializers.ModelSerializer[Announcement]):
    id = serializers.UUIDField(
        required=False, help_text="Makes a retry safe: a repeated id notifies nobody again."
    )

    class Meta:
        model = Announcement
        fields = ["id", "title", "body"]
