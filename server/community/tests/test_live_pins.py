from contextlib import asynccontextmanager
from unittest import mock
from urllib.parse import urlencode

import pytest
import redis
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator

from community.pins import hide_pin, reactivate_pin
from community.tests.contribution_requests import (
    fetch_pin,
    post_confirmation,
    post_correction,
    post_new_pin,
)
from config.asgi import application

pytestmark = pytest.mark.django_db(transaction=True)


@asynccontextmanager
async def open_socket(address):
    query = urlencode({"placeKey": address.provider_ref})
    socket = WebsocketCommunicator(application, f"/pins/live?{query}")
    is_connected, _ = await socket.connect(timeout=10)
    assert is_connected
    yield socket
    await socket.disconnect(timeout=10)


@pytest.mark.parametrize("post_contribution", [post_confirmation, post_correction])
async def test_contribution_is_announced(authenticated_client, pin, post_contribution):
    async with open_socket(pin.address) as socket:
        await database_sync_to_async(post_contribution)(authenticated_client, pin)

        assert await socket.receive_json_from(timeout=10) == {"placeKey": pin.address_id}


@pytest.mark.parametrize("moderate_pin", [hide_pin, reactivate_pin])
async def test_moderation_is_announced(pin, moderate_pin):
    async with open_socket(pin.address) as socket:
        await database_sync_to_async(moderate_pin)(pin)

        assert await socket.receive_json_from(timeout=10) == {"placeKey": pin.address_id}


async def test_new_pin_is_announced_only_for_its_address(authenticated_client, address, pin):
    async with open_socket(address) as socket, open_socket(pin.address) as other_socket:
        await database_sync_to_async(post_new_pin)(authenticated_client, address)

        assert await socket.receive_json_from(timeout=10) == {"placeKey": address.provider_ref}
        assert await other_socket.receive_nothing()


async def test_rejected_contribution_is_not_announced(authenticated_client, pin):
    async with open_socket(pin.address) as socket:
        await database_sync_to_async(post_new_pin)(authenticated_client, pin.address)

        assert await socket.receive_nothing()


@pytest.mark.parametrize(
    "path", ["/pins/live", "/pins/live?placeKey=", "/pins/live?placeKey=a%00b", "/unknown"]
)
async def test_invalid_connection_is_refused(path):
    socket = WebsocketCommunicator(application, path)

    is_connected, _ = await socket.connect(timeout=10)
    await socket.disconnect(timeout=10)

    assert not is_connected


async def test_client_message_closes_the_socket(address):
    async with open_socket(address) as socket:
        await socket.send_to(text_data="not JSON")

        assert await socket.receive_output(timeout=10) == {"type": "websocket.close", "code": 4400}


def test_failed_announcement_does_not_fail_the_request(authenticated_client, address):
    with mock.patch.object(get_channel_layer(), "group_send", side_effect=redis.ConnectionError):
        response = post_new_pin(authenticated_client, address)

    assert response.status_code == 200
    assert fetch_pin(address) is not None
