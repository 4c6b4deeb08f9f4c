from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q, QuerySet

from fairday.models.accounts import Role, User
from fairday.models.bookings import Booking, BookingState, Slot
from fairday.selectors.fairs import get_recruiter_fair_employers
from fairday.selectors.slots import SLOT_DETAIL_FIELDS, SLOT_DETAIL_RELATIONS
from fairday.selectors.students import get_linked_students

BOOKING_RELATIONS = ["student", "resume", "evaluation"]
BOOKING_FIELDS = [
    "slot",
    "fair_employer",
    "starts_at",
    "ends_at",
    "state",
    "created_at",
    "cancelled_at",
    "student__display_name",
    "resume__file_name",
    "evaluation__rating",
    "evaluation__text",
]
# Built once, so that a booking request does not resolve these field names again.
HELD_BOOKING_ROWS = Booking.objects.filter(state=BookingState.BOOKED).values_list(
    "student", "id", "slot", "fair_employer", "fair_employer__fair", "starts_at", "ends_at"
)


class HeldBooking(NamedTuple):
    """The values that the booking rules read from a booking in the state `booked`."""

    id: UUID
    slot_id: UUID
    fair_employer_id: UUID
    fair_id: UUID
    starts_at: datetime
    ends_at: datetime


def get_visible_bookings(user: User) -> QuerySet[Booking]:
    if user.role == Role.RECRUITER:
        return Booking.objects.filter(fair_employer__in=get_recruiter_fair_employers(user))
    if user.role == Role.COUNSELOR:
        return Booking.objects.filter(student__in=get_linked_students(user))
    return Booking.objects.filter(student=user)


def filter_bookings(
    bookings: QuerySet[Booking],
    *,
    fair_id: UUID | None = None,
    student_id: UUID | None = None,
    search: str = "",
) -> QuerySet[Booking]:
    if fair_id:
        bookings = bookings.filter(fair_employer__fair=fair_id)
    if student_id:
        bookings = bookings.filter(student=student_id)
    for word in search.split():
        bookings = bookings.filter(
            Q(student__display_name__unaccent__icontains=word)
            | Q(fair_employer__employer__name__unaccent__icontains=word)
        )
    return bookings


def get_calendar_bookings(student: User, fair_id: UUID) -> QuerySet[Booking]:
    bookings = filter_bookings(get_visible_bookings(student), fair_id=fair_id)
    active_bookings = bookings.exclude(state=BookingState.CANCELLED)
    return select_booking_details(active_bookings).order_by("starts_at")


def select_booking_details(bookings: QuerySet[Booking]) -> QuerySet[Booking]:
    """Join everything that a response, a notice or a calendar event shows about a booking."""
    slot_relations = [f"slot__{relation}" for relation in SLOT_DETAIL_RELATIONS]
    slot_fields = [f"slot__{field_name}" for field_name in SLOT_DETAIL_FIELDS]
    bookings = bookings.select_related(*BOOKING_RELATIONS, *slot_relations)
    return bookings.only(*BOOKING_FIELDS, *slot_fields)


def load_booking_details(bookings: Sequence[Booking]) -> list[Booking]:
    """Return detailed copies of `bookings`, in the same order."""
    booking_ids = [booking.id for booking in bookings]
    bookings_by_id = select_booking_details(Booking.objects.all()).in_bulk(booking_ids)
    return [bookings_by_id[booking_id] for booking_id in booking_ids]


def get_detailed_booking(booking_id: UUID) -> Booking:
    return select_booking_details(Booking.objects.all()).get(id=booking_id)


def get_booking_of_detailed_slot(slot: Slot, booking_id: UUID) -> Booking:
    """Equal to `get_detailed_booking`, without joining the tables that `slot` has loaded."""
    return slot.bookings.select_related(*BOOKING_RELATIONS).only(*BOOKING_FIELDS).get(id=booking_id)


def get_held_bookings(student_ids: Collection[UUID]) -> defaultdict[UUID, list[HeldBooking]]:
    """Return the held bookings at all fairs, keyed by student id."""
    held_bookings = defaultdict(list)
    for row in HELD_BOOKING_ROWS.filter(student__in=student_ids):
        held_bookings[row[0]].append(HeldBooking(*row[1:]))
    return held_bookings
