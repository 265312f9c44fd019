"""Canonical forms, so that spellings of one address compare equal."""

import re
import unicodedata

from addresses.vocabulary import ABBREVIATIONS, DIRECTIONALS, FULL_WORDS


def fold_text(text: str) -> str:
    """Returns upper-case ASCII without accents, periods or apostrophes."""
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    return re.sub(r"[.']", "", ascii_text).upper()


def split_words(text: str) -> list[str]:
    return re.findall(r"[A-Z0-9/]+", fold_text(text))


def abbreviate_word(word: str) -> str:
    return ABBREVIATIONS.get(word, word)


def expand_word(word: str) -> str:
    abbreviation = abbreviate_word(word)
    return FULL_WORDS.get(abbreviation, abbreviation)


def abbreviate_words(text: str) -> list[str]:
    return [abbreviate_word(word) for word in split_words(text)]


def build_name_key(name: str) -> str:
    """Equal for "Mount Vernon" and "Mt. Vernon", and for "Lake View" and "Lakeview"."""
    return "".join(expand_word(word) for word in split_words(name))


def build_prefix_key(partial_name: str) -> str:
    """Returns a prefix of `build_name_key(name)` for a name whose last word may be unfinished."""
    *whole_words, last_word = split_words(partial_name) or [""]
    full_word = expand_word(last_word)
    # "ST" may begin "STATE" as well as "STREET", but "RD" can only be "ROAD".
    ending = last_word if full_word.startswith(last_word) else full_word
    return "".join(map(expand_word, whole_words)) + ending


def build_number_key(house_number: str) -> str:
    """Equal for "W148 N9748" and "W148N9748", and for "10-A" and "10A"."""
    return re.sub(r"[ -](?=[A-Z])", "", house_number.upper()).replace(" ", "-")


def split_leading_directional(street: str) -> tuple[str, str]:
    """Returns the abbreviated directional, or "", and the rest of `street`."""
    first_word, _, remainder = street.partition(" ")
    directional = abbreviate_word(fold_text(first_word))
    return (directional, remainder) if remainder and directional in DIRECTIONALS else ("", street)
