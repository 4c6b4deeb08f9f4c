"""The base class of every view, and the helpers that views share."""

from collections.abc import Iterable
from typing import Any

from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView


class FirstRendererNegotiation(DefaultContentNegotiation):
    """Ignores `Accept`, so a download that accepts only its file type still gets JSON errors."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type


class BaseView(APIView):
    content_negotiation_class = FirstRendererNegotiation
    metadata_class = None

    def perform_authentication(self, request: Request) -> None:
        """Defer authentication until a permission class reads `request.user`.

        A public read then costs no token query and succeeds with an expired token.
        """


def validate_input(serializer: BaseSerializer[Any]) -> Any:
    """Return the validated data of `serializer`, or raise its errors as a 400 response."""
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
