"""Finds a city of the selected state at the end of the tokens."""

from addresses.localities import StateLocalities
from addresses.parsing.streets import (
    find_street_end,
    has_street_name,
    is_whole_street,
)
from addresses.parsing.tokens import Token, join_words, split_segments
from addresses.vocabulary import DIRECTIONALS, SUFFIXES

_MAX_CITY_WORD_COUNT = 5


def find_city_starts(tokens: list[Token], localities: StateLocalities) -> list[int]:
    """Returns each index from which `tokens` spell a city of the state, the most likely first."""
    indexes = [
        index
        for index in _list_city_indexes(tokens)
        if localities.has_city(join_words(tokens[index:])) and _can_start_city(tokens, index)
    ]
    # In Ohio, "Main St Paris" is more likely Main St in Paris than Main in St Paris.
    return sorted(indexes, key=lambda index: find_street_end(tokens[:index]) is None)


def find_partial_city_start(tokens: list[Token], localities: StateLocalities) -> int | None:
    """Returns the index of the longest text after the street that begins a city."""
    for index in _list_city_indexes(tokens):
        follows_street = (
            tokens[index].starts_segment
            or find_street_end(tokens[:index]) == index
            or (has_street_name(tokens[:index]) and not is_whole_street(tokens))
        )
        if follows_street and localities.complete_city(join_words(tokens[index:])):
            return index
    return None


def _can_start_city(tokens: list[Token], index: int) -> bool:
    """Some cities are named like a street's last word: Center, Lane, West."""
    if tokens[index].starts_segment:
        return True
    if index == len(tokens) - 1:
        word = tokens[index].abbreviation
        if word in DIRECTIONALS or (word in SUFFIXES and find_street_end(tokens[:index]) is None):
            return False
    return has_street_name(tokens[:index]) and len(split_segments(tokens[index:])) == 1


def _list_city_indexes(tokens: list[Token]) -> range:
    return range(max(1, len(tokens) - _MAX_CITY_WORD_COUNT), len(tokens))
