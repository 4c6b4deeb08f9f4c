from django.db.models import QuerySet
from django.utils import timezone

from fairday.models.accounts import Recruiter, Role, User
from fairday.models.credentials import InviteCode


def get_detailed_users() -> QuerySet[User]:
    """Join everything that a profile shows."""
    return User.objects.select_related("school", "recruiter__employer", "resume")


def get_visible_recruiters(user: User) -> QuerySet[Recruiter]:
    """Return the recruiters of a counselor's school, or a recruiter's own team."""
    if user.role == Role.COUNSELOR:
        return Recruiter.objects.filter(employer__school=user.school_id)
    return Recruiter.objects.filter(employer__recruiters__user=user)


def get_open_invite_codes(counselor: User) -> QuerySet[InviteCode]:
    return InviteCode.objects.filter(school=counselor.school_id, expires_at__gt=timezone.now())
