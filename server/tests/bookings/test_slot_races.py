import time
from collections import Counter
from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from fairday.models.bookings import Slot
from tests.bookings.helpers import (
    count_held_bookings,
    get_booked_count,
    post_booking,
    post_slots,
    update_record,
)
from tests.bookings.races import QUERY_DELAY_SECONDS, race_requests
from tests.factories import FairEmployerFactory, StudentFactory
from tests.fairs.helpers import get_notified_user_ids

pytestmark = pytest.mark.usefixtures("transactional_db", "published_events")


def post_booking_after_delay(client, slot, delay_seconds):
    time.sleep(delay_seconds)
    return post_booking(client, slot)


def test_booking_against_slot_deletion_is_refused_or_cancelled_with_a_notice(slot, recruiter):
    update_record(slot, capacity=3)
    # A deletion runs more queries than a booking before it locks the slot, so the bookings start
    # at intervals that span it.
    booking_requests = [
        (post_booking_after_delay, student, slot, index * 3 * QUERY_DELAY_SECONDS)
        for index, student in enumerate(StudentFactory.create_batch(3))
    ]

    deletion_outcome, *booking_outcomes = race_requests(
        (APIClient.delete, recruiter.user, f"/slots/{slot.id}"), *booking_requests
    )

    booked_student_ids = sorted(slot.bookings.values_list("student", flat=True))
    assert set(booking_outcomes) <= {(201, None), (404, "slot_not_found")}
    assert (deletion_outcome, get_booked_count(slot), count_held_bookings()) == ((204, None), 0, 0)
    assert get_notified_user_ids(kind="booking_cancelled") == booked_student_ids


def test_recruiter_gets_one_of_several_overlapping_slots_at_different_fairs(recruiter, fair):
    fair_employers = FairEmployerFactory.create_batch(
        3, employer=recruiter.employer, fair__starts_at=fair.starts_at
    )

    outcomes = race_requests(
        *[(post_slots, recruiter.user, fair_employer.fair) for fair_employer in fair_employers]
    )

    assert Counter(outcomes) == {(201, None): 1, (409, "slot_overlap"): 2}


def test_slot_creation_and_shorter_fair_hours_exclude_each_other(recruiter, counselor, fair):
    shorter_hours = {"endsAt": fair.starts_at + timedelta(hours=1)}

    outcomes = race_requests(
        (post_slots, recruiter.user, fair, 120),
        (APIClient.patch, counselor, f"/fairs/{fair.id}", shorter_hours),
    )

    assert outcomes in (
        [(201, None), (409, "fair_hours_exclude_slots")],
        [(400, "slot_outside_fair_hours"), (200, None)],
    )


def test_slot_creation_against_withdrawal_leaves_no_slot(recruiter, counselor, fair):
    creation_outcome, withdrawal_outcome = race_requests(
        (post_slots, recruiter.user, fair),
        (APIClient.delete, counselor, f"/fairs/{fair.id}/employers/{recruiter.employer_id}"),
    )

    assert creation_outcome in {(201, None), (404, "not_found")}
    assert (withdrawal_outcome, Slot.objects.filter(deleted_at=None).count()) == ((204, None), 0)
