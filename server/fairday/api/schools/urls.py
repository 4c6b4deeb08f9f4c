from django.urls import path

from fairday.api.schools.views import SchoolListView

urlpatterns = [path("schools", SchoolListView.as_view())]
