"""Builds the responses for a single listing and for a seller's own listings."""

from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.schemas import UserSummary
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


def build_own_listing(listing: Listing) -> OwnListing:
    return OwnListing(
        **dict(_build_attributes(listing)),
        owner_details=_build_owner_details(listing),
        conversation_count=listing.conversation_count,
    )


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
