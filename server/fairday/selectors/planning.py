from typing import TypeVar

from django.db.models import F, QuerySet

from fairday.models.accounts import User
from fairday.models.planning import Favorite, Note

RecordT = TypeVar("RecordT", Favorite, Note)


def get_synced_records(model: type[RecordT], user: User) -> QuerySet[RecordT]:
    """Return all favorites or notes of `user`, tombstones included. Nobody else may read them."""
    records = model.objects.filter(user=user).order_by("updated_at", "id")
    return records.annotate(
        fair_id=F("fair_employer__fair_id"),
        employer_id=F("fair_employer__employer_id"),
        employer_name=F("fair_employer__employer__name"),
    )
