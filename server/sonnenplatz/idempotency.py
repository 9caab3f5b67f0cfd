from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.database import acquire_advisory_lock

RowT = TypeVar("RowT")


async def find_replayed_row(
    session: AsyncSession, owned_rows: Select[RowT], *, client_id: UUID
) -> RowT | None:
    """Return the row of `owned_rows` that an earlier request with `client_id` created.

    Call it first in every create, before checks, other locks and side effects. It locks
    `client_id` until the transaction ends, so a parallel duplicate waits and then finds the row.
    The table needs a `client_id` column that is unique together with its owner column.
    """
    await acquire_advisory_lock(session, key=str(client_id))
    return (await session.scalars(owned_rows.filter_by(client_id=client_id))).one_or_none()
