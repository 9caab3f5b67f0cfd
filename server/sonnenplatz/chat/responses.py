"""Builds conversations and messages as one of the two members may see them."""

from uuid import UUID

from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.chat.models import ConversationMember, Message
from sonnenplatz.chat.safety import find_safety_note
from sonnenplatz.chat.schemas import ChatConversation, ChatMessage, ConversationListing
from sonnenplatz.listings.actions import list_permitted_actions
from sonnenplatz.listings.models import Listing
from sonnenplatz.listings.previews import build_public_summary


def build_message(message: Message, *, viewer_id: UUID) -> ChatMessage:
    is_removed = message.removed_at is not None
    text = "" if is_removed else message.text
    return ChatMessage(
        id=message.id,
        client_id=message.client_id,
        conversation_id=message.conversation_id,
        sequence=message.sequence,
        sender_id=message.sender_id,
        text=text,
        image_id=None if is_removed else message.image_id,
        sent_at=message.created_at,
        read_at=message.read_at,
        is_removed=is_removed,
        safety_note=None if message.sender_id == viewer_id else find_safety_note(text),
    )


def build_conversation(member: ConversationMember) -> ChatConversation:
    """Build the view of `member`, whose partner, conversation and expressions are loaded."""
    conversation = member.conversation
    return ChatConversation(
        id=conversation.id,
        buyer_id=conversation.buyer_id,
        listing=_build_listing(
            conversation.listing, viewer_id=member.user_id, is_viewable=member.is_listing_viewable
        ),
        partner=UserSummary.model_validate(member.partner),
        is_partner_on_vacation=member.partner.vacation,
        restriction=member.restriction,
        last_message=build_message(conversation.last_message, viewer_id=member.user_id),
        unread_count=member.unread_count,
    )


def _build_listing(listing: Listing, *, viewer_id: UUID, is_viewable: bool) -> ConversationListing:
    has_actions = is_viewable and listing.seller_id == viewer_id
    return ConversationListing(
        **vars(build_public_summary(listing)),
        status=listing.status,
        cover_photo_id=listing.cover_photo_id,
        is_deleted=listing.deleted_at is not None,
        is_viewable=is_viewable,
        actions=list_permitted_actions(listing) if has_actions else [],
    )
