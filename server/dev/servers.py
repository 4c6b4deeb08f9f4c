"""Direct access to the PostgreSQL and Redis servers, for the steps that precede migration."""

import os
import re

import psycopg
import redis
from django.conf import settings
from django.db import connection
from psycopg import sql

REDIS_TIMEOUT_SECONDS = 2


class ServerError(Exception):
    """Its message is one line that names the environment variable and its address."""

    def __init__(self, problem: str, variable_name: str, cause: Exception) -> None:
        address = remove_credentials(os.environ[variable_name])
        reason = str(cause).partition("\n")[0]
        super().__init__(f"{problem} at {variable_name}={address} ({reason})")


def remove_credentials(url: str) -> str:
    url_without_password_option = re.sub(r"[?&]password=[^&]*", "", url)
    return re.sub(r"//.*@", "//", url_without_password_option)


def check_redis() -> None:
    try:
        with redis.Redis.from_url(
            settings.REDIS_URL,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        ) as client:
            client.ping()
    except (redis.RedisError, ValueError) as error:
        raise ServerError("Cannot connect to Redis", "REDIS_URL", error) from error


def connect_to_postgresql() -> psycopg.Connection:
    """Connect to the maintenance database, which exists before the configured one does."""
    parameters = {**connection.get_connection_params(), "dbname": "postgres", "autocommit": True}
    try:
        return psycopg.connect(**parameters)
    except psycopg.Error as error:
        raise ServerError("Cannot connect to PostgreSQL", "DATABASE_URL", error) from error


def ensure_database(*, drop_existing: bool) -> None:
    """Create the database that DATABASE_URL names, unless it exists."""
    name = connection.settings_dict["NAME"]
    identifier = sql.Identifier(name)
    with connect_to_postgresql() as server:
        try:
            if drop_existing:
                server.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
            if not server.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
                server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
        except psycopg.Error as error:
            raise ServerError("Cannot create the database", "DATABASE_URL", error) from error
