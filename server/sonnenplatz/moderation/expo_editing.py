"""Moderators' logged changes to expos, and their undos."""

from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.expos import service as expo_service
from sonnenplatz.expos.models import Expo
from sonnenplatz.expos.schemas import CreateExpoRequest, ExpoContent
from sonnenplatz.moderation import log
from sonnenplatz.moderation.models import LogEntry, ModerationAction


async def create_expo(
    session: AsyncSession, *, moderator: User, request: CreateExpoRequest
) -> Expo:
    expo = await expo_service.create_expo(session, request=request)
    await log.record_action(
        session,
        ModerationAction.CREATE_EXPO,
        moderator=moderator,
        target_id=expo.id,
        target_label=expo.name,
        client_id=request.client_id,
    )
    return expo


async def update_expo(
    session: AsyncSession, *, moderator: User, expo_id: UUID, content: ExpoContent
) -> Expo:
    await log.lock_log(session)
    expo = await expo_service.get_any_expo(session, expo_id=expo_id)
    previous_content = ExpoContent.model_validate(expo)
    if content != previous_content:
        await expo_service.update_expo(session, expo=expo, content=content)
        await log.record_action(
            session,
            ModerationAction.UPDATE_EXPO,
            moderator=moderator,
            target_id=expo.id,
            target_label=expo.name,
            previous_state=previous_content,
        )
    return expo


async def delete_expo(session: AsyncSession, *, moderator: User, expo_id: UUID) -> None:
    await log.lock_log(session)
    expo = await expo_service.get_any_expo(session, expo_id=expo_id)
    await log.record_action(
        session,
        ModerationAction.DELETE_EXPO,
        moderator=moderator,
        target_id=expo.id,
        target_label=expo.name,
        previous_state=ExpoContent.model_validate(expo),
    )
    await session.delete(expo)


async def delete_created_expo(session: AsyncSession, entry: LogEntry) -> None:
    await session.delete(await expo_service.get_any_expo(session, expo_id=entry.get_target_id()))


async def restore_expo(session: AsyncSession, entry: LogEntry) -> None:
    """Restore the content of an edited expo, or a deleted expo under its former id."""
    expo = await session.get(Expo, entry.target_id) or Expo(id=entry.target_id, client_id=uuid4())
    content = ExpoContent.model_validate(entry.previous_state)
    await expo_service.update_expo(session, expo=expo, content=content)
    session.add(expo)
