from uuid import UUID

from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.database import SessionDependency
from sonnenplatz.favorites import service
from sonnenplatz.listings.dependencies import VisibleListing
from sonnenplatz.listings.previews import ListingPreview
from sonnenplatz.pagination import Page, PageDependency

router = APIRouter(prefix="/favorites", tags=["favorites"])


@router.get("")
async def list_favorites(
    session: SessionDependency, user: CurrentUser, page: PageDependency
) -> Page[ListingPreview]:
    return await service.fetch_favorites_page(session, user_id=user.id, page=page)


@router.get("/listing-ids")
async def list_favorite_listing_ids(session: SessionDependency, user: CurrentUser) -> list[UUID]:
    """The app marks favorites from this list, which saves the feed a join."""
    return await service.list_favorite_listing_ids(session, user_id=user.id)


@router.put("/{listing_id}", status_code=204)
async def add_favorite(
    listing: VisibleListing, session: SessionDependency, user: CurrentUser
) -> None:
    await service.add_favorite(session, user_id=user.id, listing=listing)


@router.delete("/{listing_id}", status_code=204)
async def remove_favorite(listing_id: UUID, session: SessionDependency, user: CurrentUser) -> None:
    await service.remove_favorite(session, user_id=user.id, listing_id=listing_id)
