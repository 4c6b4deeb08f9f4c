"""Sends queued pushes and mail. A message is deleted once it is sent."""

import logging
import time
from collections.abc import Callable
from contextlib import closing
from datetime import timedelta
from functools import partial

from django.core import mail
from django.db import transaction
from django.utils import timezone

from fairday.events import run_with_shared_connection
from fairday.models.bookings import BookingState
from fairday.models.notifications import OutboxMessage, OutboxTransport
from fairday.push import get_push_sender
from fairday.services.outbox_transports import try_send_email, try_send_push

logger = logging.getLogger(__name__)

# Ends a long run, so that a slow mail server cannot keep a worker from the next pushes.
MAX_SECONDS_PER_TRANSPORT = 10
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=30)
# With the delays above, a message is retried for about 16 hours.
MAX_ATTEMPT_COUNT = 40


def send_outbox_messages() -> None:
    run_with_shared_connection(send_due_pushes)
    send_due_emails()


def send_due_pushes() -> None:
    send_due_messages(OutboxTransport.PUSH, partial(try_send_push, get_push_sender()))


def send_due_emails() -> None:
    with closing(mail.get_connection()) as mail_connection:
        send_due_messages(OutboxTransport.EMAIL, partial(try_send_email, mail_connection))


def send_due_messages(
    transport: OutboxTransport, try_send: Callable[[OutboxMessage], bool]
) -> None:
    deadline = time.monotonic() + MAX_SECONDS_PER_TRANSPORT
    while time.monotonic() < deadline:
        # One transaction per message: a killed worker repeats at most the one it was sending.
        with transaction.atomic():
            message = lock_next_due_message(transport)
            if message is None:
                return
            if is_stale_reminder(message) or try_send(message):
                message.delete()
            else:
                schedule_retry(message)


def lock_next_due_message(transport: OutboxTransport) -> OutboxMessage | None:
    return (
        OutboxMessage.objects.filter(transport=transport, next_attempt_at__lte=timezone.now())
        .select_related("user")
        .select_for_update(skip_locked=True, of=["self"])
        .order_by("is_bulk", "next_attempt_at")
        .first()
    )


def is_stale_reminder(message: OutboxMessage) -> bool:
    booking = message.booking
    if booking is None:
        return False
    return booking.state != BookingState.BOOKED or booking.starts_at <= timezone.now()


def schedule_retry(message: OutboxMessage) -> None:
    retry_delay = min(FIRST_RETRY_DELAY * 2**message.attempt_count, MAX_RETRY_DELAY)
    message.attempt_count += 1
    if message.attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error("discarding message %s after %d attempts", message.id, message.attempt_count)
        message.delete()
        return
    message.next_attempt_at = timezone.now() + retry_delay
    message.save(update_fields=["attempt_count", "next_attempt_at"])
