import json

import pytest

from fairday.models.employers import Employer
from tests.factories import EmployerFactory
from tests.fairs.helpers import get_invalid_field_names, get_names
from tests.responses import get_outcome

FULL_ENTRY = {
    "name": "Lumière Capital",
    "description": "Invests in solar farms.\nFounded in Lyon.",
    "industries": ["Finance", "Energy"],
    "positionTypes": ["fulltime", "coop"],
    "majors": ["Economics"],
    "jobTitles": ["Analyst"],
    "sponsorsVisa": True,
    "acceptsOptCpt": True,
    "website": "http://lumiere.example/jobs",
    "boothCode": "B13, B14",
    "x": 10.5,
    "y": 20,
    "w": 30,
    "h": 40,
    "bookingEnabled": False,
}


def test_added_employer_appears_in_a_cached_directory(counselor_client, directory_path):
    counselor_client.get(directory_path)

    response = counselor_client.post(directory_path, {"name": "Acme"})

    assert response.status_code == 201
    assert counselor_client.get(directory_path).json() == [response.json()]


def test_every_field_is_stored(counselor_client, directory_path):
    assert counselor_client.post(directory_path, FULL_ENTRY).json().items() >= FULL_ENTRY.items()


def test_booking_is_on_by_default(counselor_client, directory_path):
    assert counselor_client.post(directory_path, {"name": "Acme"}).json()["bookingEnabled"] is True


def test_name_is_required_without_an_employer_id(counselor_client, directory_path):
    assert get_invalid_field_names(counselor_client.post(directory_path, {})) == ["name"]


def test_repeated_list_items_are_stored_once(counselor_client, directory_path):
    body = {"name": "Acme", "majors": ["Physics", " Physics ", "Art"]}

    assert counselor_client.post(directory_path, body).json()["majors"] == ["Physics", "Art"]


@pytest.mark.parametrize(
    ("website", "expected"),
    [
        ("example.com", "https://example.com"),
        (" www.example.com:8443/jobs?team=a@b ", "https://www.example.com:8443/jobs?team=a@b"),
        ("Http://example.com", "http://example.com"),
        ("", ""),
    ],
)
def test_website_is_accepted_as_typed(counselor_client, directory_path, website, expected):
    response = counselor_client.post(directory_path, {"name": "Acme", "website": website})

    assert response.json()["website"] == expected


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("name", "\ud800"),
        ("description", "nul\x00"),
        ("industries", "Finance"),
        ("industries", [["Finance"]]),
        ("majors", ["x" * 201]),
        ("positionTypes", ["fellowship"]),
        ("website", "javascript:alert(1)"),
        ("website", "ftp://example.com"),
        ("website", "mailto:jobs@example.com"),
        ("website", "jobs@example.com"),
        ("website", "see our booth"),
        ("website", "http://[bad"),
        ("website", "example.com/" + "x" * 485),
        ("boothCode", "x" * 61),
        ("x", -1),
        ("x", float("nan")),
        ("y", 10**400),
        ("w", 0),
        ("h", 5e-324),
        ("employerId", "not-a-uuid"),
    ],
)
def test_invalid_field_is_refused(counselor_client, directory_path, field_name, value):
    body = json.dumps({**FULL_ENTRY, field_name: value})

    response = counselor_client.post(directory_path, body, content_type="application/json")

    assert get_invalid_field_names(response) == [field_name]


def test_refused_rectangle_creates_no_employer(counselor_client, directory_path):
    response = counselor_client.post(directory_path, {"name": "Acme", "x": 1})

    assert get_outcome(response) == (400, "booth_incomplete")
    assert not Employer.objects.exists()


def test_employer_of_the_school_is_reused_by_id(counselor_client, school, directory_path):
    employer = EmployerFactory(school=school, description="Makes anvils.")

    entry = counselor_client.post(directory_path, {"employerId": employer.id}).json()

    assert (entry["id"], entry["description"]) == (str(employer.id), "Makes anvils.")


def test_employer_of_another_school_cannot_be_reused(counselor_client, directory_path):
    response = counselor_client.post(directory_path, {"employerId": EmployerFactory().id})

    assert get_outcome(response) == (404, "not_found")


def test_other_spelling_of_a_name_reuses_the_employer(counselor_client, school, directory_path):
    employer = EmployerFactory(school=school, name="Lumière Capital")

    entry = counselor_client.post(directory_path, {"name": "lumiere  capital"}).json()

    assert (entry["id"], entry["name"]) == (str(employer.id), "Lumière Capital")


def test_reuse_by_name_applies_only_filled_fields(counselor_client, school, directory_path):
    EmployerFactory(school=school, name="Acme", description="Anvils", majors=["Art"])
    body = {"name": "Acme", "description": "", "majors": [], "jobTitles": ["Smith"]}

    entry = counselor_client.post(directory_path, body).json()

    expected = {"description": "Anvils", "majors": ["Art"], "jobTitles": ["Smith"]}
    assert entry.items() >= expected.items()


def test_name_used_by_another_school_creates_an_employer(counselor_client, directory_path):
    other_employer = EmployerFactory(name="Acme")

    entry = counselor_client.post(directory_path, {"name": "Acme"}).json()

    assert entry["id"] != str(other_employer.id)


def test_listed_employer_is_refused_and_unchanged(counselor_client, directory_path, employer):
    response = counselor_client.post(directory_path, {"name": employer.name, "description": "New"})

    assert get_outcome(response) == (409, "employer_already_listed")
    assert Employer.objects.get().description == ""


def test_adding_a_withdrawn_employer_restores_its_entry(
    counselor_client, directory_path, entry_path, employer
):
    entries_before = counselor_client.get(directory_path).json()
    counselor_client.delete(entry_path)

    response = counselor_client.post(directory_path, {"name": employer.name})

    assert (response.status_code, [response.json()]) == (201, entries_before)


def test_reusable_employers_are_those_of_the_school_by_name(
    counselor_client, school, django_assert_num_queries
):
    for name in ("Zenith", "eHarbor", "Acme"):
        EmployerFactory(school=school, name=name)
    EmployerFactory()

    with django_assert_num_queries(2):
        assert get_names(counselor_client.get("/employers")) == ["Acme", "eHarbor", "Zenith"]
