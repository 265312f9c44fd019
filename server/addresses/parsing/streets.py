"""Rules about the shape of a street. `tokens` always starts after the house number."""

import re

from addresses.parsing.tokens import Token
from addresses.states import find_state_code
from addresses.vocabulary import (
    DIRECTIONALS,
    PRIMARY_SUFFIXES,
    ROAD_AUTHORITIES,
    ROUTE_QUALIFIERS,
    ROUTE_WORDS,
    SUFFIXES,
    TITLES,
)

_ROUTE_PREFIX_WORDS = ROUTE_QUALIFIERS | ROUTE_WORDS | {"RD"}
# Without a name before it, one of these words precedes a number: "N Avenue 54".
_NUMBERED_STREET_TYPES = frozenset({"AVE", "EXPY", "LN", "MILE"})
_STREET_ENDING_WORDS = DIRECTIONALS | ROUTE_WORDS | SUFFIXES


def has_street_name(tokens: list[Token]) -> bool:
    return any(token.abbreviation not in DIRECTIONALS for token in tokens)


def ends_with_suffix(tokens: list[Token]) -> bool:
    """Disregards a trailing directional."""
    words = [token.abbreviation for token in tokens[1:] if token.abbreviation not in DIRECTIONALS]
    return bool(words) and words[-1] in SUFFIXES


def requires_route_number(tokens: list[Token]) -> bool:
    """True for "County Rd", "N US Hwy" and "OH", which are not streets without a number."""
    if not tokens or tokens[-1].abbreviation in DIRECTIONALS:
        return False
    name_tokens = tokens[1:] if tokens[0].abbreviation in DIRECTIONALS else tokens
    if len(name_tokens) == 1 and name_tokens[0].abbreviation in _NUMBERED_STREET_TYPES:
        return True
    return all(
        token.abbreviation in _ROUTE_PREFIX_WORDS
        or (find_state_code(token.word) and tokens[-1].abbreviation != "RD")
        for token in name_tokens
    )


def ends_with_route_type(tokens: list[Token]) -> bool:
    """True for "Lincoln Hwy", "Anderson County Rd" and "Farm to Market", but not "Forest Rd"."""
    match [token.abbreviation for token in tokens]:
        case [*_, "TO", "MARKET"] | [*_, "TO", "MARKET", "RD"]:
            return True
        case [*_, word, "RD"]:
            return word in ROAD_AUTHORITIES | ROUTE_WORDS
        case [*_, word]:
            return word in ROUTE_WORDS
    return False


def accepts_route_number(tokens: list[Token]) -> bool:
    return ends_with_route_type(tokens) or requires_route_number(tokens)


def accepts_five_digit_number(tokens: list[Token]) -> bool:
    """True for "County Rd". After "North Rd" or "Lincoln Hwy", such a number is a ZIP."""
    return ends_with_route_type(tokens) and tokens[-1].abbreviation in {"RD", "CR"}


def find_street_ends(tokens: list[Token]) -> list[int]:
    """Returns, in order, each index after a primary suffix or route number and its directional."""
    end_indexes: set[int] = set()
    for index in range(1, len(tokens)):
        is_extension = index in end_indexes and tokens[index].abbreviation in _STREET_ENDING_WORDS
        if is_extension or _ends_street(tokens, index):
            end_indexes = end_indexes - {index} | {index + 1}
    return sorted(end_indexes)


def find_street_end(tokens: list[Token]) -> int | None:
    return max(find_street_ends(tokens), default=None)


def is_whole_street(tokens: list[Token]) -> bool:
    """False when more letters may follow, as in "Ma" or "Joe Nuxhall"."""
    return (
        ends_with_suffix(tokens)
        or find_street_end(tokens) is not None
        or tokens[-1].has_digit
        or tokens[-1].word == "BROADWAY"
    )


def _ends_street(tokens: list[Token], index: int) -> bool:
    token, preceding_tokens = tokens[index], tokens[:index]
    if token.abbreviation in PRIMARY_SUFFIXES and token.word not in TITLES:
        # After a directional alone, the word may begin the name: "W St Clair", "N Avenue 54".
        return has_street_name(preceding_tokens) or index == len(tokens) - 1
    if token.abbreviation in DIRECTIONALS:
        # A grid street: "S 400 E".
        return tokens[index - 1].word.isdigit() and not has_street_name(tokens[: index - 1])
    if "/" in token.word:
        # A fraction after the route's number or letter: "Avenue R 1/2".
        return accepts_route_number(preceding_tokens[:-1])
    if re.match(r"\d{5}", token.word):
        return accepts_five_digit_number(preceding_tokens)
    if token.has_digit:
        return accepts_route_number(preceding_tokens)
    # A lettered route: "County Rd MM", but not the start of "Washington Ave".
    previous_word = tokens[index - 1].word
    follows_state_name = find_state_code(previous_word) not in {None, previous_word}
    return (
        bool(re.fullmatch(r"([A-Z])\1?", token.word))
        and requires_route_number(preceding_tokens)
        and not follows_state_name
    )
