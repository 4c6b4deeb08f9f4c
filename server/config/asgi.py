import os
from typing import Any

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path, re_path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Loads the app registry, which the imports below need.
django_application = get_asgi_application()

from fairday.api.body_limits.asgi import AsgiBodyLimiter  # noqa: E402
from fairday.api.notifications.consumers import EventConsumer, UnknownPathConsumer  # noqa: E402

# django-stubs types `path` for HTTP views only.
websocket_routes: list[Any] = [
    path("ws", EventConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path("", UnknownPathConsumer.as_asgi()),  # type: ignore[arg-type]
]
application = ProtocolTypeRouter(
    {"http": AsgiBodyLimiter(django_application), "websocket": URLRouter(websocket_routes)}
)
