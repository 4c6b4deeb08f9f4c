from django.utils import timezone

from config.celery import app
from fairday.tasks import delete_expired_credentials


def test_beat_schedules_exactly_the_defined_tasks():
    scheduled_names = {entry["task"] for entry in app.conf.beat_schedule.values()}

    assert scheduled_names == {name for name in app.tasks if name.startswith("fairday.")}


def test_cleanup_task_deletes_an_expired_token(student, student_token):
    student.device_tokens.update(expires_at=timezone.now())

    delete_expired_credentials()

    assert not student.device_tokens.exists()
