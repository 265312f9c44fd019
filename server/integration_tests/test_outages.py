"""Each test stops one service. No server process is restarted."""

import psutil
import pytest
from websockets import ConnectionClosed

from common.tests.concurrency import run_concurrently
from common.tests.responses import get_error
from integration_tests.clients import build_unique_email
from service_stack.processes import TIMEOUT_SECONDS, wait_until

SERVICE_UNAVAILABLE = (503, "service_unavailable")
PROVIDER_UNAVAILABLE = (503, "provider_unavailable")


@pytest.fixture
def place_key(direct_client):
    return direct_client.create_place_key()


def test_routes_return_503_without_postgres(stack, direct_client, place_key, stop_temporarily):
    with stop_temporarily(stack.postgres):
        responses = run_concurrently(
            [
                lambda: direct_client.get("/health"),
                lambda: direct_client.get_pin(place_key),
                lambda: direct_client.contribute_pin(place_key),
                lambda: direct_client.get("/snapshots"),
                lambda: direct_client.post("/auth/refresh"),
                lambda: direct_client.delete("/account"),
                direct_client.search_addresses,
                direct_client.request_code,
                direct_client.upload_snapshot,
            ]
        )

    assert set(map(get_error, responses)) == {SERVICE_UNAVAILABLE}


def test_acknowledged_writes_survive_a_postgres_crash(stack, direct_client, place_key):
    expected_pin = direct_client.contribute_pin(place_key).json()["pin"]
    direct_client.upload_snapshot("before").raise_for_status()

    stack.postgres.stop()
    stack.postgres.start()
    wait_until(lambda: direct_client.upload_snapshot("after").is_success)

    assert direct_client.get_pin(place_key).json()["pin"] == expected_pin
    assert direct_client.download_note_texts() == ["after", "before"]


def test_pins_work_without_redis(stack, direct_client, place_key, stop_temporarily):
    with stop_temporarily(stack.redis):
        expected_pin = direct_client.contribute_pin(place_key).json()["pin"]

        assert direct_client.get_pin(place_key).json()["pin"] == expected_pin


def test_pins_work_while_redis_does_not_respond(stack, direct_client, place_key, request):
    redis_process = psutil.Process(stack.redis.pid)
    redis_process.suspend()
    request.addfinalizer(redis_process.resume)

    expected_pin = direct_client.contribute_pin(place_key).json()["pin"]

    assert direct_client.get_pin(place_key).json()["pin"] == expected_pin


def test_backups_and_account_deletion_work_without_redis(stack, direct_client, stop_temporarily):
    with stop_temporarily(stack.redis):
        for note_text in "abcdef":
            direct_client.upload_snapshot(note_text).raise_for_status()

        assert direct_client.download_note_texts() == list("fedcb")
        assert direct_client.delete("/account").status_code == 204


def test_rate_limited_routes_return_503_without_redis(stack, direct_client, stop_temporarily):
    with stop_temporarily(stack.redis):
        assert get_error(direct_client.search_addresses()) == SERVICE_UNAVAILABLE
        assert get_error(direct_client.request_code()) == SERVICE_UNAVAILABLE


def test_live_socket_closes_when_redis_stops(stack, direct_client, place_key, stop_temporarily):
    with (
        direct_client.open_live_socket(place_key) as live_socket,
        stop_temporarily(stack.redis),
        pytest.raises(ConnectionClosed),
    ):
        live_socket.recv(TIMEOUT_SECONDS)


def test_sign_in_search_and_live_updates_resume_after_a_redis_restart(stack, direct_client):
    stack.redis.stop()
    stack.redis.start()

    direct_client.sign_in(stack.smtp)
    place_key = direct_client.create_place_key()
    with direct_client.open_live_socket(place_key) as live_socket:
        direct_client.contribute_pin(place_key).raise_for_status()

        assert place_key in live_socket.recv(TIMEOUT_SECONDS)


def test_code_requested_without_smtp_arrives_later(stack, worker, direct_client, stop_temporarily):
    email = build_unique_email()

    with stop_temporarily(stack.smtp):
        assert direct_client.request_code(email).status_code == 202
        wait_until(lambda: "Could not send a sign-in email" in worker.log_path.read_text())

    body = {"email": email, "code": stack.smtp.wait_for_code(email)}
    assert direct_client.post("/auth/verify", json=body).status_code == 200
    assert email not in worker.log_path.read_text()


def test_search_fails_only_while_the_provider_is_stopped(stack, direct_client, stop_temporarily):
    query = "90001 Main St, Columbus"

    with stop_temporarily(stack.provider):
        assert get_error(direct_client.search_addresses(query)) == PROVIDER_UNAVAILABLE

    (result,) = direct_client.search_addresses(query).json()["results"]
    assert result["addressLine"] == "90001 Main St"


def test_cached_search_works_without_the_provider(stack, direct_client, stop_temporarily):
    query = "90002 Main St, Columbus"
    (expected_result,) = direct_client.search_addresses(query).json()["results"]

    with stop_temporarily(stack.provider):
        assert direct_client.search_addresses(query).json()["results"] == [expected_result]
