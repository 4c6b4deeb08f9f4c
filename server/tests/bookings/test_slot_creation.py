from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone

from fairday.models.bookings import Slot
from tests.bookings.helpers import create_waiting_student, post_slots, update_record
from tests.factories import FairEmployerFactory, FairFactory, RecruiterFactory
from tests.responses import get_outcome


def get_offsets_in_minutes(response, fair):
    start_times = [datetime.fromisoformat(slot["startsAt"]) for slot in response.json()]
    return [(start_time - fair.starts_at) / timedelta(minutes=1) for start_time in start_times]


def test_created_slots_are_the_listed_slots(recruiter_client, guest_client, fair):
    response = post_slots(recruiter_client, fair, slotCount=3, minutes=10, capacity=2)

    assert response.status_code == 201
    assert [(slot["minutes"], slot["capacity"]) for slot in response.json()] == [(10, 2)] * 3
    assert response.json() == guest_client.get(f"/fairs/{fair.id}/slots").json()


@pytest.mark.parametrize(
    ("values", "expected_offsets"), [({}, [0, 15, 30]), ({"gapMinutes": 5}, [0, 20, 40])]
)
def test_slots_follow_each_other_with_the_gap(recruiter_client, fair, values, expected_offsets):
    response = post_slots(recruiter_client, fair, slotCount=3, **values)

    assert get_offsets_in_minutes(response, fair) == expected_offsets


def test_start_is_read_with_its_utc_offset(recruiter_client, fair):
    starts_at = fair.starts_at.astimezone(ZoneInfo("Asia/Tokyo"))

    response = post_slots(recruiter_client, fair, startsAt=starts_at)

    assert get_offsets_in_minutes(response, fair) == [0]


def test_recruiter_defaults_to_the_caller(recruiter_client, recruiter, fair):
    post_slots(recruiter_client, fair)

    assert Slot.objects.get().recruiter == recruiter


def test_colleague_may_have_a_slot_at_the_same_time(recruiter_client, slot, fair, employer):
    colleague = RecruiterFactory(employer=employer)

    post_slots(recruiter_client, fair, recruiterId=colleague.id)

    assert colleague.slots.get().starts_at == slot.starts_at


def test_recruiter_of_another_employer_is_refused(recruiter_client, fair):
    response = post_slots(recruiter_client, fair, recruiterId=RecruiterFactory().id)

    assert get_outcome(response) == (400, "recruiter_not_found")


def test_slots_can_be_created_before_booking_is_enabled(recruiter_client, fair):
    update_record(fair, booking_enabled=False)

    assert post_slots(recruiter_client, fair).status_code == 201


def test_fair_without_the_employer_is_not_found(recruiter_client):
    assert post_slots(recruiter_client, FairFactory()).status_code == 404


def test_withdrawn_employer_cannot_create_slots(recruiter_client, fair_employer, fair):
    update_record(fair_employer, deleted_at=timezone.now())

    assert post_slots(recruiter_client, fair).status_code == 404


@pytest.mark.parametrize(
    ("offset_minutes", "expected_outcome"),
    [
        (-1, (400, "slot_outside_fair_hours")),
        (325, (201, None)),
        (326, (400, "slot_outside_fair_hours")),
    ],
)
def test_slots_must_lie_within_the_six_fair_hours(
    recruiter_client, fair, offset_minutes, expected_outcome
):
    response = post_slots(recruiter_client, fair, offset_minutes, slotCount=2, gapMinutes=5)

    assert get_outcome(response) == expected_outcome


def test_slot_in_the_past_is_refused(recruiter_client, fair, time_machine):
    time_machine.move_to(fair.starts_at + timedelta(hours=1))

    assert get_outcome(post_slots(recruiter_client, fair, 30)) == (400, "slot_in_past")


def test_one_overlapping_slot_refuses_the_whole_series(recruiter_client, later_slot, fair):
    response = post_slots(recruiter_client, fair, slotCount=10)

    assert (get_outcome(response), Slot.objects.count()) == ((409, "slot_overlap"), 1)


def test_slot_starting_inside_an_existing_slot_is_refused(recruiter_client, slot, fair):
    assert get_outcome(post_slots(recruiter_client, fair, 14)) == (409, "slot_overlap")


def test_existing_slot_may_fill_a_gap_of_the_series(recruiter_client, later_slot, fair):
    assert post_slots(recruiter_client, fair, 45, slotCount=2, gapMinutes=15).status_code == 201


def test_overlap_is_checked_across_fairs(recruiter_client, slot, employer):
    other_fair = FairEmployerFactory(employer=employer, fair__starts_at=slot.starts_at).fair

    assert get_outcome(post_slots(recruiter_client, other_fair)) == (409, "slot_overlap")


def test_time_of_a_deleted_slot_can_be_reused(recruiter_client, slot, fair):
    recruiter_client.delete(f"/slots/{slot.id}")

    assert post_slots(recruiter_client, fair).status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("minutes", 4),
        ("minutes", 31),
        ("minutes", "NaN"),
        ("capacity", 0),
        ("capacity", 4),
        ("slotCount", 0),
        ("slotCount", 101),
        ("gapMinutes", -1),
        ("gapMinutes", 10**30),
        ("recruiterId", "abc"),
        ("startsAt", 5),
        ("startsAt", "2030-01-01T10:00:00"),
        ("startsAt", "0001-01-01T00:00:00+14:00"),
        ("startsAt", "9999-12-31T23:59:59Z"),
    ],
)
def test_invalid_value_is_reported_under_its_field(recruiter_client, fair, field_name, value):
    response = post_slots(recruiter_client, fair, **{field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field_name])


@pytest.mark.parametrize("record_count", [1, 20])
def test_query_count_grows_with_neither_slots_nor_waitlist(
    recruiter_client, fair_employer, fair, record_count, django_assert_num_queries
):
    for _ in range(record_count):
        create_waiting_student(fair_employer)

    with django_assert_num_queries(23):
        assert post_slots(recruiter_client, fair, slotCount=record_count).status_code == 201
