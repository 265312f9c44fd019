import math

from django.db.models import TextChoices
from rest_framework.exceptions import APIException


class ErrorCode(TextChoices):
    """Released apps choose their wording from these values, so a value never changes."""

    INVALID_REQUEST = "invalid_request"
    NOT_AUTHENTICATED = "not_authenticated"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"

    PROVIDER_UNAVAILABLE = "provider_unavailable"

    INCORRECT_CODE = "incorrect_code"
    EXPIRED_CODE = "expired_code"
    TOO_MANY_ATTEMPTS = "too_many_attempts"
    ACCOUNT_DEACTIVATED = "account_deactivated"

    TOO_FAR_FROM_ADDRESS = "too_far_from_address"
    OWN_PIN = "own_pin"
    ALREADY_CONFIRMED = "already_confirmed"
    PIN_ALREADY_EXISTS = "pin_already_exists"
    STALE_TARGET_PIN = "stale_target_pin"
    DAILY_LIMIT_REACHED = "daily_limit_reached"

    TOO_MANY_PLACES = "too_many_places"


class ApiError(APIException):
    """An error that is rendered as `{code, message}`."""

    def __init__(
        self,
        status_code: int,
        code: ErrorCode,
        message: str,
        *,
        retry_after_seconds: float | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.headers: dict[str, str] = {}
        if retry_after_seconds is not None:
            self.headers["Retry-After"] = str(max(1, math.ceil(retry_after_seconds)))


class RateLimitedError(ApiError):
    def __init__(self, retry_after_seconds: float) -> None:
        super().__init__(
            429,
            ErrorCode.RATE_LIMITED,
            "Too many requests. Try again later.",
            retry_after_seconds=retry_after_seconds,
        )
