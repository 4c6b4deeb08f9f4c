import pytest

from tests.factories import EmployerFactory, FairEmployerFactory
from tests.fairs.helpers import get_names
from tests.responses import get_outcome


@pytest.fixture
def other_directory_path(school, employer):
    fair_employer = FairEmployerFactory(fair__school=school, employer=employer)
    return f"/fairs/{fair_employer.fair_id}/employers"


def test_edit_changes_only_the_given_fields(counselor_client, directory_path, entry_path):
    [entry_before] = counselor_client.get(directory_path).json()
    changes = {"description": "Makes anvils.", "boothCode": "Z9", "bookingEnabled": False}

    response = counselor_client.patch(entry_path, changes)

    assert response.json() == entry_before | changes


def test_edit_can_clear_fields(counselor_client, entry_path):
    counselor_client.patch(entry_path, {"website": "example.com", "majors": ["Art"]})

    entry = counselor_client.patch(entry_path, {"website": "", "majors": []}).json()

    assert (entry["website"], entry["majors"]) == ("", [])


def test_entry_can_be_sent_back_unchanged(counselor_client, directory_path, entry_path, slot):
    [entry] = counselor_client.get(directory_path).json()

    assert counselor_client.patch(entry_path, entry).json() == entry


def test_employer_edit_reaches_every_fair_that_lists_it(
    counselor_client, entry_path, other_directory_path
):
    counselor_client.get(other_directory_path)

    counselor_client.patch(entry_path, {"name": "Renamed"})

    assert get_names(counselor_client.get(other_directory_path)) == ["Renamed"]


def test_booth_edit_leaves_other_fairs_cached(
    counselor_client, entry_path, employer, other_directory_path
):
    etag = counselor_client.get(other_directory_path)["ETag"]

    counselor_client.patch(entry_path, {"name": employer.name, "boothCode": "Z9"})

    assert counselor_client.get(other_directory_path)["ETag"] == etag


def test_name_of_another_employer_of_the_school_is_refused(counselor_client, school, entry_path):
    EmployerFactory(school=school, name="Acme")

    response = counselor_client.patch(entry_path, {"name": "ACME"})

    assert get_outcome(response) == (409, "employer_name_taken")


def test_spelling_of_the_own_name_can_be_corrected(counselor_client, entry_path, employer):
    response = counselor_client.patch(entry_path, {"name": employer.name.upper()})

    assert response.json()["name"] == employer.name.upper()


def test_withdrawn_employer_cannot_be_edited(counselor_client, entry_path):
    counselor_client.delete(entry_path)

    response = counselor_client.patch(entry_path, {"name": "Renamed"})

    assert get_outcome(response) == (404, "employer_not_listed")
