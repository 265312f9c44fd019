"""Settings for pytest and mypy. They use PostgreSQL and no other service."""

import os

import development.environment

# isort: split
from config.setting_groups.base import *
from config.setting_groups.base import DATABASES, REST_FRAMEWORK
from development.in_process_settings import *

# The process id keeps concurrent runs apart. NAME is replaced too, so that no code path can
# connect to the development database.
_DATABASE_NAME = f"test_doormark_{os.getpid()}"
DATABASES["default"] |= {"NAME": _DATABASE_NAME, "TEST": {"NAME": _DATABASE_NAME}}
# Concurrency tests start more threads than the pool has connections.
DATABASES["default"]["OPTIONS"]["pool"]["timeout"] = 60

CENSUS_GEOCODER_URL = "http://census.invalid/geocoder"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
REST_FRAMEWORK["TEST_REQUEST_DEFAULT_FORMAT"] = "json"
