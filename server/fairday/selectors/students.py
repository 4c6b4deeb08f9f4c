from django.db.models import QuerySet

from fairday.models.accounts import Role, User


def get_linked_students(counselor: User) -> QuerySet[User]:
    """Return the students of the counselor's school who share their data with counselors."""
    return User.objects.filter(
        role=Role.STUDENT, school=counselor.school_id, counselor_sharing_enabled=True
    )
