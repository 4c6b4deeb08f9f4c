"""Concurrent requests, each on its own thread and PostgreSQL connection."""

from functools import partial

import pytest
from rest_framework.test import APIClient

from fairday.api.directory.responses import render_directory
from fairday.models.bookings import Booking, BookingState
from fairday.models.employers import Employer
from fairday.selectors.directory import get_directory_version
from fairday.services.directory_cache import get_rendered_directory
from fairday.services.revisions import increment_fair_revisions
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.factories import FairEmployerFactory, FairFactory, SlotFactory, StudentFactory
from tests.fairs.helpers import get_names, get_notified_user_ids

pytestmark = pytest.mark.django_db(transaction=True)

THREAD_COUNT = 8


def test_concurrent_requests_cause_one_rebuild_per_revision(fair, fair_employer):
    rendered_revisions = []

    def record_and_render(fair_id):
        rendered_revisions.append(get_directory_version(fair_id).revision)
        return render_directory(fair_id)

    def request_directory():
        get_rendered_directory(version=get_directory_version(fair.id), render=record_and_render)

    for _ in range(3):
        run_concurrently([request_directory] * THREAD_COUNT)
        increment_fair_revisions([fair.id])

    assert rendered_revisions == [1, 2, 3]


def test_edit_that_commits_during_a_rebuild_is_served_next(
    counselor_client, fair, directory_path, entry_path
):
    def render_then_edit(fair_id):
        body = render_directory(fair_id)
        run_concurrently([partial(counselor_client.patch, entry_path, {"name": "Renamed"})])
        return body

    get_rendered_directory(version=get_directory_version(fair.id), render=render_then_edit)

    assert get_names(counselor_client.get(directory_path)) == ["Renamed"]


def test_each_counselor_reads_their_own_edit(counselor, fair, directory_path):
    def rename_and_find(employer_id):
        name = str(employer_id)
        create_client(counselor).patch(f"{directory_path}/{employer_id}", {"name": name})
        return name in get_names(APIClient().get(directory_path))

    edits = [
        partial(rename_and_find, fair_employer.employer_id)
        for fair_employer in FairEmployerFactory.create_batch(THREAD_COUNT, fair=fair)
    ]

    assert all(run_concurrently(edits))


def test_one_name_added_to_several_fairs_creates_one_employer(counselor, school):
    requests = [
        partial(create_client(counselor).post, f"/fairs/{fair.id}/employers", {"name": "Acme"})
        for fair in FairFactory.create_batch(THREAD_COUNT, school=school)
    ]

    responses = run_concurrently(requests)

    assert {response.json()["id"] for response in responses} == {str(Employer.objects.get().id)}


def test_edits_of_one_employer_from_several_fairs_do_not_deadlock(counselor, school, employer):
    fair_employers = FairEmployerFactory.create_batch(
        THREAD_COUNT, fair__school=school, employer=employer
    )
    paths = [f"/fairs/{entry.fair_id}/employers/{employer.id}" for entry in fair_employers]

    responses = run_concurrently(
        [partial(create_client(counselor).patch, path, {"description": path}) for path in paths]
    )

    assert {response.status_code for response in responses} == {200}


def test_booking_made_during_a_withdrawal_is_cancelled_with_a_notice(
    counselor_client, entry_path, fair_employer
):
    booking_requests = [
        partial(create_client(StudentFactory()).post, "/bookings", {"slotId": slot.id})
        for slot in SlotFactory.create_batch(THREAD_COUNT, fair_employer=fair_employer)
    ]

    run_concurrently([*booking_requests, partial(counselor_client.delete, entry_path)])

    assert not Booking.objects.filter(state=BookingState.BOOKED).exists()
    assert get_notified_user_ids() == sorted(Booking.objects.values_list("student_id", flat=True))


def test_shorter_hours_and_a_slot_outside_them_never_both_succeed(
    counselor_client, recruiter_client, fair
):
    midpoint = fair.starts_at + (fair.ends_at - fair.starts_at) / 2
    new_slot = {"startsAt": midpoint, "minutes": 15, "slotCount": 1, "capacity": 1}

    responses = run_concurrently(
        [
            partial(counselor_client.patch, f"/fairs/{fair.id}", {"endsAt": midpoint}),
            partial(recruiter_client.post, f"/fairs/{fair.id}/slots", new_slot),
        ]
    )

    assert [response.status_code for response in responses] in ([200, 400], [409, 201])
