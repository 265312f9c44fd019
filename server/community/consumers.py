from typing import Any

from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.http import QueryDict

from community.announcements import build_group_name
from community.serializers import PinQuerySerializer

UNEXPECTED_MESSAGE_CLOSE_CODE = 4400


class LivePinConsumer(AsyncJsonWebsocketConsumer):
    """Sends `{placeKey}` after each change to the pin of the address in the query string."""

    async def connect(self) -> None:
        query = PinQuerySerializer(data=QueryDict(self.scope["query_string"]))
        if not query.is_valid():
            await self.close()
            return
        group_name = build_group_name(query.validated_data["place_key"])
        # The base class leaves `groups` on disconnect.
        self.groups = [group_name]
        await self.channel_layer.group_add(group_name, self.channel_name)
        await self.accept()

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        await self.close(UNEXPECTED_MESSAGE_CLOSE_CODE)

    async def send_pin_change(self, event: dict[str, str]) -> None:
        await self.send_json({"placeKey": event["place_key"]})
