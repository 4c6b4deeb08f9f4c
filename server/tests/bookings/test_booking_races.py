from collections import Counter

import pytest
from rest_framework.test import APIClient

from fairday.models.bookings import WaitlistEntry
from tests.bookings.helpers import (
    count_held_bookings,
    create_later_bookings,
    create_other_employer_slot,
    create_slot,
    get_booked_count,
    post_attendance,
    post_booking,
    post_cancellation,
    post_reschedule,
    update_record,
)
from tests.bookings.races import race_requests
from tests.factories import BookingFactory, StudentFactory

pytestmark = pytest.mark.usefixtures("transactional_db", "published_events")


def test_acceptance_check_7_one_of_two_students_gets_the_slot(slot):
    students = StudentFactory.create_batch(2)

    outcomes = race_requests(*[(post_booking, student, slot) for student in students])

    assert sorted(outcomes) == [(201, None), (409, "slot_taken")]


@pytest.mark.parametrize("capacity", [1, 3])
def test_20_students_fill_a_slot_exactly(slot, capacity):
    update_record(slot, capacity=capacity)
    students = StudentFactory.create_batch(20)

    outcomes = race_requests(*[(post_booking, student, slot) for student in students])

    assert Counter(outcomes) == {(201, None): capacity, (409, "slot_taken"): 20 - capacity}
    assert get_booked_count(slot) == count_held_bookings() == capacity


def test_one_student_gets_one_of_several_overlapping_slots(student, fair):
    slots = [create_other_employer_slot(fair, offset) for offset in range(4)]

    outcomes = race_requests(*[(post_booking, student, slot) for slot in slots])

    assert Counter(outcomes) == {(201, None): 1, (409, "overlap"): 3}


def test_one_student_gets_one_of_an_employers_slots(student, fair_employer):
    slots = [create_slot(fair_employer, 15 * index) for index in range(4)]

    outcomes = race_requests(*[(post_booking, student, slot) for slot in slots])

    assert Counter(outcomes) == {(201, None): 1, (409, "employer_already_booked"): 3}


def test_one_student_gets_no_ninth_booking(student, fair):
    create_later_bookings(student, fair, 7)
    slots = [create_other_employer_slot(fair, 15 * index) for index in range(4)]

    outcomes = race_requests(*[(post_booking, student, slot) for slot in slots])

    assert Counter(outcomes) == {(201, None): 1, (409, "booking_limit_reached"): 3}


def test_duplicate_requests_create_one_booking(student, slot):
    outcomes = race_requests(*[(post_booking, student, slot)] * 3)

    assert Counter(outcomes) == {(201, None): 1, (200, None): 2}


def test_duplicate_cancellations_decrement_once(student, slot, booking):
    update_record(slot, capacity=3)
    BookingFactory.create_batch(2, slot=slot)

    outcomes = race_requests(*[(post_cancellation, student, booking)] * 3)

    assert (outcomes, get_booked_count(slot)) == ([(200, None)] * 3, 2)


@pytest.mark.parametrize(
    ("capacity", "expected_outcome"), [(1, (409, "slot_taken")), (2, (201, None))]
)
def test_crossing_reschedules_do_not_deadlock(fair_employer, capacity, expected_outcome):
    first = BookingFactory(slot=create_slot(fair_employer, 0, capacity=capacity))
    second = BookingFactory(slot=create_slot(fair_employer, 15, capacity=capacity))

    outcomes = race_requests(
        (post_reschedule, first.student, first, second.slot),
        (post_reschedule, second.student, second, first.slot),
    )

    assert outcomes == [expected_outcome] * 2
    assert (get_booked_count(first.slot), get_booked_count(second.slot)) == (1, 1)


def test_one_of_two_conflicting_attendance_states_is_final(recruiter, started_booking):
    outcomes = race_requests(
        (post_attendance, recruiter.user, started_booking, "attended"),
        (post_attendance, recruiter.user, started_booking, "noShow"),
    )

    assert sorted(outcomes) == [(200, None), (409, "booking_final")]


def test_booking_against_account_deletion_leaves_the_slot_free(student, slot):
    booking_outcome, deletion_outcome = race_requests(
        (post_booking, student, slot), (APIClient.delete, student, "/me")
    )

    assert booking_outcome in {(201, None), (401, "invalid_token"), (404, "not_found")}
    assert (deletion_outcome, get_booked_count(slot), count_held_bookings()) == ((204, None), 0, 0)


def test_students_on_each_others_waitlists_can_delete_their_accounts(fair):
    first, second = BookingFactory.create_batch(2, slot__fair_employer__fair=fair)
    WaitlistEntry.objects.create(student=first.student, fair_employer=second.fair_employer)
    WaitlistEntry.objects.create(student=second.student, fair_employer=first.fair_employer)

    outcomes = race_requests(
        (APIClient.delete, first.student, "/me"), (APIClient.delete, second.student, "/me")
    )

    assert outcomes == [(204, None)] * 2
