import httpx
import pytest

from addresses import census
from addresses.tests.factories import AddressMatchFactory
from addresses.tests.provider_stub import build_provider_response


@pytest.fixture(autouse=True)
def mock_provider(monkeypatch):
    transport = httpx.MockTransport(lambda _: build_provider_response([AddressMatchFactory()]))
    monkeypatch.setattr(census, "http_client", httpx.Client(transport=transport))
