import math
import uuid

import pytest

from accounts.tests.factories import create_authenticated_client
from common.tests.responses import get_error
from community.models import CommunityPin, PinStatus
from community.tests.contribution_requests import (
    fetch_pin,
    post_confirmation,
    post_correction,
    post_new_pin,
)
from community.tests.factories import CommunityPinFactory


def test_contribution_requires_a_token(api_client, address):
    assert get_error(post_new_pin(api_client, address)) == (401, "not_authenticated")


def test_new_pin_becomes_the_active_pin(authenticated_client, address):
    response = post_new_pin(authenticated_client, address, lat=39.957, label="Dock 🚚")

    pin = fetch_pin(address)
    assert response.json() == {"pin": pin}
    assert (pin["lat"], pin["label"], pin["confirmations"]) == (39.957, "Dock 🚚", 0)


def test_new_pin_marks_the_address_for_search(authenticated_client, address):
    post_new_pin(authenticated_client, address)

    address.refresh_from_db()
    assert address.has_community_pin


def test_new_pin_where_one_exists_conflicts(authenticated_client, pin):
    assert get_error(post_new_pin(authenticated_client, pin.address)) == (409, "pin_already_exists")


def test_new_pin_is_accepted_where_the_only_pin_is_hidden(authenticated_client):
    hidden_pin = CommunityPinFactory(status=PinStatus.HIDDEN)

    assert post_new_pin(authenticated_client, hidden_pin.address).status_code == 200


@pytest.mark.parametrize(
    "fields",
    [
        {"note": "ring bell twice"},
        {"confirmations": 99},
        {"lat": 90.1},
        {"lon": -180.1},
        {"lat": math.nan},
        {"lat": math.inf},
        {"lat": 10**400},
        {"lat": "NaN"},
        {"lat": "39.9563"},
        {"lat": True},
        {"lat": None},
        {"label": "a" * 61},
        {"label": "a\x00b"},
        {"label": "\ud800"},
        {"label": 5},
        {"placeKey": "a\x00b"},
        {"targetPinId": "not-a-uuid"},
        {"idempotency_key": "a" * 129},
        {"idempotency_key": "a\x00b"},
    ],
)
def test_invalid_field_is_rejected(authenticated_client, address, fields):
    response = post_new_pin(authenticated_client, address, **fields)

    assert get_error(response) == (400, "invalid_request")
    assert not CommunityPin.objects.exists()


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"lat": 0}, (400, "too_far_from_address")),
        ({"targetPinId": str(uuid.UUID(int=1))}, (409, "stale_target_pin")),
    ],
)
def test_rejection_does_not_reveal_whether_an_address_was_searched(
    authenticated_client, address, fields, expected_error
):
    searched = post_new_pin(authenticated_client, address, **fields)
    unknown = post_new_pin(authenticated_client, address, placeKey="unknown", **fields)

    assert get_error(unknown) == expected_error
    assert searched.json() == unknown.json()


# At the address's latitude, 3 km is 0.02698 degrees north or 0.03520 degrees east.
@pytest.mark.parametrize(("lat_offset", "lon_offset"), [(0.0269, 0), (0, 0.0351)])
def test_pin_within_3_km_is_accepted(authenticated_client, address, lat_offset, lon_offset):
    position = {"lat": address.lat + lat_offset, "lon": address.lon + lon_offset}

    assert post_new_pin(authenticated_client, address, **position).status_code == 200


@pytest.mark.parametrize(("lat_offset", "lon_offset"), [(0.0271, 0), (0, 0.0353), (-79.9126, 180)])
def test_pin_beyond_3_km_is_rejected(authenticated_client, address, lat_offset, lon_offset):
    position = {"lat": address.lat + lat_offset, "lon": address.lon + lon_offset}

    response = post_new_pin(authenticated_client, address, **position)

    assert get_error(response) == (400, "too_far_from_address")


def test_distance_rejection_shows_the_user_no_metric_unit(authenticated_client, address):
    response = post_new_pin(authenticated_client, address, lat=0)

    assert response.json()["message"].startswith("We could not find this address near the pin.")


def test_confirmation_increments_the_count_of_the_same_pin(authenticated_client, pin):
    confirmed_pin = post_confirmation(authenticated_client, pin).json()["pin"]

    assert confirmed_pin == fetch_pin(pin.address)
    assert (confirmed_pin["id"], confirmed_pin["confirmations"]) == (str(pin.id), 1)


@pytest.mark.parametrize(
    ("stored_label", "sent_label"),
    [("", None), ("", ""), ("", "  "), ("Side door", " Side\n door ")],
)
def test_equivalent_label_confirms(authenticated_client, stored_label, sent_label):
    pin = CommunityPinFactory(label=stored_label)

    response = post_confirmation(authenticated_client, pin, label=sent_label)

    assert response.json()["pin"]["confirmations"] == 1


def test_account_confirms_a_pin_once(authenticated_client, pin):
    post_confirmation(authenticated_client, pin)

    assert get_error(post_confirmation(authenticated_client, pin)) == (400, "already_confirmed")
    assert fetch_pin(pin.address)["confirmations"] == 1


def test_author_cannot_confirm(pin):
    response = post_confirmation(create_authenticated_client(pin.created_by), pin)

    assert get_error(response) == (400, "own_pin")


@pytest.mark.parametrize(
    "change", [{"lat": 39.957}, {"lon": -82.998}, {"label": "Rear door"}, {"label": None}]
)
def test_any_change_creates_an_unconfirmed_pin(authenticated_client, change):
    old_pin = CommunityPinFactory(confirmations=4)

    post_confirmation(authenticated_client, old_pin, **change)

    new_pin = fetch_pin(old_pin.address)
    assert new_pin["id"] != str(old_pin.id)
    assert new_pin.items() >= {**change, "confirmations": 0}.items()


def test_correction_keeps_the_old_pin_hidden(authenticated_client):
    pin = CommunityPinFactory(lat=39.957, confirmations=4)

    post_correction(authenticated_client, pin)

    pin.refresh_from_db()
    assert (pin.status, pin.lat, pin.confirmations) == (PinStatus.HIDDEN, 39.957, 4)


@pytest.mark.parametrize("post_contribution", [post_confirmation, post_correction])
def test_replaced_target_conflicts(authenticated_client, pin, post_contribution):
    post_correction(create_authenticated_client(), pin)

    assert get_error(post_contribution(authenticated_client, pin)) == (409, "stale_target_pin")


def test_unknown_target_conflicts(authenticated_client, pin):
    response = post_correction(authenticated_client, pin, targetPinId=str(uuid.UUID(int=1)))

    assert get_error(response) == (409, "stale_target_pin")


def test_target_at_another_address_conflicts(authenticated_client, address, pin):
    response = post_new_pin(authenticated_client, address, targetPinId=str(pin.id))

    assert get_error(response) == (409, "stale_target_pin")


def test_new_pin_has_a_fixed_query_count(authenticated_client, address, django_assert_num_queries):
    with django_assert_num_queries(11):
        post_new_pin(authenticated_client, address, idempotency_key="key")


@pytest.mark.parametrize("post_contribution", [post_confirmation, post_correction])
def test_targeted_contribution_has_a_fixed_query_count(
    authenticated_client, pin, django_assert_num_queries, post_contribution
):
    with django_assert_num_queries(12):
        post_contribution(authenticated_client, pin, idempotency_key="key")
