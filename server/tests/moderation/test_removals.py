from uuid import uuid4

import pytest

from sonnenplatz.media.service import grant_media_access
from sonnenplatz.notifications.payloads import SavedSearchMatchPayload
from sonnenplatz.notifications.service import notify_user
from tests.factories.chat import create_conversation, create_message
from tests.factories.community import create_post, create_winning_entry
from tests.factories.listings import create_listing, create_listings
from tests.factories.media import create_stored_photo
from tests.factories.ratings import create_rating


@pytest.fixture
async def photo(session, resources, author):
    return await create_stored_photo(session, resources, owner=author, reference_count=1)


@pytest.fixture
async def message(session, user, author, listing, photo):
    photo.purpose = "message"
    conversation = await create_conversation(session, listing=listing, buyer=user)
    return await create_message(
        session, conversation=conversation, sender=author, image_id=photo.id
    )


@pytest.fixture
def get_photo_status(client, photo):
    async def get_photo_status(headers=None):
        return (await client.get(f"/media/{photo.id}/small", headers=headers)).status_code

    return get_photo_status


@pytest.fixture
def restore_listing(session, undo_entry):
    async def restore_listing(listing):
        await session.flush()
        await undo_entry()
        await session.refresh(listing)
        return listing.status, listing.pause_reason

    return restore_listing


async def test_removed_listing_is_hidden(client, auth_headers, report_and_decide, listing):
    await report_and_decide("listing", listing, "remove_listing")

    assert (await client.get(f"/listings/{listing.id}", headers=auth_headers)).status_code == 404


async def test_restored_listing_is_active(report_and_decide, restore_listing, listing):
    await report_and_decide("listing", listing, "remove_listing")

    assert await restore_listing(listing) == ("active", None)


async def test_restored_listing_respects_the_quota(
    session, report_and_decide, restore_listing, author, listing
):
    await report_and_decide("listing", listing, "remove_listing")
    await create_listings(session, seller=author, count=20)

    assert await restore_listing(listing) == ("paused", "quota")


async def test_restored_listing_respects_a_vacation(
    report_and_decide, restore_listing, author, listing
):
    await report_and_decide("listing", listing, "remove_listing")
    author.vacation = True

    assert await restore_listing(listing) == ("paused", "vacation")


async def test_restored_listing_respects_a_trade_prohibition(
    session, report_and_decide, restore_listing, author
):
    listing = await create_listing(session, seller=author, scientific_name="Trachemys scripta")
    await report_and_decide("listing", listing, "remove_listing")

    assert await restore_listing(listing) == ("paused", "manual")


async def test_restored_sold_listing_stays_sold(
    session, report_and_decide, restore_listing, user, author
):
    listing = await create_listing(session, seller=author, status="sold", buyer_id=user.id)
    await report_and_decide("listing", listing, "remove_listing")

    assert await restore_listing(listing) == ("sold", None)


async def test_removed_photo_is_not_public(
    session, report_and_decide, get_photo_status, author, photo
):
    listing = await create_listing(session, seller=author, photo_ids=[photo.id])
    await report_and_decide("listing", listing, "remove_listing")

    assert await get_photo_status() == 404


async def test_restored_photo_is_public(
    session, report_and_decide, undo_entry, get_photo_status, author, photo
):
    listing = await create_listing(session, seller=author, photo_ids=[photo.id])
    await report_and_decide("listing", listing, "remove_listing")

    await undo_entry()

    assert await get_photo_status() == 200


async def test_photo_shared_with_an_open_listing_stays_public(
    session, report_and_decide, get_photo_status, author, photo
):
    listing, _ = await create_listings(session, seller=author, count=2, photo_ids=[photo.id])

    await report_and_decide("listing", listing, "remove_listing")

    assert await get_photo_status() == 200


async def test_moderator_cannot_read_an_unreported_chat_image(
    get_photo_status, moderator_headers, message
):
    assert await get_photo_status(moderator_headers) == 404


async def test_moderator_reads_a_reported_chat_image(
    send_report, get_photo_status, moderator_headers, message
):
    await send_report("message", message)

    assert await get_photo_status(moderator_headers) == 200


async def test_recipient_cannot_read_a_removed_image(
    session, report_and_decide, get_photo_status, user, auth_headers, message
):
    await grant_media_access(session, media_id=message.image_id, user_id=user.id)

    await report_and_decide("message", message, "remove_message")

    assert await get_photo_status(auth_headers) == 404


async def test_removed_message_updates_both_open_chats(
    report_and_decide, emitted_events, user, author, message
):
    await report_and_decide("message", message, "remove_message")

    recipient_ids = {event.user_id for event in emitted_events if event.name == "message:changed"}
    assert recipient_ids == {user.id, author.id}


async def test_removed_rating_does_not_count(
    client, session, auth_headers, report_and_decide, user, author
):
    await report_and_decide(
        "rating", await create_rating(session, seller=user, buyer=author), "remove_rating"
    )

    assert (await client.get("/account", headers=auth_headers)).json()["ratingCount"] == 0


async def test_restored_rating_counts(
    client, session, auth_headers, report_and_decide, undo_entry, user, author
):
    await report_and_decide(
        "rating", await create_rating(session, seller=user, buyer=author), "remove_rating"
    )

    await undo_entry()

    assert (await client.get("/account", headers=auth_headers)).json()["ratingCount"] == 1


async def test_removed_post_is_hidden(client, session, auth_headers, report_and_decide, author):
    post = await create_post(session, author=author)
    await report_and_decide("post", post, "remove_post")

    assert (await client.get(f"/posts/{post.id}", headers=auth_headers)).status_code == 404


async def test_restored_post_is_visible(
    client, session, auth_headers, report_and_decide, undo_entry, author
):
    post = await create_post(session, author=author)
    await report_and_decide("post", post, "remove_post")

    await undo_entry()

    assert (await client.get(f"/posts/{post.id}", headers=auth_headers)).status_code == 200


async def test_removed_event_photo_leaves_the_entry_count(
    session, report_and_decide, list_items, author
):
    await report_and_decide(
        "event_entry", await create_winning_entry(session, user=author), "remove_event_entry"
    )

    assert [event["entryCount"] for event in await list_items("/photo-events")] == [0]


async def test_seller_gets_no_photo_ids_of_a_removed_listing(client, session, user, auth_headers):
    listing = await create_listing(session, seller=user, status="removed", photo_ids=[uuid4()])

    response = await client.get(f"/listings/{listing.id}", headers=auth_headers)

    assert response.json()["photoIds"] == []


async def test_undo_restores_a_photo_that_left_the_listing_after_the_report(
    session, send_report, decide_report, undo_entry, get_photo_status, author, photo
):
    listing = await create_listing(session, seller=author, photo_ids=[photo.id])
    report_id = await send_report("listing", listing)
    listing.photo_ids = []
    await create_listing(session, seller=author, status="draft", photo_ids=[photo.id])
    await decide_report(report_id, "remove_listing")

    await undo_entry()

    assert await get_photo_status() == 200


async def test_removed_listing_leaves_no_saved_search_notification(
    client, session, auth_headers, report_and_decide, user, listing
):
    payload = SavedSearchMatchPayload(listing_id=listing.id)
    await notify_user(session, user_id=user.id, payload=payload, excerpt=listing.title)

    await report_and_decide("listing", listing, "remove_listing")

    inbox = (await client.get("/notifications", headers=auth_headers)).json()["items"]
    assert {item["payload"]["type"] for item in inbox} == {"report_receipt", "report_outcome"}
