import os

from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Loads the app registry, which the imports below need.
django_application = get_wsgi_application()

# Django would import the views during each worker's first request.
import config.urls  # noqa: E402, F401
from fairday.api.body_limits.wsgi import WsgiBodyLimiter  # noqa: E402

application = WsgiBodyLimiter(django_application)
