from uuid import UUID, uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from sonnenplatz.clock import get_current_time
from tests.factories.listings import create_listing
from tests.listings.helpers import fetch_detail, patch_listing, post_draft
from tests.support.responses import fetch_all_ids, get_error, get_ids


async def test_draft_may_be_incomplete(client):
    response = await post_draft(client, kind="animal")

    assert response.status_code == 201
    assert response.json()["status"] == "draft"


async def test_draft_defaults_to_the_sellers_postcode(client):
    draft = (await post_draft(client)).json()

    assert (draft["postcode"], draft["city"]) == ("50667", "Köln")


async def test_repeated_create_returns_the_stored_draft(client):
    client_id = str(uuid4())
    first_response = await post_draft(client, clientId=client_id, title="Erster Titel")

    second_response = await post_draft(client, clientId=client_id, title="Zweiter Titel")

    assert second_response.json() == first_response.json()


async def test_repeated_create_does_not_restore_a_deleted_listing(client, session, user):
    listing = await create_listing(session, seller=user, deleted_at=get_current_time())

    response = await post_draft(client, clientId=str(listing.client_id))

    assert response.status_code == 404


async def test_postcode_keeps_its_zero_and_loses_surrounding_spaces(client):
    draft = (await post_draft(client, postcode=" 01067 ")).json()

    assert (draft["postcode"], draft["city"]) == ("01067", "Dresden")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("postcode", "1067", "invalid_value"),
        ("postcode", "00000", "postcode_unknown"),
        pytest.param("title", "x" * 101, "too_long", id="long-title"),
        pytest.param("description", "x" * 5001, "too_long", id="long-description"),
        ("title", None, "invalid_value"),
        ("morph", "a\x00b", "invalid_value"),
        ("priceCents", -1, "out_of_range"),
        ("priceCents", 100_000_001, "out_of_range"),
        ("speciesId", str(UUID(int=1)), "invalid_value"),
        ("birthDate", "2999-01-01", "out_of_range"),
        ("birthDate", "0026-01-01", "out_of_range"),
    ],
)
async def test_invalid_input_names_its_field(client, field, value, expected_code):
    response = await post_draft(client, **{field: value})

    assert response.status_code == 422
    assert response.json()["fields"] == {field: expected_code}


@pytest.mark.parametrize(
    ("precision", "expected"),
    [
        (None, ("2024-07-15", "day")),
        ("month", ("2024-07-01", "month")),
        ("year", ("2024-01-01", "year")),
    ],
)
async def test_birth_date_keeps_its_precision(client, precision, expected):
    response = await post_draft(client, birthDate="2024-07-15", birthDatePrecision=precision)

    assert (response.json()["birthDate"], response.json()["birthDatePrecision"]) == expected


async def test_update_changes_only_the_given_fields(client, session, user):
    listing = await create_listing(session, seller=user, morph="Pastel")
    original = await fetch_detail(client, listing)

    await patch_listing(client, listing, priceCents=1999)

    assert await fetch_detail(client, listing) == original | {"priceCents": 1999}


async def test_saving_an_unchanged_listing_changes_nothing(client, session, user):
    listing = await create_listing(session, seller=user, title="<b>100 %</b> het. & 'Clown'")
    original = await fetch_detail(client, listing)

    response = await patch_listing(client, listing, **original)

    assert response.json() == original


async def test_change_to_accessory_drops_the_animal_fields(client, session, user):
    listing = await create_listing(session, seller=user, morph="Pastel")

    await patch_listing(client, listing, kind="accessory", accessoryCategory="food")

    detail = await fetch_detail(client, listing)
    assert (detail["species"], detail["morph"], detail["sex"]) == (None, None, None)


async def test_search_finds_an_edited_title(client, session, user):
    listing = await create_listing(session, seller=user)

    await patch_listing(client, listing, title="Banana")

    assert await fetch_all_ids(client, query="banana") == get_ids(listing)


@pytest.mark.parametrize("status", ["active", "paused"])
async def test_published_listing_cannot_lose_a_required_field(client, session, user, status):
    listing = await create_listing(session, seller=user, status=status)

    response = await patch_listing(client, listing, priceCents=None)

    assert response.json()["fields"] == {"priceCents": "required"}


@pytest.mark.parametrize("status", ["sold", "removed"])
async def test_closed_listing_cannot_be_edited(client, session, user, status):
    listing = await create_listing(session, seller=user, status=status)

    response = await patch_listing(client, listing, title="Neu")

    assert get_error(response) == (409, "listing_status_conflict")


async def test_deleted_listing_is_hidden_from_its_seller(client, session, user):
    listing = await create_listing(session, seller=user)

    await client.delete(f"/listings/{listing.id}")

    assert (await client.get(f"/listings/{listing.id}")).status_code == 404


async def test_deletion_keeps_the_sale(client, session, user, other_user):
    listing = await create_listing(session, seller=user, status="sold", buyer_id=other_user.id)

    await client.delete(f"/listings/{listing.id}")

    await session.refresh(listing)
    assert listing.deleted_at is not None
    assert (listing.status, listing.buyer_id) == ("sold", other_user.id)


@pytest.mark.parametrize(
    ("overrides", "constraint"),
    [
        ({"price_cents": -1}, "price_range"),
        ({"sex": None}, "complete_when_published"),
        ({"accessory_category": "food"}, "fields_match_kind"),
        ({"published_at": None}, "published_unless_draft"),
        ({"pause_reason": "manual"}, "paused_has_reason"),
        ({"status": "sold", "sold_at": None}, "sold_has_time"),
        ({"birth_date_precision": "day"}, "birth_date_has_precision"),
    ],
)
async def test_database_refuses_an_inconsistent_listing(session, user, overrides, constraint):
    with pytest.raises(IntegrityError, match=constraint):
        await create_listing(session, seller=user, **overrides)
