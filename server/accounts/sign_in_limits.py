from datetime import timedelta

from limits import RateLimitItemPerMinute

from common.event_limits import EventLimit
from common.rate_limits import ClientIpThrottle

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5

# For each email address.
RESEND_LIMIT = EventLimit(1, timedelta(seconds=60))
HOURLY_SEND_LIMIT = EventLimit(5, timedelta(hours=1))
FAILURE_LIMIT = EventLimit(10, timedelta(days=1))


class CodeRequestThrottle(ClientIpThrottle):
    scope = "sign-in-code"
    limit = RateLimitItemPerMinute(20)
