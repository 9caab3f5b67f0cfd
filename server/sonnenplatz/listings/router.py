from typing import Annotated

from fastapi import APIRouter, Query, Response

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.accounts.schemas import Account
from sonnenplatz.database import SessionDependency
from sonnenplatz.geo.schemas import PostcodeText
from sonnenplatz.listings import animal_links, boosts, feed, lifecycle, responses, service
from sonnenplatz.listings.dependencies import LockedOwnListing, VisibleListing
from sonnenplatz.listings.schemas import (
    CopyListingRequest,
    CreateListingRequest,
    FeedRequest,
    ListedAnimal,
    ListingCard,
    ListingCount,
    ListingDetail,
    ListingFilter,
    OwnListingsSummary,
    UpdateListingRequest,
    VacationRequest,
)
from sonnenplatz.pagination import Page

router = APIRouter(tags=["listings"])


@router.get("/listings", response_model=Page[ListingCard])
async def list_listings(
    request: Annotated[FeedRequest, Query()], session: SessionDependency, user: CurrentUser
) -> Response:
    page = await feed.fetch_feed_page(session, viewer=user, request=request)
    return page.build_response()


@router.get("/listings/count")
async def count_listings(
    listing_filter: Annotated[ListingFilter, Query()], session: SessionDependency, user: CurrentUser
) -> ListingCount:
    return await feed.count_matches(session, viewer=user, listing_filter=listing_filter)


@router.get("/listings/{listing_id}")
async def get_listing(
    listing: VisibleListing,
    session: SessionDependency,
    user: CurrentUser,
    postcode: PostcodeText | None = None,
) -> ListingDetail:
    return await responses.build_listing_detail(
        session, listing=listing, viewer=user, postcode=postcode
    )


@router.post("/listings", status_code=201)
async def create_listing(
    body: CreateListingRequest, session: SessionDependency, user: CurrentUser
) -> ListingDetail:
    draft = await service.create_draft(session, seller=user, request=body)
    return await responses.build_own_listing_detail(session, listing=draft)


@router.patch("/listings/{listing_id}")
async def update_listing(
    listing: LockedOwnListing, body: UpdateListingRequest, session: SessionDependency
) -> ListingDetail:
    await service.update_listing(session, listing=listing, request=body)
    return await responses.build_own_listing_detail(session, listing=listing)


@router.delete("/listings/{listing_id}", status_code=204)
async def delete_listing(listing: LockedOwnListing, session: SessionDependency) -> None:
    await service.delete_listing(session, listing=listing)


@router.post("/listings/{listing_id}/copy", status_code=201)
async def copy_listing(
    listing: LockedOwnListing, body: CopyListingRequest, session: SessionDependency
) -> ListingDetail:
    draft = await service.copy_listing(session, listing=listing, client_id=body.client_id)
    return await responses.build_own_listing_detail(session, listing=draft)


@router.post("/listings/{listing_id}/publish")
async def publish_listing(listing: LockedOwnListing, session: SessionDependency) -> ListingDetail:
    await lifecycle.publish_listing(session, listing=listing)
    return await responses.build_own_listing_detail(session, listing=listing)


@router.post("/listings/{listing_id}/pause")
async def pause_listing(listing: LockedOwnListing, session: SessionDependency) -> ListingDetail:
    lifecycle.pause_listing(listing)
    return await responses.build_own_listing_detail(session, listing=listing)


@router.post("/listings/{listing_id}/resume")
async def resume_listing(listing: LockedOwnListing, session: SessionDependency) -> ListingDetail:
    await lifecycle.resume_listing(session, listing=listing)
    return await responses.build_own_listing_detail(session, listing=listing)


@router.post("/listings/{listing_id}/reserve")
async def reserve_listing(listing: LockedOwnListing, session: SessionDependency) -> ListingDetail:
    lifecycle.reserve_listing(listing)
    return await responses.build_own_listing_detail(session, listing=listing)


@router.post("/listings/{listing_id}/unreserve")
async def unreserve_listing(listing: LockedOwnListing, session: SessionDependency) -> ListingDetail:
    lifecycle.unreserve_listing(listing)
    return await responses.build_own_listing_detail(session, listing=listing)


@router.post("/listings/{listing_id}/boost")
async def boost_listing(listing: LockedOwnListing, session: SessionDependency) -> ListingDetail:
    await boosts.boost_listing(session, listing=listing)
    return await responses.build_own_listing_detail(session, listing=listing)


@router.get("/account/listings/summary")
async def get_own_listings_summary(
    session: SessionDependency, user: CurrentUser
) -> OwnListingsSummary:
    return await responses.build_own_listings_summary(session, seller=user)


@router.put("/account/vacation")
async def set_vacation(
    body: VacationRequest, session: SessionDependency, user: CurrentUser
) -> Account:
    await lifecycle.set_vacation(session, user=user, enabled=body.enabled)
    return Account.model_validate(user)


@router.get("/account/listed-animals")
async def list_listed_animals(session: SessionDependency, user: CurrentUser) -> list[ListedAnimal]:
    """Return the ids of the user's animals that have an open listing."""
    return await animal_links.list_listed_animals(session, seller_id=user.id)
