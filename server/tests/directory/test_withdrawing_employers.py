from datetime import timedelta

from fairday.models.bookings import BookingState
from fairday.models.notifications import NotificationKind
from tests.factories import BookingFactory, FairEmployerFactory, FavoriteFactory, NoteFactory
from tests.fairs.helpers import get_emailed_user_ids, get_notified_user_ids


def test_withdrawn_employer_leaves_a_cached_directory(counselor_client, directory_path, entry_path):
    counselor_client.get(directory_path)

    response = counselor_client.delete(entry_path)

    assert (response.status_code, counselor_client.get(directory_path).json()) == (204, [])


def test_withdrawal_cancels_future_bookings(counselor_client, entry_path, booking):
    counselor_client.delete(entry_path)

    booking.refresh_from_db()
    assert booking.state == BookingState.CANCELLED


def test_withdrawal_keeps_a_booking_that_has_started(
    counselor_client, entry_path, booking, time_machine
):
    time_machine.move_to(booking.starts_at + timedelta(minutes=1))

    response = counselor_client.delete(entry_path)

    booking.refresh_from_db()
    assert (response.status_code, booking.state) == (204, BookingState.BOOKED)


def test_withdrawal_keeps_bookings_at_other_fairs(counselor_client, entry_path, employer):
    booking = BookingFactory(slot__fair_employer=FairEmployerFactory(employer=employer))

    counselor_client.delete(entry_path)

    booking.refresh_from_db()
    assert booking.state == BookingState.BOOKED


def test_notes_of_a_withdrawn_employer_still_sync(
    counselor_client, student_client, entry_path, student, fair_employer
):
    note = NoteFactory(user=student, fair_employer=fair_employer)

    counselor_client.delete(entry_path)

    [record] = student_client.put("/notes", []).json()["records"]
    assert record["text"] == note.text


def test_each_student_who_starred_or_booked_gets_one_notice(
    counselor_client, entry_path, fair, fair_employer, student, booking
):
    FavoriteFactory(fair_employer=fair_employer, user=student)
    favorite = FavoriteFactory(fair_employer=fair_employer)
    FavoriteFactory(fair_employer=fair_employer, deleted=True)
    FavoriteFactory(fair_employer__fair=fair)

    counselor_client.delete(entry_path)

    assert get_notified_user_ids() == sorted([student.id, favorite.user_id])


def test_only_booked_students_get_mail(counselor_client, entry_path, fair_employer, booking):
    FavoriteFactory(fair_employer=fair_employer)

    counselor_client.delete(entry_path)

    assert get_emailed_user_ids() == [booking.student_id]


def test_notice_names_the_employer(counselor_client, entry_path, employer, student, booking):
    counselor_client.delete(entry_path)

    notification = student.notifications.get(kind=NotificationKind.EMPLOYER_WITHDRAWN)
    assert notification.title == f"{employer.name} is no longer attending"
    assert notification.employer == employer


def test_repeated_withdrawal_sends_no_second_notice(counselor_client, entry_path, fair_employer):
    favorite = FavoriteFactory(fair_employer=fair_employer)
    counselor_client.delete(entry_path)

    response = counselor_client.delete(entry_path)

    assert (response.status_code, get_notified_user_ids()) == (404, [favorite.user_id])
