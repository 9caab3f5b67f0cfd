"""Undoes changes to channels, photo events and expos."""

from datetime import datetime
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.channels import service as channel_service
from sonnenplatz.channels.schemas import ChannelAttributes, ChannelOrderRequest
from sonnenplatz.expos import service as expo_service
from sonnenplatz.expos.models import Expo
from sonnenplatz.expos.schemas import ExpoContent
from sonnenplatz.moderation.errors import UndoTargetInUseError
from sonnenplatz.moderation.models import LogEntry
from sonnenplatz.notifications.payloads import PhotoEventWinPayload
from sonnenplatz.notifications.service import withdraw_notifications
from sonnenplatz.photo_events import moderation as event_moderation
from sonnenplatz.photo_events.models import EventEntry, PhotoEvent
from sonnenplatz.photo_events.service import lock_event


class PhotoEventState(BaseModel):
    theme: str
    description: str
    ends_at: datetime
    winning_entry_id: UUID | None


async def read_event_state(session: AsyncSession, event: PhotoEvent) -> PhotoEventState:
    winning_entry_ids = select(EventEntry.id).filter_by(event_id=event.id, winner=True)
    return PhotoEventState(
        theme=event.theme,
        description=event.description,
        ends_at=event.ends_at,
        winning_entry_id=await session.scalar(winning_entry_ids),
    )


async def archive_channel(session: AsyncSession, entry: LogEntry) -> None:
    await channel_service.set_channel_archived(
        session, channel_id=entry.get_target_id(), is_archived=True
    )


async def unarchive_channel(session: AsyncSession, entry: LogEntry) -> None:
    await channel_service.set_channel_archived(
        session, channel_id=entry.get_target_id(), is_archived=False
    )


async def restore_channel(session: AsyncSession, entry: LogEntry) -> None:
    attributes = ChannelAttributes.model_validate(entry.previous_state)
    await channel_service.update_channel(
        session, channel_id=entry.get_target_id(), attributes=attributes
    )


async def restore_channel_order(session: AsyncSession, entry: LogEntry) -> None:
    order = ChannelOrderRequest.model_validate(entry.previous_state)
    await channel_service.reorder_channels(
        session, group=order.group, channel_ids=order.channel_ids
    )


async def delete_empty_event(session: AsyncSession, entry: LogEntry) -> None:
    event = await lock_event(session, event_id=entry.get_target_id())
    if await session.scalar(select(exists().where(EventEntry.event_id == event.id))):
        raise UndoTargetInUseError(f"Photo event {event.id} has entries")
    await event_moderation.delete_event(session, event_id=event.id)


async def restore_event(session: AsyncSession, entry: LogEntry) -> None:
    state = PhotoEventState.model_validate(entry.previous_state)
    event = await event_moderation.lock_undecided_event(session, event_id=entry.get_target_id())
    event.theme, event.description, event.ends_at = state.theme, state.description, state.ends_at


async def restore_deleted_event(session: AsyncSession, entry: LogEntry) -> None:
    await event_moderation.restore_deleted_event(session, event_id=entry.get_target_id())


async def restore_winner(session: AsyncSession, entry: LogEntry) -> None:
    """Return to the previous winner or, without one, to the undecided event."""
    state = PhotoEventState.model_validate(entry.previous_state)
    event = await lock_event(session, event_id=entry.get_target_id())
    if state.winning_entry_id:
        await event_moderation.pick_winner(
            session, event_id=event.id, entry_id=state.winning_entry_id
        )
        return
    await event_moderation.check_no_undecided_event(session, channel=event.channel)
    await session.execute(update(EventEntry).filter_by(event_id=event.id).values(winner=False))
    event.decided_at, event.ends_at = None, state.ends_at
    payload = PhotoEventWinPayload(channel_id=event.channel_id, event_id=event.id)
    await withdraw_notifications(session, payload=payload)


async def delete_expo(session: AsyncSession, entry: LogEntry) -> None:
    await session.delete(await expo_service.get_any_expo(session, expo_id=entry.get_target_id()))


async def restore_expo(session: AsyncSession, entry: LogEntry) -> None:
    """Restore the content of an edited expo, or a deleted expo under its former id."""
    expo = await session.get(Expo, entry.target_id) or Expo(id=entry.target_id, client_id=uuid4())
    content = ExpoContent.model_validate(entry.previous_state)
    await expo_service.update_expo(session, expo=expo, content=content)
    session.add(expo)
