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

router = APIRouter(prefix="/moderation", tags=["moderation"])


@router.get("/channels")
async def list_moderated_channels(
    session: SessionDependency, _moderator: CurrentModerator
) -> list[ChannelSummary]:
    channels = await service.list_all_channels(session)
    return [ChannelSummary.model_validate(channel) for channel in channels]


@router.post("/channels", status_code=201)
async def create_channel(
    body: CreateChannelRequest, session: SessionDependency, _moderator: CurrentModerator
) -> ChannelSummary:
    return ChannelSummary.model_validate(await service.create_channel(session, request=body))


@router.put("/channels/{channel_id}")
async def update_channel(
    channel_id: UUID,
    body: ChannelAttributes,
    session: SessionDependency,
    _moderator: CurrentModerator,
) -> ChannelSummary:
    channel = await service.update_channel(session, channel_id=channel_id, attributes=body)
    return ChannelSummary.model_validate(channel)


@router.put("/channels/{channel_id}/archive", status_code=204)
async def archive_channel(
    channel_id: UUID, session: SessionDependency, _moderator: CurrentModerator
) -> None:
    await service.set_channel_archived(session, channel_id=channel_id, is_archived=True)


@router.delete("/channels/{channel_id}/archive", status_code=204)
async def unarchive_channel(
    channel_id: UUID, session: SessionDependency, _moderator: CurrentModerator
) -> None:
    await service.set_channel_archived(session, channel_id=channel_id, is_archived=False)


@router.put("/channel-order", status_code=204)
async def reorder_channels(
    body: ChannelOrderRequest, session: SessionDependency, _moderator: CurrentModerator
) -> None:
    await service.reorder_channels(session, group=body.group, channel_ids=body.channel_ids)
