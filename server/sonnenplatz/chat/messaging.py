"""Sends messages, typing signals and read receipts."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.chat import storage
from sonnenplatz.chat.errors import OwnListingInquiryError
from sonnenplatz.chat.memberships import get_membership
from sonnenplatz.chat.models import Conversation, Message
from sonnenplatz.chat.responses import build_message
from sonnenplatz.chat.restrictions import BLOCK_RESTRICTIONS, check_restriction, select_restriction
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

    conversation_id = request.conversation_id or await _find_or_create_conversation_id(
        session, buyer_id=sender.id, listing_id=request.listing_id
    )
    membership = await get_membership(
        session, user_id=sender.id, conversation_id=conversation_id, for_update=True
    )
    recipient_id = membership.partner_id
    check_restriction(membership.restriction, partner_id=recipient_id)
    if request.image_id:
        await attach_media(
            session,
            owner_id=sender.id,
            media_ids=[request.image_id],
            purposes=[MediaPurpose.MESSAGE],
            field="imageId",
        )
        await grant_media_access(session, media_id=request.image_id, user_id=recipient_id)

    message = await storage.append_message(
        session,
        conversation_id=conversation_id,
        sender_id=sender.id,
        client_id=request.client_id,
        text=request.text,
        image_id=request.image_id,
        sent_at=get_current_time(),
    )
    for user_id in (recipient_id, sender.id):
        event = MessageNewEvent(message=build_message(message, viewer_id=user_id))
        emit_to_user(session, user_id=user_id, event=event)
    await notify_user(
        session,
        user_id=recipient_id,
        payload=ChatPayload(conversation_id=conversation_id),
        actor=sender,
        excerpt=message.text,
    )
    return message


async def send_typing_signal(
    session: AsyncSession, *, sender_id: UUID, conversation_id: UUID
) -> None:
    membership = await get_membership(session, user_id=sender_id, conversation_id=conversation_id)
    check_restriction(membership.restriction, partner_id=membership.partner_id)
    event = TypingEvent(conversation_id=conversation_id)
    emit_to_user(session, user_id=membership.partner_id, event=event)


async def mark_conversation_read(
    session: AsyncSession, *, reader_id: UUID, request: ReadRequest
) -> None:
    conversation_id = request.conversation_id
    membership = await get_membership(
        session, user_id=reader_id, conversation_id=conversation_id, for_update=True
    )
    event = ReadEvent(
        conversation_id=conversation_id,
        sequence=min(request.sequence, membership.last_sequence),
        reader_id=reader_id,
        read_at=get_current_time(),
    )
    await mark_payload_read(
        session, user_id=reader_id, payload=ChatPayload(conversation_id=conversation_id)
    )
    emit_to_user(session, user_id=reader_id, event=event)
    # Across a block, the partner gets no event and can fetch no stored `read_at`.
    if membership.restriction in BLOCK_RESTRICTIONS:
        return
    await storage.mark_messages_read(
        session,
        conversation_id=conversation_id,
        reader_id=reader_id,
        sequence=event.sequence,
        read_at=event.read_at,
    )
    emit_to_user(session, user_id=membership.partner_id, event=event)


async def _find_or_create_conversation_id(
    session: AsyncSession, *, buyer_id: UUID, listing_id: UUID | None
) -> UUID:
    statement = select(Conversation.id).filter_by(listing_id=listing_id, buyer_id=buyer_id)
    if conversation_id := await session.scalar(statement):
        return conversation_id
    listing = await session.get(Listing, listing_id)
    if listing is None:
        raise NotFoundError(f"Listing {listing_id} does not exist")
    if listing.seller_id == buyer_id:
        raise OwnListingInquiryError(f"Listing {listing_id} belongs to the sender")
    # A block also hides the listing, so it is checked first to get its own error.
    restriction = await session.scalar(
        select(select_restriction(partner_id=listing.seller_id)), {"viewer_id": buyer_id}
    )
    check_restriction(restriction, partner_id=listing.seller_id)
    await get_visible_listing(session, viewer_id=buyer_id, listing_id=listing.id)
    conversation = await storage.insert_conversation(session, listing=listing, buyer_id=buyer_id)
    return conversation.id
