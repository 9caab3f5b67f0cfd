"""The model-written demo listings of listings.csv. They pass the same checks as a user's."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import select

from dev.seed.context import SeedContext
from dev.seed.photos import create_demo_photo, parse_drawing_name
from sonnenplatz.birth_dates import DatePrecision
from sonnenplatz.clock import get_current_berlin_date, get_current_time
from sonnenplatz.csv_files import read_csv_rows
from sonnenplatz.listings.boosts import boost_listing
from sonnenplatz.listings.lifecycle import (
    mark_listing_sold,
    pause_listing,
    publish_listing,
    reserve_listing,
)
from sonnenplatz.listings.models import AccessoryCategory, Listing, ListingKind, ListingStatus
from sonnenplatz.listings.schemas import ListingContent
from sonnenplatz.listings.service import insert_draft
from sonnenplatz.media.models import MediaPurpose
from sonnenplatz.sex import Sex
from sonnenplatz.species.models import EuAnnex, Species

LISTINGS_FILE = Path(__file__).with_name("listings.csv")

# Accessories have no species by which `create_demo_photo` could find a photograph.
PHOTO_SUBJECTS_BY_ILLUSTRATION = {"lamp": "heat lamp", "feeder-insect": "Gryllus assimilis"}


class DemoListing(BaseModel):
    """One CSV row. `flags` holds any of "featured", "negotiable" and "reserved"."""

    seller: str
    status: ListingStatus
    postcode: str
    title: str
    species: str | None = None
    accessory_category: AccessoryCategory | None = None
    morph: str | None = None
    sex: Sex | None = None
    age_months: int | None = None
    price_euros: int | None = None
    flags: str = ""
    hours_since_publication: int
    picture: str
    photo_count: int
    description: str = ""


def read_demo_listings() -> list[DemoListing]:
    return [DemoListing.model_validate(row) for row in read_csv_rows(LISTINGS_FILE)]


async def seed_listings(context: SeedContext) -> None:
    all_species = await context.session.scalars(select(Species))
    species_by_name = {species.scientific_name: species for species in all_species}
    for demo in read_demo_listings():
        content = build_content(demo, species_by_name[demo.species] if demo.species else None)
        content.photo_ids = await create_photos(context, demo)
        listing = await insert_draft(
            context.session, seller=context.users[demo.seller], client_id=uuid4(), content=content
        )
        listing.created_at = get_current_time() - timedelta(hours=demo.hours_since_publication)
        if demo.status != ListingStatus.DRAFT:
            await publish_demo_listing(context, demo, listing)
    await context.session.flush()


def build_content(demo: DemoListing, species: Species | None) -> ListingContent:
    content = ListingContent(
        kind=ListingKind.ANIMAL if species else ListingKind.ACCESSORY,
        title=demo.title,
        description=demo.description,
        price_cents=None if demo.price_euros is None else demo.price_euros * 100,
        is_negotiable="negotiable" in demo.flags,
        postcode=demo.postcode,
        accessory_category=demo.accessory_category,
        species_id=species.id if species else None,
        morph=demo.morph,
        sex=demo.sex,
    )
    if demo.age_months:
        content.birth_date = get_current_berlin_date() - timedelta(days=30 * demo.age_months)
        is_adult = demo.age_months >= 36
        content.birth_date_precision = DatePrecision.YEAR if is_adult else DatePrecision.MONTH
    if species and species.eu_annex == EuAnnex.A:
        content.certificate_number = f"DE-DEMO-{uuid4().hex[:8].upper()}"
    return content


async def create_photos(context: SeedContext, demo: DemoListing) -> list[UUID]:
    illustration, drawing_index = parse_drawing_name(demo.picture)
    photos = [
        await create_demo_photo(
            context,
            owner=context.users[demo.seller],
            purpose=MediaPurpose.LISTING,
            scientific_name=demo.species or PHOTO_SUBJECTS_BY_ILLUSTRATION.get(illustration),
            illustration=illustration,
            index=drawing_index,
            view_index=view_index,
        )
        for view_index in range(demo.photo_count)
    ]
    return [photo.id for photo in photos]


async def publish_demo_listing(context: SeedContext, demo: DemoListing, listing: Listing) -> None:
    await publish_listing(context.session, listing=listing)
    listing.published_at = listing.created_at
    if "featured" in demo.flags:
        await boost_listing(context.session, listing=listing)
    if "reserved" in demo.flags:
        reserve_listing(listing)
    if demo.status == ListingStatus.PAUSED:
        pause_listing(listing)
    elif demo.status == ListingStatus.SOLD:
        mark_listing_sold(listing, buyer_id=None)
