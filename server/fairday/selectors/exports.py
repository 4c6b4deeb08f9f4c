"""The records of one fair that a recruiter or counselor may export."""

from django.db.models import QuerySet

from fairday.models.accounts import Role, User
from fairday.models.bookings import Booking, BookingState
from fairday.models.fairs import Fair
from fairday.models.resumes import Resume
from fairday.selectors.bookings import get_visible_bookings
from fairday.selectors.resumes import get_readable_resumes


def get_exportable_bookings(user: User, fair: Fair) -> QuerySet[Booking]:
    bookings = get_visible_bookings(user).filter(fair_employer__fair=fair)
    if user.role == Role.RECRUITER:
        # A student who cancelled is no longer the employer's candidate.
        return bookings.exclude(state=BookingState.CANCELLED)
    return bookings


def get_exportable_resumes(recruiter_user: User, fair: Fair) -> QuerySet[Resume]:
    resume_ids = get_exportable_bookings(recruiter_user, fair).values("resume_id")
    resumes = get_readable_resumes(recruiter_user).filter(id__in=resume_ids)
    return resumes.select_related("user").order_by("user__display_name", "user__created_at")
