"""The users who wrote to a seller about a listing."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.blocks.visibility import build_visible_user_condition, select_blocked_user_ids
from sonnenplatz.chat.models import Conversation
from sonnenplatz.listings.models import Listing


def select_listing_conversations(listing: Listing) -> Select[Conversation]:
    """Select the conversations about `listing` whose `buyer`, which is loaded, the seller may see.

    Page them by `Conversation.last_message_at` and `Conversation.id`.
    """
    return (
        select(Conversation)
        .where(
            Conversation.listing_id == listing.id,
            build_visible_user_condition(Conversation.buyer_id, viewer_id=listing.seller_id),
        )
        .options(joinedload(Conversation.buyer, innerjoin=True))
    )


async def is_chat_partner(session: AsyncSession, *, listing: Listing, user_id: UUID) -> bool:
    statement = select_listing_conversations(listing).where(Conversation.buyer_id == user_id)
    return await session.scalar(statement) is not None


def build_conversation_count_expression(*, seller_id: UUID) -> ColumnElement[int]:
    """Count the conversations of the selected `Listing` that the seller's thread list shows."""
    return (
        select(func.count())
        .where(
            Conversation.listing_id == Listing.id,
            Conversation.buyer_id.not_in(select_blocked_user_ids(viewer_id=seller_id)),
        )
        .correlate(Listing)
        .scalar_subquery()
    )
