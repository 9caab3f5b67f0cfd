"""Builds conversations and messages as one of the two members may see them."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import Select, any_, bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.blocks.service import find_block_pairs
from sonnenplatz.blocks.visibility import VIEWER_ID
from sonnenplatz.chat.models import ConversationMember, Message
from sonnenplatz.chat.restrictions import find_restriction
from sonnenplatz.chat.safety import find_safety_note
from sonnenplatz.chat.schemas import ChatConversation, ChatMessage, ConversationListing
from sonnenplatz.listings.access import select_visible_listings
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


async def build_conversations(
    session: AsyncSession, *, viewer_id: UUID, members: Sequence[ConversationMember]
) -> list[ChatConversation]:
    """`members` are rows of `viewer_id`, with their partner and conversation loaded."""
    block_pairs = await find_block_pairs(
        session, user_id=viewer_id, other_user_ids={member.partner_id for member in members}
    )
    listing_ids = [member.conversation.listing_id for member in members]
    parameters = {"listing_ids": listing_ids, "viewer_id": viewer_id}
    viewable_listing_ids = set(await session.scalars(_select_viewable_listing_ids(), parameters))
    return [
        ChatConversation(
            id=member.conversation_id,
            buyer_id=member.conversation.buyer_id,
            listing=_build_listing(
                member.conversation.listing,
                viewer_id=viewer_id,
                is_viewable=member.conversation.listing_id in viewable_listing_ids,
            ),
            partner=UserSummary.model_validate(member.partner),
            is_partner_on_vacation=member.partner.vacation,
            restriction=find_restriction(
                viewer_id=viewer_id, partner=member.partner, block_pairs=block_pairs
            ),
            last_message=build_message(member.conversation.last_message, viewer_id=viewer_id),
            unread_count=member.unread_count,
        )
        for member in members
    ]


@cache
def _select_viewable_listing_ids() -> Select[UUID]:
    return (
        select_visible_listings(viewer_id=VIEWER_ID)
        .with_only_columns(Listing.id)
        .where(Listing.id == any_(bindparam("listing_ids")))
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
