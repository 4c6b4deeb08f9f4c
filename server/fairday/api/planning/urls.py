from django.urls import path

from fairday.api.planning.views import FavoriteSyncView, NoteSyncView, TipListView

urlpatterns = [
    path("favorites", FavoriteSyncView.as_view()),
    path("notes", NoteSyncView.as_view()),
    path("tips", TipListView.as_view()),
]
