from django.db.models import Count, OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce

from fairday.models.accounts import USER_SORT_NAME, Role, User
from fairday.models.bookings import Booking, BookingState


def get_linked_students(counselor: User) -> QuerySet[User]:
    """Return the students of the counselor's school who share their data with counselors."""
    return User.objects.filter(
        role=Role.STUDENT, school=counselor.school_id, counselor_sharing_enabled=True
    )


def search_linked_students(counselor: User, search_text: str) -> QuerySet[User]:
    """Return the linked students whose name or email holds each word of `search_text`.

    Each has a `booking_count`, without cancelled bookings, and a `sort_name`.
    """
    students = get_linked_students(counselor)
    for word in search_text.split():
        students = students.filter(
            Q(display_name__unaccent__icontains=word) | Q(email__icontains=word)
        )
    # Unlike a join, a subquery counts only for the rows of the requested page.
    booking_count = (
        Booking.objects.filter(student=OuterRef("id"))
        .exclude(state=BookingState.CANCELLED)
        .values("student")
        .annotate(count=Count("id"))
        .values("count")
    )
    return students.select_related("resume").annotate(
        booking_count=Coalesce(Subquery(booking_count), 0),
        sort_name=USER_SORT_NAME,
    )
