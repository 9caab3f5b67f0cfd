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
from sonnenplatz.moderation import channel_editing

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
    channel = await channel_editing.create_channel(session, moderator=moderator, request=body)
    return ChannelSummary.model_validate(channel)


@router.put("/channels/{channel_id}")
async def update_channel(
    channel_id: UUID,
    body: ChannelAttributes,
    session: SessionDependency,
    moderator: CurrentModerator,
) -> ChannelSummary:
    channel = await channel_editing.update_channel(
        session, moderator=moderator, channel_id=channel_id, attributes=body
    )
    return ChannelSummary.model_validate(channel)


@router.put("/channels/{channel_id}/archive", status_code=204)
async def archive_channel(
    channel_id: UUID, session: SessionDependency, moderator: CurrentModerator
) -> None:
    await channel_editing.set_channel_archived(
        session, moderator=moderator, channel_id=channel_id, is_archived=True
    )


@router.delete("/channels/{channel_id}/archive", status_code=204)
async def unarchive_channel(
    channel_id: UUID, session: SessionDependency, moderator: CurrentModerator
) -> None:
    await channel_editing.set_channel_archived(
        session, moderator=moderator, channel_id=channel_id, is_archived=False
    )


@router.put("/channel-order", status_code=204)
async def reorder_channels(
    body: ChannelOrderRequest, session: SessionDependency, moderator: CurrentModerator
) -> None:
    await channel_editing.reorder_channels(session, moderator=moderator, order=body)
