import time

import pytest

from sonnenplatz.map import viewports
from tests.factories.accounts import create_auth_headers, create_user
from tests.factories.blocks import create_block
from tests.factories.listings import create_listing

GERMANY = {"minLat": 47, "maxLat": 55.1, "minLng": 5.8, "maxLng": 15.1}


@pytest.fixture
def count_listings(client, auth_headers):
    async def count_listings(*, zoom=viewports.MAX_WIDE_ZOOM, headers=auth_headers, **parameters):
        parameters |= GERMANY | {"zoom": zoom}
        response = await client.get("/map/clusters", params=parameters, headers=headers)
        return sum(cluster["listingCount"] for cluster in response.json())

    return count_listings


@pytest.fixture
def large_market(monkeypatch):
    monkeypatch.setattr(viewports, "MIN_CACHED_LISTING_COUNT", 0)
    yield
    viewports.world_cells_cache.clear()


@pytest.fixture
async def seller(session, count_listings):
    """Has two listings. The second was published after the map was read."""
    seller = await create_user(session)
    await create_listing(session, seller=seller)
    await count_listings()
    await create_listing(session, seller=seller)
    return seller


@pytest.mark.usefixtures("seller")
async def test_small_market_counts_a_new_listing_at_once(count_listings):
    assert await count_listings() == 2


@pytest.mark.usefixtures("large_market", "seller")
async def test_large_market_reuses_its_sum(count_listings):
    assert await count_listings() == 1


@pytest.mark.usefixtures("large_market", "seller")
async def test_sum_expires(count_listings):
    viewports.world_cells_cache.expire(time.monotonic() + viewports.CACHE_SECONDS)

    assert await count_listings() == 2


@pytest.mark.usefixtures("large_market", "seller")
async def test_sum_is_not_reused_for_other_layers(count_listings):
    assert await count_listings(layer="expos") == 0


@pytest.mark.usefixtures("large_market")
async def test_block_hides_listings_at_once(session, count_listings, user, seller):
    await create_block(session, blocker=seller, blocked=user)

    assert await count_listings() == 0


@pytest.mark.usefixtures("large_market")
async def test_block_hides_nothing_from_other_viewers(session, count_listings, user, seller):
    viewports.world_cells_cache.clear()
    await create_block(session, blocker=user, blocked=seller)
    await count_listings()
    other_headers = await create_auth_headers(session, await create_user(session))

    assert await count_listings(headers=other_headers) == 2
