import pytest

from tests.bookings.helpers import (
    post_attendance,
    post_booking,
    post_cancellation,
    post_reschedule,
    post_slots,
    put_evaluation,
)
from tests.factories import BookingFactory


@pytest.fixture
def collect_events(published_events, django_capture_on_commit_callbacks):
    def collect_request_events(send_request, *arguments):
        with django_capture_on_commit_callbacks(execute=True):
            send_request(*arguments)
        return sorted(published_events)

    return collect_request_events


@pytest.fixture
def employer_event(employer):
    return f"employer.{employer.id}", "bookings_changed"


@pytest.fixture
def slots_event(fair, employer):
    return f"slots.{fair.id}.{employer.id}", "slots_changed"


@pytest.fixture
def student_event(student):
    return f"user.{student.id}", "bookings_changed"


@pytest.fixture
def all_events(employer_event, slots_event, student_event):
    return [employer_event, slots_event, student_event]


def test_booking_publishes_each_event_once(collect_events, student_client, slot, all_events):
    assert collect_events(post_booking, student_client, slot) == all_events


def test_cancelling_publishes_each_event_once(collect_events, student_client, booking, all_events):
    assert collect_events(post_cancellation, student_client, booking) == all_events


def test_deleting_one_of_two_slots_publishes_each_event_once(
    collect_events, recruiter_client, booking, later_slot, all_events
):
    events = collect_events(recruiter_client.delete, f"/slots/{booking.slot_id}")

    assert events == [*all_events, (f"user.{booking.student_id}", "notifications_changed")]


def test_further_slots_publish_no_directory_change(
    collect_events, recruiter_client, later_slot, fair, slots_event
):
    assert collect_events(post_slots, recruiter_client, fair) == [slots_event]


def test_attendance_publishes_no_slot_change(
    collect_events, recruiter_client, started_booking, employer_event, student_event
):
    events = collect_events(post_attendance, recruiter_client, started_booking)

    assert events == [employer_event, student_event]


def test_evaluation_publishes_only_to_the_employer(
    collect_events, recruiter_client, booking, employer_event
):
    assert collect_events(put_evaluation, recruiter_client, booking) == [employer_event]


def test_refused_reschedule_publishes_nothing(collect_events, student_client, booking, later_slot):
    BookingFactory(slot=later_slot)

    assert collect_events(post_reschedule, student_client, booking, later_slot) == []
