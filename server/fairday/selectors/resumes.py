from django.db.models import F, QuerySet

from fairday.models.accounts import Role, User
from fairday.models.bookings import Booking, BookingState
from fairday.models.resumes import Resume
from fairday.selectors.accounts import get_detailed_users
from fairday.selectors.bookings import get_visible_bookings
from fairday.selectors.fairs import get_active_fair_employers
from fairday.selectors.students import get_linked_students


def get_readable_resumes(user: User) -> QuerySet[Resume]:
    if user.role == Role.RECRUITER:
        bookings = get_visible_bookings(user).exclude(state=BookingState.CANCELLED)
        return Resume.objects.filter(id__in=bookings.values("resume_id"))
    if user.role == Role.COUNSELOR:
        return Resume.objects.filter(user__in=get_linked_students(user))
    return Resume.objects.filter(user=user)


def get_resume_readers(student: User) -> list[User]:
    """Return the other users for whom `get_readable_resumes` holds the résumé of `student`."""
    if not Resume.objects.filter(user=student).exists():
        return []

    recruiter_user_ids = (
        Booking.objects.filter(
            resume__user=student,
            fair_employer__in=get_active_fair_employers(),
            fair_employer__employer__recruiters__user__created_at__lte=F(
                "fair_employer__fair__ends_at"
            ),
        )
        .exclude(state=BookingState.CANCELLED)
        .values("fair_employer__employer__recruiters__user")
    )
    users = get_detailed_users().order_by("recruiter__employer__name", "display_name")
    readers = list(users.filter(id__in=recruiter_user_ids))
    if student.counselor_sharing_enabled:
        readers += users.filter(role=Role.COUNSELOR, school=student.school_id)
    return readers
