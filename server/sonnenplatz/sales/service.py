from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import with_expression

from sonnenplatz.accounts.models import User
from sonnenplatz.chat.models import Conversation
from sonnenplatz.chat.partners import (
    build_conversation_count_expression,
    is_chat_partner,
    select_listing_conversations,
)
from sonnenplatz.favorites.models import Favorite
from sonnenplatz.listings.access import select_own_listings
from sonnenplatz.listings.lifecycle import mark_listing_sold
from sonnenplatz.listings.models import Listing, ListingStatus
from sonnenplatz.listings.responses import build_own_listing
from sonnenplatz.listings.schemas import OwnListing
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


async def fetch_own_listings_page(
    session: AsyncSession, *, seller: User, status: ListingStatus | None, page: PageRequest
) -> Page[OwnListing]:
    conversation_count = build_conversation_count_expression(seller_id=seller.id)
    statement = select_own_listings(seller_id=seller.id).options(
        with_expression(Listing.conversation_count, conversation_count)
    )
    if status:
        statement = statement.where(Listing.status == status)
    listings, next_cursor = await fetch_page(
        session, statement, timestamp_column=Listing.created_at, id_column=Listing.id, page=page
    )
    items = [build_own_listing(listing) for listing in listings]
    return Page[OwnListing](items=items, next_cursor=next_cursor)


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
