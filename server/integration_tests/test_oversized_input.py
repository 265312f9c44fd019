"""Input passes through nginx to Daphne processes whose memory is capped."""

import json
from itertools import repeat

import psutil
import pytest
from websockets import CloseCode, ConnectionClosed

from backups.tests.factories import build_payload, build_upload_body
from common.tests.responses import get_error
from service_stack.processes import TIMEOUT_SECONDS

MEBIBYTE = 1024 * 1024
MAX_MEMORY_GROWTH_BYTES = 384 * MEBIBYTE
OVERSIZED_MEBIBYTE_COUNT = 512
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture(autouse=True)
def cap_memory(api_processes, proxy_client):
    processes = [psutil.Process(api_process.pid) for api_process in api_processes]
    initial_limit, hard_limit = processes[0].rlimit(psutil.RLIMIT_DATA)
    for process in processes:
        limit_bytes = process.memory_info().data + MAX_MEMORY_GROWTH_BYTES
        process.rlimit(psutil.RLIMIT_DATA, (limit_bytes, hard_limit))

    yield

    for process in processes:
        process.rlimit(psutil.RLIMIT_DATA, (initial_limit, hard_limit))
    for api_process in api_processes:
        assert "MemoryError" not in api_process.log_path.read_text()
    assert proxy_client.get("/health").status_code == 200


def generate_oversized_chunks():
    return repeat(b" " * MEBIBYTE, OVERSIZED_MEBIBYTE_COUNT)


@pytest.mark.parametrize("path", ["/snapshots", "/contributions", "/unknown"])
@pytest.mark.parametrize(
    "length_header",
    [{"Content-Length": str(OVERSIZED_MEBIBYTE_COUNT * MEBIBYTE)}, {}],
    ids=["declared length", "chunked"],
)
def test_oversized_body_gives_413(proxy_client, path, length_header):
    response = proxy_client.post(
        path, content=generate_oversized_chunks(), headers=JSON_HEADERS | length_header
    )

    assert get_error(response) == (413, "payload_too_large")


def test_deeply_nested_body_gives_400(proxy_client):
    response = proxy_client.post("/snapshots", content=b"[" * MEBIBYTE, headers=JSON_HEADERS)

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize("item", [b"{},", b"[],", b"0.5,", b'"ab",'])
def test_body_with_millions_of_values_gives_413(proxy_client, item):
    body = b"[" + item * (31 * MEBIBYTE // len(item)) + b"0]"

    response = proxy_client.post("/snapshots", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


def test_snapshot_near_both_limits_is_stored_and_returned(proxy_client):
    place_ids = [f"place-{index}" for index in range(20_000)]
    payload = build_payload(
        places=[{"id": place_id, "customName": "Dock 🚪"} for place_id in place_ids],
        notes=[{"placeId": place_id, "text": "a, [b], {c}, " * 118} for place_id in place_ids],
    )
    body = json.dumps(build_upload_body(payload), ensure_ascii=False).encode()
    assert len(body) > 30 * MEBIBYTE

    summary = proxy_client.post("/snapshots", content=body, headers=JSON_HEADERS).json()
    response = proxy_client.get(f"/snapshots/{summary['id']}")

    assert response.headers["Content-Length"] == str(len(response.content))
    assert response.json()["payload"] == payload


@pytest.mark.parametrize(
    "create_message",
    [lambda: bytes(64 * MEBIBYTE), lambda: repeat(bytes(1024), 64 * 1024)],
    ids=["one frame", "small fragments"],
)
def test_oversized_socket_message_never_reaches_the_consumer(proxy_client, create_message):
    def exchange_message(live_socket):
        live_socket.send(create_message())
        live_socket.recv(TIMEOUT_SECONDS)

    with proxy_client.open_live_socket("unknown") as live_socket, pytest.raises(ConnectionClosed):
        exchange_message(live_socket)

    assert live_socket.close_code in (CloseCode.MESSAGE_TOO_BIG, CloseCode.ABNORMAL_CLOSURE)
