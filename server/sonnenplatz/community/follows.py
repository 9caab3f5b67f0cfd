from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.clock import get_current_time
from sonnenplatz.community.models import ChannelFollow


async def follow_channel(session: AsyncSession, *, channel_id: UUID, user_id: UUID) -> None:
    await session.execute(
        insert(ChannelFollow)
        .values(user_id=user_id, channel_id=channel_id, read_until=get_current_time())
        .on_conflict_do_nothing()
    )


async def unfollow_channel(session: AsyncSession, *, channel_id: UUID, user_id: UUID) -> None:
    await session.execute(delete(ChannelFollow).filter_by(user_id=user_id, channel_id=channel_id))


async def mark_channel_read(
    session: AsyncSession, *, channel_id: UUID, user_id: UUID, read_until: datetime
) -> None:
    """Advance the read position. It moves neither backwards nor into the future."""
    read_until = min(read_until, get_current_time())
    await session.execute(
        update(ChannelFollow)
        .filter_by(user_id=user_id, channel_id=channel_id)
        .values(read_until=func.greatest(ChannelFollow.read_until, read_until))
    )
