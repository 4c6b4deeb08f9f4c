from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response

from fairday.api.authentication import get_user
from fairday.api.base import BaseView
from fairday.api.error_responses import render_validation_error
from fairday.api.permissions import IsStudent
from fairday.api.planning.serializers import (
    FavoriteInputSerializer,
    FavoriteSyncResultSerializer,
    NoteInputSerializer,
    NoteSyncResultSerializer,
    RecordInputSerializer,
    TipArticleSerializer,
)
from fairday.errors import TooLargeError
from fairday.limits import MAX_SYNC_RECORDS
from fairday.models.planning import Favorite, Note, TipArticle
from fairday.selectors.planning import RecordT, get_synced_records
from fairday.services.sync import RejectedRecord, sync_records


class FavoriteSyncView(BaseView):
    permission_classes = [IsStudent]

    @extend_schema(
        request=FavoriteInputSerializer(many=True), responses=FavoriteSyncResultSerializer
    )
    def put(self, request: Request) -> Response:
        """Merge the favorites by last write and return all of the caller's."""
        result = process_sync_request(request, Favorite, FavoriteInputSerializer())
        return Response(FavoriteSyncResultSerializer(result).data)


class NoteSyncView(BaseView):
    permission_classes = [IsStudent]

    @extend_schema(request=NoteInputSerializer(many=True), responses=NoteSyncResultSerializer)
    def put(self, request: Request) -> Response:
        """Merge the notes by last write and return all of the caller's."""
        result = process_sync_request(request, Note, NoteInputSerializer())
        return Response(NoteSyncResultSerializer(result).data)


class TipListView(BaseView):
    permission_classes = [AllowAny]

    @extend_schema(auth=[], responses=TipArticleSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(TipArticleSerializer(TipArticle.objects.order_by("order"), many=True).data)


def process_sync_request(
    request: Request, model: type[RecordT], record_serializer: RecordInputSerializer
) -> dict[str, Any]:
    user = get_user(request)
    values_by_index, rejected_records = validate_records(request.data, record_serializer)
    rejected_records += sync_records(model=model, user=user, values_by_index=values_by_index)
    return {
        "records": get_synced_records(model, user),
        "rejected_records": sorted(rejected_records),
    }


def validate_records(
    body: Any, record_serializer: RecordInputSerializer
) -> tuple[dict[int, dict[str, Any]], list[RejectedRecord]]:
    """Validate each record of `body` separately, so that an invalid one blocks no other."""
    if not isinstance(body, list):
        raise ValidationError(f"body must be an array, got {type(body).__name__}", "not_a_list")
    if len(body) > MAX_SYNC_RECORDS:
        message = f"body must hold at most {MAX_SYNC_RECORDS} records, got {len(body)}"
        raise TooLargeError("too_many_records", message)

    values_by_index = {}
    rejected_records = []
    for index, record in enumerate(body):
        try:
            values_by_index[index] = record_serializer.run_validation(record)
        except ValidationError as error:
            detail = render_validation_error(error).data
            rejected_records.append(RejectedRecord(index, detail["code"], detail["message"]))
    return values_by_index, rejected_records
