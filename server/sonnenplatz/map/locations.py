"""Counts a viewer's pins per postcode center."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Select,
    SQLColumnExpression,
    and_,
    func,
    literal,
    null,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.blocks.visibility import build_visible_user_condition, select_blocked_user_ids
from sonnenplatz.expos.models import Expo
from sonnenplatz.expos.service import select_upcoming_expos
from sonnenplatz.geo.models import Postcode
from sonnenplatz.listings.models import Listing, ListingStatus
from sonnenplatz.map.clustering import Location
from sonnenplatz.map.models import IS_BREEDER_ON_MAP, ListingCountDelta
from sonnenplatz.map.schemas import MapBounds, MapFilter, MapLayer

LocatedModel = type[Expo | Listing | ListingCountDelta | Postcode]


def build_bounds_condition(model: LocatedModel, bounds: MapBounds) -> ColumnElement[bool]:
    return and_(
        model.lat.between(bounds.min_lat, bounds.max_lat),
        model.lng.between(bounds.min_lng, bounds.max_lng),
    )


def select_visible_breeders(*, viewer_id: UUID) -> Select[User]:
    return (
        select(User)
        .join_from(User, Postcode)
        .where(IS_BREEDER_ON_MAP, build_visible_user_condition(User.id, viewer_id=viewer_id))
    )


async def fetch_locations(
    session: AsyncSession, *, viewer_id: UUID, map_filter: MapFilter
) -> list[Location]:
    def select_counts(
        layer: MapLayer, rows: Select[Any], model: LocatedModel, count: SQLColumnExpression[int]
    ) -> Select[*tuple[Any, ...]]:
        return rows.where(build_bounds_condition(model, map_filter)).with_only_columns(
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
        select_counts(MapLayer.LISTINGS, _select_hidden_listings(viewer_id), Listing, literal(-1)),
        select_counts(MapLayer.EXPOS, select_upcoming_expos(), Expo, literal(1)),
        select_counts(
            MapLayer.BREEDERS, select_visible_breeders(viewer_id=viewer_id), Postcode, literal(1)
        ),
    ).subquery()

    def sum_counts(layer: MapLayer) -> ColumnElement[int]:
        return func.coalesce(func.sum(counts.c.pin_count).filter(counts.c.layer == layer.value), 0)

    rows = await session.execute(
        select(
            counts.c.lat,
            counts.c.lng,
            sum_counts(MapLayer.LISTINGS),
            sum_counts(MapLayer.EXPOS),
            sum_counts(MapLayer.BREEDERS),
            func.min(counts.c.date),
        )
        .where(counts.c.layer.in_([layer.value for layer in map_filter.layers]))
        .group_by(counts.c.lat, counts.c.lng)
        .having(func.sum(counts.c.pin_count) > 0)
    )
    return [Location(*row) for row in rows]


def _select_hidden_listings(viewer_id: UUID) -> Select[Listing]:
    """Select the active listings that the market hides. A deleted account has none."""
    suspended_user_ids = select(User.id).where(User.suspended_at.is_not(None))
    hidden_user_ids = select_blocked_user_ids(viewer_id=viewer_id).union(suspended_user_ids)
    return select(Listing).where(
        Listing.status == ListingStatus.ACTIVE,
        Listing.deleted_at.is_(None),
        Listing.seller_id.in_(hidden_user_ids),
    )
