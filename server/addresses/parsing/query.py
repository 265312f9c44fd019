"""Turns typed or pasted text into the addresses that it may mean."""

import re
from dataclasses import dataclass, replace

from addresses.localities import StateLocalities, get_state_localities
from addresses.normalization import abbreviate_word, expand_word, split_leading_directional
from addresses.parsing.house_numbers import simplify_house_number, split_at_house_number
from addresses.parsing.postcodes import POSTCODE_LENGTH, extract_postcode
from addresses.parsing.splitting import split_street_and_city
from addresses.parsing.streets import is_whole_street
from addresses.parsing.tokens import Token, join_words, tokenize_query
from addresses.parsing.typed_states import (
    find_address_ends,
    find_state_start,
    remove_partial_state,
    remove_text_after_state,
)
from addresses.parsing.units import begins_designator, extract_units, format_unit
from addresses.states import find_state_code
from addresses.vocabulary import DIRECTIONALS, PRIMARY_SUFFIXES, SUFFIXES


@dataclass(frozen=True)
class ParsedQuery:
    """One interpretation of a query. Address parts are upper case, and "" when absent."""

    house_number: str
    street: str
    city: str
    state_code: str
    postcode_prefix: str
    unit_number: str
    ignored_text: str
    has_whole_street: bool

    @property
    def base_house_number(self) -> str:
        return simplify_house_number(self.house_number, self.state_code)

    @property
    def has_locality(self) -> bool:
        return bool(self.city or self.postcode_prefix)


def parse_query(query: str, state_code: str) -> list[ParsedQuery]:
    """Returns interpretations, the most likely first; none without a house number and a street."""
    parts = split_at_house_number(tokenize_query(query))
    if parts is None:
        return []
    leading_tokens, house_number, tokens = parts
    localities = get_state_localities(state_code)
    _, leading_unit = extract_units(leading_tokens, has_street=False)
    tokens, unit = extract_units(tokens, has_street=True)
    tokens, postcode = extract_postcode(tokens, localities)
    tokens = remove_text_after_state(tokens, localities)
    if not tokens:
        return []
    tokens = remove_partial_state(tokens, localities)

    is_local_postcode = bool(postcode) and localities.has_postcode_prefix(postcode)
    is_ignored_postcode = len(postcode) == POSTCODE_LENGTH and not is_local_postcode
    interpretations = []
    for end_index in find_address_ends(tokens, localities):
        ignored_words = _list_other_states(tokens, end_index, localities)
        ignored_text = " ".join(
            [*ignored_words, postcode] if is_ignored_postcode else ignored_words
        )
        for split in split_street_and_city(tokens[:end_index], localities):
            interpretation = ParsedQuery(
                house_number=house_number,
                street=join_words(split.street),
                city=join_words(split.city),
                state_code=state_code,
                postcode_prefix=postcode if is_local_postcode else "",
                unit_number=format_unit(unit + split.unit or leading_unit),
                ignored_text=ignored_text,
                has_whole_street=is_whole_street(split.street),
            )
            interpretations += [interpretation, *_complete_suffix(interpretation)]
    for list_alternatives in (_add_ordinal_ending, _separate_house_letter, _remove_partial_word):
        interpretations += list_alternatives(interpretations[0])
    return list(dict.fromkeys(interpretations))


def _list_other_states(
    tokens: list[Token], end_index: int, localities: StateLocalities
) -> list[str]:
    """Returns, as typed, the words after `end_index` that name a state other than the selected."""
    words: list[str] = []
    while len(tokens) > end_index:
        start_index = find_state_start(tokens)
        tokens, state_tokens = tokens[:start_index], tokens[start_index:]
        if find_state_code(join_words(state_tokens)) != localities.state_code:
            words[:0] = [token.typed_text for token in state_tokens]
    return words


def _complete_suffix(query: ParsedQuery) -> list[ParsedQuery]:
    """Reads "Main Stre" as Main St, so that results persist while the suffix is being typed."""
    name, _, last_word = query.street.rpartition(" ")
    suffixes = {
        suffix
        for suffix in SUFFIXES
        if expand_word(suffix)[:-1].startswith(last_word)
        # "Main Str" and "Main St S" are both whole, but only the first begins a suffix.
        and (not query.has_whole_street or abbreviate_word(last_word) == suffix)
    }
    suffixes = suffixes & PRIMARY_SUFFIXES or suffixes
    if not name or query.has_locality or len(suffixes) != 1:
        return []
    return [replace(query, street=f"{name} {suffixes.pop()}")]


def _add_ordinal_ending(query: ParsedQuery) -> list[ParsedQuery]:
    """Reads "W 25 St" as W 25th St."""
    directional, remainder = split_leading_directional(query.street)
    name, *endings = remainder.split()
    if not name.isdigit() or (endings and abbreviate_word(endings[0]) not in PRIMARY_SUFFIXES):
        return []
    is_teen = name[-2:-1] == "1"
    ordinal = name + ("TH" if is_teen else {"1": "ST", "2": "ND", "3": "RD"}.get(name[-1], "TH"))
    return [replace(query, street=" ".join([directional, ordinal, *endings]).strip())]


def _separate_house_letter(query: ParsedQuery) -> list[ParsedQuery]:
    """Reads "221 B Baker St" as unit B of 221 Baker St, but keeps "B St" and "B B King Blvd"."""
    parts = re.fullmatch(r"([A-D]) ((?:[NSEW] )?(\w{3,}).*)", query.street)
    if parts is None or abbreviate_word(parts[3]) in PRIMARY_SUFFIXES:
        return []
    return [replace(query, street=parts[2], unit_number=f"{parts[1]} {query.unit_number}".strip())]


def _remove_partial_word(query: ParsedQuery) -> list[ParsedQuery]:
    """The apparent city in "Main St Sui" or "Main St Northw" may begin a unit or a directional."""
    is_partial_word = begins_designator(query.city) or any(
        expand_word(directional).startswith(query.city) for directional in DIRECTIONALS
    )
    is_known_city = get_state_localities(query.state_code).has_city(query.city)
    return [replace(query, city="")] if is_partial_word and not is_known_city else []
