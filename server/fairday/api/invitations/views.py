from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from fairday.api.authentication import get_user
from fairday.api.base import BaseView, validate_input
from fairday.api.invitations.serializers import (
    EmployerQuerySerializer,
    InvitationSerializer,
    InviteCodeSerializer,
    RecruiterAccountSerializer,
)
from fairday.api.permissions import IsCounselor, IsRecruiter
from fairday.models.accounts import School
from fairday.selectors.accounts import get_open_invite_codes, get_visible_recruiters
from fairday.services.accounts import delete_account
from fairday.services.invite_codes import (
    create_invite_code,
    normalize_invite_code,
    revoke_invite_code,
)


class InviteCodeListView(BaseView):
    permission_classes = [IsCounselor]

    @extend_schema(parameters=[EmployerQuerySerializer], responses=InviteCodeSerializer(many=True))
    def get(self, request: Request) -> Response:
        filters = validate_input(EmployerQuerySerializer(data=request.query_params))
        invite_codes = (
            get_open_invite_codes(get_user(request))
            .filter(**filters)
            .select_related("employer")
            .order_by("-expires_at")
        )
        return Response(InviteCodeSerializer(invite_codes, many=True).data)

    @extend_schema(request=InvitationSerializer, responses={201: InviteCodeSerializer})
    def post(self, request: Request) -> Response:
        employer_id = validate_input(InvitationSerializer(data=request.data)).get("employer_id")
        school = get_object_or_404(School, id=get_user(request).school_id)
        employer = get_object_or_404(school.employers, id=employer_id) if employer_id else None
        invite_code = create_invite_code(school=school, employer=employer)
        return Response(InviteCodeSerializer(invite_code).data, status=status.HTTP_201_CREATED)


class InviteCodeDetailView(BaseView):
    permission_classes = [IsCounselor]

    @extend_schema(responses={204: None})
    def delete(self, request: Request, code: str) -> Response:
        invite_code = get_object_or_404(
            get_open_invite_codes(get_user(request)), code=normalize_invite_code(code)
        )
        revoke_invite_code(invite_code=invite_code)
        return Response(status=status.HTTP_204_NO_CONTENT)


class RecruiterListView(BaseView):
    permission_classes = [IsCounselor | IsRecruiter]

    @extend_schema(
        parameters=[EmployerQuerySerializer], responses=RecruiterAccountSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        filters = validate_input(EmployerQuerySerializer(data=request.query_params))
        recruiters = (
            get_visible_recruiters(get_user(request))
            .filter(**filters)
            .select_related("user", "employer")
            .order_by("employer__name", "user__display_name")
        )
        return Response(RecruiterAccountSerializer(recruiters, many=True).data)


class RecruiterDetailView(BaseView):
    permission_classes = [IsCounselor]

    @extend_schema(responses={204: None})
    def delete(self, request: Request, recruiter_id: UUID) -> Response:
        """Delete the recruiter's account and future slots."""
        recruiter = get_object_or_404(
            get_visible_recruiters(get_user(request)).select_related("user"), id=recruiter_id
        )
        delete_account(user=recruiter.user)
        return Response(status=status.HTTP_204_NO_CONTENT)
