from django.urls import path

from fairday.api.slots.views import PresenceView, SlotDetailView, SlotListView

urlpatterns = [
    path("fairs/<uuid:fair_id>/slots", SlotListView.as_view()),
    path("fairs/<uuid:fair_id>/presence", PresenceView.as_view()),
    path("slots/<uuid:slot_id>", SlotDetailView.as_view()),
]
