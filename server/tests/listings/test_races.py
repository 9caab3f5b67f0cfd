import asyncio
from collections import Counter
from uuid import uuid4

import pytest

from sonnenplatz.accounts.tiers import Tier
from tests.factories.animals import create_animal
from tests.factories.listings import create_listing, create_listings
from tests.listings.helpers import fetch_summary, post_action, post_draft
from tests.support.rows import update_row

pytestmark = pytest.mark.real_commits


async def post_in_parallel(client, listings, action):
    responses = await asyncio.gather(
        *(post_action(client, listing, action) for listing in listings)
    )
    return Counter(response.status_code for response in responses)


async def test_ten_parallel_publishes_with_one_slot_left_publish_one(client, session, user):
    await create_listings(session, seller=user, count=19)
    drafts = [await create_listing(session, seller=user, status="draft") for _ in range(10)]
    await session.commit()

    assert await post_in_parallel(client, drafts, "publish") == {200: 1, 409: 9}
    assert (await fetch_summary(client))["counts"]["active"] == 20


async def test_parallel_resumes_stay_within_the_limit(client, session, user):
    await create_listings(session, seller=user, count=19)
    paused_listings = await create_listings(session, seller=user, count=5, status="paused")
    await session.commit()

    assert await post_in_parallel(client, paused_listings, "resume") == {200: 1, 409: 4}


async def test_parallel_boosts_stay_within_the_allowance(client, session, user):
    await update_row(session, user, tier=Tier.PLUS)
    listings = await create_listings(session, seller=user, count=10)
    await session.commit()

    assert await post_in_parallel(client, listings, "boost") == {200: 3, 409: 7}


async def test_parallel_boosts_of_one_listing_cost_one_boost(client, session, user):
    await update_row(session, user, tier=Tier.PLUS)
    listing = await create_listing(session, seller=user)
    await session.commit()

    await post_in_parallel(client, [listing] * 5, "boost")

    assert (await fetch_summary(client))["boostsLeft"] == 2


async def test_parallel_creates_with_one_client_id_store_one_draft(client, session):
    await session.commit()
    client_id = str(uuid4())

    responses = await asyncio.gather(*(post_draft(client, clientId=client_id) for _ in range(5)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_one_of_five_parallel_drafts_links_the_animal(client, session, user):
    animal = await create_animal(session, owner=user)
    await session.commit()

    responses = await asyncio.gather(
        *(post_draft(client, animalId=str(animal.id)) for _ in range(5))
    )

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 4}
