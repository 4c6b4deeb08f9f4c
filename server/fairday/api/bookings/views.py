from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from fairday.api.authentication import get_user
from fairday.api.base import BaseView, validate_input
from fairday.api.bookings.serializers import (
    AttendanceSerializer,
    BookingFilterSerializer,
    BookingSerializer,
    BookingWithEvaluationSerializer,
    EvaluationInputSerializer,
    SlotChoiceSerializer,
    serialize_booking,
    serialize_bookings,
)
from fairday.api.downloads import mark_as_download
from fairday.api.pagination import ForwardCursorPagination
from fairday.api.permissions import IsReadOnly, IsRecruiter, IsStudent
from fairday.exporting.calendar import render_calendar
from fairday.models.accounts import User
from fairday.selectors.bookings import (
    filter_bookings,
    get_calendar_bookings,
    get_visible_bookings,
    load_booking_details,
)
from fairday.selectors.fairs import get_active_fairs
from fairday.services.attendance import record_attendance, save_evaluation
from fairday.services.bookings import (
    BookingResult,
    cancel_booking,
    create_booking,
    reschedule_booking,
)

BOOKING_RESULT_RESPONSES = {200: BookingSerializer, 201: BookingSerializer}


class BookingPagination(ForwardCursorPagination):
    ordering = ("starts_at", "id")


def render_booking_result(result: BookingResult, student: User) -> Response:
    status_code = status.HTTP_201_CREATED if result.created else status.HTTP_200_OK
    return Response(serialize_booking(result.booking, student), status=status_code)


class BookingListView(BaseView):
    permission_classes = [IsStudent | (IsReadOnly & IsAuthenticated)]
    pagination_class = BookingPagination

    @extend_schema(
        parameters=[BookingFilterSerializer], responses=BookingWithEvaluationSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        """List the bookings that the caller may see, in every state, by start time."""
        user = get_user(request)
        filters = validate_input(BookingFilterSerializer(data=request.query_params))
        bookings = filter_bookings(get_visible_bookings(user), **filters)
        paginator = self.pagination_class()
        # Given one query, PostgreSQL joins the details to every booking before it picks the page.
        page = load_booking_details(paginator.paginate_queryset(bookings, request) or [])
        return paginator.get_paginated_response(serialize_bookings(page, user))

    @extend_schema(request=SlotChoiceSerializer, responses=BOOKING_RESULT_RESPONSES)
    def post(self, request: Request) -> Response:
        """Book a slot. A slot that the student already holds answers 200 with that booking."""
        student = get_user(request)
        choice = validate_input(SlotChoiceSerializer(data=request.data))
        return render_booking_result(create_booking(student=student, **choice), student)


class BookingRescheduleView(BaseView):
    permission_classes = [IsStudent]

    @extend_schema(request=SlotChoiceSerializer, responses=BOOKING_RESULT_RESPONSES)
    def post(self, request: Request, booking_id: UUID) -> Response:
        """Replace the booking with one of the same employer and fair. A repeat answers 200."""
        student = get_user(request)
        booking = get_object_or_404(get_visible_bookings(student), id=booking_id)
        choice = validate_input(SlotChoiceSerializer(data=request.data))
        result = reschedule_booking(student=student, booking=booking, **choice)
        return render_booking_result(result, student)


class BookingCancelView(BaseView):
    permission_classes = [IsStudent | IsRecruiter]

    @extend_schema(request=None, responses=BookingWithEvaluationSerializer)
    def post(self, request: Request, booking_id: UUID) -> Response:
        user = get_user(request)
        booking = get_object_or_404(get_visible_bookings(user), id=booking_id)
        return Response(serialize_booking(cancel_booking(user=user, booking=booking), user))


class BookingAttendanceView(BaseView):
    permission_classes = [IsRecruiter]

    @extend_schema(request=AttendanceSerializer, responses=BookingWithEvaluationSerializer)
    def post(self, request: Request, booking_id: UUID) -> Response:
        user = get_user(request)
        booking = get_object_or_404(get_visible_bookings(user), id=booking_id)
        attendance = validate_input(AttendanceSerializer(data=request.data))
        return Response(serialize_booking(record_attendance(booking=booking, **attendance), user))


class BookingEvaluationView(BaseView):
    permission_classes = [IsRecruiter]

    @extend_schema(request=EvaluationInputSerializer, responses=BookingWithEvaluationSerializer)
    def put(self, request: Request, booking_id: UUID) -> Response:
        user = get_user(request)
        booking = get_object_or_404(get_visible_bookings(user), id=booking_id)
        evaluation = validate_input(EvaluationInputSerializer(data=request.data))
        return Response(serialize_booking(save_evaluation(booking=booking, **evaluation), user))


class CalendarView(BaseView):
    permission_classes = [IsStudent]

    @extend_schema(
        operation_id="fairs_calendar_retrieve", responses={(200, "text/calendar"): OpenApiTypes.STR}
    )
    def get(self, request: Request, fair_id: UUID) -> HttpResponse:
        fair = get_object_or_404(get_active_fairs(), id=fair_id)
        calendar = render_calendar(fair, get_calendar_bookings(get_user(request), fair.id))
        response = HttpResponse(calendar, content_type="text/calendar; charset=utf-8")
        return mark_as_download(response, f"{fair.name}.ics")
