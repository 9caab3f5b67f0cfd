import pytest

from sonnenplatz.accounts.tiers import Tier
from sonnenplatz.listings.lifecycle import apply_listing_limit
from tests.factories.listings import create_listing, create_listings
from tests.listings.helpers import fetch_detail, post_action
from tests.support.responses import get_error
from tests.support.rows import update_row


async def test_free_account_cannot_publish_a_21st_listing(client, session, user):
    await create_listings(session, seller=user, count=20)
    draft = await create_listing(session, seller=user, status="draft")

    response = await post_action(client, draft, "publish")

    assert get_error(response) == (409, "listing_limit_reached")
    assert (await fetch_detail(client, draft))["status"] == "draft"


@pytest.mark.parametrize(
    ("tier", "listing_count", "expected_status_code"),
    [(Tier.FREE, 19, 200), (Tier.PLUS, 49, 200), (Tier.PLUS, 50, 409), (Tier.PRO, 50, 200)],
)
async def test_limit_follows_the_tier(
    client, session, user, tier, listing_count, expected_status_code
):
    await update_row(session, user, tier=tier)
    await create_listings(session, seller=user, count=listing_count)
    draft = await create_listing(session, seller=user, status="draft")

    assert (await post_action(client, draft, "publish")).status_code == expected_status_code


async def test_paused_listings_count_against_publishing(client, session, user):
    await create_listings(session, seller=user, count=20, status="paused")
    draft = await create_listing(session, seller=user, status="draft")

    assert get_error(await post_action(client, draft, "publish")) == (409, "listing_limit_reached")


async def test_paused_listings_do_not_count_against_resuming(client, session, user):
    await create_listings(session, seller=user, count=19)
    paused, *_ = await create_listings(session, seller=user, count=3, status="paused")

    assert (await post_action(client, paused, "resume")).json()["status"] == "active"


async def test_resuming_is_refused_at_the_active_limit(client, session, user):
    await create_listings(session, seller=user, count=20)
    paused = await create_listing(session, seller=user, status="paused")

    assert get_error(await post_action(client, paused, "resume")) == (409, "listing_limit_reached")


async def test_downgrade_keeps_the_newest_listings_active(session, user):
    listings = await create_listings(session, seller=user, count=23)

    await apply_listing_limit(session, user=user)

    states = [(listing.status, listing.pause_reason) for listing in listings]
    assert states == [("active", None)] * 20 + [("paused", "quota")] * 3


async def test_unlimited_tier_pauses_nothing(session, user):
    await update_row(session, user, tier=Tier.PRO)
    listings = await create_listings(session, seller=user, count=21)

    await apply_listing_limit(session, user=user)

    assert {listing.status for listing in listings} == {"active"}
