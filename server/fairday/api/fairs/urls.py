from django.urls import path

from fairday.api.fairs.views import FairDetailView, FairListView, FloorPlanView, ImageView

urlpatterns = [
    path("fairs", FairListView.as_view()),
    path("fairs/<uuid:fair_id>", FairDetailView.as_view()),
    path("fairs/<uuid:fair_id>/floor-plan", FloorPlanView.as_view()),
    path("images/<uuid:image_id>.webp", ImageView.as_view()),
]
