import time

import httpx
import pytest

from addresses.census import MAX_RESPONSE_SIZE_BYTES, ProviderUnavailableError, fetch_matches
from addresses.tests.factories import AddressMatchFactory


def fetch_address(address="100 MAIN ST, OH"):
    return fetch_matches(address, time.monotonic() + 60)


def test_request_uses_the_one_line_endpoint(provider):
    fetch_address("1 A&B ST, OH")

    url = provider.requests[0].url
    assert url.path == "/geocoder/locations/onelineaddress"
    assert dict(url.params) == {
        "address": "1 A&B ST, OH",
        "benchmark": "Public_AR_Current",
        "format": "json",
    }


@pytest.mark.parametrize("house_number", ["100", "112-10", "720 1/2", "W148 N9748"])
def test_match_is_read_from_the_response(provider, house_number):
    provider.matches = [
        AddressMatchFactory(house_number=house_number, segment_id="7", segment_side="L")
    ]

    assert fetch_address() == provider.matches


def test_intersection_is_skipped(provider):
    provider.matches = [AddressMatchFactory(house_number="", street="MAIN ST & 5TH AVE")]

    assert fetch_address() == []


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(429),
        httpx.Response(502),
        httpx.Response(400, json={"errors": ["Invalid benchmark"], "status": "400"}),
        httpx.Response(200, html="<title>Request Rejected</title>"),
        httpx.Response(200, json={}),
        httpx.Response(200, json={"result": {"addressMatches": {}}}),
        httpx.Response(200, json={"result": {"addressMatches": [{"matchedAddress": "1 A ST"}]}}),
        httpx.Response(
            200, text='{"result": {"addressMatches": []}}' + " " * MAX_RESPONSE_SIZE_BYTES
        ),
    ],
)
def test_unusable_response_raises_provider_unavailable(provider, response):
    provider.build_response = lambda address: response

    with pytest.raises(ProviderUnavailableError):
        fetch_address()


@pytest.mark.parametrize("error_class", [httpx.ReadTimeout, httpx.ConnectError, httpx.ReadError])
def test_transport_error_is_reported_by_its_type_alone(provider, error_class):
    def raise_error(address):
        raise error_class(address)

    provider.build_response = raise_error

    with pytest.raises(ProviderUnavailableError, match=f"^{error_class.__name__}$"):
        fetch_address()


def test_no_request_is_sent_after_the_deadline(provider):
    with pytest.raises(ProviderUnavailableError):
        fetch_matches("100 MAIN ST, OH", time.monotonic() - 1)

    assert provider.requests == []
