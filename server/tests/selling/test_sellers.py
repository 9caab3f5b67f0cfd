import pytest

from sonnenplatz.clock import get_current_time
from tests.factories.blocks import create_block
from tests.factories.listings import create_listing
from tests.factories.ratings import create_rating
from tests.support.responses import fetch_all_ids, fetch_json, get_ids
from tests.support.rows import update_row


async def test_distribution_counts_each_star_value(client, session, user, seller):
    for stars in (5, 5, 2):
        await create_rating(session, seller=seller, buyer=user, stars=stars)

    profile = await fetch_json(client, f"/users/{seller.id}")

    counts = [(entry["stars"], entry["count"]) for entry in profile["ratingDistribution"]]
    assert counts == [(5, 2), (4, 0), (3, 0), (2, 1), (1, 0)]


async def test_profile_counts_only_active_listings(client, session, seller):
    for status in ("active", "paused", "draft", "sold"):
        await create_listing(session, seller=seller, status=status)

    assert (await fetch_json(client, f"/users/{seller.id}"))["activeListingCount"] == 1


async def test_profile_omits_private_account_data(client, seller):
    profile = await fetch_json(client, f"/users/{seller.id}")

    assert profile.keys().isdisjoint({"email", "postcode", "role"})


@pytest.mark.parametrize(
    ("seller_type", "expected_imprint"), [("commercial", "Ringstraße 1"), ("private", "")]
)
async def test_only_a_commercial_seller_shows_an_imprint(
    client, session, seller, seller_type, expected_imprint
):
    await update_row(session, seller, seller_type=seller_type, imprint="Ringstraße 1")

    assert (await fetch_json(client, f"/users/{seller.id}"))["imprint"] == expected_imprint


@pytest.mark.parametrize("path_suffix", ["", "/ratings"])
async def test_block_hides_the_seller(client, session, user, seller, path_suffix):
    await create_block(session, blocker=seller, blocked=user)

    assert (await client.get(f"/users/{seller.id}{path_suffix}")).status_code == 404


async def test_ratings_are_paged_newest_first(client, session, user, seller):
    ratings = [await create_rating(session, seller=seller, buyer=user) for _ in range(3)]

    ids = await fetch_all_ids(client, f"/users/{seller.id}/ratings", limit=2)

    assert ids == get_ids(*reversed(ratings))


async def test_removed_rating_is_not_listed(client, session, user, seller):
    await create_rating(session, seller=seller, buyer=user, removed_at=get_current_time())

    assert await fetch_all_ids(client, f"/users/{seller.id}/ratings") == []
