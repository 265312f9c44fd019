"""The public API: HTTP routes and the live pin socket."""

from typing import Any

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.core.asgi import get_asgi_application
from django.urls import path, re_path

http_application = get_asgi_application()

# Consumers import models, which need the set-up that `get_asgi_application` performs.
from community.consumers import LivePinConsumer  # noqa: E402

# Django's type stubs accept only HTTP views in a URL pattern.
websocket_routes: list[Any] = [
    path("pins/live", LivePinConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_routes)}
)
