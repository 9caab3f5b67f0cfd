"""Selects the locations of the pins that a viewer sees."""

from datetime import date
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Executable,
    Integer,
    Select,
    SQLColumnExpression,
    func,
    literal,
    null,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.blocks.visibility import (
    VIEWER_ID,
    build_visible_account_condition,
    select_blocked_user_ids,
)
from sonnenplatz.clock import get_current_berlin_date
from sonnenplatz.expos.models import Expo
from sonnenplatz.expos.service import select_upcoming_expos
from sonnenplatz.geo.distance import build_box_condition
from sonnenplatz.geo.models import Postcode
from sonnenplatz.listings.access import IS_ACTIVE
from sonnenplatz.listings.models import Listing
from sonnenplatz.map.cells import Cell, build_grid_parameters, select_cells
from sonnenplatz.map.models import IS_BREEDER_ON_MAP, ListingCountDelta
from sonnenplatz.map.schemas import MapFilter, MapLayer

LocatedModel = type[Expo | Listing | ListingCountDelta | Postcode]

ZERO = literal(0)
ONE = literal(1)
NO_DATE = null().cast(Date)


def build_bounds_condition(model: LocatedModel) -> ColumnElement[bool]:
    """Its parameters are the fields of `MapBounds`."""
    return build_box_condition(lat=model.lat, lng=model.lng)


def select_visible_breeders() -> Select[User]:
    return (
        select(User)
        .join_from(User, Postcode)
        .where(IS_BREEDER_ON_MAP, build_visible_account_condition(User, viewer_id=VIEWER_ID))
    )


async def fetch_cells(
    session: AsyncSession, *, viewer_id: UUID, map_filter: MapFilter, zoom: float
) -> list[Cell]:
    statement = _select_layer_cells(frozenset(map_filter.layers), get_current_berlin_date())
    parameters = {**vars(map_filter), **build_grid_parameters(zoom), "viewer_id": viewer_id}
    # The connection skips the session's ORM result processing.
    connection = await session.connection()
    rows = await connection.execute(statement, parameters)
    return list(map(Cell._make, rows.all()))


@lru_cache(maxsize=8)
def _select_layer_cells(layers: frozenset[MapLayer], _current_date: date) -> Executable:
    """`_current_date` renews the cache, because the expos' statement holds that date."""
    locations_by_layer = {
        MapLayer.LISTINGS: _select_listing_locations(),
        MapLayer.EXPOS: select_upcoming_expos()
        .where(build_bounds_condition(Expo))
        .with_only_columns(
            Expo.lat, Expo.lng, *_label_counts(expo_count=ONE, first_expo_date=Expo.date)
        ),
        MapLayer.BREEDERS: select_visible_breeders()
        .where(build_bounds_condition(Postcode))
        .with_only_columns(Postcode.lat, Postcode.lng, *_label_counts(breeder_count=ONE)),
    }
    return select_cells(union_all(*(locations_by_layer[layer] for layer in layers)).subquery())


def _label_counts(
    *,
    listing_count: SQLColumnExpression[int] = ZERO,
    expo_count: SQLColumnExpression[int] = ZERO,
    breeder_count: SQLColumnExpression[int] = ZERO,
    first_expo_date: SQLColumnExpression[date] = NO_DATE,
) -> list[ColumnElement[Any]]:
    return [
        listing_count.label("listing_count"),
        expo_count.label("expo_count"),
        breeder_count.label("breeder_count"),
        first_expo_date.label("first_expo_date"),
    ]


def _select_listing_locations() -> Select[*tuple[Any, ...]]:
    """Sum per center, so that a center without visible listings has no effect on its cell."""
    stored_deltas = select(ListingCountDelta.lat, ListingCountDelta.lng, ListingCountDelta.delta)
    # The stored counts are the same for all viewers, so each hidden listing is subtracted.
    hidden_deltas = _select_hidden_listings().with_only_columns(Listing.lat, Listing.lng, -ONE)
    deltas = union_all(
        stored_deltas.where(build_bounds_condition(ListingCountDelta)),
        hidden_deltas.where(build_bounds_condition(Listing)),
    ).subquery()
    # PostgreSQL adds up the default type, bigint, with slower numeric arithmetic.
    listing_count = func.sum(deltas.c.delta).cast(Integer)
    return (
        select(deltas.c.lat, deltas.c.lng, *_label_counts(listing_count=listing_count))
        .group_by(deltas.c.lat, deltas.c.lng)
        .having(listing_count > 0)
    )


def _select_hidden_listings() -> Select[Listing]:
    """Select the active listings that the market hides. A deleted account has none."""
    suspended_user_ids = select(User.id).where(User.suspended_at.is_not(None))
    hidden_user_ids = select_blocked_user_ids(viewer_id=VIEWER_ID).union(suspended_user_ids)
    return select(Listing).where(IS_ACTIVE, Listing.seller_id.in_(hidden_user_ids))
