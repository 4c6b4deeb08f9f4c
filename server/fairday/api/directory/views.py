from uuid import UUID

from django.db.models.functions import Lower
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from fairday.api.authentication import get_user
from fairday.api.base import BaseView, validate_input
from fairday.api.directory.responses import build_directory_response
from fairday.api.directory.serializers import (
    BoothInputSerializer,
    BoothSerializer,
    DirectoryEntryInputSerializer,
    DirectoryEntrySerializer,
    EmployerSerializer,
    NewDirectoryEntrySerializer,
)
from fairday.api.fairs.serializers import ImageUploadSerializer
from fairday.api.fairs.views import get_managed_fair_or_404
from fairday.api.permissions import IsCounselor, IsReadOnly
from fairday.selectors.directory import get_directory_entries
from fairday.selectors.fairs import get_managed_employers
from fairday.services.booths import update_booths
from fairday.services.fair_employers import (
    add_fair_employer,
    update_fair_employer,
    withdraw_fair_employer,
)
from fairday.services.images import replace_logo


class DirectoryView(BaseView):
    permission_classes = [IsReadOnly | IsCounselor]

    @extend_schema(
        auth=[],
        parameters=[
            OpenApiParameter("If-None-Match", location=OpenApiParameter.HEADER),
            OpenApiParameter("ETag", location=OpenApiParameter.HEADER, response=[200, 304]),
        ],
        responses={200: DirectoryEntrySerializer(many=True), 304: None},
    )
    def get(self, request: Request, fair_id: UUID) -> HttpResponse:
        return build_directory_response(request, fair_id)

    @extend_schema(request=NewDirectoryEntrySerializer, responses={201: DirectoryEntrySerializer})
    def post(self, request: Request, fair_id: UUID) -> Response:
        fair = get_managed_fair_or_404(request, fair_id)
        values = validate_input(NewDirectoryEntrySerializer(data=request.data))
        employer_id = values.pop("employer_id", None)
        fair_employer = add_fair_employer(fair=fair, employer_id=employer_id, values=values)
        return build_entry_response(fair.id, fair_employer.employer_id, status.HTTP_201_CREATED)


class DirectoryEntryView(BaseView):
    permission_classes = [IsCounselor]

    @extend_schema(request=DirectoryEntryInputSerializer, responses=DirectoryEntrySerializer)
    def patch(self, request: Request, fair_id: UUID, employer_id: UUID) -> Response:
        fair = get_managed_fair_or_404(request, fair_id)
        values = validate_input(DirectoryEntryInputSerializer(data=request.data))
        update_fair_employer(fair=fair, employer_id=employer_id, values=values)
        return build_entry_response(fair.id, employer_id)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, fair_id: UUID, employer_id: UUID) -> Response:
        fair = get_managed_fair_or_404(request, fair_id)
        withdraw_fair_employer(fair_id=fair.id, employer_id=employer_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class BoothListView(BaseView):
    permission_classes = [IsCounselor]

    @extend_schema(request=BoothInputSerializer(many=True), responses=BoothSerializer(many=True))
    def put(self, request: Request, fair_id: UUID) -> Response:
        fair = get_managed_fair_or_404(request, fair_id)
        booths = validate_input(BoothInputSerializer(data=request.data, many=True))
        fair_employers = update_booths(fair_id=fair.id, booths=booths)
        return Response(BoothSerializer(fair_employers, many=True).data)


class EmployerListView(BaseView):
    permission_classes = [IsCounselor]

    @extend_schema(responses=EmployerSerializer(many=True))
    def get(self, request: Request) -> Response:
        employers = get_managed_employers(get_user(request)).order_by(Lower("name"), "id")
        return Response(EmployerSerializer(employers, many=True).data)


class LogoView(BaseView):
    permission_classes = [IsCounselor]
    parser_classes = [MultiPartParser]

    @extend_schema(request=ImageUploadSerializer, responses=EmployerSerializer)
    def put(self, request: Request, employer_id: UUID) -> Response:
        employer = get_object_or_404(get_managed_employers(get_user(request)), id=employer_id)
        upload = validate_input(ImageUploadSerializer(data=request.data))
        employer = replace_logo(employer=employer, file=upload["file"])
        return Response(EmployerSerializer(employer).data)


def build_entry_response(
    fair_id: UUID, employer_id: UUID, status_code: int = status.HTTP_200_OK
) -> Response:
    fair_employer = get_object_or_404(get_directory_entries(fair_id), employer=employer_id)
    return Response(DirectoryEntrySerializer(fair_employer).data, status=status_code)
