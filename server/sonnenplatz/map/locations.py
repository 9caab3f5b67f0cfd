"""Counts a viewer's pins per postcode center."""

from datetime import date
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Executable,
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
from sonnenplatz.map.clustering import Location
from sonnenplatz.map.models import IS_BREEDER_ON_MAP, ListingCountDelta
from sonnenplatz.map.schemas import MapFilter, MapLayer

LocatedModel = type[Expo | Listing | ListingCountDelta | Postcode]


def build_bounds_condition(model: LocatedModel) -> ColumnElement[bool]:
    """Its parameters are the fields of `MapBounds`."""
    return build_box_condition(lat=model.lat, lng=model.lng)


def select_visible_breeders() -> Select[User]:
    return (
        select(User)
        .join_from(User, Postcode)
        .where(IS_BREEDER_ON_MAP, build_visible_account_condition(User, viewer_id=VIEWER_ID))
    )


async def fetch_locations(
    session: AsyncSession, *, viewer_id: UUID, map_filter: MapFilter
) -> list[Location]:
    statement = _select_locations(frozenset(map_filter.layers), get_current_berlin_date())
    # The connection skips the session's ORM result processing.
    connection = await session.connection()
    rows = await connection.execute(statement, {**vars(map_filter), "viewer_id": viewer_id})
    return list(map(Location._make, rows.all()))


@lru_cache(maxsize=8)
def _select_locations(layers: frozenset[MapLayer], _current_date: date) -> Executable:
    """`_current_date` renews the cache, because the expos' statement holds that date."""

    def select_counts(
        layer: MapLayer, rows: Select[Any], model: LocatedModel, count: SQLColumnExpression[int]
    ) -> Select[*tuple[Any, ...]]:
        return rows.where(build_bounds_condition(model)).with_only_columns(
            literal(layer.value).label("layer"),
            model.lat,
            model.lng,
            count.label("pin_count"),
            (Expo.date if model is Expo else null().cast(Date)).label("date"),
        )

    # The stored counts are the same for all viewers, so each hidden listing is subtracted.
    counts = union_all(
        select_counts(
            MapLayer.LISTINGS, select(ListingCountDelta), ListingCountDelta, ListingCountDelta.delta
        ),
        select_counts(MapLayer.LISTINGS, _select_hidden_listings(), Listing, literal(-1)),
        select_counts(MapLayer.EXPOS, select_upcoming_expos(), Expo, literal(1)),
        select_counts(MapLayer.BREEDERS, select_visible_breeders(), Postcode, literal(1)),
    ).subquery()

    def sum_counts(layer: MapLayer) -> ColumnElement[int]:
        return func.coalesce(func.sum(counts.c.pin_count).filter(counts.c.layer == layer.value), 0)

    return (
        select(
            counts.c.lat,
            counts.c.lng,
            sum_counts(MapLayer.LISTINGS),
            sum_counts(MapLayer.EXPOS),
            sum_counts(MapLayer.BREEDERS),
            func.min(counts.c.date),
        )
        .where(counts.c.layer.in_([layer.value for layer in layers]))
        .group_by(counts.c.lat, counts.c.lng)
        .having(func.sum(counts.c.pin_count) > 0)
    )


def _select_hidden_listings() -> Select[Listing]:
    """Select the active listings that the market hides. A deleted account has none."""
    suspended_user_ids = select(User.id).where(User.suspended_at.is_not(None))
    hidden_user_ids = select_blocked_user_ids(viewer_id=VIEWER_ID).union(suspended_user_ids)
    return select(Listing).where(IS_ACTIVE, Listing.seller_id.in_(hidden_user_ids))
