from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from sonnenplatz.accounts.tiers import Tier
from sonnenplatz.clock import BERLIN, get_current_time
from sonnenplatz.listings.boosts import count_boosts_left, get_boost_reset_date
from sonnenplatz.listings.models import Boost
from tests.factories.accounts import create_user
from tests.factories.listings import create_listing, create_listings
from tests.listings.helpers import fetch_summary, post_action
from tests.support.responses import fetch_all_ids, get_error, get_ids
from tests.support.rows import update_row


@pytest.fixture
async def user(session):
    return await create_user(session, tier=Tier.PLUS)


async def create_boosts(session, *, seller, count, **overrides):
    session.add_all(Boost(seller_id=seller.id, **overrides) for _ in range(count))
    await session.flush()


async def test_boost_features_a_listing_for_72_hours(client, session, user):
    listing = await create_listing(session, seller=user)
    now = get_current_time().replace(microsecond=0)

    with time_machine.travel(now, tick=False):
        response = await post_action(client, listing, "boost")

    assert datetime.fromisoformat(response.json()["featuredUntil"]) == now + timedelta(hours=72)


async def test_boost_moves_a_listing_to_the_top(client, session, user):
    newer, older = await create_listings(session, seller=user, count=2)

    await post_action(client, older, "boost")

    assert await fetch_all_ids(client) == get_ids(older, newer)


async def test_plus_user_cannot_boost_a_fourth_time_in_a_month(client, session, user):
    listings = await create_listings(session, seller=user, count=4)

    responses = [await post_action(client, listing, "boost") for listing in listings]

    assert [response.status_code for response in responses] == [200, 200, 200, 409]
    assert (await fetch_summary(client))["boostsLeft"] == 0


@pytest.mark.parametrize(
    ("now", "expected_count", "expected_reset_date"),
    [
        (datetime(2026, 12, 31, 22, 59, tzinfo=UTC), 0, "2027-01-01"),
        (datetime(2026, 12, 31, 23, 0, tzinfo=UTC), 3, "2027-02-01"),
        (datetime(2027, 6, 30, 22, 0, tzinfo=UTC), 3, "2027-08-01"),
    ],
)
async def test_allowance_resets_on_the_first_in_berlin_without_carry_over(
    session, user, now, expected_count, expected_reset_date
):
    await create_boosts(
        session, seller=user, count=3, created_at=datetime(2026, 12, 1, tzinfo=BERLIN)
    )

    with time_machine.travel(now, tick=False):
        assert await count_boosts_left(session, seller=user) == expected_count
        assert get_boost_reset_date().isoformat() == expected_reset_date


@pytest.mark.parametrize(("new_tier", "expected_count"), [(Tier.PRO, 2), (Tier.FREE, 0)])
async def test_used_boosts_count_after_a_tier_change(
    client, session, user, new_tier, expected_count
):
    await create_boosts(session, seller=user, count=3)

    await update_row(session, user, tier=new_tier)

    assert (await fetch_summary(client))["boostsLeft"] == expected_count


async def test_free_user_has_no_boost(client, session, user):
    await update_row(session, user, tier=Tier.FREE)
    listing = await create_listing(session, seller=user)

    assert get_error(await post_action(client, listing, "boost")) == (409, "boost_limit_reached")


async def test_boosting_a_featured_listing_is_refused_at_no_cost(client, session, user):
    listing = await create_listing(session, seller=user)
    await post_action(client, listing, "boost")

    response = await post_action(client, listing, "boost")

    assert get_error(response) == (409, "listing_already_featured")
    assert (await fetch_summary(client))["boostsLeft"] == 2


@pytest.mark.parametrize("status", ["draft", "paused", "sold", "removed"])
async def test_boosting_an_inactive_listing_is_refused_at_no_cost(client, session, user, status):
    listing = await create_listing(session, seller=user, status=status)

    response = await post_action(client, listing, "boost")

    assert get_error(response) == (409, "listing_status_conflict")
    assert (await fetch_summary(client))["boostsLeft"] == 3


async def test_deleting_a_listing_does_not_return_its_boost(client, session, user):
    listing = await create_listing(session, seller=user)
    await post_action(client, listing, "boost")

    await client.delete(f"/listings/{listing.id}")

    assert (await fetch_summary(client))["boostsLeft"] == 2
