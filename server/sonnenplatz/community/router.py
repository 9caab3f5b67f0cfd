from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.accounts.rate_limits import limit_by_user
from sonnenplatz.channels import service as channels
from sonnenplatz.community import directory, follows, posts, replies
from sonnenplatz.community.models import Post
from sonnenplatz.community.responses import build_post_detail
from sonnenplatz.community.schemas import (
    ChannelDetail,
    ChannelListItem,
    CreatePostRequest,
    CreateReplyRequest,
    MarkChannelReadRequest,
    PostContent,
    PostDetail,
    PostSummary,
    ReplyPage,
)
from sonnenplatz.database import SessionDependency
from sonnenplatz.pagination import Page, PageDependency
from sonnenplatz.schemas import ShortText

router = APIRouter(tags=["community"])


@router.get("/channels")
async def list_channels(
    session: SessionDependency, user: CurrentUser, query: ShortText | None = None
) -> list[ChannelListItem]:
    return await directory.list_channels(session, viewer_id=user.id, query=query)


@router.get("/channels/{channel_id}")
async def get_channel(
    channel_id: UUID, session: SessionDependency, user: CurrentUser
) -> ChannelDetail:
    channel = await channels.get_channel(session, channel_id=channel_id)
    return await directory.build_channel_detail(session, channel=channel, viewer_id=user.id)


@router.put("/channels/{channel_id}/follow", status_code=204)
async def follow_channel(channel_id: UUID, session: SessionDependency, user: CurrentUser) -> None:
    channel = await channels.get_channel(session, channel_id=channel_id)
    await follows.follow_channel(session, channel_id=channel.id, user_id=user.id)


@router.delete("/channels/{channel_id}/follow", status_code=204)
async def unfollow_channel(channel_id: UUID, session: SessionDependency, user: CurrentUser) -> None:
    await follows.unfollow_channel(session, channel_id=channel_id, user_id=user.id)


@router.put("/channels/{channel_id}/read", status_code=204)
async def mark_channel_read(
    channel_id: UUID, body: MarkChannelReadRequest, session: SessionDependency, user: CurrentUser
) -> None:
    await follows.mark_channel_read(
        session, channel_id=channel_id, user_id=user.id, read_until=body.read_until
    )


@router.get("/channels/{channel_id}/posts")
async def list_posts(
    channel_id: UUID, page: PageDependency, session: SessionDependency, user: CurrentUser
) -> Page[PostSummary]:
    channel = await channels.get_channel(session, channel_id=channel_id)
    return await posts.fetch_thread_page(session, channel=channel, viewer_id=user.id, page=page)


@router.post(
    "/channels/{channel_id}/posts",
    status_code=201,
    dependencies=[limit_by_user("post", "10/10 minutes")],
)
async def create_post(
    channel_id: UUID, body: CreatePostRequest, session: SessionDependency, user: CurrentUser
) -> PostDetail:
    channel = await channels.get_channel(session, channel_id=channel_id)
    post = await posts.create_post(session, channel=channel, author=user, request=body)
    return await build_post_detail(session, post=post, viewer_id=user.id)


@router.get("/posts/{post_id}")
async def get_post(post_id: UUID, session: SessionDependency, user: CurrentUser) -> PostDetail:
    post = await posts.get_visible_post(session, post_id=post_id, viewer_id=user.id)
    return await build_post_detail(session, post=post, viewer_id=user.id)


@router.put("/posts/{post_id}", dependencies=[limit_by_user("post_edit", "30/10 minutes")])
async def update_post(
    post_id: UUID, body: PostContent, session: SessionDependency, user: CurrentUser
) -> PostDetail:
    post = await posts.lock_own_post(session, post_id=post_id, author_id=user.id)
    await posts.update_post(session, post=post, content=body)
    return await build_post_detail(session, post=post, viewer_id=user.id)


@router.delete("/posts/{post_id}", status_code=204)
async def delete_post(post_id: UUID, session: SessionDependency, user: CurrentUser) -> None:
    post = await posts.lock_own_post(session, post_id=post_id, author_id=user.id)
    await posts.delete_posts(session, Post.id == post.id)


@router.get("/posts/{post_id}/replies")
async def list_replies(
    post_id: UUID,
    page: PageDependency,
    session: SessionDependency,
    user: CurrentUser,
    reply_id: Annotated[UUID | None, Query(alias="replyId")] = None,
) -> ReplyPage:
    thread = await replies.get_visible_thread(session, post_id=post_id, viewer_id=user.id)
    return await replies.fetch_reply_page(
        session, thread=thread, viewer_id=user.id, page=page, reply_id=reply_id
    )


@router.post(
    "/posts/{post_id}/replies",
    status_code=201,
    dependencies=[limit_by_user("reply", "30/10 minutes")],
)
async def create_reply(
    post_id: UUID, body: CreateReplyRequest, session: SessionDependency, user: CurrentUser
) -> PostDetail:
    reply = await replies.create_reply(session, post_id=post_id, author=user, request=body)
    return await build_post_detail(session, post=reply, viewer_id=user.id)
