import os

from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Loads the app registry, which the import below needs.
django_application = get_wsgi_application()

from fairday.api.body_limits.wsgi import WsgiBodyLimiter  # noqa: E402

application = WsgiBodyLimiter(django_application)
