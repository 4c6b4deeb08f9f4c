"""Who receives a fair's announcements."""

from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from fairday.models.accounts import Recruiter
from fairday.models.bookings import Booking, BookingState
from fairday.models.fairs import Fair
from fairday.models.planning import Favorite
from fairday.selectors.fairs import get_active_fair_employers


def get_inbox_recipient_ids(fair: Fair) -> set[UUID]:
    """Return the students who starred or booked at `fair`, and its employers' recruiters."""
    favorites = Favorite.objects.filter(fair_employer__fair=fair, deleted=False)
    bookings = get_student_bookings(fair).exclude(state=BookingState.CANCELLED)
    recruiters = Recruiter.objects.filter(
        employer__in=get_active_fair_employers().filter(fair=fair).values("employer"),
        user__created_at__lte=fair.ends_at,
    )
    return set(
        favorites.values_list("user", flat=True).union(
            bookings.values_list("student"), recruiters.values_list("user")
        )
    )


def get_email_recipient_ids(fair: Fair) -> set[UUID]:
    """Return the students who hold a future booking at `fair`."""
    bookings = get_student_bookings(fair).filter(
        state=BookingState.BOOKED, starts_at__gt=timezone.now()
    )
    return set(bookings.values_list("student__id", flat=True))


def get_student_bookings(fair: Fair) -> QuerySet[Booking]:
    """Leave out the bookings of deleted accounts."""
    return Booking.objects.filter(fair_employer__fair=fair, student__isnull=False)
