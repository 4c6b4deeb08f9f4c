from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from django.utils import timezone

from fairday.errors import ConflictError
from fairday.models.accounts import User
from fairday.models.bookings import BookingState
from fairday.models.resumes import Resume, generate_resume_path
from fairday.services.locks import lock_user
from fairday.services.resume_access import record_resume_access
from fairday.services.resume_files import normalize_resume_file_name, read_resume_upload
from fairday.services.stored_files import delete_file_on_commit


def upload_resume(*, student: User, file: UploadedFile[bytes], file_name: str = "") -> Resume:
    """Create or replace the résumé. A replacement keeps its id, so bookings share the new file."""
    content = read_resume_upload(file)
    plain_name = normalize_resume_file_name(file_name or str(file.name))
    # The file gets a new path and is stored first, so no failure can touch the previous résumé.
    path = generate_resume_path()
    try:
        default_storage.save(path, ContentFile(content))
        return save_resume_record(student, path, plain_name, len(content))
    except Exception:
        # A connection can fail after its commit took effect, and then the file is in use.
        if not Resume.objects.filter(user=student, file=path).exists():
            delete_file_on_commit(path)
        raise


@transaction.atomic
def save_resume_record(student: User, path: str, file_name: str, size_bytes: int) -> Resume:
    lock_user(student.id)
    delete_resume_file_on_commit(student)
    resume, _ = Resume.objects.update_or_create(
        user=student,
        defaults={
            "file": path,
            "file_name": file_name,
            "size_bytes": size_bytes,
            "uploaded_at": timezone.now(),
        },
    )
    return resume


@transaction.atomic
def delete_resume(*, student: User) -> None:
    """Deleting an absent résumé succeeds, so the request can be repeated."""
    # Creating a booking takes the same lock, so none can appear after the check.
    lock_user(student.id)
    future_booking_count = student.bookings.filter(
        state=BookingState.BOOKED, starts_at__gt=timezone.now()
    ).count()
    if future_booking_count:
        raise ConflictError(
            "resume_in_use", f"résumé is shared by {future_booking_count} future bookings"
        )
    delete_resume_file_on_commit(student)
    Resume.objects.filter(user=student).delete()


def delete_resume_file_on_commit(student: User) -> None:
    """Delete the file that `student` has now, if any. The caller holds the student's lock."""
    if resume := Resume.objects.filter(user=student).first():
        delete_file_on_commit(str(resume.file))


def download_resume(*, reader: User, resume: Resume) -> bytes:
    with resume.file.open("rb") as file:
        content: bytes = file.read()
    record_resume_access(reader=reader, resumes=[resume])
    return content
