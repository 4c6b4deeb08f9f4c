import logging
from collections.abc import Iterator
from typing import Any

import psycopg


class RedactingFormatter(logging.Formatter):
    """Keeps only the first line of a PostgreSQL error.

    The other lines quote the statement and the failing row, which can hold a token or reset code.
    """

    def formatException(self, ei: Any) -> str:  # noqa: N802
        traceback_text = super().formatException(ei)
        for error in iterate_error_chain(ei[1]):
            if isinstance(error, psycopg.Error):
                traceback_text = traceback_text.replace(str(error), str(error).partition("\n")[0])
        return traceback_text


def iterate_error_chain(error: BaseException | None) -> Iterator[BaseException]:
    while error is not None:
        yield error
        error = error.__context__
