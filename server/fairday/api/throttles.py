from datetime import timedelta

from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from fairday.services.rate_limits import RateLimit

# A campus shares one address: this admits ten requests a minute from each of 2,000 students.
CLIENT_ADDRESS_LIMIT = RateLimit("client_address", max_attempts=20_000, window=timedelta(minutes=1))


class ClientAddressThrottle(BaseThrottle):
    def allow_request(self, request: Request, view: APIView) -> bool:
        CLIENT_ADDRESS_LIMIT.count_attempt(str(self.get_ident(request)))
        return True
