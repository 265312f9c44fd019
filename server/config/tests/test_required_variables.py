import runpy

import pytest
from django.core.exceptions import ImproperlyConfigured

from config.setting_groups import base


def load_setting_groups():
    runpy.run_path(base.__file__)
    runpy.run_module("config.setting_groups.redis")


@pytest.fixture(autouse=True)
def redis_url(monkeypatch):
    """The test settings have already set every other variable."""
    monkeypatch.setenv("REDIS_URL", "redis://redis.invalid")


@pytest.mark.parametrize(
    "name",
    ["SECRET_KEY", "ALLOWED_HOSTS", "DATABASE_URL", "REDIS_URL", "EMAIL_URL", "SNAPSHOT_DIRECTORY"],
)
def test_missing_variable_is_refused(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ImproperlyConfigured, match=name):
        load_setting_groups()


@pytest.mark.parametrize(
    ("name", "value"),
    [("SECRET_KEY", ""), ("SECRET_KEY", "changeme"), ("DATABASE_URL", "sqlite:///a")],
)
def test_unusable_value_is_refused(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ImproperlyConfigured, match=name):
        load_setting_groups()
