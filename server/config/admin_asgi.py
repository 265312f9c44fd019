"""The admin site. It runs as its own process, on a port that is not public."""

import os

from django.core.asgi import get_asgi_application

# Importing the `config` package has already set the API's settings as the default.
if os.environ["DJANGO_SETTINGS_MODULE"] == "config.settings":
    os.environ["DJANGO_SETTINGS_MODULE"] = "config.admin_settings"

application = get_asgi_application()
