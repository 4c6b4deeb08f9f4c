from datetime import datetime

import pytest

from fairday.models.bookings import BookingState
from tests.factories import BookingFactory, FairFactory


@pytest.fixture
def get_hourly_counts(counselor_client, school):
    def get_counts(timezone_name, starts_at, ends_at, booking_times, state=BookingState.BOOKED):
        fair = FairFactory(
            school=school, timezone=timezone_name, starts_at=starts_at, ends_at=ends_at
        )
        for booking_time in booking_times:
            slot_start = datetime.fromisoformat(booking_time)
            BookingFactory(slot__fair_employer__fair=fair, slot__starts_at=slot_start, state=state)
        hours = counselor_client.get(f"/fairs/{fair.id}/report").json()["bookingsByHour"]
        return [(hour["startsAt"], hour["bookingCount"]) for hour in hours]

    return get_counts


def test_every_open_hour_is_listed_even_without_bookings(get_hourly_counts):
    booking_times = ["2027-02-09T10:30-05:00", "2027-02-09T10:55-05:00", "2027-02-09T12:00-05:00"]

    counts = get_hourly_counts(
        "America/Detroit", "2027-02-09T10:30-05:00", "2027-02-09T13:00-05:00", booking_times
    )

    assert counts == [
        ("2027-02-09T15:00:00Z", 2),
        ("2027-02-09T16:00:00Z", 0),
        ("2027-02-09T17:00:00Z", 1),
    ]


@pytest.mark.parametrize(
    ("timezone_name", "offset", "expected_counts"),
    [
        ("Asia/Kolkata", "+05:30", [("2027-02-09T04:30:00Z", 3), ("2027-02-09T05:30:00Z", 1)]),
        ("Asia/Kathmandu", "+05:45", [("2027-02-09T04:15:00Z", 3), ("2027-02-09T05:15:00Z", 1)]),
    ],
)
def test_hours_follow_a_zone_with_a_fractional_offset(
    get_hourly_counts, timezone_name, offset, expected_counts
):
    booking_times = [f"2027-02-09T{time}{offset}" for time in ["10:00", "10:00", "10:50", "11:00"]]

    counts = get_hourly_counts(
        timezone_name, f"2027-02-09T10:00{offset}", f"2027-02-09T12:00{offset}", booking_times
    )

    assert counts == expected_counts


def test_hour_that_repeats_after_daylight_saving_time_is_listed_twice(get_hourly_counts):
    booking_times = ["2027-11-07T01:30-04:00", "2027-11-07T01:30-05:00"]

    counts = get_hourly_counts(
        "America/Detroit", "2027-11-07T01:00-04:00", "2027-11-07T02:00-05:00", booking_times
    )

    assert counts == [("2027-11-07T05:00:00Z", 1), ("2027-11-07T06:00:00Z", 1)]


def test_cancelled_booking_is_not_counted(get_hourly_counts):
    starts_at = "2027-02-09T10:00:00Z"

    counts = get_hourly_counts(
        "UTC", starts_at, "2027-02-09T11:00Z", [starts_at], state=BookingState.CANCELLED
    )

    assert counts == [(starts_at, 0)]


def test_long_fair_lists_empty_hours_only_for_its_first_week(get_hourly_counts):
    counts = get_hourly_counts(
        "UTC", "2027-02-09T10:00Z", "2028-02-09T10:00Z", ["2027-08-01T10:15Z"]
    )

    assert counts[7 * 24 :] == [("2027-08-01T10:00:00Z", 1)]
