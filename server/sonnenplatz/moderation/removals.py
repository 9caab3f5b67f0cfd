"""Removes and restores content. Each `set_…_removed` returns the content's current photo ids."""

from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.animals.models import Animal
from sonnenplatz.chat.models import Conversation, Message
from sonnenplatz.clock import get_current_time
from sonnenplatz.community.models import Post
from sonnenplatz.errors import ApiError
from sonnenplatz.listings.access import lock_own_listing
from sonnenplatz.listings.actions import OPEN_STATUSES
from sonnenplatz.listings.errors import ListingLimitReachedError, VacationActiveError
from sonnenplatz.listings.lifecycle import resume_listing
from sonnenplatz.listings.models import Listing, ListingStatus, PauseReason
from sonnenplatz.media.restrictions import set_media_withheld
from sonnenplatz.moderation.models import LogEntry, ModerationAction, ReportDecision
from sonnenplatz.moderation.schemas import MessageChangedEvent
from sonnenplatz.notifications.payloads import (
    ChatPayload,
    PhotoEventWinPayload,
    PostReplyPayload,
    RatingReceivedPayload,
    SavedSearchMatchPayload,
)
from sonnenplatz.notifications.service import withdraw_notifications
from sonnenplatz.photo_events.models import EventEntry
from sonnenplatz.photo_events.service import lock_any_event
from sonnenplatz.ratings import service as rating_service
from sonnenplatz.ratings.models import Rating
from sonnenplatz.realtime.server import emit_to_user
from sonnenplatz.reports.models import SnapshotItem


async def remove_content(session: AsyncSession, entry: LogEntry) -> None:
    """Hide the target of `entry` with its photos, including those that it had when reported."""
    photo_ids = await SETTERS_BY_ACTION[entry.action](session, entry, is_removed=True)
    reported_photo_ids = await list_reported_photo_ids(session, entry)
    shared_photo_ids = await list_photo_ids_in_use(session, owner_id=entry.affected_user_id)
    await set_media_withheld(
        session, media_ids={*photo_ids, *reported_photo_ids} - shared_photo_ids, is_withheld=True
    )


async def restore_content(session: AsyncSession, entry: LogEntry) -> None:
    """Show the target of `entry` again. A target that was deleted meanwhile stays deleted."""
    photo_ids = await SETTERS_BY_ACTION[entry.action](session, entry, is_removed=False)
    reported_photo_ids = await list_reported_photo_ids(session, entry)
    await set_media_withheld(
        session, media_ids={*photo_ids, *reported_photo_ids}, is_withheld=False
    )


async def list_reported_photo_ids(session: AsyncSession, entry: LogEntry) -> set[UUID]:
    """Return the photos that the target of `entry` had in the reports that `entry` decided."""
    photo_ids = await session.scalars(
        select(func.unnest(SnapshotItem.photo_ids))
        .join_from(SnapshotItem, ReportDecision, ReportDecision.report_id == SnapshotItem.report_id)
        .where(ReportDecision.log_entry_id == entry.id, SnapshotItem.position == 0)
    )
    return set(photo_ids)


async def list_photo_ids_in_use(session: AsyncSession, *, owner_id: UUID | None) -> set[UUID]:
    """Return the photos of the owner's open listings and animals, which a listing can share."""
    listing_photo_ids = select(func.unnest(Listing.photo_ids)).where(
        Listing.seller_id == owner_id, Listing.status.in_(OPEN_STATUSES)
    )
    animal_photo_ids = select(func.unnest(Animal.photo_ids)).where(Animal.owner_id == owner_id)
    return set(await session.scalars(listing_photo_ids.union(animal_photo_ids)))


async def set_listing_removed(
    session: AsyncSession, entry: LogEntry, *, is_removed: bool
) -> list[UUID]:
    listing = await session.get(Listing, entry.target_id)
    if listing is None or listing.deleted_at:
        return []
    listing = await lock_own_listing(session, seller_id=listing.seller_id, listing_id=listing.id)
    if is_removed:
        listing.status = ListingStatus.REMOVED
        await withdraw_notifications(
            session, payload=SavedSearchMatchPayload(listing_id=listing.id)
        )
    elif listing.sold_at:
        listing.status = ListingStatus.SOLD
    elif listing.pause_reason in {PauseReason.MANUAL, PauseReason.QUOTA}:
        listing.status = ListingStatus.PAUSED
    else:
        await reactivate_listing(session, listing)
    return listing.photo_ids


