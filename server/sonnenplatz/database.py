import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Depends, Request
from sqlalchemy import DateTime, Enum, MetaData, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

from sonnenplatz.clock import get_current_time
from sonnenplatz.database_errors import translate_database_outage
from sonnenplatz.errors import ServiceUnavailableError
from sonnenplatz.resources import Resources, get_resources

logger = logging.getLogger(__name__)

AfterCommitCallback = Callable[[Resources], Awaitable[object]]

AFTER_COMMIT_CALLBACKS_KEY = "after_commit_callbacks"
REQUEST_QUEUE_TIMEOUT_SECONDS = 30

ADVISORY_LOCK = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("key"), 0)))
NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Base(DeclarativeBase):
    """Maps `str` to text, `datetime` to timestamptz and a `StrEnum` to varchar with a CHECK.

    Declare every relationship with `lazy="raise"` and load it in the query that needs it.
    """

    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text(),
            datetime: DateTime(timezone=True),
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                create_constraint=True,
                length=40,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


class Entity(Base):
    """A table with a random UUID primary key and a creation time. Both are set on flush."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


async def acquire_advisory_lock(session: AsyncSession, *, key: str) -> None:
    """Wait for the lock named `key` and hold it until the transaction ends."""
    await session.execute(ADVISORY_LOCK, {"key": key})


def register_after_commit_callback(session: AsyncSession, callback: AfterCommitCallback) -> None:
    """Await `callback(resources)` after the commit of `session`. A rollback discards it."""
    session.info.setdefault(AFTER_COMMIT_CALLBACKS_KEY, []).append(callback)


@asynccontextmanager
async def open_transaction(resources: Resources) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits when the block ends and rolls back when it raises."""
    with translate_database_outage():
        async with resources.session_factory.begin() as session:
            yield session
    for callback in session.info.get(AFTER_COMMIT_CALLBACKS_KEY, []):
        try:
            await callback(resources)
        except Exception:
            # The data is committed, so the caller must still see a success.
            logger.exception("After-commit callback %r failed", callback)


@asynccontextmanager
async def open_read_session(resources: Resources) -> AsyncIterator[AsyncSession]:
    """Yield a session without a transaction, for a block that neither writes nor locks.

    It saves BEGIN and COMMIT. Under READ COMMITTED, each statement has its own snapshot anyway.
    """
    with translate_database_outage():
        async with resources.autocommit_session_factory() as session:
            yield session


@asynccontextmanager
async def acquire_request_slot(resources: Resources) -> AsyncIterator[None]:
    """Admit requests in order of arrival. The pool lets a new request overtake the waiting ones."""
    try:
        async with asyncio.timeout(REQUEST_QUEUE_TIMEOUT_SECONDS):
            await resources.request_semaphore.acquire()
    except TimeoutError as error:
        raise ServiceUnavailableError("All database connections are in use") from error
    try:
        yield
    finally:
        resources.request_semaphore.release()


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    resources = await get_resources(request)
    open_session = open_read_session if request.method == "GET" else open_transaction
    async with acquire_request_slot(resources), open_session(resources) as session:
        yield session


# With the default scope, the commit would run after the response is sent.
SessionDependency = Annotated[AsyncSession, Depends(get_session, scope="function")]
