"""Removes units, post office boxes and rural routes, which the provider does not match."""

import re
from dataclasses import replace

from addresses.formatting import format_name
from addresses.parsing.streets import (
    ends_with_route_type,
    find_street_end,
    has_street_name,
    requires_route_number,
)
from addresses.parsing.tokens import Token, join_words
from addresses.vocabulary import DIRECTIONALS, NUMBER_WORDS, PRIMARY_SUFFIXES, ROUTE_WORDS

_UNAMBIGUOUS_DESIGNATORS = frozenset(
    {"#", "APT", "APARTMENT", "SUITE", "SUITES", "STE", "UNIT", "RM", "ROOM", "BLDG", "DEPT", "PMB"}
)
_FLOOR_DESIGNATORS = frozenset({"FL", "FLR", "FLOOR"})
# These words also occur in the names of streets, cities and businesses.
_AMBIGUOUS_DESIGNATORS = _FLOOR_DESIGNATORS | {
    *("BUILDING", "DEPARTMENT", "DOCK", "DOOR", "GATE", "HANGAR", "LEVEL", "LOT", "LT", "NO"),
    *("NUMBER", "OFC", "OFFICE", "PENTHOUSE", "PH", "SLIP", "SPACE", "SPC", "TRAILER", "TRLR"),
    *("AP", "APPT", "SUIT", "BLD", "CONDO", "MAILSTOP", "MC", "MSC", "TOWER", "WING"),
    *("APTS", "FLAT", "HNGR", "SP", "UNITS"),
}
# These words are designators only directly after a street: not in "Green Bay" or "Pier 1 Imports".
_FACILITY_DESIGNATORS = frozenset(
    {"BAY", "CABIN", "PIER", "SITE", "STALL", "STOP", "STUDIO", "TERMINAL", "WAREHOUSE"}
)
_DESIGNATORS = _UNAMBIGUOUS_DESIGNATORS | _AMBIGUOUS_DESIGNATORS | _FACILITY_DESIGNATORS
_STANDALONE_UNITS = frozenset(
    {
        *("BASEMENT", "BSMT", "DOWNSTAIRS", "FRNT", "FRONT", "LBBY", "LOBBY", "LOWER", "LOWR"),
        *("OFC", "OFFICE", "PENTHOUSE", "PH", "REAR", "UPPER", "UPPR", "UPSTAIRS"),
    }
)
_BOX_PATTERN = re.compile(
    r"(?:(?:PO|P O|POST OFFICE|LOCK) )?(?:BOX|LOCKBOX|POB|DRAWER|RR|HC) (?:# |NO )?\w*\d\S*"
)
_FLOOR_PATTERN = re.compile(
    r"(?:\d+(?:ST|ND|RD|TH)|GROUND|TOP|LOWER|UPPER) (?:FL|FLR|FLOOR|LEVEL)|MAIN (?:FLOOR|LEVEL)"
)


def introduces_identifier(token: Token) -> bool:
    """True when a number after `token` is a unit or a box, not a house number."""
    return token.word in _DESIGNATORS - _FACILITY_DESIGNATORS or token.word == "BOX"


def begins_designator(word: str) -> bool:
    designators = _UNAMBIGUOUS_DESIGNATORS | _FLOOR_DESIGNATORS
    return any(designator.startswith(word) for designator in designators)


def is_bare_unit(tokens: list[Token]) -> bool:
    """True for a unit that no designator begins, such as "4B", "106 D", "Rear" or "2 Floor"."""
    if len(tokens) > 1 and tokens[-1].word in _DESIGNATORS:
        tokens = tokens[:-1]
    return all(_is_identifier(token) or token.word in _STANDALONE_UNITS for token in tokens)


def extract_units(tokens: list[Token], *, has_street: bool) -> tuple[list[Token], list[Token]]:
    """Returns the remaining tokens and the unit's tokens. A removed unit leaves a separator."""
    remaining_tokens: list[Token] = []
    unit_tokens: list[Token] = []
    follows_unit = False
    index = 0
    while index < len(tokens):
        box_length = _measure_box(tokens[index:])
        unit_length = _measure_unit(tokens[index:])
        if has_street and _begins_route(remaining_tokens, tokens[index]):
            box_length = unit_length = 0
        if unit_length and has_street and _continues_address(remaining_tokens, tokens[index:]):
            unit_length = 0
        if unit_length and not has_street and _is_numbered_name(tokens[index], follows_unit):
            unit_length = 0
        if box_length or unit_length:
            unit_tokens += tokens[index : index + unit_length]
        elif not _is_redundant_designator(remaining_tokens, tokens[index:]):
            token = tokens[index]
            remaining_tokens.append(replace(token, starts_segment=True) if follows_unit else token)
        follows_unit = bool(box_length or unit_length)
        index += box_length or unit_length or 1
    return remaining_tokens, unit_tokens


def format_unit(tokens: list[Token]) -> str:
    words = [token.word if _is_acronym(token) else format_name(token.word) for token in tokens]
    return " ".join(words).replace("# ", "#")


