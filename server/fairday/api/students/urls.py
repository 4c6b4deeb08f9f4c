from django.urls import path

from fairday.api.students.views import StudentListView

urlpatterns = [path("students", StudentListView.as_view())]
