import re
import unicodedata
from dataclasses import dataclass

from addresses.normalization import abbreviate_word, fold_text

# Bounds the work of the rules that compare each position with every other.
MAX_TOKEN_COUNT = 40

_TOKEN_PATTERN = re.compile(
    r"""
      (?P<separator> [,;:|()\[\]\r\n\t] | (?<=\s)[-/]+(?=\s) )
    | (?:[A-Z]\.)+[A-Z]\b                                   # N.W., P.O.
    | \#
    | [A-Z0-9]+ (?: ['-][A-Z0-9]+ | (?<=\d)/\d+ )*          # O'Neil, 112-10, 1/2
    """,
    re.ASCII | re.IGNORECASE | re.VERBOSE,
)

_PHONE_NUMBER_PATTERN = (
    r"(?:\b(?:CALL|CELL|FAX|PH|PHONE|TEL)\W*)?"
    r"(?<![\w-])(?:\+?1[ .-]?)?(?:\(?\d{3}[) .-]+\d{3}[ .-]|\d{6}[.-]?)\d{4}"
    r"(?: ?(?:X|EXT\.?) ?\d+)?\b"
)
_ENTRY_CODE_PATTERN = (
    r"\b(?:(?:ACCESS|ALARM|BUZZER|DOOR|ENTRY|GATE|KEY|PASS) ?)?"
    r"(?:BUZZER|CALL ?BOX|CODE|COMBO|KEYPAD|PIN)(?: IS)?[ :#*]*\d+"
)

_REWRITE_RULES = [
    (re.compile(pattern, re.ASCII | re.IGNORECASE), replacement)
    for pattern, replacement in [
        (r"[\u0300-\u036f\u00ad\u02bb\u200b-\u200f]", ""),  # Accents and invisible characters
        (r"[\u2010-\u2015\u2212]", "-"),
        (r"[\u2018\u2019`]", "'"),
        (r"[\u00b7\u2022\u2028\u2029]", ","),
        (r"\u2044", "/"),
        (r"https?://\S+|\S+@\S+\.\S+", ","),
        (_PHONE_NUMBER_PATTERN, ","),
        # The labels of a form. Elsewhere, "City" ends a name.
        (r"\b(?:CITY:(?=[^:]+\b(?:STATE|ZIP))|STATE:|(?:ZIP|POSTAL)(?: ?CODE)?(?=\W+\d))", ","),
        # An entry code must reach neither the provider nor the unit.
        (_ENTRY_CODE_PATTERN, ","),
        (r"\b\d+\.\d{4,}\b", ","),  # Coordinates
        (r"\b\d+\.\d (?:MI\b|MILES|STARS|\([\d,]+\))", ","),  # A listing's distance or rating
        (r"\b\d\d?(?::\d\d ?)?[AP]M\b", ","),  # A time of day
        (r"^\W*\d{1,3}[.)] +(?=\d+ )", ""),  # The index of a list item
        (r"\b(?:C/O|ATTN)\b", ","),
        (r"(?<=\d)\.5\b", " 1/2"),
        (r"\b0+(?=[1-9]\d*(?:ST|ND|RD|TH)\b)", ""),  # 05th
        (r"(?<=\d) (?=TH\b)", ""),  # 5 th
        (r"(?<=[123]) (?=(?:ST|ND|RD) AVE(?:NUE)?\b|(?:ND|RD) ST(?:REET)?\b)", ""),  # 42 nd St
        (r",(?= *JR\b)", " "),  # Martin Luther King, Jr. Blvd
        (r"(?<=[A-Z]) & (?=[A-Z])", " and "),
        (r"(?<=[A-Z]{2})-(?=[A-Z]{2})", " "),  # Wilkes-Barre, which USPS spells with a space
        (r"(?<=[A-Z]{2})-?(?=\d{5}\b)", " "),  # OH43215
        # A line break that was lost in copying: Main StreetColumbus
        (r"\b(AVE|AVENUE|BLVD|DR|DRIVE|RD|ROAD|ST|STREET)(?-i:(?<=[a-z])(?=[A-Z][a-z]))", r"\1 "),
        (r"\b(APT|STE|SUITE|UNIT|BLDG|RM|FL|LOT|LT)(?:-|(?=\d))", r"\1 "),  # Apt4, Ste-B
        (r"\b(SR|SH|CR|FM|RR|US|IH|HWY|RTE?)(?=\d)", r"\1 "),  # SR45
        (r"\b([NS]?[EW]|[NS])(?=\d+(?:ST|ND|RD|TH)\b)", r"\1 "),  # W25th
        (r"\b(\d+)(?=[A-Z]{3})", r"\1 "),  # 100Main
        # 100E Main, but not 100E N Main or 4E 100 Main
        (r"^(\d+)([NS]?[EW]|[NS])\.?(?= (?![NSEW]\b|\d+\b)\w)", r"\1 \2"),
        (r"\b(\d+) ?([NSEW])\.? (\d+) ?([NSEW])\b", r"\1 \2 \3 \4"),  # 48S 400E
    ]
]


@dataclass(frozen=True)
class Token:
    typed_text: str
    word: str
    abbreviation: str
    starts_segment: bool

    @property
    def has_digit(self) -> bool:
        return any(character.isdigit() for character in self.word)


def tokenize_query(query: str) -> list[Token]:
    """A segment is the text between separators, such as commas and line breaks."""
    # Without the space, the compatibility form of 720½ would be 7201/2.
    text = unicodedata.normalize("NFKD", re.sub(r"[¼½¾]", r" \g<0>", query))
    for pattern, replacement in _REWRITE_RULES:
        text = pattern.sub(replacement, text)

    tokens = []
    starts_segment = True
    for match in _TOKEN_PATTERN.finditer(text):
        if not match["separator"]:
            word = fold_text(match[0])
            tokens.append(Token(match[0], word, abbreviate_word(word), starts_segment))
        starts_segment = bool(match["separator"])
    return tokens[:MAX_TOKEN_COUNT]


def join_words(tokens: list[Token]) -> str:
    return " ".join(token.word for token in tokens)


def split_segments(tokens: list[Token]) -> list[list[Token]]:
    segments: list[list[Token]] = []
    for token in tokens:
        if token.starts_segment or not segments:
            segments.append([])
        segments[-1].append(token)
    return segments
