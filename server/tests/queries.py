from django.db import connection
from django.test.utils import CaptureQueriesContext


def count_queries(function):
    """Return the number of SQL queries that a call of `function` runs."""
    with CaptureQueriesContext(connection) as queries:
        function()
    return len(queries)
