import json
from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
from channels.db import database_sync_to_async
from django.utils import timezone

from fairday.models.bookings import Booking, BookingState
from fairday.models.notifications import Notification
from fairday.tasks import send_outbox_messages
from tests import factories
from tests.clients import create_client
from tests.concurrency import run_concurrently
from tests.responses import get_outcome

ANNOUNCEMENT = {"title": "Doors open early", "body": "Come to the east entrance at 8:30."}


def post_announcement(client, fair, **fields):
    body = json.dumps({**ANNOUNCEMENT, **fields})
    return client.post(f"/fairs/{fair.id}/announcements", body, content_type="application/json")


def get_notified_users():
    return [notification.user for notification in Notification.objects.all()]


def test_counselor_creates_an_announcement(counselor_client, fair):
    response = post_announcement(counselor_client, fair)

    assert response.status_code == 201
    assert response.json().items() >= {**ANNOUNCEMENT, "fairId": str(fair.id)}.items()


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_with_one_id_notify_once(counselor, fair, booking):
    announcement_id = str(uuid4())
    clients = [create_client(counselor) for _ in range(3)]

    responses = run_concurrently(
        [partial(post_announcement, client, fair, id=announcement_id) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200, 200, 201]
    assert get_notified_users().count(booking.student) == 1


def test_repeated_id_with_another_text_is_refused(counselor_client, fair):
    announcement_id = post_announcement(counselor_client, fair).json()["id"]

    response = post_announcement(counselor_client, fair, id=announcement_id, title="Last call")

    assert get_outcome(response) == (409, "id_taken")


def test_guest_lists_announcements_newest_first(guest_client, counselor_client, fair):
    older = post_announcement(counselor_client, fair).json()
    newer = post_announcement(counselor_client, fair).json()

    assert guest_client.get(f"/fairs/{fair.id}/announcements").json() == [newer, older]


def test_list_omits_announcements_of_another_fair(guest_client, counselor_client, fair, school):
    post_announcement(counselor_client, factories.FairFactory(school=school))

    assert guest_client.get(f"/fairs/{fair.id}/announcements").json() == []


def test_deleted_fair_has_no_announcement_list(guest_client):
    fair = factories.FairFactory(deleted_at=timezone.now())

    assert guest_client.get(f"/fairs/{fair.id}/announcements").status_code == 404


@pytest.mark.parametrize(
    ("client_name", "expected_status"),
    [("guest_client", 401), ("student_client", 403), ("recruiter_client", 403)],
)
def test_other_roles_cannot_announce(request, fair, client_name, expected_status):
    response = post_announcement(request.getfixturevalue(client_name), fair)

    assert response.status_code == expected_status


def test_counselor_of_another_school_cannot_announce(fair):
    response = post_announcement(create_client(factories.CounselorFactory()), fair)

    assert response.status_code == 404


@pytest.mark.parametrize("field_name", ["title", "body"])
@pytest.mark.parametrize("value", [None, " ", "x" * 2001, "\x00", "\ud800", ["text"]], ids=range(6))
def test_invalid_announcement_is_refused(counselor_client, fair, field_name, value):
    response = post_announcement(counselor_client, fair, **{field_name: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field_name])


def test_student_who_starred_is_notified(counselor_client, fair, fair_employer):
    student = factories.FavoriteFactory(fair_employer=fair_employer).user

    post_announcement(counselor_client, fair)

    entries = student.notifications.values("kind", "title", "body")
    assert list(entries) == [{"kind": "announcement", **ANNOUNCEMENT}]


def test_student_who_starred_and_booked_is_notified_once(counselor_client, fair, booking, student):
    factories.FavoriteFactory(user=student, fair_employer=booking.fair_employer)

    post_announcement(counselor_client, fair)

    assert student.notifications.count() == 1


def test_recruiter_is_notified(counselor_client, fair, recruiter):
    post_announcement(counselor_client, fair)

    assert get_notified_users() == [recruiter.user]


def test_former_participants_are_not_notified(counselor_client, fair):
    withdrawn_employer = factories.FairEmployerFactory(fair=fair, deleted_at=timezone.now())
    factories.FavoriteFactory(fair_employer=withdrawn_employer, deleted=True)
    factories.BookingFactory(slot__fair_employer=withdrawn_employer, state=BookingState.CANCELLED)

    post_announcement(counselor_client, fair)

    assert get_notified_users() == []


def test_participants_of_another_fair_are_not_notified(counselor_client, fair):
    factories.FavoriteFactory()
    factories.BookingFactory()

    post_announcement(counselor_client, fair)

    assert get_notified_users() == []


def test_booking_of_a_deleted_account_is_ignored(counselor_client, fair, booking, recruiter):
    Booking.objects.update(student=None)

    post_announcement(counselor_client, fair)

    assert get_notified_users() == [recruiter.user]


def test_only_students_with_a_future_booking_are_mailed(
    counselor_client, fair, fair_employer, booking, mailoutbox
):
    factories.FavoriteFactory(fair_employer=fair_employer)
    past_start = timezone.now() - timedelta(hours=1)
    factories.BookingFactory(slot__fair_employer=fair_employer, slot__starts_at=past_start)

    post_announcement(counselor_client, fair)
    send_outbox_messages()

    assert [message.to for message in mailoutbox] == [[booking.student.email]]


async def test_subscribed_guest_is_told_of_an_announcement(connect_socket, counselor_client, fair):
    socket = await connect_socket()
    await socket.subscribe_to_fair(fair.id)

    await database_sync_to_async(post_announcement)(counselor_client, fair)

    assert (await socket.receive_event())["type"] == "announcements_changed"


@pytest.mark.parametrize("booking_count", [1, 5])
def test_create_query_count_is_constant(
    counselor_client, fair, fair_employer, django_assert_num_queries, booking_count
):
    factories.BookingFactory.create_batch(booking_count, slot__fair_employer=fair_employer)

    with django_assert_num_queries(13):
        post_announcement(counselor_client, fair)


@pytest.mark.parametrize("announcement_count", [1, 5])
def test_list_query_count_is_constant(
    counselor_client, fair, django_assert_num_queries, announcement_count
):
    for _ in range(announcement_count):
        post_announcement(counselor_client, fair)

    with django_assert_num_queries(2):
        counselor_client.get(f"/fairs/{fair.id}/announcements")
