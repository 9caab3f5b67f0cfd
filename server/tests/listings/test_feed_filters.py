import pytest

from sonnenplatz.clock import get_current_time
from sonnenplatz.listings import feed
from sonnenplatz.listings.models import BOOST_DURATION
from tests.factories.listings import create_accessory_listing, create_listing
from tests.listings.helpers import fetch_detail
from tests.support.responses import fetch_all_ids, fetch_json, get_ids

SORTS = ["newest", "price_asc", "price_desc", "distance"]


@pytest.fixture
async def listings_by_name(session, user, other_user):
    return {
        "python": await create_listing(
            session, seller=other_user, morph="Pastel 50% het. Clown", price_cents=24000
        ),
        "gecko": await create_listing(
            session,
            seller=user,
            scientific_name="Eublepharis macularius",
            sex="male",
            price_cents=6500,
        ),
        "terrarium": await create_accessory_listing(session, seller=user, price_cents=7000),
        "lamp": await create_accessory_listing(
            session,
            seller=user,
            title="Strahler",
            accessory_category="lighting_heating",
            price_cents=0,
        ),
    }


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({"kind": "animal"}, ["python", "gecko"]),
        ({"kind": "accessory"}, ["terrarium", "lamp"]),
        ({"group": ["gecko"]}, ["gecko"]),
        ({"group": ["gecko", "snake"]}, ["python", "gecko"]),
        ({"sex": "male"}, ["gecko"]),
        ({"accessoryCategory": "terrarium"}, ["terrarium"]),
        ({"minPriceCents": 6500, "maxPriceCents": 7000}, ["gecko", "terrarium"]),
        ({"maxPriceCents": 0}, ["lamp"]),
        ({"kind": "animal", "minPriceCents": 7000}, ["python"]),
        ({"postcode": " 53111 ", "radiusKm": 10}, ["python"]),
        ({"query": "python"}, ["python"]),
        ({"query": "Königspython"}, ["python"]),
        ({"query": "Koenigspython"}, ["python"]),
        ({"query": "KONIGSPYTHON"}, ["python"]),
        ({"query": " clown  regius "}, ["python"]),
        ({"query": "clown gecko"}, []),
        ({"query": "Schlangen"}, ["python"]),
        ({"query": "1.0 Echse"}, ["gecko"]),
        ({"query": "Weibchen"}, ["python"]),
        ({"query": "Terrarium"}, ["terrarium"]),
        ({"query": "%"}, ["python"]),
        ({"query": "_"}, []),
    ],
)
async def test_every_sort_returns_the_filters_matches(
    client, listings_by_name, params, expected_names
):
    expected_ids = sorted(str(listings_by_name[name].id) for name in expected_names)

    ids_by_sort = {sort: sorted(await fetch_all_ids(client, sort=sort, **params)) for sort in SORTS}

    assert ids_by_sort == dict.fromkeys(SORTS, expected_ids)


async def test_feed_filters_by_species(client, listings_by_name):
    gecko = listings_by_name["gecko"]

    assert await fetch_all_ids(client, speciesId=str(gecko.species_id)) == get_ids(gecko)


async def test_feed_filters_by_seller(client, listings_by_name, other_user):
    ids = await fetch_all_ids(client, sellerId=str(other_user.id))

    assert ids == get_ids(listings_by_name["python"])


@pytest.mark.parametrize("sort", SORTS)
async def test_listing_30_km_away_is_hidden_at_20_km_and_shown_at_50_km(
    client, session, other_user, sort
):
    listing = await create_listing(session, seller=other_user, postcode="53175")

    assert (await fetch_detail(client, listing))["distanceKm"] == pytest.approx(30, abs=1)
    assert await fetch_all_ids(client, radiusKm=20, sort=sort) == []
    assert await fetch_all_ids(client, radiusKm=50, sort=sort) == get_ids(listing)


async def test_radius_is_a_circle_around_the_postcode_center(client, session, other_user):
    # Bonn's center is 24.4 km from Köln's, and inside the bounding box of 24 km.
    listing = await create_listing(session, seller=other_user)

    assert await fetch_all_ids(client, radiusKm=24) == []
    assert await fetch_all_ids(client, radiusKm=25) == get_ids(listing)


async def test_featured_listing_obeys_the_filters(client, session, other_user):
    await create_listing(
        session, seller=other_user, featured_until=get_current_time() + BOOST_DURATION
    )

    assert await fetch_all_ids(client, kind="accessory") == []


@pytest.mark.parametrize(
    ("params", "expected_fields"),
    [
        ({"radiusKm": 9}, {"radiusKm": "out_of_range"}),
        ({"radiusKm": 501}, {"radiusKm": "out_of_range"}),
        ({"limit": 101}, {"limit": "out_of_range"}),
        ({"postcode": "1067"}, {"postcode": "invalid_value"}),
        ({"postcode": "00000"}, {"postcode": "postcode_unknown"}),
        ({"minPriceCents": 2, "maxPriceCents": 1}, {"maxPriceCents": "invalid_value"}),
        ({"query": "x" * 101}, {"query": "too_long"}),
        ({"group": "dragon"}, {"group": "invalid_value"}),
        ({"cursor": "abc"}, {"cursor": "invalid_value"}),
    ],
)
async def test_invalid_parameter_names_its_field(client, params, expected_fields):
    response = await client.get("/listings", params=params)

    assert response.json()["fields"] == expected_fields


@pytest.mark.usefixtures("listings_by_name")
async def test_count_follows_the_filter(client):
    result = await fetch_json(client, "/listings/count", group=["snake", "gecko"], radiusKm=50)

    assert result == {"count": 2, "isCapped": False}


@pytest.mark.usefixtures("listings_by_name")
@pytest.mark.parametrize(("cap", "expected_is_capped"), [(3, True), (4, False)])
async def test_count_stops_at_the_cap(client, monkeypatch, cap, expected_is_capped):
    monkeypatch.setattr(feed, "MAX_RESULT_COUNT", cap)

    result = await fetch_json(client, "/listings/count")

    assert result == {"count": cap, "isCapped": expected_is_capped}
