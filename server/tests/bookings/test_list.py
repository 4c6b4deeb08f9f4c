from base64 import b64encode
from datetime import timedelta
from uuid import UUID

import pytest

from fairday.models.bookings import Booking
from tests.bookings.helpers import (
    create_later_bookings,
    create_other_employer_slot,
    create_slot,
    post_reschedule,
    update_record,
)
from tests.factories import BookingFactory, FairEmployerFactory, FairFactory
from tests.responses import get_outcome


def get_results(client, **query):
    return client.get("/bookings", query).json()["results"]


def get_listed_ids(client, **query):
    return [UUID(booking["id"]) for booking in get_results(client, **query)]


def test_guest_cannot_list_bookings(guest_client):
    assert guest_client.get("/bookings").status_code == 401


@pytest.mark.parametrize("client_name", ["student_client", "recruiter_client", "counselor_client"])
def test_booking_of_an_unrelated_student_and_employer_is_hidden(
    request, booking, fair, client_name
):
    BookingFactory(slot=create_other_employer_slot(fair, 0))

    assert get_listed_ids(request.getfixturevalue(client_name)) == [booking.id]


def test_counselor_sees_no_bookings_when_sharing_is_disabled(counselor_client, booking):
    update_record(booking.student, counselor_sharing_enabled=False)

    assert get_listed_ids(counselor_client, studentId=booking.student_id) == []


def test_bookings_are_ordered_by_start_time(student_client, student, slot, fair):
    [later_booking] = create_later_bookings(student, fair, 1)
    earlier_booking = BookingFactory(slot=slot, student=student)

    assert get_listed_ids(student_client) == [earlier_booking.id, later_booking.id]


def test_booking_is_listed_five_minutes_before_its_start(student_client, booking, time_machine):
    time_machine.move_to(booking.starts_at - timedelta(minutes=5))

    assert get_listed_ids(student_client) == [booking.id]


def test_fair_id_filters_the_list(student_client, booking, fair):
    create_later_bookings(booking.student, FairFactory(), 1)

    assert get_listed_ids(student_client, fairId=fair.id) == [booking.id]


def test_student_id_filters_the_list(counselor_client, booking, later_slot, school):
    BookingFactory(slot=later_slot, student__school=school)

    assert get_listed_ids(counselor_client, studentId=booking.student_id) == [booking.id]


@pytest.mark.parametrize(
    ("search", "expected_count"),
    [
        ("JOSE", 1),
        ("núñez josé", 1),
        ("lumiere", 1),
        ("jose lumi", 1),
        ("", 1),
        ("ada", 0),
        ("%", 0),
    ],
)
def test_search_matches_student_and_employer_names(
    counselor_client, booking, employer, search, expected_count
):
    update_record(booking.student, display_name="José Núñez")
    update_record(employer, name="Lumière")

    assert len(get_results(counselor_client, search=search)) == expected_count


def test_cancelled_booking_hides_the_resume_from_the_recruiter(recruiter_client, slot):
    BookingFactory(slot=slot, state="cancelled")

    [result] = get_results(recruiter_client)

    assert (result["resumeId"], result["resumeFileName"]) == (None, None)


def test_rescheduled_booking_keeps_the_resume_open(
    recruiter_client, student_client, booking, later_slot
):
    post_reschedule(student_client, booking, later_slot)

    resume_ids = [result["resumeId"] for result in get_results(recruiter_client)]

    assert resume_ids == [str(booking.resume_id)] * 2


def test_fields_of_a_deleted_student_are_null(recruiter_client, booking):
    booking.student.delete()

    [result] = get_results(recruiter_client)

    assert (result["studentId"], result["studentName"], result["resumeId"]) == (None, None, None)


def test_fields_of_a_deleted_recruiter_are_null(student_client, booking, recruiter):
    recruiter.user.delete()

    [result] = get_results(student_client)

    assert (result["recruiterId"], result["recruiterName"]) == (None, None)


def test_pages_list_each_of_1200_simultaneous_bookings_once(student_client, student, slot):
    values = {"slot": slot, "student": student, "state": "cancelled"}
    Booking.objects.bulk_create(BookingFactory.build_batch(1200, **values))

    listed_ids, url = set(), "/bookings"
    for _ in range(12):
        page = student_client.get(url).json()
        listed_ids.update(result["id"] for result in page["results"])
        url = page["next"]

    assert (len(listed_ids), url) == (1200, None)


def test_next_page_keeps_the_filter(student_client, student, slot, fair):
    BookingFactory.create_batch(101, slot=slot, student=student, state="cancelled")
    create_later_bookings(student, FairFactory(), 1)

    next_url = student_client.get("/bookings", {"fairId": fair.id}).json()["next"]

    assert len(student_client.get(next_url).json()["results"]) == 1


@pytest.mark.parametrize("query", [{"fairId": "abc"}, {"studentId": "1"}, {"search": "\x00"}])
def test_malformed_filter_is_invalid_input(counselor_client, query):
    assert get_outcome(counselor_client.get("/bookings", query)) == (400, "invalid_input")


@pytest.mark.parametrize(
    "position", ["", "abc", "%00", "0001-01-01T00:00-23:59", "2030-01-01T00:00-23:59"]
)
def test_malformed_cursor_is_not_found(student_client, position):
    cursor = b64encode(f"p={position}".encode()).decode()

    assert student_client.get("/bookings", {"cursor": cursor}).status_code == 404


@pytest.mark.parametrize("booking_count", [1, 8])
@pytest.mark.parametrize(
    ("client_name", "query_count"),
    [("student_client", 3), ("recruiter_client", 4), ("counselor_client", 3)],
)
def test_list_query_count_is_constant(
    request, student, employer, client_name, query_count, booking_count, django_assert_num_queries
):
    client = request.getfixturevalue(client_name)
    for index in range(booking_count):
        slot = create_slot(FairEmployerFactory(employer=employer), 15 * index)
        BookingFactory(slot=slot, student=student)

    with django_assert_num_queries(query_count):
        assert len(get_results(client)) == booking_count
