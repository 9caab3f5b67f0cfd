from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.channels.service import check_channel_is_writable
from sonnenplatz.media.models import MediaPurpose
from sonnenplatz.media.service import attach_media, detach_media
from sonnenplatz.photo_events.errors import EventEntryRemovedError, PhotoEventClosedError
from sonnenplatz.photo_events.models import EventEntry, PhotoEventStatus
from sonnenplatz.photo_events.service import lock_event


async def find_own_entry(
    session: AsyncSession, *, event_id: UUID, user_id: UUID
) -> EventEntry | None:
    entries = await session.scalars(
        select(EventEntry)
        .where(EventEntry.event_id == event_id, EventEntry.user_id == user_id)
        .options(joinedload(EventEntry.user, innerjoin=True))
    )
    return entries.one_or_none()


async def submit_entry(
    session: AsyncSession, *, event_id: UUID, user_id: UUID, photo_id: UUID
) -> None:
    """Create or replace the entry of `user_id`. Repeating its `photo_id` changes nothing."""
    event = await lock_event(session, event_id=event_id)
    previous_entry = await find_own_entry(session, event_id=event_id, user_id=user_id)
    if previous_entry is not None:
        check_entry_is_not_removed(previous_entry)
        if previous_entry.photo_id == photo_id:
            return
    if event.status != PhotoEventStatus.OPEN:
        raise PhotoEventClosedError(f"Photo event {event_id} has the status {event.status}")
    check_channel_is_writable(event.channel)
    await attach_media(
        session,
        owner_id=user_id,
        media_ids=[photo_id],
        purposes=[MediaPurpose.EVENT],
        field="photoId",
    )
    if previous_entry is not None:
        await delete_entries(session, EventEntry.id == previous_entry.id)
    session.add(EventEntry(event_id=event_id, user_id=user_id, photo_id=photo_id))


async def withdraw_entry(session: AsyncSession, *, event_id: UUID, user_id: UUID) -> None:
    """Delete the entry of `user_id`. Consent is revocable, so this also works after a win."""
    await lock_event(session, event_id=event_id)
    if entry := await find_own_entry(session, event_id=event_id, user_id=user_id):
        check_entry_is_not_removed(entry)
        await delete_entries(session, EventEntry.id == entry.id)


async def delete_entries(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the entries that match `condition`, and release their photos."""
    photo_ids = await session.scalars(
        delete(EventEntry).where(condition).returning(EventEntry.photo_id)
    )
    await detach_media(session, media_ids=photo_ids.all())


def check_entry_is_not_removed(entry: EventEntry) -> None:
    if entry.removed_at is not None:
        raise EventEntryRemovedError(f"A moderator removed entry {entry.id}")
