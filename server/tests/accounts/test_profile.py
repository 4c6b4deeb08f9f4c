import pytest

from tests.accounts.helpers import get_field_error_codes
from tests.factories import SchoolFactory
from tests.responses import get_outcome


def get_directory_recruiters(client, fair):
    return client.get(f"/fairs/{fair.id}/employers").json()[0]["recruiters"]


def test_profile_holds_the_resume_without_its_storage_path(student, student_client):
    resume = student_client.get("/me").json()["resume"]

    assert resume["id"] == str(student.resume.id)
    assert resume.keys() == {"id", "userId", "fileName", "sizeBytes", "uploadedAt"}


def test_student_changes_name_school_and_sharing(student_client):
    school = SchoolFactory()
    changes = {"displayName": "Zoë", "schoolId": str(school.id), "counselorSharingEnabled": False}

    response = student_client.patch("/me", changes)

    assert response.json().items() >= {**changes, "schoolName": school.name}.items()
    assert student_client.get("/me").json() == response.json()


def test_absent_fields_keep_their_values(student_client):
    student_client.patch("/me", {"counselorSharingEnabled": False})

    user = student_client.patch("/me", {"displayName": "Zoë"}).json()

    assert user["counselorSharingEnabled"] is False


def test_role_email_and_employer_cannot_change(student_client, employer):
    expected_user = student_client.get("/me").json()
    changes = {"role": "counselor", "email": "new@example.com", "employerId": employer.id}

    assert student_client.patch("/me", changes).json() == expected_user


def test_counselor_cannot_move_to_another_school(counselor_client, school):
    response = counselor_client.patch("/me", {"schoolId": SchoolFactory().id})

    assert get_outcome(response) == (403, "field_not_editable")
    assert counselor_client.get("/me").json()["schoolId"] == str(school.id)


def test_student_has_no_title(student_client):
    assert get_outcome(student_client.patch("/me", {"title": "CEO"})) == (403, "field_not_editable")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("displayName", ""),
        ("displayName", "x" * 201),
        ("schoolId", None),
        ("schoolId", "00000000-0000-0000-0000-000000000007"),
        ("counselorSharingEnabled", []),
    ],
)
def test_invalid_change_is_refused(student_client, field_name, value):
    response = student_client.patch("/me", {field_name: value})

    assert get_field_error_codes(response).keys() == {field_name}


@pytest.mark.parametrize("field_name", ["displayName", "title"])
def test_recruiter_change_reaches_the_cached_directory(recruiter_client, fair, slot, field_name):
    get_directory_recruiters(recruiter_client, fair)

    recruiter_client.patch("/me", {field_name: "Changed"})

    assert get_directory_recruiters(recruiter_client, fair)[0][field_name] == "Changed"


def test_student_change_keeps_the_directory_cached(student_client, fair, booking):
    student_client.patch("/me", {"displayName": "Zoë"})

    fair.refresh_from_db()
    assert fair.revision == 1
