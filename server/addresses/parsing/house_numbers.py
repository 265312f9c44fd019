import re

from addresses.parsing.streets import accepts_route_number, find_street_end, has_street_name
from addresses.parsing.tokens import Token, join_words, split_segments
from addresses.parsing.units import introduces_identifier
from addresses.vocabulary import NUMBER_WORDS, PRIMARY_SUFFIXES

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
    return tokens[:index], house_number, tokens[index + len(house_number.split()) :]


def simplify_house_number(house_number: str) -> str:
    """Returns the form that the provider holds: no fraction, letter suffix, range or space."""
    # "313-317" is a range, whereas "112-10" and "91-1001" are single numbers.
    bounds = re.fullmatch(r"(\d{3,})-(\d+)", house_number)
    if bounds and 0 < int(bounds[2]) - int(bounds[1]) < _MAX_RANGE_SPAN:
        return bounds[1]
    return _NUMBER_SUFFIX_PATTERN.sub("", house_number).replace(" ", "")


def get_number_suffix(house_number: str) -> str:
    """Returns the letter of "10A" or the fraction of "720 1/2", if there is one."""
    suffix = _NUMBER_SUFFIX_PATTERN.search(house_number)
    return suffix[0].lstrip(" -") if suffix else ""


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
    return bool(tokens) and find_street_end(split_segments(tokens)[0]) is not None


def _supersedes_candidate(tokens: list[Token], index: int, later_index: int) -> bool:
    """True when the number at `index` is part of a name, as in "7 Eleven, 100 Main St"."""
    token, later_token, later_street = tokens[index], tokens[later_index], tokens[later_index + 1 :]
    end_index = index + len(_read_house_number(tokens[index:]).split())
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
    # "Pier 1 Imports" and "One Exchange Plaza" yield even to a street without a suffix.
    is_weak_candidate = not (token.starts_segment and token.has_digit)
    return _begins_street(later_street) or (
        is_weak_candidate and not later_street[0].starts_segment
    )
