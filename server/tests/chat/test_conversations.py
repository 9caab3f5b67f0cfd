import pytest

from sonnenplatz.clock import get_current_time
from sonnenplatz.listings.models import ListingStatus
from tests.factories.accounts import create_user
from tests.factories.chat import create_conversation, create_message
from tests.factories.media import create_media


async def test_threads_are_ordered_by_their_last_message(
    session, fetch_json, user, buyer, seller, listing, conversation
):
    later_conversation = await create_conversation(session, listing=listing, buyer=user)
    await create_message(session, conversation=conversation, sender=buyer)

    first_page = await fetch_json(seller, "/conversations", limit=1)
    second_page = await fetch_json(seller, "/conversations", cursor=first_page["nextCursor"])

    ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert ids == [str(conversation.id), str(later_conversation.id)]


async def test_thread_list_query_count_is_constant(
    session, fetch_json, executed_statements, seller, listing
):
    for _ in range(5):
        await create_conversation(session, listing=listing, buyer=await create_user(session))
    statement_counts = []

    for limit in (1, 5):
        executed_statements.clear()
        await fetch_json(seller, "/conversations", limit=limit)
        statement_counts.append(len(executed_statements))

    assert statement_counts[0] == statement_counts[1]


async def test_opening_a_listings_chat_shows_nothing_to_the_seller(
    fetch_json, buyer, seller, listing
):
    lookup = await fetch_json(buyer, f"/listings/{listing.id}/conversation")

    assert lookup == {"conversation": None}
    assert (await fetch_json(seller, "/conversations"))["items"] == []


async def test_buyer_finds_their_conversation_by_the_listing(
    fetch_json, buyer, listing, conversation
):
    lookup = await fetch_json(buyer, f"/listings/{listing.id}/conversation")

    assert lookup["conversation"]["id"] == str(conversation.id)


@pytest.mark.parametrize("suffix", ["", "/messages"])
async def test_another_users_conversation_is_not_found(client, auth_headers, conversation, suffix):
    response = await client.get(f"/conversations/{conversation.id}{suffix}", headers=auth_headers)

    assert response.status_code == 404


async def test_conversation_outlives_its_listing(fetch_json, buyer, listing, conversation):
    listing.deleted_at = get_current_time()

    pinned = (await fetch_json(buyer, f"/conversations/{conversation.id}"))["listing"]

    assert (pinned["title"], pinned["isDeleted"], pinned["isViewable"]) == (
        listing.title,
        True,
        False,
    )


async def test_removed_listing_shows_no_photo(
    session, fetch_json, buyer, seller, listing, conversation
):
    listing.photo_ids = [(await create_media(session, owner=seller)).id]
    listing.status = ListingStatus.REMOVED

    pinned = (await fetch_json(buyer, f"/conversations/{conversation.id}"))["listing"]

    assert pinned["coverPhotoId"] is None


async def test_removed_listing_shows_no_title(fetch_json, buyer, listing, conversation):
    listing.status = ListingStatus.REMOVED

    pinned = (await fetch_json(buyer, f"/conversations/{conversation.id}"))["listing"]

    assert pinned["title"] == ""


async def test_only_the_seller_gets_listing_actions(fetch_json, buyer, seller, conversation):
    path = f"/conversations/{conversation.id}"

    assert {"reserve", "sell"} <= set((await fetch_json(seller, path))["listing"]["actions"])
    assert (await fetch_json(buyer, path))["listing"]["actions"] == []


async def test_conversation_reports_the_partners_vacation(fetch_json, buyer, seller, conversation):
    seller.vacation = True

    assert (await fetch_json(buyer, f"/conversations/{conversation.id}"))["isPartnerOnVacation"]


@pytest.mark.parametrize(
    ("column", "expected"),
    [("deleted_at", "partner_deleted"), ("suspended_at", "partner_suspended")],
)
@pytest.mark.usefixtures("conversation")
async def test_inactive_partners_thread_stays_listed_as_read_only(
    fetch_json, buyer, seller, column, expected
):
    setattr(seller, column, get_current_time())

    [thread] = (await fetch_json(buyer, "/conversations"))["items"]

    assert thread["restriction"] == expected


async def test_messages_page_from_newest_to_oldest(session, fetch_json, buyer, conversation):
    for _ in range(3):
        await create_message(session, conversation=conversation, sender=buyer)
    path = f"/conversations/{conversation.id}/messages"

    first_page = await fetch_json(buyer, path, limit=2)
    last_page = await fetch_json(buyer, path, limit=2, cursor=first_page["nextCursor"])

    assert [item["sequence"] for item in first_page["items"] + last_page["items"]] == [4, 3, 2, 1]
    assert last_page["nextCursor"] is None


async def test_removed_message_has_no_content(session, fetch_messages, buyer, seller, conversation):
    photo = await create_media(session, owner=buyer)
    await create_message(
        session,
        conversation=conversation,
        sender=buyer,
        image_id=photo.id,
        removed_at=get_current_time(),
    )

    message, _ = await fetch_messages(seller, conversation)

    assert (message["isRemoved"], message["text"], message["imageId"]) == (True, "", None)
