from datetime import date
from typing import TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Select, SQLColumnExpression, asc, desc, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.database import Entity
from sonnenplatz.pagination import PageRequest, decode_cursor, encode_cursor

EntityT = TypeVar("EntityT", bound=Entity)


class DateCursor(BaseModel):
    sort_date: date
    id: UUID


async def fetch_page_by_date(
    session: AsyncSession,
    statement: Select[EntityT],
    *,
    sort_date: SQLColumnExpression[date],
    id_column: SQLColumnExpression[UUID],
    page: PageRequest,
    is_ascending: bool = False,
) -> tuple[list[EntityT], str | None]:
    """Like `fetch_page`, for a calendar date that may be computed."""
    if page.cursor:
        cursor = decode_cursor(page.cursor, DateCursor)
        key, last_key = tuple_(sort_date, id_column), (cursor.sort_date, cursor.id)
        statement = statement.where(key > last_key if is_ascending else key < last_key)
    direction = asc if is_ascending else desc
    statement = statement.order_by(direction(sort_date), direction(id_column))
    rows = (await session.execute(statement.add_columns(sort_date).limit(page.limit + 1))).all()
    entities = [entity for entity, _ in rows[: page.limit]]
    if len(rows) <= page.limit:
        return entities, None
    last_entity, last_date = rows[page.limit - 1]
    return entities, encode_cursor(DateCursor(sort_date=last_date, id=last_entity.id))
