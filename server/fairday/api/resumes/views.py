from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from fairday.api.authentication import get_user
from fairday.api.base import BaseView, validate_input
from fairday.api.downloads import mark_as_download
from fairday.api.permissions import IsStudent
from fairday.api.resumes.serializers import (
    ResumeAccessSummarySerializer,
    ResumeSerializer,
    ResumeUploadSerializer,
)
from fairday.selectors.resumes import get_readable_resumes, get_resume_readers
from fairday.services.resumes import delete_resume, download_resume, upload_resume

PDF_MEDIA_TYPE = "application/pdf"


class OwnResumeView(BaseView):
    permission_classes = [IsStudent]
    parser_classes = [CamelCaseMultiPartParser]

    @extend_schema(request=ResumeUploadSerializer, responses={201: ResumeSerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(ResumeUploadSerializer(data=request.data))
        resume = upload_resume(student=get_user(request), **values)
        return Response(ResumeSerializer(resume).data, status=status.HTTP_201_CREATED)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_resume(student=get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ResumeAccessView(BaseView):
    permission_classes = [IsStudent]

    @extend_schema(responses=ResumeAccessSummarySerializer)
    def get(self, request: Request) -> Response:
        student = get_user(request)
        summary = {
            "readers": get_resume_readers(student),
            "history": student.resume_accesses.select_related("reader").order_by("-opened_at"),
        }
        return Response(ResumeAccessSummarySerializer(summary).data)


class ResumeFileView(BaseView):
    @extend_schema(responses={(200, PDF_MEDIA_TYPE): OpenApiTypes.BINARY})
    def get(self, request: Request, resume_id: UUID) -> HttpResponse:
        reader = get_user(request)
        resume = get_object_or_404(get_readable_resumes(reader), id=resume_id)
        content = download_resume(reader=reader, resume=resume)
        return mark_as_download(HttpResponse(content, PDF_MEDIA_TYPE), resume.file_name)
