import re

from addresses.normalization import split_words

STATE_NAMES = {
    "AL": "Alabama",
    "AK": "Alaska",
    "AZ": "Arizona",
    "AR": "Arkansas",
    "CA": "California",
    "CO": "Colorado",
    "CT": "Connecticut",
    "DE": "Delaware",
    "DC": "District of Columbia",
    "FL": "Florida",
    "GA": "Georgia",
    "HI": "Hawaii",
    "ID": "Idaho",
    "IL": "Illinois",
    "IN": "Indiana",
    "IA": "Iowa",
    "KS": "Kansas",
    "KY": "Kentucky",
    "LA": "Louisiana",
    "ME": "Maine",
    "MD": "Maryland",
    "MA": "Massachusetts",
    "MI": "Michigan",
    "MN": "Minnesota",
    "MS": "Mississippi",
    "MO": "Missouri",
    "MT": "Montana",
    "NE": "Nebraska",
    "NV": "Nevada",
    "NH": "New Hampshire",
    "NJ": "New Jersey",
    "NM": "New Mexico",
    "NY": "New York",
    "NC": "North Carolina",
    "ND": "North Dakota",
    "OH": "Ohio",
    "OK": "Oklahoma",
    "OR": "Oregon",
    "PA": "Pennsylvania",
    "RI": "Rhode Island",
    "SC": "South Carolina",
    "SD": "South Dakota",
    "TN": "Tennessee",
    "TX": "Texas",
    "UT": "Utah",
    "VT": "Vermont",
    "VA": "Virginia",
    "WA": "Washington",
    "WV": "West Virginia",
    "WI": "Wisconsin",
    "WY": "Wyoming",
}

_TRADITIONAL_SPELLINGS = {
    "Ala": "AL",
    "Ariz": "AZ",
    "Ark": "AR",
    "Calif": "CA",
    "Colo": "CO",
    "Conn": "CT",
    "Fla": "FL",
    "Ill": "IL",
    "Ind": "IN",
    "Kans": "KS",
    "Mass": "MA",
    "Mich": "MI",
    "Minn": "MN",
    "Miss": "MS",
    "Neb": "NE",
    "Nebr": "NE",
    "Nev": "NV",
    "Okla": "OK",
    "Ore": "OR",
    "Penn": "PA",
    "Tenn": "TN",
    "Tex": "TX",
    "Wash": "WA",
    "Washington State": "WA",
    "New York State": "NY",
    "Wis": "WI",
    "Wisc": "WI",
    "W Va": "WV",
    "Wva": "WV",
    "Wyo": "WY",
}

# Puerto Rico cannot be selected, but it is typed like a state.
_NAMES_BY_CODE = STATE_NAMES | {"PR": "Puerto Rico"}

_CODES_BY_WORDS = {
    tuple(split_words(spelling)): code
    for code, name in _NAMES_BY_CODE.items()
    for spelling in (code, name, re.sub(r"^(N|S|W)(?:orth|outh|est) ", r"\1 ", name))
} | {tuple(split_words(spelling)): code for spelling, code in _TRADITIONAL_SPELLINGS.items()}
MAX_STATE_WORD_COUNT = max(map(len, _CODES_BY_WORDS))


def find_state_code(text: str) -> str | None:
    """Accepts a code, a name or a traditional abbreviation, in any case."""
    return _CODES_BY_WORDS.get(tuple(split_words(text)))
