from uuid import uuid4

import pytest

from sonnenplatz.clock import get_current_time
from tests.factories.accounts import create_user
from tests.factories.blocks import create_block
from tests.factories.listings import create_listing
from tests.listings.helpers import fetch_detail
from tests.support.responses import fetch_all_ids, fetch_json, get_ids
from tests.support.rows import update_row


async def assert_hidden(client, listing):
    assert await fetch_all_ids(client) == []
    assert await fetch_all_ids(client, sort="distance") == []
    assert (await fetch_json(client, "/listings/count"))["count"] == 0
    assert (await client.get(f"/listings/{listing.id}")).status_code == 404


@pytest.mark.parametrize("status", ["draft", "paused", "sold", "removed"])
async def test_inactive_listing_is_hidden_from_other_users(client, session, other_user, status):
    await assert_hidden(client, await create_listing(session, seller=other_user, status=status))


async def test_deleted_listing_is_hidden(client, session, other_user):
    listing = await create_listing(session, seller=other_user, deleted_at=get_current_time())

    await assert_hidden(client, listing)


async def test_blocked_sellers_listing_is_hidden(client, session, user, other_user):
    await create_block(session, blocker=user, blocked=other_user)

    await assert_hidden(client, await create_listing(session, seller=other_user))


async def test_listing_is_hidden_from_a_user_whom_its_seller_blocked(
    client, session, user, other_user
):
    await create_block(session, blocker=other_user, blocked=user)

    await assert_hidden(client, await create_listing(session, seller=other_user))


async def test_block_between_other_users_hides_nothing(client, session, other_user):
    third_user = await create_user(session)
    await create_block(session, blocker=third_user, blocked=other_user)
    listing = await create_listing(session, seller=other_user)

    assert await fetch_all_ids(client) == get_ids(listing)


@pytest.mark.parametrize("column", ["suspended_at", "deleted_at"])
async def test_listing_of_an_inactive_account_is_hidden(client, session, other_user, column):
    await update_row(session, other_user, **{column: get_current_time()})

    await assert_hidden(client, await create_listing(session, seller=other_user))


async def test_buyer_can_open_the_sold_listing(client, session, user, other_user):
    listing = await create_listing(session, seller=other_user, status="sold", buyer_id=user.id)

    assert (await fetch_detail(client, listing))["status"] == "sold"


async def test_certificate_number_is_private(client, session, other_user):
    listing = await create_listing(session, seller=other_user, certificate_number="DE-K-4711")

    assert "DE-K-4711" not in str(await fetch_detail(client, listing))
    assert await fetch_all_ids(client, query="4711") == []


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("PATCH", ""),
        ("DELETE", ""),
        ("POST", "/publish"),
        ("POST", "/pause"),
        ("POST", "/resume"),
        ("POST", "/reserve"),
        ("POST", "/unreserve"),
        ("POST", "/boost"),
        ("POST", "/copy"),
    ],
)
async def test_another_users_listing_cannot_be_changed(client, session, other_user, method, suffix):
    listing = await create_listing(session, seller=other_user)

    response = await client.request(
        method, f"/listings/{listing.id}{suffix}", json={"clientId": str(uuid4())}
    )

    assert response.status_code == 404


async def test_feed_needs_a_sign_in(client):
    del client.headers["Authorization"]

    assert (await client.get("/listings")).status_code == 401
