from django.conf import settings
from django.core.cache import caches
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle


class UserThrottle(SimpleRateThrottle):
    """Limits each signed-in user's request rate, counted in the memory of each process."""

    cache = caches["user_throttle"]

    def get_rate(self) -> str:
        return str(settings.USER_THROTTLE_RATE)

    def get_cache_key(self, request: Request, view: object) -> str | None:
        # Reading `request.user` would authenticate a public read, at the cost of a query. DRF
        # copies the user to the underlying request once a permission class has authenticated it.
        user = getattr(request._request, "user", None)
        return str(user.id) if user is not None and user.is_authenticated else None
