"""Writes what a seller entered to a listing's columns."""

from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.birth_dates import normalize_birth_date
from sonnenplatz.geo.service import get_postcode
from sonnenplatz.listings.animal_links import check_animal_is_linkable
from sonnenplatz.listings.models import Listing, ListingKind
from sonnenplatz.listings.schemas import ListingContent
from sonnenplatz.listings.search_text import build_listing_search_text
from sonnenplatz.species.service import get_optional_species

UNUSED_FIELDS_BY_KIND = {
    ListingKind.ANIMAL: ["accessory_category"],
    ListingKind.ACCESSORY: [
        "species_id",
        "subspecies",
        "morph",
        "sex",
        "birth_date",
        "certificate_number",
        "animal_id",
    ],
}


async def apply_content(
    session: AsyncSession, *, listing: Listing, content: ListingContent
) -> None:
    """Set every field of `content` on `listing`. The caller updates the photos' references."""
    values = content.model_dump(include=set(ListingContent.model_fields), by_alias=False)
    values |= dict.fromkeys(UNUSED_FIELDS_BY_KIND[content.kind])
    values["postcode"] = content.postcode or listing.seller.postcode
    values["birth_date"], values["birth_date_precision"] = normalize_birth_date(
        values["birth_date"], content.birth_date_precision
    )
    if values["animal_id"] not in {None, listing.animal_id}:
        await check_animal_is_linkable(
            session, seller_id=listing.seller.id, animal_id=values["animal_id"]
        )
    for field, value in values.items():
        setattr(listing, field, value)
    await update_derived_columns(session, listing=listing)


async def update_derived_columns(session: AsyncSession, *, listing: Listing) -> None:
    """Copy the data of the postcode and the species. Call it again when either row changes."""
    # A flush would fail on the foreign keys before these lookups can name the field at fault.
    with session.no_autoflush:
        postcode = await get_postcode(session, code=listing.postcode)
        species = await get_optional_species(session, species_id=listing.species_id)

    listing.city, listing.lat, listing.lng = postcode.city, postcode.lat, postcode.lng
    listing.species = species
    listing.species_group = species.group if species else None
    listing.search_text = build_listing_search_text(listing)
