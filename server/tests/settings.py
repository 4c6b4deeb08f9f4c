import os

# The race tests hold one connection per thread.
os.environ.setdefault("DATABASE_POOL_SIZE", "24")
# Property-based tests send thousands of requests as one user.
os.environ.setdefault("USER_THROTTLE_RATE", "100000/second")

from dev.settings import *  # noqa: E402, F403

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
# Sends in the caller's thread, because the in-memory channel layer is not thread-safe.
EVENT_SENDER = "fairday.events.send_event"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
