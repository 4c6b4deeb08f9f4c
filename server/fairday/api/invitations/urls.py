from django.urls import path

from fairday.api.invitations import views

urlpatterns = [
    path("invite-codes", views.InviteCodeListView.as_view()),
    path("invite-codes/<str:code>", views.InviteCodeDetailView.as_view()),
    path("recruiters", views.RecruiterListView.as_view()),
    path("recruiters/<uuid:recruiter_id>", views.RecruiterDetailView.as_view()),
]
