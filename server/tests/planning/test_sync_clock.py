from datetime import timedelta

import pytest

from tests.planning.records import FUTURE, NOW, get_values

ONE_MINUTE_AFTER_NOW = "2027-02-09T12:01:00.000Z"


@pytest.mark.parametrize(
    ("sent_time", "expected_time"),
    [
        ("2027-02-09T10:00:00.123Z", "2027-02-09T10:00:00.123Z"),
        ("2027-02-09T10:00:00.123999Z", "2027-02-09T10:00:00.123Z"),
        ("2027-02-09T15:30:00+05:30", "2027-02-09T10:00:00.000Z"),
        ("1970-01-01T00:00:00Z", "1970-01-01T00:00:00.000Z"),
        ("0001-01-01T00:00:00Z", "0001-01-01T00:00:00.000Z"),
    ],
)
def test_time_is_returned_in_utc_with_milliseconds(
    student_client, path, record, sent_time, expected_time
):
    response = student_client.put(path, [{**record, "updatedAt": sent_time}])

    assert get_values(response, "updatedAt") == [expected_time]


def test_times_within_one_millisecond_are_equal(student_client, path, record):
    student_client.put(path, [{**record, "updatedAt": "2027-02-09T10:00:00.123Z"}])

    deletion = {**record, "deleted": True, "updatedAt": "2027-02-09T10:00:00.123900Z"}
    response = student_client.put(path, [deletion])

    assert get_values(response, "deleted") == [False]


@pytest.mark.parametrize("future_time", [FUTURE, "9999-12-31T23:59:59.999Z"])
def test_future_time_is_clamped_to_the_server_clock(student_client, path, record, future_time):
    response = student_client.put(path, [{**record, "updatedAt": future_time}])

    assert get_values(response, "updatedAt") == [NOW]


def test_edit_replaces_an_earlier_write_from_a_fast_clock(
    student_client, path, record, time_machine
):
    student_client.put(path, [{**record, "updatedAt": FUTURE}])
    time_machine.shift(timedelta(minutes=1))

    deletion = {**record, "deleted": True, "updatedAt": ONE_MINUTE_AFTER_NOW}
    response = student_client.put(path, [deletion])

    assert get_values(response, "deleted") == [True]


@pytest.mark.parametrize("retry_delay", [timedelta(minutes=1), timedelta(days=2)])
@pytest.mark.parametrize("edit_time", [ONE_MINUTE_AFTER_NOW, "2027-02-09T12:01:00.500Z"])
def test_retry_from_a_fast_clock_does_not_replace_a_later_edit(
    student_client, path, record, time_machine, edit_time, retry_delay
):
    student_client.put(path, [{**record, "updatedAt": FUTURE}])
    time_machine.shift(timedelta(minutes=1))
    student_client.put(path, [{**record, "deleted": True, "updatedAt": edit_time}])
    time_machine.shift(retry_delay)

    response = student_client.put(path, [{**record, "updatedAt": FUTURE}])

    assert get_values(response, "deleted") == [True]


def test_second_edit_from_a_fast_clock_is_stored(student_client, path, record, time_machine):
    student_client.put(path, [{**record, "updatedAt": FUTURE}])
    time_machine.shift(timedelta(seconds=5))

    deletion = {**record, "deleted": True, "updatedAt": "2027-02-10T12:00:05.000Z"}
    response = student_client.put(path, [deletion])

    assert get_values(response, "deleted") == [True]
