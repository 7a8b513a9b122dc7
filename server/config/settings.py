"""Settings from the environment. The defaults are for production; see docs/server.md."""

import re
from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import environ
from celery.schedules import crontab
from django.core.exceptions import ImproperlyConfigured

BASE_DIR = Path(__file__).resolve().parent.parent

env = environ.Env()

DEBUG = env.bool("DJANGO_DEBUG", default=False)
SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "adapters",
    "firmware",
    "reports",
    "diagnostics",
    "autocharge",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
TIME_ZONE = "UTC"
USE_I18N = False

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

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "WARNING"}},
}

# Security

SECURE_SSL_REDIRECT = SESSION_COOKIE_SECURE = CSRF_COOKIE_SECURE = not DEBUG
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 0 if DEBUG else int(timedelta(days=365).total_seconds())
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

AUTH_USER_MODEL = "accounts.Account"
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

root_keys_hex = [key.strip() for key in env.str("ADAPTER_ROOT_PUBLIC_KEYS").split(",")]
if not all(re.fullmatch(r"[0-9a-fA-F]{64}", key) for key in root_keys_hex):
    raise ImproperlyConfigured("Each of ADAPTER_ROOT_PUBLIC_KEYS must be 64 hexadecimal digits")
ADAPTER_ROOT_PUBLIC_KEYS = [bytes.fromhex(key) for key in root_keys_hex]

# Fernet keys for the secrets of charging networks. The first encrypts; each can decrypt.
NETWORK_SECRET_KEYS = [key.strip() for key in env.str("NETWORK_SECRET_KEYS").split(",")]
if not all(re.fullmatch(r"[A-Za-z0-9_-]{43}=", key) for key in NETWORK_SECRET_KEYS):
    raise ImproperlyConfigured("Each of NETWORK_SECRET_KEYS must be 32 bytes in URL-safe base64")
NETWORK_TIMEOUT_SECONDS = 10

# scope: (max_request_count, window)
RATE_LIMITS = {
    "code_request_per_email": (5, timedelta(hours=1)),
    "code_request_per_email_daily": (15, timedelta(days=1)),
    "code_request_per_address": (60, timedelta(hours=1)),
    "code_attempt_per_address": (120, timedelta(hours=1)),
    "admin_login_per_address": (20, timedelta(minutes=15)),
    "link_challenge": (30, timedelta(hours=1)),
    "report": (30, timedelta(hours=1)),
    "diagnostics": (120, timedelta(hours=1)),
    "network_authorization": (30, timedelta(hours=1)),
    "evse_search": (120, timedelta(hours=1)),
    "start_request": (30, timedelta(hours=1)),
}

# Database and files

DATABASES = {"default": env.db("DATABASE_URL")}
# ASGI runs each request in a new thread, so only a pool can reuse connections.
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

STORAGES = {
    "default": {
        "BACKEND": env.str("STORAGE_BACKEND", "django.core.files.storage.FileSystemStorage"),
        "OPTIONS": env.json("STORAGE_OPTIONS", default={}),
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
MEDIA_ROOT = env.str("STORAGE_DIRECTORY", default=str(BASE_DIR / "storage"))
STATIC_ROOT = BASE_DIR / "staticfiles"
STATIC_URL = "static/"
# The largest body is a report: a 4 MiB log in base64, and its session summary.
DATA_UPLOAD_MAX_MEMORY_SIZE = 6 * 1024 * 1024

# Mail

smtp_settings = env.email("EMAIL_URL")
EMAIL_HOST = smtp_settings["EMAIL_HOST"]
EMAIL_PORT = smtp_settings["EMAIL_PORT"]
EMAIL_HOST_USER = smtp_settings["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = smtp_settings["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = smtp_settings.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = smtp_settings.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
SUPPORT_EMAIL = env.str("SUPPORT_EMAIL")

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_THROTTLE_CLASSES": ["core.rate_limits.AccountThrottle"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.CamelCaseParser"],
    "DEFAULT_RENDERER_CLASSES": ["djangorestframework_camel_case.render.CamelCaseJSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "core.schema.ErrorResponseSchema",
    "EXCEPTION_HANDLER": "core.errors.handle_exception",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Voltspan API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enum_id_removal",
    ],
}

# Celery and Channels. Without Redis, which only DJANGO_DEBUG permits, both run in process.

REDIS_URL = env.str("REDIS_URL", default="")
if not REDIS_URL and not DEBUG:
    raise ImproperlyConfigured("Set the REDIS_URL environment variable")

CELERY_BROKER_URL = REDIS_URL or "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = not REDIS_URL
CELERY_TASK_DEFAULT_QUEUE = env.str("CELERY_QUEUE", default="voltspan")
# A synchronization can take minutes; it must not delay a start command or a sign-in mail.
CELERY_TASK_ROUTES = {
    "autocharge.tasks.synchronize_network": {"queue": f"{CELERY_TASK_DEFAULT_QUEUE}-locations"},
}
CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE = {
    "delete-expired-rows": {
        "task": "core.tasks.delete_expired_rows",
        "schedule": crontab(minute=0),
    },
    "delete-orphaned-files": {
        "task": "core.tasks.delete_orphaned_files",
        "schedule": crontab(minute=0),
    },
    "synchronize-all-networks": {
        "task": "autocharge.tasks.synchronize_all_networks",
        "schedule": crontab(minute=0, hour="*/6"),
    },
}

# The channel layer blocks on Redis for 5 s at a time, which is redis-py's default socket_timeout.
redis_host = {"address": REDIS_URL, "socket_timeout": 15}
CHANNEL_LAYERS: dict[str, Any] = {
    "default": (
        {"BACKEND": "channels_redis.core.RedisChannelLayer", "CONFIG": {"hosts": [redis_host]}}
        if REDIS_URL
        else {"BACKEND": "channels.layers.InMemoryChannelLayer"}
    )
}
