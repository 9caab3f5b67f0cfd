from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.service import lock_user
from sonnenplatz.clock import get_current_time
from sonnenplatz.errors import NotFoundError
from sonnenplatz.idempotency import find_replayed_row
from sonnenplatz.notifications.payloads import RatingReceivedPayload, RatingRequestPayload
from sonnenplatz.notifications.service import mark_payload_read, notify_user
from sonnenplatz.pagination import Page, PageRequest, fetch_page
from sonnenplatz.ratings.errors import PurchaseAlreadyRatedError, RatingPeriodExpiredError
from sonnenplatz.ratings.models import MAX_STARS, MIN_STARS, Rating
from sonnenplatz.ratings.purchases import get_purchase
from sonnenplatz.ratings.schemas import CreateRatingRequest, Purchase, SellerRating, StarCount


async def rate_purchase(
    session: AsyncSession, *, buyer: User, listing_id: UUID, request: CreateRatingRequest
) -> Rating:
    own_ratings = select(Rating).where(Rating.buyer_id == buyer.id)
    if replayed := await find_replayed_row(session, own_ratings, client_id=request.client_id):
        return replayed
    purchase = await get_purchase(session, buyer_id=buyer.id, listing_id=listing_id)
    seller = await lock_user(session, user_id=purchase.seller.id)
    await _check_purchase_is_ratable(session, purchase)

    rating = Rating(
        listing_id=listing_id,
        seller_id=seller.id,
        buyer_id=buyer.id,
        client_id=request.client_id,
        stars=request.stars,
        text=request.text,
    )
    session.add(rating)
    await update_rating_counters(session, seller_id=seller.id)
    await mark_payload_read(
        session, user_id=buyer.id, payload=RatingRequestPayload(listing_id=listing_id)
    )
    payload = RatingReceivedPayload(seller_id=seller.id, listing_id=listing_id, stars=rating.stars)
    await notify_user(
        session, user_id=seller.id, payload=payload, actor=buyer, excerpt=purchase.listing.title
    )
    return rating


async def set_rating_removed(session: AsyncSession, *, rating: Rating, is_removed: bool) -> None:
    """Apply or undo a moderator's removal. The buyer cannot rate the purchase again."""
    await lock_user(session, user_id=rating.seller_id)
    rating.removed_at = get_current_time() if is_removed else None
    await update_rating_counters(session, seller_id=rating.seller_id)


async def anonymize_ratings(session: AsyncSession, *, buyer_id: UUID) -> None:
    """Erase the author and text of the ratings by `buyer_id`. Their stars still count."""
    await session.execute(
        update(Rating).where(Rating.buyer_id == buyer_id).values(buyer_id=None, text="")
    )


async def update_rating_counters(session: AsyncSession, *, seller_id: UUID) -> None:
    """Recount `User.rating_count` and `User.rating_sum`. Nothing else writes them."""
    seller = await lock_user(session, user_id=seller_id)
    distribution = await count_ratings_by_stars(session, seller_id=seller_id)
    seller.rating_count = sum(entry.count for entry in distribution)
    seller.rating_sum = sum(entry.stars * entry.count for entry in distribution)


async def count_ratings_by_stars(session: AsyncSession, *, seller_id: UUID) -> list[StarCount]:
    """Return an entry for each star value, highest first."""
    rows = await session.execute(
        select(Rating.stars, func.count())
        .where(Rating.seller_id == seller_id, Rating.removed_at.is_(None))
        .group_by(Rating.stars)
    )
    counts_by_stars = dict(rows.all())
    return [
        StarCount(stars=stars, count=counts_by_stars.get(stars, 0))
        for stars in range(MAX_STARS, MIN_STARS - 1, -1)
    ]


async def fetch_ratings_page(
    session: AsyncSession, *, seller_id: UUID, page: PageRequest
) -> Page[SellerRating]:
    statement = (
        select(Rating)
        .where(Rating.seller_id == seller_id, Rating.removed_at.is_(None))
        .options(joinedload(Rating.buyer))
    )
    ratings, next_cursor = await fetch_page(
        session, statement, timestamp_column=Rating.created_at, id_column=Rating.id, page=page
    )
    items = [SellerRating.model_validate(rating) for rating in ratings]
    return Page[SellerRating](items=items, next_cursor=next_cursor)


async def _check_purchase_is_ratable(session: AsyncSession, purchase: Purchase) -> None:
    listing_id = purchase.listing.id
    # `purchase.rating` was read before the seller's lock, so it can miss a parallel request.
    if await session.scalar(select(Rating.id).where(Rating.listing_id == listing_id)):
        raise PurchaseAlreadyRatedError(f"Listing {listing_id} already has a rating")
    if purchase.seller.is_deleted:
        raise NotFoundError(f"The seller of listing {listing_id} does not exist")
    if not purchase.can_rate:
        raise RatingPeriodExpiredError(f"ratingDeadline {purchase.rating_deadline} has passed")
