from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction

from fairday.errors import ConflictError
from fairday.models.accounts import Recruiter, Role, School, User
from fairday.models.credentials import InviteCode
from fairday.services.invite_codes import redeem_invite_code
from fairday.services.sign_in import Session
from fairday.services.tokens import issue_token


def sign_up(
    *,
    email: str,
    password: str,
    display_name: str,
    role: str,
    school: School | None = None,
    invite_code: str = "",
    title: str = "",
) -> Session:
    """A student joins `school`. The other roles join whatever `invite_code` was issued for."""
    # Hashing precedes the transaction, so it holds no lock.
    user = User(email=email, password=make_password(password), display_name=display_name, role=role)
    with transaction.atomic():
        if role == Role.STUDENT:
            insert_user(user, school)
        else:
            insert_invited_user(user, redeem_invite_code(code=invite_code, role=role), title)
        return Session(issue_token(user), user)


def insert_invited_user(user: User, invite_code: InviteCode, title: str) -> None:
    if invite_code.employer is None:
        insert_user(user, invite_code.school)
    else:
        insert_user(user, school=None)
        Recruiter.objects.create(user=user, employer=invite_code.employer, title=title)


def insert_user(user: User, school: School | None) -> None:
    user.school = school
    try:
        user.save()
    except IntegrityError:
        raise ConflictError(
            "email_taken", f"email {user.email!r} already has an account", field_name="email"
        ) from None
