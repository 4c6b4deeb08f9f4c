import gc

from django.urls import include, path

from fairday.api.health import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    # Django tries the patterns in order, so these three, which are requested most, come first.
    path("", include("fairday.api.directory.urls")),
    path("", include("fairday.api.bookings.urls")),
    path("", include("fairday.api.slots.urls")),
    path("", include("fairday.api.accounts.urls")),
    path("", include("fairday.api.exports.urls")),
    path("", include("fairday.api.fairs.urls")),
    path("", include("fairday.api.imports.urls")),
    path("", include("fairday.api.invitations.urls")),
    path("", include("fairday.api.notifications.urls")),
    path("", include("fairday.api.planning.urls")),
    path("", include("fairday.api.reports.urls")),
    path("", include("fairday.api.resumes.urls")),
    path("", include("fairday.api.schools.urls")),
    path("", include("fairday.api.students.urls")),
]

# All views and their libraries are now loaded, under WSGI and ASGI alike. Without this call, each
# full garbage collection during a large import or list would traverse their objects again.
gc.freeze()
