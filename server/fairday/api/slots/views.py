from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from fairday.api.authentication import get_user
from fairday.api.base import BaseView, validate_input
from fairday.api.permissions import IsReadOnly, IsRecruiter
from fairday.api.slots.serializers import SlotFilterSerializer, SlotSerializer, SlotSeriesSerializer
from fairday.models.accounts import Recruiter
from fairday.selectors.fairs import get_active_fairs, get_recruiter_fair_employers
from fairday.selectors.slots import get_fair_slots, get_managed_slots
from fairday.services.presence import set_presence
from fairday.services.slots import create_slots, delete_slot


class SlotListView(BaseView):
    permission_classes = [IsReadOnly | IsRecruiter]

    @extend_schema(auth=[], parameters=[SlotFilterSerializer], responses=SlotSerializer(many=True))
    def get(self, request: Request, fair_id: UUID) -> Response:
        """List the fair's slots by start time, including full and closed ones."""
        filters = validate_input(SlotFilterSerializer(data=request.query_params))
        fair = get_object_or_404(get_active_fairs(), id=fair_id)
        return Response(SlotSerializer(get_fair_slots(fair, **filters), many=True).data)

    @extend_schema(request=SlotSeriesSerializer, responses={201: SlotSerializer(many=True)})
    def post(self, request: Request, fair_id: UUID) -> Response:
        user = get_user(request)
        fair_employer = get_object_or_404(get_recruiter_fair_employers(user), fair=fair_id)
        series = validate_input(SlotSeriesSerializer(data=request.data))
        series.setdefault("recruiter_id", get_object_or_404(Recruiter, user=user).id)
        slots = create_slots(fair_employer=fair_employer, **series)
        return Response(SlotSerializer(slots, many=True).data, status=status.HTTP_201_CREATED)


class SlotDetailView(BaseView):
    permission_classes = [IsRecruiter]

    @extend_schema(responses={204: None})
    def delete(self, request: Request, slot_id: UUID) -> Response:
        """Delete a slot that has not started, cancel its bookings and notify their students."""
        delete_slot(slot=get_object_or_404(get_managed_slots(get_user(request)), id=slot_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PresenceView(BaseView):
    permission_classes = [IsRecruiter]

    @extend_schema(request=None, responses={204: None})
    def put(self, request: Request, fair_id: UUID) -> Response:
        return self.update_presence(request, fair_id, is_present=True)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, fair_id: UUID) -> Response:
        """A recruiter who has slots at the fair stays in its directory."""
        return self.update_presence(request, fair_id, is_present=False)

    def update_presence(self, request: Request, fair_id: UUID, *, is_present: bool) -> Response:
        user = get_user(request)
        fair_employer = get_object_or_404(get_recruiter_fair_employers(user), fair=fair_id)
        recruiter = get_object_or_404(Recruiter, user=user)
        set_presence(fair_employer=fair_employer, recruiter=recruiter, is_present=is_present)
        return Response(status=status.HTTP_204_NO_CONTENT)
