import pytest
from limits import RateLimitItemPerMinute
from rest_framework.test import APIRequestFactory

from common.errors import RateLimitedError
from common.rate_limits import ClientIpThrottle


class SingleRequestThrottle(ClientIpThrottle):
    scope = "test"
    limit = RateLimitItemPerMinute(1)


def check_throttle(peer_ip, forwarded_for=None):
    headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
    request = APIRequestFactory().get("/", REMOTE_ADDR=peer_ip, headers=headers)
    return SingleRequestThrottle().allow_request(request, view=None)


def set_proxy_count(settings, proxy_count):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}


def test_retry_after_is_the_rest_of_the_window(frozen_clock):
    check_throttle("192.0.2.1")
    frozen_clock.shift(45)

    with pytest.raises(RateLimitedError) as raised:
        check_throttle("192.0.2.1")
    assert raised.value.headers == {"Retry-After": "15"}


@pytest.mark.parametrize(
    ("first_ip", "second_ip"),
    [
        ("192.0.2.1", "192.0.2.2"),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2"),
        ("2001:db8:0:1::1", "2001:db8:0:2::1"),
    ],
)
def test_clients_have_separate_limits(first_ip, second_ip):
    check_throttle(first_ip)

    assert check_throttle(second_ip)


def test_addresses_of_one_ipv6_prefix_share_a_limit():
    check_throttle("2001:db8::1")

    with pytest.raises(RateLimitedError):
        check_throttle("2001:db8::2")


def test_clients_behind_a_proxy_have_separate_limits(settings):
    set_proxy_count(settings, 1)
    check_throttle("127.0.0.1", "192.0.2.1")

    assert check_throttle("127.0.0.1", "192.0.2.2")


@pytest.mark.parametrize("proxy_count", [0, 1])
def test_client_supplied_forwarded_address_is_ignored(settings, proxy_count):
    set_proxy_count(settings, proxy_count)
    check_throttle("127.0.0.1", "198.51.100.1, 192.0.2.1")

    with pytest.raises(RateLimitedError):
        check_throttle("127.0.0.1", "198.51.100.2, 192.0.2.1")
