"""Creates, edits, copies and deletes listings. `listing` comes from `lock_own_listing`."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.service import lock_user
from sonnenplatz.clock import get_current_time
from sonnenplatz.idempotency import find_replayed_row
from sonnenplatz.listings.access import get_visible_listing
from sonnenplatz.listings.actions import ListingAction, check_action
from sonnenplatz.listings.checks import check_listing_is_publishable, check_required_fields
from sonnenplatz.listings.content import apply_content
from sonnenplatz.listings.models import Listing, ListingStatus
from sonnenplatz.listings.quota import check_draft_limit, check_photo_limit
from sonnenplatz.listings.schemas import CreateListingRequest, ListingContent, UpdateListingRequest
from sonnenplatz.media.models import MediaPurpose
from sonnenplatz.media.service import detach_media, replace_attached_media, retain_media

PHOTO_PURPOSES = {MediaPurpose.LISTING, MediaPurpose.ANIMAL}


async def create_draft(
    session: AsyncSession, *, seller: User, request: CreateListingRequest
) -> Listing:
    if replayed_listing := await _find_replayed_listing(session, seller, request.client_id):
        return replayed_listing
    await lock_user(session, user_id=seller.id)
    await _replace_photos(session, seller, previous_ids=[], photo_ids=request.photo_ids)
    return await insert_draft(session, seller=seller, client_id=request.client_id, content=request)


async def copy_listing(session: AsyncSession, *, listing: Listing, client_id: UUID) -> Listing:
    if replayed_listing := await _find_replayed_listing(session, listing.seller, client_id):
        return replayed_listing
    check_action(listing, ListingAction.COPY)
    content = ListingContent.model_validate(listing)
    # The copy offers another animal.
    content.certificate_number = None
    content.animal_id = None
    await retain_media(session, media_ids=content.photo_ids)
    copy = await insert_draft(session, seller=listing.seller, client_id=client_id, content=content)
    copy.source_animal_id = listing.animal_id or listing.source_animal_id
    return copy


async def update_listing(
    session: AsyncSession, *, listing: Listing, request: UpdateListingRequest
) -> None:
    check_action(listing, ListingAction.EDIT)
    changes = request.model_dump(exclude_unset=True, by_alias=False)
    content = ListingContent.model_validate(listing).model_copy(update=changes)
    await _replace_photos(
        session, listing.seller, previous_ids=listing.photo_ids, photo_ids=content.photo_ids
    )
    await apply_content(session, listing=listing, content=content)
    listing.source_animal_id = None
    if listing.status == ListingStatus.ACTIVE:
        await check_listing_is_publishable(session, listing=listing)
    elif listing.status == ListingStatus.PAUSED:
        check_required_fields(listing)


async def delete_listing(session: AsyncSession, *, listing: Listing) -> None:
    """Hide `listing` and release its photos. The row stays for its chats, ratings and reports."""
    await detach_media(session, media_ids=listing.photo_ids)
    listing.photo_ids = []
    listing.deleted_at = get_current_time()


async def insert_draft(
    session: AsyncSession, *, seller: User, client_id: UUID, content: ListingContent
) -> Listing:
    """Store a draft. The caller has added one reference to each photo of `content`."""
    await check_draft_limit(session, seller_id=seller.id)
    listing = Listing(seller=seller, client_id=client_id)
    await apply_content(session, listing=listing, content=content)
    session.add(listing)
    await session.flush()
    return listing


async def _find_replayed_listing(
    session: AsyncSession, seller: User, client_id: UUID
) -> Listing | None:
    # Deleted rows keep their client_id, so a replay after the deletion answers 404.
    owned_rows = select(Listing).where(Listing.seller_id == seller.id)
    listing = await find_replayed_row(session, owned_rows, client_id=client_id)
    if listing is None:
        return None
    return await get_visible_listing(session, viewer_id=seller.id, listing_id=listing.id)


async def _replace_photos(
    session: AsyncSession,
    seller: User,
    *,
    previous_ids: Collection[UUID],
    photo_ids: Collection[UUID],
) -> None:
    # Photos above the limit stay after a downgrade, so only an addition is checked.
    if set(photo_ids) - set(previous_ids):
        check_photo_limit(seller, photo_count=len(photo_ids))
    await replace_attached_media(
        session,
        owner_id=seller.id,
        previous_ids=previous_ids,
        media_ids=photo_ids,
        purposes=PHOTO_PURPOSES,
    )
