import json
import uuid

import pytest

from fairday.models.accounts import User
from fairday.services.invite_codes import create_invite_code
from tests.accounts.helpers import get_field_error_codes, get_profile, sign_in, sign_up
from tests.factories import PASSWORD, SchoolFactory
from tests.responses import get_outcome


def test_student_sign_up_returns_the_user(school):
    response = sign_up(role="student", schoolId=school.id)

    user = response.json()["user"]
    assert response.status_code == 201
    assert user == {
        "id": str(User.objects.get().id),
        "email": "ada@example.com",
        "role": "student",
        "displayName": "Ada Okafor",
        "schoolId": str(school.id),
        "schoolName": school.name,
        "counselorSharingEnabled": True,
        "employerId": None,
        "employerName": None,
        "recruiterId": None,
        "title": None,
        "resume": None,
        "createdAt": user["createdAt"],
    }


def test_sign_up_returns_a_working_token(school):
    session = sign_up(role="student", schoolId=school.id).json()

    assert get_profile(session["token"]).json() == session["user"]


def test_recruiter_joins_the_employer_of_the_code(school, employer):
    code = create_invite_code(school=school, employer=employer).code

    user = sign_up(role="recruiter", inviteCode=code, title="Talent lead").json()["user"]

    assert (user["employerId"], user["employerName"]) == (str(employer.id), employer.name)
    assert (user["recruiterId"], user["title"]) == (
        str(employer.recruiters.get().id),
        "Talent lead",
    )
    assert (user["schoolId"], user["counselorSharingEnabled"]) == (None, None)


def test_counselor_joins_the_school_of_the_code_and_not_of_the_request(school):
    code = create_invite_code(school=school).code

    user = sign_up(role="counselor", inviteCode=code, schoolId=SchoolFactory().id).json()["user"]

    assert (user["role"], user["schoolId"]) == ("counselor", str(school.id))


@pytest.mark.parametrize("role", ["recruiter", "counselor"])
def test_invited_role_requires_a_code(school, role):
    response = sign_up(role=role, schoolId=school.id)

    assert get_field_error_codes(response) == {"inviteCode": "required"}


def test_empty_fields_of_other_roles_are_accepted(school):
    response = sign_up(role="student", schoolId=school.id, inviteCode="", title="")

    assert response.status_code == 201


def test_email_is_stored_trimmed_and_in_lower_case(school):
    response = sign_up(role="student", schoolId=school.id, email="  Ada@Example.COM ")

    assert response.json()["user"]["email"] == "ada@example.com"


def test_email_of_an_existing_account_is_refused_in_any_letter_case(student):
    response = sign_up(role="student", schoolId=student.school_id, email=student.email.upper())

    assert get_outcome(response) == (409, "email_taken")


def test_password_keeps_its_surrounding_spaces(school):
    sign_up(role="student", schoolId=school.id, password=f" {PASSWORD} ")

    assert sign_in("ada@example.com", PASSWORD).status_code == 401
    assert sign_in("ada@example.com", f" {PASSWORD} ").status_code == 200


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("email", "ada", "invalid"),
        ("email", "a" * 250 + "@example.com", "max_length"),
        ("email", None, "null"),
        ("password", "x7-kq", "password_too_short"),
        ("password", "password123", "password_too_common"),
        ("password", "x" * 257, "max_length"),
        ("displayName", "   ", "blank"),
        ("displayName", "Ada\x00", "null_characters_not_allowed"),
        ("displayName", ["Ada"], "invalid"),
        ("role", "admin", "invalid_choice"),
        ("schoolId", None, "required"),
        ("schoolId", "7", "invalid"),
        ("schoolId", 10**60, "invalid"),
        ("schoolId", uuid.UUID(int=7), "does_not_exist"),
    ],
)
def test_invalid_field_is_named_with_its_code(school, field_name, value, expected_code):
    response = sign_up(**{"role": "student", "schoolId": school.id, field_name: value})

    assert response.status_code == 400
    assert get_field_error_codes(response) == {field_name: expected_code}


@pytest.mark.parametrize(
    "field_name", ["email", "password", "displayName", "role", "schoolId", "inviteCode", "title"]
)
def test_lone_surrogate_is_refused(guest_client, field_name):
    body = json.dumps({field_name: "surrogate-\ud800"})

    response = guest_client.post("/auth/signup", body, content_type="application/json")

    assert field_name in get_field_error_codes(response)
