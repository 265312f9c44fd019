"""Caches, coalesces and bounds the requests to the provider."""

import time
from concurrent.futures import Future, ThreadPoolExecutor
from dataclasses import asdict
from datetime import timedelta
from threading import BoundedSemaphore, Lock
from weakref import WeakValueDictionary

from django.core.cache import DEFAULT_CACHE_ALIAS, caches
from django.utils.crypto import salted_hmac

from addresses.census import ProviderUnavailableError, fetch_matches
from addresses.matches import AddressMatch

MATCHES_TIMEOUT = timedelta(days=7)
# The provider sometimes returns an empty list for a valid address.
EMPTY_RESPONSE_TIMEOUT = timedelta(minutes=5)
MAX_CONCURRENT_REQUESTS = 50
# Each waiting search occupies one of the request threads that all routes share.
MAX_WAITING_SEARCHES = 300

# Django's `cache` proxy would create a backend, and so a Redis connection, for each request.
_cache = caches[DEFAULT_CACHE_ALIAS]
_waiting_semaphore = BoundedSemaphore(MAX_WAITING_SEARCHES)
_executor = ThreadPoolExecutor(MAX_CONCURRENT_REQUESTS, thread_name_prefix="census")
_futures_by_address: WeakValueDictionary[str, Future[list[AddressMatch]]] = WeakValueDictionary()
_futures_lock = Lock()


def get_matches(address: str, deadline: float) -> list[AddressMatch]:
    """Returns the provider's matches, or raises ProviderUnavailableError by `deadline`."""
    # A keyed hash keeps the typed text out of Redis and its logs.
    cache_key = f"census:{salted_hmac(__name__, address, algorithm='sha256').hexdigest()}"
    cached_matches = _cache.get(cache_key)
    if cached_matches is not None:
        return [AddressMatch(**fields) for fields in cached_matches]

    matches = _wait_for_matches(address, deadline)
    timeout = MATCHES_TIMEOUT if matches else EMPTY_RESPONSE_TIMEOUT
    _cache.set(cache_key, [asdict(match) for match in matches], timeout.total_seconds())
    return matches


def _wait_for_matches(address: str, deadline: float) -> list[AddressMatch]:
    if not _waiting_semaphore.acquire(blocking=False):
        raise ProviderUnavailableError(f"{MAX_WAITING_SEARCHES} searches are already waiting")
    try:
        return _submit_request(address, deadline).result(deadline - time.monotonic())
    except TimeoutError:
        raise ProviderUnavailableError("Deadline exceeded") from None
    finally:
        _waiting_semaphore.release()


def _submit_request(address: str, deadline: float) -> Future[list[AddressMatch]]:
    """Searches for the same address share the request that is in progress."""
    with _futures_lock:
        future = _futures_by_address.get(address)
        if future is None or future.done():
            future = _executor.submit(fetch_matches, address, deadline)
            _futures_by_address[address] = future
        return future
