"""What GET /search sends to the provider."""

import pytest

from addresses.tests.factories import AddressMatchFactory


def build_capped_matches(city_prefix):
    return [
        AddressMatchFactory(city=f"{city_prefix}{index:02}", postcode=f"440{index:02}")
        for index in range(50)
    ]


def test_request_has_the_selected_state_and_no_unit_or_other_state(request_search, provider):
    provider.matches = [AddressMatchFactory()]

    request_search("100 E Main St Apt 4, Columbus, TX 78934")

    assert provider.requested_addresses == ["100 E MAIN ST, COLUMBUS, OH"]


@pytest.mark.parametrize(
    ("query", "expected_addresses"),
    [
        ("1 Elm St Colombus", ["1 ELM ST, COLOMBUS, OH", "1 ELM ST, OH"]),
        ("1 Elm St 43215", ["1 ELM ST, OH 43215", "1 ELM ST, OH"]),
        ("1 Elm St NE", ["1 ELM ST NE, OH", "1 ELM ST, OH"]),
        ("1 Elm Boulev", ["1 ELM BOULEV, OH", "1 ELM BLVD, OH"]),
        ("1 1/2 Elm St", ["1 1/2 ELM ST, OH", "1 ELM ST, OH"]),
        ("1 Elm Str", ["1 ELM STR, OH", "1 ELM ST, OH"]),
        ("1 W 22 St", ["1 W 22 ST, OH", "1 W 22ND ST, OH"]),
        ("1 W 112", ["1 W 112, OH", "1 W 112TH, OH"]),
        ("1 W 400 S", ["1 W 400 S, OH"]),
        ("1 B Elm St", ["1 B ELM ST, OH", "1 ELM ST, OH"]),
        ("1 B Street", ["1 B STREET, OH"]),
        ("1 Washington A", ["1 WASHINGTON A, OH", "1 WASHINGTON AVE, OH"]),
        ("1 Elm Squa", ["1 ELM SQUA, OH", "1 ELM SQ, OH"]),
        ("1 Elm Sq C", ["1 ELM SQ C, OH", "1 ELM SQ, OH"]),
        ("1 Elm St, Lima Ohi", ["1 ELM ST, LIMA, OH", "1 ELM ST, OH"]),
        ("1 Elm St, Lima Te", ["1 ELM ST, LIMA TE, OH", "1 ELM ST, LIMA, OH", "1 ELM ST, OH"]),
        ("1 Elm St Larue", ["1 ELM ST, LARUE, OH", "1 ELM ST, LA RUE, OH", "1 ELM ST, OH"]),
        ("1 Elm Ct", ["1 ELM CT, OH"]),
    ],
)
def test_requests_after_an_empty_response(request_search, provider, query, expected_addresses):
    request_search(query)

    assert provider.requested_addresses == expected_addresses


@pytest.mark.parametrize(
    ("state_code", "expected_numbers"),
    [
        ("NY", ["313-317", "313"]),
        ("NY", ["112-10"]),
        ("HI", ["91-1001"]),
        ("NH", ["12-14", "12"]),
        ("PA", ["1200-04", "1200"]),
    ],
)
def test_only_a_range_is_also_requested_by_its_first_number(
    request_search, provider, state_code, expected_numbers
):
    request_search(f"{expected_numbers[0]} Elm St", state_code)

    assert [address.split()[0] for address in provider.requested_addresses] == expected_numbers


def test_last_word_of_a_city_is_not_requested_as_another_city(request_search, provider):
    request_search("1 W 42 St New York", "NY")

    assert provider.requested_addresses == [
        "1 W 42 ST, NEW YORK, NY",
        "1 W 42 ST, NY",
        "1 W 42ND ST, NEW YORK, NY",
    ]


@pytest.mark.parametrize(
    ("partial_city", "expected_cities"),
    [("Cinc", ["CINCINNATI"]), ("Columbu", ["COLUMBUS", "COLUMBUS GROVE"])],
)
def test_prefix_of_at_most_two_cities_is_expanded(
    request_search, provider, partial_city, expected_cities
):
    provider.matches = [AddressMatchFactory()]

    request_search(f"100 Main St {partial_city}")

    assert provider.requested_addresses == [f"100 MAIN ST, {city}, OH" for city in expected_cities]


def test_prefix_that_is_also_an_alias_reaches_the_city_that_it_begins(request_search, provider):
    request_search("233 S Wacker Dr Chi", "IL")

    assert "233 S WACKER DR, CHICAGO, IL" in provider.requested_addresses


def test_loose_match_does_not_hide_the_next_interpretation(request_search, provider):
    provider.matches_by_address = {
        "100 MAIN ST, PARIS, OH": [AddressMatchFactory(city="PARMA", postcode="44129")],
        "100 MAIN, ST PARIS, OH": [AddressMatchFactory(city="SAINT PARIS", postcode="43072")],
    }

    results = request_search("100 Main St Paris").json()["results"]

    assert (results[0]["city"], results[0]["isExactMatch"]) == ("Saint Paris", True)


def test_prefix_of_many_cities_reaches_the_largest_past_the_cap(request_search, provider):
    provider.matches_by_address = {
        "100 E MAIN ST, OH": build_capped_matches("A"),
        "100 E MAIN ST, COLUMBUS, OH": [AddressMatchFactory()],
    }

    results = request_search("100 E Main St Colu").json()["results"]

    assert (results[0]["city"], results[0]["isExactMatch"]) == ("Columbus", True)


def test_capped_response_is_reported_as_truncated(request_search, provider):
    provider.matches = build_capped_matches("A")

    assert request_search("100 E Main St").json()["isTruncated"] is True


@pytest.mark.parametrize("locality", ["Toledo", "43605"])
def test_query_with_a_whole_city_or_zip_is_not_asked_for_one(request_search, provider, locality):
    provider.matches_by_address = {"100 E MAIN ST, OH": build_capped_matches("A")}

    assert request_search(f"100 E Main St {locality}").json()["isTruncated"] is False


def test_capped_response_that_passes_the_typed_city_is_whole(request_search, provider):
    provider.matches = build_capped_matches("D")

    assert request_search("100 E Main St Colu").json()["isTruncated"] is False
    assert provider.requested_addresses == ["100 E MAIN ST, OH"]


@pytest.mark.parametrize("query", ["", "Main St", "100", "100 E", "100 Ma", "Columbus 43215"])
def test_incomplete_query_sends_no_request(request_search, provider, query):
    assert request_search(query).json()["isQueryIncomplete"] is True
    assert provider.requests == []


def test_address_over_the_providers_length_limit_sends_no_request(request_search, provider):
    assert request_search(f"100 {'x' * 120} St").json()["results"] == []
    assert provider.requests == []


def test_variants_of_a_query_share_a_cached_response(request_search, provider):
    provider.matches = [AddressMatchFactory()]

    request_search("100 E. Main St, Columbus, Ohio")
    request_search("100 e main st apt 4 columbus")

    assert len(provider.requests) == 1
