from django.urls import path

from fairday.api.resumes.views import OwnResumeView, ResumeAccessView, ResumeFileView

urlpatterns = [
    path("me/resume", OwnResumeView.as_view()),
    path("me/resume/access", ResumeAccessView.as_view()),
    path("resumes/<uuid:resume_id>/file", ResumeFileView.as_view()),
]
