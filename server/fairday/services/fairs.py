from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fairday.errors import ConflictError, InvalidInputError
from fairday.limits import MAX_SLOT_MINUTES
from fairday.models.accounts import User
from fairday.models.fairs import Fair
from fairday.selectors.fairs import get_active_fair_employers
from fairday.selectors.slots import get_fair_slots
from fairday.services.cancellations import delete_future_slots
from fairday.services.directory_notices import notify_fair_cancelled
from fairday.services.locks import lock_fair
from fairday.services.model_fields import assign_fields
from fairday.services.revisions import increment_fair_revisions


def create_fair(*, counselor: User, fair_id: UUID, values: dict[str, Any]) -> bool:
    """Return False for a retry, which applies `values` to the fair that the first call created."""
    validate_ends_after_start(Fair(**values))
    defaults = values | {"school_id": counselor.school_id}
    fair, is_created = Fair.objects.get_or_create(id=fair_id, defaults=defaults)
    if fair.school_id != counselor.school_id or fair.deleted_at:
        raise ConflictError("id_taken", f"id {fair_id} belongs to another fair")
    if not is_created:
        update_fair(fair_id=fair_id, values=values)
    return is_created


@transaction.atomic
def update_fair(*, fair_id: UUID, values: dict[str, Any]) -> None:
    fair = lock_fair(fair_id)
    assign_fields(fair, values)
    validate_ends_after_start(fair)
    validate_hours_cover_slots(fair)
    fair.save(update_fields=values)
    increment_fair_revisions([fair.id])


@transaction.atomic
def delete_fair(*, fair_id: UUID) -> None:
    fair = lock_fair(fair_id)
    fair_employers = get_active_fair_employers().filter(fair=fair)
    cancelled_bookings = delete_future_slots(fair_employers=fair_employers)
    notify_fair_cancelled(
        fair=fair, fair_employers=list(fair_employers), cancelled_bookings=cancelled_bookings
    )
    fair.deleted_at = timezone.now()
    fair.save(update_fields=["deleted_at"])
    increment_fair_revisions([fair.id])


def validate_ends_after_start(fair: Fair) -> None:
    if fair.ends_at <= fair.starts_at:
        raise InvalidInputError(
            "fair_ends_before_start",
            f"endsAt must be after startsAt {fair.starts_at.isoformat()}, "
            f"got {fair.ends_at.isoformat()}",
            field_name="ends_at",
        )


def validate_hours_cover_slots(fair: Fair) -> None:
    # Only a slot that starts before the fair or near its end can lie outside it.
    last_safe_start = fair.ends_at - timedelta(minutes=MAX_SLOT_MINUTES)
    slots = get_fair_slots(fair).exclude(starts_at__range=(fair.starts_at, last_safe_start))
    excluded_slot_count = sum(
        slot.starts_at < fair.starts_at or slot.ends_at > fair.ends_at
        for slot in slots.select_related(None).only("starts_at", "minutes")
    )
    if excluded_slot_count:
        raise ConflictError(
            "fair_hours_exclude_slots",
            f"startsAt {fair.starts_at.isoformat()} and endsAt {fair.ends_at.isoformat()} "
            f"exclude {excluded_slot_count} of the fair's slots",
        )
