import ssl
from contextlib import contextmanager

import pytest

from integration_tests.clients import ApiClient, create_direct_client
from service_stack.nginx import create_nginx
from service_stack.processes import wait_until
from service_stack.stack import run_service_stack


@pytest.fixture(scope="session")
def stack():
    with run_service_stack() as service_stack:
        yield service_stack


@pytest.fixture(scope="session", autouse=True)
def worker(stack):
    return stack.start_celery("worker")


@pytest.fixture(scope="session")
def api_processes(stack):
    return [stack.start_daphne("api"), stack.start_daphne("api")]


@pytest.fixture(scope="session")
def nginx(stack, api_processes):
    api_ports = [process.port for process in api_processes]
    proxy = create_nginx(stack.directory, api_ports, stack.start_daphne("admin").port)
    stack.start_service(proxy.process)
    return proxy


@pytest.fixture
def direct_client(stack, api_processes):
    """A signed-in client of the first Daphne process."""
    client = create_direct_client(api_processes[0])
    client.sign_in(stack.smtp)
    return client


@pytest.fixture
def proxy_client(nginx, direct_client):
    """A signed-in client of nginx."""
    headers = {"Authorization": direct_client.headers["Authorization"]}
    ssl_context = nginx.create_ssl_context()
    # TLS 1.3 sends session tickets after the handshake. websockets.sync reads them in one
    # thread while another writes the request, and an SSLSocket is not thread-safe.
    ssl_context.maximum_version = ssl.TLSVersion.TLSv1_2
    return ApiClient(nginx.process.port, ssl_context=ssl_context, headers=headers)


@pytest.fixture
def stop_temporarily():
    @contextmanager
    def stop_services(*services):
        for service in services:
            service.stop()
        try:
            yield
        finally:
            for service in services:
                service.start()

    return stop_services


@pytest.fixture(autouse=True)
def wait_for_healthy_processes(api_processes):
    """A process that was idle during a PostgreSQL restart fails the request that detects it."""
    clients = [create_direct_client(process) for process in api_processes]
    wait_until(lambda: all(client.get("/health").is_success for client in clients))
