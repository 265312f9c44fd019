"""Creates the sample addresses, and the accounts and pins of seed.json, where absent."""

import json
from pathlib import Path
from typing import Any

from django.db import transaction

from accounts.models import User
from addresses.matches import AddressMatch
from addresses.models import Address
from addresses.storage import store_matches
from community.models import CommunityPin, ContributionKind
from community.pins import change_pins

DEV_DIRECTORY = Path(__file__).resolve().parents[2]
SEED = json.loads((DEV_DIRECTORY / "server/seed.json").read_bytes())
ADDRESS_FIXTURES = json.loads((DEV_DIRECTORY / "fake-geocoder/addresses.json").read_bytes())


def seed_accounts() -> None:
    if not User.objects.filter(email=SEED["operator"]["email"]).exists():
        User.objects.create_superuser(**SEED["operator"])
    for email in SEED["testLogins"]:
        _get_or_create_user(email)


def seed_addresses() -> dict[str, Address]:
    """Stores every fixture, so that a sample place accepts contributions without a search."""
    addresses = store_matches([_build_match(fixture) for fixture in ADDRESS_FIXTURES])
    return dict(zip((fixture["name"] for fixture in ADDRESS_FIXTURES), addresses, strict=True))


@transaction.atomic
def seed_pins(addresses_by_name: dict[str, Address]) -> list[Address]:
    """Returns the addresses of the sample pins."""
    addresses = [addresses_by_name[sample["addressName"]] for sample in SEED["pins"]]
    for address, sample in zip(addresses, SEED["pins"], strict=True):
        if not address.community_pins.exists():
            _create_pin(address, sample)
    return addresses


def _create_pin(address: Address, sample: dict[str, Any]) -> None:
    author, *confirmers = (
        _get_or_create_user(f"contributor{index}@doormark.test")
        for index in range(sample["confirmations"] + 1)
    )
    with change_pins(address.provider_ref):
        pin = CommunityPin.objects.create(
            address=address,
            lat=sample["lat"],
            lon=sample["lon"],
            label=sample["label"],
            confirmations=len(confirmers),
            created_by=author,
        )
        pin.contributions.create(user=author, kind=ContributionKind.NEW)
        for user in confirmers:
            pin.contributions.create(user=user, kind=ContributionKind.CONFIRMATION)


def _get_or_create_user(email: str) -> User:
    user, _ = User.objects.get_or_create(email=email)
    return user


def _build_match(fixture: dict[str, Any]) -> AddressMatch:
    return AddressMatch(
        house_number=fixture["houseNumber"],
        street=fixture["street"],
        city=fixture["city"],
        state_code=fixture["stateCode"],
        postcode=fixture["postcode"],
        lat=fixture["lat"],
        lon=fixture["lon"],
    )
