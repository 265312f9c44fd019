"""Settings without a database, so that `makemigrations --check` does not connect to one."""

from development.settings import *

DATABASES = {}
