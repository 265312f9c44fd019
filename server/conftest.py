import hypothesis
import pytest
from django.core.cache import cache
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory, create_authenticated_client
from common.rate_limits import get_rate_limiter

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def reset_cache_and_rate_limits():
    cache.clear()
    get_rate_limiter.cache_clear()


@pytest.fixture(autouse=True)
def snapshot_directory(settings, tmp_path):
    directory = tmp_path / "snapshots"
    storage = settings.STORAGES["default"]
    options = {**storage["OPTIONS"], "location": directory}
    settings.STORAGES = {**settings.STORAGES, "default": {**storage, "OPTIONS": options}}
    return directory


@pytest.fixture
def api_client():
    return APIClient()


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def authenticated_client(user):
    return create_authenticated_client(user)
