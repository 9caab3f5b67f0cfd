from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.channels.models import Channel
from sonnenplatz.channels.service import check_channel_is_writable, get_channel
from sonnenplatz.clock import get_berlin_day_start, get_current_berlin_date, get_current_time
from sonnenplatz.errors import NotFoundError, OutOfRangeError
from sonnenplatz.idempotency import find_replayed_row
from sonnenplatz.media.restrictions import set_media_withheld
from sonnenplatz.notifications.payloads import PhotoEventWinPayload
from sonnenplatz.notifications.service import notify_user, withdraw_notifications
from sonnenplatz.photo_events.errors import PhotoEventDecidedError, PhotoEventExistsError
from sonnenplatz.photo_events.models import EventEntry, PhotoEvent
from sonnenplatz.photo_events.schemas import CreatePhotoEventRequest, PhotoEventAttributes
from sonnenplatz.photo_events.service import find_undecided_event, lock_any_event, lock_event
from sonnenplatz.photo_events.visibility import select_visible_entries

MAX_EVENT_DURATION = timedelta(days=365)


async def create_event(session: AsyncSession, *, request: CreatePhotoEventRequest) -> PhotoEvent:
    events = select(PhotoEvent).options(joinedload(PhotoEvent.channel))
    if replayed := await find_replayed_row(session, events, client_id=request.client_id):
        return replayed
    channel = await get_channel(session, channel_id=request.channel_id)
    await check_no_undecided_event(session, channel=channel, field="channelId")
    check_channel_is_writable(channel)
    event = PhotoEvent(
        channel=channel,
        client_id=request.client_id,
        theme=request.theme,
        description=request.description,
        ends_at=compute_end_time(request.last_day),
    )
    session.add(event)
    await session.flush()
    return event


async def update_event(
    session: AsyncSession, *, event_id: UUID, attributes: PhotoEventAttributes
) -> None:
    event = await lock_undecided_event(session, event_id=event_id)
    if attributes.last_day != event.last_day:
        event.ends_at = compute_end_time(attributes.last_day)
    event.theme = attributes.theme
    event.description = attributes.description


async def delete_event(session: AsyncSession, *, event_id: UUID) -> None:
    event = await lock_undecided_event(session, event_id=event_id)
    event.deleted_at = get_current_time()
    await set_photos_withheld(session, event_id=event_id, is_withheld=True)


async def restore_deleted_event(session: AsyncSession, *, event_id: UUID) -> None:
    event = await lock_any_event(session, event_id=event_id)
    await check_no_undecided_event(session, channel=event.channel)
    event.deleted_at = None
    await set_photos_withheld(session, event_id=event_id, is_withheld=False)


async def set_photos_withheld(session: AsyncSession, *, event_id: UUID, is_withheld: bool) -> None:
    """The photo of a removed entry stays withheld."""
    photo_ids = await session.scalars(
        select(EventEntry.photo_id).filter_by(event_id=event_id, removed_at=None)
    )
    await set_media_withheld(session, media_ids=photo_ids.all(), is_withheld=is_withheld)


async def pick_winner(session: AsyncSession, *, event_id: UUID, entry_id: UUID) -> None:
    """Make `entry_id` the only winner, and end the event if it is still open."""
    event = await lock_event(session, event_id=event_id)
    entry = await session.scalar(
        select_visible_entries(viewer_id=None).where(
            EventEntry.event_id == event_id, EventEntry.id == entry_id
        )
    )
    if entry is None:
        raise NotFoundError(f"Photo event {event_id} has no entry {entry_id}")
    if entry.winner:
        return
    await session.execute(
        update(EventEntry)
        .where(EventEntry.event_id == event_id, EventEntry.winner)
        .values(winner=False)
    )
    entry.winner = True
    event.decided_at = event.decided_at or get_current_time()
    event.ends_at = min(event.ends_at, event.decided_at)
    payload = PhotoEventWinPayload(channel_id=event.channel_id, event_id=event.id)
    await withdraw_notifications(session, payload=payload)
    await notify_user(session, user_id=entry.user_id, payload=payload, excerpt=event.theme)


async def lock_undecided_event(session: AsyncSession, *, event_id: UUID) -> PhotoEvent:
    event = await lock_event(session, event_id=event_id)
    if event.decided_at is not None:
        raise PhotoEventDecidedError(f"Photo event {event_id} is decided")
    return event


async def check_no_undecided_event(
    session: AsyncSession, *, channel: Channel, field: str | None = None
) -> None:
    """Also lock `channel`, so that a parallel request waits and then finds the caller's event."""
    await session.refresh(channel, with_for_update={"key_share": True})
    if await find_undecided_event(session, channel_id=channel.id):
        raise PhotoEventExistsError(
            f"Channel {channel.id} has an undecided photo event", field=field
        )


def compute_end_time(last_day: date) -> datetime:
    today = get_current_berlin_date()
    latest_day = today + MAX_EVENT_DURATION
    if not today <= last_day <= latest_day:
        raise OutOfRangeError(
            f"lastDay {last_day} is not between {today} and {latest_day}", field="lastDay"
        )
    return get_berlin_day_start(last_day + timedelta(days=1))
