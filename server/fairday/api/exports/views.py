from uuid import UUID

from django.http import HttpResponse, StreamingHttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from fairday.api.authentication import get_user
from fairday.api.base import BaseView
from fairday.api.downloads import mark_as_download
from fairday.api.permissions import IsCounselor, IsRecruiter
from fairday.api.streaming import UnbufferedStreamingResponse
from fairday.exporting.bookings_csv import render_bookings_csv
from fairday.exporting.resumes_zip import stream_resumes_zip
from fairday.models.accounts import Role
from fairday.selectors.exports import get_exportable_bookings, get_exportable_resumes
from fairday.selectors.fairs import get_own_fairs
from fairday.services.resume_access import record_resume_access


class BookingsCsvView(BaseView):
    permission_classes = [IsRecruiter | IsCounselor]

    @extend_schema(operation_id="exportBookings", responses={(200, "text/csv"): OpenApiTypes.STR})
    def get(self, request: Request, fair_id: UUID) -> HttpResponse:
        """Download a recruiter's candidates, or the bookings of a counselor's linked students."""
        user = get_user(request)
        fair = get_object_or_404(get_own_fairs(user), id=fair_id)
        content = render_bookings_csv(
            get_exportable_bookings(user, fair),
            timezone_name=fair.timezone,
            include_evaluations=user.role == Role.RECRUITER,
        )
        response = HttpResponse(content, content_type="text/csv; charset=utf-8")
        return mark_as_download(response, f"{fair.name} bookings.csv")


class ResumesZipView(BaseView):
    permission_classes = [IsRecruiter]
    # HEAD would log an access to résumés that it never sends.
    http_method_names = ["get"]

    @extend_schema(
        operation_id="exportResumes", responses={(200, "application/zip"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, fair_id: UUID) -> StreamingHttpResponse:
        """Download the résumés of the students who booked the caller's employer at the fair."""
        user = get_user(request)
        fair = get_object_or_404(get_own_fairs(user), id=fair_id)
        resumes = list(get_exportable_resumes(user, fair))
        record_resume_access(reader=user, resumes=resumes)
        response = UnbufferedStreamingResponse(
            stream_resumes_zip(resumes), content_type="application/zip"
        )
        return mark_as_download(response, f"{fair.name} resumes.zip")