async def reactivate_listing(session: AsyncSession, listing: Listing) -> None:
    """Apply the rules of resuming. A listing that fails one stays paused for that reason."""
    listing.status, listing.pause_reason = ListingStatus.PAUSED, PauseReason.MANUAL
    try:
        await resume_listing(session, listing=listing)
    except VacationActiveError:
        listing.pause_reason = PauseReason.VACATION
    except ListingLimitReachedError:
        listing.pause_reason = PauseReason.QUOTA
    except ApiError:
        # The seller gets the error when resuming this listing.
        listing.pause_reason = PauseReason.MANUAL


async def set_post_removed(
    session: AsyncSession, entry: LogEntry, *, is_removed: bool
) -> list[UUID]:
    post = await session.get_one(Post, entry.target_id, with_for_update={"key_share": True})
    post.removed_at = get_current_time() if is_removed else None
    if is_removed and post.parent_id:
        payload = PostReplyPayload(post_id=post.parent_id, reply_id=post.id)
        await withdraw_notifications(session, payload=payload)
    return post.photo_ids


async def set_message_removed(
    session: AsyncSession, entry: LogEntry, *, is_removed: bool
) -> list[UUID]:
    message = await session.get(Message, entry.target_id)
    if message is None:
        return []
    conversation = await session.get_one(
        Conversation, message.conversation_id, with_for_update={"key_share": True}
    )
    message.removed_at = get_current_time() if is_removed else None
    # The recipient's notification quotes the sender's latest message.
    if is_removed and await is_latest_of_sender(session, message):
        payload = ChatPayload(conversation_id=conversation.id)
        await withdraw_notifications(session, payload=payload, actor_id=message.sender_id)
    for user_id in (conversation.buyer_id, conversation.seller_id):
        event = MessageChangedEvent(conversation_id=conversation.id)
        emit_to_user(session, user_id=user_id, event=event)
    return [message.image_id] if message.image_id else []


async def is_latest_of_sender(session: AsyncSession, message: Message) -> bool:
    has_later_message = exists().where(
        Message.conversation_id == message.conversation_id,
        Message.sender_id == message.sender_id,
        Message.sequence > message.sequence,
    )
    return not await session.scalar(select(has_later_message))


async def set_rating_removed(
    session: AsyncSession, entry: LogEntry, *, is_removed: bool
) -> list[UUID]:
    rating = await session.get(Rating, entry.target_id)
    if rating is None:
        return []
    await rating_service.set_rating_removed(session, rating=rating, is_removed=is_removed)
    if is_removed and rating.listing_id:
        payload = RatingReceivedPayload(
            seller_id=rating.seller_id, listing_id=rating.listing_id, stars=rating.stars
        )
        await withdraw_notifications(session, payload=payload)
    return []


async def set_event_entry_removed(
    session: AsyncSession, entry: LogEntry, *, is_removed: bool
) -> list[UUID]:
    is_target = EventEntry.id == entry.target_id
    event_id = await session.scalar(select(EventEntry.event_id).where(is_target))
    if event_id is None:
        return []
    event = await lock_any_event(session, event_id=event_id)
    event_entry = await session.scalar(select(EventEntry).where(is_target))
    if event_entry is None:
        return []
    event_entry.removed_at = get_current_time() if is_removed else None
    if is_removed and event_entry.winner:
        payload = PhotoEventWinPayload(channel_id=event.channel_id, event_id=event.id)
        await withdraw_notifications(session, payload=payload)
    return [event_entry.photo_id]


SETTERS_BY_ACTION = {
    ModerationAction.REMOVE_LISTING: set_listing_removed,
    ModerationAction.REMOVE_POST: set_post_removed,
    ModerationAction.REMOVE_MESSAGE: set_message_removed,
    ModerationAction.REMOVE_RATING: set_rating_removed,
    ModerationAction.REMOVE_EVENT_ENTRY: set_event_entry_removed,
}
