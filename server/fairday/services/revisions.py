from collections.abc import Iterable
from uuid import UUID

from django.db.models import F
from django.utils import timezone

from fairday.events import publish_directory_changed
from fairday.models.fairs import Fair


def increment_fair_revisions(fair_ids: Iterable[UUID]) -> None:
    """Invalidate the cached directories. Call it in the transaction that changes their content."""
    # Ascending order keeps two transactions that update several fairs from deadlocking.
    for fair_id in sorted(set(fair_ids)):
        Fair.objects.filter(id=fair_id).update(
            revision=F("revision") + 1, updated_at=timezone.now()
        )
        publish_directory_changed(fair_id)
