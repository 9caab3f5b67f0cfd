import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AwareDatetime, BaseModel
from sqlalchemy import Select, asc, desc, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from sonnenplatz.errors import InvalidValueError
from sonnenplatz.schemas import ApiModel

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100
MAX_CURSOR_LENGTH = 1000

ItemT = TypeVar("ItemT")
CursorT = TypeVar("CursorT", bound=BaseModel)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageDependency = Annotated[PageRequest, Depends(get_page_request)]


class TimestampCursor(BaseModel):
    timestamp: AwareDatetime
    id: UUID


def encode_cursor(cursor: BaseModel) -> str:
    return base64.urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(encoded_cursor: str, cursor_class: type[CursorT]) -> CursorT:
    try:
        return cursor_class.model_validate_json(base64.urlsafe_b64decode(encoded_cursor))
    except ValueError as error:
        raise InvalidValueError(
            "cursor is not a nextCursor of this list", field="cursor"
        ) from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[ItemT],
    *,
    timestamp_column: InstrumentedAttribute[datetime | None],
    id_column: InstrumentedAttribute[UUID],
    page: PageRequest,
    is_oldest_first: bool = False,
) -> tuple[Sequence[ItemT], str | None]:
    """Return one page of `statement`, by default newest first, and the next cursor.

    `statement` must select no row whose `timestamp_column` is null.
    """
    if page.cursor:
        cursor = decode_cursor(page.cursor, TimestampCursor)
        key, last_key = tuple_(timestamp_column, id_column), (cursor.timestamp, cursor.id)
        statement = statement.where(key > last_key if is_oldest_first else key < last_key)
    direction = asc if is_oldest_first else desc
    statement = statement.order_by(direction(timestamp_column), direction(id_column))
    rows = (await session.scalars(statement.limit(page.limit + 1))).all()
    if len(rows) <= page.limit:
        return rows, None
    last_row = rows[page.limit - 1]
    next_cursor = TimestampCursor(
        timestamp=getattr(last_row, timestamp_column.key), id=getattr(last_row, id_column.key)
    )
    return rows[: page.limit], encode_cursor(next_cursor)
