"""What a listing and its seller must satisfy before other users see the listing."""

from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.listings.errors import (
    AdultConfirmationRequiredError,
    CertificateNumberRequiredError,
    ListingIncompleteError,
    SpeciesTradeProhibitedError,
    VacationActiveError,
)
from sonnenplatz.listings.models import Listing, ListingKind
from sonnenplatz.media.errors import MediaUnavailableError
from sonnenplatz.media.models import Media
from sonnenplatz.species.protection import (
    Protection,
    resolve_protection,
)

REQUIRED_FIELDS_BY_KIND = {
    ListingKind.ANIMAL: ["title", "species_id", "sex", "price_cents"],
    ListingKind.ACCESSORY: ["title", "accessory_category", "price_cents"],
}


async def check_listing_is_publishable(session: AsyncSession, *, listing: Listing) -> None:
    check_required_fields(listing)
    await check_species(session, listing=listing)
    if listing.kind == ListingKind.ANIMAL and not listing.seller.is_adult_confirmed:
        raise AdultConfirmationRequiredError("An animal's seller must confirm an age of 18 or more")


def check_required_fields(listing: Listing) -> None:
    missing_fields = [
        to_camel(field)
        for field in REQUIRED_FIELDS_BY_KIND[listing.kind]
        if getattr(listing, field) in {None, ""}
    ]
    if missing_fields:
        raise ListingIncompleteError(missing_fields)


async def check_species(session: AsyncSession, *, listing: Listing) -> None:
    protection = await find_protection(session, listing=listing)
    if protection is None:
        return
    if protection.is_trade_prohibited:
        raise SpeciesTradeProhibitedError(
            f"{protection.trade_prohibition_basis} prohibits trade in species {listing.species_id}",
            field="speciesId",
        )
    if protection.is_certificate_required and not listing.certificate_number:
        raise CertificateNumberRequiredError(
            "An Annex A species needs certificateNumber", field="certificateNumber"
        )


async def check_photos_are_readable(session: AsyncSession, *, listing: Listing) -> None:
    """A draft can share photos with a listing that a moderator removed."""
    withheld_ids = select(Media.id).where(Media.id.in_(listing.photo_ids), Media.is_withheld)
    if withheld_id := await session.scalar(withheld_ids):
        raise MediaUnavailableError(f"Photo {withheld_id} is withheld", field="photoIds")


def check_not_on_vacation(seller: User) -> None:
    if seller.vacation:
        raise VacationActiveError("Vacation mode is on; PUT /account/vacation ends it")


async def find_protection(session: AsyncSession, *, listing: Listing) -> Protection | None:
    if listing.species is None:
        return None
    return await resolve_protection(session, species=listing.species, subspecies=listing.subspecies)
