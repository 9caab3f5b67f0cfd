from uuid import uuid4

import pytest

from sonnenplatz.clock import get_current_time
from sonnenplatz.listings.models import BOOST_DURATION
from sonnenplatz.listings.schemas import ListingCard
from sonnenplatz.pagination import Page
from tests.factories.listings import create_accessory_listing, create_listing, create_listings
from tests.listings.helpers import fetch_detail, fetch_summary
from tests.support.responses import fetch_all_ids, fetch_json, get_ids
from tests.support.rows import update_row


async def test_detail_shows_species_seller_and_city(client, session, other_user):
    detail = await fetch_detail(client, await create_listing(session, seller=other_user))

    assert detail["species"]["germanName"] == "Königspython"
    assert detail["seller"]["displayName"] == "Rheinland Regius"
    assert (detail["city"], detail["isOwn"]) == ("Bonn", False)


@pytest.mark.parametrize(("params", "expected_km"), [({}, 24), ({"postcode": "53111"}, 0)])
async def test_distance_starts_at_the_given_or_the_viewers_postcode(
    client, session, other_user, params, expected_km
):
    listing = await create_listing(session, seller=other_user)

    detail = await fetch_detail(client, listing, **params)

    assert detail["distanceKm"] == pytest.approx(expected_km, abs=1)


async def test_feed_card_agrees_with_the_detail(client, session, other_user):
    await update_row(session, other_user, verified=True)
    listing = await create_listing(
        session,
        seller=other_user,
        photo_ids=[uuid4(), uuid4()],
        featured_until=get_current_time() + BOOST_DURATION,
    )
    detail = await fetch_detail(client, listing)

    [card] = (await fetch_json(client, "/listings"))["items"]

    expected = detail | {"coverPhotoId": detail["photoIds"][0], "isSellerVerified": True}
    assert card == {field: expected[field] for field in card}


async def test_card_is_own_only_for_its_seller(client, session, user, other_user):
    await create_listing(session, seller=user, title="Pastel")
    await create_listing(session, seller=other_user, title="Banana")

    cards = (await fetch_json(client, "/listings"))["items"]

    assert {card["title"]: card["isOwn"] for card in cards} == {"Pastel": True, "Banana": False}


@pytest.mark.parametrize("create", [create_listing, create_accessory_listing])
async def test_feed_page_has_the_format_of_its_schema(client, session, user, create):
    for _ in range(2):
        await create(session, seller=user, title='„Işık“ <b> "60\\40" 🦎')

    page = await fetch_json(client, "/listings", limit=1)

    assert page == Page[ListingCard].model_validate(page).model_dump(mode="json")


async def test_seller_reads_the_certificate_number(client, session, user):
    listing = await create_listing(session, seller=user, certificate_number="DE-K-4711")

    assert (await fetch_detail(client, listing))["ownerDetails"]["certificateNumber"] == "DE-K-4711"


@pytest.mark.parametrize(
    ("status", "expected_actions"),
    [
        ("draft", ["edit", "publish", "copy", "delete"]),
        ("active", ["edit", "pause", "reserve", "boost", "sell", "copy", "delete"]),
        ("paused", ["edit", "resume", "reserve", "sell", "copy", "delete"]),
        ("sold", ["copy", "delete"]),
        ("removed", ["delete"]),
    ],
)
async def test_actions_follow_the_status(client, session, user, status, expected_actions):
    listing = await create_listing(session, seller=user, status=status)

    assert (await fetch_detail(client, listing))["ownerDetails"]["actions"] == expected_actions


async def test_actions_omit_what_is_already_done(client, session, user):
    listing = await create_listing(
        session, seller=user, is_reserved=True, featured_until=get_current_time() + BOOST_DURATION
    )

    actions = (await fetch_detail(client, listing))["ownerDetails"]["actions"]

    assert actions == ["edit", "pause", "unreserve", "sell", "copy", "delete"]


async def test_own_listings_are_paged_newest_first(client, session, user, other_user):
    await create_listing(session, seller=other_user)
    listings = [
        await create_listing(session, seller=user, status=status)
        for status in ["draft", "active", "sold"]
    ]

    assert await fetch_all_ids(client, "/account/listings", limit=2) == get_ids(*listings[::-1])


async def test_summary_counts_undeleted_listings_by_status(client, session, user):
    for status in ["draft", "active", "active", "paused", "sold"]:
        await create_listing(session, seller=user, status=status)
    await create_listing(session, seller=user, deleted_at=get_current_time())

    summary = await fetch_summary(client)

    assert summary["counts"] == {"draft": 1, "active": 2, "paused": 1, "sold": 1, "removed": 0}
    assert (summary["quotaUsed"], summary["quotaLimit"]) == (3, 20)


@pytest.mark.parametrize(
    "path", ["/listings", "/listings?sort=distance&postcode=53111&radiusKm=50", "/account/listings"]
)
async def test_page_takes_one_statement_after_authentication(
    client, session, user, executed_statements, path
):
    await create_listings(session, seller=user, count=5)
    executed_statements.clear()

    response = await client.get(path)

    assert len(response.json()["items"]) == 5
    assert len(executed_statements) == 2
