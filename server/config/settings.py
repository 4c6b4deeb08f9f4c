"""Production settings. Every deployment-specific value comes from the environment."""

import os
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
from django.core.exceptions import ImproperlyConfigured

# Makes Django's generic classes subscriptable at runtime, as the type annotations require.
django_stubs_ext.monkeypatch()

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

REQUIRED_VARIABLES = ["ALLOWED_HOSTS", "DATABASE_URL", "EMAIL_URL", "REDIS_URL", "SECRET_KEY"]
if missing_variables := [name for name in REQUIRED_VARIABLES if not os.environ.get(name)]:
    raise ImproperlyConfigured(
        f"required environment variables are unset or empty: {', '.join(missing_variables)}"
    )

# django-environ would read a random key that starts with "$" as the name of another variable.
SECRET_KEY = os.environ["SECRET_KEY"]
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
REDIS_URL = env.str("REDIS_URL")

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "fairday",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    # Sets Content-Length, so that a 413 is complete while the request body is still arriving.
    "django.middleware.common.CommonMiddleware",
    "fairday.api.body_limits.middleware.BodyLimitMiddleware",
    "fairday.api.compression.JsonGZipMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
TIME_ZONE = "UTC"
USE_I18N = False

# Database

DATABASES = {"default": {**env.db_url("DATABASE_URL"), "ENGINE": "config.postgresql"}}
DATABASES["default"]["OPTIONS"] = {
    "connect_timeout": 2,
    # In milliseconds. Bounds the wait on a connection whose host has stopped responding.
    "tcp_user_timeout": 5000,
    "pool": {
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=8),
        "timeout": 10,
        # The next request reconnects. The pool's own backoff would outlast the outage.
        "reconnect_timeout": 1,
    },
    **DATABASES["default"].get("OPTIONS", {}),
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Accounts

AUTH_USER_MODEL = "fairday.User"
PASSWORD_HASHERS = ["config.hashers.OwaspArgon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

# Transport security

SECURE_SSL_REDIRECT = env.bool("SECURE_SSL_REDIRECT", default=True)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# File storage

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
}
if "S3_BUCKET_NAME" in env:
    from botocore.config import Config  # type: ignore[import-untyped]

    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": env.str("S3_BUCKET_NAME"),
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
            # boto3's default timeouts and retries would hold a request for minutes in an outage.
            "client_config": Config(
                connect_timeout=2, read_timeout=10, retries={"total_max_attempts": 2}
            ),
        },
    }

# Mail

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="Fairday <fairday@localhost>")

# Background tasks and live updates

CELERY_BROKER_URL = REDIS_URL
CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    },
}
EVENT_SENDER = "fairday.event_buffer.buffer_event"
PUSH_SENDER = env.str("PUSH_SENDER", default="fairday.push.ChannelsPushSender")
# Bounds how long a WebSocket outlives a deleted token whose revocation event was lost.
SOCKET_TOKEN_CHECK_SECONDS = 300

# API

USER_THROTTLE_RATE = env.str("USER_THROTTLE_RATE", default="1200/minute")
CACHES = {
    "default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"},
    "user_throttle": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "LOCATION": "user_throttle",
        "OPTIONS": {"MAX_ENTRIES": 20_000},
    },
}
REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["fairday.api.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["fairday.api.json_parser.Utf8JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["fairday.api.json_renderer.CamelCaseRenderer"],
    "DEFAULT_SCHEMA_CLASS": "fairday.api.schema.ErrorAwareSchema",
    "DEFAULT_THROTTLE_CLASSES": ["fairday.api.user_throttle.UserThrottle"],
    "EXCEPTION_HANDLER": "fairday.api.error_responses.handle_api_exception",
    "NUM_PROXIES": env.int("NUM_PROXIES", default=1),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Fairday API",
    "VERSION": "0.1.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_NAME_OVERRIDES": {
        "BookingState": "fairday.models.bookings.BookingState",
        "ImportErrorCode": "fairday.importing.problems.ImportErrorCode",
        "ImportField": "fairday.importing.fields.ImportField",
        "ImportWarningCode": "fairday.importing.problems.ImportWarningCode",
        "InvitedRole": "fairday.api.invitations.serializers.INVITED_ROLES",
        "Role": "fairday.models.accounts.Role",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
    ],
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "plain": {
            "class": "config.log_formatting.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        # Django logs every 4xx response at WARNING; a burst of bookings gets thousands of 409s.
        "django.request": {"level": "ERROR"},
        # pypdf's warnings quote the content of the résumé that it parses.
        "pypdf": {"level": "CRITICAL"},
    },
}
