"""The waitlist only notifies. It never books, because a booking shares the student's résumé."""

from collections.abc import Sequence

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
    """Tell each waiting student the first of `opened_slots` that they could book, if any."""
    entries = WaitlistEntry.objects.filter(
        fair_employer__in={slot.fair_employer_id for slot in opened_slots}
    ).values_list("student", "fair_employer", "student__resume")
    if not entries:
        return
    held_bookings = get_held_bookings({student_id for student_id, _, _ in entries})

    recipients = []
    for student_id, fair_employer_id, resume_id in entries:
        for slot in opened_slots:
            if slot.fair_employer_id == fair_employer_id and is_bookable(
                slot, held_bookings[student_id], has_resume=resume_id is not None
            ):
                recipients.append((student_id, slot))
                break
    notify_slots_opened(recipients)
