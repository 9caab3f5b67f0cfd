"""Selects up to `key_limit` keys (`id`, `segment`, `sort_key`) of a feed page from an index."""

from typing import Any

from sqlalchemy import (
    CTE,
    Boolean,
    ColumnElement,
    Integer,
    Select,
    SQLColumnExpression,
    Subquery,
    Uuid,
    and_,
    bindparam,
    literal,
    select,
    true,
    tuple_,
    union_all,
)

from sonnenplatz.geo.distance import build_distance_km_expression
from sonnenplatz.geo.models import Postcode
from sonnenplatz.listings.access import IS_ACTIVE
from sonnenplatz.listings.filters import (
    CONDITIONS_BY_FIELD,
    ORIGIN,
    build_area_condition,
    build_filter_condition,
)
from sonnenplatz.listings.models import Listing
from sonnenplatz.listings.schemas import ListingSort

KeySelect = Select[Any, Any, Any]

FEATURED_SEGMENT = 0
REGULAR_SEGMENT = 1
DESCENDING_SORTS = {ListingSort.NEWEST, ListingSort.PRICE_DESC}

KEY_LIMIT = bindparam("key_limit", type_=Integer)
CURSOR_KEY = tuple_(bindparam("cursor_sort_key"), bindparam("cursor_id", type_=Uuid))
HAS_FEATURED_SEGMENT = bindparam("has_featured_segment", type_=Boolean)
IS_FEATURED = and_(
    Listing.featured_until > bindparam("min_featured_until"),
    Listing.featured_until <= bindparam("max_featured_until"),
)
# The feed's indexes hold these columns, unlike the search text and the seller's state.
IS_CANDIDATE = and_(IS_ACTIVE, build_filter_condition(CONDITIONS_BY_FIELD))


def select_page_keys(
    sort: ListingSort, cursor_segment: int | None, index_condition: ColumnElement[bool] | None
) -> Subquery:
    candidates = _select_candidates(index_condition)
    if sort == ListingSort.NEWEST:
        return _select_newest_keys(candidates, cursor_segment)
    has_cursor = cursor_segment is not None
    if sort != ListingSort.DISTANCE:
        keys = _select_keys(candidates, candidates.c.price_cents, sort=sort, has_cursor=has_cursor)
    elif index_condition is None:
        keys = _select_nearest_keys(candidates, has_cursor=has_cursor)
    else:
        # Most postcodes hold no match.
        distance_km = build_distance_km_expression(
            ORIGIN, lat=candidates.c.lat, lng=candidates.c.lng
        )
        keys = _select_keys(candidates, distance_km, sort=sort, has_cursor=has_cursor)
    return keys.subquery()


def _select_candidates(index_condition: ColumnElement[bool] | None) -> CTE:
    candidates = select(
        Listing.id,
        Listing.published_at,
        Listing.featured_until,
        Listing.price_cents,
        Listing.lat,
        Listing.lng,
        and_(IS_FEATURED, HAS_FEATURED_SEGMENT).label("is_featured"),
    ).where(IS_CANDIDATE)
    if index_condition is None:
        # Each use reads the index of its own sort order.
        return (
            candidates.add_columns(Listing.postcode)
            .cte("candidates")
            .prefix_with("NOT MATERIALIZED")
        )
    # All uses share one lookup, which reads only an index unless it has a search text.
    return candidates.where(index_condition).cte("candidates").prefix_with("MATERIALIZED")


def _select_newest_keys(candidates: CTE, cursor_segment: int | None) -> Subquery:
    """Select the featured listings, latest boost first, and then the others."""
    regular_keys = _select_keys(
        candidates,
        candidates.c.published_at,
        sort=ListingSort.NEWEST,
        has_cursor=cursor_segment == REGULAR_SEGMENT,
    ).where(candidates.c.is_featured.is_not(True))
    if cursor_segment == REGULAR_SEGMENT:
        return regular_keys.subquery()

    featured_keys = _select_keys(
        candidates,
        candidates.c.featured_until,
        sort=ListingSort.NEWEST,
        has_cursor=cursor_segment == FEATURED_SEGMENT,
        segment=FEATURED_SEGMENT,
    ).where(candidates.c.is_featured)
    keys = union_all(featured_keys, regular_keys)
    columns = keys.selected_columns
    return (
        keys.order_by(columns.segment, columns.sort_key.desc(), columns.id.desc())
        .limit(KEY_LIMIT)
        .subquery()
    )


def _select_nearest_keys(candidates: CTE, *, has_cursor: bool) -> KeySelect:
    """Visit the postcodes in order of distance, and stop at the key limit."""
    distance_km = build_distance_km_expression(ORIGIN, lat=Postcode.lat, lng=Postcode.lng).label(
        "distance_km"
    )
    nearest_postcodes = (
        select(Postcode.code, distance_km)
        .where(build_area_condition(Postcode))
        .order_by(distance_km)
    )
    if has_cursor:
        # PostgreSQL reads `distance_km >= cursor` and the radius as one narrow range, expects
        # hardly a row, and then visits every postcode. The subtraction prevents that estimate.
        distance_past_cursor_km = distance_km - bindparam("cursor_sort_key")
        nearest_postcodes = nearest_postcodes.where(distance_past_cursor_km >= 0)
    postcodes = nearest_postcodes.subquery()

    postcode_keys = (
        _select_keys(
            candidates, postcodes.c.distance_km, sort=ListingSort.DISTANCE, has_cursor=has_cursor
        )
        .where(candidates.c.postcode == postcodes.c.code)
        .correlate(postcodes)
        .lateral()
    )
    # The sort key comes from `postcodes`, whose order lets PostgreSQL sort incrementally.
    return (
        select(
            postcode_keys.c.id, postcode_keys.c.segment, postcodes.c.distance_km.label("sort_key")
        )
        .join_from(postcodes, postcode_keys, true())
        .order_by(postcodes.c.distance_km, postcode_keys.c.id)
        .limit(KEY_LIMIT)
    )


def _select_keys(
    candidates: CTE,
    sort_key: SQLColumnExpression[Any],
    *,
    sort: ListingSort,
    has_cursor: bool,
    segment: int = REGULAR_SEGMENT,
) -> KeySelect:
    statement: KeySelect = (
        select(candidates.c.id, literal(segment).label("segment"), sort_key.label("sort_key"))
        .order_by(*_build_order(sort_key, candidates.c.id, sort=sort))
        .limit(KEY_LIMIT)
    )
    if not has_cursor:
        return statement
    row_key = tuple_(sort_key, candidates.c.id)
    return statement.where(
        row_key < CURSOR_KEY if sort in DESCENDING_SORTS else row_key > CURSOR_KEY
    )


def build_key_order(keys: Subquery, sort: ListingSort) -> list[ColumnElement[Any]]:
    order = _build_order(keys.c.sort_key, keys.c.id, sort=sort)
    return [keys.c.segment, *order] if sort == ListingSort.NEWEST else order


def _build_order(*columns: SQLColumnExpression[Any], sort: ListingSort) -> list[ColumnElement[Any]]:
    return [column.desc() if sort in DESCENDING_SORTS else column.asc() for column in columns]
