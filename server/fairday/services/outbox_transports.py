"""Sends one outbox message. Each function logs a failure and returns whether it succeeded."""

import logging
from contextlib import suppress
from email.header import Header

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend
from django.utils import timezone

from fairday.exporting.calendar import render_calendar
from fairday.models.notifications import OutboxMessage
from fairday.push import PushSender
from fairday.selectors.bookings import get_detailed_booking

logger = logging.getLogger(__name__)


def try_send_push(push_sender: PushSender, message: OutboxMessage) -> bool:
    """Fail only if every device fails, since a retry would repeat the push on the others."""
    device_tokens = message.user.device_tokens.filter(expires_at__gt=timezone.now())
    push_tokens = list(device_tokens.exclude(push_token="").values_list("push_token", flat=True))
    sent_count = 0
    for push_token in push_tokens:
        try:
            push_sender.send(push_token, message.title, message.body)
            sent_count += 1
        except Exception as error:
            log_failed_send(message, error)
    return sent_count > 0 or not push_tokens


def try_send_email(mail_connection: BaseEmailBackend, message: OutboxMessage) -> bool:
    try:
        # An explicitly opened connection stays open for the following messages.
        mail_connection.open()
        mail_connection.send_messages([build_email(message)])
    except Exception as error:
        log_failed_send(message, error)
        with suppress(OSError):
            mail_connection.close()
        return False
    return True


def build_email(message: OutboxMessage) -> EmailMessage:
    email = EmailMessage(format_subject(message.title), message.body, to=[message.user.email])
    if message.attached_booking_id:
        booking = get_detailed_booking(message.attached_booking_id)
        calendar = render_calendar(booking.slot.fair_employer.fair, [booking])
        email.attach("booking.ics", calendar, "text/calendar")
    return email


def format_subject(title: str) -> str:
    """Keep user text in `title` from ending the header or being decoded as an RFC 2047 word."""
    subject = " ".join(title.split())
    return Header(subject, "utf-8").encode(linesep="") if "=?" in subject else subject


def log_failed_send(message: OutboxMessage, error: Exception) -> None:
    # The error's text is left out, because it can quote the push token or the mail's content.
    error_name = type(error).__name__
    logger.warning("sending %s message %s failed: %s", message.transport, message.id, error_name)
