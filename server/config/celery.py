import os

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("fairday")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()

app.conf.update(
    task_ignore_result=True,
    # Reconnect however long a Redis outage lasts.
    broker_connection_max_retries=None,
    # Keep Django's LOGGING, with its redacting formatter.
    worker_hijack_root_logger=False,
    # The tasks find their work in PostgreSQL, so beat needs no state file.
    beat_scheduler="celery.beat:Scheduler",
    # In seconds. `expires` discards the runs that accumulate while no worker is available.
    beat_schedule={
        "send_outbox_messages": {
            "task": "fairday.tasks.send_outbox_messages",
            "schedule": 2,
            "options": {"expires": 10},
        },
        "send_due_reminders": {
            "task": "fairday.tasks.send_due_reminders",
            "schedule": 5,
            "options": {"expires": 60},
        },
        "retry_file_deletions": {
            "task": "fairday.tasks.retry_file_deletions",
            "schedule": crontab(minute="30"),
        },
        "delete_expired_credentials": {
            "task": "fairday.tasks.delete_expired_credentials",
            "schedule": crontab(minute="0"),
        },
    },
)
