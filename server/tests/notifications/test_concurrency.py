"""Each test keeps one transaction open while a second one runs on another connection."""

from datetime import timedelta

import pytest
from django.db import transaction

from fairday.models.accounts import User
from fairday.models.notifications import Notification
from fairday.services.locks import lock_user
from fairday.services.notifications import queue_email
from fairday.tasks import send_due_reminders, send_outbox_messages
from tests.concurrency import is_blocking_another_transaction
from tests.notifications.helpers import notify_user, start_in_thread
from tests.polling import wait_until

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


def test_concurrent_reminder_runs_queue_one_reminder(booking, time_machine):
    time_machine.move_to(booking.starts_at - timedelta(minutes=10))

    with transaction.atomic():
        send_due_reminders()
        start_in_thread(send_due_reminders).result(TIMEOUT_SECONDS)

    assert Notification.objects.count() == 1


def test_concurrent_outbox_runs_send_one_email(student, mailoutbox):
    queue_email(user_id=student.id, subject="Subject", body="Body")

    with transaction.atomic():
        send_outbox_messages()
        start_in_thread(send_outbox_messages).result(TIMEOUT_SECONDS)

    assert len(mailoutbox) == 1


def test_recipient_who_is_being_deleted_is_skipped(fair, student):
    with transaction.atomic():
        User.objects.filter(id=student.id).delete()
        start_in_thread(lambda: notify_user(student, fair)).result(TIMEOUT_SECONDS)

    assert not Notification.objects.exists()


def test_recipient_who_is_booking_is_notified(fair, student):
    with transaction.atomic():
        lock_user(student.id)
        start_in_thread(lambda: notify_user(student, fair)).result(TIMEOUT_SECONDS)

    assert student.notifications.count() == 1


def test_user_deletion_includes_a_concurrently_queued_notification(fair, student):
    with transaction.atomic():
        notify_user(student, fair)
        deletion = start_in_thread(student.delete)
        wait_until(is_blocking_another_transaction)

    deletion.result(TIMEOUT_SECONDS)
    assert not Notification.objects.exists()
