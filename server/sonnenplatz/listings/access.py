"""Who may read and change a listing. Every other listing answers 404."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.accounts.service import lock_user
from sonnenplatz.blocks.visibility import VIEWER_ID, ViewerId, build_visible_user_condition
from sonnenplatz.errors import NotFoundError
from sonnenplatz.listings.models import Listing, ListingStatus

IS_ACTIVE = and_(Listing.status == ListingStatus.ACTIVE, Listing.deleted_at.is_(None))
# No block involves this id, so only the seller's account state hides a listing from it.
ANONYMOUS_VIEWER_ID = UUID(int=0)
HAS_LISTING_ID = Listing.id == bindparam("listing_id")


def build_market_condition(*, viewer_id: ViewerId) -> ColumnElement[bool]:
    """Match the listings that the market offers to the viewer."""
    return and_(IS_ACTIVE, build_visible_user_condition(Listing.seller_id, viewer_id=viewer_id))


def build_visible_listing_condition(*, viewer_id: ViewerId) -> ColumnElement[bool]:
    """Match the market's listings, and those that the viewer sells or has bought."""
    is_bought_by_viewer = and_(
        Listing.status == ListingStatus.SOLD,
        Listing.buyer_id == viewer_id,
        build_visible_user_condition(Listing.seller_id, viewer_id=viewer_id),
    )
    is_on_market = build_market_condition(viewer_id=viewer_id)
    return and_(
        Listing.deleted_at.is_(None),
        or_(is_on_market, Listing.seller_id == viewer_id, is_bought_by_viewer),
    )


def select_visible_listings(*, viewer_id: ViewerId) -> Select[Listing]:
    return _select_listings().where(build_visible_listing_condition(viewer_id=viewer_id))


def select_own_listings(*, seller_id: UUID) -> Select[Listing]:
    return _select_listings().where(Listing.seller_id == seller_id)


def select_own_listings_for_update(*, seller_id: UUID) -> Select[Listing]:
    """Lock and reload the selected listings. Call `lock_user` first, to keep one lock order."""
    return (
        select_own_listings(seller_id=seller_id)
        .with_for_update(of=Listing, key_share=True)
        .execution_options(populate_existing=True)
    )


async def get_visible_listing(
    session: AsyncSession, *, viewer_id: UUID, listing_id: UUID
) -> Listing:
    return await _get_listing(session, _select_visible_listing(), listing_id, viewer_id=viewer_id)


async def find_public_listing(session: AsyncSession, *, listing_id: str) -> Listing | None:
    """`listing_id` is unparsed, so that a truncated link gets a page instead of a JSON error."""
    try:
        parsed_id = UUID(listing_id)
    except ValueError:
        return None
    is_on_market = build_market_condition(viewer_id=ANONYMOUS_VIEWER_ID)
    listings = await session.scalars(
        _select_listings().where(Listing.id == parsed_id, is_on_market)
    )
    return listings.one_or_none()


async def get_own_listing(session: AsyncSession, *, seller_id: UUID, listing_id: UUID) -> Listing:
    statement = select_own_listings(seller_id=seller_id).where(HAS_LISTING_ID)
    return await _get_listing(session, statement, listing_id)


async def lock_own_listing(session: AsyncSession, *, seller_id: UUID, listing_id: UUID) -> Listing:
    """Lock the seller and the listing. Every function that changes a listing expects both locks."""
    await lock_user(session, user_id=seller_id)
    statement = select_own_listings_for_update(seller_id=seller_id).where(HAS_LISTING_ID)
    return await _get_listing(session, statement, listing_id)


def _select_listings() -> Select[Listing]:
    return (
        select(Listing)
        .where(Listing.deleted_at.is_(None))
        .options(joinedload(Listing.seller, innerjoin=True), joinedload(Listing.species))
    )


@cache
def _select_visible_listing() -> Select[Listing]:
    return select_visible_listings(viewer_id=VIEWER_ID).where(HAS_LISTING_ID)


async def _get_listing(
    session: AsyncSession, statement: Select[Listing], listing_id: UUID, **parameters: UUID
) -> Listing:
    listing = await session.scalar(statement, {"listing_id": listing_id, **parameters})
    if listing is None:
        raise NotFoundError(f"Listing {listing_id} does not exist")
    return listing
