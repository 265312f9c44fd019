"""Decides whether trailing words such as "Ct", "NE" or "Delaware" are a state."""

from enum import Enum, auto

from addresses.localities import StateLocalities
from addresses.parsing.cities import find_city_starts, find_partial_city_start
from addresses.parsing.streets import (
    find_street_end,
    has_street_name,
    is_whole_street,
)
from addresses.parsing.tokens import Token, join_words, split_segments
from addresses.states import MAX_STATE_WORD_COUNT, STATE_NAMES, find_state_code

_CODES_THAT_END_STREETS = frozenset({"CT", "NE"})


class _Likelihood(Enum):
    CERTAIN = auto()
    LIKELY = auto()
    UNLIKELY = auto()
    IMPOSSIBLE = auto()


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


def remove_text_after_state(tokens: list[Token], localities: StateLocalities) -> list[Token]:
    """Removes the instruction in "100 Main St Columbus OH leave at door"."""
    if find_state_start(tokens) or find_city_starts(tokens, localities):
        return tokens
    for index in range(2, len(tokens) - 1):
        token, preceding_tokens = tokens[index], tokens[:index]
        is_state_code = token.word == localities.state_code or (
            token.typed_text in STATE_NAMES.keys() - _CODES_THAT_END_STREETS
        )
        if (
            is_state_code
            and _has_text_after_street(preceding_tokens)
            and (tokens[index + 1].starts_segment or find_city_starts(preceding_tokens, localities))
        ):
            return tokens[: index + 1]
    return tokens


def remove_partial_state(tokens: list[Token], localities: StateLocalities) -> list[Token]:
    """Removes the start of the selected state's name after a city: "Miss" is not Mississippi."""
    if find_city_starts(tokens, localities) or tokens[-1].typed_text in STATE_NAMES:
        return tokens
    state_name = STATE_NAMES[localities.state_code].upper()
    for index in range(max(1, len(tokens) - MAX_STATE_WORD_COUNT), len(tokens)):
        if not state_name.startswith(join_words(tokens[index:])):
            continue
        for city_index in find_city_starts(tokens[:index], localities):
            # In Colorado, "Commerce C" may also begin a longer city.
            begins_city = localities.has_postal_city_prefix(join_words(tokens[city_index:]))
            has_separator = tokens[city_index].starts_segment
            if (has_separator or is_whole_street(tokens[:city_index])) and not begins_city:
                return tokens[:index]
    return tokens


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
    state_text = join_words(state_tokens)
    return bool(find_city_starts(tokens, localities)) or (
        state_text in STATE_NAMES and not localities.has_city(state_text)
    )


def _rank_state_boundaries(tokens: list[Token], localities: StateLocalities) -> list[int]:
    state_index = find_state_start(tokens)
    if state_index is None:
        return [len(tokens)]
    return {
        _Likelihood.CERTAIN: [state_index],
        _Likelihood.LIKELY: [state_index, len(tokens)],
        _Likelihood.UNLIKELY: [len(tokens), state_index],
        _Likelihood.IMPOSSIBLE: [len(tokens)],
    }[_estimate_state_likelihood(tokens, state_index, localities)]


def _estimate_state_likelihood(
    tokens: list[Token], state_index: int, localities: StateLocalities
) -> _Likelihood:
    preceding_tokens, first_token = tokens[:state_index], tokens[state_index]
    state_text = join_words(tokens[state_index:])
    is_selected_state = find_state_code(state_text) == localities.state_code
    follows_known_city = bool(find_city_starts(preceding_tokens, localities))

    # "Delaware" is a city of Ohio, unless another city precedes it.
    is_city = localities.has_postal_city(state_text) and not follows_known_city
    if is_city or _continues_city(tokens, state_index, localities):
        return _Likelihood.UNLIKELY
    if _has_text_after_street(preceding_tokens):
        return _Likelihood.CERTAIN

    follows_street = first_token.starts_segment or is_whole_street(preceding_tokens)
    if state_text in _CODES_THAT_END_STREETS:
        if is_selected_state and (follows_known_city or follows_street):
            return _Likelihood.LIKELY
        if state_text == "CT" and first_token.starts_segment:
            return _Likelihood.LIKELY
        is_plausible = follows_street or follows_known_city
        return _Likelihood.UNLIKELY if is_plausible else _Likelihood.IMPOSSIBLE
    if follows_known_city:
        return _Likelihood.CERTAIN
    # "George Washington" may be a street without its suffix.
    if state_text not in STATE_NAMES and not follows_street:
        return _Likelihood.LIKELY if is_selected_state else _Likelihood.UNLIKELY
    if is_selected_state or first_token.typed_text in STATE_NAMES:
        return _Likelihood.CERTAIN
    # "Co" may be the start of Columbus, and "Kansas" of Kansas City.
    is_city_prefix = localities.has_postal_city_prefix(state_text)
    return _Likelihood.UNLIKELY if is_city_prefix else _Likelihood.CERTAIN


def _continues_city(tokens: list[Token], state_index: int, localities: StateLocalities) -> bool:
    """True for "Port Washington" and the unfinished "Overland Pa", but not for "Overland PA"."""
    state_text = join_words(tokens[state_index:])
    indexes = [] if state_text in STATE_NAMES else find_city_starts(tokens, localities)
    may_be_unfinished = (
        state_text != localities.state_code and tokens[state_index].typed_text not in STATE_NAMES
    )
    if may_be_unfinished and (partial_index := find_partial_city_start(tokens, localities)):
        indexes.append(partial_index)
    return any(index < state_index for index in indexes)


def _has_text_after_street(tokens: list[Token]) -> bool:
    return len(split_segments(tokens)) > 1 or (find_street_end(tokens) or len(tokens)) < len(tokens)
