from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from sonnenplatz.accounts.service import lock_user
from sonnenplatz.blocks.visibility import build_visible_user_condition
from sonnenplatz.favorites.errors import FavoriteLimitReachedError
from sonnenplatz.favorites.models import Favorite
from sonnenplatz.listings.errors import ListingStatusConflictError
from sonnenplatz.listings.models import Listing, ListingStatus
from sonnenplatz.listings.previews import ListingPreview, build_listing_preview
from sonnenplatz.pagination import Page, PageRequest, fetch_page

MAX_FAVORITE_COUNT = 500


async def add_favorite(session: AsyncSession, *, user_id: UUID, listing: Listing) -> None:
    if listing.status == ListingStatus.DRAFT:
        raise ListingStatusConflictError(
            f"Listing {listing.id} is a draft, which cannot be a favorite"
        )
    await lock_user(session, user_id=user_id)
    listing_ids = await list_favorite_listing_ids(session, user_id=user_id)
    if listing.id in listing_ids:
        return
    if len(listing_ids) >= MAX_FAVORITE_COUNT:
        raise FavoriteLimitReachedError(f"A user has at most {MAX_FAVORITE_COUNT} favorites")
    session.add(Favorite(user_id=user_id, listing_id=listing.id))
    await session.flush()


async def remove_favorite(session: AsyncSession, *, user_id: UUID, listing_id: UUID) -> None:
    await session.execute(
        delete(Favorite).where(Favorite.user_id == user_id, Favorite.listing_id == listing_id)
    )


async def list_favorite_listing_ids(session: AsyncSession, *, user_id: UUID) -> list[UUID]:
    statement = _select_visible_favorites(user_id).with_only_columns(Favorite.listing_id)
    return list(await session.scalars(statement))


async def fetch_favorites_page(
    session: AsyncSession, *, user_id: UUID, page: PageRequest
) -> Page[ListingPreview]:
    statement = _select_visible_favorites(user_id).options(
        contains_eager(Favorite.listing).joinedload(Listing.species)
    )
    favorites, next_cursor = await fetch_page(
        session, statement, timestamp_column=Favorite.created_at, id_column=Favorite.id, page=page
    )
    items = [build_listing_preview(favorite.listing) for favorite in favorites]
    return Page[ListingPreview](items=items, next_cursor=next_cursor)


def _select_visible_favorites(user_id: UUID) -> Select[Favorite]:
    is_seller_visible = build_visible_user_condition(Listing.seller_id, viewer_id=user_id)
    return (
        select(Favorite)
        .join(Favorite.listing)
        .where(Favorite.user_id == user_id, is_seller_visible)
    )
