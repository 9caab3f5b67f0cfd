import pytest

from sonnenplatz.accounts.tiers import Tier
from sonnenplatz.listings.lifecycle import apply_listing_limit
from tests.factories.listings import create_listing, create_listings
from tests.factories.species import get_species_by_name
from tests.listings.helpers import fetch_detail, patch_listing, post_action
from tests.support.responses import fetch_all_ids, fetch_json, get_error, get_ids
from tests.support.rows import update_row


async def set_vacation(client, *, enabled):
    response = await client.put("/account/vacation", json={"enabled": enabled})
    return response.raise_for_status().json()


async def test_vacation_hides_the_active_listings(client, session, user):
    await create_listings(session, seller=user, count=3)

    account = await set_vacation(client, enabled=True)

    assert account["vacation"] is True
    assert await fetch_all_ids(client) == []


async def test_ending_a_vacation_restores_exactly_the_listings_it_paused(client, session, user):
    active_listings = await create_listings(session, seller=user, count=3)
    paused = await create_listing(session, seller=user, status="paused")

    await set_vacation(client, enabled=True)
    await set_vacation(client, enabled=False)

    assert await fetch_all_ids(client) == get_ids(*active_listings)
    assert await fetch_all_ids(client, "/account/listings", status="paused") == get_ids(paused)


@pytest.mark.parametrize(
    ("status", "action"), [("draft", "publish"), ("paused", "resume"), ("active", "boost")]
)
async def test_action_is_refused_during_a_vacation(client, session, user, status, action):
    listing = await create_listing(session, seller=user, status=status)
    await set_vacation(client, enabled=True)

    assert get_error(await post_action(client, listing, action)) == (409, "vacation_active")


async def test_downgrade_during_a_vacation_restores_the_newest_20(client, session, user):
    await update_row(session, user, tier=Tier.PLUS)
    listings = await create_listings(session, seller=user, count=45)
    await set_vacation(client, enabled=True)
    await update_row(session, user, tier=Tier.FREE)
    await apply_listing_limit(session, user=user)

    await set_vacation(client, enabled=False)

    paused_page = await fetch_json(client, "/account/listings", status="paused")
    assert await fetch_all_ids(client) == get_ids(*listings[:20])
    assert [item["ownerDetails"]["pauseReason"] for item in paused_page["items"]] == ["quota"] * 25


async def test_listing_that_fails_a_species_check_stays_paused(client, session, user):
    listing = await create_listing(session, seller=user)
    prohibited_species = await get_species_by_name(session, "Trachemys scripta")
    await set_vacation(client, enabled=True)
    await patch_listing(client, listing, speciesId=str(prohibited_species.id))

    await set_vacation(client, enabled=False)

    assert (await fetch_detail(client, listing))["ownerDetails"]["pauseReason"] == "manual"
