from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from fairday.api.authentication import get_user
from fairday.api.base import BaseView
from fairday.api.permissions import IsCounselor
from fairday.api.reports.serializers import FairReportSerializer
from fairday.selectors.fairs import get_managed_fairs
from fairday.selectors.reports import get_fair_report


class FairReportView(BaseView):
    permission_classes = [IsCounselor]

    @extend_schema(responses=FairReportSerializer)
    def get(self, request: Request, fair_id: UUID) -> Response:
        counselor = get_user(request)
        fair = get_object_or_404(get_managed_fairs(counselor), id=fair_id)
        return Response(FairReportSerializer(get_fair_report(fair, counselor)).data)
