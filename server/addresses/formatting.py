"""Converts the provider's upper-case text to display case."""

import re

from addresses.states import STATE_NAMES
from addresses.vocabulary import DIRECTIONALS, FULL_WORDS

UPPER_CASE_WORDS = DIRECTIONALS | {"US", "AFB", "FDR", "JFK", "LBJ", "MLK", "II", "III"}
LOWER_CASE_WORDS = frozenset({"OF", "THE", "AND", "AT", "ON", "IN", "BY", "DE", "DEL", "DU"})
# In "Co Hwy 5", the word abbreviates County.
ROUTE_ACRONYMS = (STATE_NAMES.keys() - {"CO"}) | {"CR", "FM", "IH", "RM", "RR", "SH", "SR", "TR"}


def format_name(name: str) -> str:
    """Formats a street or a city: "E MCKINLEY AVE NW" becomes "E McKinley Ave NW"."""
    words = re.sub(r"\bMC ", "MC", name.upper()).split()
    formatted_name = " ".join(
        word.lower()
        if word in LOWER_CASE_WORDS and 0 < index < len(words) - 1
        else re.sub(r"[\w']+", lambda part: _format_word(part[0]), word)
        for index, word in enumerate(words)
    )
    return re.sub(r"\b\w\w(?=(?: Hwy| Rte| Rd)?[ -]\d)", _format_route_prefix, formatted_name)


def format_city(city: str) -> str:
    """The provider abbreviates some cities: "SHAKER HTS" becomes "Shaker Heights"."""
    name, _, last_word = city.upper().rpartition(" ")
    return format_name(f"{name} {FULL_WORDS.get(last_word, last_word)}" if name else city)


def format_address_line(house_number: str, street: str) -> str:
    return f"{house_number.upper()} {format_name(street)}"


def _format_route_prefix(prefix: re.Match[str]) -> str:
    """Keeps the capitals of "LA Hwy 1", which "La Salle St" does not have."""
    return prefix[0].upper() if prefix[0].upper() in ROUTE_ACRONYMS else prefix[0]


def _format_word(word: str) -> str:
    if re.fullmatch(r"\d+(ST|ND|RD|TH)", word):
        return word.lower()
    # A digit or a doubled letter marks a route: "A1A", "County Rd MM".
    if word in UPPER_CASE_WORDS or re.search(r"\d|^(.)\1$", word):
        return word
    if prefixed_name := re.fullmatch(r"(MC|[ODL]')(.{2,})", word):
        return prefixed_name[1].capitalize() + prefixed_name[2].capitalize()
    return word.capitalize()
