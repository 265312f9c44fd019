"""Removes the ZIP code, the country and any text after them."""

import re

from addresses.localities import StateLocalities
from addresses.parsing.cities import find_city_starts
from addresses.parsing.streets import (
    accepts_five_digit_number,
    accepts_route_number,
    ends_with_suffix,
    has_street_name,
)
from addresses.parsing.tokens import Token, join_words
from addresses.parsing.typed_states import find_state_start
from addresses.states import find_state_code

POSTCODE_LENGTH = 5

_POSTCODE_PATTERN = re.compile(r"\d{5}(?:-?\d{1,4})?")
_COUNTRY_PATTERN = re.compile(r"(?: (?:UNITED STATES(?: OF AMERICA)?|U ?S(?: ?A)?))+$")


def extract_postcode(tokens: list[Token], localities: StateLocalities) -> tuple[list[Token], str]:
    """Returns the remaining tokens, and up to 5 digits of the ZIP code."""
    indexes = [index for index in range(1, len(tokens)) if _is_postcode(tokens, index, localities)]
    if indexes:
        index = next((index for index in indexes if find_state_start(tokens[:index])), indexes[-1])
        remaining_tokens = _remove_country(tokens[:index])
        following_text = join_words(tokens[index + 1 :])
        if localities.has_city(following_text) or find_state_code(following_text):
            remaining_tokens += tokens[index + 1 :]
        return remaining_tokens, tokens[index].word[:POSTCODE_LENGTH]
    tokens = _remove_country(tokens)
    if len(tokens) > 1 and _is_partial_postcode(tokens[:-1], tokens[-1].word, localities):
        return tokens[:-1], tokens[-1].word
    return tokens, ""


def _remove_country(tokens: list[Token]) -> list[Token]:
    country = _COUNTRY_PATTERN.search(join_words(tokens))
    remaining_tokens = tokens[: -len(country[0].split())] if country else tokens
    return remaining_tokens if has_street_name(remaining_tokens) else tokens


def _is_postcode(tokens: list[Token], index: int, localities: StateLocalities) -> bool:
    token, preceding_tokens = tokens[index], tokens[:index]
    if not _POSTCODE_PATTERN.fullmatch(token.word) or not has_street_name(preceding_tokens):
        return False
    return (
        token.starts_segment
        or localities.has_postcode_prefix(token.word[:POSTCODE_LENGTH])
        or not accepts_five_digit_number(preceding_tokens)
    )


def _is_partial_postcode(tokens: list[Token], digits: str, localities: StateLocalities) -> bool:
    """Distinguishes the `digits` after `tokens` from a route number and from a unit."""
    if not re.fullmatch(r"\d{1,4}", digits) or not has_street_name(tokens):
        return False
    if accepts_route_number(tokens):
        return False
    if find_city_starts(tokens, localities):
        return True
    if find_state_start(tokens) is not None:
        return not ends_with_suffix(tokens) or bool(find_city_starts(tokens[:-1], localities))
    return len(digits) > 2 and localities.has_postcode_prefix(digits)
