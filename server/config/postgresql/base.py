"""Django's PostgreSQL backend, changed to report an outage at once.

psycopg's pool connects in the background, so on its own it answers an outage like a busy pool:
each request waits for the whole pool timeout.
"""

import threading
from typing import Any

import psycopg
from django.db.backends.postgresql import base

# Shared by all threads of the process, as the pool is. Unset until the first connection succeeds.
server_reachable = threading.Event()


class DatabaseWrapper(base.DatabaseWrapper):
    def get_new_connection(self, conn_params: dict[str, Any]) -> Any:
        if self.pool is None:
            return super().get_new_connection(conn_params)

        if server_reachable.is_set():
            try:
                return self.get_checked_connection(conn_params)
            except psycopg.OperationalError:
                server_reachable.clear()

        # A direct connection raises as soon as the server refuses it.
        psycopg.connect(**conn_params).close()
        self.pool.check()
        server_reachable.set()
        return self.get_checked_connection(conn_params)

    def get_checked_connection(self, conn_params: dict[str, Any]) -> Any:
        connection = super().get_new_connection(conn_params)
        try:
            self.pool.check_connection(connection)
        except psycopg.OperationalError:
            self.pool.putconn(connection)
            raise
        return connection

    def close(self) -> None:
        if self.connection is not None and self.connection.broken:
            server_reachable.clear()
        super().close()
