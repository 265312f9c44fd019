import pytest

from accounts.tests.factories import create_token_client
from common.tests.responses import get_error
from community.models import PinStatus
from community.tests.contribution_requests import fetch_pin
from community.tests.factories import CommunityPinFactory

pytestmark = pytest.mark.django_db


def test_response_has_the_public_fields_and_no_contributor():
    pin = CommunityPinFactory(confirmations=3)

    assert fetch_pin(pin.address) == {
        "id": str(pin.id),
        "placeKey": pin.address.provider_ref,
        "lat": pin.lat,
        "lon": pin.lon,
        "label": "Side door",
        "confirmations": 3,
        "updatedAt": pin.updated_at.isoformat().replace("+00:00", "Z"),
    }


def test_missing_label_is_null():
    assert fetch_pin(CommunityPinFactory(label="").address)["label"] is None


def test_hidden_pin_is_not_returned():
    assert fetch_pin(CommunityPinFactory(status=PinStatus.HIDDEN).address) is None


def test_response_does_not_reveal_whether_an_address_was_searched(api_client, address):
    searched = api_client.get("/pins", {"placeKey": address.provider_ref})
    unknown = api_client.get("/pins", {"placeKey": "unknown"})

    assert searched.json() == unknown.json() == {"pin": None}


def test_invalid_token_is_ignored(pin):
    response = create_token_client("invalid").get("/pins", {"placeKey": pin.address_id})

    assert response.status_code == 200


@pytest.mark.parametrize("query", ["", "placeKey=", "placeKey=a%00b", f"placeKey={'a' * 301}"])
def test_invalid_place_key_is_rejected(api_client, query):
    assert get_error(api_client.get(f"/pins?{query}")) == (400, "invalid_request")


def test_reading_takes_one_query(pin, django_assert_num_queries):
    with django_assert_num_queries(1):
        fetch_pin(pin.address)
