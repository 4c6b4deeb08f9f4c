import uuid

from django.db import models
from django.utils import timezone

from fairday.models.accounts import Role, User
from fairday.models.base import UUIDModel

MAX_FILE_NAME_LENGTH = 255


def generate_resume_path(*upload_to_arguments: object) -> str:
    """Return a random storage path, because the uploaded name usually names the student."""
    return f"resumes/{uuid.uuid4().hex}.pdf"


class Resume(UUIDModel):
    user = models.OneToOneField(User, models.CASCADE, related_name="resume")
    file = models.FileField(upload_to=generate_resume_path)
    file_name = models.CharField(max_length=MAX_FILE_NAME_LENGTH)
    size_bytes = models.PositiveIntegerField()
    uploaded_at = models.DateTimeField(default=timezone.now)


class ResumeAccess(UUIDModel):
    """One download of a student's résumé. It outlives the résumé, as the downloaded copy does."""

    student = models.ForeignKey(User, models.CASCADE, related_name="resume_accesses")
    # Null after the reader's account is deleted; the two copied values below remain.
    reader = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    reader_role = models.CharField(max_length=16, choices=Role.choices)
    # The name of the recruiter's employer or of the counselor's school.
    organization_name = models.TextField()
    opened_at = models.DateTimeField(default=timezone.now)
