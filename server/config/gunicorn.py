"""Defaults for `gunicorn --config config/gunicorn.py`. Command line options override them."""

import logging
import os

wsgi_app = "config.wsgi:application"
# Loopback only: the reverse proxy terminates TLS, buffers slow clients and sets X-Forwarded-*.
bind = "127.0.0.1:8000"

# Each thread can hold one database connection. The cap keeps `workers * threads` well below
# PostgreSQL's default of 100 connections.
workers = int(os.environ.get("WEB_CONCURRENCY", min(os.cpu_count() or 1, 8)))
worker_class = "gthread"
threads = 4
worker_connections = 2000
# A replacement worker is forked with Django already loaded.
preload_app = True
# glibc returns every freed block over 32 MB to the system. With Pillow's default of 16 MB, each
# thread that encoded a large image would keep about 90 MB.
raw_env = ["PILLOW_BLOCK_SIZE=64m"]

# Longer than nginx's 60 s, so that the proxy never reuses a connection that gunicorn is closing.
keepalive = 75
# Its default path is per user, so two instances on one host would collide.
control_socket_disable = True

# This warning quotes the malformed line of a header or body, which can hold a credential.
logging.getLogger("gunicorn.error").addFilter(
    lambda record: not record.getMessage().startswith("Invalid request")
)
