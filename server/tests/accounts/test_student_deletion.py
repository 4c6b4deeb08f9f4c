import pytest

from fairday.models.bookings import Evaluation, WaitlistEntry
from fairday.models.notifications import Notification, OutboxMessage
from fairday.models.planning import Favorite, Note
from fairday.models.resumes import Resume, ResumeAccess
from tests.accounts.helpers import (
    download_resume,
    list_stored_files,
    request_reset,
    sign_in,
    sign_up,
)
from tests.clients import create_client
from tests.factories import FavoriteFactory, NoteFactory, StudentFactory


def test_deleted_account_is_signed_out_everywhere(student, student_client):
    other_device_client = create_client(student)

    response = student_client.delete("/me")

    assert response.status_code == 204
    assert other_device_client.get("/me").status_code == 401
    assert sign_in(student.email).status_code == 401


def test_email_can_sign_up_again(student, student_client):
    student_client.delete("/me")

    response = sign_up(role="student", schoolId=student.school_id, email=student.email)

    assert response.status_code == 201


@pytest.mark.parametrize(
    "model", [Favorite, Note, Notification, OutboxMessage, Resume, ResumeAccess, WaitlistEntry]
)
def test_personal_records_are_deleted(
    student, student_client, counselor_client, fair_employer, model
):
    FavoriteFactory(user=student)
    NoteFactory(user=student)
    Notification.objects.create(user=student, fair=fair_employer.fair)
    WaitlistEntry.objects.create(student=student, fair_employer=fair_employer)
    request_reset(student.email)
    download_resume(counselor_client, student.resume.id)
    assert model.objects.exists()

    student_client.delete("/me")

    assert not model.objects.exists()


def test_resume_file_is_deleted_from_storage(transactional_db, student_client, media_root):
    other_student = StudentFactory()

    student_client.delete("/me")

    assert list_stored_files(media_root) == [media_root / other_student.resume.file.name]


def test_future_booking_is_cancelled_and_frees_its_slot(student_client, booking):
    student_client.delete("/me")

    booking.refresh_from_db()
    assert (booking.state, booking.slot.booked_count) == ("cancelled", 0)


def test_waitlist_is_told_about_the_freed_slot(student_client, booking, fair_employer):
    waiting_student = StudentFactory()
    WaitlistEntry.objects.create(student=waiting_student, fair_employer=fair_employer)

    student_client.delete("/me")

    assert waiting_student.notifications.get().kind == "waitlist_opening"


def test_past_booking_remains_without_name_resume_or_evaluation(
    student_client, recruiter_client, booking, time_machine
):
    time_machine.move_to(booking.ends_at)
    recruiter_client.post(f"/bookings/{booking.id}/attendance", {"state": "attended"})
    Evaluation.objects.create(booking=booking, rating=5, text="Strong candidate")

    student_client.delete("/me")

    [record] = recruiter_client.get("/bookings").json()["results"]
    personal_fields = ["studentId", "studentName", "resumeId", "resumeFileName", "evaluation"]
    assert record["state"] == "attended"
    assert [name for name in personal_fields if record[name]] == []
