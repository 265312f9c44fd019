"""Development settings: plain HTTP, and Redis only when REDIS_URL is set.

DEBUG stays off, so that errors have the same JSON form as in production.
"""

import os

import development.environment

# isort: split
from config.setting_groups.base import *
from config.setting_groups.base import INSTALLED_APPS

if os.environ.get("REDIS_URL"):
    from config.setting_groups.redis import *
else:
    from development.in_process_settings import *  # type: ignore[assignment]

INSTALLED_APPS = [*INSTALLED_APPS, "development"]
