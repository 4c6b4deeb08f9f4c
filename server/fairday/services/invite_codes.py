"""Single-use codes that admit a recruiter or a counselor."""

import re
import textwrap

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import get_random_string

from fairday.errors import InvalidInputError
from fairday.limits import INVITE_CODE_LIFETIME
from fairday.models.accounts import Role, School
from fairday.models.credentials import InviteCode
from fairday.models.employers import Employer

# Omits 0, O, 1, I and L, which people confuse. Twelve characters carry 59 bits.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 12
CODE_GROUP_LENGTH = 4


def normalize_invite_code(code: str) -> str:
    """Return the stored form of `code`, such as "AB2C-DE3F-GH4J" for "ab2cde3f gh4j"."""
    characters = re.sub(r"[^A-Z0-9]", "", code.upper())
    return "-".join(textwrap.wrap(characters, CODE_GROUP_LENGTH))


def create_invite_code(*, school: School, employer: Employer | None = None) -> InviteCode:
    """Invite a recruiter of `employer` or, without one, a counselor of `school`."""
    return InviteCode.objects.create(
        code=normalize_invite_code(get_random_string(CODE_LENGTH, CODE_ALPHABET)),
        role=Role.RECRUITER if employer else Role.COUNSELOR,
        school=school,
        employer=employer,
        expires_at=timezone.now() + INVITE_CODE_LIFETIME,
    )


@transaction.atomic
def invite_school_counselor(*, school_name: str) -> InviteCode:
    """Invite a counselor of the school named `school_name`, which is created if absent."""
    school, _ = School.objects.get_or_create(
        name__iexact=school_name, defaults={"name": school_name}
    )
    return create_invite_code(school=school)


def revoke_invite_code(*, invite_code: InviteCode) -> None:
    invite_code.delete()


def redeem_invite_code(*, code: str, role: str) -> InviteCode:
    """Delete and return the record of `code`, inside the caller's transaction."""
    # A concurrent sign-up waits for this lock and then finds the row deleted.
    invite_code = (
        InviteCode.objects.select_for_update(no_key=True)
        .filter(code=normalize_invite_code(code), expires_at__gt=timezone.now())
        .first()
    )
    if invite_code is None:
        raise InvalidInputError(
            "invalid_invite_code",
            "inviteCode is unknown, expired, revoked or already used",
            field_name="invite_code",
        )
    if invite_code.role != role:
        raise InvalidInputError(
            "invite_code_role_mismatch",
            f"inviteCode requires role {invite_code.role}, got {role}",
            field_name="invite_code",
        )
    invite_code.delete()
    return invite_code
