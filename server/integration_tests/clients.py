"""Calls the API over the network, as the app does."""

from itertools import count

import httpx
from websockets.sync.client import connect

from backups.tests.factories import build_payload, build_upload_body
from service_stack.processes import HOST, TIMEOUT_SECONDS
from service_stack.provider import ADDRESS_COORDINATES

# All tests share one stack, so each uses its own accounts, addresses and rate limits.
_unique_numbers = count(1)


def build_unique_email():
    return f"driver{next(_unique_numbers)}@example.com"


def build_unique_client_ip():
    return f"2001:db8:{next(_unique_numbers):x}::1"


class ApiClient(httpx.Client):
    def __init__(self, port, *, ssl_context=None, headers=None):
        self.ssl_context = ssl_context
        super().__init__(
            base_url=f"{'https' if ssl_context else 'http'}://{HOST}:{port}",
            headers=headers,
            verify=ssl_context or False,
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
            limits=httpx.Limits(max_keepalive_connections=0),
        )

    def request_code(self, email=None):
        return self.post("/auth/request", json={"email": email or build_unique_email()})

    def sign_in(self, smtp):
        email = build_unique_email()
        self.request_code(email).raise_for_status()
        body = {"email": email, "code": smtp.wait_for_code(email)}
        token = self.post("/auth/verify", json=body).raise_for_status().json()["token"]
        self.headers["Authorization"] = f"Bearer {token}"

    def search_addresses(self, query=None):
        """The default `query` is one that is not cached."""
        query = query or f"{next(_unique_numbers)} Main St, Columbus"
        return self.get("/search", params={"state": "OH", "q": query})

    def create_place_key(self):
        return self.search_addresses().raise_for_status().json()["results"][0]["providerRef"]

    def get_pin(self, place_key):
        return self.get("/pins", params={"placeKey": place_key})

    def contribute_pin(self, place_key):
        return self.post("/contributions", json={"placeKey": place_key, **ADDRESS_COORDINATES})

    def upload_snapshot(self, note_text="Ring the bell twice"):
        return self.post("/snapshots", json=build_upload_body(build_payload(note_text)))

    def download_note_texts(self):
        """Returns the note of each snapshot, newest first."""
        return [
            self.get(f"/snapshots/{summary['id']}").json()["payload"]["notes"][0]["text"]
            for summary in self.get("/snapshots").raise_for_status().json()
        ]

    def open_live_socket(self, place_key):
        url = self.base_url.copy_with(
            scheme="wss" if self.ssl_context else "ws",
            path="/pins/live",
            params={"placeKey": place_key},
        )
        return connect(str(url), ssl=self.ssl_context, proxy=None, open_timeout=TIMEOUT_SECONDS)


def create_direct_client(api_process, client_ip=None):
    """Reaches one Daphne process, with the headers that nginx would add."""
    headers = {
        "X-Forwarded-Proto": "https",
        "X-Forwarded-For": client_ip or build_unique_client_ip(),
    }
    return ApiClient(api_process.port, headers=headers)
