"""Changes to an existing account."""

from typing import Any

from django.db import transaction

from fairday.errors import ForbiddenError
from fairday.models.accounts import Recruiter, Role, User
from fairday.models.bookings import Evaluation
from fairday.selectors.accounts import get_detailed_users
from fairday.selectors.fairs import get_active_fair_employers
from fairday.services.cancellations import (
    cancel_student_future_bookings,
    delete_recruiter_future_slots,
)
from fairday.services.locks import lock_slots, lock_user
from fairday.services.resumes import delete_resume_file_on_commit
from fairday.services.revisions import increment_fair_revisions

EDITABLE_FIELDS_BY_ROLE: dict[str, set[str]] = {
    Role.STUDENT: {"display_name", "school", "counselor_sharing_enabled"},
    Role.RECRUITER: {"display_name", "title"},
    Role.COUNSELOR: {"display_name"},
}


@transaction.atomic
def update_profile(*, user: User, changes: dict[str, Any]) -> User:
    if forbidden_fields := changes.keys() - EDITABLE_FIELDS_BY_ROLE[user.role]:
        raise ForbiddenError(
            "field_not_editable", f"role {user.role} cannot change {sorted(forbidden_fields)}"
        )
    invalidate_recruiter_directories(user)
    lock_user(user.id)
    user_changes = dict(changes)
    if "title" in changes:
        Recruiter.objects.filter(user=user).update(title=user_changes.pop("title"))
    User.objects.filter(id=user.id).update(**user_changes)
    return get_detailed_users().get(id=user.id)


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete `user` with all personal data. Past bookings and slots remain, without the name."""
    invalidate_recruiter_directories(user)
    # Stronger than `lock_user`, so that notices skip this user. Otherwise two students who are on
    # each other's waitlists would deadlock when they delete their accounts at once.
    if not User.objects.filter(id=user.id).select_for_update().exists():
        return
    if user.role == Role.STUDENT:
        cancel_student_future_bookings(student=user)
        Evaluation.objects.filter(booking__student=user).delete()
        delete_resume_file_on_commit(user)
    elif user.role == Role.RECRUITER:
        # Deleting the user updates the past slots too, so all are locked at once, in order.
        lock_slots(user.recruiter.slots.all())
        delete_recruiter_future_slots(recruiter=user.recruiter)
    user.delete()


def invalidate_recruiter_directories(user: User) -> None:
    """Invalidate the directories that can list `user`. It locks fairs, so it must come first."""
    fair_employers = get_active_fair_employers().filter(employer__recruiters__user=user)
    increment_fair_revisions(fair_employers.values_list("fair_id", flat=True))
