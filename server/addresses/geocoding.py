"""Runs a request plan, and discards what the provider matched too loosely."""

from collections.abc import Callable
from dataclasses import dataclass, field

from addresses.census import MAX_MATCH_COUNT
from addresses.localities import get_state_localities
from addresses.matches import AddressMatch
from addresses.normalization import build_number_key
from addresses.parsing.postcodes import POSTCODE_LENGTH
from addresses.parsing.query import ParsedQuery
from addresses.ranking import select_exact_matches
from addresses.request_plan import RequestBatch, plan_requests


@dataclass(frozen=True)
class GeocodingResult:
    query: ParsedQuery
    matches: list[AddressMatch] = field(default_factory=list)
    is_truncated: bool = False


def geocode_queries(
    queries: list[ParsedQuery], get_matches: Callable[[str], list[AddressMatch]]
) -> GeocodingResult:
    """Returns the matches, with the interpretation that they fit best."""
    result = GeocodingResult(queries[0])
    for batch in plan_requests(queries):
        if not _may_improve_result(batch, result):
            continue
        responses = [get_matches(address) for address in batch.addresses]
        matches = [
            match
            for response in responses
            for match in response
            if _is_acceptable(match, batch.query)
        ]
        if matches:
            is_truncated = result.is_truncated or any(
                _is_truncated(response, batch.query) for response in responses
            )
            default_query = result.query if result.matches else batch.query
            matches = result.matches + matches
            # The provider silently drops words, so its matches may fit another interpretation.
            exact_queries = (query for query in queries if select_exact_matches(matches, query))
            result = GeocodingResult(next(exact_queries, default_query), matches, is_truncated)
    return result


def _may_improve_result(batch: RequestBatch, result: GeocodingResult) -> bool:
    if result.is_truncated or not result.matches:
        return True
    # A loose match on one interpretation must not hide an exact match on the next.
    return batch.query != result.query and not select_exact_matches(result.matches, result.query)


def _is_truncated(response: list[AddressMatch], query: ParsedQuery) -> bool:
    # A whole city or ZIP has had its own request, which the cap does not affect.
    is_whole_city = get_state_localities(query.state_code).has_postal_city(query.city)
    if is_whole_city or len(query.postcode_prefix) == POSTCODE_LENGTH:
        return False
    # The provider orders matches by city, so a list that has passed the typed city is whole.
    return len(response) >= MAX_MATCH_COUNT and response[-1].city[: len(query.city)] <= query.city


def _is_acceptable(match: AddressMatch, query: ParsedQuery) -> bool:
    """The provider treats both the state and the house number as hints."""
    return match.state_code == query.state_code and build_number_key(match.house_number) in {
        build_number_key(query.house_number),
        query.base_house_number,
    }
