import pytest

from sonnenplatz.chat.events import handle_read
from sonnenplatz.chat.schemas import ReadRequest
from sonnenplatz.errors import NotFoundError
from tests.chat.helpers import list_recipient_ids
from tests.factories.blocks import create_block
from tests.factories.chat import create_message


@pytest.fixture
def read_first_message(run_handler, conversation):
    request = ReadRequest(conversation_id=conversation.id, sequence=1)
    return lambda reader: run_handler(handle_read, reader, request)


async def test_only_received_messages_count_as_unread(
    session, fetch_json, buyer, seller, conversation
):
    await create_message(session, conversation=conversation, sender=buyer)

    assert (await fetch_json(seller, "/conversations/summary"))["unreadCount"] == 2
    assert (await fetch_json(buyer, "/conversations/summary"))["unreadCount"] == 0


async def test_sender_sees_when_a_message_was_read(
    read_first_message, fetch_messages, buyer, seller, conversation
):
    await read_first_message(seller)

    [message] = await fetch_messages(buyer, conversation)
    assert message["readAt"] > message["sentAt"]


async def test_later_messages_stay_unread(
    session, read_first_message, fetch_json, buyer, seller, conversation
):
    await create_message(session, conversation=conversation, sender=buyer)

    await read_first_message(seller)

    assert (await fetch_json(seller, f"/conversations/{conversation.id}"))["unreadCount"] == 1


async def test_repeated_receipt_counts_once(read_first_message, fetch_json, seller):
    await read_first_message(seller)
    await read_first_message(seller)

    assert (await fetch_json(seller, "/conversations/summary"))["unreadCount"] == 0


async def test_sender_cannot_mark_their_own_message_read(
    read_first_message, fetch_messages, buyer, conversation
):
    await read_first_message(buyer)

    [message] = await fetch_messages(buyer, conversation)
    assert message["readAt"] is None


async def test_receipt_is_emitted_to_both_members(
    read_first_message, emitted_events, buyer, seller
):
    await read_first_message(seller)

    assert list_recipient_ids(emitted_events, "read") == [seller.id, buyer.id]


async def test_non_member_cannot_mark_messages_read(read_first_message, user):
    with pytest.raises(NotFoundError):
        await read_first_message(user)


async def test_read_time_is_not_stored_during_a_block(
    session, read_first_message, fetch_messages, buyer, seller, conversation
):
    await create_block(session, blocker=seller, blocked=buyer)

    await read_first_message(seller)

    [message] = await fetch_messages(buyer, conversation)
    assert message["readAt"] is None


async def test_receipt_does_not_cross_a_block(
    session, read_first_message, emitted_events, buyer, seller
):
    await create_block(session, blocker=seller, blocked=buyer)

    await read_first_message(seller)

    assert set(list_recipient_ids(emitted_events, "read")) == {seller.id}
