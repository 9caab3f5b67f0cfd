"""Reads a user's conversations. Those of other users answer 404."""

from functools import cache
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload, with_expression

from sonnenplatz.blocks.visibility import VIEWER_ID, select_blocked_user_ids
from sonnenplatz.chat.memberships import get_membership
from sonnenplatz.chat.models import Conversation, ConversationMember, Message
from sonnenplatz.chat.responses import build_conversation, build_message
from sonnenplatz.chat.restrictions import select_restriction
from sonnenplatz.chat.schemas import MAX_SEQUENCE, ChatConversation, ChatMessage, ChatSummary
from sonnenplatz.errors import NotFoundError
from sonnenplatz.listings.access import build_visible_listing_condition
from sonnenplatz.listings.models import Listing
from sonnenplatz.pagination import Page, PagedStatement, PageRequest, decode_cursor, encode_cursor

MAX_COUNTED_CONVERSATIONS = 100

IS_OWN = ConversationMember.user_id == VIEWER_ID
IS_IN_CONVERSATION = ConversationMember.conversation_id == bindparam("conversation_id")
IS_UNREAD = ConversationMember.unread_count > 0
HAS_BLOCK = ConversationMember.partner_id.in_(select_blocked_user_ids(viewer_id=VIEWER_ID))


class SequenceCursor(BaseModel):
    sequence: int = Field(ge=1, le=MAX_SEQUENCE)


async def fetch_conversations_page(
    session: AsyncSession,
    *,
    user_id: UUID,
    is_blocked: bool,
    is_unread_only: bool,
    listing_id: UUID | None,
    page: PageRequest,
) -> Page[ChatConversation]:
    statement = _build_member_pages(
        is_blocked=is_blocked, is_unread_only=is_unread_only, has_listing_id=listing_id is not None
    )
    members, next_cursor = await statement.fetch_page(
        session, page, viewer_id=user_id, listing_id=listing_id
    )
    items = [build_conversation(member) for member in members]
    return Page[ChatConversation](items=items, next_cursor=next_cursor)


async def get_conversation(
    session: AsyncSession, *, user_id: UUID, conversation_id: UUID
) -> ChatConversation:
    member = await session.scalar(
        _select_member(), {"viewer_id": user_id, "conversation_id": conversation_id}
    )
    if member is None:
        raise NotFoundError(f"Conversation {conversation_id} does not exist")
    return build_conversation(member)


async def find_listing_conversation(
    session: AsyncSession, *, buyer_id: UUID, listing_id: UUID
) -> ChatConversation | None:
    conversation_id = await session.scalar(
        select(Conversation.id).filter_by(listing_id=listing_id, buyer_id=buyer_id)
    )
    if conversation_id is None:
        return None
    return await get_conversation(session, user_id=buyer_id, conversation_id=conversation_id)


async def build_chat_summary(session: AsyncSession, *, user_id: UUID) -> ChatSummary:
    parameters = {"viewer_id": user_id}
    unread_counts = await session.scalars(
        select(ConversationMember.unread_count)
        .where(IS_OWN, ~HAS_BLOCK, IS_UNREAD)
        .limit(MAX_COUNTED_CONVERSATIONS),
        parameters,
    )
    blocked_counts = await session.scalars(
        select(func.count()).where(IS_OWN, HAS_BLOCK), parameters
    )
    return ChatSummary(
        unread_count=sum(unread_counts), blocked_conversation_count=blocked_counts.one()
    )


async def fetch_messages_page(
    session: AsyncSession, *, user_id: UUID, conversation_id: UUID, page: PageRequest
) -> Page[ChatMessage]:
    """Return messages by descending `sequence`, which no clock difference can reorder."""
    await get_membership(session, user_id=user_id, conversation_id=conversation_id)
    statement = select(Message).where(Message.conversation_id == conversation_id)
    if page.cursor:
        cursor = decode_cursor(page.cursor, SequenceCursor)
        statement = statement.where(Message.sequence < cursor.sequence)
    messages = await session.scalars(statement.order_by(Message.sequence.desc()).limit(page.limit))
    items = [build_message(message, viewer_id=user_id) for message in messages]
    oldest_sequence = items[-1].sequence if items else 1
    has_older_messages = oldest_sequence > 1
    next_cursor = encode_cursor(SequenceCursor(sequence=oldest_sequence))
    return Page[ChatMessage](items=items, next_cursor=next_cursor if has_older_messages else None)


@cache
def _build_member_pages(
    *, is_blocked: bool, is_unread_only: bool, has_listing_id: bool
) -> PagedStatement[ConversationMember]:
    statement = _select_members().where(HAS_BLOCK if is_blocked else ~HAS_BLOCK)
    if is_unread_only:
        statement = statement.where(IS_UNREAD)
    if has_listing_id:
        statement = statement.where(Conversation.listing_id == bindparam("listing_id"))
    return PagedStatement(
        statement,
        timestamp_column=ConversationMember.last_message_at,
        id_column=ConversationMember.id,
    )


@cache
def _select_member() -> Select[ConversationMember]:
    return _select_members().where(IS_IN_CONVERSATION)


def _select_members() -> Select[ConversationMember]:
    restriction = select_restriction(partner_id=ConversationMember.partner_id)
    is_listing_viewable = build_visible_listing_condition(viewer_id=VIEWER_ID).is_(True)
    return (
        select(ConversationMember)
        .join(ConversationMember.conversation)
        .join(Conversation.listing)
        .where(IS_OWN)
        .options(
            with_expression(ConversationMember.restriction, restriction),
            with_expression(ConversationMember.is_listing_viewable, is_listing_viewable),
            joinedload(ConversationMember.partner, innerjoin=True),
            contains_eager(ConversationMember.conversation).options(
                contains_eager(Conversation.listing).joinedload(Listing.species),
                joinedload(Conversation.last_message),
            ),
        )
        .execution_options(populate_existing=True)
    )
