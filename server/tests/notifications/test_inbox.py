from base64 import b64encode
from datetime import timedelta

import pytest
from django.utils import timezone

from fairday.api.notifications.views import NotificationPagination
from tests.notifications.helpers import notify_user

PAGE_SIZE = NotificationPagination.page_size


def get_inbox(client):
    return client.get("/me/notifications").json()


def test_guest_has_no_inbox(guest_client):
    assert guest_client.get("/me/notifications").status_code == 401


def test_inbox_entry_has_the_documented_fields(student_client, student, fair):
    notification = notify_user(student, fair, created_at="2031-02-11T15:45:00Z")

    assert get_inbox(student_client)["results"] == [
        {
            "id": str(notification.id),
            "kind": "waitlist_opening",
            "title": "Title",
            "body": "Body",
            "fairId": str(fair.id),
            "employerId": None,
            "createdAt": "2031-02-11T15:45:00Z",
            "readAt": None,
        }
    ]


def test_inbox_omits_other_users_entries(student_client, counselor, fair):
    notify_user(counselor, fair)

    assert get_inbox(student_client) == {"results": [], "next": None, "unreadCount": 0}


def test_inbox_is_paged_newest_first(student_client, student, fair):
    notifications = [notify_user(student, fair) for _ in range(PAGE_SIZE + 1)]

    first_page = get_inbox(student_client)
    second_page = student_client.get(first_page["next"]).json()

    listed_ids = [entry["id"] for entry in first_page["results"] + second_page["results"]]
    assert listed_ids == [str(notification.id) for notification in reversed(notifications)]


def test_unread_count_covers_all_pages(student_client, student, fair):
    for _ in range(PAGE_SIZE + 1):
        notify_user(student, fair)
    notify_user(student, fair, read_at=timezone.now())

    assert get_inbox(student_client)["unreadCount"] == PAGE_SIZE + 1


@pytest.mark.parametrize("position", [b"p=text", b"p=%00", b"p=2031-13-45 00:00:00"])
def test_forged_cursor_is_refused(student_client, position):
    response = student_client.get("/me/notifications", {"cursor": b64encode(position).decode()})

    assert response.status_code in (400, 404)


@pytest.mark.parametrize("entry_count", [1, 5])
def test_inbox_query_count_is_constant(
    student_client, student, fair, employer, django_assert_num_queries, entry_count
):
    for _ in range(entry_count):
        notify_user(student, fair, employer=employer)

    with django_assert_num_queries(3):
        get_inbox(student_client)


def test_read_without_ids_marks_every_entry(student_client, student, fair):
    notify_user(student, fair)
    notify_user(student, fair)

    response = student_client.post("/me/notifications/read")

    assert (response.status_code, get_inbox(student_client)["unreadCount"]) == (204, 0)


def test_read_with_ids_marks_only_those_entries(student_client, student, fair):
    seen_entry, unseen_entry = notify_user(student, fair), notify_user(student, fair)

    student_client.post("/me/notifications/read", {"ids": [seen_entry.id]})

    assert student.notifications.get(read_at=None) == unseen_entry


def test_read_ignores_another_users_entry(student_client, counselor, fair):
    notification = notify_user(counselor, fair)

    student_client.post("/me/notifications/read", {"ids": [notification.id]})

    assert counselor.notifications.get().read_at is None


def test_read_keeps_the_first_read_time(student_client, student, fair):
    notification = notify_user(student, fair, read_at=timezone.now() - timedelta(days=1))

    student_client.post("/me/notifications/read")

    assert student.notifications.get().read_at == notification.read_at


@pytest.mark.parametrize("body", [["id"], {"ids": None}, {"ids": "all"}, {"ids": ["\x00"]}])
def test_read_refuses_an_invalid_body(student_client, body):
    assert student_client.post("/me/notifications/read", body).status_code == 400
