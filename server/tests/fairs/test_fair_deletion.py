from datetime import UTC, datetime, timedelta

import pytest

from fairday.models.bookings import BookingState
from fairday.models.notifications import NotificationKind
from tests.factories import BookingFactory, FairFactory, FavoriteFactory
from tests.fairs.helpers import get_emailed_user_ids, get_notified_user_ids


def test_deleted_fair_is_not_listed(counselor_client, fair):
    response = counselor_client.delete(f"/fairs/{fair.id}")

    assert (response.status_code, counselor_client.get("/fairs").json()) == (204, [])


@pytest.mark.parametrize("suffix", ["", "/employers"])
def test_deleted_fair_is_not_found_even_if_it_was_cached(counselor_client, fair, suffix):
    counselor_client.get(f"/fairs/{fair.id}{suffix}")

    counselor_client.delete(f"/fairs/{fair.id}")

    assert counselor_client.get(f"/fairs/{fair.id}{suffix}").status_code == 404


def test_deletion_cancels_future_bookings(counselor_client, fair, booking):
    counselor_client.delete(f"/fairs/{fair.id}")

    booking.refresh_from_db()
    assert booking.state == BookingState.CANCELLED


def test_student_with_two_bookings_gets_one_notice_in_fair_time(counselor_client, school, student):
    fair = FairFactory(school=school, name="Expo", starts_at=datetime(2040, 2, 9, 15, tzinfo=UTC))
    for starts_at in (fair.starts_at + timedelta(hours=1), fair.starts_at):
        BookingFactory(student=student, slot__fair_employer__fair=fair, slot__starts_at=starts_at)

    counselor_client.delete(f"/fairs/{fair.id}")

    notification = student.notifications.get(kind=NotificationKind.FAIR_CANCELLED)
    assert notification.body == (
        "The career center has cancelled Expo on Thursday, February 9. "
        "Your booking at 10:00 AM EST is cancelled. Your booking at 11:00 AM EST is cancelled."
    )


def test_student_with_only_favorites_gets_a_notice_but_no_mail(counselor_client, fair, student):
    FavoriteFactory.create_batch(2, user=student, fair_employer__fair=fair)

    counselor_client.delete(f"/fairs/{fair.id}")

    assert (get_notified_user_ids(), get_emailed_user_ids()) == ([student.id], [])


def test_deleting_an_ended_fair_notifies_nobody(counselor_client, fair, booking, time_machine):
    FavoriteFactory(fair_employer=booking.fair_employer)
    time_machine.move_to(fair.ends_at + timedelta(days=1))

    response = counselor_client.delete(f"/fairs/{fair.id}")

    assert (response.status_code, get_notified_user_ids()) == (204, [])
