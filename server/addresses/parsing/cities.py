"""Finds the boundary between the street and the city, with or without commas."""

from dataclasses import dataclass, field, replace
from itertools import takewhile

from addresses.localities import StateLocalities
from addresses.parsing.streets import (
    ends_with_suffix,
    find_street_end,
    has_street_name,
)
from addresses.parsing.tokens import Token, join_words, split_segments
from addresses.parsing.units import is_bare_unit
from addresses.vocabulary import DIRECTIONALS, PRIMARY_SUFFIXES, SUFFIXES

_MAX_CITY_WORD_COUNT = 5
_QUADRANTS = frozenset({"NE", "NW", "SE", "SW"})
_MIN_AMBIGUOUS_CITY_PREFIX_LENGTH = 3


@dataclass(frozen=True)
class StreetAndCity:
    street: list[Token]
    city: list[Token] = field(default_factory=list)
    unit: list[Token] = field(default_factory=list)


def find_city_starts(tokens: list[Token], localities: StateLocalities) -> list[int]:
    """Returns each index from which `tokens` spell a city of the state, the most likely first."""
    indexes = [
        index
        for index in range(max(1, len(tokens) - _MAX_CITY_WORD_COUNT), len(tokens))
        if localities.has_city(join_words(tokens[index:])) and _can_start_city(tokens, index)
    ]
    # In Ohio, "Main St Paris" is more likely Main St in Paris than Main in St Paris.
    return sorted(indexes, key=lambda index: find_street_end(tokens[:index]) is None)


def split_street_and_city(tokens: list[Token], localities: StateLocalities) -> list[StreetAndCity]:
    """Returns the plausible splits, the most likely first."""
    street, *segments = split_segments(_attach_street_endings(tokens))
    unit = [token for segment in segments[:-1] if is_bare_unit(segment) for token in segment]
    # One final letter is more likely the start of a city than a unit.
    if segments and is_bare_unit(segments[-1]) and not _is_single_letter(segments[-1]):
        unit += segments.pop()
    names = [segment for segment in segments if segment[0] not in unit]
    cities = [segment for segment in names if localities.has_city(join_words(segment))]

    if cities:
        splits = _split_after_street(street, cities[-1])
    elif not names or _has_city_after_street(street, localities):
        splits = _split_segment(street, localities)
    else:
        splits = _split_after_street(street, names[-1])
    return [replace(split, unit=split.unit + unit) for split in splits]


def _can_start_city(tokens: list[Token], index: int) -> bool:
    """Some cities are named like a street's last word: Center, Lane, West."""
    if tokens[index].starts_segment:
        return True
    if index == len(tokens) - 1:
        word = tokens[index].abbreviation
        if word in DIRECTIONALS or (word in SUFFIXES and find_street_end(tokens[:index]) is None):
            return False
    return has_street_name(tokens[:index]) and len(split_segments(tokens[index:])) == 1


def _has_city_after_street(tokens: list[Token], localities: StateLocalities) -> bool:
    return find_street_end(tokens) in find_city_starts(tokens, localities)


def _is_single_letter(tokens: list[Token]) -> bool:
    text = join_words(tokens)
    return len(text) == 1 and text.isalpha()


def _attach_street_endings(tokens: list[Token]) -> list[Token]:
    """Removes the separator in "First St, SE" and in "Main, St"."""
    street, *segments = split_segments(tokens)
    if not segments:
        return tokens
    words = [token.abbreviation for token in segments[0]]
    is_ending = words[0] in _QUADRANTS or (
        len(segments) > 1 and set(words) <= DIRECTIONALS | PRIMARY_SUFFIXES
    )
    if not is_ending:
        return tokens
    return [*street, replace(segments[0][0], starts_segment=False), *tokens[len(street) + 1 :]]


def _split_after_street(tokens: list[Token], city: list[Token]) -> list[StreetAndCity]:
    """Text between the street's suffix and `city` is a unit, a building's name or more street."""
    end_index = find_street_end(tokens) or len(tokens)
    street, remainder = tokens[:end_index], tokens[end_index:]
    if is_bare_unit(remainder):
        return [StreetAndCity(street, city, remainder)]
    return [StreetAndCity(tokens, city), StreetAndCity(street, city)]


def _split_segment(tokens: list[Token], localities: StateLocalities) -> list[StreetAndCity]:
    if city_starts := find_city_starts(tokens, localities):
        splits = [
            split
            for index in city_starts
            for split in _split_after_street(tokens[:index], tokens[index:])
        ]
        # Without a suffix, the apparent city may be the end of the name: "Martin Luther King".
        return splits if ends_with_suffix(splits[0].street) else [*splits, StreetAndCity(tokens)]

    prefix_splits = [
        StreetAndCity(tokens[:index], tokens[index:])
        for index in range(max(1, len(tokens) - _MAX_CITY_WORD_COUNT), len(tokens))
        if has_street_name(tokens[:index]) and localities.complete_city(join_words(tokens[index:]))
    ]
    end_index = find_street_end(tokens)
    if end_index is None:
        return [StreetAndCity(tokens)] + [
            split
            for split in prefix_splits[:1]
            if len(join_words(split.city)) >= _MIN_AMBIGUOUS_CITY_PREFIX_LENGTH
            and not ends_with_suffix(tokens)
        ]

    prefix_splits = [
        split for split in prefix_splits if find_street_end(split.street) == len(split.street)
    ][:1]
    if end_index == len(tokens):
        return [StreetAndCity(tokens), *prefix_splits]
    remainder = tokens[end_index:]
    if is_bare_unit(remainder) and not _is_single_letter(remainder):
        return [StreetAndCity(tokens[:end_index], unit=remainder)]
    unit = list(takewhile(lambda token: token.has_digit, remainder))
    return prefix_splits or [StreetAndCity(tokens[:end_index], remainder[len(unit) :], unit)]
