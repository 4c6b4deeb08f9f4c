from datetime import timedelta

import pytest
from django.utils import timezone

from fairday.models.notifications import NotificationKind, OutboxMessage
from fairday.services.outbox import MAX_ATTEMPT_COUNT
from fairday.tasks import send_outbox_messages
from tests.notifications.helpers import notify_user, register_device


@pytest.fixture(autouse=True)
def queued_push(fair, student, student_token):
    notify_user(student, fair)


def get_sent_tokens(push_sender):
    return sorted(token for token, _, _ in push_sender.sent_messages)


def test_push_is_sent_once(push_sender):
    send_outbox_messages()
    send_outbox_messages()

    assert push_sender.sent_messages == [("phone", "Title", "Body")]


def test_push_is_sent_to_each_device_of_its_user(push_sender, student, counselor):
    register_device(student, "tablet")
    register_device(counselor, "counselor-phone")

    send_outbox_messages()

    assert get_sent_tokens(push_sender) == ["phone", "tablet"]


def test_device_with_an_expired_token_gets_no_push(push_sender, student):
    student.device_tokens.update(expires_at=timezone.now())

    send_outbox_messages()

    assert push_sender.sent_messages == []
    assert not OutboxMessage.objects.exists()


def test_failed_push_blocks_no_other(push_sender, fair, counselor):
    push_sender.failing_tokens.add("phone")
    register_device(counselor, "counselor-phone")
    notify_user(counselor, fair)

    send_outbox_messages()

    assert get_sent_tokens(push_sender) == ["counselor-phone"]


def test_failing_device_causes_no_repeat_on_another(push_sender, student, time_machine):
    push_sender.failing_tokens.add("phone")
    register_device(student, "tablet")

    send_outbox_messages()
    time_machine.move_to(timezone.now() + timedelta(hours=1))
    send_outbox_messages()

    assert get_sent_tokens(push_sender) == ["tablet"]


def test_failed_push_is_logged_without_its_token(push_sender, caplog):
    push_sender.failing_tokens.add("phone")

    send_outbox_messages()

    assert "failed: ConnectionError" in caplog.text
    assert "phone" not in caplog.text


def test_retry_delay_doubles_up_to_a_maximum(push_sender, time_machine):
    push_sender.failing_tokens.add("phone")

    delays_in_seconds = []
    for _ in range(10):
        time_machine.move_to(OutboxMessage.objects.get().next_attempt_at, tick=False)
        time_machine.shift(1)
        send_outbox_messages()
        delay = OutboxMessage.objects.get().next_attempt_at - timezone.now()
        delays_in_seconds.append(delay.total_seconds())

    assert delays_in_seconds == [10, 20, 40, 80, 160, 320, 640, 1280, 1800, 1800]


def test_failed_push_is_not_retried_before_its_delay(push_sender, time_machine):
    time_machine.move_to(timezone.now() + timedelta(seconds=1), tick=False)
    push_sender.failing_tokens.add("phone")

    send_outbox_messages()
    send_outbox_messages()

    assert OutboxMessage.objects.get().attempt_count == 1


def test_message_is_discarded_after_its_last_attempt(push_sender):
    push_sender.failing_tokens.add("phone")
    OutboxMessage.objects.update(attempt_count=MAX_ATTEMPT_COUNT - 1)

    send_outbox_messages()

    assert not OutboxMessage.objects.exists()


def test_bulk_push_is_sent_after_a_later_personal_one(push_sender, fair, student):
    notify_user(student, fair, kind=NotificationKind.ANNOUNCEMENT, title="Bulk")
    notify_user(student, fair, title="Personal")

    send_outbox_messages()

    assert [title for _, title, _ in push_sender.sent_messages] == ["Title", "Personal", "Bulk"]
