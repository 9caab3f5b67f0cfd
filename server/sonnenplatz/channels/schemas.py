from typing import Annotated
from uuid import UUID

from pydantic import Field

from sonnenplatz.channels.models import MAX_CHANNEL_COUNT, ChannelGroup, ChannelIllustration
from sonnenplatz.schemas import ApiModel, constrain_text

ChannelName = Annotated[str, constrain_text(min_length=1, max_length=50, is_single_line=True)]
ChannelDescription = Annotated[str, constrain_text(min_length=1, max_length=200)]


class ChannelAttributes(ApiModel):
    group: ChannelGroup
    german_name: ChannelName
    english_name: ChannelName
    german_description: ChannelDescription
    english_description: ChannelDescription
    illustration: ChannelIllustration


class CreateChannelRequest(ChannelAttributes):
    client_id: UUID


class ChannelSummary(ApiModel):
    """`key` never changes. It is null for a channel that a moderator created."""

    id: UUID
    key: str | None
    group: ChannelGroup
    german_name: str
    english_name: str
    german_description: str
    english_description: str
    illustration: ChannelIllustration
    sort: int
    is_archived: bool


class ChannelOrderRequest(ApiModel):
    """`channelIds` holds every unarchived channel of `group`, in the new order."""

    group: ChannelGroup
    channel_ids: Annotated[list[UUID], Field(max_length=MAX_CHANNEL_COUNT)]
