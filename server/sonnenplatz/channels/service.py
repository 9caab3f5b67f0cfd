from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.channels.errors import (
    ChannelArchivedError,
    ChannelLimitReachedError,
    ChannelNameTakenError,
    ChannelOrderOutdatedError,
)
from sonnenplatz.channels.models import MAX_CHANNEL_COUNT, Channel, ChannelGroup
from sonnenplatz.channels.schemas import ChannelAttributes, CreateChannelRequest
from sonnenplatz.clock import get_current_time
from sonnenplatz.database import acquire_advisory_lock
from sonnenplatz.errors import NotFoundError
from sonnenplatz.idempotency import find_replayed_row
from sonnenplatz.text_search import normalize_text

DISPLAY_ORDER = (
    func.array_position([group.value for group in ChannelGroup], Channel.group),
    Channel.sort,
    Channel.id,
)


async def get_channel(session: AsyncSession, *, channel_id: UUID) -> Channel:
    channel = await session.get(Channel, channel_id)
    if channel is None:
        raise NotFoundError(f"Channel {channel_id} does not exist")
    return channel


def check_channel_is_writable(channel: Channel) -> None:
    if channel.is_archived:
        raise ChannelArchivedError(f"Channel {channel.id} is archived")


async def list_all_channels(session: AsyncSession) -> list[Channel]:
    return list(await session.scalars(select(Channel).order_by(*DISPLAY_ORDER)))


async def lock_all_channels(session: AsyncSession) -> list[Channel]:
    """Serialise changes to names and positions until the transaction ends."""
    await acquire_advisory_lock(session, key="channels")
    return await list_all_channels(session)


async def create_channel(session: AsyncSession, *, request: CreateChannelRequest) -> Channel:
    if replayed := await find_replayed_row(session, select(Channel), client_id=request.client_id):
        return replayed
    channels = await lock_all_channels(session)
    if len(channels) >= MAX_CHANNEL_COUNT:
        raise ChannelLimitReachedError(f"The channel count is limited to {MAX_CHANNEL_COUNT}")
    check_name_is_unique(channels, german_name=request.german_name)
    channel = Channel(**dict(request), sort=get_next_sort(channels, group=request.group))
    session.add(channel)
    await session.flush()
    return channel


async def update_channel(
    session: AsyncSession, *, channel_id: UUID, attributes: ChannelAttributes
) -> Channel:
    other_channels = [other for other in await lock_all_channels(session) if other.id != channel_id]
    channel = await get_channel(session, channel_id=channel_id)
    check_name_is_unique(other_channels, german_name=attributes.german_name)
    if attributes.group != channel.group:
        channel.sort = get_next_sort(other_channels, group=attributes.group)
    for field, value in attributes:
        setattr(channel, field, value)
    channel.edited_at = get_current_time()
    return channel


async def set_channel_archived(
    session: AsyncSession, *, channel_id: UUID, is_archived: bool
) -> None:
    channel = await get_channel(session, channel_id=channel_id)
    channel.archived_at = get_current_time() if is_archived else None


async def reorder_channels(
    session: AsyncSession, *, group: ChannelGroup, channel_ids: list[UUID]
) -> list[UUID]:
    """Return `channel_ids` in their previous order."""
    channels_by_id = {
        channel.id: channel
        for channel in await lock_all_channels(session)
        if channel.group == group and not channel.is_archived
    }
    if sorted(channel_ids) != sorted(channels_by_id):
        raise ChannelOrderOutdatedError(
            f"channelIds must hold each unarchived channel of group {group} once"
        )
    for index, channel_id in enumerate(channel_ids):
        channels_by_id[channel_id].sort = index
    return list(channels_by_id)


def get_next_sort(channels: Iterable[Channel], *, group: ChannelGroup) -> int:
    return max((channel.sort for channel in channels if channel.group == group), default=-1) + 1


def check_name_is_unique(channels: Iterable[Channel], *, german_name: str) -> None:
    if normalize_text(german_name) in {normalize_text(other.german_name) for other in channels}:
        raise ChannelNameTakenError(f"A channel is named {german_name!r}", field="germanName")
