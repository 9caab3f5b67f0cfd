"""Status changes. `listing` comes from `lock_own_listing`.

A change that has already happened succeeds without effect, so that a request can be repeated.
"""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.service import lock_user
from sonnenplatz.clock import get_current_time
from sonnenplatz.errors import ApiError, InvalidValueError
from sonnenplatz.listings.access import select_own_listings_for_update
from sonnenplatz.listings.actions import ListingAction, check_action
from sonnenplatz.listings.checks import (
    check_listing_is_publishable,
    check_not_on_vacation,
    check_photos_are_readable,
)
from sonnenplatz.listings.models import Listing, ListingStatus, PauseReason
from sonnenplatz.listings.quota import check_listing_limit, count_own_listings


async def publish_listing(session: AsyncSession, *, listing: Listing) -> None:
    if listing.status == ListingStatus.ACTIVE:
        return
    check_action(listing, ListingAction.PUBLISH)
    check_not_on_vacation(listing.seller)
    await check_photos_are_readable(session, listing=listing)
    await check_listing_is_publishable(session, listing=listing)
    counts = await count_own_listings(session, seller_id=listing.seller_id)
    check_listing_limit(listing.seller, listing_count=counts.quota_used)
    listing.published_at = get_current_time()
    _set_status(listing, ListingStatus.ACTIVE)


def pause_listing(listing: Listing) -> None:
    """Pause `listing`. One that is paused for vacation then stays paused after the vacation."""
    if listing.status != ListingStatus.PAUSED:
        check_action(listing, ListingAction.PAUSE)
    _set_status(listing, ListingStatus.PAUSED, PauseReason.MANUAL)


async def resume_listing(session: AsyncSession, *, listing: Listing) -> None:
    if listing.status == ListingStatus.ACTIVE:
        return
    check_action(listing, ListingAction.RESUME)
    check_not_on_vacation(listing.seller)
    await check_listing_is_publishable(session, listing=listing)
    counts = await count_own_listings(session, seller_id=listing.seller_id)
    check_listing_limit(listing.seller, listing_count=counts.active)
    _set_status(listing, ListingStatus.ACTIVE)


def reserve_listing(listing: Listing) -> None:
    check_action(listing, ListingAction.RESERVE)
    listing.is_reserved = True


def unreserve_listing(listing: Listing) -> None:
    check_action(listing, ListingAction.UNRESERVE)
    listing.is_reserved = False


def mark_listing_sold(listing: Listing, *, buyer_id: UUID | None) -> None:
    """Record the sale; None is a sale outside the app. The caller checks who may be the buyer."""
    if listing.status == ListingStatus.SOLD and listing.buyer_id == buyer_id:
        return
    check_action(listing, ListingAction.SELL)
    if buyer_id == listing.seller_id:
        raise InvalidValueError(f"buyerId {buyer_id} is the seller", field="buyerId")
    listing.buyer_id = buyer_id
    listing.sold_at = get_current_time()
    listing.is_reserved = False
    _set_status(listing, ListingStatus.SOLD)


async def apply_listing_limit(session: AsyncSession, *, user: User) -> None:
    """Pause the oldest active listings above the limit of the user's tier, after a downgrade."""
    seller = await lock_user(session, user_id=user.id)
    if seller.limits.listings is None:
        return
    active_listings = await _lock_active_listings(session, seller)
    for listing in active_listings[seller.limits.listings :]:
        _set_status(listing, ListingStatus.PAUSED, PauseReason.QUOTA)


async def set_vacation(session: AsyncSession, *, user: User, enabled: bool) -> None:
    seller = await lock_user(session, user_id=user.id)
    seller.vacation = enabled
    if enabled:
        for listing in await _lock_active_listings(session, seller):
            _set_status(listing, ListingStatus.PAUSED, PauseReason.VACATION)
    else:
        await _resume_after_vacation(session, seller)


async def _resume_after_vacation(session: AsyncSession, seller: User) -> None:
    listings = await session.scalars(
        select_own_listings_for_update(seller_id=seller.id).where(
            Listing.status == ListingStatus.PAUSED, Listing.pause_reason == PauseReason.VACATION
        )
    )
    for listing in listings.all():
        try:
            await check_listing_is_publishable(session, listing=listing)
        except ApiError:
            # The seller gets the error when resuming this listing.
            _set_status(listing, ListingStatus.PAUSED, PauseReason.MANUAL)
        else:
            _set_status(listing, ListingStatus.ACTIVE)
    await apply_listing_limit(session, user=seller)


async def _lock_active_listings(session: AsyncSession, seller: User) -> list[Listing]:
    """Return the seller's active listings, newest first."""
    listings = await session.scalars(
        select_own_listings_for_update(seller_id=seller.id)
        .where(Listing.status == ListingStatus.ACTIVE)
        .order_by(Listing.published_at.desc(), Listing.id.desc())
    )
    return list(listings)


def _set_status(
    listing: Listing, status: ListingStatus, pause_reason: PauseReason | None = None
) -> None:
    listing.status = status
    listing.pause_reason = pause_reason
