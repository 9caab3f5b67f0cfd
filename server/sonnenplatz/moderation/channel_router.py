from uuid import UUID

from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentModerator
from sonnenplatz.channels import service
from sonnenplatz.channels.schemas import (
    ChannelAttributes,
    ChannelOrderRequest,
    ChannelSummary,
    CreateChannelRequest,
)
from sonnenplatz.database import SessionDependency
from sonnenplatz.moderation.log import record_action
from sonnenplatz.moderation.models import ModerationAction

router = APIRouter(prefix="/moderation", tags=["moderation"])


@router.get("/channels")
async def list_moderated_channels(
    session: SessionDependency, _moderator: CurrentModerator
) -> list[ChannelSummary]:
    channels = await service.list_all_channels(session)
    return [ChannelSummary.model_validate(channel) for channel in channels]


@router.post("/channels", status_code=201)
async def create_channel(
    body: CreateChannelRequest, session: SessionDependency, moderator: CurrentModerator
) -> ChannelSummary:
    channel = await service.create_channel(session, request=body)
    await record_action(
        session,
        ModerationAction.CREATE_CHANNEL,
        moderator=moderator,
        target_id=channel.id,
        target_label=channel.german_name,
        client_id=body.client_id,
    )
    return ChannelSummary.model_validate(channel)


@router.put("/channels/{channel_id}")
async def update_channel(
    channel_id: UUID,
    body: ChannelAttributes,
    session: SessionDependency,
    moderator: CurrentModerator,
) -> ChannelSummary:
    channel = await service.get_channel(session, channel_id=channel_id)
    previous_state = ChannelAttributes.model_validate(channel)
    await service.update_channel(session, channel_id=channel_id, attributes=body)
    if body != previous_state:
        await record_action(
            session,
            ModerationAction.UPDATE_CHANNEL,
            moderator=moderator,
            target_id=channel.id,
            target_label=channel.german_name,
            previous_state=previous_state,
        )
    return ChannelSummary.model_validate(channel)


@router.put("/channels/{channel_id}/archive", status_code=204)
async def archive_channel(
    channel_id: UUID, session: SessionDependency, moderator: CurrentModerator
) -> None:
    channel = await service.get_channel(session, channel_id=channel_id)
    if channel.is_archived:
        return
    await service.set_channel_archived(session, channel_id=channel_id, is_archived=True)
    await record_action(
        session,
        ModerationAction.ARCHIVE_CHANNEL,
        moderator=moderator,
        target_id=channel.id,
        target_label=channel.german_name,
    )


@router.delete("/channels/{channel_id}/archive", status_code=204)
async def unarchive_channel(
    channel_id: UUID, session: SessionDependency, moderator: CurrentModerator
) -> None:
    channel = await service.get_channel(session, channel_id=channel_id)
    if not channel.is_archived:
        return
    await service.set_channel_archived(session, channel_id=channel_id, is_archived=False)
    await record_action(
        session,
        ModerationAction.UNARCHIVE_CHANNEL,
        moderator=moderator,
        target_id=channel.id,
        target_label=channel.german_name,
    )


@router.put("/channel-order", status_code=204)
async def reorder_channels(
    body: ChannelOrderRequest, session: SessionDependency, moderator: CurrentModerator
) -> None:
    previous_ids = [
        channel.id
        for channel in await service.lock_all_channels(session)
        if channel.group == body.group and not channel.is_archived
    ]
    await service.reorder_channels(session, group=body.group, channel_ids=body.channel_ids)
    if body.channel_ids != previous_ids:
        await record_action(
            session,
            ModerationAction.REORDER_CHANNELS,
            moderator=moderator,
            target_id=None,
            target_label=body.group,
            previous_state=ChannelOrderRequest(group=body.group, channel_ids=previous_ids),
        )
