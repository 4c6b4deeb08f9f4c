from django.urls import path

from fairday.api.imports.views import EmployerImportView, ImportTemplateView

urlpatterns = [
    path("fairs/<uuid:fair_id>/employers/import", EmployerImportView.as_view()),
    path("employers/import-template.csv", ImportTemplateView.as_view()),
]
