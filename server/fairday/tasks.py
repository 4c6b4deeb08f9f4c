"""Periodic Celery tasks. `config.celery` holds their schedule."""

from celery import shared_task

from fairday.services import credential_cleanup, outbox, reminders, stored_files


@shared_task
def send_due_reminders() -> None:
    reminders.queue_due_reminders()


@shared_task
def send_outbox_messages() -> None:
    outbox.send_outbox_messages()


@shared_task
def delete_expired_credentials() -> None:
    credential_cleanup.delete_expired_credentials()


@shared_task
def retry_file_deletions() -> None:
    stored_files.retry_file_deletions()
