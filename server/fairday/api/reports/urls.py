from django.urls import path

from fairday.api.reports.views import FairReportView

urlpatterns = [path("fairs/<uuid:fair_id>/report", FairReportView.as_view())]
