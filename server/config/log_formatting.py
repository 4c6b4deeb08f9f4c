import logging
import re
from collections.abc import Iterator
from typing import Any

import psycopg

# Django logs the path of a failed request, and a code whose revocation failed is still valid.
INVITE_CODE_PATTERN = re.compile(r"(?<=/invite-codes/).+")


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        return INVITE_CODE_PATTERN.sub("[redacted]", super().format(record))

    def formatException(self, ei: Any) -> str:  # noqa: N802
        """Keep only the first line of a PostgreSQL error.

        The others quote the statement and the failing row, which can hold a token or reset code.
        """
        traceback_text = super().formatException(ei)
        for error in iterate_error_chain(ei[1]):
            if isinstance(error, psycopg.Error):
                traceback_text = traceback_text.replace(str(error), str(error).partition("\n")[0])
        return traceback_text


def iterate_error_chain(error: BaseException | None) -> Iterator[BaseException]:
    while error is not None:
        yield error
        error = error.__context__
