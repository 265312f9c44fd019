import logging

import httpx
import pytest
from django.db import DEFAULT_DB_ALIAS, connections
from limits import RateLimitItemPerMinute

from addresses.tests.factories import AddressMatchFactory
from addresses.tests.provider_stub import build_provider_response
from addresses.views import SearchThrottle


@pytest.mark.parametrize(
    "parameters",
    [
        {"q": "100 Main St"},
        {"q": "100 Main St", "state": "PR"},
        {"state": "OH"},
        {"q": "1" * 201, "state": "OH"},
        {"q": "100 Main\0 St", "state": "OH"},
    ],
)
def test_invalid_parameters_give_400(api_client, parameters):
    response = api_client.get("/search", parameters)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_request")


def test_provider_failure_gives_503(request_search, provider):
    provider.build_response = lambda address: httpx.Response(200, html="Request Rejected")

    response = request_search("100 Main St")

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")


def test_provider_failure_after_an_empty_response_gives_503(request_search, provider):
    responses = [build_provider_response([]), httpx.Response(500)]
    provider.build_response = lambda address: responses.pop(0)

    assert request_search("100 Main St Toledo").status_code == 503


def test_provider_failure_is_not_cached(request_search, provider):
    responses = [httpx.Response(500), build_provider_response([AddressMatchFactory()])]
    provider.build_response = lambda address: responses.pop(0)
    request_search("100 E Main St")

    assert len(request_search("100 E Main St").json()["results"]) == 1


def test_provider_failure_is_logged_without_the_query(request_search, provider, caplog):
    caplog.set_level(logging.DEBUG)
    provider.build_response = lambda address: httpx.Response(500, text=address)

    request_search("100 Sycamore St")

    assert "received 500" in caplog.text
    assert "sycamore" not in caplog.text.lower()


def test_rate_limit_applies_to_each_client_ip(api_client, monkeypatch):
    monkeypatch.setattr(SearchThrottle, "limit", RateLimitItemPerMinute(1))

    status_codes = [
        api_client.get("/search", {"state": "OH", "q": ""}, REMOTE_ADDR=client_ip).status_code
        for client_ip in ["192.0.2.1", "192.0.2.1", "192.0.2.2"]
    ]

    assert status_codes == [200, 429, 200]


@pytest.mark.django_db(transaction=True)
def test_no_database_connection_is_held_during_provider_requests(authenticated_client, provider):
    request_connection = connections[DEFAULT_DB_ALIAS]
    request_connection.close()
    held_connections = []

    def record_connection(address):
        held_connections.append(request_connection.connection)
        return build_provider_response([])

    provider.build_response = record_connection

    authenticated_client.get("/search", {"state": "OH", "q": "100 Main St Toledo"})

    assert held_connections == [None, None]
