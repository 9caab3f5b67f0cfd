import logging
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from sqlalchemy import exc
from sqlalchemy.engine import ExceptionContext

from sonnenplatz.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)


@contextmanager
def translate_database_outage() -> Iterator[None]:
    """Raise `ServiceUnavailableError` for a lost connection, an exhausted pool or a deadlock."""
    try:
        yield
    except (exc.OperationalError, exc.TimeoutError) as error:
        cause = error.__cause__ or error
        # The statement itself is at fault, so a retry would fail again.
        if isinstance(cause, psycopg.errors.ProgramLimitExceeded):
            raise
        logger.warning("The database is unavailable: %s", cause)
        raise ServiceUnavailableError("The database is unavailable") from error


def redact_row_values(context: ExceptionContext) -> None:
    """Replace the error messages in which PostgreSQL quotes a value or a whole row.

    The engine's `hide_parameters` covers only the part of the message that SQLAlchemy adds.
    """
    error = context.original_exception
    if isinstance(error, psycopg.DataError | psycopg.IntegrityError) and error.sqlstate:
        error.args = (
            f"{type(error).__name__}: table={error.diag.table_name} "
            f"column={error.diag.column_name} constraint={error.diag.constraint_name}",
        )
        if context.sqlalchemy_exception:
            context.sqlalchemy_exception.args = error.args
