from datetime import timedelta

import pytest
import time_machine

from sonnenplatz.clock import get_current_time
from sonnenplatz.listings.models import BOOST_DURATION
from tests.factories.listings import create_listing, create_listings
from tests.support.responses import fetch_all_ids, fetch_json, get_ids
from tests.support.rows import update_row

POSTCODES_BY_DISTANCE = ["50667", "53111", "60311", "10245"]


@pytest.fixture
async def listings(session, other_user):
    """Twelve listings with ties in every sort key. The first three are featured."""
    now = get_current_time()
    return [
        await create_listing(
            session,
            seller=other_user,
            postcode=POSTCODES_BY_DISTANCE[index % 4],
            price_cents=1000 * (index % 3),
            published_at=now - timedelta(days=index % 5),
            featured_until=now + timedelta(hours=1 + index % 2) if index < 3 else None,
        )
        for index in range(12)
    ]


def get_newest_key(listing):
    return listing.is_featured, listing.featured_until or listing.published_at, listing.id


def get_price_key(listing):
    return listing.price_cents, listing.id


def get_distance_key(listing):
    return POSTCODES_BY_DISTANCE.index(listing.postcode), listing.id


@pytest.mark.parametrize("limit", [1, 2, 3, 100])
@pytest.mark.parametrize(
    ("params", "get_key", "is_descending"),
    [
        ({"sort": "newest"}, get_newest_key, True),
        ({"sort": "price_asc"}, get_price_key, False),
        ({"sort": "price_desc"}, get_price_key, True),
        ({"sort": "distance"}, get_distance_key, False),
        ({"sort": "distance", "radiusKm": 500}, get_distance_key, False),
        ({"sort": "distance", "query": "python"}, get_distance_key, False),
    ],
)
async def test_pages_hold_each_listing_once_in_order(
    client, listings, params, get_key, is_descending, limit
):
    expected_listings = sorted(listings, key=get_key, reverse=is_descending)

    assert await fetch_all_ids(client, limit=limit, **params) == get_ids(*expected_listings)


@pytest.mark.usefixtures("search_index_only")
@pytest.mark.parametrize(
    ("sort", "get_key", "is_descending"),
    [
        ("newest", get_newest_key, True),
        ("price_asc", get_price_key, False),
        ("price_desc", get_price_key, True),
        ("distance", get_distance_key, False),
    ],
)
async def test_pages_from_the_search_index_have_the_same_order(
    client, listings, sort, get_key, is_descending
):
    expected_listings = sorted(listings, key=get_key, reverse=is_descending)

    ids = await fetch_all_ids(client, limit=2, sort=sort, query="python")

    assert ids == get_ids(*expected_listings)


async def test_expired_boost_gives_no_priority(client, session, user):
    newer, older = await create_listings(session, seller=user, count=2)
    await update_row(session, older, featured_until=get_current_time())

    assert await fetch_all_ids(client) == get_ids(newer, older)


async def test_boost_that_expires_between_pages_repeats_nothing(client, session, user):
    *regular_listings, featured = await create_listings(session, seller=user, count=3)
    await update_row(session, featured, featured_until=get_current_time() + timedelta(minutes=1))
    first_page = await fetch_json(client, "/listings", limit=1)

    with time_machine.travel(get_current_time() + timedelta(minutes=2)):
        later_ids = await fetch_all_ids(client, cursor=first_page["nextCursor"])

    assert later_ids == get_ids(*regular_listings)


async def test_boost_that_starts_between_pages_skips_nothing(client, session, user):
    _, second, third = await create_listings(session, seller=user, count=3)
    first_page = await fetch_json(client, "/listings", limit=1)

    await update_row(session, third, featured_until=get_current_time() + BOOST_DURATION)

    assert await fetch_all_ids(client, cursor=first_page["nextCursor"]) == get_ids(second, third)


async def test_publication_between_pages_repeats_nothing(client, session, user):
    _, second = await create_listings(session, seller=user, count=2)
    first_page = await fetch_json(client, "/listings", limit=1)

    await create_listing(session, seller=user)

    assert await fetch_all_ids(client, cursor=first_page["nextCursor"]) == get_ids(second)


@pytest.mark.usefixtures("listings")
@pytest.mark.parametrize("sort", ["newest", "price_desc", "distance"])
async def test_cursor_of_another_sort_is_refused(client, sort):
    page = await fetch_json(client, "/listings", sort="price_asc", limit=1)

    response = await client.get("/listings", params={"sort": sort, "cursor": page["nextCursor"]})

    assert response.json()["fields"] == {"cursor": "invalid_value"}
