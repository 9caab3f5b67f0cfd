"""Moderators' logged changes to channels, and their undos."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.channels import service as channel_service
from sonnenplatz.channels.models import Channel
from sonnenplatz.channels.schemas import (
    ChannelAttributes,
    ChannelOrderRequest,
    CreateChannelRequest,
)
from sonnenplatz.moderation import log
from sonnenplatz.moderation.models import LogEntry, ModerationAction


async def create_channel(
    session: AsyncSession, *, moderator: User, request: CreateChannelRequest
) -> Channel:
    channel = await channel_service.create_channel(session, request=request)
    await log.record_action(
        session,
        ModerationAction.CREATE_CHANNEL,
        moderator=moderator,
        target_id=channel.id,
        target_label=channel.german_name,
        client_id=request.client_id,
    )
    return channel


async def update_channel(
    session: AsyncSession, *, moderator: User, channel_id: UUID, attributes: ChannelAttributes
) -> Channel:
    await log.lock_log(session)
    channel = await channel_service.get_channel(session, channel_id=channel_id)
    previous_attributes = ChannelAttributes.model_validate(channel)
    if attributes != previous_attributes:
        await channel_service.update_channel(session, channel_id=channel_id, attributes=attributes)
        await log.record_action(
            session,
            ModerationAction.UPDATE_CHANNEL,
            moderator=moderator,
            target_id=channel.id,
            target_label=channel.german_name,
            previous_state=previous_attributes,
        )
    return channel


async def set_channel_archived(
    session: AsyncSession, *, moderator: User, channel_id: UUID, is_archived: bool
) -> None:
    await log.lock_log(session)
    channel = await channel_service.get_channel(session, channel_id=channel_id)
    if channel.is_archived != is_archived:
        await channel_service.set_channel_archived(
            session, channel_id=channel_id, is_archived=is_archived
        )
        await log.record_action(
            session,
            ModerationAction.ARCHIVE_CHANNEL if is_archived else ModerationAction.UNARCHIVE_CHANNEL,
            moderator=moderator,
            target_id=channel.id,
            target_label=channel.german_name,
        )


async def reorder_channels(
    session: AsyncSession, *, moderator: User, order: ChannelOrderRequest
) -> None:
    await log.lock_log(session)
    previous_ids = await channel_service.reorder_channels(
        session, group=order.group, channel_ids=order.channel_ids
    )
    if order.channel_ids != previous_ids:
        await log.record_action(
            session,
            ModerationAction.REORDER_CHANNELS,
            moderator=moderator,
            target_id=None,
            target_label=order.group,
            previous_state=ChannelOrderRequest(group=order.group, channel_ids=previous_ids),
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
