"""The market feed. Each item of a page is the JSON of a `ListingCard`."""

from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field
from sqlalchemy import Row
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.clock import get_current_time
from sonnenplatz.errors import InvalidValueError
from sonnenplatz.geo.distance import BoundingBox, Point
from sonnenplatz.listings.feed_keys import FEATURED_SEGMENT, REGULAR_SEGMENT
from sonnenplatz.listings.feed_statements import (
    build_count_statement,
    build_page_statement,
)
from sonnenplatz.listings.filters import build_filter_parameters, build_radius_parameters
from sonnenplatz.listings.models import BOOST_DURATION
from sonnenplatz.listings.schemas import (
    MAX_RADIUS_KM,
    FeedRequest,
    ListingCount,
    ListingFilter,
    ListingSort,
    PriceCents,
)
from sonnenplatz.listings.search import build_search_parameters, get_index_condition
from sonnenplatz.pagination import JsonPage, PageRequest, decode_cursor, encode_cursor

MAX_RESULT_COUNT = 1000
# Covers the hidden sellers of almost every page.
EXTRA_KEY_COUNT = 10
FIRST_SEARCH_KEY_LIMIT = 150
# A text that needs more keys to fill a page is rare enough for the search index.
MAX_SEARCH_KEY_LIMIT = 4000
# Also from an island, this reaches enough listings to tell a common filter from a rare one.
SCAN_DISTANCE_KM = 100

FeedRows = Sequence[Row[*tuple[Any, ...]]]
DistanceKm = Annotated[float, Field(ge=0, allow_inf_nan=False)]
SortKeyT = TypeVar("SortKeyT")


class FeedCursor(BaseModel, Generic[SortKeyT]):
    """The key of a page's last row. `first_page_at` fixes which listings count as featured."""

    sort: ListingSort
    first_page_at: AwareDatetime
    segment: int = Field(ge=FEATURED_SEGMENT, le=REGULAR_SEGMENT)
    sort_key: SortKeyT
    id: UUID


CURSOR_CLASSES_BY_SORT: dict[ListingSort, type[FeedCursor[Any]]] = {
    ListingSort.NEWEST: FeedCursor[AwareDatetime],
    ListingSort.PRICE_ASC: FeedCursor[PriceCents],
    ListingSort.PRICE_DESC: FeedCursor[PriceCents],
    ListingSort.DISTANCE: FeedCursor[DistanceKm],
}


async def fetch_feed_page(session: AsyncSession, *, viewer: User, request: FeedRequest) -> JsonPage:
    parameters = _build_match_parameters(request, viewer) | {"has_featured_segment": True}
    return await _fetch_page(session, request, parameters)


async def fetch_box_page(
    session: AsyncSession, *, viewer: User, box: BoundingBox, page: PageRequest
) -> JsonPage:
    """Return the listings inside `box`, newest first. Featured listings have no priority."""
    request = FeedRequest(cursor=page.cursor, limit=page.limit)
    parameters = _build_match_parameters(request, viewer) | {"has_featured_segment": False}
    return await _fetch_page(session, request, parameters | vars(box))


async def count_matches(
    session: AsyncSession, *, viewer: User, listing_filter: ListingFilter
) -> ListingCount:
    statement = build_count_statement(get_index_condition(listing_filter.query))
    parameters = _build_match_parameters(listing_filter, viewer)
    parameters["row_limit"] = MAX_RESULT_COUNT + 1
    count = (await session.scalars(statement, parameters)).one()
    return ListingCount(count=min(count, MAX_RESULT_COUNT), is_capped=count > MAX_RESULT_COUNT)


async def _fetch_page(
    session: AsyncSession, request: FeedRequest, parameters: dict[str, object]
) -> JsonPage:
    cursor = _decode_feed_cursor(request)
    now = get_current_time()
    first_page_at = min(cursor.first_page_at, now) if cursor else now
    parameters |= _build_page_parameters(cursor, first_page_at=first_page_at, limit=request.limit)
    # The connection skips the session's ORM result processing.
    rows = await _fetch_rows(await session.connection(), request, parameters, cursor)

    cards = [row.card_json for row in rows[: request.limit]]
    if len(rows) <= request.limit:
        return JsonPage(items=cards, next_cursor=None)
    last_row = rows[request.limit - 1]
    next_cursor = CURSOR_CLASSES_BY_SORT[request.sort](
        sort=request.sort,
        first_page_at=first_page_at,
        segment=last_row.segment,
        sort_key=last_row.sort_key,
        id=last_row.id,
    )
    return JsonPage(items=cards, next_cursor=encode_cursor(next_cursor))


