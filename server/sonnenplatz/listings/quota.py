from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.listings.errors import (
    DraftLimitReachedError,
    ListingLimitReachedError,
    PhotoLimitReachedError,
)
from sonnenplatz.listings.models import Listing
from sonnenplatz.listings.schemas import ListingStatusCounts

MAX_DRAFT_COUNT = 5_000


async def count_own_listings(session: AsyncSession, *, seller_id: UUID) -> ListingStatusCounts:
    rows = await session.execute(
        select(Listing.status, func.count())
        .where(Listing.seller_id == seller_id, Listing.deleted_at.is_(None))
        .group_by(Listing.status)
    )
    return ListingStatusCounts(**{status.value: count for status, count in rows})


def check_listing_limit(seller: User, *, listing_count: int) -> None:
    """Refuse one more listing when `listing_count` has reached the limit of the seller's tier."""
    limit = seller.limits.listings
    if limit is not None and listing_count >= limit:
        raise ListingLimitReachedError(
            f"Tier {seller.tier} allows {limit} listings; {listing_count} are used"
        )


async def check_draft_limit(session: AsyncSession, *, seller_id: UUID) -> None:
    counts = await count_own_listings(session, seller_id=seller_id)
    if counts.draft >= MAX_DRAFT_COUNT:
        raise DraftLimitReachedError(f"A seller can have at most {MAX_DRAFT_COUNT} drafts")


def check_photo_limit(seller: User, *, photo_count: int) -> None:
    limit = seller.limits.photos_per_listing
    if photo_count > limit:
        raise PhotoLimitReachedError(
            f"Tier {seller.tier} allows {limit} photoIds, not {photo_count}", field="photoIds"
        )
