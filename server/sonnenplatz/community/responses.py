from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import Select, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.blocks.visibility import VIEWER_ID
from sonnenplatz.channels.schemas import ChannelSummary
from sonnenplatz.community import previews
from sonnenplatz.community.models import Post, PostStatus
from sonnenplatz.community.schemas import PostAction, PostDetail, PostQuote, PostSummary
from sonnenplatz.community.visibility import select_readable_posts


async def build_post_detail(session: AsyncSession, *, post: Post, viewer_id: UUID) -> PostDetail:
    [summary] = await build_post_summaries(session, posts=[post], viewer_id=viewer_id)
    is_open_thread = post.parent_id is None and post.status == PostStatus.PUBLISHED
    return PostDetail(
        **dict(summary),
        channel=ChannelSummary.model_validate(post.channel),
        can_reply=is_open_thread and not post.channel.is_archived,
    )


async def build_post_summaries(
    session: AsyncSession, *, posts: Sequence[Post], viewer_id: UUID
) -> list[PostSummary]:
    reply_counts = await count_replies(session, posts=posts, viewer_id=viewer_id)
    quotes = await find_quotes(session, posts=posts, viewer_id=viewer_id)
    return [
        build_post_summary(
            post,
            viewer_id=viewer_id,
            reply_count=reply_counts.get(post.id, 0),
            quote=quotes.get(post.quoted_id) if post.quoted_id else None,
        )
        for post in posts
    ]


def build_post_summary(
    post: Post, *, viewer_id: UUID, reply_count: int, quote: PostQuote | None
) -> PostSummary:
    is_published = post.status == PostStatus.PUBLISHED
    return PostSummary(
        id=post.id,
        channel_id=post.channel_id,
        parent_id=post.parent_id,
        created_at=post.created_at,
        status=post.status,
        author=UserSummary.model_validate(post.author) if is_published else None,
        text=post.text if is_published else "",
        photo_ids=post.photo_ids if is_published else [],
        is_edited=post.edited_at is not None,
        quote=quote,
        reply_count=previews.build_post_count(reply_count),
        actions=list_post_actions(post, viewer_id=viewer_id) if is_published else [],
    )


def list_post_actions(post: Post, *, viewer_id: UUID) -> list[PostAction]:
    if post.author_id != viewer_id:
        return [PostAction.REPORT]
    if post.channel.is_archived:
        return [PostAction.DELETE]
    return [PostAction.EDIT, PostAction.DELETE]


async def count_replies(
    session: AsyncSession, *, posts: Sequence[Post], viewer_id: UUID
) -> dict[UUID, int]:
    thread_ids = [post.id for post in posts if post.parent_id is None]
    if not thread_ids:
        return {}
    parameters = {"thread_ids": thread_ids, "viewer_id": viewer_id}
    return dict((await session.execute(select_reply_counts(), parameters)).all())


@cache
def select_reply_counts() -> Select[UUID, int]:
    thread = aliased(Post, name="thread")
    reply_count = previews.select_post_count(Post.parent_id == thread.id, viewer_id=VIEWER_ID)
    return select(thread.id, reply_count).where(thread.id == any_(bindparam("thread_ids")))


async def find_quotes(
    session: AsyncSession, *, posts: Sequence[Post], viewer_id: UUID
) -> dict[UUID, PostQuote]:
    quoted_ids = {post.quoted_id for post in posts if post.quoted_id}
    if not quoted_ids:
        return {}
    quoted_posts = await session.scalars(
        select_readable_posts(viewer_id=viewer_id).where(Post.id.in_(quoted_ids))
    )
    return {
        post.id: PostQuote(
            id=post.id,
            author_name=post.author.display_name,
            excerpt=previews.build_excerpt(post.text),
        )
        for post in quoted_posts
    }
