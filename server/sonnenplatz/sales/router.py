from uuid import UUID

from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.accounts.rate_limits import limit_by_user
from sonnenplatz.database import SessionDependency
from sonnenplatz.listings.access import get_own_listing
from sonnenplatz.listings.dependencies import LockedOwnListing
from sonnenplatz.listings.models import ListingStatus
from sonnenplatz.listings.responses import build_own_listing_detail
from sonnenplatz.listings.schemas import ListingDetail, OwnListing
from sonnenplatz.pagination import Page, PageDependency
from sonnenplatz.sales import service
from sonnenplatz.sales.schemas import BuyerCandidate, ListingStatistics, SellListingRequest

router = APIRouter(tags=["sales"])


@router.get("/account/listings")
async def list_own_listings(
    session: SessionDependency,
    user: CurrentUser,
    page: PageDependency,
    status: ListingStatus | None = None,
) -> Page[OwnListing]:
    return await service.fetch_own_listings_page(session, seller=user, status=status, page=page)


@router.get("/listings/{listing_id}/buyer-candidates")
async def list_buyer_candidates(
    listing_id: UUID, session: SessionDependency, user: CurrentUser, page: PageDependency
) -> Page[BuyerCandidate]:
    listing = await get_own_listing(session, seller_id=user.id, listing_id=listing_id)
    return await service.fetch_buyer_candidates_page(session, listing=listing, page=page)


@router.get("/listings/{listing_id}/statistics")
async def get_listing_statistics(
    listing_id: UUID, session: SessionDependency, user: CurrentUser
) -> ListingStatistics:
    listing = await get_own_listing(session, seller_id=user.id, listing_id=listing_id)
    return await service.fetch_listing_statistics(session, listing=listing)


@router.post("/listings/{listing_id}/sell", dependencies=[limit_by_user("sale", "30/minute")])
async def sell_listing(
    listing: LockedOwnListing, body: SellListingRequest, session: SessionDependency
) -> ListingDetail:
    await service.sell_listing(session, listing=listing, buyer_id=body.buyer_id)
    return await build_own_listing_detail(session, listing=listing)
