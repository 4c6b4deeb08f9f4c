"""Runs real server processes on loopback, with the production settings and the test database."""

import os
import re
import secrets
import signal
import socket
import subprocess
import sys
from contextlib import suppress
from urllib.parse import urlsplit

from django.conf import settings

from tests.polling import wait_until

HOST = "127.0.0.1"
# Identifies the connections of the launched processes in pg_stat_activity.
APPLICATION_NAME = "fairday-test-process"
# Runs a command with its memory capped at 400 MiB. Beyond that, an allocation fails.
MEMORY_CAP_COMMAND = ["sh", "-c", 'ulimit -d 409600; exec "$@"', "sh"]


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


def build_production_environment():
    """Return variables under which Redis and the mail server are unreachable."""
    url = urlsplit(os.environ["DATABASE_URL"])
    database_name = settings.DATABASES["default"]["NAME"]
    return {
        **os.environ,
        "ALLOWED_HOSTS": HOST,
        "DATABASE_URL": f"{url.scheme}://{url.netloc}/{database_name}?{url.query}",
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "EMAIL_URL": f"smtp://{HOST}:{find_free_port()}",
        "PGAPPNAME": APPLICATION_NAME,
        "REDIS_URL": f"redis://{HOST}:{find_free_port()}",
        "SECRET_KEY": secrets.token_urlsafe(50),
    }


class ProcessLauncher:
    def __init__(self, output_directory):
        self.output_directory = output_directory
        self.log_path = output_directory / "processes.log"
        self.environment = {**build_production_environment(), "MEDIA_ROOT": str(output_directory)}
        self.processes = []

    def start_process(self, *command):
        with self.log_path.open("a") as log_file:
            process = subprocess.Popen(
                command,
                cwd=settings.BASE_DIR,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
        self.processes.append(process)
        return process

    def start_server(self, port, *command):
        process = self.start_process(*command)
        wait_until(lambda: is_listening(port) or process.poll() is not None)
        assert process.poll() is None, self.log_path.read_text()

    def start_redis(self):
        port = urlsplit(self.environment["REDIS_URL"]).port
        options = ["--bind", HOST, "--port", str(port), "--dir", self.output_directory]
        self.start_server(port, "redis-server", *options)

    def start_celery(self):
        arguments = ["--app=config", "worker", "--beat", "--concurrency=1"]
        self.start_process(sys.executable, "-m", "celery", *arguments)

    def start_web_server(self, server_name):
        """Start "gunicorn" or "uvicorn" and return its address as "host:port"."""
        port = find_free_port()
        options = {
            "gunicorn": ["--config=config/gunicorn.py", f"--bind={HOST}:{port}", "--workers=1"],
            "uvicorn": [
                "config.asgi:application",
                f"--host={HOST}",
                f"--port={port}",
                "--no-access-log",
            ],
        }
        command = [sys.executable, "-m", server_name, *options[server_name]]
        self.start_server(port, *MEMORY_CAP_COMMAND, *command)
        return f"{HOST}:{port}"

    def kill_gunicorn_worker(self):
        [worker_pid] = re.findall(r"Booting worker with pid: (\d+)", self.log_path.read_text())
        os.kill(int(worker_pid), signal.SIGKILL)

    def close(self):
        for process in reversed(self.processes):
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
            process.wait()
        # pytest shows this output when a test fails.
        print(self.log_path.read_text())
