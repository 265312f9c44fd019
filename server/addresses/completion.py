"""Completes partial text from addresses that have a community pin.

Other stored addresses are never offered, because that would reveal what other users searched.
"""

from addresses.models import Address
from addresses.normalization import build_number_key, build_prefix_key, split_leading_directional
from addresses.parsing.query import ParsedQuery

MAX_COMPLETION_COUNT = 10
# Bounds the rows that are read for the filters which the index does not cover.
MAX_CANDIDATE_COUNT = 100


def find_pinned_addresses(query: ParsedQuery) -> list[Address]:
    directional, street_name = split_leading_directional(query.street)
    name_prefix = build_prefix_key(f"{street_name} {query.city}")
    addresses = Address.objects.filter(
        has_community_pin=True,
        state_code=query.state_code,
        completion_key__startswith=f"{build_number_key(query.house_number)} {name_prefix}",
    ).order_by("completion_key")
    if directional or query.postcode_prefix:
        addresses = Address.objects.filter(
            pk__in=addresses[:MAX_CANDIDATE_COUNT],
            address_line__startswith=f"{query.house_number} {directional}".strip() + " ",
            postcode__startswith=query.postcode_prefix,
        ).order_by("completion_key")
    return list(addresses[:MAX_COMPLETION_COUNT])
