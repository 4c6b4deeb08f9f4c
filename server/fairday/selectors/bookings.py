from django.db.models import QuerySet

from fairday.models.accounts import Role, User
from fairday.models.bookings import Booking
from fairday.selectors.fairs import get_recruiter_fair_employers
from fairday.selectors.students import get_linked_students


def get_visible_bookings(user: User) -> QuerySet[Booking]:
    if user.role == Role.RECRUITER:
        return Booking.objects.filter(fair_employer__in=get_recruiter_fair_employers(user))
    if user.role == Role.COUNSELOR:
        return Booking.objects.filter(student__in=get_linked_students(user))
    return Booking.objects.filter(student=user)
