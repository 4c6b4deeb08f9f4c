"""The waitlist only notifies. It never books, because a booking shares the student's résumé."""

from collections.abc import Sequence
from uuid import UUID

from django.db import transaction

from fairday.models.accounts import User
from fairday.models.bookings import Slot, WaitlistEntry
from fairday.models.fairs import FairEmployer
from fairday.models.resumes import Resume
from fairday.selectors.bookings import get_held_bookings
from fairday.services.booking_notices import notify_slots_opened
from fairday.services.booking_rules import (
    is_bookable,
    validate_booking_gate,
    validate_employer_not_booked,
)
from fairday.services.locks import lock_user


@transaction.atomic
def join_waitlist(*, student: User, fair_employer: FairEmployer) -> None:
    lock_user(student.id)
    validate_booking_gate(fair_employer, has_resume=Resume.objects.filter(user=student).exists())
    validate_employer_not_booked(fair_employer, get_held_bookings([student.id])[student.id])
    WaitlistEntry.objects.get_or_create(student=student, fair_employer=fair_employer)


def leave_waitlist(*, student: User, fair_employer: FairEmployer) -> None:
    WaitlistEntry.objects.filter(student=student, fair_employer=fair_employer).delete()


def notify_waitlist(*, opened_slots: Sequence[Slot]) -> None:
    """Send one notice per waitlist entry whose student could book one of `opened_slots`."""
    slots_by_entry_id = find_earliest_bookable_slots(opened_slots)
    # The entry's lock defers its student's account deletion until the notice is committed. An
    # entry that is already locked is being deleted or notified by another transaction.
    entries = WaitlistEntry.objects.filter(id__in=slots_by_entry_id).select_for_update(
        no_key=True, skip_locked=True
    )
    notify_slots_opened([(entry.student_id, slots_by_entry_id[entry.id]) for entry in entries])


def find_earliest_bookable_slots(slots: Sequence[Slot]) -> dict[UUID, Slot]:
    """Map the id of a waitlist entry to the earliest of `slots` that its student could book."""
    entry_rows = WaitlistEntry.objects.filter(
        fair_employer__in={slot.fair_employer_id for slot in slots}
    ).values_list("id", "student_id", "fair_employer_id", "student__resume", named=True)
    held_bookings = get_held_bookings({entry.student_id for entry in entry_rows})
    sorted_slots = sorted(slots, key=lambda slot: slot.starts_at)

    slots_by_entry_id = {}
    for entry_id, student_id, fair_employer_id, resume_id in entry_rows:
        for slot in sorted_slots:
            if slot.fair_employer_id == fair_employer_id and is_bookable(
                slot, held_bookings[student_id], has_resume=resume_id is not None
            ):
                slots_by_entry_id[entry_id] = slot
                break
    return slots_by_entry_id
