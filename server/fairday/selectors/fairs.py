"""Which fairs and fair employers a caller may read or manage."""

from django.db.models import QuerySet

from fairday.models.accounts import User
from fairday.models.fairs import Fair, FairEmployer


def get_active_fairs() -> QuerySet[Fair]:
    return Fair.objects.filter(deleted_at=None)


def get_managed_fairs(counselor: User) -> QuerySet[Fair]:
    return get_active_fairs().filter(school=counselor.school_id)


def get_active_fair_employers() -> QuerySet[FairEmployer]:
    return FairEmployer.objects.filter(deleted_at=None, fair__deleted_at=None)


def get_recruiter_fair_employers(recruiter_user: User) -> QuerySet[FairEmployer]:
    """Return the employer's participations, except in fairs that ended before the sign-up."""
    return get_active_fair_employers().filter(
        employer__recruiters__user=recruiter_user, fair__ends_at__gte=recruiter_user.created_at
    )
