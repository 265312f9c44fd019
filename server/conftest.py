import hypothesis
import pytest
from django.core.cache import cache
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory, create_authenticated_client
from common.rate_limits import rate_limiter
from config.setting_groups import admin as admin_settings

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def reset_cache_and_rate_limits():
    cache.clear()
    rate_limiter.storage.reset()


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


@pytest.fixture
def frozen_clock(time_machine):
    """Time advances only through `frozen_clock.shift`."""
    time_machine.move_to(timezone.now().replace(microsecond=0), tick=False)
    return time_machine


@pytest.fixture
def admin_site(settings):
    settings.ROOT_URLCONF = admin_settings.ROOT_URLCONF
    settings.MIDDLEWARE = admin_settings.MIDDLEWARE
    settings.SERVESTATIC_USE_FINDERS = admin_settings.SERVESTATIC_USE_FINDERS
