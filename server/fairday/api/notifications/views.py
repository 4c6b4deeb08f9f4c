from typing import Any
from uuid import UUID, uuid4

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from fairday.api.authentication import get_user
from fairday.api.base import BaseView, validate_input
from fairday.api.notifications.serializers import (
    AnnouncementInputSerializer,
    AnnouncementSerializer,
    MarkNotificationsReadSerializer,
    NotificationSerializer,
)
from fairday.api.pagination import ForwardCursorPagination
from fairday.api.permissions import IsCounselor, IsReadOnly
from fairday.selectors.fairs import get_active_fairs, get_managed_fairs
from fairday.services.announcements import create_announcement
from fairday.services.notifications import mark_notifications_read


class NotificationPagination(ForwardCursorPagination):
    ordering = ("-created_at", "id")
    page_size = 50

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        page_schema = super().get_paginated_response_schema(schema)
        page_schema["required"].append("unread_count")
        page_schema["properties"]["unread_count"] = {"type": "integer"}
        return page_schema


class NotificationListView(BaseView):
    pagination_class = NotificationPagination

    @extend_schema(responses=NotificationSerializer(many=True))
    def get(self, request: Request) -> Response:
        notifications = get_user(request).notifications.all()
        paginator = self.pagination_class()
        page = paginator.paginate_queryset(notifications, request)
        response = paginator.get_paginated_response(NotificationSerializer(page, many=True).data)
        response.data["unread_count"] = notifications.filter(read_at=None).count()
        return response


class MarkNotificationsReadView(BaseView):
    @extend_schema(request=MarkNotificationsReadSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        values = validate_input(MarkNotificationsReadSerializer(data=request.data))
        mark_notifications_read(user=get_user(request), notification_ids=values.get("ids"))
        return Response(status=status.HTTP_204_NO_CONTENT)


class AnnouncementListView(BaseView):
    permission_classes = [IsReadOnly | IsCounselor]

    @extend_schema(auth=[], responses=AnnouncementSerializer(many=True))
    def get(self, request: Request, fair_id: UUID) -> Response:
        fair = get_object_or_404(get_active_fairs(), id=fair_id)
        announcements = fair.announcements.order_by("-created_at")
        return Response(AnnouncementSerializer(announcements, many=True).data)

    @extend_schema(
        request=AnnouncementInputSerializer,
        responses={200: AnnouncementSerializer, 201: AnnouncementSerializer},
    )
    def post(self, request: Request, fair_id: UUID) -> Response:
        fair = get_object_or_404(get_managed_fairs(get_user(request)), id=fair_id)
        values = validate_input(AnnouncementInputSerializer(data=request.data))
        announcement_id = values.pop("id", uuid4())
        announcement, is_created = create_announcement(
            fair=fair, announcement_id=announcement_id, **values
        )
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return Response(AnnouncementSerializer(announcement).data, status=status_code)
