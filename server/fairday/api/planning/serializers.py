from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers

from fairday.limits import MAX_NOTE_LENGTH
from fairday.models.planning import TipArticle

# The largest value of the column's type.
MAX_VISIT_ORDER = 2**31 - 1


class MillisecondDateTimeField(serializers.DateTimeField):
    """Renders a time exactly as JavaScript's `Date.prototype.toISOString` does."""

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class RecordInputSerializer(serializers.Serializer[Any]):
    fair_id = serializers.UUIDField()
    employer_id = serializers.UUIDField()
    deleted = serializers.BooleanField(default=False)
    updated_at = MillisecondDateTimeField()


class FavoriteInputSerializer(RecordInputSerializer):
    visit_order = serializers.IntegerField(
        min_value=0, max_value=MAX_VISIT_ORDER, allow_null=True, default=None
    )


class NoteInputSerializer(RecordInputSerializer):
    id = serializers.UUIDField()
    text = serializers.CharField(
        max_length=MAX_NOTE_LENGTH, allow_blank=True, trim_whitespace=False
    )
    follow_up_done = serializers.BooleanField(default=False)


class RecordSerializer(RecordInputSerializer):
    employer_name = serializers.CharField()
    deleted = serializers.BooleanField()


class FavoriteSerializer(RecordSerializer):
    visit_order = serializers.IntegerField(allow_null=True)


class NoteSerializer(RecordSerializer):
    id = serializers.UUIDField()
    text = serializers.CharField()
    follow_up_done = serializers.BooleanField()


class RejectedRecordSerializer(serializers.Serializer[Any]):
    index = serializers.IntegerField(help_text="The record's index in the request's array.")
    code = serializers.CharField(help_text="`invalid_input`, `unknown_employer` or `id_taken`.")
    message = serializers.CharField()


class FavoriteSyncResultSerializer(serializers.Serializer[Any]):
    records = FavoriteSerializer(many=True)
    rejected_records = RejectedRecordSerializer(many=True)


class NoteSyncResultSerializer(serializers.Serializer[Any]):
    records = NoteSerializer(many=True)
    rejected_records = RejectedRecordSerializer(many=True)


class TipArticleSerializer(serializers.ModelSerializer[TipArticle]):
    body = serializers.CharField(
        help_text="Blocks separated by blank lines. A block that starts with `## ` is a heading, "
        "with `- ` a bullet, and with `> ` an example to say aloud; any other is a paragraph."
    )

    class Meta:
        model = TipArticle
        fields = ["id", "section", "title", "body", "order"]
