from collections.abc import Iterable

from django.db import transaction

from fairday.models.accounts import User
from fairday.models.resumes import Resume, ResumeAccess
from fairday.services.locks import lock_user


@transaction.atomic
def record_resume_access(*, reader: User, resumes: Iterable[Resume]) -> None:
    """Log that `reader` opened each of `resumes`. A student's own downloads are not logged."""
    owner_ids = {resume.user_id for resume in resumes} - {reader.id}
    if not owner_ids:
        return

    # Without the locks, a concurrent deletion of one of these accounts would fail the insert.
    lock_user(reader.id)
    students = User.objects.filter(id__in=owner_ids).order_by("id").select_for_update(no_key=True)
    ResumeAccess.objects.bulk_create(
        ResumeAccess(
            student_id=student_id,
            reader=reader,
            reader_role=reader.role,
            organization_name=reader.organization_name,
        )
        for student_id in students.values_list("id", flat=True)
    )
