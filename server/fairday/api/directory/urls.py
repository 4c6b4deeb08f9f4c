from django.urls import path

from fairday.api.directory import views

urlpatterns = [
    path("fairs/<uuid:fair_id>/employers", views.DirectoryView.as_view()),
    path("fairs/<uuid:fair_id>/employers/<uuid:employer_id>", views.DirectoryEntryView.as_view()),
    path("fairs/<uuid:fair_id>/booths", views.BoothListView.as_view()),
    path("employers", views.EmployerListView.as_view()),
    path("employers/<uuid:employer_id>/logo", views.LogoView.as_view()),
]
