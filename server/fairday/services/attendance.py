"""What a recruiter records about a booking."""

from typing import Any

from django.db import transaction

from fairday.errors import ConflictError
from fairday.events import publish_employer_bookings_changed
from fairday.models.bookings import Booking, Evaluation
from fairday.selectors.bookings import get_detailed_booking
from fairday.services.booking_events import publish_booking_changes
from fairday.services.booking_rules import validate_booking_not_final
from fairday.services.locks import lock_booking, lock_user


@transaction.atomic
def record_attendance(*, booking: Booking, state: str) -> Booking:
    """`state` is `attended` or `noShow`. Repeating a call changes nothing."""
    booking = lock_booking(booking)
    if booking.state == state:
        return booking

    validate_booking_not_final(booking)
    if not booking.slot.has_started:
        raise ConflictError(
            "slot_not_started", f"slot {booking.slot_id} starts at {booking.starts_at.isoformat()}"
        )
    booking.state = state
    booking.save(update_fields=["state"])
    publish_booking_changes([booking])
    return booking


@transaction.atomic
def save_evaluation(
    *,
    booking: Booking,
    rating: int | None,
    text: str,
    expected_evaluation: dict[str, Any] | None = None,
) -> Booking:
    if booking.student_id is None:
        raise ConflictError(
            "student_deleted", f"the student account of booking {booking.id} is deleted"
        )
    # Account deletion removes evaluations under the same lock, so none can outlive the account.
    lock_user(booking.student_id)
    values = {"rating": rating, "text": text}
    # A retry after a lost response finds its own `values`, which is no conflict.
    if expected_evaluation and get_evaluation_values(booking) not in (expected_evaluation, values):
        raise ConflictError(
            "evaluation_changed",
            f"the evaluation of booking {booking.id} differs from expectedEvaluation",
        )
    Evaluation.objects.update_or_create(booking=booking, defaults=values)
    booking = get_detailed_booking(booking.id)
    # The student gets no event, since it would reveal that an evaluation was written.
    publish_employer_bookings_changed(booking.slot.fair_employer.employer_id)
    return booking


def get_evaluation_values(booking: Booking) -> dict[str, Any]:
    evaluation = Evaluation.objects.filter(booking=booking).first() or Evaluation()
    return {"rating": evaluation.rating, "text": evaluation.text}
