import httpx
import pytest

from addresses import census
from addresses.tests.provider_stub import ProviderStub


@pytest.fixture(autouse=True)
def provider(monkeypatch):
    stub = ProviderStub()
    client = httpx.Client(transport=httpx.MockTransport(stub.handle_request))
    monkeypatch.setattr(census, "http_client", client)
    return stub


@pytest.fixture
def request_search(api_client, db):
    return lambda query, state="OH": api_client.get("/search", {"state": state, "q": query})
