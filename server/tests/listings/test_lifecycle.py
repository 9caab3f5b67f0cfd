import pytest

from sonnenplatz.errors import InvalidValueError
from sonnenplatz.listings.errors import ListingStatusConflictError
from sonnenplatz.listings.lifecycle import mark_listing_sold
from tests.factories.listings import create_accessory_listing, create_listing, create_listings
from tests.factories.species import get_species_by_name
from tests.listings.helpers import fetch_detail, patch_listing, post_action, post_draft
from tests.support.responses import fetch_all_ids, fetch_json, get_error, get_ids
from tests.support.rows import update_row


async def test_published_draft_appears_in_the_feed(client, session):
    species = await get_species_by_name(session, "Python regius")
    response = await post_draft(
        client, title="Jungtier", speciesId=str(species.id), sex="unknown", priceCents=0
    )
    listing_id = response.json()["id"]

    await client.post(f"/listings/{listing_id}/publish")

    assert await fetch_all_ids(client) == [listing_id]


@pytest.mark.parametrize(
    ("kind", "expected_fields"),
    [
        ("animal", ["title", "speciesId", "sex", "priceCents"]),
        ("accessory", ["title", "accessoryCategory", "priceCents"]),
    ],
)
async def test_publishing_names_the_missing_fields(client, kind, expected_fields):
    draft = (await post_draft(client, kind=kind, title="  ")).json()

    response = await client.post(f"/listings/{draft['id']}/publish")

    assert get_error(response) == (422, "listing_incomplete")
    assert response.json()["fields"] == dict.fromkeys(expected_fields, "required")


async def test_animal_needs_the_adult_confirmation(client, session, user):
    await update_row(session, user, adult_confirmed_at=None)
    draft = await create_listing(session, seller=user, status="draft")

    response = await post_action(client, draft, "publish")

    assert get_error(response) == (409, "adult_confirmation_required")


async def test_accessory_needs_no_adult_confirmation(client, session, user):
    await update_row(session, user, adult_confirmed_at=None)
    draft = await create_accessory_listing(session, seller=user, status="draft")

    response = await post_action(client, draft, "publish")

    assert response.json()["status"] == "active"


async def test_editing_an_accessory_into_an_animal_needs_the_confirmation(client, session, user):
    await update_row(session, user, adult_confirmed_at=None)
    listing = await create_accessory_listing(session, seller=user)
    species = await get_species_by_name(session, "Python regius")

    response = await patch_listing(
        client, listing, kind="animal", speciesId=str(species.id), sex="male"
    )

    assert get_error(response) == (409, "adult_confirmation_required")


@pytest.mark.parametrize(
    ("status", "action", "expected_status"),
    [("draft", "publish", "active"), ("active", "pause", "paused"), ("paused", "resume", "active")],
)
async def test_repeated_action_changes_the_status_once(
    client, session, user, status, action, expected_status
):
    listing = await create_listing(session, seller=user, status=status)

    first_response = await post_action(client, listing, action)
    second_response = await post_action(client, listing, action)

    assert first_response.json()["status"] == expected_status
    assert second_response.json() == first_response.json()


@pytest.mark.parametrize(
    ("status", "action"),
    [
        ("draft", "pause"),
        ("draft", "resume"),
        ("draft", "reserve"),
        ("paused", "publish"),
        ("sold", "resume"),
        ("sold", "pause"),
        ("removed", "publish"),
        ("removed", "resume"),
    ],
)
async def test_action_is_refused_in_the_wrong_status(client, session, user, status, action):
    listing = await create_listing(session, seller=user, status=status)

    response = await post_action(client, listing, action)

    assert get_error(response) == (409, "listing_status_conflict")


async def test_editing_and_resuming_do_not_move_a_listing_up(client, session, user):
    newer, older = await create_listings(session, seller=user, count=2)

    await patch_listing(client, older, title="Neuer Titel")
    await post_action(client, older, "pause")
    await post_action(client, older, "resume")

    assert await fetch_all_ids(client) == get_ids(newer, older)


async def test_reserved_listing_stays_in_the_feed(client, session, user):
    listing = await create_listing(session, seller=user)

    await post_action(client, listing, "reserve")

    [card] = (await fetch_json(client, "/listings"))["items"]
    assert card["isReserved"] is True


async def test_reservation_can_be_withdrawn(client, session, user):
    listing = await create_listing(session, seller=user, is_reserved=True)

    await post_action(client, listing, "unreserve")

    assert (await fetch_detail(client, listing))["isReserved"] is False


@pytest.mark.parametrize("status", ["active", "paused"])
async def test_open_listing_can_be_sold(session, user, other_user, status):
    listing = await create_listing(session, seller=user, status=status, is_reserved=True)

    mark_listing_sold(listing, buyer_id=other_user.id)
    await session.flush()

    assert (listing.status, listing.buyer_id, listing.is_reserved) == ("sold", other_user.id, False)


async def test_sale_outside_the_app_has_no_buyer(session, user):
    listing = await create_listing(session, seller=user)

    mark_listing_sold(listing, buyer_id=None)
    await session.flush()

    assert (listing.status, listing.buyer_id) == ("sold", None)


async def test_seller_cannot_be_the_buyer(session, user):
    listing = await create_listing(session, seller=user)

    with pytest.raises(InvalidValueError):
        mark_listing_sold(listing, buyer_id=user.id)


@pytest.mark.parametrize("status", ["draft", "sold", "removed"])
async def test_only_an_open_listing_can_get_a_buyer(session, user, other_user, status):
    listing = await create_listing(session, seller=user, status=status)

    with pytest.raises(ListingStatusConflictError):
        mark_listing_sold(listing, buyer_id=other_user.id)
