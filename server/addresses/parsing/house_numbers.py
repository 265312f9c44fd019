import re

from addresses.parsing.streets import accepts_route_number, find_street_end, has_street_name
from addresses.parsing.tokens import Token, join_words, split_segments
from addresses.parsing.units import introduces_identifier

_NUMBER_WORDS = {
    word: str(index + 1)
    for index, word in enumerate(
        ["ONE", "TWO", "THREE", "FOUR", "FIVE", "SIX", "SEVEN", "EIGHT", "NINE", "TEN"]
    )
}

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
    """Returns the form that the provider's ranges hold: no fraction, letter suffix or space."""
    return re.sub(r"[ -]\d/\d$|-?[A-Z]$| ", "", house_number)


def _read_house_number(tokens: list[Token]) -> str:
    if number := HOUSE_NUMBER_PATTERN.match(join_words(tokens[:2])):
        return re.sub(r"^0+(?=\d)", "", number[0])
    return _NUMBER_WORDS.get(tokens[0].word, "") if tokens[0].starts_segment else ""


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
    number_length = len(_read_house_number(tokens[index:]).split())
    later_token = tokens[later_index]
    if later_index < index + number_length or not _begins_street(tokens[later_index + 1 :]):
        return False
    if between_tokens := tokens[index + number_length : later_index]:
        return (
            has_street_name(between_tokens)
            and find_street_end(between_tokens) is None
            and not accepts_route_number(between_tokens)
            and (later_token.starts_segment or not introduces_identifier(between_tokens[-1]))
        )
    # Adjacent numbers: "Motel 6 100 Main St", but not "100 12 Mile Rd" or "20713 2700 N Ave".
    return has_street_name(tokens[later_index + 1 : later_index + 2]) and (
        len(later_token.word) > min(2, len(tokens[index].word))
    )
