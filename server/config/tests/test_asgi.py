"""HTTP through the ASGI application, which Django's test client bypasses."""

import asyncio
from threading import Barrier
from unittest import mock

import httpx
import pytest

from addresses.search import SearchResponse
from common.tests.responses import count_statuses, get_error
from config.asgi import application


@pytest.fixture
async def asgi_client():
    transport = httpx.ASGITransport(application)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


async def test_100_slow_searches_run_concurrently(asgi_client):
    barrier = Barrier(100)

    def wait_for_other_searches(query_text, state_code):
        barrier.wait(timeout=60)
        return SearchResponse()

    with mock.patch("addresses.views.search_addresses", wait_for_other_searches):
        requests = [asgi_client.get("/search?state=OH&q=1") for _ in range(barrier.parties)]
        responses = await asyncio.gather(*requests)

    assert count_statuses(responses) == {200: 100}


async def test_body_reaches_the_view(asgi_client):
    response = await asgi_client.post("/auth/request", json={"name": "Dana"})

    assert response.json()["message"] == "name: Unknown field."


async def test_chunked_body_is_rejected(asgi_client):
    async def generate_chunks():
        yield b'{"email": "dana@example.com"}'

    response = await asgi_client.post(
        "/auth/request", content=generate_chunks(), headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (400, "invalid_request")
    assert "Content-Length" in response.json()["message"]
