from datetime import date
from uuid import uuid4

import pytest

from sonnenplatz.clock import get_current_time
from sonnenplatz.listings.models import AccessoryCategory
from tests.factories.accounts import create_user
from tests.factories.animals import create_animal
from tests.factories.listings import create_accessory_listing, create_listing


async def fetch_listing_page(client, listing):
    return await client.get(f"/share/listing/{listing.id}")


async def test_preview_image_is_the_first_photo(client, session, settings, user):
    listing = await create_listing(session, seller=user, photo_ids=[uuid4(), uuid4()])

    response = await fetch_listing_page(client, listing)

    expected_url = f"{settings.public_url}/media/{listing.photo_ids[0]}/medium"
    assert f'<meta property="og:image" content="{expected_url}">' in response.text


@pytest.mark.parametrize(
    ("price_cents", "is_negotiable", "expected_price"),
    [(125000, True, "1.250 € VB"), (1990, False, "19,90 €"), (0, False, "Kostenlos")],
)
async def test_preview_title_names_the_price(
    client, session, user, price_cents, is_negotiable, expected_price
):
    listing = await create_accessory_listing(
        session, seller=user, price_cents=price_cents, is_negotiable=is_negotiable
    )

    response = await fetch_listing_page(client, listing)

    assert f'"og:title" content="Glasbecken · {expected_price}"' in response.text


async def test_page_links_to_the_listing_in_the_app(client, session, user):
    listing = await create_listing(session, seller=user)

    response = await fetch_listing_page(client, listing)

    assert f'href="sonnenplatz://share/listing/{listing.id}"' in response.text


async def test_birth_month_shows_no_day(client, session, user):
    listing = await create_listing(
        session, seller=user, birth_date=date(2026, 7, 1), birth_date_precision="month"
    )

    assert ">Juli 2026<" in (await fetch_listing_page(client, listing)).text


async def test_users_text_is_escaped(client, session, user):
    listing = await create_listing(
        session, seller=user, title='"><u>', description="<u>", morph="<u>"
    )

    page_text = (await fetch_listing_page(client, listing)).text

    assert "&lt;u&gt;" in page_text
    assert "<u>" not in page_text


async def test_certificate_is_mentioned_without_its_number(client, session, user):
    listing = await create_listing(
        session, seller=user, scientific_name="Testudo hermanni", certificate_number="DE-K-4711"
    )

    page_text = (await fetch_listing_page(client, listing)).text

    assert "EU-Bescheinigung" in page_text
    assert "DE-K-4711" not in page_text


@pytest.mark.parametrize("status", ["draft", "paused", "sold", "removed"])
async def test_inactive_listing_has_no_page(client, session, user, status):
    listing = await create_listing(session, seller=user, status=status)

    assert (await fetch_listing_page(client, listing)).status_code == 404


async def test_suspended_sellers_listing_has_no_page(client, session, user):
    user.suspended_at = get_current_time()
    listing = await create_listing(session, seller=user)

    assert (await fetch_listing_page(client, listing)).status_code == 404


async def test_truncated_link_shows_the_not_found_page(client):
    response = await client.get("/share/listing/3f2a")

    assert response.status_code == 404
    assert "nicht mehr verfügbar" in response.text


@pytest.mark.parametrize(
    ("scientific_name", "expected_notice"),
    [
        ("Testudo hermanni", "EU-Bescheinigung nötig, Haltung meldepflichtig"),
        ("Chamaeleo calyptratus", "Herkunftsnachweis nötig, Haltung meldepflichtig"),
        ("Python regius", "Herkunftsnachweis nötig, keine Meldepflicht"),
        ("Timon lepidus", "In Deutschland besonders geschützt"),
        ("Timon tangitanus", "Schutzstatus nicht geprüft"),
        ("Naja kaouthia", "Gilt als gefährliches Tier"),
    ],
)
async def test_page_states_the_legal_duties(
    client, session, user, scientific_name, expected_notice
):
    listing = await create_listing(session, seller=user, scientific_name=scientific_name)

    assert expected_notice in (await fetch_listing_page(client, listing)).text


@pytest.mark.parametrize("category", AccessoryCategory)
async def test_every_accessory_category_has_a_label(client, session, user, category):
    listing = await create_accessory_listing(session, seller=user, accessory_category=category)

    assert "Zubehör · " in (await fetch_listing_page(client, listing)).text


async def test_page_shows_the_sellers_rating(client, session):
    seller = await create_user(session, rating_sum=14, rating_count=3)
    listing = await create_listing(session, seller=seller)

    assert "4,7 (3)" in (await fetch_listing_page(client, listing)).text


async def test_page_shows_the_linked_pedigree(client, session, user):
    animal = await create_animal(session, owner=user, external_father="Zeus")
    listing = await create_listing(session, seller=user, animal_id=animal.id)

    assert "Zeus" in (await fetch_listing_page(client, listing)).text
