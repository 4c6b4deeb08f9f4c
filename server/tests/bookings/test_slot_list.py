from uuid import UUID

import pytest
from django.utils import timezone

from tests.bookings.helpers import create_other_employer_slot, create_slot, update_record
from tests.factories import FairEmployerFactory, SlotFactory


def get_slots(client, fair, **query):
    return client.get(f"/fairs/{fair.id}/slots", query).json()


def get_slot_ids(client, fair, **query):
    return [UUID(slot["id"]) for slot in get_slots(client, fair, **query)]


def test_guest_sees_a_full_slot_with_its_details(guest_client, slot, booking, fair, recruiter):
    assert get_slots(guest_client, fair) == [
        {
            "id": str(slot.id),
            "fairId": str(fair.id),
            "employerId": str(recruiter.employer_id),
            "recruiterId": str(recruiter.id),
            "recruiterName": recruiter.user.display_name,
            "recruiterTitle": "University recruiter",
            "startsAt": f"{slot.starts_at:%Y-%m-%dT%H:%M:%SZ}",
            "minutes": 15,
            "capacity": 1,
            "bookedCount": 1,
        }
    ]


def test_slots_are_ordered_by_start_time(guest_client, later_slot, slot, fair):
    assert get_slot_ids(guest_client, fair) == [slot.id, later_slot.id]


def test_closed_slot_is_listed(guest_client, slot, fair, time_machine):
    time_machine.move_to(slot.starts_at)

    assert get_slot_ids(guest_client, fair) == [slot.id]


def test_employer_id_selects_that_employers_slots_at_this_fair(guest_client, slot, fair, employer):
    create_other_employer_slot(fair, 0)
    create_slot(FairEmployerFactory(employer=employer), 0)

    assert get_slot_ids(guest_client, fair, employerId=employer.id) == [slot.id]


@pytest.mark.parametrize("fixture_name", ["slot", "fair_employer"])
def test_deleted_slot_or_withdrawn_employer_is_omitted(
    request, guest_client, slot, fair, fixture_name
):
    update_record(request.getfixturevalue(fixture_name), deleted_at=timezone.now())

    assert get_slots(guest_client, fair) == []


def test_fields_of_a_deleted_recruiter_are_null(guest_client, slot, fair):
    slot.recruiter.user.delete()

    [result] = get_slots(guest_client, fair)

    assert {result["recruiterId"], result["recruiterName"], result["recruiterTitle"]} == {None}


def test_deleted_fair_is_not_found(guest_client, fair):
    update_record(fair, deleted_at=timezone.now())

    assert get_slots(guest_client, fair)["code"] == "not_found"


def test_malformed_employer_id_is_invalid_input(guest_client, fair):
    assert get_slots(guest_client, fair, employerId="abc")["code"] == "invalid_input"


@pytest.mark.parametrize("slot_count", [1, 10])
def test_list_query_count_is_constant(student_client, fair, slot_count, django_assert_num_queries):
    SlotFactory.create_batch(slot_count, fair_employer__fair=fair)

    with django_assert_num_queries(2):
        assert len(get_slots(student_client, fair)) == slot_count
