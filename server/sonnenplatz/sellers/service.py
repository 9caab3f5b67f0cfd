from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import SellerType, User
from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.blocks.visibility import (
    build_visible_account_condition,
)
from sonnenplatz.errors import NotFoundError
from sonnenplatz.listings.quota import count_own_listings
from sonnenplatz.ratings.service import count_ratings_by_stars
from sonnenplatz.sellers.schemas import SellerProfile


async def get_visible_seller(session: AsyncSession, *, viewer_id: UUID, user_id: UUID) -> User:
    is_visible = build_visible_account_condition(User, viewer_id=viewer_id)
    seller = await session.scalar(select(User).where(User.id == user_id, is_visible))
    if seller is None:
        raise NotFoundError(f"User {user_id} does not exist")
    return seller


async def build_seller_profile(session: AsyncSession, *, seller: User) -> SellerProfile:
    listing_counts = await count_own_listings(session, seller_id=seller.id)
    return SellerProfile(
        **dict(UserSummary.model_validate(seller)),
        bio=seller.bio,
        seller_type=seller.seller_type,
        imprint=seller.imprint if seller.seller_type == SellerType.COMMERCIAL else "",
        vacation=seller.vacation,
        active_listing_count=listing_counts.active,
        rating_distribution=await count_ratings_by_stars(session, seller_id=seller.id),
    )
