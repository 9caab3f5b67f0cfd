import pytest

from sonnenplatz.clock import get_current_time
from tests.factories.accounts import create_user
from tests.factories.blocks import create_block
from tests.factories.expos import create_expo
from tests.factories.listings import create_listing, create_listings

GERMANY = {"minLat": 47, "maxLat": 55.1, "minLng": 5.8, "maxLng": 15.1}
NO_PINS = {"listings": 0, "expos": 0, "breeders": 0}


@pytest.fixture
def get_json(client, auth_headers):
    async def get_json(path, **parameters):
        response = await client.get(path, params=GERMANY | parameters, headers=auth_headers)
        return response.json()

    return get_json


@pytest.fixture
def count_pins(get_json):
    """Return the pin count per layer, after checking that clusters and list agree on it."""

    async def count_pins(**parameters):
        clusters = await get_json("/map/clusters", zoom=6, **parameters)
        pins = (await get_json("/map/pins", **parameters))["items"]
        counts = {
            "listings": sum(cluster["listingCount"] for cluster in clusters),
            "expos": sum(cluster["expoCount"] for cluster in clusters),
            "breeders": sum(cluster["breederCount"] for cluster in clusters),
        }
        assert counts == {layer: sum(pin["layer"] == layer for pin in pins) for layer in counts}
        return counts

    return count_pins


@pytest.fixture
async def breeder(session):
    """A breeder on the map with one listing."""
    breeder = await create_user(session, verified=True, is_shown_on_map=True)
    await create_listing(session, seller=breeder)
    return breeder


@pytest.mark.usefixtures("breeder")
async def test_layers_at_one_postcode_share_one_marker(session, get_json):
    await create_expo(session)

    [cluster] = await get_json("/map/clusters", zoom=6)

    assert (cluster["listingCount"], cluster["expoCount"], cluster["breederCount"]) == (1, 1, 1)


@pytest.mark.usefixtures("breeder")
@pytest.mark.parametrize("layer", NO_PINS)
async def test_only_the_requested_layer_has_pins(session, count_pins, layer):
    await create_expo(session)

    assert await count_pins(layer=layer) == NO_PINS | {layer: 1}


@pytest.mark.usefixtures("breeder")
async def test_pins_outside_the_bounds_are_omitted(session, count_pins):
    await create_expo(session)

    assert await count_pins(minLng=10) == NO_PINS


async def test_past_expo_has_no_pin(session, count_pins):
    await create_expo(session, day_offset=-1)

    assert await count_pins() == NO_PINS


@pytest.mark.parametrize("attribute", ["verified", "is_shown_on_map"])
async def test_breeder_needs_verification_and_opt_in(session, count_pins, attribute):
    await create_user(session, **{attribute: True})

    assert await count_pins() == NO_PINS


async def test_blocked_user_has_no_pins(session, count_pins, user, breeder):
    await create_block(session, blocker=user, blocked=breeder)

    assert await count_pins() == NO_PINS


async def test_blocking_user_has_no_pins(session, count_pins, user, breeder):
    await create_block(session, blocker=breeder, blocked=user)

    assert await count_pins() == NO_PINS


async def test_block_between_other_users_hides_nothing(session, count_pins, breeder):
    await create_block(session, blocker=await create_user(session), blocked=breeder)

    assert await count_pins() == {"listings": 1, "expos": 0, "breeders": 1}


async def test_suspended_user_leaves_no_marker(session, get_json, breeder):
    breeder.suspended_at = get_current_time()
    await session.flush()

    assert await get_json("/map/clusters", zoom=6) == []


async def test_listing_hidden_for_two_reasons_is_subtracted_once(
    session, count_pins, user, breeder
):
    await create_listing(session, seller=user)
    breeder.suspended_at = get_current_time()
    await create_block(session, blocker=user, blocked=breeder)

    assert await count_pins() == NO_PINS | {"listings": 1}


async def test_center_of_a_hidden_listing_has_no_effect_on_a_marker(session, get_json, user):
    await create_listing(session, seller=user, postcode="50667")
    expected = await get_json("/map/clusters", zoom=6)
    seller = await create_user(session)
    await create_listing(session, seller=seller, postcode="50937")
    await create_block(session, blocker=user, blocked=seller)

    assert await get_json("/map/clusters", zoom=6) == expected


async def test_bounds_of_a_cluster_list_its_pins(session, get_json, user):
    listing = await create_listing(session, seller=user, postcode="01067")
    await create_listing(session, seller=user, postcode="50667")
    [cluster] = await get_json("/map/clusters", zoom=6, minLng=10)

    page = await get_json("/map/pins", **cluster["bounds"])

    assert [pin["listing"]["id"] for pin in page["items"]] == [str(listing.id)]


@pytest.mark.parametrize("limit", [1, 2, 3, 4])
async def test_pages_hold_expos_then_breeders_then_listings(session, get_json, limit):
    expos = [await create_expo(session, day_offset=offset) for offset in (1, 2)]
    breeder = await create_user(session, verified=True, is_shown_on_map=True)
    listings = await create_listings(session, seller=breeder, count=3)

    pins, cursor = [], ""
    while cursor is not None:
        page = await get_json("/map/pins", limit=limit, cursor=cursor)
        pins, cursor = pins + page["items"], page["nextCursor"]

    listed_ids = [pin[pin["layer"].removesuffix("s")]["id"] for pin in pins]
    assert listed_ids == [str(row.id) for row in [*expos, breeder, *listings]]


@pytest.mark.parametrize("parameters", [{"minLat": 56}, {"maxLng": 181}, {"zoom": "nan"}])
async def test_invalid_viewport_is_refused(get_json, parameters):
    response = await get_json("/map/clusters", **{"zoom": 6} | parameters)

    assert response["code"] == "validation_failed"


@pytest.mark.usefixtures("breeder")
async def test_whole_world_is_a_valid_viewport(count_pins):
    counts = await count_pins(minLat=-90, maxLat=90, minLng=-180, maxLng=180)

    assert counts["listings"] == 1
