from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from fairday.api.authentication import get_user
from fairday.api.base import BaseView
from fairday.api.bookings.serializers import WaitlistEntrySerializer
from fairday.api.permissions import IsStudent
from fairday.models.fairs import FairEmployer
from fairday.selectors.fairs import get_active_fair_employers, get_active_fairs
from fairday.selectors.waitlist import get_waitlisted_fair_employers
from fairday.services.waitlist import join_waitlist, leave_waitlist


class WaitlistView(BaseView):
    permission_classes = [IsStudent]

    @extend_schema(responses=WaitlistEntrySerializer(many=True))
    def get(self, request: Request, fair_id: UUID) -> Response:
        """List the employers whose waitlist the student is on."""
        fair = get_object_or_404(get_active_fairs(), id=fair_id)
        fair_employers = get_waitlisted_fair_employers(get_user(request), fair)
        return Response(WaitlistEntrySerializer(fair_employers, many=True).data)


class WaitlistEntryView(BaseView):
    permission_classes = [IsStudent]

    @extend_schema(request=None, responses={204: None})
    def put(self, request: Request, fair_id: UUID, employer_id: UUID) -> Response:
        fair_employer = self.get_fair_employer(fair_id, employer_id)
        join_waitlist(student=get_user(request), fair_employer=fair_employer)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, fair_id: UUID, employer_id: UUID) -> Response:
        fair_employer = self.get_fair_employer(fair_id, employer_id)
        leave_waitlist(student=get_user(request), fair_employer=fair_employer)
        return Response(status=status.HTTP_204_NO_CONTENT)

    def get_fair_employer(self, fair_id: UUID, employer_id: UUID) -> FairEmployer:
        fair_employers = get_active_fair_employers().select_related("fair")
        return get_object_or_404(fair_employers, fair=fair_id, employer=employer_id)
