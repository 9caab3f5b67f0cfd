from functools import cache
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.blocks.visibility import VIEWER_ID, ViewerId
from sonnenplatz.community.errors import ThreadClosedError
from sonnenplatz.community.models import Post, PostStatus
from sonnenplatz.community.posts import find_replayed_post, get_visible_post, save_post_content
from sonnenplatz.community.responses import build_post_summaries
from sonnenplatz.community.schemas import CreateReplyRequest, ReplyPage
from sonnenplatz.community.visibility import select_readable_posts
from sonnenplatz.errors import NotFoundError
from sonnenplatz.notifications.payloads import PostReplyPayload
from sonnenplatz.notifications.service import notify_users
from sonnenplatz.pagination import PagedStatement, PageRequest, TimestampCursor, encode_cursor


async def get_visible_thread(session: AsyncSession, *, post_id: UUID, viewer_id: UUID) -> Post:
    post = await get_visible_post(session, post_id=post_id, viewer_id=viewer_id)
    if post.parent_id is not None:
        raise NotFoundError(f"Post {post_id} is a reply, not the first post of a thread")
    return post


def select_replies(
    *, thread_id: UUID | SQLColumnExpression[UUID], viewer_id: ViewerId
) -> Select[Post]:
    return select_readable_posts(viewer_id=viewer_id).where(Post.parent_id == thread_id)


@cache
def build_reply_pages() -> PagedStatement[Post]:
    return PagedStatement(
        select_replies(thread_id=bindparam("thread_id"), viewer_id=VIEWER_ID),
        timestamp_column=Post.created_at,
        id_column=Post.id,
        is_oldest_first=True,
    )


async def create_reply(
    session: AsyncSession, *, post_id: UUID, author: User, request: CreateReplyRequest
) -> Post:
    replayed = await find_replayed_post(session, author_id=author.id, client_id=request.client_id)
    if replayed:
        return replayed
    thread = await get_visible_thread(session, post_id=post_id, viewer_id=author.id)
    if thread.status != PostStatus.PUBLISHED:
        raise ThreadClosedError(f"Post {post_id} has the status {thread.status}")
    # The quoted reply may be deleted while the user types. The reply is then stored without it.
    quoted = await session.scalar(
        select_replies(thread_id=thread.id, viewer_id=author.id).where(Post.id == request.quoted_id)
    )
    reply = Post(
        channel=thread.channel,
        author=author,
        client_id=request.client_id,
        parent_id=thread.id,
        quoted_id=quoted.id if quoted else None,
        photo_ids=[],
    )
    await save_post_content(session, post=reply, content=request)
    await notify_users(
        session,
        user_ids={post.author_id for post in (thread, quoted) if post},
        payload=PostReplyPayload(post_id=thread.id, reply_id=reply.id),
        actor=author,
        excerpt=reply.text,
    )
    return reply


async def fetch_reply_page(
    session: AsyncSession,
    *,
    thread: Post,
    viewer_id: UUID,
    page: PageRequest,
    reply_id: UUID | None,
) -> ReplyPage:
    """Return replies oldest first. The first page contains `reply_id` if that is readable."""
    start_cursor = None
    if reply_id and not page.cursor:
        start_cursor = await find_cursor_before(
            session,
            select_replies(thread_id=thread.id, viewer_id=viewer_id),
            reply_id=reply_id,
            preceding_count=page.limit // 2,
        )
    replies, next_cursor = await build_reply_pages().fetch_page(
        session,
        PageRequest(page.cursor or start_cursor, page.limit),
        thread_id=thread.id,
        viewer_id=viewer_id,
    )
    return ReplyPage(
        items=await build_post_summaries(session, posts=replies, viewer_id=viewer_id),
        next_cursor=next_cursor,
        has_skipped_replies=start_cursor is not None,
    )


async def find_cursor_before(
    session: AsyncSession, replies: Select[Post], *, reply_id: UUID, preceding_count: int
) -> str | None:
    """Return the cursor of a page that has `preceding_count` replies before `reply_id`.

    None stands for the start of the thread.
    """
    reply = await session.scalar(replies.where(Post.id == reply_id))
    if reply is None:
        return None
    last_skipped_reply = await session.scalar(
        replies.where(tuple_(Post.created_at, Post.id) < (reply.created_at, reply.id))
        .order_by(Post.created_at.desc(), Post.id.desc())
        .offset(preceding_count)
        .limit(1)
    )
    return build_cursor(last_skipped_reply) if last_skipped_reply else None


def build_cursor(reply: Post) -> str:
    return encode_cursor(TimestampCursor(timestamp=reply.created_at, id=reply.id))
