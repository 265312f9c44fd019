"""Atomic rate limits. DRF's own throttles read and then write, so concurrent requests pass them."""

import ipaddress
import time
from typing import ClassVar

from django.conf import settings
from limits import RateLimitItem
from limits.storage import storage_from_string
from limits.strategies import MovingWindowRateLimiter
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from common.errors import RateLimitedError

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

rate_limiter = MovingWindowRateLimiter(
    storage_from_string(settings.RATE_LIMIT_STORAGE_URL, **settings.RATE_LIMIT_STORAGE_OPTIONS)
)


class ClientIpThrottle(BaseThrottle):
    """Admits `limit` requests for each client IP, which DRF derives from NUM_PROXIES."""

    scope: ClassVar[str]
    limit: ClassVar[RateLimitItem]

    def allow_request(self, request: Request, view: APIView) -> bool:
        client_key = _build_client_key(self.get_ident(request))
        if rate_limiter.hit(self.limit, self.scope, client_key):
            return True
        window = rate_limiter.get_window_stats(self.limit, self.scope, client_key)
        raise RateLimitedError(window.reset_time - time.time())


def _build_client_key(client_ip: str) -> str:
    """An IPv6 subscriber controls a whole prefix, so its addresses share one limit."""
    try:
        address = ipaddress.IPv6Address(client_ip)
    except ValueError:
        return client_ip
    prefix = ipaddress.IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or prefix)
