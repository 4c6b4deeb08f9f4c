from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from fairday.api.authentication import get_user
from fairday.api.base import BaseView, validate_input
from fairday.api.pagination import ForwardCursorPagination
from fairday.api.permissions import IsCounselor
from fairday.api.students.serializers import StudentQuerySerializer, StudentSerializer
from fairday.selectors.students import search_linked_students


class StudentPagination(ForwardCursorPagination):
    ordering = ("sort_name", "id")


class StudentListView(BaseView):
    permission_classes = [IsCounselor]
    pagination_class = StudentPagination

    @extend_schema(parameters=[StudentQuerySerializer], responses=StudentSerializer(many=True))
    def get(self, request: Request) -> Response:
        query = validate_input(StudentQuerySerializer(data=request.query_params))
        students = search_linked_students(get_user(request), query["search"])
        paginator = self.pagination_class()
        page = paginator.paginate_queryset(students, request)
        return paginator.get_paginated_response(StudentSerializer(page, many=True).data)
