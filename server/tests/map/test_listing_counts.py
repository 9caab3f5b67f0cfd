import pytest
from sqlalchemy import func, select

from sonnenplatz.clock import get_current_time
from sonnenplatz.database import open_transaction
from sonnenplatz.listings.models import ListingStatus
from sonnenplatz.map.models import ListingCountDelta
from sonnenplatz.map.tasks import merge_listing_count_deltas
from tests.factories.accounts import create_user
from tests.factories.listings import create_listing, create_listings


async def get_counts_by_lat(session):
    total = func.sum(ListingCountDelta.delta)
    statement = select(ListingCountDelta.lat, total).group_by(ListingCountDelta.lat)
    return dict((await session.execute(statement.having(total != 0))).all())


async def get_deltas(session):
    return sorted(await session.scalars(select(ListingCountDelta.delta)))


@pytest.mark.parametrize("status", ListingStatus)
async def test_only_an_active_listing_counts(session, user, status):
    listing = await create_listing(session, seller=user, status=status)

    expected = {listing.lat: 1} if status == ListingStatus.ACTIVE else {}
    assert await get_counts_by_lat(session) == expected


async def test_pausing_lowers_the_count(session, client, user, auth_headers):
    listing, _ = await create_listings(session, seller=user, count=2)

    await client.post(f"/listings/{listing.id}/pause", headers=auth_headers)

    assert await get_counts_by_lat(session) == {listing.lat: 1}


async def test_resuming_raises_the_count(session, client, user, auth_headers):
    listing = await create_listing(session, seller=user, status=ListingStatus.PAUSED)

    await client.post(f"/listings/{listing.id}/resume", headers=auth_headers)

    assert await get_counts_by_lat(session) == {listing.lat: 1}


async def test_soft_deletion_lowers_the_count(session, user):
    listing = await create_listing(session, seller=user)

    listing.deleted_at = get_current_time()

    assert await get_counts_by_lat(session) == {}


async def test_row_deletion_lowers_the_count(session, user):
    await session.delete(await create_listing(session, seller=user))

    assert await get_counts_by_lat(session) == {}


async def test_count_moves_with_the_listing(session, user):
    listing = await create_listing(session, seller=user)

    listing.lat = 52.5

    assert await get_counts_by_lat(session) == {52.5: 1}


async def test_merge_leaves_one_row_per_center(session, resources, user):
    await create_listings(session, seller=user, count=3)
    await create_listings(session, seller=user, count=2, postcode="01067")

    await merge_listing_count_deltas(resources)

    assert await get_deltas(session) == [2, 3]


@pytest.mark.real_commits
async def test_merge_keeps_the_delta_of_an_open_transaction(session, resources, user):
    await create_listings(session, seller=user, count=2)
    await session.commit()

    async with open_transaction(resources) as other_session:
        await create_listing(other_session, seller=await create_user(other_session))
        await merge_listing_count_deltas(resources)

    assert await get_deltas(session) == [1, 2]
