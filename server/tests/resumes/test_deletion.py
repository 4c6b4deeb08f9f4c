from tests.accounts.helpers import download_resume, list_stored_files, upload_resume
from tests.factories import PDF_BYTES, BookingFactory
from tests.responses import get_outcome


def test_record_and_stored_file_are_deleted(transactional_db, student_client, media_root):
    response = student_client.delete("/me/resume")

    assert response.status_code == 204
    assert student_client.get("/me").json()["resume"] is None
    assert list_stored_files(media_root) == []


def test_deletion_can_be_repeated(student_client):
    student_client.delete("/me/resume")

    assert student_client.delete("/me/resume").status_code == 204


def test_future_booking_blocks_the_deletion(student_client, booking):
    response = student_client.delete("/me/resume")

    assert get_outcome(response) == (409, "resume_in_use")
    assert download_resume(student_client, booking.resume_id).content == PDF_BYTES


def test_cancelled_booking_does_not_block_the_deletion(student, student_client):
    BookingFactory(student=student, state="cancelled")

    assert student_client.delete("/me/resume").status_code == 204


def test_started_booking_does_not_block_the_deletion(student_client, booking, time_machine):
    time_machine.move_to(booking.starts_at)

    assert student_client.delete("/me/resume").status_code == 204


def test_past_booking_does_not_share_a_resume_uploaded_after_a_deletion(
    student_client, recruiter_client, booking, time_machine
):
    time_machine.move_to(booking.ends_at)
    student_client.delete("/me/resume")

    resume = upload_resume(student_client).json()

    assert download_resume(recruiter_client, resume["id"]).status_code == 404
