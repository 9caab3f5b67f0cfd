from contextlib import asynccontextmanager
from dataclasses import replace

from sqlalchemy.ext.asyncio import async_sessionmaker


@asynccontextmanager
async def open_rollback_resources(resources):
    """Yield a connection, and resources whose transactions are savepoints on it."""
    async with resources.engine.connect() as connection:
        await connection.begin()
        session_factory = async_sessionmaker(
            connection,
            expire_on_commit=False,
            join_transaction_mode="create_savepoint",
            info=resources.session_factory.kw["info"],
        )
        yield (
            connection,
            replace(
                resources,
                session_factory=session_factory,
                autocommit_session_factory=session_factory,
            ),
        )
        await connection.rollback()
