"""Lists the provider requests that may answer a query, the most specific first."""

from dataclasses import dataclass, replace

from addresses.census import MAX_ADDRESS_LENGTH
from addresses.localities import get_state_localities
from addresses.normalization import split_leading_directional
from addresses.parsing.postcodes import POSTCODE_LENGTH
from addresses.parsing.query import ParsedQuery

MAX_REQUEST_COUNT = 3
MAX_EXPANDED_CITY_COUNT = 2
MIN_STREET_NAME_LENGTH = 3


@dataclass(frozen=True)
class RequestBatch:
    """One-line addresses whose matches are combined."""

    query: ParsedQuery
    addresses: list[str]


def plan_requests(queries: list[ParsedQuery]) -> list[RequestBatch]:
    """Returns batches with at most MAX_REQUEST_COUNT distinct addresses in total."""
    queries = [query for query in queries if _is_searchable(query)]
    if not queries:
        return []
    # Every interpretation's first batch precedes any second one.
    batches = [
        RequestBatch(query, addresses)
        for address_lists in zip(*map(_list_batches, queries), strict=True)
        for query, addresses in zip(queries, address_lists, strict=True)
    ]
    # One request is reserved for the street alone, which covers a misspelled or foreign city.
    fallback_address = _format_street_address(queries[0])
    batches.append(RequestBatch(queries[0], [fallback_address]))

    planned_addresses: set[str] = set()
    planned_batches = []
    for batch in batches:
        addresses = [
            address
            for address in batch.addresses
            if address not in planned_addresses and len(address) <= MAX_ADDRESS_LENGTH
        ]
        request_count = len({*planned_addresses, *addresses, fallback_address})
        if addresses and request_count <= MAX_REQUEST_COUNT:
            planned_addresses.update(addresses)
            planned_batches.append(replace(batch, addresses=addresses))
    return planned_batches


def _is_searchable(query: ParsedQuery) -> bool:
    """The provider has no prefix matching, so "100 Ma" would waste a request."""
    _, street_name = split_leading_directional(query.street)
    return (
        query.has_whole_street or query.has_locality or len(street_name) >= MIN_STREET_NAME_LENGTH
    )


def _list_batches(query: ParsedQuery) -> list[list[str]]:
    """Returns the addresses to request first, and those to request second."""
    localities = get_state_localities(query.state_code)
    typed_batch = [_format_address(query)]
    query = replace(query, house_number=query.base_house_number)
    cities = localities.complete_city(query.city) if query.city else []
    if not cities or localities.has_postal_city(query.city):
        postal_query = replace(query, city=localities.get_postal_spelling(query.city))
        return [typed_batch, [_format_address(postal_query)]]

    expanded_batch = [
        _format_address(replace(query, city=city)) for city in cities[:MAX_EXPANDED_CITY_COUNT]
    ]
    if query.postcode_prefix or localities.has_city(query.city):
        return [typed_batch, expanded_batch[:1]]
    if len(cities) <= MAX_EXPANDED_CITY_COUNT:
        return [expanded_batch, typed_batch]
    return [[_format_street_address(query)], expanded_batch]


def _format_address(query: ParsedQuery) -> str:
    postcode = query.postcode_prefix if len(query.postcode_prefix) == POSTCODE_LENGTH else ""
    parts = [f"{query.house_number} {query.street}", query.city, f"{query.state_code} {postcode}"]
    return ", ".join(part.strip() for part in parts if part)


def _format_street_address(query: ParsedQuery) -> str:
    return f"{query.base_house_number} {query.street}, {query.state_code}"
