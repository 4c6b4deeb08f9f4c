"""Development settings: the production settings with local defaults for their variables."""

import os

os.environ.setdefault("DATABASE_URL", "postgres:///fairday")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
os.environ.setdefault("SECRET_KEY", "development-only-secret-key")
os.environ.setdefault("ALLOWED_HOSTS", "*")
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("SECURE_SSL_REDIRECT", "false")
os.environ.setdefault("NUM_PROXIES", "0")

from config import settings as production_settings  # noqa: E402
from config.settings import *  # noqa: E402, F403

# The browser preview runs on another origin than the API.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production_settings.MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["authorization", "content-type", "if-none-match"]
CORS_EXPOSE_HEADERS = ["content-disposition", "date", "etag"]
