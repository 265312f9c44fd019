"""Gives each provider match its `Address` row, and so its stable `provider_ref`."""

from collections.abc import Sequence

from django.db.models import Q

from addresses.formatting import format_address_line, format_city
from addresses.matches import AddressMatch
from addresses.models import Address
from addresses.normalization import build_name_key, build_number_key, split_leading_directional

# The provider changes these between its releases. The city is absent: it varies with the query.
REFRESHED_FIELDS = ("normalized_key", "segment_key", "postcode", "lat", "lon")


def build_address(match: AddressMatch) -> Address:
    """Returns an unsaved row."""
    _, street_name = split_leading_directional(match.street)
    name_key = build_name_key(f"{street_name} {match.city}")
    normalized_key = match.normalized_key
    return Address(
        provider_ref=normalized_key,
        normalized_key=normalized_key,
        segment_key=match.segment_key,
        completion_key=f"{build_number_key(match.house_number)} {name_key}",
        address_line=format_address_line(match.house_number, match.street),
        city=format_city(match.city),
        state_code=match.state_code,
        postcode=match.postcode,
        lat=match.lat,
        lon=match.lon,
    )


def store_matches(matches: Sequence[AddressMatch]) -> list[Address]:
    """Returns the row of each match, in order, creating those that do not exist."""
    addresses = _find_addresses(matches)
    _refresh_addresses(addresses)
    if new_matches := [match for match in matches if match not in addresses]:
        # A concurrent search may insert the same rows. A fixed order prevents a deadlock.
        new_matches.sort(key=lambda match: match.normalized_key)
        Address.objects.bulk_create(map(build_address, new_matches), ignore_conflicts=True)
        addresses |= _find_addresses(new_matches)
    return [addresses[match] for match in matches]


def _find_addresses(matches: Sequence[AddressMatch]) -> dict[AddressMatch, Address]:
    normalized_keys = [match.normalized_key for match in matches]
    segment_keys = [match.segment_key for match in matches if match.segment_id]
    candidates = Address.objects.filter(
        Q(provider_ref__in=normalized_keys)
        | Q(normalized_key__in=normalized_keys)
        | Q(segment_key__in=segment_keys)
    )
    # Where rows share a key, the oldest overwrites the others.
    addresses_by_key = {
        key: address
        for address in sorted(candidates, key=lambda address: -address.pk)
        for key in (address.provider_ref, address.normalized_key, address.segment_key)
        if key
    }
    return {
        match: address
        for match, key in zip(matches, normalized_keys, strict=True)
        if (address := addresses_by_key.get(key) or addresses_by_key.get(match.segment_key))
    }


def _refresh_addresses(addresses: dict[AddressMatch, Address]) -> None:
    changed_addresses = []
    for match, address in addresses.items():
        changes = {
            name: value
            for name in REFRESHED_FIELDS
            if (value := getattr(match, name)) not in ("", getattr(address, name))
        }
        for name, value in changes.items():
            setattr(address, name, value)
        if changes:
            changed_addresses.append(address)
    Address.objects.bulk_update(changed_addresses, REFRESHED_FIELDS)
