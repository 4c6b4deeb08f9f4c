from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.request import Request

from fairday.models.accounts import User
from fairday.models.credentials import DeviceToken
from fairday.services.tokens import authenticate_token


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        device_token = authenticate_token(key)
        return device_token.user, device_token


def get_user(request: Request) -> User:
    """Return the caller of a view whose permission classes require authentication."""
    return cast(User, request.user)


def get_device_token(request: Request) -> DeviceToken:
    return cast(DeviceToken, request.auth)
