"""Moderators' logged changes to photo events, and their undos."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.moderation import log
from sonnenplatz.moderation.errors import UndoTargetInUseError
from sonnenplatz.moderation.models import LogEntry, ModerationAction
from sonnenplatz.notifications.payloads import PhotoEventWinPayload
from sonnenplatz.notifications.service import withdraw_notifications
from sonnenplatz.photo_events import moderation as event_moderation
from sonnenplatz.photo_events.models import EventEntry, PhotoEvent
from sonnenplatz.photo_events.schemas import CreatePhotoEventRequest, PhotoEventAttributes
from sonnenplatz.photo_events.service import lock_event


class PhotoEventState(BaseModel):
    theme: str
    description: str
    ends_at: datetime
    winning_entry_id: UUID | None


async def create_event(
    session: AsyncSession, *, moderator: User, request: CreatePhotoEventRequest
) -> PhotoEvent:
    event = await event_moderation.create_event(session, request=request)
    await log.record_action(
        session,
        ModerationAction.CREATE_PHOTO_EVENT,
        moderator=moderator,
        target_id=event.id,
        target_label=event.theme,
        client_id=request.client_id,
    )
    return event


async def update_event(
    session: AsyncSession, *, moderator: User, event_id: UUID, attributes: PhotoEventAttributes
) -> None:
    async with log_change(session, ModerationAction.UPDATE_PHOTO_EVENT, moderator, event_id):
        await event_moderation.update_event(session, event_id=event_id, attributes=attributes)


async def pick_winner(
    session: AsyncSession, *, moderator: User, event_id: UUID, entry_id: UUID
) -> None:
    async with log_change(session, ModerationAction.PICK_WINNER, moderator, event_id):
        await event_moderation.pick_winner(session, event_id=event_id, entry_id=entry_id)


async def delete_event(session: AsyncSession, *, moderator: User, event_id: UUID) -> None:
    event = await lock_event(session, event_id=event_id)
    await event_moderation.delete_event(session, event_id=event_id)
    await log.record_action(
        session,
        ModerationAction.DELETE_PHOTO_EVENT,
        moderator=moderator,
        target_id=event.id,
        target_label=event.theme,
    )


@asynccontextmanager
async def log_change(
    session: AsyncSession, action: ModerationAction, moderator: User, event_id: UUID
) -> AsyncIterator[None]:
    """Lock the event, and record `action` if the block changes its state."""
    event = await lock_event(session, event_id=event_id)
    previous_state = await read_event_state(session, event)
    yield
    if await read_event_state(session, event) != previous_state:
        await log.record_action(
            session,
            action,
            moderator=moderator,
            target_id=event.id,
            target_label=event.theme,
            previous_state=previous_state,
        )


async def read_event_state(session: AsyncSession, event: PhotoEvent) -> PhotoEventState:
    winning_entry_ids = select(EventEntry.id).filter_by(event_id=event.id, winner=True)
    return PhotoEventState(
        theme=event.theme,
        description=event.description,
        ends_at=event.ends_at,
        winning_entry_id=await session.scalar(winning_entry_ids),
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
