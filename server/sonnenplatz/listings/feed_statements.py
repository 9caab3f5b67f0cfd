"""The feed's SQL. Building a statement takes longer than running it, so each shape is cached.

A page first selects its keys (`id`, `segment`, `sort_key`) from an index, and then joins the card
columns to those few rows. Besides the filter's parameters, it takes those declared below.
"""

from dataclasses import replace
from functools import lru_cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Executable,
    Integer,
    Select,
    SQLColumnExpression,
    Subquery,
    Uuid,
    and_,
    bindparam,
    func,
    literal,
    select,
    true,
    tuple_,
    union_all,
)

from sonnenplatz.accounts.models import User
from sonnenplatz.geo.models import Postcode
from sonnenplatz.listings.filters import (
    FilterShape,
    build_origin_radius_condition,
    build_shape_condition,
)
from sonnenplatz.listings.models import Listing
from sonnenplatz.listings.origin import build_origin_distance_km
from sonnenplatz.listings.schemas import ListingSort
from sonnenplatz.species.models import Species

KeySelect = Select[Any, Any, Any]

STATEMENT_CACHE_SIZE = 256
FEATURED_SEGMENT = 0
REGULAR_SEGMENT = 1

ROW_LIMIT = bindparam("row_limit", type_=Integer)
CURSOR_KEY = tuple_(bindparam("cursor_sort_key"), bindparam("cursor_id", type_=Uuid))
IS_FEATURED = and_(
    Listing.featured_until > bindparam("min_featured_until"),
    Listing.featured_until <= bindparam("max_featured_until"),
)

CARD_COLUMNS: list[SQLColumnExpression[Any]] = [
    Listing.id,
    Listing.kind,
    Listing.title,
    Listing.sex,
    Listing.accessory_category,
    Listing.price_cents,
    Listing.is_negotiable,
    Listing.is_reserved,
    Listing.postcode,
    Listing.city,
    Listing.lat,
    Listing.lng,
    Listing.published_at,
    Listing.species_id,
    Listing.photo_ids[1].label("cover_photo_id"),
    IS_FEATURED.is_(True).label("is_featured"),
    User.verified.label("is_seller_verified"),
    Species.german_name,
    Species.english_name,
    Species.scientific_name,
    Species.group,
]


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def build_page_statement(
    shape: FilterShape, sort: ListingSort, cursor_segment: int | None
) -> Executable:
    """Select one page of cards. `cursor_segment` is None for the first page."""
    is_descending = sort in {ListingSort.NEWEST, ListingSort.PRICE_DESC}
    has_cursor = cursor_segment is not None
    if sort == ListingSort.NEWEST:
        keys = _select_newest_keys(shape, cursor_segment)
    elif sort == ListingSort.DISTANCE:
        keys = _select_nearest_keys(shape, has_cursor=has_cursor).subquery()
    else:
        keys = _select_keys(
            shape, Listing.price_cents, is_descending=is_descending, has_cursor=has_cursor
        ).subquery()
    card_tables = (
        keys.join(Listing, Listing.id == keys.c.id)
        .join(User, User.id == Listing.seller_id)
        .outerjoin(Species, Species.id == Listing.species_id)
    )
    return (
        select(*CARD_COLUMNS, keys.c.segment, keys.c.sort_key)
        .select_from(card_tables)
        .order_by(
            keys.c.segment, *_build_order(keys.c.sort_key, keys.c.id, is_descending=is_descending)
        )
    )


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def build_count_statement(shape: FilterShape) -> Select[int]:
    """Count the matches, up to `row_limit`."""
    matches = select(Listing.id).where(build_shape_condition(shape)).limit(ROW_LIMIT)
    return select(func.count()).select_from(matches.subquery())


def _select_newest_keys(shape: FilterShape, cursor_segment: int | None) -> Subquery:
    """Select the featured listings, latest boost first, and then the others."""
    regular_keys = _select_keys(
        shape,
        Listing.published_at,
        is_descending=True,
        has_cursor=cursor_segment == REGULAR_SEGMENT,
    ).where(IS_FEATURED.is_not(True))
    if cursor_segment == REGULAR_SEGMENT:
        return regular_keys.subquery()

    featured_keys = _select_keys(
        shape,
        Listing.featured_until,
        is_descending=True,
        has_cursor=cursor_segment == FEATURED_SEGMENT,
        segment=FEATURED_SEGMENT,
    ).where(IS_FEATURED)
    keys = union_all(featured_keys, regular_keys)
    columns = keys.selected_columns
    return (
        keys.order_by(columns.segment, columns.sort_key.desc(), columns.id.desc())
        .limit(ROW_LIMIT)
        .subquery()
    )


def _select_nearest_keys(shape: FilterShape, *, has_cursor: bool) -> KeySelect:
    """Visit the postcodes in order of distance, and stop when the page is full."""
    if shape.query or shape.fields & {"species_id", "seller_id"}:
        # Most postcodes hold no match for these filters, and an index finds the matches directly.
        distance_km = build_origin_distance_km(Listing.lat, Listing.lng)
        return _select_keys(shape, distance_km, is_descending=False, has_cursor=has_cursor)

    distance_km = build_origin_distance_km(Postcode.lat, Postcode.lng).label("distance_km")
    nearest_postcodes = select(Postcode.code, distance_km).order_by(distance_km)
    if "radius_km" in shape.fields:
        nearest_postcodes = nearest_postcodes.where(build_origin_radius_condition(Postcode))
    if has_cursor:
        # PostgreSQL reads `distance_km >= cursor` and the radius as one narrow range, expects
        # hardly a row, and then visits every postcode. The subtraction prevents that estimate.
        distance_past_cursor_km = distance_km - bindparam("cursor_sort_key")
        nearest_postcodes = nearest_postcodes.where(distance_past_cursor_km >= 0)
    postcodes = nearest_postcodes.subquery()

    shape_without_radius = replace(shape, fields=shape.fields - {"radius_km"})
    postcode_keys = (
        _select_keys(
            shape_without_radius,
            postcodes.c.distance_km,
            is_descending=False,
            has_cursor=has_cursor,
        )
        .where(Listing.postcode == postcodes.c.code)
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
        .limit(ROW_LIMIT)
    )


def _select_keys(
    shape: FilterShape,
    sort_key: SQLColumnExpression[Any],
    *,
    is_descending: bool,
    has_cursor: bool,
    segment: int = REGULAR_SEGMENT,
) -> KeySelect:
    statement: KeySelect = (
        select(Listing.id, literal(segment).label("segment"), sort_key.label("sort_key"))
        .where(build_shape_condition(shape))
        .order_by(*_build_order(sort_key, Listing.id, is_descending=is_descending))
        .limit(ROW_LIMIT)
    )
    if not has_cursor:
        return statement
    row_key = tuple_(sort_key, Listing.id)
    return statement.where(row_key < CURSOR_KEY if is_descending else row_key > CURSOR_KEY)


def _build_order(
    *columns: SQLColumnExpression[Any], is_descending: bool
) -> list[ColumnElement[Any]]:
    return [column.desc() if is_descending else column.asc() for column in columns]
