import base64
import json
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from functools import cached_property
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query, Response
from pydantic import AwareDatetime, BaseModel
from sqlalchemy import Integer, Select, SQLColumnExpression, asc, bindparam, desc, tuple_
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
class JsonPage:
    """A `Page` whose items PostgreSQL has already serialised."""

    items: list[str]
    next_cursor: str | None

    def build_response(self) -> Response:
        body = f'{{"items":[{",".join(self.items)}],"nextCursor":{json.dumps(self.next_cursor)}}}'
        return Response(body, media_type="application/json")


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


class DateCursor(BaseModel):
    sort_date: date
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


class PagedStatement(Generic[ItemT]):
    """Pages through `statement`, by default newest first. A frequent read caches its instance.

    `statement` must select no row whose `timestamp_column` is null.
    """

    def __init__(
        self,
        statement: Select[ItemT],
        *,
        timestamp_column: InstrumentedAttribute[datetime | None],
        id_column: InstrumentedAttribute[UUID],
        is_oldest_first: bool = False,
    ) -> None:
        self.key_columns = timestamp_column, id_column
        self.is_oldest_first = is_oldest_first
        direction = asc if is_oldest_first else desc
        ordered_statement = statement.order_by(direction(timestamp_column), direction(id_column))
        self.first_page = ordered_statement.limit(bindparam("row_limit", type_=Integer))

    @cached_property
    def later_page(self) -> Select[ItemT]:
        key = tuple_(*self.key_columns)
        last_key = tuple_(bindparam("cursor_timestamp"), bindparam("cursor_id"))
        return self.first_page.where(key > last_key if self.is_oldest_first else key < last_key)

    async def fetch_page(
        self, session: AsyncSession, page: PageRequest, **parameters: object
    ) -> tuple[Sequence[ItemT], str | None]:
        """Return the rows of `page` and the next cursor."""
        statement = self.first_page
        if page.cursor:
            cursor = decode_cursor(page.cursor, TimestampCursor)
            parameters |= {"cursor_timestamp": cursor.timestamp, "cursor_id": cursor.id}
            statement = self.later_page
        rows = (await session.scalars(statement, parameters | {"row_limit": page.limit + 1})).all()
        if len(rows) <= page.limit:
            return rows, None
        timestamp, row_id = (
            getattr(rows[page.limit - 1], column.key) for column in self.key_columns
        )
        return rows[: page.limit], encode_cursor(TimestampCursor(timestamp=timestamp, id=row_id))


async def fetch_page(
    session: AsyncSession,
    statement: Select[ItemT],
    *,
    timestamp_column: InstrumentedAttribute[datetime | None],
    id_column: InstrumentedAttribute[UUID],
    page: PageRequest,
    is_oldest_first: bool = False,
) -> tuple[Sequence[ItemT], str | None]:
    """Do what `PagedStatement` does, for a statement that is built per request."""
    paged_statement = PagedStatement(
        statement,
        timestamp_column=timestamp_column,
        id_column=id_column,
        is_oldest_first=is_oldest_first,
    )
    return await paged_statement.fetch_page(session, page)


async def fetch_page_by_key(
    session: AsyncSession,
    statement: Select[ItemT],
    *,
    sort_key: Sequence[SQLColumnExpression[Any]],
    cursor_class: type[BaseModel],
    page: PageRequest,
    is_descending: bool = False,
) -> tuple[list[ItemT], str | None]:
    """Page by any unique `sort_key`. `cursor_class` has one field per expression, in that order."""
    if page.cursor:
        key = tuple_(*sort_key)
        last_key = tuple(decode_cursor(page.cursor, cursor_class).model_dump().values())
        statement = statement.where(key < last_key if is_descending else key > last_key)
    direction = desc if is_descending else asc
    statement = statement.order_by(*(direction(column) for column in sort_key))
    rows = (await session.execute(statement.add_columns(*sort_key).limit(page.limit + 1))).all()
    items = [row[0] for row in rows[: page.limit]]
    if len(rows) <= page.limit:
        return items, None
    _, *key_values = rows[page.limit - 1]
    next_cursor = cursor_class(**dict(zip(cursor_class.model_fields, key_values, strict=True)))
    return items, encode_cursor(next_cursor)
