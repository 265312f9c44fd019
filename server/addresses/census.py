"""Client of the US Census Geocoder's one-line address endpoint."""

import json
import time
from typing import Any

import httpx
from django.conf import settings

from addresses.matches import AddressMatch
from addresses.parsing.house_numbers import HOUSE_NUMBER_PATTERN

MAX_ADDRESS_LENGTH = 100
# The provider stops at this count, and reports neither a total nor a next page.
MAX_MATCH_COUNT = 50
MAX_RESPONSE_SIZE_BYTES = 1_000_000

http_client = httpx.Client(headers={"User-Agent": "Doormark"})


class ProviderUnavailableError(Exception):
    """The provider gave no usable answer. The message never contains the address."""


def fetch_matches(address: str, deadline: float) -> list[AddressMatch]:
    """Requests `address`. `deadline` is a `time.monotonic()` value."""
    try:
        body = json.loads(_download_body(address, deadline))
        return _parse_matches(body["result"]["addressMatches"])
    # The provider's firewall answers with HTML and status 200, which raises ValueError here.
    except (httpx.HTTPError, ValueError, LookupError, TypeError, AttributeError) as error:
        # The cause is omitted because its message may contain the URL.
        raise ProviderUnavailableError(type(error).__name__) from None


def _download_body(address: str, deadline: float) -> bytes:
    with http_client.stream(
        "GET",
        f"{settings.CENSUS_GEOCODER_URL.rstrip('/')}/locations/onelineaddress",
        params={"address": address, "benchmark": "Public_AR_Current", "format": "json"},
        timeout=_get_remaining_seconds(deadline),
    ) as response:
        if response.status_code != httpx.codes.OK:
            raise ProviderUnavailableError(f"Expected status 200, received {response.status_code}")
        body = b""
        for chunk in response.iter_bytes():
            # httpx times out each read separately, so a slow response needs this check.
            _get_remaining_seconds(deadline)
            body += chunk
            if len(body) > MAX_RESPONSE_SIZE_BYTES:
                raise ProviderUnavailableError(f"Response exceeds {MAX_RESPONSE_SIZE_BYTES} bytes")
        return body


def _get_remaining_seconds(deadline: float) -> float:
    remaining_seconds = deadline - time.monotonic()
    if remaining_seconds <= 0:
        raise ProviderUnavailableError("Deadline exceeded")
    return remaining_seconds


def _parse_matches(address_matches: object) -> list[AddressMatch]:
    if not isinstance(address_matches, list):
        raise TypeError("addressMatches is not a list")
    # An intersection is matched without a house number, and is not a building.
    return [match for item in address_matches if (match := _parse_match(item))]


def _parse_match(item: dict[str, Any]) -> AddressMatch | None:
    # Only matchedAddress has the house number; addressComponents has the segment's range.
    address_line = item["matchedAddress"].split(",")[0].upper()
    house_number = HOUSE_NUMBER_PATTERN.match(address_line)
    if house_number is None:
        return None
    components = item["addressComponents"]
    return AddressMatch(
        house_number=house_number[0],
        street=address_line[house_number.end() :].strip(),
        city=components["city"].upper(),
        state_code=components["state"].upper(),
        postcode=components["zip"][:5],
        lat=float(item["coordinates"]["y"]),
        lon=float(item["coordinates"]["x"]),
        segment_id=item["tigerLine"]["tigerLineId"],
        segment_side=item["tigerLine"]["side"],
    )
