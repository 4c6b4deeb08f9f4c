from base64 import b64encode

import pytest

from tests.accounts.helpers import download_resume
from tests.factories import PDF_BYTES, BookingFactory, StudentFactory, UserFactory


def list_students(client, **query):
    return client.get("/students", query).json()["results"]


def list_names(client, **query):
    return [student["displayName"] for student in list_students(client, **query)]


def test_acceptance_check_12_counselor_lists_only_own_students_with_their_resumes(
    counselor_client, student, slot
):
    BookingFactory(slot=slot, student=StudentFactory())

    [record] = list_students(counselor_client)

    assert record["id"] == str(student.id)
    assert download_resume(counselor_client, record["resume"]["id"]).content == PDF_BYTES


def test_student_who_does_not_share_is_not_found(counselor_client, school):
    StudentFactory(school=school, display_name="Ada", counselor_sharing_enabled=False)

    assert list_names(counselor_client) == list_names(counselor_client, search="Ada") == []


def test_student_without_resume_or_bookings_is_listed(counselor_client, school):
    student = UserFactory(school=school)

    assert list_students(counselor_client) == [
        {
            "id": str(student.id),
            "displayName": student.display_name,
            "email": student.email,
            "resume": None,
            "bookingCount": 0,
        }
    ]


def test_booking_count_omits_cancelled_bookings(counselor_client, student):
    for state in ("booked", "attended", "noShow", "cancelled"):
        BookingFactory(student=student, state=state)

    assert list_students(counselor_client)[0]["bookingCount"] == 3


def test_names_are_ordered_ignoring_case_and_accents(counselor_client, school):
    for name in ("Zoe", "Émile", "farah", "Dev"):
        UserFactory(school=school, display_name=name)

    assert list_names(counselor_client) == ["Dev", "Émile", "farah", "Zoe"]


@pytest.mark.parametrize(
    ("search_text", "expected_names"),
    [
        ("jose", ["José Núñez"]),
        ("NÚÑEZ", ["José Núñez"]),
        ("Jose\u0301", ["José Núñez"]),
        (" nunez  jo ", ["José Núñez"]),
        ("soren", ["Søren O'Neil"]),
        ("o’neil", ["Søren O'Neil"]),
        ("SK42@", ["Søren O'Neil"]),
        ("", ["José Núñez", "Søren O'Neil"]),
        ("%", []),
        ("_", []),
        ("\\", []),
    ],
)
def test_search_matches_words_of_name_or_email(
    counselor_client, school, search_text, expected_names
):
    UserFactory(school=school, display_name="José Núñez")
    UserFactory(school=school, display_name="Søren O'Neil", email="sk42@example.com")

    assert list_names(counselor_client, search=search_text) == expected_names


def test_pages_hold_each_student_once_despite_equal_names(counselor_client, school):
    UserFactory.create_batch(60, school=school, display_name="Émile Lee")
    UserFactory.create_batch(60, school=school, display_name="Sam Lee")
    UserFactory(school=school, display_name="Zoe Okafor")

    first_page = counselor_client.get("/students", {"search": "lee"}).json()
    last_page = counselor_client.get(first_page["next"]).json()

    student_ids = [student["id"] for student in first_page["results"] + last_page["results"]]
    assert len(student_ids) == len(set(student_ids)) == 120
    assert last_page["next"] is None


@pytest.mark.parametrize("search_text", ["a\x00", "x" * 201])
def test_invalid_search_is_refused(counselor_client, search_text):
    assert counselor_client.get("/students", {"search": search_text}).status_code == 400


@pytest.mark.parametrize("cursor", ["é", b64encode(b"p=%00").decode()])
def test_invalid_cursor_is_refused(counselor_client, cursor):
    assert counselor_client.get("/students", {"cursor": cursor}).status_code == 404


def test_recruiter_cannot_list_students(recruiter_client):
    assert recruiter_client.get("/students").status_code == 403


def test_query_count_is_constant(counselor_client, school, django_assert_num_queries):
    BookingFactory.create_batch(5, student__school=school)

    with django_assert_num_queries(2):
        assert len(list_students(counselor_client)) == 5
