from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from fairday.services.invite_codes import create_invite_code
from tests.accounts.helpers import sign_up
from tests.clients import create_client
from tests.factories import CounselorFactory, EmployerFactory, SchoolFactory
from tests.responses import get_outcome

INVALID_CODE_ERROR = (400, "invalid_invite_code")


@pytest.fixture
def code(counselor_client, employer):
    return counselor_client.post("/invite-codes", {"employerId": employer.id}).json()["code"]


def sign_up_recruiter(code, **fields):
    return sign_up(role="recruiter", inviteCode=code, **fields)


def list_codes(client, **query):
    return [record["code"] for record in client.get("/invite-codes", query).json()]


def test_recruiter_code_names_its_employer_and_expiry(counselor, employer, time_machine):
    time_machine.move_to(datetime(2030, 3, 1, tzinfo=UTC), tick=False)

    response = create_client(counselor).post("/invite-codes", {"employerId": employer.id})

    assert response.status_code == 201
    assert response.json() == {
        "code": employer.invite_codes.get().code,
        "role": "recruiter",
        "employerId": str(employer.id),
        "employerName": employer.name,
        "expiresAt": "2030-03-15T00:00:00Z",
    }


def test_colleague_code_admits_a_counselor_of_the_same_school(counselor_client, school):
    code = counselor_client.post("/invite-codes", {"role": "counselor"}).json()["code"]

    user = sign_up(role="counselor", inviteCode=code).json()["user"]

    assert user["schoolId"] == str(school.id)


def test_no_code_is_issued_for_an_employer_of_another_school(counselor_client):
    response = counselor_client.post("/invite-codes", {"employerId": EmployerFactory().id})

    assert response.status_code == 404


@pytest.mark.parametrize(
    "body",
    [
        {},
        [],
        {"role": "recruiter"},
        {"role": "student"},
        {"employerId": "7"},
        {"employerId": None},
        {"role": "counselor", "employerId": "00000000-0000-0000-0000-000000000007"},
    ],
)
def test_ambiguous_or_invalid_invitation_is_refused(counselor_client, body):
    assert get_outcome(counselor_client.post("/invite-codes", body)) == (400, "invalid_input")


@pytest.mark.parametrize("separator", ["-", "", " ", " – "])
def test_code_is_accepted_in_lower_case_with_any_separator(code, separator):
    assert sign_up_recruiter(code.lower().replace("-", separator)).status_code == 201


@pytest.mark.parametrize("unknown_code", ["AAAA-BBBB-CCCC", "---", "é"])
def test_unknown_code_is_refused(code, unknown_code):
    assert get_outcome(sign_up_recruiter(unknown_code)) == INVALID_CODE_ERROR


def test_code_works_once(code):
    sign_up_recruiter(code)

    assert get_outcome(sign_up_recruiter(code, email="second@example.com")) == INVALID_CODE_ERROR


def test_code_expires_after_14_days(code, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=14))

    assert get_outcome(sign_up_recruiter(code)) == INVALID_CODE_ERROR


def test_recruiter_code_admits_no_counselor(code):
    response = sign_up(role="counselor", inviteCode=code)

    assert get_outcome(response) == (400, "invite_code_role_mismatch")


def test_failed_sign_up_does_not_use_the_code(code, student):
    sign_up_recruiter(code, email=student.email)

    assert sign_up_recruiter(code).status_code == 201


def test_second_code_for_an_employer_leaves_the_first_valid(code, school, employer):
    create_invite_code(school=school, employer=employer)

    assert sign_up_recruiter(code).status_code == 201


def test_revoked_code_is_refused(counselor_client, code):
    response = counselor_client.delete(f"/invite-codes/{code.lower()}")

    assert response.status_code == 204
    assert get_outcome(sign_up_recruiter(code)) == INVALID_CODE_ERROR


def test_counselor_of_another_school_cannot_revoke_a_code(code):
    assert create_client(CounselorFactory()).delete(f"/invite-codes/{code}").status_code == 404


def test_revoking_a_code_with_a_nul_byte_finds_nothing(counselor_client):
    assert counselor_client.delete("/invite-codes/%00").status_code == 404


def test_list_holds_the_codes_of_the_own_school_latest_first(counselor_client, school, code):
    colleague_code = create_invite_code(school=school).code
    create_invite_code(school=SchoolFactory())

    assert list_codes(counselor_client) == [colleague_code, code]


def test_list_omits_expired_codes(counselor_client, code, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=14))

    assert list_codes(counselor_client) == []


def test_list_filters_by_employer(counselor_client, school, employer, code):
    create_invite_code(school=school, employer=EmployerFactory(school=school))

    assert list_codes(counselor_client, employerId=employer.id) == [code]


def test_list_query_count_is_constant(counselor_client, school, django_assert_num_queries):
    for employer in EmployerFactory.create_batch(5, school=school):
        create_invite_code(school=school, employer=employer)

    with django_assert_num_queries(2):
        assert len(list_codes(counselor_client)) == 5
