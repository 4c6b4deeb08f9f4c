from datetime import timedelta

from django.utils import timezone

from fairday.models.fairs import Fair
from fairday.models.notifications import Notification, OutboxMessage, OutboxTransport
from tests.factories import FairFactory


def create_past_fair(**fields):
    return FairFactory(starts_at=timezone.now() - timedelta(days=2), **fields)


def get_names(response):
    return [record["name"] for record in response.json()]


def get_invalid_field_names(response):
    assert response.status_code == 400
    return [field_path.split(".")[0] for field_path in response.json()["fields"]]


def get_revision(fair):
    return Fair.objects.get(id=fair.id).revision


def get_notified_user_ids(**filters):
    return sorted(Notification.objects.filter(**filters).values_list("user_id", flat=True))


def get_emailed_user_ids():
    emails = OutboxMessage.objects.filter(transport=OutboxTransport.EMAIL)
    return sorted(emails.values_list("user_id", flat=True))
