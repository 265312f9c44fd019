"""The rules for creating, correcting and confirming a pin. The app shows these error messages."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.locks import lock_user
from accounts.models import User
from addresses.models import Address
from common.errors import ApiError, ErrorCode
from common.event_limits import EventLimit
from community.distance import calculate_distance_meters
from community.models import CommunityPin, ContributionKind, PinStatus
from community.pins import change_pins, get_active_pin, set_pin_status

MAX_ADDRESS_DISTANCE_METERS = 3000
DAILY_LIMIT = EventLimit(20, timedelta(hours=24))


@dataclass(frozen=True)
class ContributionRequest:
    place_key: str
    lat: float
    lon: float
    label: str = ""
    target_pin_id: UUID | None = None


@transaction.atomic
def submit_contribution(
    user: User, request: ContributionRequest, idempotency_key: str = ""
) -> CommunityPin | None:
    """Applies `request` and returns the active pin, which is None only for a repeated request."""
    lock_user(user)
    if idempotency_key:
        contributions = user.contributions.select_related("pin")
        if original := contributions.filter(idempotency_key=idempotency_key).first():
            return get_active_pin(original.pin.address_id)

    # A placeKey can be guessed. In this order, no rejection reveals that its address was searched.
    _enforce_daily_limit(user)
    with change_pins(request.place_key) as address:
        active_pin = get_active_pin(request.place_key)
        _validate_target(request, active_pin)
        _validate_position(request, address)
        pin, kind = _apply_request(user, request, active_pin)
        user.contributions.create(pin=pin, kind=kind, idempotency_key=idempotency_key)
    return pin


def _validate_target(request: ContributionRequest, active_pin: CommunityPin | None) -> None:
    if request.target_pin_id == (active_pin.id if active_pin else None):
        return
    if request.target_pin_id is None:
        message = "Someone has already shared an entrance for this address."
        raise ApiError(409, ErrorCode.PIN_ALREADY_EXISTS, message)
    message = "The pin has changed since you last saw it."
    raise ApiError(409, ErrorCode.STALE_TARGET_PIN, message)


def _validate_position(request: ContributionRequest, address: Address | None) -> None:
    if address is None or calculate_distance_meters(address, request) > MAX_ADDRESS_DISTANCE_METERS:
        message = (
            "We could not find this address near the pin. "
            "Move the pin closer, or search for the address again."
        )
        raise ApiError(400, ErrorCode.TOO_FAR_FROM_ADDRESS, message)


def _enforce_daily_limit(user: User) -> None:
    now = timezone.now()
    contribution_times = (
        user.contributions.filter(created_at__gt=now - DAILY_LIMIT.window)
        .order_by("created_at")
        .values_list("created_at", flat=True)
    )
    if wait_seconds := DAILY_LIMIT.get_wait_seconds(list(contribution_times), now):
        raise ApiError(
            429,
            ErrorCode.DAILY_LIMIT_REACHED,
            f"You've reached the limit of {DAILY_LIMIT.max_count} contributions a day.",
            retry_after_seconds=wait_seconds,
        )


def _apply_request(
    user: User, request: ContributionRequest, active_pin: CommunityPin | None
) -> tuple[CommunityPin, ContributionKind]:
    if active_pin is None:
        return _create_pin(user, request), ContributionKind.NEW

    if _matches_pin(request, active_pin):
        _confirm_pin(user, active_pin)
        return active_pin, ContributionKind.CONFIRMATION

    set_pin_status(active_pin, PinStatus.HIDDEN)
    return _create_pin(user, request), ContributionKind.CORRECTION


def _matches_pin(request: ContributionRequest, pin: CommunityPin) -> bool:
    return (request.lat, request.lon, request.label) == (pin.lat, pin.lon, pin.label)


def _create_pin(user: User, request: ContributionRequest) -> CommunityPin:
    return CommunityPin.objects.create(
        address_id=request.place_key,
        lat=request.lat,
        lon=request.lon,
        label=request.label,
        created_by=user,
    )


def _confirm_pin(user: User, pin: CommunityPin) -> None:
    if pin.created_by_id == user.id:
        raise ApiError(400, ErrorCode.OWN_PIN, "You cannot confirm an entrance that you shared.")
    if pin.contributions.filter(user=user).exists():
        raise ApiError(400, ErrorCode.ALREADY_CONFIRMED, "You already confirmed this entrance.")
    pin.confirmations += 1
    pin.save(update_fields=["confirmations", "updated_at"])
