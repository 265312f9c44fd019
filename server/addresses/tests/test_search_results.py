"""What GET /search makes of the provider's matches."""

import pytest

from addresses.tests.factories import AddressMatchFactory


def list_values(response, field_name):
    return [result[field_name] for result in response.json()["results"]]


def test_response_has_every_field(request_search, provider):
    provider.matches = [AddressMatchFactory()]

    response = request_search("100 East Main Street, Suite 4, Columbus, TX")

    assert response.json() == {
        "results": [
            {
                "providerRef": "OH:43215:100:EASTMAINSTREET",
                "addressLine": "100 E Main St",
                "city": "Columbus",
                "stateCode": "OH",
                "postcode": "43215",
                "lat": 39.9563,
                "lon": -82.9969,
                "isExactMatch": True,
                "hasCommunityPin": False,
            }
        ],
        "ignoredText": "TX",
        "unitNumber": "Suite 4",
        "isQueryIncomplete": False,
        "isTruncated": False,
    }


@pytest.mark.parametrize("changes", [{"state_code": "TX"}, {"house_number": "10"}])
def test_match_with_another_state_or_house_number_is_dropped(request_search, provider, changes):
    provider.matches = [AddressMatchFactory(**changes)]

    assert request_search("100 E Main St").json()["results"] == []


@pytest.mark.parametrize("street", ["High St", "US Hwy 23"])
def test_aliases_of_one_point_are_merged_under_the_typed_name(request_search, provider, street):
    provider.matches = [
        AddressMatchFactory(street=alias, segment_id="1") for alias in ["HIGH ST", "US HWY 23"]
    ]

    assert list_values(request_search(f"100 {street}"), "addressLine") == [f"100 {street}"]


@pytest.mark.parametrize("locality", ["Toledo", "Tol", "Toldeo", "43605", "436"])
def test_typed_city_or_zip_ranks_first(request_search, provider, locality):
    provider.matches = [AddressMatchFactory(), AddressMatchFactory(city="TOLEDO", postcode="43605")]

    response = request_search(f"100 E Main St {locality}")

    assert list_values(response, "city") == ["Toledo", "Columbus"]


@pytest.mark.parametrize(
    ("query", "matched_street", "is_exact_match"),
    [
        ("100 Second Street Columbus", "2ND ST", True),
        ("100 Jackson Columbus", "JACKSON ST", True),
        ("100 OH-161", "STATE RTE 161", True),
        ("100 Township Road 366", "TR 366", True),
        ("100 Ranch Road 620", "RM 620", True),
        ("100 CTH K", "CO RD K", True),
        ("100 Main St Columbus 43201", "MAIN ST", True),
        ("100 Main St", "W MAIN ST", True),
        ("100 Main St Columbus", "W MAIN ST", True),
        ("100 Pennsylvania NW", "PENNSYLVANIA AVE NW", True),
        ("100 Interstate 70", "I- 70", True),
        ("100 Main St, Sui", "MAIN ST", True),
        ("100 Main St Southw", "MAIN ST SW", True),
        ("100 E Main St Columbus", "W MAIN ST", False),
        ("100 Pine St NE", "PINE ST NW", False),
        ("100 Avenue Columbus", "NORTH AVE", False),
        ("100 E Broadway", "BROADWAY", False),
        ("100 Norflok St", "NORFOLK ST", False),
        ("100 Oak Ct", "OAK ST", False),
        ("100 Main St Dayton", "MAIN ST", False),
        ("100 Main St 45402", "MAIN ST", False),
        ("100 1/2 Main St", "MAIN ST", False),
    ],
)
def test_is_exact_match(request_search, provider, query, matched_street, is_exact_match):
    provider.matches = [AddressMatchFactory(street=matched_street)]

    assert list_values(request_search(query), "isExactMatch") == [is_exact_match]


def test_added_directional_is_similar_beside_the_street_as_typed(request_search, provider):
    provider.matches = [AddressMatchFactory(street=street) for street in ["E MAIN ST", "MAIN ST"]]

    response = request_search("100 Main St Columbus")

    assert list_values(response, "addressLine") == ["100 Main St", "100 E Main St"]
    assert list_values(response, "isExactMatch") == [True, False]


@pytest.mark.parametrize(("city", "is_exact_match"), [("NYC", True), ("Queens", False)])
def test_alias_of_the_matched_city_is_exact(request_search, provider, city, is_exact_match):
    provider.matches = [
        AddressMatchFactory(street="5TH AVE", city="NEW YORK", state_code="NY", postcode="10118")
    ]

    response = request_search(f"100 5th Ave {city}", "NY")

    assert list_values(response, "isExactMatch") == [is_exact_match]


@pytest.mark.parametrize(
    ("query", "matched_number", "expected_unit"),
    [
        ("100B Main St", "100", "B"),
        ("100 1/2 Main St Apt 4", "100", "1/2 Apt 4"),
        ("100 B Main St", "100", "B"),
        ("100B Main St", "100B", None),
        ("100-104 Main St", "100", None),
    ],
)
def test_suffix_that_the_matched_number_lacks_becomes_the_unit(
    request_search, provider, query, matched_number, expected_unit
):
    provider.matches = [AddressMatchFactory(house_number=matched_number)]

    body = request_search(query).json()

    assert (len(body["results"]), body["unitNumber"]) == (1, expected_unit)


@pytest.mark.parametrize(
    ("query", "is_incomplete"),
    [("100 Joe Nux", True), ("100 Nowhere St", False), ("100 Nowhere, Toledo", False)],
)
def test_unfinished_street_without_matches_is_incomplete(request_search, query, is_incomplete):
    assert request_search(query).json()["isQueryIncomplete"] is is_incomplete


@pytest.mark.parametrize("match_count", [1, 40])
def test_query_count_is_fixed(request_search, provider, django_assert_num_queries, match_count):
    provider.matches = [AddressMatchFactory(postcode=f"440{n:02}") for n in range(match_count)]

    with django_assert_num_queries(4):
        request_search("100 E Main St")
    with django_assert_num_queries(2):
        request_search("100 E Main St")
