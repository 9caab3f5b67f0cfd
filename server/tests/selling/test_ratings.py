import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from sonnenplatz.clock import get_current_time
from sonnenplatz.ratings.service import anonymize_ratings, set_rating_removed
from tests.factories.accounts import create_user
from tests.factories.blocks import create_block
from tests.factories.listings import create_listing
from tests.factories.ratings import create_purchase, create_rating
from tests.support.responses import fetch_json, get_error
from tests.support.rows import list_notification_payloads, update_row


@pytest.fixture
async def purchase(session, seller, user):
    return await create_purchase(session, seller=seller, buyer=user)


async def post_rating(client, listing_id, **fields):
    body = {"clientId": str(uuid4()), "stars": 4} | fields
    return await client.post(f"/listings/{listing_id}/rating", json=body)


async def fetch_average_and_count(client, seller):
    profile = await fetch_json(client, f"/users/{seller.id}")
    return profile["ratingAvg"], profile["ratingCount"]


async def test_seller_without_ratings_has_no_average(client, seller):
    assert await fetch_average_and_count(client, seller) == (None, 0)


async def test_rating_enters_the_sellers_average(client, session, user, seller, purchase):
    await create_rating(session, seller=seller, buyer=user, stars=5)

    await post_rating(client, purchase.id, stars=4)

    assert await fetch_average_and_count(client, seller) == (4.5, 2)


async def test_rating_notifies_the_seller(client, session, seller, purchase):
    await post_rating(client, purchase.id, stars=3)

    [payload] = await list_notification_payloads(session, seller)
    assert (payload["type"], payload["stars"]) == ("rating_received", 3)


async def test_purchase_is_rated_once(client, purchase):
    await post_rating(client, purchase.id)

    assert get_error(await post_rating(client, purchase.id)) == (409, "purchase_already_rated")


async def test_replay_returns_the_stored_rating(client, purchase):
    client_id = str(uuid4())
    first_response = await post_rating(client, purchase.id, clientId=client_id)

    replay_response = await post_rating(client, purchase.id, clientId=client_id)

    assert replay_response.json()["id"] == first_response.json()["id"]


async def test_only_the_marked_buyer_can_rate(client, session, seller):
    listing = await create_purchase(session, seller=seller, buyer=await create_user(session))

    assert (await post_rating(client, listing.id)).status_code == 404


async def test_sale_elsewhere_cannot_be_rated(client, session, seller):
    listing = await create_listing(session, seller=seller, status="sold")

    assert (await post_rating(client, listing.id)).status_code == 404


@pytest.mark.parametrize(
    ("time_since_sale", "expected_result"),
    [
        (timedelta(days=60, minutes=-1), (201, None)),
        (timedelta(days=60, minutes=1), (409, "rating_period_expired")),
    ],
)
async def test_60_days_run_from_the_sale(
    client, session, purchase, time_since_sale, expected_result
):
    now = get_current_time()
    await update_row(
        session, purchase, sold_at=now - time_since_sale, published_at=now - timedelta(days=200)
    )

    assert get_error(await post_rating(client, purchase.id)) == expected_result


async def test_blocked_buyer_can_rate(client, session, user, seller, purchase):
    await create_block(session, blocker=seller, blocked=user)

    assert (await post_rating(client, purchase.id)).status_code == 201


async def test_seller_of_a_purchase_is_visible(client, purchase):
    assert (await fetch_json(client, f"/account/purchases/{purchase.id}"))["isSellerVisible"]


async def test_block_hides_the_seller_of_a_purchase(client, session, user, seller, purchase):
    await create_block(session, blocker=seller, blocked=user)

    assert not (await fetch_json(client, f"/account/purchases/{purchase.id}"))["isSellerVisible"]


async def test_deleted_listing_can_be_rated(client, session, purchase):
    await update_row(session, purchase, deleted_at=get_current_time())

    assert (await post_rating(client, purchase.id)).status_code == 201


async def test_deleted_seller_cannot_be_rated(client, session, seller, purchase):
    await update_row(session, seller, deleted_at=get_current_time())

    assert (await post_rating(client, purchase.id)).status_code == 404


@pytest.mark.parametrize("fields", [{"stars": 0}, {"stars": 6}, {"text": "a" * 1001}])
async def test_invalid_value_names_its_field(client, purchase, fields):
    response = await post_rating(client, purchase.id, **fields)

    assert response.json()["fields"].keys() == fields.keys()


async def test_removed_rating_leaves_the_counters(session, user, seller):
    rating = await create_rating(session, seller=seller, buyer=user)

    await set_rating_removed(session, rating=rating, is_removed=True)

    assert (seller.rating_count, seller.rating_sum) == (0, 0)


async def test_undone_removal_restores_the_counters(session, user, seller):
    rating = await create_rating(session, seller=seller, buyer=user, removed_at=get_current_time())

    await set_rating_removed(session, rating=rating, is_removed=False)

    assert (seller.rating_count, seller.rating_sum) == (1, 5)


async def test_removed_rating_cannot_be_repeated(client, session, user, seller):
    rating = await create_rating(session, seller=seller, buyer=user, removed_at=get_current_time())

    assert (await post_rating(client, rating.listing_id)).status_code == 409


async def test_anonymized_rating_keeps_only_its_stars(client, session, user, seller):
    await create_rating(session, seller=seller, buyer=user, stars=2)

    await anonymize_ratings(session, buyer_id=user.id)

    [rating] = (await fetch_json(client, f"/users/{seller.id}/ratings"))["items"]
    assert (rating["buyer"], rating["text"], rating["stars"]) == (None, "", 2)


async def test_purchases_tell_which_can_still_be_rated(client, session, user, seller):
    expired_time = get_current_time() - timedelta(days=61)
    await create_purchase(session, seller=seller, buyer=user, sold_at=expired_time)
    await create_rating(session, seller=seller, buyer=user)
    await create_purchase(session, seller=seller, buyer=user)

    page = await fetch_json(client, "/account/purchases")

    states = [(item["canRate"], item["rating"] is not None) for item in page["items"]]
    assert states == [(True, False), (False, True), (False, False)]


@pytest.mark.real_commits
async def test_parallel_ratings_of_one_purchase_store_one(client, session, purchase):
    await session.commit()

    responses = await asyncio.gather(*(post_rating(client, purchase.id) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.real_commits
async def test_parallel_ratings_of_one_seller_are_all_counted(client, session, user, seller):
    purchases = [await create_purchase(session, seller=seller, buyer=user) for _ in range(5)]
    await session.commit()

    await asyncio.gather(*(post_rating(client, purchase.id) for purchase in purchases))

    assert await fetch_average_and_count(client, seller) == (4, 5)
