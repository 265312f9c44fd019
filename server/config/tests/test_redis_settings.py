import runpy

import pytest
from channels_redis.core import RedisChannelLayer
from limits.storage import storage_from_string

from config.asgi import MAX_REQUEST_THREADS


@pytest.fixture
def redis_settings(monkeypatch):
    """No test here connects: a pool opens its connections on demand."""
    monkeypatch.setenv("REDIS_URL", "redis://redis.invalid")
    return runpy.run_module("config.setting_groups.redis")


def test_rate_limit_pool_has_a_connection_for_each_request_thread(redis_settings):
    storage = storage_from_string(
        redis_settings["RATE_LIMIT_STORAGE_URL"], **redis_settings["RATE_LIMIT_STORAGE_OPTIONS"]
    )

    assert storage.get_connection().connection_pool.max_connections >= MAX_REQUEST_THREADS


def test_channel_layer_pool_admits_1000_sockets_that_connect_at_once(redis_settings):
    channel_layer = RedisChannelLayer(**redis_settings["CHANNEL_LAYERS"]["default"]["CONFIG"])

    assert channel_layer.create_pool(0).max_connections > 1000
