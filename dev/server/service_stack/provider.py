import json
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread
from typing import Any
from urllib.parse import parse_qs, urlsplit

from service_stack.processes import HOST, find_free_port

ADDRESS_COORDINATES = {"lat": 39.9563, "lon": -82.9969}


def build_provider_response(address: str) -> dict[str, Any]:
    """Matches the house number of `address` on one street, in the Census Geocoder's format."""
    house_number, *_ = address.split()
    address_match = {
        "matchedAddress": f"{house_number} MAIN ST, COLUMBUS, OH, 43215",
        "addressComponents": {"city": "COLUMBUS", "state": "OH", "zip": "43215"},
        "coordinates": {"x": ADDRESS_COORDINATES["lon"], "y": ADDRESS_COORDINATES["lat"]},
        "tigerLine": {"tigerLineId": "1", "side": "L"},
    }
    return {"result": {"addressMatches": [address_match]}}


class _ConcurrentHttpServer(ThreadingHTTPServer):
    request_queue_size = 256


class ProviderServer:
    """An address provider whose responses wait while `is_responding` is cleared."""

    def __init__(self) -> None:
        self.port = find_free_port()
        self.requested_addresses: list[str] = []
        self.is_responding = Event()
        self.is_responding.set()

    def start(self) -> None:
        provider = self

        class RequestHandler(BaseHTTPRequestHandler):
            def do_GET(self) -> None:
                (address,) = parse_qs(urlsplit(self.path).query)["address"]
                provider.requested_addresses.append(address)
                provider.is_responding.wait()
                # The API disconnects when its deadline passes.
                with suppress(ConnectionError):
                    self.send_response_only(200)
                    self.end_headers()
                    self.wfile.write(json.dumps(build_provider_response(address)).encode())

        self._server = _ConcurrentHttpServer((HOST, self.port), RequestHandler)
        Thread(target=self._server.serve_forever, daemon=True).start()

    def stop(self) -> None:
        self.is_responding.set()
        self._server.shutdown()
        self._server.server_close()
