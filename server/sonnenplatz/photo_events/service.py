from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from sonnenplatz.channels.models import Channel
from sonnenplatz.clock import get_current_time
from sonnenplatz.errors import NotFoundError
from sonnenplatz.photo_events.models import EventEntry, PhotoEvent

MAX_LISTED_OPEN_EVENT_COUNT = 10


def select_events() -> Select[PhotoEvent]:
    return (
        select(PhotoEvent)
        .where(PhotoEvent.deleted_at.is_(None))
        .join(PhotoEvent.channel)
        .options(contains_eager(PhotoEvent.channel))
    )


def select_past_events(*, channel_id: UUID) -> Select[PhotoEvent]:
    return select_events().where(
        PhotoEvent.channel_id == channel_id, PhotoEvent.decided_at.is_not(None)
    )


def select_entered_events(*, user_id: UUID) -> Select[PhotoEvent]:
    entered_event_ids = select(EventEntry.event_id).where(EventEntry.user_id == user_id)
    return select_events().where(PhotoEvent.id.in_(entered_event_ids))


async def has_past_events(session: AsyncSession, *, channel_id: UUID) -> bool:
    return bool(await session.scalar(select(select_past_events(channel_id=channel_id).exists())))


async def get_event(session: AsyncSession, *, event_id: UUID) -> PhotoEvent:
    event = await session.scalar(select_events().where(PhotoEvent.id == event_id))
    if event is None:
        raise NotFoundError(f"Photo event {event_id} does not exist")
    return event


async def lock_event(session: AsyncSession, *, event_id: UUID) -> PhotoEvent:
    """Serialise changes to the event and its entries until the transaction ends."""
    await session.execute(select(PhotoEvent.id).where(PhotoEvent.id == event_id).with_for_update())
    return await get_event(session, event_id=event_id)


async def lock_any_event(session: AsyncSession, *, event_id: UUID) -> PhotoEvent:
    """Like `lock_event`, but also finds a deleted event. `event_id` must exist."""
    events = await session.scalars(
        select(PhotoEvent)
        .where(PhotoEvent.id == event_id)
        .options(joinedload(PhotoEvent.channel, innerjoin=True))
        .with_for_update(of=PhotoEvent)
    )
    return events.one()


async def find_undecided_event(session: AsyncSession, *, channel_id: UUID) -> PhotoEvent | None:
    events = await session.scalars(
        select_events().where(PhotoEvent.channel_id == channel_id, PhotoEvent.decided_at.is_(None))
    )
    return events.one_or_none()


async def list_open_events(session: AsyncSession) -> Sequence[PhotoEvent]:
    """Return the open events that end first."""
    events = await session.scalars(
        select_events()
        .where(
            PhotoEvent.decided_at.is_(None),
            PhotoEvent.ends_at > get_current_time(),
            Channel.archived_at.is_(None),
        )
        .order_by(PhotoEvent.ends_at, PhotoEvent.id)
        .limit(MAX_LISTED_OPEN_EVENT_COUNT)
    )
    return events.all()
