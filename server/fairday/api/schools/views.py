from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response

from fairday.api.base import BaseView
from fairday.api.schools.serializers import SchoolSerializer
from fairday.models.accounts import School


class SchoolListView(BaseView):
    permission_classes = [AllowAny]

    @extend_schema(auth=[], responses=SchoolSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(SchoolSerializer(School.objects.order_by("name"), many=True).data)
