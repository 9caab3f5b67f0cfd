from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.chat import conversations
from sonnenplatz.chat.schemas import ChatConversation, ChatMessage, ChatSummary, ListingConversation
from sonnenplatz.database import SessionDependency
from sonnenplatz.pagination import Page, PageDependency

router = APIRouter(tags=["chat"])


@router.get("/conversations")
async def list_conversations(
    session: SessionDependency,
    user: CurrentUser,
    page: PageDependency,
    is_blocked: Annotated[bool, Query(alias="isBlocked")] = False,
    is_unread_only: Annotated[bool, Query(alias="isUnreadOnly")] = False,
    listing_id: Annotated[UUID | None, Query(alias="listingId")] = None,
) -> Page[ChatConversation]:
    return await conversations.fetch_conversations_page(
        session,
        user_id=user.id,
        is_blocked=is_blocked,
        is_unread_only=is_unread_only,
        listing_id=listing_id,
        page=page,
    )


@router.get("/conversations/summary")
async def get_chat_summary(session: SessionDependency, user: CurrentUser) -> ChatSummary:
    return await conversations.build_chat_summary(session, user_id=user.id)


@router.get("/conversations/{conversation_id}")
async def get_conversation(
    conversation_id: UUID, session: SessionDependency, user: CurrentUser
) -> ChatConversation:
    return await conversations.get_conversation(
        session, user_id=user.id, conversation_id=conversation_id
    )


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    conversation_id: UUID, session: SessionDependency, user: CurrentUser, page: PageDependency
) -> Page[ChatMessage]:
    return await conversations.fetch_messages_page(
        session, user_id=user.id, conversation_id=conversation_id, page=page
    )


@router.get("/listings/{listing_id}/conversation")
async def get_listing_conversation(
    listing_id: UUID, session: SessionDependency, user: CurrentUser
) -> ListingConversation:
    conversation = await conversations.find_listing_conversation(
        session, buyer_id=user.id, listing_id=listing_id
    )
    return ListingConversation(conversation=conversation)
