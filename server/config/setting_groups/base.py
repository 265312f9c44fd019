"""Settings that every process shares, apart from those that depend on Redis."""

from datetime import timedelta

import django_stubs_ext
import environ
from celery.schedules import crontab
from django.core.exceptions import ImproperlyConfigured

django_stubs_ext.monkeypatch()

env = environ.Env()

# Any token holder can test guesses of the key offline.
_MIN_SECRET_KEY_LENGTH = 32

SECRET_KEY = env.str("SECRET_KEY")
if len(SECRET_KEY) < _MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY must have at least {_MIN_SECRET_KEY_LENGTH} characters")

ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
NUM_PROXIES = env.int("NUM_PROXIES", default=0)
CENSUS_GEOCODER_URL = env.str(
    "CENSUS_GEOCODER_URL", default="https://geocoding.geo.census.gov/geocoder"
)

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "addresses",
    "community",
    "backups",
]

MIDDLEWARE = ["django.middleware.security.SecurityMiddleware", "common.middleware.forbid_caching"]

# The API serves no HTML and reads no cookie, so it needs no session, message, CSRF or frame
# middleware. The admin settings install them and run these checks.
SILENCED_SYSTEM_CHECKS = [
    "admin.E408",
    "admin.E409",
    "admin.E410",
    "security.W002",
    "security.W003",
]

ROOT_URLCONF = "config.urls"
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False
STATIC_URL = "static/"

AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

DATABASES = {"default": env.db_url("DATABASE_URL")}
if DATABASES["default"].get("ENGINE") != "django.db.backends.postgresql":
    raise ImproperlyConfigured(
        "DATABASE_URL must have the form postgresql://user:password@localhost/doormark"
    )
DATABASES["default"]["OPTIONS"] = {
    "connect_timeout": 5,
    **DATABASES["default"].get("OPTIONS", {}),
    "pool": {
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        # Below the app's 15 s request timeout, so that an outage gives it a 503.
        "timeout": 10,
        # Bounds the pool's exponential backoff, and so the recovery time after an outage.
        "reconnect_timeout": 5,
    },
}

STORAGES = {
    "default": {
        "BACKEND": "backups.storage.DurableFileSystemStorage",
        "OPTIONS": {
            "location": env.str("SNAPSHOT_DIRECTORY"),
            "file_permissions_mode": 0o600,
            "directory_permissions_mode": 0o700,
        },
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="Doormark <no-reply@doormark.app>")

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "common.negotiation.SingleRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "common.error_handlers.handle_api_exception",
    "NUM_PROXIES": NUM_PROXIES,
}

SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=90)}

SPECTACULAR_SETTINGS = {
    "TITLE": "Doormark API",
    "DESCRIPTION": "Address search, email sign-in, community pins and account backups.",
    "VERSION": "1.0.0",
    "ENUM_NAME_OVERRIDES": {"ErrorCode": "common.errors.ErrorCode"},
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "common.openapi.forbid_unknown_properties",
    ],
}

CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "delete-expired-credentials": {
        "task": "accounts.tasks.delete_expired_credentials",
        "schedule": crontab(minute="10"),
    },
    "delete-orphaned-files": {
        "task": "backups.tasks.delete_orphaned_files",
        "schedule": crontab(minute="40"),
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "common.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        },
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        # Removes Django's default handlers, which bypass the formatter.
        "django": {"handlers": []},
        "django.request": {"level": "ERROR"},
        # At INFO, httpx logs the URL of each provider request.
        "httpx": {"level": "WARNING"},
        "httpcore": {"level": "WARNING"},
    },
}