def _is_numbered_name(token: Token, follows_unit: bool) -> bool:
    """Before the house number, "Studio 6" and the sign in "Store #512" start no unit."""
    is_store_number = token.word == "#" and not (token.starts_segment or follows_unit)
    return is_store_number or token.word in _FACILITY_DESIGNATORS


def _is_acronym(token: Token) -> bool:
    return len(token.word) <= 2 and token.word not in _DESIGNATORS - {"PH"}


def _is_identifier(token: Token) -> bool:
    if re.fullmatch(r"\d+(ST|ND|RD|TH)", token.word):
        return False
    return token.has_digit or bool(re.fullmatch(r"[A-Z](-[A-Z])?", token.word))


def _measure_box(tokens: list[Token]) -> int:
    box = _BOX_PATTERN.match(join_words(tokens[:5]))
    return len(box[0].split()) if box else 0


def _measure_unit(tokens: list[Token]) -> int:
    """Returns the token count of the unit at the start of `tokens`, or 0."""
    if _FLOOR_PATTERN.fullmatch(" ".join(token.abbreviation for token in tokens[:2])):
        return 2
    if len(tokens) < 2 or tokens[0].word not in _DESIGNATORS:
        return 0
    designator, identifier, *following_tokens = tokens
    # "Apt #4", "# Apt 4" and "Apt 3rd Floor".
    is_stacked = designator.word in _UNAMBIGUOUS_DESIGNATORS or identifier.word == "#"
    if is_stacked and (length := _measure_unit(tokens[1:])):
        return length + 1
    next_token = next((token for token in following_tokens[:1] if not token.starts_segment), None)

    if designator.word in _UNAMBIGUOUS_DESIGNATORS:
        is_unit = (
            identifier.has_digit
            or is_bare_unit([identifier])
            or len(identifier.word) == 2
            # "Unit ABC", but not "Unit New York" or the start of "Ste Genevieve".
            or (len(identifier.word) == 3 and designator.word != "STE" and next_token is None)
            or identifier.word in NUMBER_WORDS
        )
    else:
        is_unit = (
            (_is_identifier(identifier) or identifier.word in NUMBER_WORDS)
            and not identifier.starts_segment
            and not re.match(r"\d{5}", identifier.word)
            # "Gate 2 Rd" is a street, but "Lot 4 St Paul" is a unit and a city.
            and not (next_token and next_token.abbreviation in PRIMARY_SUFFIXES - {"ST"})
        )
    if not is_unit:
        return 0
    # "Apt 20 C" and "Ste 500 West", but not "Apt 20 N Canton", "Apt 20 O Fallon" or "Apt 4B C".
    has_letter = (
        next_token is not None
        and identifier.word.isdigit()
        and designator.word not in _FLOOR_DESIGNATORS
        and re.fullmatch(r"[A-NP-Z]", next_token.abbreviation) is not None
        and (next_token.abbreviation not in DIRECTIONALS or _ends_segment(following_tokens))
    )
    return 3 if has_letter else 2


def _ends_segment(tokens: list[Token]) -> bool:
    return len(tokens) == 1 or tokens[1].starts_segment


def _begins_route(street_tokens: list[Token], token: Token) -> bool:
    """In place of a street name, "FL 50", "RM 620" and "RR 12" are no floor, room or box."""
    return token.word in ROUTE_WORDS | {"FL"} and not has_street_name(street_tokens)


def _continues_address(street_tokens: list[Token], tokens: list[Token]) -> bool:
    """True when the apparent unit at the start of `tokens` is a street name, route or state."""
    follows_street = find_street_end(street_tokens) == len(street_tokens)
    if tokens[0].word in _FACILITY_DESIGNATORS:
        return not (follows_street or tokens[0].starts_segment)
    if tokens[0].word == "FL":
        # "Orlando FL 32" has a state and a partial ZIP, and every ZIP of Florida starts with 3.
        number = tokens[1].word
        is_partial_postcode = len(tokens) == 2 and number.startswith("3")
        return len(number) > 2 or (is_partial_postcode and not follows_street)
    if tokens[0].word not in _DESIGNATORS:
        return not has_street_name(street_tokens)
    return _is_route_number_sign(street_tokens, tokens[0])


def _is_route_number_sign(street_tokens: list[Token], token: Token) -> bool:
    return (
        token.word in {"#", "NO"}
        and requires_route_number(street_tokens)
        and ends_with_route_type(street_tokens)
    )


def _is_redundant_designator(street_tokens: list[Token], tokens: list[Token]) -> bool:
    """True for the sign in "Route # 9", and for "Apt" before its number is typed."""
    return (
        tokens[0].word == "#"
        or _is_route_number_sign(street_tokens, tokens[0])
        or (
            tokens[0].word in _UNAMBIGUOUS_DESIGNATORS
            and has_street_name(street_tokens)
            and _ends_segment(tokens)
        )
    )
