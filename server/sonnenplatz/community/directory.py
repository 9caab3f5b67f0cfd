"""The channels as one user sees them."""

from functools import cache
from uuid import UUID

from sqlalchemy import Select, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.blocks.visibility import VIEWER_ID
from sonnenplatz.channels.models import Channel
from sonnenplatz.channels.schemas import ChannelSummary
from sonnenplatz.channels.service import DISPLAY_ORDER
from sonnenplatz.community import previews
from sonnenplatz.community.models import ChannelFollow, Post
from sonnenplatz.community.schemas import ChannelDetail, ChannelListItem
from sonnenplatz.photo_events.covers import find_channel_covers
from sonnenplatz.photo_events.responses import build_event_summaries
from sonnenplatz.photo_events.service import find_undecided_event, has_past_events
from sonnenplatz.text_search import ALL_QUERY_PATTERNS, build_search_patterns


async def list_channels(
    session: AsyncSession, *, viewer_id: UUID, query: str | None
) -> list[ChannelListItem]:
    parameters = {"viewer_id": viewer_id, "query_patterns": build_search_patterns(query or "")}
    rows = (await session.execute(select_channel_rows(), parameters)).all()
    covers = await find_channel_covers(
        session, channel_ids=[channel.id for channel, *_ in rows], viewer_id=viewer_id
    )
    return [
        ChannelListItem(
            **vars(ChannelSummary.model_validate(channel)),
            cover_photo_id=covers[channel.id].photo_id if channel.id in covers else None,
            is_followed=is_followed,
            latest_post_excerpt=excerpt and previews.build_excerpt(excerpt),
            new_post_count=previews.build_post_count(new_post_count),
        )
        for channel, is_followed, excerpt, new_post_count in rows
    ]


@cache
def select_channel_rows() -> Select[Channel, bool, str, int]:
    is_channel_thread = and_(Post.channel_id == Channel.id, Post.parent_id.is_(None))
    return (
        select(
            Channel,
            ChannelFollow.user_id.is_not(None),
            previews.select_latest_excerpt(is_channel_thread, viewer_id=VIEWER_ID),
            previews.select_post_count(
                is_channel_thread,
                Post.created_at > ChannelFollow.read_until,
                Post.author_id != VIEWER_ID,
                viewer_id=VIEWER_ID,
            ),
        )
        .outerjoin(
            ChannelFollow,
            and_(ChannelFollow.channel_id == Channel.id, ChannelFollow.user_id == VIEWER_ID),
        )
        .where(Channel.archived_at.is_(None), Channel.search_text.like(ALL_QUERY_PATTERNS))
        .order_by(*DISPLAY_ORDER)
    )


async def build_channel_detail(
    session: AsyncSession, *, channel: Channel, viewer_id: UUID
) -> ChannelDetail:
    covers = await find_channel_covers(session, channel_ids=[channel.id], viewer_id=viewer_id)
    follow = await session.get(ChannelFollow, (viewer_id, channel.id))
    event_summary = None
    if event := await find_undecided_event(session, channel_id=channel.id):
        [event_summary] = await build_event_summaries(session, events=[event], viewer_id=viewer_id)
    return ChannelDetail(
        **dict(ChannelSummary.model_validate(channel)),
        cover=covers.get(channel.id),
        is_followed=follow is not None,
        photo_event=event_summary,
        has_past_photo_events=await has_past_events(session, channel_id=channel.id),
    )
