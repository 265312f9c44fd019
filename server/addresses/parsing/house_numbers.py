import re

from addresses.parsing.streets import (
    accepts_route_number,
    ends_with_suffix,
    find_street_end,
    has_street_name,
    is_whole_street,
)
from addresses.parsing.tokens import Token, join_words, split_segments
from addresses.parsing.units import introduces_identifier
from addresses.vocabulary import NUMBER_WORDS, PRIMARY_SUFFIXES, SUFFIXLESS_STREET_WORDS

# Queens, Fair Lawn and much of Hawaii have hyphenated house numbers.
_STATES_WITH_HYPHENATED_NUMBERS = frozenset({"HI", "NJ", "NY"})
_MAX_RANGE_SPAN = 100
_NUMBER_SUFFIX_PATTERN = re.compile(r"(?:[ -]\d/\d|-?[A-Z])$")

HOUSE_NUMBER_PATTERN = re.compile(
    r"""
    (?: \d+[ -]\d/\d                          # 720 1/2
      | [NSEW]\d+ (?:[ -]?[NSEW]\d+)?         # N1000, W148 N9748
      | \d+ (?:[NSEW-]\d+)? (?:-?[A-Z])?      # 100, 10A, 112-10, 28W123
    ) (?!\S)
    """,
    re.VERBOSE,
)


def split_at_house_number(tokens: list[Token]) -> tuple[list[Token], str, list[Token]] | None:
    """Returns the tokens before the house number, the number, and the tokens after it."""
    indexes = [index for index in range(len(tokens)) if _is_candidate(tokens, index)]
    if not indexes:
        return None
    index = indexes[0]
    for later_index in indexes[1:]:
        if _supersedes_candidate(tokens, index, later_index):
            index = later_index
    house_number = _read_house_number(tokens[index:])
    return tokens[:index], house_number, tokens[_find_number_end(tokens, index) :]


def simplify_house_number(house_number: str, state_code: str) -> str:
    """Returns the form that the provider holds: no fraction, letter suffix, range or space."""
    bounds = re.fullmatch(r"(\d+)-(\d+)", house_number)
    if bounds and _is_range(bounds[1], bounds[2], state_code):
        return bounds[1]
    return _NUMBER_SUFFIX_PATTERN.sub("", house_number).replace(" ", "")


def get_number_suffix(house_number: str) -> str:
    """Returns the letter of "10A" or the fraction of "720 1/2", if there is one."""
    suffix = _NUMBER_SUFFIX_PATTERN.search(house_number)
    return suffix[0].lstrip(" -") if suffix else ""


def _is_range(first_number: str, last_number: str, state_code: str) -> bool:
    if state_code not in _STATES_WITH_HYPHENATED_NUMBERS:
        return True
    # "313-317" is a range, whereas "37-42", "112-10" and "91-1001" are single numbers.
    return len(first_number) > 2 and 0 < int(last_number) - int(first_number) < _MAX_RANGE_SPAN


def _find_number_end(tokens: list[Token], index: int) -> int:
    return index + len(_read_house_number(tokens[index:]).split())


def _read_house_number(tokens: list[Token]) -> str:
    if number := HOUSE_NUMBER_PATTERN.match(join_words(tokens[:2])):
        return re.sub(r"^0+(?=\d)", "", number[0])
    return NUMBER_WORDS.get(tokens[0].word, "") if tokens[0].starts_segment else ""


def _is_candidate(tokens: list[Token], index: int) -> bool:
    if not _read_house_number(tokens[index:]):
        return False
    if tokens[index].starts_segment:
        return True
    ends_segment = index + 1 == len(tokens) or tokens[index + 1].starts_segment
    if ends_segment:
        return False
    # "Federal Building 200 Main St" has a house number, and "Building 2 100 Main St" a later one.
    return not introduces_identifier(tokens[index - 1]) or (
        not _read_house_number(tokens[index + 1 :]) and _begins_street(tokens[index + 1 :])
    )


def _begins_street(tokens: list[Token]) -> bool:
    segment = split_segments(tokens)[0] if tokens else []
    return find_street_end(segment) is not None or any(
        token.word in SUFFIXLESS_STREET_WORDS for token in segment[:3]
    )


def _supersedes_candidate(tokens: list[Token], index: int, later_index: int) -> bool:
    """True when the number at `index` is part of a name, as in "7 Eleven, 100 Main St"."""
    token, later_token = tokens[index], tokens[later_index]
    end_index = _find_number_end(tokens, index)
    later_street = tokens[_find_number_end(tokens, later_index) :]
    if later_index < end_index or not later_street or later_street[0].word == "MILE":
        return False
    between_tokens = tokens[end_index:later_index]
    if not between_tokens:
        if not _begins_street(later_street):
            return False
        if has_street_name(later_street[:1]):
            # "Motel 6 100 Main St", but not "100 29 Palms Hwy".
            return not token.starts_segment or len(later_token.word) > min(2, len(token.word))
        # "43215 90 W Broad St", but not "20713 2700 N Ave".
        return later_street[1].abbreviation not in PRIMARY_SUFFIXES
    if (
        not has_street_name(between_tokens)
        or find_street_end(between_tokens) is not None
        or accepts_route_number(between_tokens)
        or (between_tokens[-1].word == "I" and not has_street_name(between_tokens[:-1]))
    ):
        return False
    if not later_token.starts_segment:
        return _begins_street(later_street) and not introduces_identifier(between_tokens[-1])
    if _begins_street(later_street):
        return True
    # "Pier 1 Imports" and "One Exchange Plaza" yield to any street, and "84 Lumber" to "Fox Run".
    is_weak_candidate = not (token.starts_segment and token.has_digit)
    has_suffix = ends_with_suffix(split_segments(later_street)[0])
    return not later_street[0].starts_segment and (
        is_weak_candidate or (has_suffix and not is_whole_street(between_tokens))
    )
