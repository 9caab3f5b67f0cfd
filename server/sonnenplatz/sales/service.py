from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.chat.models import Conversation
from sonnenplatz.chat.partners import (
    build_conversation_count_expression,
    is_chat_partner,
    select_listing_conversations,
)
from sonnenplatz.favorites.models import Favorite
from sonnenplatz.listings.lifecycle import mark_listing_sold
from sonnenplatz.listings.models import Listing, ListingStatus
from sonnenplatz.pagination import Page, PageRequest, fetch_page
from sonnenplatz.ratings.requests import request_rating
from sonnenplatz.sales.errors import BuyerNotChatPartnerError
from sonnenplatz.sales.schemas import BuyerCandidate, ListingStatistics


async def sell_listing(session: AsyncSession, *, listing: Listing, buyer_id: UUID | None) -> None:
    """Record the sale and ask the buyer for a rating. `listing` comes from `lock_own_listing`."""
    is_replay = listing.status == ListingStatus.SOLD and listing.buyer_id == buyer_id
    if is_replay:
        return
    if buyer_id and not await is_chat_partner(session, listing=listing, user_id=buyer_id):
        raise BuyerNotChatPartnerError(
            f"buyerId {buyer_id} has no conversation about listing {listing.id}", field="buyerId"
        )
    mark_listing_sold(listing, buyer_id=buyer_id)
    if buyer_id:
        await request_rating(session, listing=listing, buyer_id=buyer_id)


async def fetch_buyer_candidates_page(
    session: AsyncSession, *, listing: Listing, page: PageRequest
) -> Page[BuyerCandidate]:
    conversations, next_cursor = await fetch_page(
        session,
        select_listing_conversations(listing),
        timestamp_column=Conversation.last_message_at,
        id_column=Conversation.id,
        page=page,
    )
    items = [BuyerCandidate.model_validate(conversation) for conversation in conversations]
    return Page[BuyerCandidate](items=items, next_cursor=next_cursor)


async def fetch_listing_statistics(session: AsyncSession, *, listing: Listing) -> ListingStatistics:
    favorites = select(func.count()).where(Favorite.listing_id == listing.id)
    conversations = build_conversation_count_expression(seller_id=listing.seller_id)
    result = await session.execute(
        select(favorites.scalar_subquery(), conversations).where(Listing.id == listing.id)
    )
    favorite_count, conversation_count = result.one()
    return ListingStatistics(favorite_count=favorite_count, conversation_count=conversation_count)
