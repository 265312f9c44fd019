import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from addresses.completion import MAX_COMPLETION_COUNT
from addresses.tests.factories import AddressFactory, AddressMatchFactory


@pytest.fixture
def pinned_address(db):
    return AddressFactory(address_line="100 E Main St", has_community_pin=True)


@pytest.mark.parametrize(
    "query", ["100 M", "100 Ma", "100 e mai", "100 East Main Stre", "100 E Main St Colu"]
)
def test_partial_text_completes_from_a_pinned_address(request_search, pinned_address, query):
    body = request_search(query).json()

    assert [result["providerRef"] for result in body["results"]] == [pinned_address.provider_ref]
    assert body["isQueryIncomplete"] is False


@pytest.mark.parametrize(
    ("query", "state_code"),
    [
        ("100 Ma", "TX"),
        ("10 Ma", "OH"),
        ("100 W Ma", "OH"),
        ("100 Main St Toledo", "OH"),
        ("100 Main St 43605", "OH"),
    ],
)
def test_conflicting_text_is_not_completed(request_search, pinned_address, query, state_code):
    assert request_search(query, state_code).json()["results"] == []


def test_digit_completes_to_an_ordinal(request_search):
    AddressFactory(address_line="100 5th St", has_community_pin=True)

    assert request_search("100 5").json()["results"][0]["addressLine"] == "100 5th St"


def test_address_that_was_only_searched_is_not_completed(request_search, provider):
    provider.matches = [AddressMatchFactory()]
    request_search("100 E Main St")

    assert request_search("100 Ma").json()["results"] == []


def test_pinned_match_is_marked_and_listed_once(request_search, provider, pinned_address):
    provider.matches = [AddressMatchFactory()]

    results = request_search("100 E Main St").json()["results"]

    assert [result["hasCommunityPin"] for result in results] == [True]


def test_completion_that_the_provider_matches_loosely_is_exact(
    request_search, provider, pinned_address
):
    provider.matches = [AddressMatchFactory()]

    results = request_search("100 E Mai").json()["results"]

    assert [result["isExactMatch"] for result in results] == [True]


def test_completion_count_is_limited(request_search):
    for index in range(MAX_COMPLETION_COUNT + 1):
        AddressFactory(
            address_line="100 Main St", postcode=f"440{index:02}", has_community_pin=True
        )

    assert len(request_search("100 Ma").json()["results"]) == MAX_COMPLETION_COUNT


def test_completion_is_filtered_and_ordered_by_its_index(request_search):
    with CaptureQueriesContext(connection) as queries:
        request_search("100 Ma")

    with connection.cursor() as cursor:
        # The planner would otherwise prefer these on an empty table.
        cursor.execute("SET LOCAL enable_seqscan = off; SET LOCAL enable_sort = off")
        cursor.execute(f"EXPLAIN {queries[0]['sql']}")
        plan = "\n".join(row[0] for row in cursor.fetchall())

    assert "Index Scan using address_pinned_completion" in plan
    assert "completion_key >= '100 MA'" in plan
    assert "Sort" not in plan
