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
        ("100 Main St Columbus 43201", "MAIN ST", True),
        ("100 Main St", "W MAIN ST", True),
        ("100 Main St Columbus", "W MAIN ST", False),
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
