from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.listings.errors import ListingLimitReachedError, PhotoLimitReachedError
from sonnenplatz.listings.models import Listing
from sonnenplatz.listings.schemas import ListingStatusCounts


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


def check_photo_limit(seller: User, *, photo_count: int) -> None:
    limit = seller.limits.photos_per_listing
    if photo_count > limit:
        raise PhotoLimitReachedError(
            f"Tier {seller.tier} allows {limit} photoIds, not {photo_count}", field="photoIds"
        )
