import pytest

from tests.clients import create_client
from tests.factories import CounselorFactory

SCHOOL_RECORD_REQUESTS = [
    "PATCH /fairs/{fair_id}",
    "DELETE /fairs/{fair_id}",
    "PUT /fairs/{fair_id}/floor-plan",
    "PUT /fairs/{fair_id}/booths",
    "POST /fairs/{fair_id}/employers",
    "PATCH /fairs/{fair_id}/employers/{employer_id}",
    "DELETE /fairs/{fair_id}/employers/{employer_id}",
    "PUT /employers/{employer_id}/logo",
]


def send_request(client, request_line, fair_employer):
    method, path = request_line.format_map(vars(fair_employer)).split()
    return client.generic(method, path)


@pytest.mark.parametrize("request_line", [*SCHOOL_RECORD_REQUESTS, "POST /fairs", "GET /employers"])
def test_only_counselors_manage_fairs(
    guest_client, student_client, recruiter_client, fair_employer, request_line
):
    clients = [guest_client, student_client, recruiter_client]

    responses = [send_request(client, request_line, fair_employer) for client in clients]

    assert [response.status_code for response in responses] == [401, 403, 403]


@pytest.mark.parametrize("request_line", SCHOOL_RECORD_REQUESTS)
def test_records_of_another_school_are_not_found(fair_employer, request_line):
    client = create_client(CounselorFactory())

    assert send_request(client, request_line, fair_employer).status_code == 404
