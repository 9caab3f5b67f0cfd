import pytest

from sonnenplatz.blocks.errors import BlockedError
from sonnenplatz.blocks.service import block_user, unblock_user
from sonnenplatz.chat.events import handle_typing
from sonnenplatz.chat.partners import is_chat_partner
from sonnenplatz.chat.schemas import TypingRequest
from tests.factories.chat import create_message
from tests.factories.listings import create_listing


@pytest.fixture(autouse=True)
async def block(session, buyer, seller, conversation):
    """`buyer` blocks `seller` after both have received a message."""
    await create_message(session, conversation=conversation, sender=seller, text="Nur Vorkasse")
    await block_user(session, blocker_id=buyer.id, blocked_id=seller.id)


@pytest.fixture(params=["blocker", "blocked"])
def member(request, buyer, seller):
    return buyer if request.param == "blocker" else seller


async def test_message_is_refused(send_message, member, conversation):
    with pytest.raises(BlockedError):
        await send_message(member, conversation_id=conversation.id)


async def test_typing_is_refused(run_handler, member, conversation):
    with pytest.raises(BlockedError):
        await run_handler(handle_typing, member, TypingRequest(conversation_id=conversation.id))


async def test_blocked_user_cannot_start_another_conversation(session, send_message, buyer, seller):
    blockers_listing = await create_listing(session, seller=buyer)

    with pytest.raises(BlockedError):
        await send_message(seller, listing_id=blockers_listing.id)


async def test_thread_moves_to_the_blocked_list(fetch_json, member, conversation):
    inbox = await fetch_json(member, "/conversations")
    blocked_list = await fetch_json(member, "/conversations", isBlocked=True)

    assert inbox["items"] == []
    assert [item["id"] for item in blocked_list["items"]] == [str(conversation.id)]


async def test_messages_no_longer_count_as_unread(fetch_json, member):
    summary = await fetch_json(member, "/conversations/summary")

    assert summary == {"unreadCount": 0, "blockedConversationCount": 1}


async def test_messages_stay_readable(fetch_messages, member, conversation):
    messages = await fetch_messages(member, conversation)

    assert [message["text"] for message in messages] == ["Nur Vorkasse", "Noch verfügbar?"]


async def test_restriction_names_the_blocking_side(fetch_json, buyer, seller, conversation):
    path = f"/conversations/{conversation.id}"

    assert (await fetch_json(buyer, path))["restriction"] == "blocked_by_viewer"
    assert (await fetch_json(seller, path))["restriction"] == "blocked_by_partner"


async def test_blocker_is_no_chat_partner_for_a_sale(session, listing, buyer):
    assert not await is_chat_partner(session, listing=listing, user_id=buyer.id)


async def test_unblocking_makes_the_conversation_writable(
    session, send_message, buyer, seller, conversation
):
    await unblock_user(session, blocker_id=buyer.id, blocked_id=seller.id)

    sent = await send_message(seller, conversation_id=conversation.id)

    assert sent.conversation.restriction is None
