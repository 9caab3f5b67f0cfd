from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.accounts.rate_limits import limit_by_user
from sonnenplatz.accounts.service import lock_user
from sonnenplatz.database import SessionDependency
from sonnenplatz.listings.models import Listing
from sonnenplatz.resources import ResourcesDependency
from sonnenplatz.transfers import answers, offers
from sonnenplatz.transfers.responses import build_handover, build_transfer_offer
from sonnenplatz.transfers.schemas import Handover, TransferOffer

OFFER_RATE_LIMIT = limit_by_user("offer_transfer", "60/hour")

router = APIRouter(tags=["transfers"])


async def get_sold_listing(
    listing_id: UUID, session: SessionDependency, user: CurrentUser
) -> Listing:
    return await offers.get_sold_listing(session, seller_id=user.id, listing_id=listing_id)


async def lock_sold_listing(
    listing_id: UUID, session: SessionDependency, user: CurrentUser
) -> Listing:
    await lock_user(session, user_id=user.id)
    return await get_sold_listing(listing_id, session, user)


SoldListing = Annotated[Listing, Depends(get_sold_listing)]
LockedSoldListing = Annotated[Listing, Depends(lock_sold_listing)]


@router.get("/listings/{listing_id}/handover")
async def get_handover(
    listing: SoldListing, session: SessionDependency, resources: ResourcesDependency
) -> Handover:
    return await build_handover(session, resources.settings, listing=listing)


@router.put("/listings/{listing_id}/transfer", dependencies=[OFFER_RATE_LIMIT])
async def offer_transfer(
    listing: LockedSoldListing, session: SessionDependency, resources: ResourcesDependency
) -> Handover:
    await offers.offer_transfer(session, listing=listing)
    return await build_handover(session, resources.settings, listing=listing)


@router.delete("/listings/{listing_id}/transfer")
async def withdraw_transfer(
    listing: LockedSoldListing, session: SessionDependency, resources: ResourcesDependency
) -> Handover:
    await offers.withdraw_transfer(session, listing=listing)
    return await build_handover(session, resources.settings, listing=listing)


@router.get("/transfers/{transfer_id}")
async def get_transfer(
    transfer_id: UUID, session: SessionDependency, user: CurrentUser
) -> TransferOffer:
    transfer = await answers.get_received_transfer(
        session, buyer_id=user.id, transfer_id=transfer_id
    )
    return await build_transfer_offer(session, transfer=transfer)


@router.post("/transfers/{transfer_id}/accept")
async def accept_transfer(
    transfer_id: UUID, session: SessionDependency, resources: ResourcesDependency, user: CurrentUser
) -> TransferOffer:
    """A full animal quota answers 409 and leaves the offer open."""
    transfer = await answers.accept_transfer(
        session, resources, buyer=user, transfer_id=transfer_id
    )
    return await build_transfer_offer(session, transfer=transfer)


@router.post("/transfers/{transfer_id}/decline")
async def decline_transfer(
    transfer_id: UUID, session: SessionDependency, user: CurrentUser
) -> TransferOffer:
    transfer = await answers.decline_transfer(session, buyer=user, transfer_id=transfer_id)
    return await build_transfer_offer(session, transfer=transfer)