async def _fetch_rows(
    connection: AsyncConnection,
    request: FeedRequest,
    parameters: dict[str, Any],
    cursor: FeedCursor[Any] | None,
) -> FeedRows:
    """Scan the listings in sort order. If that shows the matches to be rare, sort all of them."""
    cursor_segment = cursor.segment if cursor else None
    nearby_area = _build_nearby_area(request, parameters, cursor)
    rows = await _scan_rows(connection, request, parameters | nearby_area, cursor_segment)
    if rows is not None and (len(rows) > request.limit or not nearby_area):
        return rows
    index_condition = get_index_condition(request.query)
    statement = build_page_statement(request.sort, cursor_segment, index_condition)
    return (await connection.execute(statement, parameters | {"key_limit": None})).all()


async def _scan_rows(
    connection: AsyncConnection,
    request: FeedRequest,
    parameters: dict[str, Any],
    cursor_segment: int | None,
) -> FeedRows | None:
    """Fill the page from the first keys, with more keys if those run out. A rare text gives None.

    PostgreSQL cannot estimate how often a text occurs under a filter. Without a key limit, it
    reads every listing in sort order for a text that it wrongly expects to find soon.
    """
    is_search = bool(parameters["query_patterns"])
    key_limit = FIRST_SEARCH_KEY_LIMIT if is_search else request.limit + EXTRA_KEY_COUNT
    statement = build_page_statement(request.sort, cursor_segment, None)
    while not is_search or key_limit <= MAX_SEARCH_KEY_LIMIT:
        rows = (await connection.execute(statement, parameters | {"key_limit": key_limit})).all()
        if not rows or rows[-1].key_number < key_limit:
            return rows
        # Twice the keys that a page needs at this share of matches.
        key_limit = 2 * key_limit * (request.limit + 1) // len(rows)
    return None


def _build_nearby_area(
    request: FeedRequest, parameters: dict[str, Any], cursor: FeedCursor[Any] | None
) -> dict[str, object]:
    """Return the parameters that narrow a scan by distance, or none if it needs no narrowing."""
    if request.sort != ListingSort.DISTANCE:
        return {}
    radius_km = SCAN_DISTANCE_KM + (int(cursor.sort_key) if cursor else 0)
    if radius_km >= (request.radius_km or MAX_RADIUS_KM):
        return {}
    origin = Point(parameters["origin_lat"], parameters["origin_lng"])
    return build_radius_parameters(origin, radius_km=radius_km)


def _build_match_parameters(listing_filter: ListingFilter, viewer: User) -> dict[str, object]:
    parameters = build_filter_parameters(listing_filter, viewer=viewer)
    return parameters | build_search_parameters(listing_filter)


def _decode_feed_cursor(request: FeedRequest) -> FeedCursor[Any] | None:
    if not request.cursor:
        return None
    cursor = decode_cursor(request.cursor, CURSOR_CLASSES_BY_SORT[request.sort])
    if cursor.sort != request.sort:
        raise InvalidValueError(
            f"cursor belongs to sort {cursor.sort}, not {request.sort}", field="cursor"
        )
    return cursor


def _build_page_parameters(
    cursor: FeedCursor[Any] | None, *, first_page_at: datetime, limit: int
) -> dict[str, object]:
    parameters: dict[str, object] = {
        # The extra row tells whether a next page exists.
        "row_limit": limit + 1,
        # A boost that starts or ends after the first page moves no listing between the segments.
        "min_featured_until": first_page_at,
        "max_featured_until": first_page_at + BOOST_DURATION,
    }
    if cursor:
        parameters |= {"cursor_sort_key": cursor.sort_key, "cursor_id": cursor.id}
    return parameters
