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
from addresses.vocabulary import DIRECTIONALS, PRIMARY_SUFFIXES, SUFFIXES

MIN_CITY_SIMILARITY = 0.75


def rank_matches(matches: list[AddressMatch], query: ParsedQuery) -> list[AddressMatch]:
    """Returns one match for each building, the closest to `query` first."""

    def build_sort_key(match: AddressMatch) -> tuple[list[bool], str, AddressMatch]:
        criteria = [
            _matches_city(match, query),
            match.postcode.startswith(query.postcode_prefix),
            _resembles_city(match, query),
            _is_exact_match(match, query),
            build_name_key(match.street) == build_name_key(query.street),
        ]
        return [not criterion for criterion in criteria], match.city, match

    return merge_aliases(sorted(matches, key=build_sort_key))


def select_exact_matches(matches: list[AddressMatch], query: ParsedQuery) -> list[AddressMatch]:
    """For "Main St", E Main St is only similar in a city that also has the number on Main St."""
    matches = [match for match in matches if _is_exact_match(match, query)]
    literal_matches = [match for match in matches if not _adds_directional(match, query)]
    literal_cities = {match.city for match in literal_matches}
    return [
        match for match in matches if match in literal_matches or match.city not in literal_cities
    ]


def _is_exact_match(match: AddressMatch, query: ParsedQuery) -> bool:
    return (
        build_number_key(match.house_number) == build_number_key(query.house_number)
        and _matches_street(match, query)
        # "NE" is not Nebraska when the street has another directional.
        and not (query.ignored_text.upper() == "NE" and _adds_directional(match, query))
        and _matches_city(match, query)
        # Beside a city, a wrong ZIP is a common error. Alone, the ZIP is the locality.
        and (bool(query.city) or match.postcode.startswith(query.postcode_prefix))
    )


def _adds_directional(match: AddressMatch, query: ParsedQuery) -> bool:
    added_words = set(abbreviate_words(match.street)) - set(abbreviate_words(query.street))
    return not DIRECTIONALS.isdisjoint(added_words)


def _matches_city(match: AddressMatch, query: ParsedQuery) -> bool:
    localities = get_state_localities(query.state_code)
    if not query.city or localities.is_city_of_postcode(query.city, match.postcode):
        return True
    city_key = build_name_key(match.city)
    if localities.has_postal_city(query.city):
        return city_key == build_name_key(query.city)
    return city_key.startswith(build_prefix_key(query.city))


def _resembles_city(match: AddressMatch, query: ParsedQuery) -> bool:
    return bool(query.city) and (
        SequenceMatcher(a=query.city, b=match.city).ratio() >= MIN_CITY_SIMILARITY
    )


def _matches_street(match: AddressMatch, query: ParsedQuery) -> bool:
    """The query may omit the suffix and the directionals."""
    words = _normalize_street(match.street, match.state_code)
    name_indexes = [index for index, word in enumerate(words) if word not in DIRECTIONALS]
    if len(name_indexes) > 1 and words[name_indexes[-1]] in SUFFIXES:
        name_indexes.pop()
    elif name_indexes == [1] and words[1] in PRIMARY_SUFFIXES:
        # The directional in "North St" is the name.
        name_indexes = [0]
    pattern = "".join(
        f"(?:{build_name_key(word)}){'' if index in name_indexes else '?'}"
        for index, word in enumerate(words)
    )
    typed_words = _normalize_street(query.street, query.state_code)
    return re.fullmatch(pattern, build_name_key(" ".join(typed_words))) is not None


def _normalize_street(street: str, state_code: str) -> list[str]:
    """Gives one spelling to "25 St" and "25th St", and to "OH-161" and "State Route 161"."""
    text = re.sub(r"(?<=\d)(?:ST|ND|RD|TH)\b", "", " ".join(abbreviate_words(street)))
    text = re.sub(
        rf"\b(?:{state_code}|SR|SH|STH|STATE|ST(?= RTE))(?: RTE| HWY| RD)? (?=\d)", "SR ", text
    )
    text = re.sub(r"\b(?:US RTE|US HWY|USH) (?=\d)", "US ", text)
    text = re.sub(r"\b(?:IH|INTERSTATE)(?: HWY)? (?=\d)", "I ", text)
    text = re.sub(r"\b(?:FM|FARM TO MARKET)(?: RD)? (?=\d)", "FM ", text)
    text = re.sub(r"\b(?:RM|RR|RNCH|RNCH TO MARKET)(?: RD)? (?=\d)", "RM ", text)
    text = re.sub(r"\bTWP (?:RD|HWY) (?=\d)", "TR ", text)
    return re.sub(r"\b(?:(?:CO|CTY)(?: TRUNK)? (?:RD|RTE|HWY)|CTH) ", "CR ", text).split()
