from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.clock import get_current_time
from sonnenplatz.database import open_transaction
from sonnenplatz.listings.access import IS_ACTIVE
from sonnenplatz.listings.models import Listing
from sonnenplatz.notifications.payloads import SavedSearchMatchPayload
from sonnenplatz.notifications.service import notify_users
from sonnenplatz.resources import Resources
from sonnenplatz.saved_searches.matching import find_matches
from sonnenplatz.saved_searches.models import ScannedListing
from sonnenplatz.worker import register_task

BATCH_SIZE = 50
# An outage up to this long only delays the notifications.
SCAN_WINDOW = timedelta(days=3)


@register_task(period=timedelta(minutes=1))
async def notify_saved_search_matches(resources: Resources) -> None:
    while True:
        async with open_transaction(resources) as session:
            listing_ids = await _claim_unscanned_listings(session)
            if not listing_ids:
                return
            matches = await find_matches(session, listing_ids=listing_ids)
            for listing, user_ids in matches.items():
                await notify_users(
                    session,
                    user_ids=user_ids,
                    payload=SavedSearchMatchPayload(listing_id=listing.id),
                    actor=listing.seller,
                    excerpt=listing.title,
                )


@register_task(period=timedelta(hours=6))
async def delete_expired_scan_marks(resources: Resources) -> None:
    """A mark is newer than its listing's publication, so that listing has left the window."""
    is_expired = ScannedListing.created_at < get_current_time() - SCAN_WINDOW
    async with open_transaction(resources) as session:
        await session.execute(delete(ScannedListing).where(is_expired))


async def _claim_unscanned_listings(session: AsyncSession) -> list[UUID]:
    """Mark a batch of new listings as scanned. Of two parallel runs, only one gets a listing."""
    unscanned_listings = (
        select(func.gen_random_uuid(), Listing.id)
        .where(
            IS_ACTIVE,
            Listing.published_at > get_current_time() - SCAN_WINDOW,
            ~exists().where(ScannedListing.listing_id == Listing.id),
        )
        .order_by(Listing.published_at, Listing.id)
        .limit(BATCH_SIZE)
    )
    listing_ids = await session.scalars(
        insert(ScannedListing)
        .from_select(["id", "listing_id"], unscanned_listings)
        .on_conflict_do_nothing()
        .returning(ScannedListing.listing_id)
    )
    return list(listing_ids)
