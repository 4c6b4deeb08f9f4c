from datetime import timedelta

import pytest

from tests.bookings.helpers import (
    get_state,
    post_attendance,
    post_cancellation,
    put_evaluation,
    update_record,
)
from tests.clients import create_client
from tests.factories import RecruiterFactory
from tests.responses import get_outcome

NO_EVALUATION = {"rating": None, "text": ""}


@pytest.mark.parametrize("state", ["attended", "noShow"])
def test_recruiter_records_attendance_from_the_start(recruiter_client, started_booking, state):
    response = post_attendance(recruiter_client, started_booking, state)

    assert (response.json()["state"], get_state(started_booking)) == (state, state)


def test_attendance_before_the_start_is_refused(recruiter_client, booking, time_machine):
    time_machine.move_to(booking.starts_at - timedelta(seconds=1), tick=False)

    assert get_outcome(post_attendance(recruiter_client, booking)) == (409, "slot_not_started")


def test_repeated_attendance_succeeds(recruiter_client, started_booking):
    post_attendance(recruiter_client, started_booking)

    assert post_attendance(recruiter_client, started_booking).status_code == 200


@pytest.mark.parametrize("state", ["cancelled", "noShow"])
def test_attendance_never_changes_a_final_state(recruiter_client, started_booking, state):
    update_record(started_booking, state=state)

    assert get_outcome(post_attendance(recruiter_client, started_booking)) == (409, "booking_final")


@pytest.mark.parametrize("state", ["booked", "cancelled", "", None, []])
def test_other_states_are_invalid_input(recruiter_client, started_booking, state):
    assert post_attendance(recruiter_client, started_booking, state).status_code == 400


@pytest.mark.parametrize("send_request", [post_attendance, put_evaluation])
@pytest.mark.parametrize(
    ("client_name", "expected_status"),
    [("student_client", 403), ("counselor_client", 403), ("other_recruiter_client", 404)],
)
def test_only_the_employers_recruiters_can_write(
    request, started_booking, send_request, client_name, expected_status
):
    response = send_request(request.getfixturevalue(client_name), started_booking)

    assert response.status_code == expected_status


def test_evaluation_is_visible_to_a_colleague(recruiter_client, booking, employer):
    put_evaluation(recruiter_client, booking, rating=5, text="Invite to interview")

    response = create_client(RecruiterFactory(employer=employer).user).get("/bookings")

    [listed_booking] = response.json()["results"]
    assert listed_booking["evaluation"] == {"rating": 5, "text": "Invite to interview"}


def test_second_evaluation_replaces_the_first(recruiter_client, booking):
    put_evaluation(recruiter_client, booking)

    response = put_evaluation(recruiter_client, booking, rating=None, text="")

    assert response.json()["evaluation"] == {"rating": None, "text": ""}


def test_outdated_expected_evaluation_keeps_the_stored_one(recruiter_client, booking):
    stored_evaluation = put_evaluation(recruiter_client, booking).json()["evaluation"]

    response = put_evaluation(recruiter_client, booking, rating=1, expectedEvaluation=NO_EVALUATION)

    assert get_outcome(response) == (409, "evaluation_changed")
    assert recruiter_client.get("/bookings").json()["results"][0]["evaluation"] == stored_evaluation


def test_current_expected_evaluation_is_replaced(recruiter_client, booking):
    evaluation = put_evaluation(recruiter_client, booking).json()["evaluation"]

    response = put_evaluation(recruiter_client, booking, rating=1, expectedEvaluation=evaluation)

    assert response.json()["evaluation"]["rating"] == 1


def test_repeated_request_with_expected_evaluation_succeeds(recruiter_client, booking):
    responses = [
        put_evaluation(recruiter_client, booking, expectedEvaluation=NO_EVALUATION)
        for _ in range(2)
    ]

    assert [response.status_code for response in responses] == [200, 200]


def test_missing_evaluation_is_null(recruiter_client, booking):
    assert recruiter_client.get("/bookings").json()["results"][0]["evaluation"] is None


@pytest.mark.parametrize("client_name", ["student_client", "counselor_client"])
def test_evaluation_is_hidden_from_other_roles(request, recruiter_client, booking, client_name):
    put_evaluation(recruiter_client, booking)

    [listed_booking] = request.getfixturevalue(client_name).get("/bookings").json()["results"]

    assert "evaluation" not in listed_booking


def test_evaluation_is_hidden_from_a_student_who_cancels(recruiter_client, student_client, booking):
    put_evaluation(recruiter_client, booking)

    response = post_cancellation(student_client, booking)

    assert response.status_code == 200
    assert "evaluation" not in response.json()


@pytest.mark.parametrize(
    "values",
    [{"rating": 0}, {"rating": 6}, {"rating": 2.5}, {"text": "x" * 2001}, {"text": "\x00"}],
)
def test_out_of_range_evaluation_is_invalid_input(recruiter_client, booking, values):
    assert put_evaluation(recruiter_client, booking, **values).status_code == 400


def test_deleted_student_cannot_be_evaluated(recruiter_client, booking):
    booking.student.delete()

    assert get_outcome(put_evaluation(recruiter_client, booking)) == (409, "student_deleted")
