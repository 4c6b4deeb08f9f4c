from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fairday.errors import ConflictError, InvalidInputError
from fairday.limits import MAX_SLOT_MINUTES
from fairday.models.accounts import Recruiter
from fairday.models.bookings import Slot
from fairday.models.fairs import Fair, FairEmployer
from fairday.selectors.slots import get_active_slots
from fairday.services.booking_events import publish_slot_changes
from fairday.services.booking_notices import notify_cancelled_by_employer
from fairday.services.booking_rules import is_overlapping, validate_slot_not_started
from fairday.services.cancellations import delete_locked_slots
from fairday.services.locks import lock_active_slot, lock_fair_employer, lock_user
from fairday.services.presence import track_directory_recruiters
from fairday.services.waitlist import notify_waitlist


@transaction.atomic
def create_slots(
    *,
    fair_employer: FairEmployer,
    recruiter_id: UUID,
    starts_at: datetime,
    minutes: int,
    slot_count: int,
    capacity: int,
    gap_minutes: int,
) -> list[Slot]:
    """Create `slot_count` consecutive slots, or none."""
    fair_employer = lock_fair_employer(fair_employer)
    recruiter = get_employer_recruiter(fair_employer.employer_id, recruiter_id)
    # The fair's lock alone would admit overlapping slots at two concurrent fairs.
    lock_user(recruiter.user_id)

    interval = timedelta(minutes=minutes + gap_minutes)
    slots = [
        Slot(
            fair_employer=fair_employer,
            recruiter=recruiter,
            starts_at=starts_at + interval * index,
            minutes=minutes,
            capacity=capacity,
        )
        for index in range(slot_count)
    ]
    validate_slot_times(fair_employer.fair, starts_at, slots[-1].ends_at)
    validate_recruiter_available(recruiter, slots)

    with track_directory_recruiters(fair_employer):
        Slot.objects.bulk_create(slots)
    publish_slot_changes(slots)
    notify_waitlist(opened_slots=slots)
    return slots


@transaction.atomic
def delete_slot(*, slot: Slot) -> None:
    """A slot that has started is refused: its bookings are final or await their attendance."""
    fair_employer = lock_fair_employer(slot.fair_employer)
    slot = lock_active_slot(slot.id)
    validate_slot_not_started(slot)
    with track_directory_recruiters(fair_employer):
        cancelled_bookings = delete_locked_slots([slot])
    notify_cancelled_by_employer(cancelled_bookings)


def get_employer_recruiter(employer_id: UUID, recruiter_id: UUID) -> Recruiter:
    try:
        return Recruiter.objects.select_related("user").get(id=recruiter_id, employer=employer_id)
    except Recruiter.DoesNotExist:
        raise InvalidInputError(
            "recruiter_not_found",
            f"recruiter_id must be a recruiter of employer {employer_id}, got {recruiter_id}",
            field_name="recruiter_id",
        ) from None


def validate_slot_times(fair: Fair, starts_at: datetime, ends_at: datetime) -> None:
    if starts_at < fair.starts_at or ends_at > fair.ends_at:
        raise InvalidInputError(
            "slot_outside_fair_hours",
            f"slots must lie between {fair.starts_at.isoformat()} and {fair.ends_at.isoformat()}, "
            f"got {starts_at.isoformat()} to {ends_at.isoformat()}",
            field_name="starts_at",
        )
    if starts_at <= timezone.now():
        raise InvalidInputError(
            "slot_in_past",
            f"starts_at must be in the future, got {starts_at.isoformat()}",
            field_name="starts_at",
        )


def validate_recruiter_available(recruiter: Recruiter, new_slots: Sequence[Slot]) -> None:
    nearby_slots = get_active_slots().filter(
        recruiter=recruiter,
        starts_at__gt=new_slots[0].starts_at - timedelta(minutes=MAX_SLOT_MINUTES),
        starts_at__lt=new_slots[-1].ends_at,
    )
    for existing_slot in nearby_slots:
        if any(is_overlapping(slot, existing_slot) for slot in new_slots):
            raise ConflictError(
                "slot_overlap",
                f"recruiter {recruiter.id} already has a slot at "
                f"{existing_slot.starts_at.isoformat()}",
            )
