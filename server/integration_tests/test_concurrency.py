import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from functools import partial
from itertools import chain

import pytest

from common.tests.concurrency import run_concurrently
from common.tests.responses import count_statuses
from integration_tests.clients import build_unique_client_ip, create_direct_client
from service_stack.processes import TIMEOUT_SECONDS, wait_until


def test_two_processes_share_a_rate_limit_exactly(api_processes):
    client_ip = build_unique_client_ip()
    clients = [create_direct_client(process, client_ip) for process in api_processes]

    responses = run_concurrently([client.request_code for client in clients] * 20)

    assert count_statuses(responses) == {202: 20, 429: 20}


@pytest.mark.parametrize("socket_count", [1, 200])
def test_sockets_receive_a_change_from_another_process(api_processes, direct_client, socket_count):
    place_key = direct_client.create_place_key()
    other_client = create_direct_client(api_processes[1])

    with ExitStack() as exit_stack:
        live_sockets = run_concurrently(
            [lambda: exit_stack.enter_context(other_client.open_live_socket(place_key))]
            * socket_count
        )
        direct_client.contribute_pin(place_key).raise_for_status()
        messages = [json.loads(live_socket.recv(TIMEOUT_SECONDS)) for live_socket in live_sockets]

    assert messages == [{"placeKey": place_key}] * socket_count


def test_200_concurrent_clients_all_succeed(stack, api_processes):
    def run_reader(client):
        return [client.get_pin("unknown") for _ in range(3)]

    def run_writer(client):
        client.sign_in(stack.smtp)
        return [client.contribute_pin(client.create_place_key()), client.upload_snapshot()]

    responses = run_concurrently(
        [
            partial(run_client, create_direct_client(process))
            for process in api_processes
            for run_client in [run_reader] * 90 + [run_writer] * 10
        ]
    )

    assert count_statuses(chain.from_iterable(responses)) == {200: 180 * 3 + 20, 201: 20}


def test_searches_waiting_on_the_provider_do_not_block_pins(stack, direct_client):
    # Twice the size of the connection pool.
    search_count = 20
    stack.provider.requested_addresses.clear()
    stack.provider.is_responding.clear()

    with ThreadPoolExecutor(search_count) as executor:
        try:
            searches = [
                executor.submit(direct_client.search_addresses) for _ in range(search_count)
            ]
            wait_until(lambda: len(stack.provider.requested_addresses) == search_count)
            pin_response = direct_client.get_pin("unknown")
        finally:
            stack.provider.is_responding.set()

    assert pin_response.json() == {"pin": None}
    assert {search.result().status_code for search in searches} == {200}
