from uuid import uuid4

import pytest

from tests.factories.accounts import create_auth_headers, create_user
from tests.factories.listings import create_listing


@pytest.fixture
async def seller(session):
    return await create_user(session)


@pytest.fixture
async def seller_headers(session, seller):
    return await create_auth_headers(session, seller)


async def list_blocked_ids(client, headers):
    response = await client.get("/blocks", headers=headers)
    return [item["user"]["id"] for item in response.json()["items"]]


async def test_repeated_block_is_listed_once(client, auth_headers, seller):
    await client.put(f"/blocks/{seller.id}", headers=auth_headers)
    await client.put(f"/blocks/{seller.id}", headers=auth_headers)

    assert await list_blocked_ids(client, auth_headers) == [str(seller.id)]


async def test_block_is_not_listed_for_the_blocked_user(
    client, auth_headers, seller, seller_headers
):
    await client.put(f"/blocks/{seller.id}", headers=auth_headers)

    assert await list_blocked_ids(client, seller_headers) == []


async def test_block_hides_listings_both_ways(
    session, client, user, auth_headers, seller, seller_headers
):
    users_listing = await create_listing(session, seller=user)
    sellers_listing = await create_listing(session, seller=seller)

    await client.put(f"/blocks/{seller.id}", headers=auth_headers)

    users_feed = (await client.get("/listings", headers=auth_headers)).json()["items"]
    sellers_feed = (await client.get("/listings", headers=seller_headers)).json()["items"]
    assert [item["id"] for item in users_feed] == [str(users_listing.id)]
    assert [item["id"] for item in sellers_feed] == [str(sellers_listing.id)]


async def test_blocker_can_unblock(client, auth_headers, seller):
    await client.put(f"/blocks/{seller.id}", headers=auth_headers)

    await client.delete(f"/blocks/{seller.id}", headers=auth_headers)

    assert await list_blocked_ids(client, auth_headers) == []


async def test_blocked_user_cannot_unblock(client, user, auth_headers, seller, seller_headers):
    await client.put(f"/blocks/{seller.id}", headers=auth_headers)

    await client.delete(f"/blocks/{user.id}", headers=seller_headers)

    assert await list_blocked_ids(client, auth_headers) == [str(seller.id)]


async def test_block_is_emitted_to_the_blocked_user(client, auth_headers, emitted_events, seller):
    await client.put(f"/blocks/{seller.id}", headers=auth_headers)

    assert [(event.name, event.user_id) for event in emitted_events] == [
        ("block:changed", seller.id)
    ]


async def test_blocking_oneself_is_refused(client, user, auth_headers):
    response = await client.put(f"/blocks/{user.id}", headers=auth_headers)

    assert response.status_code == 422


async def test_blocking_an_unknown_user_is_not_found(client, auth_headers):
    response = await client.put(f"/blocks/{uuid4()}", headers=auth_headers)

    assert response.status_code == 404
