from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import cycle
from random import Random
from uuid import UUID

from fairday.limits import MAX_BOOKINGS_PER_FAIR
from fairday.models.accounts import User
from fairday.models.bookings import Booking, BookingState, Evaluation, Slot

CANCELLATION_RATE = 0.08
ATTENDANCE_SEQUENCE = [*[BookingState.ATTENDED] * 4, BookingState.NO_SHOW, BookingState.ATTENDED]
EVALUATIONS = [
    (5, "Explained their project clearly and asked sharp questions. Invite to interview."),
    (4, "Good hands-on experience. Available from May."),
    (3, "Early in their degree. Talk again next fall."),
    (4, ""),
]


class BookingBuilder:
    """Books the unsaved slots of one fair within the booking rules, then saves all in bulk."""

    def __init__(self, slots: Sequence[Slot], attendance_marked_until: datetime) -> None:
        self.slots = slots
        self.attendance_marked_until = attendance_marked_until
        self.attendance_states = cycle(ATTENDANCE_SEQUENCE)
        self.bookings_by_student_id: defaultdict[UUID, list[Booking]] = defaultdict(list)

    def book_slot(self, slot: Slot, student: User) -> Booking:
        is_marked = slot.starts_at < self.attendance_marked_until
        booking = Booking(
            slot=slot,
            fair_employer=slot.fair_employer,
            starts_at=slot.starts_at,
            ends_at=slot.ends_at,
            student=student,
            resume=student.resume,
            state=next(self.attendance_states) if is_marked else BookingState.BOOKED,
            created_at=min(slot.starts_at, self.attendance_marked_until) - timedelta(days=3),
        )
        slot.booked_count += 1
        self.bookings_by_student_id[student.id].append(booking)
        return booking

    def can_book(self, slot: Slot, student: User) -> bool:
        bookings = self.bookings_by_student_id[student.id]
        return len(bookings) < MAX_BOOKINGS_PER_FAIR and not any(
            booking.fair_employer_id == slot.fair_employer_id
            or (booking.starts_at < slot.ends_at and slot.starts_at < booking.ends_at)
            for booking in bookings
        )

    def fill_slots(self, students: Sequence[User], fill_rate: float, random: Random) -> None:
        for slot in self.slots:
            for student in random.sample(students, slot.capacity - slot.booked_count):
                if random.random() < fill_rate and self.can_book(slot, student):
                    booking = self.book_slot(slot, student)
                    if random.random() < CANCELLATION_RATE:
                        mark_cancelled(booking)

    def save_records(self) -> None:
        bookings = [item for items in self.bookings_by_student_id.values() for item in items]
        Slot.objects.bulk_create(self.slots)
        Booking.objects.bulk_create(bookings)
        attended_bookings = [item for item in bookings if item.state == BookingState.ATTENDED]
        Evaluation.objects.bulk_create(
            Evaluation(booking=booking, rating=rating, text=text)
            for booking, (rating, text) in zip(attended_bookings, cycle(EVALUATIONS))
        )


def mark_cancelled(booking: Booking) -> None:
    booking.state = BookingState.CANCELLED
    booking.cancelled_at = booking.created_at + timedelta(days=1)
    booking.slot.booked_count -= 1
