import json
from collections.abc import Iterable, Mapping
from datetime import timedelta
from typing import Any

from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.utils import timezone
from django.utils.text import slugify

from dev.demo.resumes import create_resumes
from fairday.models.accounts import Recruiter, Role, School, User

ACCOUNTS_PATH = settings.BASE_DIR.parent / "dev" / "accounts.json"
# Earlier than the past fair, which a recruiter who signed up after it could not see.
ACCOUNT_AGE = timedelta(days=150)


def build_user(*, password: str | None = None, **fields: Any) -> User:
    """Return an unsaved user, who cannot sign in if `password` is None."""
    return User(password=make_password(password), created_at=timezone.now() - ACCOUNT_AGE, **fields)


def build_email(display_name: str, organization_name: str) -> str:
    local_part = slugify(display_name).replace("-", ".")
    return f"{local_part}@{slugify(organization_name.split()[0])}.example"


def create_login_users(schools_by_name: Mapping[str, School]) -> dict[str, User]:
    """Create the users of dev/accounts.json and return them by their `key`."""
    logins = json.loads(ACCOUNTS_PATH.read_bytes())
    users_by_key = {}
    for account in logins["accounts"]:
        school = schools_by_name[account["schoolName"]]
        is_recruiter = account["role"] == Role.RECRUITER
        user = build_user(
            password=logins["password"],
            email=account["email"],
            role=account["role"],
            display_name=account["displayName"],
            school=None if is_recruiter else school,
        )
        user.save()
        if is_recruiter:
            employer = school.employers.get(name=account["employerName"])
            Recruiter.objects.create(user=user, employer=employer, title=account["title"])
        users_by_key[account["key"]] = user
    return users_by_key


def create_background_students(school: School, names: Iterable[str]) -> list[User]:
    students = User.objects.bulk_create(
        build_user(
            email=build_email(name, school.name),
            role=Role.STUDENT,
            display_name=name,
            school=school,
        )
        for name in names
    )
    create_resumes(students, school, "background_resume.txt")
    return students
