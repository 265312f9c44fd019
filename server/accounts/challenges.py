"""Issues and checks sign-in codes. A lock on the email address's row makes the limits exact."""

import secrets
from datetime import datetime

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.models import SignInChallenge
from accounts.sign_in_limits import (
    CODE_LENGTH,
    CODE_LIFETIME,
    FAILURE_LIMIT,
    HOURLY_SEND_LIMIT,
    MAX_ATTEMPTS_PER_CODE,
    RESEND_LIMIT,
)
from accounts.tasks import send_sign_in_email
from common.errors import ApiError, ErrorCode, RateLimitedError


@transaction.atomic
def send_code(email: str) -> None:
    """Replaces the code of `email` and queues its delivery."""
    challenge, _ = SignInChallenge.objects.select_for_update().get_or_create(email=email)
    now = timezone.now()
    _enforce_failure_limit(challenge, now)
    _enforce_send_limits(challenge, now)

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    challenge.code_hash = _hash_code(email, code)
    challenge.code_attempt_count = 0
    challenge.send_times = HOURLY_SEND_LIMIT.append_event(challenge.send_times, now)
    challenge.save()
    # Queued before the commit, so a broker failure keeps the previous code and counts no send.
    send_sign_in_email.apply_async((email, code), expires=now + CODE_LIFETIME)


def consume_code(email: str, code: str) -> None:
    """Invalidates `code` if it is the current code of `email`, and raises ApiError otherwise."""
    # Raised outside the transaction, so that the failed attempt stays recorded.
    if not _record_attempt(email, code):
        raise ApiError(
            400, ErrorCode.INCORRECT_CODE, "That code isn't right. Check it and try again."
        )


@transaction.atomic
def _record_attempt(email: str, code: str) -> bool:
    challenge = SignInChallenge.objects.select_for_update().filter(email=email).first()
    now = timezone.now()
    if challenge is not None:
        _enforce_failure_limit(challenge, now)
    if challenge is None or not _has_usable_code(challenge, now):
        raise ApiError(400, ErrorCode.EXPIRED_CODE, "That code no longer works. Ask for a new one.")

    is_correct = constant_time_compare(challenge.code_hash, _hash_code(email, code))
    challenge.code_attempt_count += 1
    if is_correct:
        challenge.code_hash = ""
    else:
        challenge.failure_times = FAILURE_LIMIT.append_event(challenge.failure_times, now)
    challenge.save()
    return is_correct


def _has_usable_code(challenge: SignInChallenge, now: datetime) -> bool:
    return (
        bool(challenge.code_hash)
        and challenge.code_attempt_count < MAX_ATTEMPTS_PER_CODE
        and now < challenge.send_times[-1] + CODE_LIFETIME
    )


def _enforce_send_limits(challenge: SignInChallenge, now: datetime) -> None:
    wait_seconds = max(
        RESEND_LIMIT.get_wait_seconds(challenge.send_times, now),
        HOURLY_SEND_LIMIT.get_wait_seconds(challenge.send_times, now),
    )
    if wait_seconds:
        raise RateLimitedError(wait_seconds)


def _enforce_failure_limit(challenge: SignInChallenge, now: datetime) -> None:
    if wait_seconds := FAILURE_LIMIT.get_wait_seconds(challenge.failure_times, now):
        raise ApiError(
            429,
            ErrorCode.TOO_MANY_ATTEMPTS,
            "Too many wrong codes for this email address. Try again later.",
            retry_after_seconds=wait_seconds,
        )


def _hash_code(email: str, code: str) -> str:
    return salted_hmac("accounts.sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()
