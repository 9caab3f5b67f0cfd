"""The listings that a user bought. Neither a block nor a deleted listing hides a purchase."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import cast
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.blocks.visibility import (
    build_visible_account_condition,
)
from sonnenplatz.clock import get_current_time
from sonnenplatz.errors import NotFoundError
from sonnenplatz.listings.models import Listing
from sonnenplatz.listings.previews import build_listing_preview
from sonnenplatz.pagination import Page, PageRequest, fetch_page
from sonnenplatz.ratings.models import Rating
from sonnenplatz.ratings.schemas import OwnRating, Purchase
from sonnenplatz.transfers.models import Transfer
from sonnenplatz.transfers.responses import build_transfer_summary

RATING_PERIOD = timedelta(days=60)


async def get_purchase(session: AsyncSession, *, buyer_id: UUID, listing_id: UUID) -> Purchase:
    listing = await session.scalar(
        _select_bought_listings(buyer_id).where(Listing.id == listing_id)
    )
    if listing is None:
        raise NotFoundError(f"Listing {listing_id} is not a purchase of the user")
    [purchase] = await _build_purchases(session, [listing], buyer_id)
    return purchase


async def fetch_purchases_page(
    session: AsyncSession, *, buyer_id: UUID, page: PageRequest
) -> Page[Purchase]:
    listings, next_cursor = await fetch_page(
        session,
        _select_bought_listings(buyer_id),
        timestamp_column=Listing.sold_at,
        id_column=Listing.id,
        page=page,
    )
    return Page[Purchase](
        items=await _build_purchases(session, listings, buyer_id), next_cursor=next_cursor
    )


def _select_bought_listings(buyer_id: UUID) -> Select[Listing]:
    """The constraint `buyer_needs_sale` guarantees that these rows have a `sold_at`."""
    return (
        select(Listing)
        .where(Listing.buyer_id == buyer_id)
        .options(joinedload(Listing.seller, innerjoin=True), joinedload(Listing.species))
    )


async def _build_purchases(
    session: AsyncSession, listings: Sequence[Listing], buyer_id: UUID
) -> list[Purchase]:
    ratings = await session.scalars(
        select(Rating).where(Rating.listing_id.in_(listing.id for listing in listings))
    )
    ratings_by_listing_id = {rating.listing_id: rating for rating in ratings}
    transfers = await session.scalars(
        select(Transfer).where(Transfer.listing_id.in_(listing.id for listing in listings))
    )
    transfers_by_listing_id = {transfer.listing_id: transfer for transfer in transfers}
    visible_seller_ids = set(
        await session.scalars(
            select(User.id).where(
                User.id.in_(listing.seller_id for listing in listings),
                build_visible_account_condition(User, viewer_id=buyer_id),
            )
        )
    )
    return [
        _build_purchase(
            listing,
            ratings_by_listing_id.get(listing.id),
            transfers_by_listing_id.get(listing.id),
            is_seller_visible=listing.seller_id in visible_seller_ids,
        )
        for listing in listings
    ]


def _build_purchase(
    listing: Listing, rating: Rating | None, transfer: Transfer | None, *, is_seller_visible: bool
) -> Purchase:
    sold_at = cast("datetime", listing.sold_at)
    rating_deadline = sold_at + RATING_PERIOD
    return Purchase(
        listing=build_listing_preview(listing),
        seller=UserSummary.model_validate(listing.seller),
        is_seller_visible=is_seller_visible,
        sold_at=sold_at,
        rating=OwnRating.model_validate(rating) if rating else None,
        rating_deadline=rating_deadline,
        transfer=(
            build_transfer_summary(transfer, is_seller_visible=is_seller_visible)
            if transfer
            else None
        ),
        can_rate=(
            rating is None
            and get_current_time() <= rating_deadline
            and not listing.seller.is_deleted
        ),
    )
