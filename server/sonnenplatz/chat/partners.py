"""The users who wrote to a seller about a listing."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.blocks.visibility import build_visible_user_condition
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
