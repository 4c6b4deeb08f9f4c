from datetime import timedelta
from typing import NamedTuple

from django.contrib.auth import authenticate
from django.db import transaction

from fairday.errors import AuthenticationError
from fairday.models.accounts import User
from fairday.models.credentials import DeviceToken
from fairday.selectors.accounts import get_detailed_users
from fairday.services.rate_limits import RateLimit
from fairday.services.tokens import issue_token

FAILED_SIGN_IN_LIMIT = RateLimit("failed_sign_in", max_attempts=10, window=timedelta(minutes=15))


class Session(NamedTuple):
    token: str
    user: User


def sign_in(*, email: str, password: str) -> Session:
    # `authenticate` hashes the password for an unknown email too, so both take equally long.
    user = authenticate(email=email, password=password)
    # Checked after hashing, so that guesses which failed in the meantime count.
    FAILED_SIGN_IN_LIMIT.validate_attempt_remains(email)
    session = start_session(user) if user else None
    if session is None:
        FAILED_SIGN_IN_LIMIT.count_attempt(email)
        raise AuthenticationError("invalid_credentials", "email or password is wrong")
    return session


@transaction.atomic
def start_session(user: User) -> Session | None:
    """Return None if the account was deleted, or its password reset, since `user` was read."""
    unchanged_users = get_detailed_users().filter(id=user.id, password=user.password)
    locked_user = unchanged_users.select_for_update(no_key=True, of=["self"]).first()
    return Session(issue_token(locked_user), locked_user) if locked_user else None


def sign_out(*, device_token: DeviceToken) -> None:
    device_token.delete()
