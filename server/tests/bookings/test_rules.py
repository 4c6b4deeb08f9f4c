from datetime import timedelta

import pytest

from tests.bookings.helpers import (
    create_later_bookings,
    create_other_employer_slot,
    create_slot,
    post_booking,
    update_record,
)
from tests.clients import create_client
from tests.factories import (
    BookingFactory,
    FairEmployerFactory,
    FairFactory,
    SlotFactory,
    StudentFactory,
    UserFactory,
)
from tests.responses import get_outcome


@pytest.mark.parametrize("fixture_name", ["fair", "fair_employer"])
def test_either_disabled_switch_refuses_a_booking(request, student_client, slot, fixture_name):
    update_record(request.getfixturevalue(fixture_name), booking_enabled=False)

    assert get_outcome(post_booking(student_client, slot)) == (403, "booking_disabled")


def test_student_without_a_resume_is_refused(slot):
    assert get_outcome(post_booking(create_client(UserFactory()), slot)) == (403, "resume_required")


@pytest.mark.parametrize("capacity", [1, 3])
def test_slot_accepts_bookings_up_to_its_capacity(fair_employer, capacity):
    slot = create_slot(fair_employer, 0, capacity=capacity)
    students = StudentFactory.create_batch(capacity + 1)

    outcomes = [get_outcome(post_booking(create_client(student), slot)) for student in students]

    assert outcomes == [(201, None)] * capacity + [(409, "slot_taken")]


@pytest.mark.parametrize(
    ("lead_time", "expected_outcome"),
    [
        (timedelta(minutes=15, seconds=1), (201, None)),
        (timedelta(minutes=15), (409, "slot_closed")),
        (timedelta(hours=-1), (409, "slot_closed")),
    ],
)
def test_slot_closes_15_minutes_before_its_start(
    student_client, slot, time_machine, lead_time, expected_outcome
):
    time_machine.move_to(slot.starts_at - lead_time, tick=False)

    assert get_outcome(post_booking(student_client, slot)) == expected_outcome


def test_acceptance_check_8_overlapping_booking_is_refused(student_client, booking, fair):
    response = post_booking(student_client, create_other_employer_slot(fair, 10))

    assert get_outcome(response) == (409, "overlap")


@pytest.mark.parametrize(
    ("offset_minutes", "minutes", "expected_status"),
    [
        pytest.param(45, 15, 201, id="ends at its start"),
        pytest.param(46, 15, 409, id="ends inside"),
        pytest.param(55, 30, 409, id="contains"),
        pytest.param(65, 5, 409, id="is contained"),
        pytest.param(74, 15, 409, id="starts inside"),
        pytest.param(75, 15, 201, id="starts at its end"),
    ],
)
def test_overlap_compares_half_open_ranges(
    student_client, student, later_slot, fair, offset_minutes, minutes, expected_status
):
    BookingFactory(slot=later_slot, student=student)
    slot = create_other_employer_slot(fair, offset_minutes, minutes=minutes)

    assert post_booking(student_client, slot).status_code == expected_status


def test_overlap_is_checked_across_fairs(student_client, booking):
    other_fair_slot = SlotFactory(starts_at=booking.starts_at)

    assert get_outcome(post_booking(student_client, other_fair_slot)) == (409, "overlap")


def test_second_booking_with_one_employer_is_refused(student_client, booking, later_slot):
    assert get_outcome(post_booking(student_client, later_slot)) == (409, "employer_already_booked")


def test_same_employer_can_be_booked_at_another_fair(student_client, booking, employer):
    other_fair_slot = create_slot(FairEmployerFactory(employer=employer), 60)

    assert post_booking(student_client, other_fair_slot).status_code == 201


@pytest.mark.parametrize(
    ("held_count", "expected_outcome"), [(7, (201, None)), (8, (409, "booking_limit_reached"))]
)
def test_student_holds_at_most_eight_bookings_per_fair(
    student_client, student, slot, fair, held_count, expected_outcome
):
    create_later_bookings(student, fair, held_count)

    assert get_outcome(post_booking(student_client, slot)) == expected_outcome


def test_limit_ignores_bookings_at_other_fairs(student_client, student, slot):
    create_later_bookings(student, FairFactory(), 8)

    assert post_booking(student_client, slot).status_code == 201


@pytest.mark.parametrize("state", ["cancelled", "attended", "noShow"])
def test_limit_ignores_bookings_in_a_final_state(student_client, student, slot, fair, state):
    create_later_bookings(student, fair, 8, state=state)

    assert post_booking(student_client, slot).status_code == 201
