"""The cache, rate limits, channel layer and task broker, which all processes share in Redis."""

from config.setting_groups.base import env

REDIS_URL = env.str("REDIS_URL")

_POOL_OPTIONS = {
    "socket_connect_timeout": 2,
    "socket_timeout": 2,
    # A full pool raises instead of waiting. The default of 100 is below the request thread count,
    # and below the number of sockets that reconnect at once after a restart.
    "max_connections": 2000,
}

CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": _POOL_OPTIONS,
    },
}

RATE_LIMIT_STORAGE_URL = REDIS_URL
RATE_LIMIT_STORAGE_OPTIONS = _POOL_OPTIONS

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        # socket_timeout must exceed the layer's 5 s blocking read.
        "CONFIG": {"hosts": [{"address": REDIS_URL, **_POOL_OPTIONS, "socket_timeout": 10}]},
    },
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {**_POOL_OPTIONS, "max_retries": 0}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1, "interval_start": 0}
