"""Reads the active pin of an address, and changes which pin that is."""

from collections.abc import Iterator
from contextlib import contextmanager

from django.db import transaction
from django.db.models import Exists, QuerySet

from addresses.models import Address
from community.announcements import announce_pin_change
from community.models import CommunityPin, PinStatus


def get_active_pin(place_key: str) -> CommunityPin | None:
    # The constraint allows one row at most, and `first()` would compile a needless ORDER BY.
    return next(iter(_filter_active_pins(place_key)), None)


@contextmanager
def change_pins(place_key: str) -> Iterator[Address | None]:
    """Every write to the pins of an address runs in this transaction, which locks the address.

    On success it updates `Address.has_community_pin` and announces the change after the commit.
    """
    with transaction.atomic(savepoint=False):
        addresses = Address.objects.filter(provider_ref=place_key)
        yield addresses.select_for_update(no_key=True).first()
        addresses.update(has_community_pin=Exists(_filter_active_pins(place_key)))
        transaction.on_commit(lambda: announce_pin_change(place_key))


def hide_pin(pin: CommunityPin) -> None:
    with change_pins(pin.address_id):
        set_pin_status(pin, PinStatus.HIDDEN)


def reactivate_pin(pin: CommunityPin) -> None:
    """Makes `pin` the active pin of its address, with the confirmations that it had."""
    with change_pins(pin.address_id):
        if active_pin := get_active_pin(pin.address_id):
            set_pin_status(active_pin, PinStatus.HIDDEN)
        set_pin_status(pin, PinStatus.ACTIVE)


def set_pin_status(pin: CommunityPin, status: PinStatus) -> None:
    """Call it inside `change_pins`."""
    pin.status = status
    pin.save(update_fields=["status", "updated_at"])


def _filter_active_pins(place_key: str) -> QuerySet[CommunityPin]:
    return CommunityPin.objects.filter(address_id=place_key, status=PinStatus.ACTIVE)
