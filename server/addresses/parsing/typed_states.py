"""Decides whether trailing words such as "Ct", "NE" or "Delaware" are a state."""

from addresses.localities import StateLocalities
from addresses.parsing.cities import find_city_starts
from addresses.parsing.streets import (
    find_street_end,
    has_street_name,
    is_whole_street,
    requires_route_number,
)
from addresses.parsing.tokens import Token, join_words, split_segments
from addresses.states import MAX_STATE_WORD_COUNT, STATE_NAMES, find_state_code

_CODES_THAT_END_STREETS = frozenset({"CT", "NE"})


def find_state_start(tokens: list[Token]) -> int | None:
    """Returns the index of the longest trailing state that leaves a street name."""
    for index in range(max(1, len(tokens) - MAX_STATE_WORD_COUNT), len(tokens)):
        if (
            find_state_code(join_words(tokens[index:]))
            and len(split_segments(tokens[index:])) == 1
            and has_street_name(tokens[:index])
        ):
            return index
    return None


def find_address_ends(tokens: list[Token], localities: StateLocalities) -> list[int]:
    """Returns the indexes at which the street and city may end, the most likely first."""
    end_indexes = _rank_state_boundaries(tokens, localities)
    first_index = end_indexes[0]
    if first_index < len(tokens):
        # A second state, as in "Columbus OH TX", is removed only when it is unambiguous.
        match _rank_state_boundaries(tokens[:first_index], localities):
            case [index] if index < first_index and _is_repeated_state(
                tokens[:index], tokens[index:first_index], localities
            ):
                return [index]
    return end_indexes


def _is_repeated_state(
    tokens: list[Token], state_tokens: list[Token], localities: StateLocalities
) -> bool:
    """A name with no city before it is the city itself: "100 Main St, Delaware, OH"."""
    return join_words(state_tokens) in STATE_NAMES or bool(find_city_starts(tokens, localities))


def _rank_state_boundaries(tokens: list[Token], localities: StateLocalities) -> list[int]:
    kept_index = len(tokens)
    removed_index = find_state_start(tokens)
    if removed_index is None:
        return [kept_index]
    preceding_tokens, state_tokens = tokens[:removed_index], tokens[removed_index:]
    state_text = join_words(state_tokens)
    is_selected_state = find_state_code(state_text) == localities.state_code
    is_separated = state_tokens[0].starts_segment
    follows_known_city = bool(find_city_starts(preceding_tokens, localities))

    # "Port Washington" is a city. "Delaware" is one too, unless another city precedes it.
    for city_index in find_city_starts(tokens, localities):
        is_postal_city = localities.has_postal_city(join_words(tokens[city_index:]))
        if is_postal_city and (city_index < removed_index or not follows_known_city):
            return [kept_index, removed_index]

    if state_text in _CODES_THAT_END_STREETS:
        if _has_text_after_street(preceding_tokens):
            return [removed_index]
        is_state = is_selected_state and (follows_known_city or is_separated)
        is_state |= state_text == "CT" and is_separated
        return [removed_index, kept_index] if is_state else [kept_index, removed_index]

    if follows_known_city or _has_text_after_street(preceding_tokens):
        return [removed_index]
    if state_text not in STATE_NAMES and not (is_separated or is_whole_street(preceding_tokens)):
        return [removed_index, kept_index] if is_selected_state else [kept_index, removed_index]
    # "Co" may begin Columbus, "Wa" may begin Way, and "County Rd MN" is a street.
    if is_selected_state or state_tokens[0].typed_text.isupper():
        is_unambiguous = not requires_route_number(preceding_tokens)
        return [removed_index] if is_unambiguous else [kept_index, removed_index]
    if localities.complete_city(state_text):
        return [kept_index, removed_index]
    return [removed_index]


def _has_text_after_street(tokens: list[Token]) -> bool:
    return len(split_segments(tokens)) > 1 or (find_street_end(tokens) or len(tokens)) < len(tokens)
