"""Which fairs and employers a caller may read or manage."""

from django.db.models import Count, OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce

from fairday.models.accounts import Role, User
from fairday.models.bookings import BookingState
from fairday.models.employers import Employer
from fairday.models.fairs import Fair, FairEmployer
from fairday.models.planning import Favorite, Note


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


def get_managed_employers(counselor: User) -> QuerySet[Employer]:
    return Employer.objects.filter(school__users=counselor)


def get_own_fairs(user: User) -> QuerySet[Fair]:
    """Return the fairs that `user` manages, recruits at or has planned for, past ones included."""
    if user.role == Role.COUNSELOR:
        return get_managed_fairs(user)
    if user.role == Role.RECRUITER:
        return get_active_fairs().filter(id__in=get_recruiter_fair_employers(user).values("fair"))

    fair_path = "fair_employer__fair"
    return get_active_fairs().filter(
        Q(id__in=Favorite.objects.filter(user=user, deleted=False).values(fair_path))
        | Q(id__in=Note.objects.filter(user=user, deleted=False).values(fair_path))
        | Q(id__in=user.bookings.exclude(state=BookingState.CANCELLED).values(fair_path))
    )


def annotate_fair_details(fairs: QuerySet[Fair]) -> QuerySet[Fair]:
    """Load each fair's school and `employer_count` in the query of `fairs`."""
    # A join would sort one row per employer, each with all columns of its fair and school.
    fair_employers = FairEmployer.objects.filter(fair=OuterRef("id"), deleted_at=None)
    counts = fair_employers.values("fair").annotate(count=Count("*")).values("count")
    employer_count = Coalesce(Subquery(counts), 0)
    return fairs.select_related("school").annotate(employer_count=employer_count)
