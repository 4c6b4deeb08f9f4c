import json

import pytest

from fairday.limits import MAX_NOTE_LENGTH, MAX_SYNC_RECORDS
from tests.factories import FairEmployerFactory
from tests.planning.records import (
    EARLIER,
    LATER,
    build_favorite,
    build_note,
    get_rejections,
    get_values,
)


def put_raw_json(client, path, body):
    """Send values that the test client's renderer refuses, such as NaN and lone surrogates."""
    return client.put(path, json.dumps(body), content_type="application/json")


@pytest.mark.parametrize(
    "invalid_fields",
    [
        {"fairId": "not-a-uuid"},
        {"fairId": 10**60},
        {"employerId": None},
        {"employerId": "\ud83d"},
        {"deleted": []},
        {"deleted": float("nan")},
        {"updatedAt": "yesterday"},
        {"updatedAt": 1802174400000},
        {"updatedAt": "2027-02-30T10:00:00Z"},
        {"updatedAt": "0001-01-01T00:00:00+14:00"},
        {"updatedAt": "9999-12-31T23:59:59-12:00"},
    ],
    ids=ascii,
)
def test_invalid_record_blocks_no_other(student_client, path, record, invalid_fields):
    invalid_record = {**record, "updatedAt": LATER, **invalid_fields}

    response = put_raw_json(student_client, path, [invalid_record, record])

    assert get_rejections(response) == [(0, "invalid_input")]
    assert get_values(response, "updatedAt") == [EARLIER]


@pytest.mark.parametrize("item", [None, 7, "text", [], {}], ids=repr)
def test_item_that_is_not_a_record_is_rejected(student_client, path, item):
    assert get_rejections(student_client.put(path, [item])) == [(0, "invalid_input")]


@pytest.mark.parametrize("visit_order", [-1, 2**31, 1.5, float("inf"), "first", True])
def test_invalid_visit_order_is_rejected(student_client, fair_employer, visit_order):
    favorite = build_favorite(fair_employer, visitOrder=visit_order)

    response = put_raw_json(student_client, "/favorites", [favorite])

    assert get_rejections(response) == [(0, "invalid_input")]


@pytest.mark.parametrize("text", ["a\x00b", "\ud83d", None, ["text"]], ids=ascii)
def test_invalid_note_text_is_rejected(student_client, fair_employer, text):
    response = put_raw_json(student_client, "/notes", [build_note(fair_employer, text=text)])

    assert get_rejections(response) == [(0, "invalid_input")]


def test_rejection_of_a_long_note_names_the_field_and_limit(student_client, fair_employer):
    note = build_note(fair_employer, text="a" * (MAX_NOTE_LENGTH + 1))

    [rejection] = student_client.put("/notes", [note]).json()["rejectedRecords"]

    assert rejection["message"] == "text: Ensure this field has no more than 2000 characters."


def test_employer_of_another_fair_is_rejected(student_client, path, record):
    mismatched_record = {**record, "employerId": str(FairEmployerFactory().employer_id)}

    response = student_client.put(path, [mismatched_record])

    assert get_rejections(response) == [(0, "unknown_employer")]


def test_rejections_carry_their_request_indexes_in_order(student_client, path, record):
    unknown_record = {**record, "fairId": record["employerId"]}

    response = student_client.put(path, [None, record, unknown_record, {}])

    assert [index for index, _ in get_rejections(response)] == [0, 2, 3]


@pytest.mark.parametrize("body", [{}, "text", 7, None], ids=repr)
def test_body_that_is_not_an_array_is_refused(student_client, path, body):
    response = put_raw_json(student_client, path, body)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_input")


def test_request_over_the_record_limit_is_refused(student_client, path, record):
    response = student_client.put(path, [record] * (MAX_SYNC_RECORDS + 1))

    assert (response.status_code, response.json()["code"]) == (413, "too_many_records")


@pytest.mark.parametrize(
    ("client_name", "expected_status"),
    [("guest_client", 401), ("recruiter_client", 403), ("counselor_client", 403)],
)
def test_only_students_sync(request, db, path, client_name, expected_status):
    assert request.getfixturevalue(client_name).put(path, []).status_code == expected_status
