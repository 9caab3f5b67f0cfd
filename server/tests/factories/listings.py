from datetime import timedelta
from uuid import uuid4

from sonnenplatz.clock import get_current_time
from sonnenplatz.listings.content import update_derived_columns
from sonnenplatz.listings.models import (
    AccessoryCategory,
    Listing,
    ListingKind,
    ListingStatus,
    PauseReason,
)
from sonnenplatz.sex import Sex
from tests.factories.species import get_species_by_name


async def create_listing(
    session, *, seller, status=ListingStatus.ACTIVE, scientific_name="Python regius", **overrides
):
    """Create an active animal listing at the seller's postcode, without any publishing check."""
    now = get_current_time()
    species = await get_species_by_name(session, scientific_name) if scientific_name else None
    defaults = {
        "seller": seller,
        "client_id": uuid4(),
        "kind": ListingKind.ANIMAL,
        "title": "Eigene Nachzucht",
        "description": "Frisst zuverlässig.",
        "price_cents": 24000,
        "is_negotiable": False,
        "postcode": seller.postcode,
        "photo_ids": [],
        "species_id": species.id if species else None,
        "sex": Sex.FEMALE,
        "status": status,
        "published_at": None if status == ListingStatus.DRAFT else now,
        "pause_reason": PauseReason.MANUAL if status == ListingStatus.PAUSED else None,
        "sold_at": now if status == ListingStatus.SOLD else None,
    }
    listing = Listing(**defaults | overrides)
    await update_derived_columns(session, listing=listing)
    session.add(listing)
    await session.flush()
    return listing


async def create_accessory_listing(session, *, seller, **overrides):
    defaults = {
        "kind": ListingKind.ACCESSORY,
        "title": "Glasbecken",
        "accessory_category": AccessoryCategory.TERRARIUM,
        "scientific_name": None,
        "sex": None,
    }
    return await create_listing(session, seller=seller, **defaults | overrides)


async def create_listings(session, *, seller, count, **overrides):
    """Create `count` listings that were published a minute apart, and return them newest first."""
    now = get_current_time()
    listings = []
    for index in range(count):
        defaults = {"published_at": now - timedelta(minutes=index + 1)}
        listings.append(await create_listing(session, seller=seller, **defaults | overrides))
    return listings
