from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.blocks.visibility import VIEWER_ID
from sonnenplatz.channels.models import Channel
from sonnenplatz.channels.service import check_channel_is_writable
from sonnenplatz.clock import get_current_time
from sonnenplatz.community.errors import PostEmptyError
from sonnenplatz.community.models import Post
from sonnenplatz.community.responses import build_post_summaries
from sonnenplatz.community.schemas import CreatePostRequest, PostContent, PostSummary
from sonnenplatz.community.visibility import (
    select_posts,
    select_readable_posts,
    select_visible_posts,
)
from sonnenplatz.errors import NotFoundError
from sonnenplatz.idempotency import find_replayed_row
from sonnenplatz.media.models import MediaPurpose
from sonnenplatz.media.service import detach_media, replace_attached_media
from sonnenplatz.notifications.payloads import PostReplyPayload
from sonnenplatz.notifications.service import update_notification_excerpt, withdraw_notifications
from sonnenplatz.pagination import Page, PagedStatement, PageRequest


async def fetch_thread_page(
    session: AsyncSession, *, channel: Channel, viewer_id: UUID, page: PageRequest
) -> Page[PostSummary]:
    posts, next_cursor = await build_thread_pages().fetch_page(
        session, page, channel_id=channel.id, viewer_id=viewer_id
    )
    items = await build_post_summaries(session, posts=posts, viewer_id=viewer_id)
    return Page(items=items, next_cursor=next_cursor)


@cache
def build_thread_pages() -> PagedStatement[Post]:
    threads = select_visible_posts(viewer_id=VIEWER_ID).where(
        Post.channel_id == bindparam("channel_id"), Post.parent_id.is_(None)
    )
    return PagedStatement(threads, timestamp_column=Post.created_at, id_column=Post.id)


@cache
def select_visible_post() -> Select[Post]:
    return select_visible_posts(viewer_id=VIEWER_ID).where(Post.id == bindparam("post_id"))


async def get_visible_post(session: AsyncSession, *, post_id: UUID, viewer_id: UUID) -> Post:
    post = await session.scalar(select_visible_post(), {"post_id": post_id, "viewer_id": viewer_id})
    if post is None:
        raise NotFoundError(f"Post {post_id} does not exist")
    return post


async def lock_own_post(session: AsyncSession, *, post_id: UUID, author_id: UUID) -> Post:
    post = await session.scalar(
        select_readable_posts(viewer_id=author_id)
        .where(Post.id == post_id, Post.author_id == author_id)
        .with_for_update(key_share=True, of=Post)
    )
    if post is None:
        raise NotFoundError(f"Post {post_id} does not exist")
    return post


async def find_replayed_post(
    session: AsyncSession, *, author_id: UUID, client_id: UUID
) -> Post | None:
    own_posts = select_posts().where(Post.author_id == author_id)
    return await find_replayed_row(session, own_posts, client_id=client_id)


async def create_post(
    session: AsyncSession, *, channel: Channel, author: User, request: CreatePostRequest
) -> Post:
    replayed = await find_replayed_post(session, author_id=author.id, client_id=request.client_id)
    if replayed:
        return replayed
    post = Post(channel=channel, author=author, client_id=request.client_id, photo_ids=[])
    await save_post_content(session, post=post, content=request)
    return post


async def update_post(session: AsyncSession, *, post: Post, content: PostContent) -> None:
    if (post.text, post.photo_ids) == (content.text, content.photo_ids):
        return
    await save_post_content(session, post=post, content=content)
    post.edited_at = get_current_time()
    if post.parent_id:
        payload = PostReplyPayload(post_id=post.parent_id, reply_id=post.id)
        await update_notification_excerpt(session, payload=payload, excerpt=post.text)


async def save_post_content(session: AsyncSession, *, post: Post, content: PostContent) -> None:
    """Check `content` and store it in `post`, which may be a new row."""
    check_channel_is_writable(post.channel)
    if not content.text and not content.photo_ids:
        raise PostEmptyError("text and photoIds are both empty", field="text")
    await replace_attached_media(
        session,
        owner_id=post.author.id,
        previous_ids=post.photo_ids,
        media_ids=content.photo_ids,
        purposes=[MediaPurpose.POST],
    )
    post.text = content.text
    post.photo_ids = content.photo_ids
    session.add(post)
    await session.flush()


async def delete_posts(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Erase the text and photos of the posts that match `condition`. Replies to them stay."""
    posts = await session.scalars(
        select(Post).where(condition, Post.deleted_at.is_(None)).with_for_update(key_share=True)
    )
    photo_ids: list[UUID] = []
    for post in posts:
        photo_ids += post.photo_ids
        post.text = ""
        post.photo_ids = []
        post.deleted_at = get_current_time()
        if post.parent_id:
            payload = PostReplyPayload(post_id=post.parent_id, reply_id=post.id)
            await withdraw_notifications(session, payload=payload)
    await detach_media(session, media_ids=photo_ids)
