import email
import email.policy
from datetime import timedelta

import pytest
from django.db import transaction
from django.utils import timezone

from fairday.services.notifications import queue_email
from fairday.tasks import send_outbox_messages
from tests.factories import BookingFactory
from tests.notifications.helpers import notify_user


@pytest.fixture
def rejected_email(settings, student):
    settings.EMAIL_BACKEND = "tests.notifications.fakes.RejectingEmailBackend"
    queue_email(user_id=student.id, subject="Rejected", body="Your code is SECRET")


def parse_email(message):
    return email.message_from_bytes(message.message().as_bytes(), policy=email.policy.default)


def test_email_is_sent_once(student, mailoutbox):
    queue_email(user_id=student.id, subject="Subject", body="Body")

    send_outbox_messages()
    send_outbox_messages()

    sent_emails = [(message.to, message.subject, message.body) for message in mailoutbox]
    assert sent_emails == [([student.email], "Subject", "Body")]


def test_notification_is_mailed_only_on_request(fair, student, counselor, mailoutbox):
    notify_user(student, fair, with_email=True)
    notify_user(counselor, fair)

    send_outbox_messages()

    assert [message.to for message in mailoutbox] == [[student.email]]


def test_email_of_a_rolled_back_transaction_is_not_sent(student, mailoutbox):
    with transaction.atomic():
        queue_email(user_id=student.id, subject="Subject", body="Body")
        transaction.set_rollback(True)

    send_outbox_messages()

    assert mailoutbox == []


def test_calendar_is_attached(student, mailoutbox):
    booking = BookingFactory(student=student, slot__fair_employer__employer__name="Lumière")
    queue_email(user_id=student.id, subject="Booked", body="Body", attached_booking_id=booking.id)

    send_outbox_messages()

    [attachment] = parse_email(mailoutbox[0]).iter_attachments()
    assert attachment.get_content_type() == "text/calendar"
    assert "SUMMARY:Lumière at " in attachment.get_content()


@pytest.mark.parametrize("line_break", ["\r\n", "\n", "\r", "\x0b", "\x1c", "\x85", "\u2028"])
def test_line_break_in_the_subject_adds_no_header(student, mailoutbox, line_break):
    queue_email(user_id=student.id, subject=f"Hi{line_break}Bcc: other@example.com", body="Body")

    send_outbox_messages()

    message = parse_email(mailoutbox[0])
    assert (message["Subject"], message["Bcc"]) == ("Hi Bcc: other@example.com", None)


@pytest.mark.parametrize(
    "subject", ["Ørsted 招聘 🎉", "x" * 200, "=?utf-8?q?Hi=0D=0ABcc:_other@example.com?="]
)
def test_subject_arrives_as_written(student, mailoutbox, subject):
    queue_email(user_id=student.id, subject=subject, body="Body")

    send_outbox_messages()

    assert parse_email(mailoutbox[0])["Subject"].strip() == subject


def test_failed_email_blocks_no_other(rejected_email, student, mailoutbox):
    queue_email(user_id=student.id, subject="Accepted", body="Body")

    send_outbox_messages()

    assert [message.subject for message in mailoutbox] == ["Accepted"]


def test_failed_email_is_logged_without_its_body(rejected_email, caplog):
    send_outbox_messages()

    assert "failed: SMTPDataError" in caplog.text
    assert "SECRET" not in caplog.text


def test_failed_email_is_retried(rejected_email, settings, mailoutbox, time_machine):
    send_outbox_messages()
    settings.EMAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"

    time_machine.move_to(timezone.now() + timedelta(minutes=1))
    send_outbox_messages()

    assert [message.subject for message in mailoutbox] == ["Rejected"]
