"""Runs `python -m dev.prepare` as a process, on a database of its own."""

import os
import socket
import subprocess
import sys
from urllib.parse import urlsplit
from uuid import uuid4

import psycopg
import pytest
from django.conf import settings

from dev.servers import connect_to_postgresql, remove_credentials


@pytest.fixture
def database_url():
    name = f"test_fairday_prepare_{uuid4().hex}"
    configured_url = urlsplit(os.environ["DATABASE_URL"])
    yield f"postgres://{configured_url.netloc}/{name}?{configured_url.query}"
    with connect_to_postgresql() as server:
        server.execute(f"DROP DATABASE IF EXISTS {name} (FORCE)")


@pytest.fixture
def run_prepare(database_url, media_root):
    def run(*arguments, **variables):
        defaults = {"DATABASE_URL": database_url, "MEDIA_ROOT": str(media_root)}
        return subprocess.run(
            [sys.executable, "-m", "dev.prepare", *arguments],
            cwd=settings.BASE_DIR,
            env={**os.environ, **defaults, **variables},
            capture_output=True,
            text=True,
        )

    return run


@pytest.fixture
def refusing_address():
    """Reserves a port on which nothing listens."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"127.0.0.1:{reserved_socket.getsockname()[1]}"


def get_school_ids(database_url):
    with psycopg.connect(database_url) as connection:
        return connection.execute("SELECT id FROM fairday_school ORDER BY id").fetchall()


def test_absent_database_is_created_and_seeded_once(run_prepare, database_url):
    run_prepare().check_returncode()
    seeded_ids = get_school_ids(database_url)

    run_prepare().check_returncode()

    assert len(seeded_ids) == 2
    assert get_school_ids(database_url) == seeded_ids


def test_reset_without_seed_leaves_an_empty_migrated_database(run_prepare, database_url):
    with connect_to_postgresql() as server:
        server.execute(f"CREATE DATABASE {urlsplit(database_url).path.lstrip('/')}")
    with psycopg.connect(database_url) as connection:
        connection.execute("CREATE TABLE fairday_school AS SELECT 1 AS id")

    run_prepare("--reset", "--no-seed").check_returncode()

    assert get_school_ids(database_url) == []


@pytest.mark.parametrize(
    ("variable_name", "scheme"), [("DATABASE_URL", "postgres"), ("REDIS_URL", "redis")]
)
def test_unreachable_server_gets_one_line_without_the_password(
    run_prepare, refusing_address, variable_name, scheme
):
    result = run_prepare(**{variable_name: f"{scheme}://user:hunter2@{refusing_address}/0"})

    [line] = (result.stdout + result.stderr).splitlines()
    assert result.returncode == 1
    assert f"{variable_name}={scheme}://{refusing_address}/0" in line
    assert "hunter2" not in line


@pytest.mark.parametrize(
    ("url", "expected_address"),
    [
        ("postgres:///fairday", "postgres:///fairday"),
        ("postgres://user:p@ss/w#rd@db.example/fairday", "postgres://db.example/fairday"),
        ("postgres://db.example/fairday?password=p@ss", "postgres://db.example/fairday"),
        ("unix:///run/redis.sock?db=1&password=secret", "unix:///run/redis.sock?db=1"),
    ],
)
def test_credentials_are_removed_from_an_address(url, expected_address):
    assert remove_credentials(url) == expected_address
