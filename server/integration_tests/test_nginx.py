import json
from collections import Counter
from contextlib import ExitStack
from http.client import HTTPSConnection

import pytest
from websockets import InvalidStatus

from common.tests.responses import get_error
from integration_tests.clients import (
    ApiClient,
    build_unique_client_ip,
    build_unique_email,
)
from service_stack.processes import HOST, TIMEOUT_SECONDS, wait_until

PRIVATE_TEXT = "Zebulon"


@pytest.fixture
def admin_site_client(nginx):
    return ApiClient(nginx.admin_port, ssl_context=nginx.create_ssl_context())


def test_serves_the_api_over_tls_with_hsts(nginx):
    client = ApiClient(nginx.process.port, ssl_context=nginx.create_ssl_context())

    response = client.get_pin("unknown")

    assert response.json() == {"pin": None}
    assert response.headers["Strict-Transport-Security"].startswith("max-age=31536000")


def test_redirects_http_to_https(nginx):
    response = ApiClient(nginx.http_port).get("/health")

    assert response.status_code == 308
    assert response.headers["Location"] == "https://api.example.com/health"


def test_upgrades_the_live_socket(proxy_client):
    place_key = proxy_client.create_place_key()

    with proxy_client.open_live_socket(place_key) as live_socket:
        proxy_client.contribute_pin(place_key).raise_for_status()

        assert json.loads(live_socket.recv(TIMEOUT_SECONDS)) == {"placeKey": place_key}


def test_refuses_more_than_100_sockets_from_one_client(proxy_client):
    with ExitStack() as exit_stack:
        for _ in range(100):
            exit_stack.enter_context(proxy_client.open_live_socket("unknown"))

        with pytest.raises(InvalidStatus, match="503"):
            exit_stack.enter_context(proxy_client.open_live_socket("unknown"))


def test_refuses_a_ninth_concurrent_upload_from_one_client(nginx, proxy_client):
    headers = {"Content-Length": "1", "Expect": "100-continue"}

    with ExitStack() as exit_stack:
        for _ in range(8):
            connection = HTTPSConnection(HOST, nginx.process.port, context=proxy_client.ssl_context)
            exit_stack.callback(connection.close)
            connection.request("POST", "/snapshots", headers=headers)
            # Waits for "100 Continue", which shows that the upload has begun.
            connection.sock.recv(1024)

        assert get_error(proxy_client.upload_snapshot()) == (503, "service_unavailable")
        assert proxy_client.get("/snapshots").status_code == 200


@pytest.mark.parametrize(
    ("path", "max_size_bytes"),
    [("/auth/verify", 4096), ("/contributions", 4096), ("/snapshots", 32 * 1024 * 1024)],
)
def test_limits_the_body_of_each_route(proxy_client, path, max_size_bytes):
    def post_body(size_bytes):
        headers = {"Content-Type": "application/json"}
        return proxy_client.post(path, content=b"{}".ljust(size_bytes), headers=headers)

    assert get_error(post_body(max_size_bytes)) == (400, "invalid_request")
    assert post_body(max_size_bytes + 1).json() == {
        "code": "payload_too_large",
        "message": "The request body is too large.",
    }


def test_rate_limit_ignores_a_client_supplied_forwarded_address(proxy_client):
    status_codes = Counter()
    for _ in range(21):
        proxy_client.headers["X-Forwarded-For"] = build_unique_client_ip()
        status_codes[proxy_client.request_code().status_code] += 1

    assert status_codes == {202: 20, 429: 1}


def test_uses_the_remaining_api_process(api_processes, proxy_client, stop_temporarily):
    with stop_temporarily(api_processes[0]):
        assert {proxy_client.upload_snapshot().status_code for _ in range(4)} == {201}


def test_returns_an_api_error_when_no_process_runs(api_processes, proxy_client, stop_temporarily):
    with stop_temporarily(*api_processes):
        assert get_error(proxy_client.upload_snapshot()) == (503, "service_unavailable")

    assert proxy_client.upload_snapshot().status_code == 201


def test_no_log_contains_a_query_string(
    stack, nginx, api_processes, proxy_client, admin_site_client, stop_temporarily
):
    def send_requests():
        proxy_client.search_addresses(f"1 {PRIVATE_TEXT} St, Columbus")
        proxy_client.get_pin(PRIVATE_TEXT)

    parameters = {"q": PRIVATE_TEXT}
    proxy_client.headers["Referer"] = f"https://api.example.com/search?q={PRIVATE_TEXT}"
    for services in ([stack.provider], [stack.redis], api_processes):
        with stop_temporarily(*services):
            send_requests()
    send_requests()
    with proxy_client.open_live_socket(PRIVATE_TEXT) as live_socket:
        live_socket.send(PRIVATE_TEXT)
    proxy_client.post("/search", params=parameters, content=bytes(5000))
    ApiClient(nginx.http_port).get("/search", params=parameters)
    admin_site_client.get("/admin/", params=parameters)
    proxy_client.get("/last-request", params=parameters)
    wait_until(lambda: "GET /last-request 404" in (stack.directory / "doormark.log").read_text())

    for log_path in stack.directory.glob("*.log"):
        assert PRIVATE_TEXT.lower() not in log_path.read_text().lower(), log_path.name


@pytest.mark.parametrize("path", ["/admin/", "/admin/login/", "/static/admin/css/base.css"])
def test_public_port_does_not_serve_the_admin(proxy_client, path):
    assert get_error(proxy_client.get(path)) == (404, "not_found")


def test_operator_signs_in_on_the_admin_port(stack, admin_site_client):
    email, password = build_unique_email(), "operator-test-password"
    stack.run_python(
        *("manage.py", "createsuperuser", "--no-input", "--email", email),
        DJANGO_SUPERUSER_PASSWORD=password,
    )
    csrf_token = admin_site_client.get("/admin/login/").cookies["csrftoken"]

    response = admin_site_client.post(
        "/admin/login/?next=/admin/",
        data={"username": email, "password": password, "csrfmiddlewaretoken": csrf_token},
        headers={"Origin": str(admin_site_client.base_url)},
        follow_redirects=True,
    )

    assert (response.status_code, response.url.path) == (200, "/admin/")


def test_admin_port_serves_static_files(admin_site_client):
    assert admin_site_client.get("/static/admin/css/base.css").status_code == 200
