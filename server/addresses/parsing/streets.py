"""Rules about the shape of a street. `tokens` always starts after the house number."""

import re

from addresses.parsing.tokens import Token
from addresses.states import STATE_NAMES, find_state_code
from addresses.vocabulary import (
    DIRECTIONALS,
    PRIMARY_SUFFIXES,
    ROUTE_QUALIFIERS,
    ROUTE_WORDS,
    SUFFIXES,
    TITLES,
)

_ROUTE_PREFIX_WORDS = DIRECTIONALS | ROUTE_QUALIFIERS | ROUTE_WORDS | {"RD", "AVE"}
_STREET_ENDING_WORDS = DIRECTIONALS | ROUTE_WORDS | SUFFIXES


def has_street_name(tokens: list[Token]) -> bool:
    return any(token.abbreviation not in DIRECTIONALS for token in tokens)


def ends_with_suffix(tokens: list[Token]) -> bool:
    """Disregards a trailing directional."""
    words = [token.abbreviation for token in tokens[1:] if token.abbreviation not in DIRECTIONALS]
    return bool(words) and words[-1] in SUFFIXES


def requires_route_number(tokens: list[Token]) -> bool:
    """True for "County Rd", "N US Hwy" and "OH", which are not streets without a number."""
    return (
        has_street_name(tokens)
        and all(
            token.abbreviation in _ROUTE_PREFIX_WORDS
            or (find_state_code(token.word) and tokens[-1].abbreviation not in {"RD", "AVE"})
            for token in tokens
        )
        and tokens[-1].abbreviation not in DIRECTIONALS
    )


def accepts_route_number(tokens: list[Token]) -> bool:
    return bool(tokens) and (
        tokens[-1].abbreviation in ROUTE_WORDS or requires_route_number(tokens)
    )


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
    if token.has_digit:
        return accepts_route_number(preceding_tokens)
    # A lettered route: "County Rd MM", but not the start of "Washington Ave".
    return (
        bool(re.fullmatch(r"(.)\1?", token.word))
        and requires_route_number(preceding_tokens)
        and tokens[index - 1].abbreviation in _ROUTE_PREFIX_WORDS | STATE_NAMES.keys()
    )
