from django.urls import path

from fairday.api.exports.views import BookingsCsvView, ResumesZipView

urlpatterns = [
    path("fairs/<uuid:fair_id>/bookings.csv", BookingsCsvView.as_view()),
    path("fairs/<uuid:fair_id>/resumes.zip", ResumesZipView.as_view()),
]
