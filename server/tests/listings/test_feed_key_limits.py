"""A page is complete even if its matches lie beyond the first keys that the feed reads."""

import pytest

from sonnenplatz.listings import feed
from tests.factories.community import create_hidden_user
from tests.factories.listings import create_accessory_listing, create_listing, create_listings
from tests.support.responses import fetch_all_ids, fetch_json, get_ids


async def test_page_continues_after_many_hidden_listings(client, session, user):
    hidden_seller = await create_hidden_user(session, viewer=user, reason="suspended")
    hidden_count = 3 * feed.EXTRA_KEY_COUNT
    await create_listings(session, seller=hidden_seller, count=hidden_count, price_cents=100)
    visible_listing = await create_listing(session, seller=user, price_cents=200)

    assert await fetch_all_ids(client, sort="price_asc", limit=1) == get_ids(visible_listing)


@pytest.mark.parametrize("max_key_limit", [2, 1000], ids=["search index", "more keys"])
async def test_search_finds_a_match_beyond_the_first_keys(
    client, session, user, monkeypatch, max_key_limit
):
    monkeypatch.setattr(feed, "FIRST_SEARCH_KEY_LIMIT", 2)
    monkeypatch.setattr(feed, "MAX_SEARCH_KEY_LIMIT", max_key_limit)
    await create_listings(session, seller=user, count=3, price_cents=100)
    albino = await create_listing(session, seller=user, title="Albino", price_cents=200)

    assert await fetch_all_ids(client, sort="price_asc", query="albino") == get_ids(albino)


@pytest.mark.parametrize("limit", [1, 2, 30])
@pytest.mark.parametrize("query", ["", "python"])
async def test_distance_order_continues_beyond_the_scanned_area(
    client, session, user, query, limit
):
    cologne, bonn, frankfurt, dresden = [
        await create_listing(session, seller=user, postcode=postcode)
        for postcode in ("50667", "53111", "60311", "01067")
    ]

    ids = await fetch_all_ids(client, sort="distance", postcode="50667", query=query, limit=limit)

    assert ids == get_ids(cologne, bonn, frankfurt, dresden)


async def test_radius_holds_beyond_the_scanned_area(client, session, user):
    frankfurt = await create_listing(session, seller=user, postcode="60311")
    await create_listing(session, seller=user, postcode="01067")

    ids = await fetch_all_ids(client, sort="distance", postcode="50667", radiusKm=200)

    assert ids == get_ids(frankfurt)


async def test_last_key_is_not_shown_if_it_is_no_match(client, session, user, monkeypatch):
    monkeypatch.setattr(feed, "FIRST_SEARCH_KEY_LIMIT", 2)
    await create_listings(session, seller=user, count=2)

    page = await fetch_json(client, "/listings", query="albino")

    assert page == {"items": [], "nextCursor": None}


@pytest.mark.usefixtures("search_index_only")
@pytest.mark.parametrize("query", ["v", "uv", "60", "1.0", "%", "uv röhre", "змея", "x60x"])
async def test_search_index_finds_terms_of_any_length(client, session, user, query):
    title = "UVB-Röhre 1.0 für 120x60x60, 12% змея"
    listing = await create_accessory_listing(session, seller=user, title=title)

    assert await fetch_all_ids(client, query=query) == get_ids(listing)


@pytest.mark.usefixtures("search_index_only")
async def test_search_index_finds_an_animal_under_all_its_filters(client, session, user):
    listing = await create_listing(session, seller=user)
    filters = {"kind": "animal", "group": ["gecko", "snake"], "sex": "female"}

    ids = await fetch_all_ids(client, query="python", speciesId=str(listing.species_id), **filters)

    assert ids == get_ids(listing)


@pytest.mark.usefixtures("search_index_only")
async def test_search_index_finds_an_accessory_in_its_category(client, session, user):
    listing = await create_accessory_listing(session, seller=user)

    ids = await fetch_all_ids(client, query="glas", kind="accessory", accessoryCategory="terrarium")

    assert ids == get_ids(listing)
