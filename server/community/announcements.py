import asyncio
import hashlib
import logging

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers

logger = logging.getLogger(__name__)

ANNOUNCEMENT_TIMEOUT_SECONDS = 2


def build_group_name(place_key: str) -> str:
    # A group name allows fewer characters, and is shorter, than a placeKey.
    return f"pins.{hashlib.sha256(place_key.encode()).hexdigest()}"


def announce_pin_change(place_key: str) -> None:
    """Notifies the sockets of `place_key`. It never raises, because the change is committed."""
    try:
        async_to_sync(_send_to_group)(place_key)
    except Exception as error:
        logger.warning("Could not announce a pin change: %s", type(error).__name__)


async def _send_to_group(place_key: str) -> None:
    async with asyncio.timeout(ANNOUNCEMENT_TIMEOUT_SECONDS):
        await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(
            build_group_name(place_key), {"type": "send.pin_change", "place_key": place_key}
        )
