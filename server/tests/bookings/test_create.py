import json
from datetime import timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone

from fairday.models.bookings import Booking
from tests.bookings.helpers import (
    create_later_bookings,
    get_booked_count,
    get_state,
    post_booking,
    post_cancellation,
    update_record,
)
from tests.clients import create_client
from tests.factories import StudentFactory
from tests.responses import get_outcome


def test_booking_answers_with_its_details(
    student_client, student, slot, fair, recruiter, time_machine
):
    now = slot.starts_at - timedelta(days=1)
    time_machine.move_to(now, tick=False)

    response = post_booking(student_client, slot)

    assert response.status_code == 201
    assert response.json() == {
        "id": str(Booking.objects.get().id),
        "slotId": str(slot.id),
        "studentId": str(student.id),
        "studentName": student.display_name,
        "resumeId": str(student.resume.id),
        "resumeFileName": "resume.pdf",
        "state": "booked",
        "createdAt": f"{now:%Y-%m-%dT%H:%M:%SZ}",
        "cancelledAt": None,
        "fairId": str(fair.id),
        "fairName": fair.name,
        "timezone": "America/Detroit",
        "utcOffset": slot.starts_at.astimezone(ZoneInfo("America/Detroit")).isoformat()[-6:],
        "employerId": str(recruiter.employer.id),
        "employerName": recruiter.employer.name,
        "boothCode": slot.fair_employer.booth_code,
        "recruiterId": str(recruiter.id),
        "recruiterName": recruiter.user.display_name,
        "startsAt": f"{slot.starts_at:%Y-%m-%dT%H:%M:%SZ}",
        "minutes": 15,
    }


def test_booking_increments_booked_count(student_client, slot):
    post_booking(student_client, slot)

    assert get_booked_count(slot) == 1


def test_student_of_another_school_can_book(slot):
    assert post_booking(create_client(StudentFactory()), slot).status_code == 201


def test_retry_after_a_lost_response_answers_the_same_booking(student_client, slot):
    first_response = post_booking(student_client, slot)

    retry_response = post_booking(student_client, slot)

    assert (retry_response.status_code, retry_response.json()) == (200, first_response.json())
    assert get_booked_count(slot) == 1


def test_retry_succeeds_after_the_slot_closed(student_client, booking, time_machine):
    time_machine.move_to(booking.starts_at - timedelta(minutes=5))

    assert post_booking(student_client, booking.slot).status_code == 200


def test_retry_succeeds_after_booking_was_disabled(student_client, booking, fair):
    update_record(fair, booking_enabled=False)

    assert post_booking(student_client, booking.slot).status_code == 200


def test_booking_a_slot_again_after_cancelling_creates_a_new_booking(student_client, booking):
    post_cancellation(student_client, booking)

    response = post_booking(student_client, booking.slot)

    assert (response.status_code, get_state(booking)) == (201, "cancelled")


def test_deleted_slot_is_not_found(student_client, slot):
    update_record(slot, deleted_at=timezone.now())

    assert get_outcome(post_booking(student_client, slot)) == (404, "slot_not_found")


def test_unknown_slot_is_not_found(student_client):
    response = student_client.post("/bookings", {"slotId": uuid4()})

    assert get_outcome(response) == (404, "slot_not_found")


@pytest.mark.parametrize("slot_id", [None, "", "abc", "\x00", "\ud800", -1, 2**200, 1.5, [], {}])
def test_malformed_slot_id_is_invalid_input(student_client, slot_id):
    body = json.dumps({"slotId": slot_id})

    response = student_client.post("/bookings", body, content_type="application/json")

    assert get_outcome(response) == (400, "invalid_input")


@pytest.mark.parametrize(
    ("client_name", "expected_status"),
    [("guest_client", 401), ("recruiter_client", 403), ("counselor_client", 403)],
)
def test_only_a_student_can_book(request, slot, client_name, expected_status):
    assert post_booking(request.getfixturevalue(client_name), slot).status_code == expected_status


@pytest.mark.parametrize("held_count", [0, 7])
def test_booking_query_count_is_constant(
    student_client, student, slot, fair, held_count, django_assert_num_queries
):
    create_later_bookings(student, fair, held_count)

    # Five reads, four writes, and the savepoint and release that replace BEGIN and COMMIT.
    with django_assert_num_queries(11):
        assert post_booking(student_client, slot).status_code == 201
