"""The pages that the bare domain and a shared listing link open without the app."""

import textwrap

from babel.numbers import format_decimal
from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from sonnenplatz.database import SessionDependency
from sonnenplatz.listings.access import find_public_listing
from sonnenplatz.listings.animal_links import find_linked_pedigree
from sonnenplatz.listings.checks import find_protection
from sonnenplatz.listings.models import Listing
from sonnenplatz.media.models import MediaSize
from sonnenplatz.media.service import build_media_url
from sonnenplatz.resources import ResourcesDependency
from sonnenplatz.web.rendering import render_page

PREVIEW_DESCRIPTION_LENGTH = 160

router = APIRouter(include_in_schema=False)


@router.get("/")
async def show_home_page() -> HTMLResponse:
    return render_page("home.html")


@router.get("/share/listing/{listing_id}")
async def show_listing_page(
    listing_id: str, session: SessionDependency, resources: ResourcesDependency
) -> HTMLResponse:
    listing = await find_public_listing(session, listing_id=listing_id)
    if listing is None:
        return render_page("listings/not_found.html", status_code=404)
    settings = resources.settings
    return render_page(
        "listings/listing.html",
        listing=listing,
        price=format_price(listing),
        pedigree=await find_linked_pedigree(session, listing=listing),
        protection=await find_protection(session, listing=listing),
        page_url=f"{settings.public_url}/share/listing/{listing.id}",
        preview_description=textwrap.shorten(
            listing.description, PREVIEW_DESCRIPTION_LENGTH, placeholder=" …"
        ),
        preview_image_url=listing.photo_ids
        and build_media_url(settings, media_id=listing.photo_ids[0], size=MediaSize.MEDIUM),
    )


def format_price(listing: Listing) -> str:
    if not listing.price_cents:
        return "VB" if listing.is_negotiable else "Kostenlos"
    pattern = "#,##0.00" if listing.price_cents % 100 else "#,##0"
    amount = format_decimal(listing.price_cents / 100, pattern, locale="de")
    return f"{amount} € VB" if listing.is_negotiable else f"{amount} €"
