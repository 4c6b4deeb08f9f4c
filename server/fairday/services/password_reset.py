"""Password reset by a mailed code.

An email without an account takes the same steps and runs the same queries as one with an account,
so neither a response nor its timing tells them apart.
"""

import string
import uuid
from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import get_random_string

from fairday.errors import InvalidInputError
from fairday.models.accounts import User
from fairday.models.credentials import DeviceToken, PasswordResetCode
from fairday.models.notifications import OutboxMessage
from fairday.services.account_notices import queue_password_reset_email
from fairday.services.rate_limits import RateLimit, compute_keyed_digest
from fairday.services.sign_in import FAILED_SIGN_IN_LIMIT

CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=30)
CODE_REQUEST_LIMIT = RateLimit("password_reset_request", max_attempts=5, window=timedelta(hours=1))
CODE_ATTEMPT_LIMIT = RateLimit("password_reset_code", max_attempts=5, window=CODE_LIFETIME)
DIGEST_PURPOSE = "password_reset"
# The recipient of the mail for an email without an account. That mail is deleted before the
# commit, which is when PostgreSQL checks the foreign key.
ABSENT_USER_ID = uuid.UUID(int=0)


def request_password_reset(*, email: str) -> None:
    """Replace the previous code of `email`, and mail the new one if `email` has an account."""
    CODE_REQUEST_LIMIT.count_attempt(email)
    code = get_random_string(CODE_LENGTH, string.digits)
    with transaction.atomic():
        user_id = lock_user_id(email) or ABSENT_USER_ID
        PasswordResetCode.objects.update_or_create(
            email_digest=compute_keyed_digest(DIGEST_PURPOSE, email),
            defaults={
                "code_digest": compute_keyed_digest(DIGEST_PURPOSE, code),
                "expires_at": timezone.now() + CODE_LIFETIME,
            },
        )
        CODE_ATTEMPT_LIMIT.reset_attempts(email)
        queue_password_reset_email(user_id=user_id, code=code, lifetime=CODE_LIFETIME)
        OutboxMessage.objects.filter(user=ABSENT_USER_ID).delete()


def confirm_password_reset(*, email: str, code: str, password: str) -> None:
    """Set `password` and sign the account out on all devices."""
    CODE_ATTEMPT_LIMIT.count_attempt(email)
    password_hash = make_password(password)
    with transaction.atomic():
        user_id = lock_user_id(email)
        if not redeem_reset_code(email, code) or user_id is None:
            raise InvalidInputError(
                "invalid_reset_code", "code is wrong, expired or already used", field_name="code"
            )
        User.objects.filter(id=user_id).update(password=password_hash)
        DeviceToken.objects.filter(user=user_id).delete()
        FAILED_SIGN_IN_LIMIT.reset_attempts(email)


def lock_user_id(email: str) -> uuid.UUID | None:
    users = User.objects.select_for_update(no_key=True).filter(email=email)
    return users.values_list("id", flat=True).first()


def redeem_reset_code(email: str, code: str) -> bool:
    """Delete the unexpired record of `email` if it matches `code`, and return whether it did."""
    deleted_count, _ = PasswordResetCode.objects.filter(
        email_digest=compute_keyed_digest(DIGEST_PURPOSE, email),
        code_digest=compute_keyed_digest(DIGEST_PURPOSE, "".join(code.split())),
        expires_at__gt=timezone.now(),
    ).delete()
    return deleted_count > 0
