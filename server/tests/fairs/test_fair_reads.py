from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from fairday.models.bookings import BookingState
from tests.factories import (
    BookingFactory,
    FairEmployerFactory,
    FairFactory,
    FavoriteFactory,
    NoteFactory,
)
from tests.fairs.helpers import create_past_fair, get_names
from tests.responses import get_outcome


def test_list_holds_current_and_upcoming_fairs_by_start(guest_client):
    FairFactory(name="Upcoming")
    FairFactory(name="Current", starts_at=timezone.now() - timedelta(hours=1))
    create_past_fair()

    assert get_names(guest_client.get("/fairs")) == ["Current", "Upcoming"]


def test_list_takes_one_query(guest_client, django_assert_num_queries):
    FairEmployerFactory.create_batch(5)

    with django_assert_num_queries(1):
        assert len(guest_client.get("/fairs").json()) == 5


def test_detail_has_every_field(guest_client, school):
    starts_at = datetime(2040, 2, 9, 15, tzinfo=UTC)
    fair = FairFactory(school=school, starts_at=starts_at, updated_at=starts_at)

    assert guest_client.get(f"/fairs/{fair.id}").json() == {
        "id": str(fair.id),
        "schoolId": str(school.id),
        "schoolName": school.name,
        "name": fair.name,
        "venue": "Field House",
        "startsAt": "2040-02-09T15:00:00Z",
        "endsAt": "2040-02-09T21:00:00Z",
        "timezone": "America/Detroit",
        "timezoneAbbreviation": "EST",
        "utcOffset": "-05:00",
        "bookingEnabled": True,
        "floorPlanUrl": None,
        "planWidth": None,
        "planHeight": None,
        "employerCount": 0,
        "updatedAt": "2040-02-09T15:00:00Z",
    }


@pytest.mark.parametrize(
    ("timezone_name", "expected"), [("America/Detroit", "EDT"), ("Asia/Dubai", "UTC+04")]
)
def test_timezone_abbreviation_is_that_of_the_start(guest_client, timezone_name, expected):
    fair = FairFactory(starts_at=datetime(2040, 7, 1, tzinfo=UTC), timezone=timezone_name)

    assert guest_client.get(f"/fairs/{fair.id}").json()["timezoneAbbreviation"] == expected


@pytest.mark.parametrize(
    ("timezone_name", "expected"), [("Europe/Kyiv", "+03:00"), ("America/St_Johns", "-02:30")]
)
def test_utc_offset_is_that_of_the_start(guest_client, timezone_name, expected):
    fair = FairFactory(starts_at=datetime(2040, 7, 1, tzinfo=UTC), timezone=timezone_name)

    assert guest_client.get(f"/fairs/{fair.id}").json()["utcOffset"] == expected


def test_employer_count_excludes_withdrawn_employers(guest_client, fair):
    FairEmployerFactory.create_batch(2, fair=fair)
    FairEmployerFactory(fair=fair, deleted_at=timezone.now())

    assert guest_client.get(f"/fairs/{fair.id}").json()["employerCount"] == 2


@pytest.mark.parametrize("suffix", ["", "/employers"])
def test_past_fair_stays_readable(guest_client, suffix):
    assert guest_client.get(f"/fairs/{create_past_fair().id}{suffix}").status_code == 200


@pytest.mark.parametrize("path", ["/fairs", "/fairs/{id}", "/fairs/{id}/employers"])
def test_expired_token_does_not_block_browsing(guest_client, fair, path):
    response = guest_client.get(path.format(id=fair.id), headers={"Authorization": "Bearer old"})

    assert response.status_code == 200


def test_own_fairs_require_a_token(guest_client):
    assert guest_client.get("/fairs?scope=mine").status_code == 401


def test_unknown_scope_is_refused(guest_client):
    assert get_outcome(guest_client.get("/fairs?scope=all")) == (400, "invalid_input")


def test_counselor_owns_the_undeleted_fairs_of_the_school(counselor_client, school, fair):
    past_fair = create_past_fair(school=school)
    FairFactory(school=school, deleted_at=timezone.now())
    FairFactory()

    assert get_names(counselor_client.get("/fairs?scope=mine")) == [past_fair.name, fair.name]


def test_recruiter_owns_the_fairs_that_list_the_employer(recruiter_client, employer, fair):
    FairEmployerFactory(employer=employer, deleted_at=timezone.now())
    FairEmployerFactory(fair__school=fair.school)
    FairEmployerFactory(fair=fair)

    [own_fair] = recruiter_client.get("/fairs?scope=mine").json()

    assert (own_fair["name"], own_fair["employerCount"]) == (fair.name, 2)


def test_recruiter_owns_only_past_fairs_that_ended_after_sign_up(
    recruiter_client, employer, fair, time_machine
):
    FairEmployerFactory(employer=employer, fair=create_past_fair())
    time_machine.move_to(fair.ends_at + timedelta(days=1))

    assert get_names(recruiter_client.get("/fairs?scope=mine")) == [fair.name]


@pytest.mark.parametrize("record_factory", [FavoriteFactory, NoteFactory])
def test_student_owns_a_past_fair_with_favorites_or_notes(student_client, student, record_factory):
    past_fair = create_past_fair()
    record_factory.create_batch(2, user=student, fair_employer__fair=past_fair)
    record_factory(user=student, deleted=True)
    record_factory()

    assert get_names(student_client.get("/fairs?scope=mine")) == [past_fair.name]


def test_student_owns_a_fair_with_an_uncancelled_booking(student_client, student, fair, booking):
    BookingFactory(student=student, state=BookingState.CANCELLED)
    BookingFactory()

    assert get_names(student_client.get("/fairs?scope=mine")) == [fair.name]


@pytest.mark.parametrize("client_name", ["student_client", "recruiter_client", "counselor_client"])
def test_own_fairs_take_two_queries(
    request, client_name, school, student, employer, django_assert_num_queries
):
    client = request.getfixturevalue(client_name)
    FavoriteFactory.create_batch(
        5, user=student, fair_employer__employer=employer, fair_employer__fair__school=school
    )

    with django_assert_num_queries(2):
        assert len(client.get("/fairs?scope=mine").json()) >= 5
