from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.chat.models import ChatRestriction
from sonnenplatz.chat.safety import SafetyNote
from sonnenplatz.listings.actions import ListingAction
from sonnenplatz.listings.models import ListingStatus
from sonnenplatz.listings.schemas import ListingSummary
from sonnenplatz.realtime.server import ServerEvent
from sonnenplatz.schemas import ApiModel, LongText

MAX_SEQUENCE = 2**31 - 1


class ChatMessage(ApiModel):
    """A removed message has no content. Only the recipient gets a `safetyNote`."""

    id: UUID
    client_id: UUID
    conversation_id: UUID
    sequence: int
    sender_id: UUID
    text: str
    image_id: UUID | None
    sent_at: datetime
    read_at: datetime | None
    is_removed: bool
    safety_note: SafetyNote | None


class ConversationListing(ListingSummary):
    """`actions` is empty for the buyer. `isViewable` says whether the listing's detail opens."""

    status: ListingStatus
    cover_photo_id: UUID | None
    is_deleted: bool
    is_viewable: bool
    actions: list[ListingAction]


class ChatConversation(ApiModel):
    id: UUID
    buyer_id: UUID
    listing: ConversationListing
    partner: UserSummary
    is_partner_on_vacation: bool
    restriction: ChatRestriction | None
    last_message: ChatMessage
    unread_count: int


class ListingConversation(ApiModel):
    """`conversation` is null until the buyer has sent a message."""

    conversation: ChatConversation | None


class ChatSummary(ApiModel):
    """`unreadCount` counts the unread messages of at most 100 conversations."""

    unread_count: int
    blocked_conversation_count: int


class SendMessageRequest(ApiModel):
    """A buyer may name the `listingId` instead of a conversation, which creates it if needed."""

    client_id: UUID
    conversation_id: UUID | None = None
    listing_id: UUID | None = None
    text: LongText = ""
    image_id: UUID | None = None

    @model_validator(mode="after")
    def check_completeness(self) -> Self:
        if (self.conversation_id is None) == (self.listing_id is None):
            raise ValueError("A message needs either conversationId or listingId")
        if not self.text and not self.image_id:
            raise ValueError("A message needs text or imageId")
        return self


class SentMessage(ApiModel):
    message: ChatMessage
    conversation: ChatConversation


class TypingRequest(ApiModel):
    conversation_id: UUID


class ReadRequest(ApiModel):
    """Covers every received message up to and including `sequence`."""

    conversation_id: UUID
    sequence: int = Field(ge=1, le=MAX_SEQUENCE)


class MessageNewEvent(ServerEvent):
    event_name = "message:new"

    message: ChatMessage


class TypingEvent(ServerEvent):
    event_name = "typing"

    conversation_id: UUID


class ReadEvent(ServerEvent):
    event_name = "read"

    conversation_id: UUID
    sequence: int
    reader_id: UUID
    read_at: datetime
