"""Role checks. Which records a role may access is decided in `fairday.selectors`."""

from rest_framework.permissions import SAFE_METHODS, BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from fairday.models.accounts import Role, User


class RolePermission(BasePermission):
    role: Role

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.user, User) and request.user.role == self.role


class IsStudent(RolePermission):
    role = Role.STUDENT


class IsRecruiter(RolePermission):
    role = Role.RECRUITER


class IsCounselor(RolePermission):
    role = Role.COUNSELOR


class IsReadOnly(BasePermission):
    """Admits anyone to GET and HEAD. List it first, as in `IsReadOnly | IsCounselor`."""

    def has_permission(self, request: Request, view: APIView) -> bool:
        return request.method in SAFE_METHODS
