"""Production settings of the admin site."""

from config.settings import *

# isort: split
from config.setting_groups.admin import *
