from collections.abc import Iterable
from dataclasses import dataclass

from addresses.normalization import build_name_key, build_number_key


@dataclass(frozen=True, order=True)
class AddressMatch:
    """One provider match. Its text may be in any case."""

    house_number: str
    street: str
    city: str
    state_code: str
    postcode: str
    lat: float
    lon: float
    segment_id: str = ""
    segment_side: str = ""

    @property
    def normalized_key(self) -> str:
        """Excludes the city, because the provider echoes whichever city alias was typed."""
        number_key = build_number_key(self.house_number)
        return f"{self.state_code}:{self.postcode}:{number_key}:{build_name_key(self.street)}"

    @property
    def segment_key(self) -> str:
        """Includes the house number, because one side of a segment has many buildings."""
        if not self.segment_id:
            return ""
        number_key = build_number_key(self.house_number)
        return f"{self.state_code}:{self.segment_id}:{self.segment_side}:{number_key}"

    @property
    def identity_keys(self) -> set[str]:
        """Two matches that share one of these keys are the same building."""
        return {self.normalized_key, self.segment_key} - {""}


def merge_aliases(matches: Iterable[AddressMatch]) -> list[AddressMatch]:
    """Keeps the first match of each building."""
    seen_keys: set[str] = set()
    distinct_matches = []
    for match in matches:
        identity_keys = match.identity_keys
        if seen_keys.isdisjoint(identity_keys):
            distinct_matches.append(match)
        seen_keys |= identity_keys
    return distinct_matches
