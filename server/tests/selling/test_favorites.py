import pytest

from sonnenplatz.clock import get_current_time
from sonnenplatz.favorites import service
from tests.factories.blocks import create_block
from tests.factories.listings import create_listing
from tests.support.responses import fetch_all_ids, fetch_json, get_error, get_ids
from tests.support.rows import update_row


@pytest.fixture
async def favorite(client, session, seller):
    listing = await create_listing(session, seller=seller)
    await client.put(f"/favorites/{listing.id}")
    return listing


async def test_adding_twice_stores_one_favorite(client, favorite):
    await client.put(f"/favorites/{favorite.id}")

    assert await fetch_json(client, "/favorites/listing-ids") == get_ids(favorite)


async def test_deleted_listing_can_be_removed_from_the_favorites(client, session, favorite):
    await update_row(session, favorite, deleted_at=get_current_time())

    await client.delete(f"/favorites/{favorite.id}")

    assert await fetch_all_ids(client, "/favorites") == []


@pytest.mark.parametrize(
    ("changes", "expected_availability"),
    [
        ({}, "available"),
        ({"status": "paused", "pause_reason": "vacation"}, "paused"),
        ({"status": "sold", "sold_at": get_current_time()}, "sold"),
        ({"deleted_at": get_current_time()}, "deleted"),
        ({"status": "removed"}, "deleted"),
    ],
)
async def test_favorite_tells_its_availability(
    client, session, favorite, changes, expected_availability
):
    await update_row(session, favorite, **changes)

    [item] = (await fetch_json(client, "/favorites"))["items"]

    assert item["availability"] == expected_availability


async def test_listing_removed_by_a_moderator_shows_no_title(client, session, favorite):
    await update_row(session, favorite, status="removed")

    [item] = (await fetch_json(client, "/favorites"))["items"]

    assert item["title"] == ""


@pytest.mark.usefixtures("favorite")
async def test_block_hides_the_sellers_listings(client, session, user, seller):
    await create_block(session, blocker=user, blocked=seller)

    assert await fetch_all_ids(client, "/favorites") == []


async def test_another_users_draft_cannot_be_added(client, session, seller):
    draft = await create_listing(session, seller=seller, status="draft")

    assert (await client.put(f"/favorites/{draft.id}")).status_code == 404


@pytest.mark.usefixtures("favorite")
async def test_favorite_past_the_limit_is_refused(client, session, seller, monkeypatch):
    monkeypatch.setattr(service, "MAX_FAVORITE_COUNT", 1)
    listing = await create_listing(session, seller=seller)

    response = await client.put(f"/favorites/{listing.id}")

    assert get_error(response) == (409, "favorite_limit_reached")


async def test_own_draft_cannot_be_added(client, session, user):
    draft = await create_listing(session, seller=user, status="draft")

    response = await client.put(f"/favorites/{draft.id}")

    assert get_error(response) == (409, "listing_status_conflict")
