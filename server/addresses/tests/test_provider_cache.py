import time
from concurrent.futures import ThreadPoolExecutor
from contextvars import Context
from datetime import timedelta
from threading import Event, Semaphore
from unittest.mock import Mock, patch

import pytest
from django.core.cache import caches

from addresses import provider_cache
from addresses.census import ProviderUnavailableError
from addresses.tests.factories import AddressMatchFactory


def get_matches(address="100 MAIN ST, OH", timeout_seconds=60):
    return provider_cache.get_matches(address, time.monotonic() + timeout_seconds)


@pytest.mark.parametrize(
    ("match_count", "elapsed_time", "expected_request_count"),
    [
        (1, timedelta(days=6), 1),
        (1, timedelta(days=8), 2),
        (0, timedelta(minutes=4), 1),
        (0, timedelta(minutes=6), 2),
    ],
)
def test_cache_lifetime(provider, time_machine, match_count, elapsed_time, expected_request_count):
    provider.matches = AddressMatchFactory.build_batch(match_count)
    get_matches()

    time_machine.move_to(time.time() + elapsed_time.total_seconds())

    assert get_matches() == provider.matches
    assert len(provider.requests) == expected_request_count


@pytest.fixture
def saturated_executor(monkeypatch):
    release_event = Event()
    with ThreadPoolExecutor(1) as executor:
        executor.submit(release_event.wait)
        executor_spy = Mock(wraps=executor)
        monkeypatch.setattr(provider_cache, "_executor", executor_spy)
        yield executor_spy
        release_event.set()


def test_request_over_the_concurrency_limit_times_out_unsent(provider, saturated_executor):
    with pytest.raises(ProviderUnavailableError, match="Deadline exceeded"):
        get_matches(timeout_seconds=0.01)

    assert provider.requests == []


def test_identical_pending_requests_are_coalesced(saturated_executor):
    for address in ["1 ELM ST, OH", "1 ELM ST, OH", "2 ELM ST, OH"]:
        with pytest.raises(ProviderUnavailableError):
            get_matches(address, timeout_seconds=0)

    assert saturated_executor.submit.call_count == 2


def test_search_over_the_waiting_limit_fails_unsent(provider, monkeypatch):
    monkeypatch.setattr(provider_cache, "_waiting_semaphore", Semaphore(0))

    with pytest.raises(ProviderUnavailableError, match="already waiting"):
        get_matches()

    assert provider.requests == []


def test_search_that_times_out_releases_the_semaphore(saturated_executor, monkeypatch):
    semaphore = Semaphore(1)
    monkeypatch.setattr(provider_cache, "_waiting_semaphore", semaphore)

    with pytest.raises(ProviderUnavailableError):
        get_matches(timeout_seconds=0)

    assert semaphore.acquire(blocking=False)


def test_request_context_creates_no_cache_backend():
    with patch.object(caches, "create_connection") as create_connection:
        Context().run(get_matches)

    create_connection.assert_not_called()
