from uuid import UUID

from django.http import HttpResponse
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from fairday.api.base import BaseView, validate_input
from fairday.api.downloads import mark_as_download
from fairday.api.fairs.views import get_managed_fair_or_404
from fairday.api.imports.serializers import EmployerImportSerializer, ImportReportSerializer
from fairday.api.permissions import IsCounselor
from fairday.importing.template import TEMPLATE_CONTENT
from fairday.services.employer_import import import_employers


class EmployerImportView(BaseView):
    permission_classes = [IsCounselor]
    parser_classes = [CamelCaseMultiPartParser]

    @extend_schema(request=EmployerImportSerializer, responses=ImportReportSerializer)
    def post(self, request: Request, fair_id: UUID) -> Response:
        """Preview or apply a spreadsheet. With errors, only `skipInvalidRows` writes anything."""
        fair = get_managed_fair_or_404(request, fair_id)
        options = validate_input(EmployerImportSerializer(data=request.data))
        return Response(ImportReportSerializer(import_employers(fair=fair, **options)).data)


class ImportTemplateView(BaseView):
    permission_classes = [IsCounselor]

    @extend_schema(responses={(200, "text/csv"): OpenApiTypes.STR})
    def get(self, request: Request) -> HttpResponse:
        """Download the header row of an employer spreadsheet."""
        response = HttpResponse(TEMPLATE_CONTENT, content_type="text/csv; charset=utf-8")
        return mark_as_download(response, "Fairday employers.csv")
