from django.urls import path

from fairday.api.notifications.views import (
    AnnouncementListView,
    MarkNotificationsReadView,
    NotificationListView,
)

urlpatterns = [
    path("me/notifications", NotificationListView.as_view()),
    path("me/notifications/read", MarkNotificationsReadView.as_view()),
    path("fairs/<uuid:fair_id>/announcements", AnnouncementListView.as_view()),
]
