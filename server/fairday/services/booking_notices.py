"""The wording of notices about bookings and waitlists."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from fairday.exporting.calendar import format_location
from fairday.formatting import format_local_date, format_local_time
from fairday.models.bookings import Booking, Slot
from fairday.models.notifications import Notification, NotificationKind
from fairday.services.notifications import queue_email, queue_notifications


def queue_booking_confirmation(student_id: UUID, booking: Booking) -> None:
    template_values = get_template_values(booking.slot)
    body = (
        "You're meeting {employer} at {fair}.\n\n"
        "When: {date} at {time}\n"
        "Where: {location}\n\n"
        "{employer} can now open your résumé. If you can't make it, cancel in My day so that "
        "another student can take the time."
    )
    queue_email(
        user_id=student_id,
        subject="You're booked with {employer} at {time}".format_map(template_values),
        body=body.format_map(template_values),
        attached_booking_id=booking.id,
    )


def notify_cancelled_by_employer(bookings: Sequence[Booking]) -> None:
    queue_slot_notices(
        [(booking.student_id, booking.slot) for booking in bookings if booking.student_id],
        kind=NotificationKind.BOOKING_CANCELLED,
        title="{employer} cancelled your booking",
        body=(
            "Your booking with {employer} on {date} at {time} was cancelled. "
            "Open {fair} in Fairday to look for another time."
        ),
    )


def notify_slots_opened(recipients: Sequence[tuple[UUID, Slot]]) -> None:
    queue_slot_notices(
        recipients,
        kind=NotificationKind.WAITLIST_OPENING,
        title="A time opened with {employer}",
        body=(
            "{employer} has an open time on {date} at {time}. "
            "It isn't held for you, so open {fair} in Fairday to book it."
        ),
    )


def queue_slot_notices(
    recipients: Sequence[tuple[UUID, Slot]], *, kind: NotificationKind, title: str, body: str
) -> None:
    """Queue an inbox entry and a mail per (student id, slot). `title` and `body` are templates."""
    notifications = []
    for student_id, slot in recipients:
        template_values = get_template_values(slot)
        notifications.append(
            Notification(
                user_id=student_id,
                kind=kind,
                title=title.format_map(template_values),
                body=body.format_map(template_values),
                fair_id=slot.fair_employer.fair_id,
                employer_id=slot.fair_employer.employer_id,
            )
        )
    queue_notifications(notifications, email_user_ids={student_id for student_id, _ in recipients})


def get_template_values(slot: Slot) -> Mapping[str, str]:
    fair = slot.fair_employer.fair
    return {
        "employer": slot.fair_employer.employer.name,
        "fair": fair.name,
        "location": format_location(slot.fair_employer),
        "date": format_local_date(slot.starts_at, fair.timezone),
        "time": format_local_time(slot.starts_at, fair.timezone),
    }
