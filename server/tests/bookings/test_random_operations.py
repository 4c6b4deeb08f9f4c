"""Checks the booking invariants after each step of random sequences of requests."""

from datetime import timedelta
from itertools import combinations

from django.db import transaction
from django.db.models import Count, Q
from django.utils import timezone
from hypothesis import settings, strategies
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    consumes,
    invariant,
    multiple,
    precondition,
    rule,
    run_state_machine_as_test,
)
from rest_framework.test import APIClient

from fairday.models.bookings import Booking, Slot
from tests.bookings.helpers import (
    create_later_bookings,
    create_slot,
    post_attendance,
    post_booking,
    post_cancellation,
    post_reschedule,
)
from tests.clients import create_client
from tests.factories import FairEmployerFactory, StudentFactory

STUDENT_COUNT = 3
EMPLOYER_COUNT = 3
# Puts the first student one booking below the limit.
INITIAL_BOOKING_COUNT = 7
# The first two slots of each employer overlap, and the first and third are back to back.
SLOT_OFFSETS_IN_MINUTES = [0, 10, 15, 60]

student_indexes = strategies.integers(0, STUDENT_COUNT - 1)
employer_indexes = strategies.integers(0, EMPLOYER_COUNT - 1)
slot_indexes = strategies.integers(0, len(SLOT_OFFSETS_IN_MINUTES) - 1)
booking_requests = strategies.tuples(student_indexes, employer_indexes, slot_indexes)


def get_states():
    return dict(Booking.objects.values_list("id", "state"))


class BookingMachine(RuleBasedStateMachine):
    bookings = Bundle("bookings")

    def __init__(self, students, slots_by_employer, clock):
        super().__init__()
        self.students = students
        self.slots_by_employer = slots_by_employer
        self.clock = clock
        self.clock.move_to(slots_by_employer[0][0].starts_at - timedelta(minutes=30), tick=False)
        self.savepoint_id = transaction.savepoint()

    def teardown(self):
        transaction.savepoint_rollback(self.savepoint_id)

    def send_checked_request(self, send_request, user, *arguments):
        previous_states = get_states()
        response = send_request(create_client(user), *arguments)
        changed_states = previous_states.items() - get_states().items()
        assert response.status_code in {200, 201, 204, 404, 409}
        assert all(previous_state == "booked" for _, previous_state in changed_states)
        if response.status_code >= 400:
            assert get_states() == previous_states
        return response

    def get_created_bookings(self, response):
        if response.status_code != 201:
            return []
        booking = Booking.objects.get(id=response.json()["id"])
        assert booking.starts_at - timezone.now() > timedelta(minutes=15)
        return [booking]

    # Several requests per step fill slots and limits faster than the other rules free them.
    @rule(
        target=bookings,
        requests=strategies.lists(booking_requests, min_size=4, max_size=4, unique=True),
    )
    def create_bookings(self, requests):
        bookings = []
        for student_index, employer_index, slot_index in requests:
            slot = self.slots_by_employer[employer_index][slot_index]
            response = self.send_checked_request(post_booking, self.students[student_index], slot)
            bookings.extend(self.get_created_bookings(response))
        return multiple(*bookings)

    @rule(target=bookings, booking=bookings, slot_index=slot_indexes)
    def reschedule_booking(self, booking, slot_index):
        slot = booking.fair_employer.slots.order_by("starts_at")[slot_index]
        response = self.send_checked_request(post_reschedule, booking.student, booking, slot)
        return multiple(*self.get_created_bookings(response))

    @rule(booking=bookings, is_by_student=strategies.booleans())
    def cancel_booking(self, booking, is_by_student):
        user = booking.student if is_by_student else booking.slot.recruiter.user
        self.send_checked_request(post_cancellation, user, booking)

    @rule(booking=bookings, state=strategies.sampled_from(["attended", "noShow"]))
    def record_attendance(self, booking, state):
        self.send_checked_request(post_attendance, booking.slot.recruiter.user, booking, state)

    @rule(booking=consumes(bookings))
    def delete_slot(self, booking):
        url = f"/slots/{booking.slot_id}"
        self.send_checked_request(APIClient.delete, booking.slot.recruiter.user, url)

    @precondition(lambda self: Booking.objects.count() > INITIAL_BOOKING_COUNT)
    @rule()
    def advance_clock(self):
        self.clock.shift(timedelta(minutes=15))

    @invariant()
    def check_booked_counts(self):
        active_count = Count("bookings", filter=~Q(bookings__state="cancelled"))
        for slot in Slot.objects.annotate(active_count=active_count):
            assert slot.booked_count == slot.active_count
            assert slot.booked_count <= (0 if slot.deleted_at else slot.capacity)

    @invariant()
    def check_student_limits(self):
        for student in self.students:
            held_bookings = student.bookings.filter(state="booked").order_by("starts_at")
            assert len(held_bookings) <= 8
            for earlier, later in combinations(held_bookings, 2):
                assert earlier.ends_at <= later.starts_at
                assert earlier.fair_employer_id != later.fair_employer_id

    @invariant()
    def check_final_states(self):
        for booking in Booking.objects.exclude(state="booked"):
            if booking.state == "cancelled":
                assert booking.cancelled_at < booking.starts_at
            else:
                assert booking.starts_at <= timezone.now()


def test_random_operations_keep_the_invariants(fair, time_machine):
    students = StudentFactory.create_batch(STUDENT_COUNT)
    create_later_bookings(students[0], fair, INITIAL_BOOKING_COUNT)
    slots_by_employer = [
        [
            create_slot(fair_employer, offset, capacity=index + 1)
            for offset in SLOT_OFFSETS_IN_MINUTES
        ]
        for index, fair_employer in enumerate(
            FairEmployerFactory.create_batch(EMPLOYER_COUNT, fair=fair)
        )
    ]

    run_state_machine_as_test(
        lambda: BookingMachine(students, slots_by_employer, time_machine),
        settings=settings(max_examples=10, stateful_step_count=12, derandomize=True, deadline=None),
    )
