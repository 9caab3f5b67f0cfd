"""Joins listings with all saved searches in one statement, by the feed's own conditions.

The feed binds one filter's values to the parameters of those conditions. Here each parameter
becomes the `saved_searches` column of the same name.
"""

from collections.abc import Collection
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, all_, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload
from sqlalchemy.sql.expression import BindParameter
from sqlalchemy.sql.visitors import replacement_traverse

from sonnenplatz.listings.access import build_market_condition
from sonnenplatz.listings.filters import CONDITIONS_BY_FIELD, build_filter_condition
from sonnenplatz.listings.models import Listing
from sonnenplatz.saved_searches.models import SavedSearch

SEARCH_COLUMNS = SavedSearch.__table__.columns


async def find_matches(
    session: AsyncSession, *, listing_ids: Collection[UUID]
) -> dict[Listing, list[UUID]]:
    """Return the matched listings, each with the distinct ids of the users who search for it."""
    rows = await session.execute(
        select(Listing, func.array_agg(SavedSearch.user_id.distinct()))
        .join(SavedSearch, _build_match_condition())
        .where(Listing.id.in_(listing_ids))
        .group_by(Listing.id)
        .options(selectinload(Listing.seller))
    )
    return {listing: list(user_ids) for listing, user_ids in rows}


@cache
def _build_match_condition() -> ColumnElement[bool]:
    filter_condition = build_filter_condition(CONDITIONS_BY_FIELD.keys() - {"seller_id"})
    return and_(
        SavedSearch.created_at <= Listing.published_at,
        SavedSearch.user_id != Listing.seller_id,
        replacement_traverse(filter_condition, {}, _get_column),
        Listing.search_text.like(all_(SavedSearch.query_patterns)),
        build_market_condition(viewer_id=SavedSearch.user_id),
    )


def _get_column(element: object, **_options: object) -> Any:  # noqa: ANN401
    """Return the column for a named parameter, or None to keep `element`."""
    return SEARCH_COLUMNS.get(element.key) if isinstance(element, BindParameter) else None
