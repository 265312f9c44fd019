"""The daily limit, idempotency and concurrency of POST /contributions."""

from datetime import timedelta
from functools import partial

import pytest

from accounts.tests.factories import create_authenticated_client
from addresses.tests.factories import AddressFactory
from common.tests.concurrency import run_concurrently
from common.tests.responses import count_statuses, get_error
from community.models import CommunityPin, Contribution
from community.pins import hide_pin
from community.tests.contribution_requests import (
    fetch_pin,
    post_confirmation,
    post_correction,
    post_new_pin,
)


def post_new_pins(client, pin_count):
    for address in AddressFactory.create_batch(pin_count):
        assert post_new_pin(client, address).status_code == 200


def test_21st_contribution_waits_until_the_first_is_24_hours_old(
    frozen_clock, authenticated_client, address, pin
):
    post_confirmation(authenticated_client, pin)
    frozen_clock.shift(timedelta(hours=23))
    post_new_pins(authenticated_client, 19)

    response = post_new_pin(authenticated_client, address)

    assert get_error(response) == (429, "daily_limit_reached")
    assert response["Retry-After"] == "3600"
    frozen_clock.shift(3600)
    assert post_new_pin(authenticated_client, address).status_code == 200


def test_rejected_contribution_does_not_count(authenticated_client, address, pin):
    post_new_pins(authenticated_client, 19)
    post_new_pin(authenticated_client, pin.address)

    assert post_new_pin(authenticated_client, address).status_code == 200


def test_daily_limit_does_not_reveal_whether_an_address_was_searched(authenticated_client, address):
    post_new_pins(authenticated_client, 20)

    response = post_new_pin(authenticated_client, address, placeKey="unknown")

    assert get_error(response) == (429, "daily_limit_reached")


def test_daily_limit_is_separate_for_each_account(authenticated_client, address):
    post_new_pins(create_authenticated_client(), 20)

    assert post_new_pin(authenticated_client, address).status_code == 200


def test_known_key_succeeds_at_the_daily_limit(authenticated_client, address):
    post_new_pins(authenticated_client, 19)
    original = post_new_pin(authenticated_client, address, idempotency_key="key")

    repeated = post_new_pin(authenticated_client, address, idempotency_key="key")

    assert (repeated.status_code, repeated.json()) == (200, original.json())
    assert Contribution.objects.count() == 20


def test_known_key_with_a_stale_target_returns_the_current_pin(authenticated_client, pin):
    post_confirmation(authenticated_client, pin, idempotency_key="key")
    correction = post_correction(create_authenticated_client(), pin)

    repeated = post_confirmation(authenticated_client, pin, idempotency_key="key")

    assert (repeated.status_code, repeated.json()) == (200, correction.json())


def test_known_key_does_not_recreate_a_hidden_pin(authenticated_client, address):
    post_new_pin(authenticated_client, address, idempotency_key="key")
    hide_pin(CommunityPin.objects.get())

    repeated = post_new_pin(authenticated_client, address, idempotency_key="key")

    assert repeated.json() == {"pin": None}


def test_key_of_a_rejected_contribution_can_be_reused(authenticated_client, pin):
    post_new_pin(authenticated_client, pin.address, idempotency_key="key")

    response = post_correction(authenticated_client, pin, idempotency_key="key")

    assert response.json()["pin"]["id"] != str(pin.id)


def test_keys_are_separate_for_each_account(authenticated_client, pin):
    post_confirmation(create_authenticated_client(), pin, idempotency_key="key")

    response = post_confirmation(authenticated_client, pin, idempotency_key="key")

    assert response.json()["pin"]["confirmations"] == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_contributions_stop_at_exactly_20(user):
    requests = [
        partial(post_new_pin, create_authenticated_client(user), address)
        for address in AddressFactory.create_batch(30)
    ]

    assert count_statuses(run_concurrently(requests)) == {200: 20, 429: 10}


@pytest.mark.django_db(transaction=True)
def test_concurrent_new_pins_create_one(address):
    requests = [partial(post_new_pin, create_authenticated_client(), address) for _ in range(8)]

    assert count_statuses(run_concurrently(requests)) == {200: 1, 409: 7}


@pytest.mark.django_db(transaction=True)
def test_concurrent_corrections_apply_one(pin):
    requests = [partial(post_correction, create_authenticated_client(), pin) for _ in range(8)]

    assert count_statuses(run_concurrently(requests)) == {200: 1, 409: 7}


@pytest.mark.django_db(transaction=True)
def test_concurrent_confirmations_count_each_account_once(user, pin):
    clients = [create_authenticated_client() for _ in range(5)]
    clients += [create_authenticated_client(user) for _ in range(4)]

    run_concurrently([partial(post_confirmation, client, pin) for client in clients])

    assert fetch_pin(pin.address)["confirmations"] == 6


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_with_one_key_apply_once(user, address):
    requests = [
        partial(post_new_pin, create_authenticated_client(user), address, idempotency_key="key")
        for _ in range(8)
    ]

    assert count_statuses(run_concurrently(requests)) == {200: 8}
    assert Contribution.objects.count() == 1
