import re

from django.core.cache import cache
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st

from addresses.parsing.query import parse_query
from addresses.request_plan import plan_requests
from addresses.serializers import MAX_QUERY_LENGTH
from addresses.states import STATE_NAMES
from addresses.tests.factories import AddressMatchFactory

STATE_CODES = ["OH", "TX", "CT", "NE", "FL", "DC"]
WORDS = [
    *("100", "3", "1/2", "05th", "W100", "43215", "77002-1234", "432", "Main", "St", "Ct", "Rd"),
    *("Hwy", "Co", "N", "West", "Apt", "#", "No", "Floor", "Box", "Rear", "Columbus", "Colu"),
    *("Delaware", "Virginia", "Texas", "Washington", "New", "York", "USA", "US", ",", "\n", "-"),
    *STATE_CODES,
]

state_codes = st.sampled_from(STATE_CODES)
arbitrary_text = st.text(st.characters(codec="utf-8", exclude_characters="\0"), max_size=12)
queries = st.builds(
    lambda prefix, words, suffix: " ".join([prefix, *words, suffix])[:MAX_QUERY_LENGTH],
    st.sampled_from(["100", "100 Main St"]) | arbitrary_text,
    st.lists(st.sampled_from(WORDS), max_size=10),
    st.just("") | arbitrary_text,
)


@settings(max_examples=500)
@given(query=queries, state_code=state_codes)
@example(query="1 " + "#" * 198, state_code="OH")
@example(query="1 " * 100, state_code="OH")
def test_any_query_plans_at_most_three_valid_requests(query, state_code):
    batches = plan_requests(parse_query(query, state_code))

    addresses = [address for batch in batches for address in batch.addresses]
    assert len(addresses) <= 3
    for address in addresses:
        assert len(address) <= 100
        assert re.fullmatch(rf"[A-Z0-9/, -]+, {state_code}( \d{{5}})?", address)


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(query=queries, state_code=state_codes)
def test_no_query_returns_a_result_from_another_state(request_search, provider, query, state_code):
    cache.clear()
    provider.matches = [AddressMatchFactory(state_code=code) for code in STATE_NAMES]

    results = request_search(query, state_code).json()["results"]

    assert {result["stateCode"] for result in results} <= {state_code}
