from datetime import timedelta

import pytest

from fairday.models.bookings import BookingState
from fairday.models.notifications import NotificationKind
from tests.factories import BookingFactory, FairEmployerFactory, FavoriteFactory
from tests.fairs.helpers import get_emailed_user_ids, get_notified_user_ids


@pytest.fixture
def favorite(student, fair_employer):
    return FavoriteFactory(user=student, fair_employer=fair_employer)


@pytest.fixture
def move_booths(counselor_client, booths_path):
    """Return a function that gives its fair employers the booth codes Z0, Z1 and so on."""

    def put_booths(fair_employers):
        booths = [
            {"employerId": fair_employer.employer_id, "boothCode": f"Z{index}"}
            for index, fair_employer in enumerate(fair_employers)
        ]
        assert counselor_client.put(booths_path, booths).status_code == 200

    return put_booths


def test_thirty_booths_move_and_the_student_who_starred_one_gets_one_notice(
    move_booths, fair, employer, student, favorite
):
    move_booths([favorite.fair_employer, *FairEmployerFactory.create_batch(29, fair=fair)])

    notification = student.notifications.get()
    assert (notification.kind, notification.employer) == (NotificationKind.BOOTH_MOVED, employer)
    assert notification.body == f"{fair.name}: {employer.name} is now at booth Z0."


def test_one_notice_names_all_moved_employers_of_the_student(move_booths, fair, student):
    booked = FairEmployerFactory(fair=fair, employer__name="Zenith")
    starred = FairEmployerFactory(fair=fair, employer__name="Acme")
    BookingFactory(student=student, slot__fair_employer=booked)
    FavoriteFactory(user=student, fair_employer=booked)
    FavoriteFactory(user=student, fair_employer=starred)

    move_booths([booked, starred])

    notification = student.notifications.get()
    assert (notification.title, notification.employer) == ("2 of your employers have moved", None)
    assert notification.body.endswith(": Acme is now at booth Z1. Zenith is now at booth Z0.")


def test_only_booked_students_get_mail(move_booths, fair_employer, booking):
    FavoriteFactory(fair_employer=fair_employer)

    move_booths([fair_employer])

    assert get_emailed_user_ids() == [booking.student_id]


def test_removed_star_and_cancelled_booking_get_no_notice(move_booths, fair_employer, slot):
    FavoriteFactory(fair_employer=fair_employer, deleted=True)
    BookingFactory(slot=slot, state=BookingState.CANCELLED)

    move_booths([fair_employer])

    assert get_notified_user_ids() == []


def test_first_booth_code_is_not_a_move(move_booths, fair):
    favorite = FavoriteFactory(fair_employer__fair=fair, fair_employer__booth_code="")

    move_booths([favorite.fair_employer])

    assert get_notified_user_ids() == []


def test_move_after_the_fair_sends_no_notice(move_booths, fair, favorite, booking, time_machine):
    time_machine.move_to(fair.ends_at + timedelta(hours=1))

    move_booths([favorite.fair_employer])

    assert get_notified_user_ids() == []


def test_new_rectangle_with_the_same_code_is_not_a_move(counselor_client, entry_path, favorite):
    booth = {"boothCode": favorite.fair_employer.booth_code, "x": 1, "y": 1, "w": 5, "h": 5}

    response = counselor_client.patch(entry_path, booth)

    assert (response.status_code, get_notified_user_ids()) == (200, [])


def test_cleared_booth_code_says_that_there_is_no_booth_yet(
    counselor_client, entry_path, student, favorite
):
    counselor_client.patch(entry_path, {"boothCode": ""})

    assert student.notifications.get().body.endswith("doesn't have a new booth yet.")
