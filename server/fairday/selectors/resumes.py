from django.db.models import QuerySet

from fairday.models.accounts import Role, User
from fairday.models.bookings import BookingState
from fairday.models.resumes import Resume
from fairday.selectors.bookings import get_visible_bookings
from fairday.selectors.students import get_linked_students


def get_readable_resumes(user: User) -> QuerySet[Resume]:
    if user.role == Role.RECRUITER:
        bookings = get_visible_bookings(user).exclude(state=BookingState.CANCELLED)
        return Resume.objects.filter(id__in=bookings.values("resume_id"))
    if user.role == Role.COUNSELOR:
        return Resume.objects.filter(user__in=get_linked_students(user))
    return Resume.objects.filter(user=user)
