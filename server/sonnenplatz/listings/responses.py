"""Builds the responses for a single listing and for a seller's own listings."""

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import with_expression

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.chat.partners import build_conversation_count_expression
from sonnenplatz.listings.access import select_own_listings
from sonnenplatz.listings.actions import list_permitted_actions
from sonnenplatz.listings.animal_links import find_linked_pedigree
from sonnenplatz.listings.boosts import count_boosts_left, get_boost_reset_date
from sonnenplatz.listings.checks import find_protection
from sonnenplatz.listings.models import Listing, ListingStatus
from sonnenplatz.listings.origin import calculate_rounded_distance_km, get_origin
from sonnenplatz.listings.quota import count_own_listings
from sonnenplatz.listings.schemas import (
    ListingAttributes,
    ListingDetail,
    ListingOwnerDetails,
    OwnListing,
    OwnListingsSummary,
)
from sonnenplatz.pagination import Page, PageRequest, fetch_page


async def build_listing_detail(
    session: AsyncSession, *, listing: Listing, viewer: User, postcode: str | None = None
) -> ListingDetail:
    is_own = listing.seller_id == viewer.id
    return ListingDetail(
        **dict(_build_attributes(listing)),
        seller=UserSummary.model_validate(listing.seller),
        protection=await find_protection(session, listing=listing),
        reproduction_mode=listing.species.reproduction_mode if listing.species else None,
        pedigree=await find_linked_pedigree(session, listing=listing),
        distance_km=calculate_rounded_distance_km(get_origin(viewer, postcode=postcode), listing),
        is_own=is_own,
        owner_details=_build_owner_details(listing) if is_own else None,
    )


async def build_own_listing_detail(session: AsyncSession, *, listing: Listing) -> ListingDetail:
    return await build_listing_detail(session, listing=listing, viewer=listing.seller)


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
    items = [
        OwnListing(
            **dict(_build_attributes(listing)),
            owner_details=_build_owner_details(listing),
            conversation_count=listing.conversation_count,
        )
        for listing in listings
    ]
    return Page[OwnListing](items=items, next_cursor=next_cursor)


async def build_own_listings_summary(session: AsyncSession, *, seller: User) -> OwnListingsSummary:
    counts = await count_own_listings(session, seller_id=seller.id)
    return OwnListingsSummary(
        counts=counts,
        quota_used=counts.quota_used,
        quota_limit=seller.limits.listings,
        boosts_left=await count_boosts_left(session, seller=seller),
        boosts_per_month=seller.limits.boosts_per_month,
        boosts_reset_at=get_boost_reset_date(),
        vacation=seller.vacation,
    )


def _build_attributes(listing: Listing) -> ListingAttributes:
    attributes = ListingAttributes.model_validate(listing)
    if listing.status == ListingStatus.REMOVED:
        # Only moderators can download the photos of a removed listing.
        attributes.photo_ids = []
    return attributes


def _build_owner_details(listing: Listing) -> ListingOwnerDetails:
    return ListingOwnerDetails(
        actions=list_permitted_actions(listing),
        certificate_number=listing.certificate_number,
        pause_reason=listing.pause_reason,
        buyer_id=listing.buyer_id,
        source_animal_id=listing.source_animal_id,
    )
