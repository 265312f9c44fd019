"""Development settings of the admin site."""

from development.settings import *

# isort: split
from config.setting_groups.admin import *
