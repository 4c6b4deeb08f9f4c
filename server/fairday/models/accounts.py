from typing import ClassVar, Self

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from fairday.limits import MAX_NAME_LENGTH
from fairday.models.base import UUIDModel

# Decomposition sorts "É" with "E" in any database locale and, unlike `unaccent`, can be indexed.
USER_SORT_NAME = Lower(models.Func("display_name", template="NORMALIZE(%(expressions)s, NFD)"))


class Role(models.TextChoices):
    STUDENT = "student"
    RECRUITER = "recruiter"
    COUNSELOR = "counselor"


class School(UUIDModel):
    name = models.CharField(max_length=MAX_NAME_LENGTH)

    class Meta:
        constraints = [models.UniqueConstraint(Lower("name"), name="school_name_unique")]


class User(UUIDModel, AbstractBaseUser):
    # Stored trimmed and in lower case.
    email = models.EmailField(unique=True)
    role = models.CharField(max_length=16, choices=Role.choices)
    display_name = models.CharField(max_length=MAX_NAME_LENGTH)
    # Null for recruiters, who belong to an employer instead.
    school = models.ForeignKey(School, models.PROTECT, null=True, related_name="users")
    counselor_sharing_enabled = models.BooleanField(default=True)
    created_at = models.DateTimeField(default=timezone.now)

    objects: ClassVar[BaseUserManager[Self]] = BaseUserManager()

    USERNAME_FIELD = "email"

    class Meta:
        indexes = [models.Index("school", USER_SORT_NAME, "id", name="user_school_sort_name")]

    @property
    def organization_name(self) -> str:
        """The name of the user's school or, for a recruiter, employer."""
        return self.school.name if self.school else self.recruiter.employer.name


class Recruiter(UUIDModel):
    user = models.OneToOneField(User, models.CASCADE, related_name="recruiter")
    employer = models.ForeignKey("fairday.Employer", models.PROTECT, related_name="recruiters")
    title = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
