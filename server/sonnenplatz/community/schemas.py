from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.channels.schemas import ChannelSummary
from sonnenplatz.community.models import MAX_POST_PHOTO_COUNT, PostStatus
from sonnenplatz.pagination import Page
from sonnenplatz.photo_events.schemas import EventEntryDetail, PhotoEventSummary
from sonnenplatz.schemas import ApiModel, LongText


class PostContent(ApiModel):
    """A post needs a text or a photo."""

    text: LongText = ""
    photo_ids: Annotated[list[UUID], Field(max_length=MAX_POST_PHOTO_COUNT, default_factory=list)]


class CreatePostRequest(PostContent):
    client_id: UUID


class CreateReplyRequest(CreatePostRequest):
    quoted_id: UUID | None = None


class MarkChannelReadRequest(ApiModel):
    """`readUntil` is the `createdAt` of the newest post that the user was shown."""

    read_until: AwareDatetime


class PostCount(ApiModel):
    """With `isCapped`, there are more posts than `value`."""

    value: int
    is_capped: bool


class PostAction(StrEnum):
    EDIT = "edit"
    DELETE = "delete"
    REPORT = "report"


class PostQuote(ApiModel):
    """`excerpt` is empty for a post that has only photos."""

    id: UUID
    author_name: str
    excerpt: str


class PostSummary(ApiModel):
    """Unless `status` is `published`, it has no author, text or photos."""

    id: UUID
    channel_id: UUID
    parent_id: UUID | None
    created_at: datetime
    status: PostStatus
    author: UserSummary | None
    text: str
    photo_ids: list[UUID]
    is_edited: bool
    quote: PostQuote | None
    reply_count: PostCount
    actions: list[PostAction]


class PostDetail(PostSummary):
    channel: ChannelSummary
    can_reply: bool


class ReplyPage(Page[PostSummary]):
    """`hasSkippedReplies` is true if the page starts near `replyId` and omits earlier replies."""

    has_skipped_replies: bool


class ChannelListItem(ChannelSummary):
    """`latestPostExcerpt` is null without posts, and empty for a post that has only photos."""

    cover_photo_id: UUID | None
    is_followed: bool
    latest_post_excerpt: str | None
    new_post_count: PostCount


class ChannelDetail(ChannelSummary):
    cover: EventEntryDetail | None
    is_followed: bool
    photo_event: PhotoEventSummary | None
    has_past_photo_events: bool
