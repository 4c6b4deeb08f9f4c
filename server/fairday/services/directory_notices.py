"""Notices of directory changes. Each change sends one notice per affected student."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from django.utils import timezone

from fairday.events import publish_student_bookings_changed
from fairday.formatting import format_local_date, format_local_time
from fairday.models.bookings import Booking, BookingState
from fairday.models.fairs import Fair, FairEmployer
from fairday.models.notifications import Notification, NotificationKind
from fairday.models.planning import Favorite
from fairday.services.notifications import queue_notifications


def notify_booths_moved(*, fair: Fair, fair_employers: Sequence[FairEmployer]) -> None:
    """Notify those who starred or booked any of `fair_employers`, after their booths are saved."""
    booked_pairs = set(
        Booking.objects.filter(
            fair_employer__in=fair_employers,
            student__isnull=False,
            state=BookingState.BOOKED,
            ends_at__gt=timezone.now(),
        ).values_list("student__id", "fair_employer_id")
    )
    fair_employers_by_id = FairEmployer.objects.select_related("employer").in_bulk(
        [fair_employer.id for fair_employer in fair_employers]
    )
    moves_by_student_id = defaultdict(list)
    for student_id, fair_employer_id in booked_pairs | get_starred_pairs(fair_employers):
        moves_by_student_id[student_id].append(fair_employers_by_id[fair_employer_id])

    booked_student_ids = {student_id for student_id, _ in booked_pairs}
    queue_notifications(
        [
            build_booths_moved_notification(fair, student_id, moved_fair_employers)
            for student_id, moved_fair_employers in moves_by_student_id.items()
        ],
        email_user_ids=booked_student_ids,
    )
    # A booking's response includes the booth code.
    for student_id in booked_student_ids:
        publish_student_bookings_changed(student_id)


def notify_employer_withdrawn(
    *, fair_employer: FairEmployer, cancelled_bookings: Sequence[Booking]
) -> None:
    fair, employer = fair_employer.fair, fair_employer.employer
    notify_removal(
        fair=fair,
        fair_employers=[fair_employer],
        cancelled_bookings=cancelled_bookings,
        kind=NotificationKind.EMPLOYER_WITHDRAWN,
        title=f"{employer.name} is no longer attending",
        summary=f"{employer.name} has withdrawn from {fair.name}.",
        employer_id=employer.id,
    )


def notify_fair_cancelled(
    *, fair: Fair, fair_employers: Sequence[FairEmployer], cancelled_bookings: Sequence[Booking]
) -> None:
    fair_date = format_local_date(fair.starts_at, fair.timezone)
    notify_removal(
        fair=fair,
        fair_employers=fair_employers,
        cancelled_bookings=cancelled_bookings,
        kind=NotificationKind.FAIR_CANCELLED,
        title=f"{fair.name} is cancelled",
        summary=f"The career center has cancelled {fair.name} on {fair_date}.",
        employer_id=None,
    )


def notify_removal(
    *,
    fair: Fair,
    fair_employers: Sequence[FairEmployer],
    cancelled_bookings: Sequence[Booking],
    kind: NotificationKind,
    title: str,
    summary: str,
    employer_id: UUID | None,
) -> None:
    """Send `summary`, followed by one sentence per cancelled booking of the recipient."""
    bodies = {student_id: summary for student_id, _ in get_starred_pairs(fair_employers)}
    booked_student_ids = set()
    for booking in sorted(cancelled_bookings, key=lambda booking: booking.starts_at):
        if booking.student_id is not None:
            start_time = format_local_time(booking.starts_at, fair.timezone)
            body = bodies.get(booking.student_id, summary)
            bodies[booking.student_id] = f"{body} Your booking at {start_time} is cancelled."
            booked_student_ids.add(booking.student_id)

    queue_notifications(
        [
            Notification(
                user_id=user_id,
                kind=kind,
                title=title,
                body=body,
                fair=fair,
                employer_id=employer_id,
            )
            for user_id, body in bodies.items()
        ],
        email_user_ids=booked_student_ids,
    )


def get_starred_pairs(fair_employers: Sequence[FairEmployer]) -> set[tuple[UUID, UUID]]:
    """Return (student id, fair employer id) of each favorite. An ended fair has none to notify."""
    favorites = Favorite.objects.filter(
        fair_employer__in=fair_employers,
        fair_employer__fair__ends_at__gt=timezone.now(),
        deleted=False,
    )
    return set(favorites.values_list("user_id", "fair_employer_id"))


def build_booths_moved_notification(
    fair: Fair, student_id: UUID, fair_employers: Sequence[FairEmployer]
) -> Notification:
    employer = fair_employers[0].employer if len(fair_employers) == 1 else None
    title = (
        f"{employer.name} has moved"
        if employer
        else f"{len(fair_employers)} of your employers have moved"
    )
    sentences = sorted(describe_booth(fair_employer) for fair_employer in fair_employers)
    return Notification(
        user_id=student_id,
        kind=NotificationKind.BOOTH_MOVED,
        title=title,
        body=f"{fair.name}: {' '.join(sentences)}",
        fair=fair,
        employer=employer,
    )


def describe_booth(fair_employer: FairEmployer) -> str:
    if not fair_employer.booth_code:
        return f"{fair_employer.employer.name} doesn't have a new booth yet."
    return f"{fair_employer.employer.name} is now at booth {fair_employer.booth_code}."
