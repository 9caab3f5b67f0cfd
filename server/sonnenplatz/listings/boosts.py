from calendar import monthrange
from datetime import date, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.clock import get_berlin_day_start, get_current_berlin_date, get_current_time
from sonnenplatz.listings.actions import ListingAction, check_action
from sonnenplatz.listings.checks import check_not_on_vacation
from sonnenplatz.listings.errors import BoostLimitReachedError, ListingAlreadyFeaturedError
from sonnenplatz.listings.models import BOOST_DURATION, Boost, Listing


async def boost_listing(session: AsyncSession, *, listing: Listing) -> None:
    """Feature `listing`, which comes from `lock_own_listing`. A refusal uses no boost."""
    seller = listing.seller
    check_not_on_vacation(seller)
    check_action(listing, ListingAction.BOOST)
    if listing.is_featured:
        raise ListingAlreadyFeaturedError(f"The listing is featured until {listing.featured_until}")
    if await count_boosts_left(session, seller=seller) == 0:
        raise BoostLimitReachedError(
            f"Tier {seller.tier} allows {seller.limits.boosts_per_month} boosts a month"
        )
    listing.featured_until = get_current_time() + BOOST_DURATION
    session.add(Boost(seller_id=seller.id, listing_id=listing.id))


async def count_boosts_left(session: AsyncSession, *, seller: User) -> int:
    month_start = get_berlin_day_start(get_current_berlin_date().replace(day=1))
    statement = select(func.count()).where(
        Boost.seller_id == seller.id, Boost.created_at >= month_start
    )
    used_count = (await session.scalars(statement)).one()
    return max(0, seller.limits.boosts_per_month - used_count)


def get_boost_reset_date() -> date:
    """Return the first day of the next month in Berlin."""
    today = get_current_berlin_date()
    _, day_count = monthrange(today.year, today.month)
    return today.replace(day=1) + timedelta(days=day_count)
