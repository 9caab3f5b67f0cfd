from tests.factories.blocks import create_block
from tests.factories.chat import create_conversation
from tests.factories.listings import create_listing


def list_ids(page):
    return [item["id"] for item in page["items"]]


async def test_listing_filter_omits_the_threads_of_other_listings(
    session, fetch_json, buyer, seller, listing, conversation
):
    other_listing = await create_listing(session, seller=seller)
    await create_conversation(session, listing=other_listing, buyer=buyer)

    page = await fetch_json(seller, "/conversations", listingId=str(listing.id))

    assert list_ids(page) == [str(conversation.id)]


async def test_listing_filter_omits_the_threads_of_other_users(
    fetch_json, user, listing, conversation
):
    page = await fetch_json(user, "/conversations", listingId=str(listing.id))

    assert page["items"] == []


async def test_unread_filter_omits_threads_without_unread_messages(
    session, fetch_json, buyer, seller, conversation
):
    other_listing = await create_listing(session, seller=buyer)
    await create_conversation(session, listing=other_listing, buyer=seller)

    page = await fetch_json(seller, "/conversations", isUnreadOnly=True)

    assert list_ids(page) == [str(conversation.id)]


async def test_each_own_listing_has_its_conversation_count(
    session, fetch_json, user, seller, listing, conversation
):
    await create_conversation(session, listing=listing, buyer=user)
    other_listing = await create_listing(session, seller=seller)

    page = await fetch_json(seller, "/account/listings")

    counts = {item["id"]: item["conversationCount"] for item in page["items"]}
    assert counts == {str(listing.id): 2, str(other_listing.id): 0}


async def test_conversation_count_omits_a_blocked_buyer(
    session, fetch_json, buyer, seller, listing, conversation
):
    await create_block(session, blocker=seller, blocked=buyer)

    statistics = await fetch_json(seller, f"/listings/{listing.id}/statistics")

    assert statistics["conversationCount"] == 0
