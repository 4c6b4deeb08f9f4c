import pytest
from channels.db import database_sync_to_async

from fairday import events
from fairday.push import ChannelsPushSender
from fairday.services.tokens import issue_token
from fairday.tasks import send_outbox_messages
from tests.factories import RecruiterFactory, UserFactory
from tests.notifications.helpers import filter_device_tokens, notify_user

PUSH_EVENT = {"type": "push", "title": "Title", "body": "Body"}

send_push = database_sync_to_async(ChannelsPushSender().send)


@pytest.fixture
def connect_user(connect_socket):
    async def open_user_socket(user):
        return await connect_socket(await database_sync_to_async(issue_token)(user))

    return open_user_socket


@pytest.fixture
def other_student(school):
    return UserFactory(school=school)


@pytest.mark.parametrize(
    ("publish_event", "event_type"),
    [
        (events.publish_student_bookings_changed, "bookings_changed"),
        (events.publish_notifications_changed, "notifications_changed"),
    ],
)
async def test_personal_event_reaches_only_its_owner(
    connect_user, student, other_student, recruiter, counselor, publish_event, event_type
):
    owner_socket = await connect_user(student)
    other_sockets = [
        await connect_user(user) for user in (other_student, recruiter.user, counselor)
    ]

    await database_sync_to_async(publish_event)(student.id)

    assert await owner_socket.receive_event() == {"type": event_type}
    assert all([await socket.receive_nothing() for socket in other_sockets])


async def test_employer_event_reaches_only_its_recruiters(
    connect_user, recruiter, student, counselor
):
    other_recruiter = await database_sync_to_async(RecruiterFactory)()
    recruiter_socket = await connect_user(recruiter.user)
    other_sockets = [
        await connect_user(user) for user in (other_recruiter.user, student, counselor)
    ]

    await database_sync_to_async(events.publish_employer_bookings_changed)(recruiter.employer_id)

    assert await recruiter_socket.receive_event() == {"type": "bookings_changed"}
    assert all([await socket.receive_nothing() for socket in other_sockets])


async def test_subscribing_to_a_user_id_yields_no_personal_event(connect_socket, student):
    guest_socket = await connect_socket()
    await guest_socket.subscribe_to_fair(student.id)

    await database_sync_to_async(events.publish_notifications_changed)(student.id)

    assert await guest_socket.receive_nothing()


async def test_socket_cannot_authenticate_as_a_second_user(
    connect_user, other_student, student_token
):
    socket = await connect_user(other_student)

    answer = await socket.send_request({"type": "authenticate", "token": student_token})

    assert answer["code"] == "already_authenticated"


async def test_push_reaches_only_the_device_that_holds_the_push_token(
    connect_socket, connect_user, student, student_token
):
    phone_socket = await connect_socket(student_token)
    tablet_socket = await connect_user(student)

    await send_push("phone", "Title", "Body")

    assert await phone_socket.receive_event() == PUSH_EVENT
    assert await tablet_socket.receive_nothing()


async def test_push_token_registered_after_connecting_receives_pushes(
    connect_socket, student_token
):
    socket = await connect_socket(student_token)
    await filter_device_tokens(student_token).aupdate(push_token="late")

    await send_push("late", "Title", "Body")

    assert await socket.receive_event() == PUSH_EVENT


async def test_queued_push_does_not_follow_the_push_token_to_another_user(
    connect_user, fair, student, student_token, other_student
):
    await database_sync_to_async(notify_user)(student, fair)
    socket = await connect_user(other_student)
    await student.device_tokens.aupdate(push_token="")
    await other_student.device_tokens.aupdate(push_token="phone")

    await database_sync_to_async(send_outbox_messages.run)()

    assert await socket.receive_nothing()
