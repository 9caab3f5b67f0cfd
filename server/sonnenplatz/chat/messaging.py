"""Sends messages, typing signals and read receipts."""

from functools import cache
from uuid import UUID

from sqlalchemy import Select, Uuid, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.blocks.service import find_block_pairs
from sonnenplatz.chat import storage
from sonnenplatz.chat.conversations import get_partner_id
from sonnenplatz.chat.errors import OwnListingInquiryError
from sonnenplatz.chat.models import Conversation, Message
from sonnenplatz.chat.responses import build_message
from sonnenplatz.chat.restrictions import check_recipient
from sonnenplatz.chat.schemas import (
    MessageNewEvent,
    ReadEvent,
    ReadRequest,
    SendMessageRequest,
    TypingEvent,
)
from sonnenplatz.clock import get_current_time
from sonnenplatz.errors import NotFoundError
from sonnenplatz.idempotency import find_replayed_row
from sonnenplatz.listings.access import get_visible_listing
from sonnenplatz.listings.models import Listing
from sonnenplatz.media.models import MediaPurpose
from sonnenplatz.media.service import attach_media, grant_media_access
from sonnenplatz.notifications.payloads import ChatPayload
from sonnenplatz.notifications.service import mark_payload_read, notify_user
from sonnenplatz.realtime.server import emit_to_user


async def send_message(
    session: AsyncSession, *, sender: User, request: SendMessageRequest
) -> Message:
    """Store and deliver a message. A replayed `clientId` only returns the stored one."""
    own_messages = select(Message).where(Message.sender_id == sender.id)
    if replayed := await find_replayed_row(session, own_messages, client_id=request.client_id):
        return replayed

    if request.conversation_id:
        conversation = await _lock_conversation(
            session, user_id=sender.id, conversation_id=request.conversation_id
        )
    else:
        conversation = await _lock_or_create_conversation(
            session, buyer_id=sender.id, listing_id=request.listing_id
        )
    recipient_id = conversation.get_partner_id(sender.id)
    await check_recipient(session, sender_id=sender.id, recipient_id=recipient_id)
    if request.image_id:
        await attach_media(
            session,
            owner_id=sender.id,
            media_ids=[request.image_id],
            purposes=[MediaPurpose.MESSAGE],
            field="imageId",
        )
        await grant_media_access(session, media_id=request.image_id, user_id=recipient_id)

    message = Message(
        sender_id=sender.id,
        client_id=request.client_id,
        text=request.text,
        image_id=request.image_id,
    )
    await storage.append_message(
        session, conversation=conversation, message=message, sent_at=get_current_time()
    )
    for user_id in (recipient_id, sender.id):
        event = MessageNewEvent(message=build_message(message, viewer_id=user_id))
        emit_to_user(session, user_id=user_id, event=event)
    await notify_user(
        session,
        user_id=recipient_id,
        payload=ChatPayload(conversation_id=conversation.id),
        actor=sender,
        excerpt=message.text,
    )
    return message


async def send_typing_signal(
    session: AsyncSession, *, sender_id: UUID, conversation_id: UUID
) -> None:
    recipient_id = await get_partner_id(session, user_id=sender_id, conversation_id=conversation_id)
    await check_recipient(session, sender_id=sender_id, recipient_id=recipient_id)
    emit_to_user(session, user_id=recipient_id, event=TypingEvent(conversation_id=conversation_id))


async def mark_conversation_read(
    session: AsyncSession, *, reader_id: UUID, request: ReadRequest
) -> None:
    conversation = await _lock_conversation(
        session, user_id=reader_id, conversation_id=request.conversation_id
    )
    event = ReadEvent(
        conversation_id=conversation.id,
        sequence=min(request.sequence, conversation.last_sequence),
        reader_id=reader_id,
        read_at=get_current_time(),
    )
    await mark_payload_read(
        session, user_id=reader_id, payload=ChatPayload(conversation_id=conversation.id)
    )
    partner_id = conversation.get_partner_id(reader_id)
    if await find_block_pairs(session, user_id=reader_id, other_user_ids=[partner_id]):
        # The partner could fetch a stored `read_at`, so only the reader gets the event.
        emit_to_user(session, user_id=reader_id, event=event)
        return
    await storage.mark_messages_read(
        session,
        conversation=conversation,
        reader_id=reader_id,
        sequence=event.sequence,
        read_at=event.read_at,
    )
    for user_id in (conversation.buyer_id, conversation.seller_id):
        emit_to_user(session, user_id=user_id, event=event)


async def _lock_conversation(
    session: AsyncSession, *, user_id: UUID, conversation_id: UUID
) -> Conversation:
    parameters = {"user_id": user_id, "conversation_id": conversation_id}
    conversation = await session.scalar(_select_own_conversation_for_update(), parameters)
    if conversation is None:
        raise NotFoundError(f"Conversation {conversation_id} does not exist")
    return conversation


@cache
def _select_own_conversation_for_update() -> Select[Conversation]:
    user_id = bindparam("user_id", type_=Uuid)
    return storage.select_conversations_for_update().where(
        Conversation.id == bindparam("conversation_id"),
        or_(Conversation.buyer_id == user_id, Conversation.seller_id == user_id),
    )


async def _lock_or_create_conversation(
    session: AsyncSession, *, buyer_id: UUID, listing_id: UUID | None
) -> Conversation:
    conversation = await session.scalar(
        storage.select_conversations_for_update().filter_by(
            listing_id=listing_id, buyer_id=buyer_id
        )
    )
    if conversation:
        return conversation
    listing = await session.get(Listing, listing_id)
    if listing is None:
        raise NotFoundError(f"Listing {listing_id} does not exist")
    if listing.seller_id == buyer_id:
        raise OwnListingInquiryError(f"Listing {listing_id} belongs to the sender")
    # A block also hides the listing, so it is checked first to get its own error.
    await check_recipient(session, sender_id=buyer_id, recipient_id=listing.seller_id)
    await get_visible_listing(session, viewer_id=buyer_id, listing_id=listing.id)
    return await storage.insert_conversation(session, listing=listing, buyer_id=buyer_id)
