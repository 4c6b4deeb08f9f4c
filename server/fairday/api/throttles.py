from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView


class ClientAddressThrottle(SimpleRateThrottle):
    """Stops only floods, because a whole campus can share one address.

    It counts in the memory of each process: one database row would serialize the campus's sign-ins.
    """

    rate = "6000/minute"

    def get_cache_key(self, request: Request, view: APIView) -> str:
        return f"client_address:{self.get_ident(request)}"
