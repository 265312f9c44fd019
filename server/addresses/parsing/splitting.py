"""Finds the boundary between the street and the city, with or without commas."""

from dataclasses import dataclass, field, replace
from itertools import takewhile

from addresses.localities import StateLocalities
from addresses.parsing.cities import find_city_starts, find_partial_city_start
from addresses.parsing.streets import (
    ends_with_suffix,
    find_street_end,
    find_street_ends,
    has_street_name,
    is_whole_street,
)
from addresses.parsing.tokens import Token, join_words, split_segments
from addresses.parsing.units import is_bare_unit
from addresses.vocabulary import DIRECTIONALS, PRIMARY_SUFFIXES

_QUADRANTS = frozenset({"NE", "NW", "SE", "SW"})
_MIN_AMBIGUOUS_CITY_PREFIX_LENGTH = 3
# One more word beside a known city may name an unlisted one, such as "North Hamilton".
_MIN_REMARK_WORD_COUNT = 2


@dataclass(frozen=True)
class StreetAndCity:
    street: list[Token]
    city: list[Token] = field(default_factory=list)
    unit: list[Token] = field(default_factory=list)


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
        splits = _split_with_unknown_city(street, names[-1], localities)
    return [replace(split, unit=split.unit + unit) for split in splits]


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


def _split_with_unknown_city(
    street: list[Token], segment: list[Token], localities: StateLocalities
) -> list[StreetAndCity]:
    """`segment` is an unlisted or partial city, or a known city beside other text."""
    splits = _split_after_street(street, segment)
    city_starts = find_city_starts(segment, localities)
    if not city_starts:
        # A known city may precede a partial state or a remark: "Columbus Ohi".
        known_splits = [
            replace(splits[0], city=segment[:length])
            for length in reversed(range(1, len(segment)))
            if localities.has_city(join_words(segment[:length]))
        ]
        has_remark = (
            bool(known_splits)
            and len(segment) - len(known_splits[0].city) >= _MIN_REMARK_WORD_COUNT
            and not localities.complete_city(join_words(segment))
        )
        return known_splits if has_remark else splits + known_splits
    known_splits = _split_after_street(street, segment[city_starts[0] :])
    leading_tokens = segment[: city_starts[0]]
    if is_bare_unit(leading_tokens):
        return [replace(split, unit=split.unit + leading_tokens) for split in known_splits]
    has_remark = len(leading_tokens) >= _MIN_REMARK_WORD_COUNT
    return known_splits if has_remark else [splits[0], *known_splits]


def _split_after_street(tokens: list[Token], city: list[Token]) -> list[StreetAndCity]:
    """Text between the street and `city` is a unit, a building's name or more of the street."""
    if city and tokens[-1].word in {"IN", "THE"} and has_street_name(tokens[:-1]):
        return _split_after_street(tokens[:-1], city)
    whole_split = StreetAndCity(tokens, city)
    end_indexes = find_street_ends(tokens)
    unit_index = end_indexes[-1] if end_indexes else _find_unit_start(tokens)
    unit = tokens[unit_index:]
    if not unit or not is_bare_unit(unit):
        return [whole_split, *(StreetAndCity(tokens[:index], city) for index in end_indexes[::-1])]
    unit_split = StreetAndCity(tokens[:unit_index], city, unit)
    may_be_route = not end_indexes or tokens[unit_index - 1].abbreviation == "RD"
    return [unit_split, whole_split] if may_be_route else [unit_split]


def _find_unit_start(tokens: list[Token]) -> int:
    """Returns the index of the unit in "N Wabash 608". A letter belongs to a route: "M 59"."""
    for index in range(1, len(tokens)):
        if (
            is_bare_unit(tokens[index:])
            and not any(_is_single_letter([token]) for token in tokens[index - 1 : index + 1])
            and has_street_name(tokens[:index])
        ):
            return index
    return len(tokens)


def _split_segment(tokens: list[Token], localities: StateLocalities) -> list[StreetAndCity]:
    city_index = find_partial_city_start(tokens, localities)
    city_starts = find_city_starts(tokens, localities)
    # York in "Main St New York" and Anton in "Main St San Anton" do not follow the street.
    adjacent_starts = [
        index for index in city_starts if find_street_end(tokens[:index]) in {index, None}
    ]
    if adjacent_starts or (city_starts and not city_index):
        splits = [
            split
            for index in adjacent_starts or city_starts
            for split in _split_after_street(tokens[:index], tokens[index:])
        ]
        # Without a suffix, the apparent city may be the end of the name: "Martin Luther King".
        return splits if is_whole_street(splits[0].street) else [*splits, StreetAndCity(tokens)]

    partial_splits = [StreetAndCity(tokens[:city_index], tokens[city_index:])] if city_index else []
    end_index = find_street_end(tokens) or len(tokens)
    street, remainder = tokens[:end_index], tokens[end_index:]
    if is_bare_unit(remainder) and not _is_single_letter(remainder):
        return _split_after_street(tokens, []) + [
            split
            for split in partial_splits
            if ends_with_suffix(split.street)
            or len(join_words(split.city)) >= _MIN_AMBIGUOUS_CITY_PREFIX_LENGTH
        ]
    if partial_splits:
        return partial_splits
    unit = list(takewhile(lambda token: token.has_digit, remainder))
    splits = _split_with_unknown_city(street, remainder[len(unit) :], localities)
    return [replace(split, unit=unit + split.unit) for split in splits]
