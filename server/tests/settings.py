import os

# The race tests hold one connection per thread.
os.environ.setdefault("DATABASE_POOL_SIZE", "24")

from dev.settings import *  # noqa: E402, F403

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
