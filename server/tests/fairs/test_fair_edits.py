import json
from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from fairday.models.bookings import BookingState
from tests.factories import FairFactory, SlotFactory
from tests.fairs.helpers import get_invalid_field_names
from tests.responses import get_outcome

NEW_FAIR = {
    "name": "Spring Career Fair",
    "venue": "Union Ballroom",
    "startsAt": "2040-02-09T10:00:00-05:00",
    "endsAt": "2040-02-09T16:00:00-05:00",
    "timezone": "America/Detroit",
}


def test_created_fair_is_public(counselor_client, guest_client):
    response = counselor_client.post("/fairs", NEW_FAIR)

    assert response.status_code == 201
    assert guest_client.get("/fairs").json() == [response.json()]


def test_created_fair_belongs_to_the_school_of_the_counselor(counselor_client, school):
    response = counselor_client.post("/fairs", {**NEW_FAIR, "schoolId": FairFactory().school_id})

    assert response.json()["schoolId"] == str(school.id)


def test_repeated_id_creates_one_fair(counselor_client, guest_client):
    body = {**NEW_FAIR, "id": str(uuid4())}

    statuses = [counselor_client.post("/fairs", body).status_code for _ in range(2)]

    assert statuses == [201, 200]
    assert [fair["id"] for fair in guest_client.get("/fairs").json()] == [body["id"]]


def test_repeated_id_applies_the_values_edited_before_the_retry(counselor_client):
    body = {**NEW_FAIR, "id": uuid4()}
    counselor_client.post("/fairs", body)

    assert counselor_client.post("/fairs", {**body, "venue": "Gym"}).json()["venue"] == "Gym"


def test_id_of_a_fair_of_another_school_is_refused(counselor_client):
    response = counselor_client.post("/fairs", {**NEW_FAIR, "id": FairFactory().id})

    assert get_outcome(response) == (409, "id_taken")


def test_id_of_a_deleted_fair_is_refused(counselor_client, school):
    fair = FairFactory(school=school, deleted_at=timezone.now())

    response = counselor_client.post("/fairs", {**NEW_FAIR, "id": fair.id})

    assert get_outcome(response) == (409, "id_taken")


def test_start_is_read_with_its_offset(counselor_client):
    assert counselor_client.post("/fairs", NEW_FAIR).json()["startsAt"] == "2040-02-09T15:00:00Z"


def test_booking_is_off_by_default(counselor_client):
    assert counselor_client.post("/fairs", NEW_FAIR).json()["bookingEnabled"] is False


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("name", "x" * 201),
        ("name", "nul\x00"),
        ("venue", "\ud800"),
        ("venue", ["Hall"]),
        ("startsAt", "2040-02-09T10:00:00"),
        ("startsAt", "0001-01-01T00:00:00Z"),
        ("startsAt", 12),
        ("endsAt", "9999-12-31T23:59:59Z"),
        ("timezone", "Mars/Olympus"),
        ("timezone", "America"),
        ("timezone", "localtime"),
        ("bookingEnabled", None),
    ],
)
def test_invalid_field_is_refused(counselor_client, field_name, value):
    body = json.dumps({**NEW_FAIR, field_name: value})

    response = counselor_client.post("/fairs", body, content_type="application/json")

    assert get_invalid_field_names(response) == [field_name]


def test_fair_without_duration_is_refused(counselor_client):
    response = counselor_client.post("/fairs", {**NEW_FAIR, "endsAt": NEW_FAIR["startsAt"]})

    assert get_outcome(response) == (400, "fair_ends_before_start")


def test_edit_changes_only_the_given_fields(counselor_client, fair):
    counselor_client.patch(f"/fairs/{fair.id}", {"venue": "Arena"})

    stored = counselor_client.get(f"/fairs/{fair.id}").json()
    assert (stored["venue"], stored["name"], stored["bookingEnabled"]) == ("Arena", fair.name, True)


def test_edit_increments_the_revision(counselor_client, fair):
    counselor_client.patch(f"/fairs/{fair.id}", {"bookingEnabled": False})

    fair.refresh_from_db()
    assert fair.revision == 2


def test_start_after_the_stored_end_is_refused(counselor_client, fair):
    response = counselor_client.patch(f"/fairs/{fair.id}", {"startsAt": fair.ends_at})

    assert get_outcome(response) == (400, "fair_ends_before_start")


@pytest.mark.parametrize("field_name", ["startsAt", "endsAt"])
def test_hours_that_cut_into_a_slot_are_refused(counselor_client, fair, slot, field_name):
    during_slot = slot.ends_at - timedelta(minutes=1)

    response = counselor_client.patch(f"/fairs/{fair.id}", {field_name: during_slot})

    assert get_outcome(response) == (409, "fair_hours_exclude_slots")


def test_hours_that_exactly_cover_the_slots_are_accepted(counselor_client, fair, slot):
    assert counselor_client.patch(f"/fairs/{fair.id}", {"endsAt": slot.ends_at}).status_code == 200


def test_hours_may_exclude_a_deleted_slot(counselor_client, fair, fair_employer):
    slot = SlotFactory(fair_employer=fair_employer, deleted_at=timezone.now())

    response = counselor_client.patch(f"/fairs/{fair.id}", {"startsAt": slot.ends_at})

    assert response.status_code == 200


def test_turning_booking_off_keeps_existing_bookings(counselor_client, fair, booking):
    response = counselor_client.patch(f"/fairs/{fair.id}", {"bookingEnabled": False})

    booking.refresh_from_db()
    assert (response.json()["bookingEnabled"], booking.state) == (False, BookingState.BOOKED)
