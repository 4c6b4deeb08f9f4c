import pytest

from fairday.models.bookings import Booking, Slot
from tests.bookings.helpers import post_booking, post_cancellation, post_slots
from tests.factories import (
    FairFactory,
)
from tests.fairs.helpers import get_revision


def get_directory_recruiter_ids(client, fair):
    [entry] = client.get(f"/fairs/{fair.id}/employers").json()
    return [recruiter["id"] for recruiter in entry["recruiters"]]


def put_presence(client, fair):
    return client.put(f"/fairs/{fair.id}/presence")


def delete_presence(client, fair):
    return client.delete(f"/fairs/{fair.id}/presence")


def post_next_slot(client, fair):
    return post_slots(client, fair, 15 * Slot.objects.count())


def delete_first_slot(client, fair):
    return client.delete(f"/slots/{Slot.objects.get(starts_at=fair.starts_at).id}")


@pytest.mark.parametrize(
    ("add_recruiter", "remove_recruiter"),
    [(put_presence, delete_presence), (post_next_slot, delete_first_slot)],
)
def test_cached_directory_follows_presence_and_slots(
    recruiter_client, recruiter, fair, add_recruiter, remove_recruiter
):
    assert get_directory_recruiter_ids(recruiter_client, fair) == []

    add_recruiter(recruiter_client, fair)
    assert get_directory_recruiter_ids(recruiter_client, fair) == [str(recruiter.id)]

    remove_recruiter(recruiter_client, fair)
    assert get_directory_recruiter_ids(recruiter_client, fair) == []


@pytest.mark.parametrize(
    ("setup_requests", "send_request"),
    [
        ([], delete_presence),
        ([put_presence], put_presence),
        ([put_presence], post_next_slot),
        ([post_next_slot], put_presence),
        ([post_next_slot], post_next_slot),
        ([post_next_slot, put_presence], delete_presence),
        ([post_next_slot, put_presence], delete_first_slot),
        ([post_next_slot, post_next_slot], delete_first_slot),
    ],
)
def test_revision_is_kept_while_the_listed_recruiters_are_unchanged(
    recruiter_client, fair, setup_requests, send_request
):
    for send_setup_request in setup_requests:
        send_setup_request(recruiter_client, fair)
    previous_revision = get_revision(fair)

    response = send_request(recruiter_client, fair)

    assert response.status_code in {201, 204}
    assert get_revision(fair) == previous_revision


def test_booking_and_cancelling_keep_the_revision(student_client, slot, fair):
    post_booking(student_client, slot)
    post_cancellation(student_client, Booking.objects.get())

    assert get_revision(fair) == fair.revision


def test_presence_at_a_fair_without_the_employer_is_not_found(recruiter_client):
    assert put_presence(recruiter_client, FairFactory()).status_code == 404
