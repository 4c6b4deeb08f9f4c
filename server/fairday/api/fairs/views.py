from typing import Any
from uuid import UUID, uuid4

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotAuthenticated
from rest_framework.parsers import MultiPartParser
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response

from fairday.api.authentication import get_user
from fairday.api.base import BaseView, validate_input
from fairday.api.fairs.serializers import (
    FairCreationSerializer,
    FairInputSerializer,
    FairListQuerySerializer,
    FairSerializer,
    ImageUploadSerializer,
)
from fairday.api.permissions import IsCounselor, IsReadOnly
from fairday.models.fairs import Fair
from fairday.selectors.fairs import (
    annotate_fair_details,
    get_active_fairs,
    get_managed_fairs,
    get_own_fairs,
)
from fairday.services.fairs import create_fair, delete_fair, update_fair
from fairday.services.images import read_image, replace_floor_plan

# In OpenAPI, the empty requirement admits a caller without a token.
OPTIONAL_TOKEN_SECURITY: list[Any] = [{}, {"tokenAuth": []}]


class FairListView(BaseView):
    permission_classes = [IsReadOnly | IsCounselor]

    @extend_schema(
        auth=OPTIONAL_TOKEN_SECURITY,
        parameters=[FairListQuerySerializer],
        responses=FairSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = validate_input(FairListQuerySerializer(data=request.query_params))
        if query.get("scope") != "mine":
            fairs = get_active_fairs().filter(ends_at__gt=timezone.now())
        elif request.user.is_authenticated:
            fairs = get_own_fairs(get_user(request))
        else:
            raise NotAuthenticated("scope=mine requires a bearer token")
        fairs = annotate_fair_details(fairs).order_by("starts_at", "id")
        return Response(FairSerializer(fairs, many=True).data)

    @extend_schema(
        request=FairCreationSerializer, responses={200: FairSerializer, 201: FairSerializer}
    )
    def post(self, request: Request) -> Response:
        values = validate_input(FairCreationSerializer(data=request.data))
        fair_id = values.pop("id", uuid4())
        is_created = create_fair(counselor=get_user(request), fair_id=fair_id, values=values)
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return build_fair_response(fair_id, status_code)


class FairDetailView(BaseView):
    permission_classes = [IsReadOnly | IsCounselor]

    @extend_schema(auth=[], responses=FairSerializer)
    def get(self, request: Request, fair_id: UUID) -> Response:
        return build_fair_response(fair_id)

    @extend_schema(request=FairInputSerializer, responses=FairSerializer)
    def patch(self, request: Request, fair_id: UUID) -> Response:
        fair = get_managed_fair_or_404(request, fair_id)
        values = validate_input(FairInputSerializer(data=request.data, partial=True))
        update_fair(fair_id=fair.id, values=values)
        return build_fair_response(fair.id)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, fair_id: UUID) -> Response:
        delete_fair(fair_id=get_managed_fair_or_404(request, fair_id).id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class FloorPlanView(BaseView):
    permission_classes = [IsCounselor]
    parser_classes = [MultiPartParser]

    @extend_schema(request=ImageUploadSerializer, responses=FairSerializer)
    def put(self, request: Request, fair_id: UUID) -> Response:
        fair = get_managed_fair_or_404(request, fair_id)
        upload = validate_input(ImageUploadSerializer(data=request.data))
        replace_floor_plan(fair_id=fair.id, file=upload["file"])
        return build_fair_response(fair.id)


class ImageView(BaseView):
    permission_classes = [AllowAny]

    @extend_schema(
        operation_id="images_retrieve",
        auth=[],
        responses={(200, "image/webp"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, image_id: UUID) -> HttpResponse:
        body = read_image(image_id)
        headers = {
            "Cache-Control": "public, max-age=31536000, immutable",
            "Content-Length": len(body),
        }
        return HttpResponse(body, content_type="image/webp", headers=headers)


def get_managed_fair_or_404(request: Request, fair_id: UUID) -> Fair:
    return get_object_or_404(get_managed_fairs(get_user(request)), id=fair_id)


def build_fair_response(fair_id: UUID, status_code: int = status.HTTP_200_OK) -> Response:
    fair = get_object_or_404(annotate_fair_details(get_active_fairs()), id=fair_id)
    return Response(FairSerializer(fair).data, status=status_code)
