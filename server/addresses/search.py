import time
from dataclasses import dataclass, field
from functools import partial

from addresses.completion import find_pinned_addresses
from addresses.formatting import format_address_line, format_city
from addresses.geocoding import geocode_queries
from addresses.matches import AddressMatch
from addresses.models import Address
from addresses.parsing.house_numbers import get_number_suffix
from addresses.parsing.query import ParsedQuery, parse_query
from addresses.provider_cache import get_matches
from addresses.ranking import rank_matches, select_exact_matches
from addresses.storage import store_matches

# Below the app's 15 s request timeout.
SEARCH_TIMEOUT_SECONDS = 12


@dataclass(frozen=True)
class SearchResult:
    """`address_line` and `city` may be aliases of the stored ones, closer to the query."""

    address: Address
    address_line: str
    city: str
    is_exact_match: bool


@dataclass(frozen=True)
class SearchResponse:
    results: list[SearchResult] = field(default_factory=list)
    ignored_text: str | None = None
    unit_number: str | None = None
    is_query_incomplete: bool = False
    is_truncated: bool = False


def search_addresses(query_text: str, state_code: str) -> SearchResponse:
    queries = parse_query(query_text, state_code)
    if not queries:
        return SearchResponse(is_query_incomplete=True)

    # No database query may precede this call: a request holds its connection until it ends.
    deadline = time.monotonic() + SEARCH_TIMEOUT_SECONDS
    geocoding = geocode_queries(queries, partial(get_matches, deadline=deadline))

    query = geocoding.query
    results = _build_results(geocoding.matches, query)
    return SearchResponse(
        results=results,
        ignored_text=query.ignored_text or None,
        unit_number=_build_unit_number(query, geocoding.matches) or None,
        is_query_incomplete=not (results or query.has_whole_street or query.has_locality),
        is_truncated=geocoding.is_truncated,
    )


def _build_unit_number(query: ParsedQuery, matches: list[AddressMatch]) -> str:
    """Where 10A and 10B both match as 10, the letter keeps them apart as saved places."""
    suffix = get_number_suffix(query.house_number)
    has_lost_suffix = {match.house_number for match in matches} == {query.base_house_number}
    return f"{suffix} {query.unit_number}".strip() if has_lost_suffix else query.unit_number


def _build_results(matches: list[AddressMatch], query: ParsedQuery) -> list[SearchResult]:
    """Orders exact matches first, then completions, then similar addresses."""
    matches = rank_matches(matches, query)
    exact_matches = select_exact_matches(matches, query)
    results = [
        SearchResult(
            address=address,
            address_line=format_address_line(match.house_number, match.street),
            city=format_city(match.city),
            is_exact_match=match in exact_matches,
        )
        for match, address in zip(matches, store_matches(matches), strict=True)
    ]
    results += [
        SearchResult(address, address.address_line, address.city, is_exact_match=True)
        for address in find_pinned_addresses(query)
    ]
    results_by_address: dict[Address, SearchResult] = {}
    for result in sorted(results, key=lambda result: not result.is_exact_match):
        results_by_address.setdefault(result.address, result)
    return list(results_by_address.values())
