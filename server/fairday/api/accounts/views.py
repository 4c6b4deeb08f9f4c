from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response

from fairday.api.accounts.serializers import (
    PasswordResetConfirmationSerializer,
    PasswordResetSerializer,
    ProfileSerializer,
    PushTokenSerializer,
    SessionSerializer,
    SignInSerializer,
    SignUpSerializer,
    UserSerializer,
)
from fairday.api.authentication import get_device_token, get_user
from fairday.api.base import BaseView, validate_input
from fairday.api.throttles import ClientAddressThrottle
from fairday.services.accounts import delete_account, update_profile
from fairday.services.password_reset import confirm_password_reset, request_password_reset
from fairday.services.sign_in import sign_in, sign_out
from fairday.services.sign_up import sign_up
from fairday.services.tokens import set_push_token

# Shared between requests, because building its fields costs more than serializing a session.
SESSION_SERIALIZER = SessionSerializer()


class PublicAuthView(BaseView):
    permission_classes = [AllowAny]
    throttle_classes = [ClientAddressThrottle]


class SignUpView(PublicAuthView):
    @extend_schema(auth=[], request=SignUpSerializer, responses={201: SessionSerializer})
    def post(self, request: Request) -> Response:
        session = sign_up(**validate_input(SignUpSerializer(data=request.data)))
        return Response(SESSION_SERIALIZER.to_representation(session), status.HTTP_201_CREATED)


class SignInView(PublicAuthView):
    @extend_schema(auth=[], request=SignInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        session = sign_in(**validate_input(SignInSerializer(data=request.data)))
        return Response(SESSION_SERIALIZER.to_representation(session))


class SignOutView(BaseView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        sign_out(device_token=get_device_token(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetView(PublicAuthView):
    @extend_schema(auth=[], request=PasswordResetSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        request_password_reset(**validate_input(PasswordResetSerializer(data=request.data)))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetConfirmationView(PublicAuthView):
    @extend_schema(auth=[], request=PasswordResetConfirmationSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        values = validate_input(PasswordResetConfirmationSerializer(data=request.data))
        confirm_password_reset(**values)
        return Response(status=status.HTTP_204_NO_CONTENT)


class OwnAccountView(BaseView):
    @extend_schema(responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_user(request)).data)

    @extend_schema(request=ProfileSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        changes = validate_input(ProfileSerializer(data=request.data, partial=True))
        user = update_profile(user=get_user(request), changes=changes)
        return Response(UserSerializer(user).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(user=get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PushTokenView(BaseView):
    @extend_schema(request=PushTokenSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        values = validate_input(PushTokenSerializer(data=request.data))
        set_push_token(device_token=get_device_token(request), **values)
        return Response(status=status.HTTP_204_NO_CONTENT)
