from django.urls import path

from fairday.api.bookings.views import (
    BookingAttendanceView,
    BookingCancelView,
    BookingEvaluationView,
    BookingListView,
    BookingRescheduleView,
    CalendarView,
)
from fairday.api.bookings.waitlist_views import WaitlistEntryView, WaitlistView

urlpatterns = [
    path("bookings", BookingListView.as_view()),
    path("bookings/<uuid:booking_id>/cancel", BookingCancelView.as_view()),
    path("bookings/<uuid:booking_id>/reschedule", BookingRescheduleView.as_view()),
    path("bookings/<uuid:booking_id>/attendance", BookingAttendanceView.as_view()),
    path("bookings/<uuid:booking_id>/evaluation", BookingEvaluationView.as_view()),
    path("fairs/<uuid:fair_id>/calendar.ics", CalendarView.as_view()),
    path("fairs/<uuid:fair_id>/waitlist", WaitlistView.as_view()),
    path("fairs/<uuid:fair_id>/employers/<uuid:employer_id>/waitlist", WaitlistEntryView.as_view()),
]
