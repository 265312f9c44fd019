"""The public API: HTTP routes and the live pin socket."""

from typing import Any

from a2wsgi import WSGIMiddleware
from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.core.wsgi import get_wsgi_application
from django.urls import path, re_path

# Threads start on demand. A slow provider occupies at most MAX_WAITING_SEARCHES of them.
MAX_REQUEST_THREADS = 1000

# Every view is synchronous. Django's ASGI handler would start a thread for each request and
# switch to it for each signal, middleware hook and view; this runs the request in a pooled thread.
http_application = WSGIMiddleware(get_wsgi_application(), workers=MAX_REQUEST_THREADS)  # type: ignore[arg-type]

# Consumers import models, which need the set-up that `get_wsgi_application` performs.
from community.consumers import LivePinConsumer  # noqa: E402

# Django's type stubs accept only HTTP views in a URL pattern.
websocket_routes: list[Any] = [
    path("pins/live", LivePinConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_routes)}
)
