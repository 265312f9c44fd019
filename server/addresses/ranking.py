"""Compares matches with the query, because the provider reports no score."""

import re
from difflib import SequenceMatcher

from addresses.localities import get_state_localities
from addresses.matches import AddressMatch, merge_aliases
from addresses.normalization import (
    abbreviate_words,
    build_name_key,
    build_number_key,
    build_prefix_key,
)
from addresses.parsing.query import ParsedQuery
from addresses.vocabulary import DIRECTIONALS, SUFFIXES

MIN_CITY_SIMILARITY = 0.75


def rank_matches(matches: list[AddressMatch], query: ParsedQuery) -> list[AddressMatch]:
    """Returns one match for each building, the closest to `query` first."""

    def build_sort_key(match: AddressMatch) -> tuple[list[bool], str, AddressMatch]:
        criteria = [
            _matches_city(match, query),
            match.postcode.startswith(query.postcode_prefix),
            _resembles_city(match, query),
            is_exact_match(match, query),
            build_name_key(match.street) == build_name_key(query.street),
        ]
        return [not criterion for criterion in criteria], match.city, match

    return merge_aliases(sorted(matches, key=build_sort_key))


def is_exact_match(match: AddressMatch, query: ParsedQuery) -> bool:
    return (
        build_number_key(match.house_number) == build_number_key(query.house_number)
        and _matches_street(match, query)
        and _matches_city(match, query)
        # Beside a city, a wrong ZIP is a common slip. Alone, the ZIP is the locality.
        and (bool(query.city) or match.postcode.startswith(query.postcode_prefix))
    )


def _matches_city(match: AddressMatch, query: ParsedQuery) -> bool:
    if not query.city:
        return True
    city_key = build_name_key(match.city)
    if get_state_localities(query.state_code).has_postal_city(query.city):
        return city_key == build_name_key(query.city)
    return city_key.startswith(build_prefix_key(query.city))


def _resembles_city(match: AddressMatch, query: ParsedQuery) -> bool:
    return bool(query.city) and (
        SequenceMatcher(a=query.city, b=match.city).ratio() >= MIN_CITY_SIMILARITY
    )


def _matches_street(match: AddressMatch, query: ParsedQuery) -> bool:
    """The query may omit the suffix and, while it names no locality, the directionals."""
    typed_words = _normalize_street(query.street, query.state_code)
    words = _normalize_street(match.street, match.state_code)
    if not query.has_locality and DIRECTIONALS.isdisjoint(typed_words):
        words = [word for word in words if word not in DIRECTIONALS]
    spellings = [words, words[:-1]] if words and words[-1] in SUFFIXES else [words]
    typed_key = build_name_key(" ".join(typed_words))
    return any(build_name_key(" ".join(spelling)) == typed_key for spelling in spellings)


def _normalize_street(street: str, state_code: str) -> list[str]:
    """Gives one spelling to "25 St" and "25th St", and to "OH-161" and "State Route 161"."""
    text = re.sub(r"(?<=\d)(?:ST|ND|RD|TH)\b", "", " ".join(abbreviate_words(street)))
    text = re.sub(
        rf"\b(?:{state_code}|SR|SH|STATE|ST(?= RTE))(?: RTE| HWY| RD)? (?=\d)", "SR ", text
    )
    text = re.sub(r"\bUS (?:RTE|HWY) (?=\d)", "US ", text)
    return re.sub(r"\bCO (?:RD|RTE|HWY) ", "CR ", text).split()
