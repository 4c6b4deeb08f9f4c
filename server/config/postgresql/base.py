"""Django's PostgreSQL backend, changed to report an outage at once.

psycopg's pool connects in the background, so on its own it answers an outage like a busy pool:
each request waits for the whole pool timeout.
"""

import threading
from typing import Any

import psycopg
from django.db.backends.postgresql import base

# Shared by all threads of the process, as the pool is.
outage_suspected = threading.Event()


class DatabaseWrapper(base.DatabaseWrapper):
    def get_new_connection(self, conn_params: dict[str, Any]) -> Any:
        if self.pool is None:
            return super().get_new_connection(conn_params)

        if not outage_suspected.is_set():
            try:
                return self.get_checked_connection(conn_params)
            except psycopg.OperationalError:
                outage_suspected.set()

        # A direct connection raises as soon as the server refuses it.
        psycopg.connect(**conn_params).close()
        self.pool.check()
        outage_suspected.clear()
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
            outage_suspected.set()
        super().close()
