import asyncio
from uuid import uuid4

import pytest
from pydantic import ValidationError

from sonnenplatz.chat.errors import ChatPartnerUnavailableError, OwnListingInquiryError
from sonnenplatz.chat.events import handle_message_send, handle_typing
from sonnenplatz.chat.models import Conversation, Message
from sonnenplatz.chat.schemas import SendMessageRequest, TypingRequest
from sonnenplatz.clock import get_current_time
from sonnenplatz.errors import NotFoundError, RateLimitedError
from sonnenplatz.listings.models import ListingStatus
from sonnenplatz.media.errors import MediaUnavailableError
from sonnenplatz.media.models import MediaPurpose
from sonnenplatz.realtime.server import EventContext
from tests.chat.helpers import list_recipient_ids
from tests.factories.accounts import create_auth_headers
from tests.factories.listings import create_listing
from tests.factories.media import create_media, create_stored_photo
from tests.settings import override_settings
from tests.support.rows import count_rows


async def test_first_message_creates_the_conversation(
    send_message, fetch_json, buyer, seller, listing
):
    sent = await send_message(buyer, listing_id=listing.id, text=" Noch verfügbar? ")

    [conversation] = (await fetch_json(seller, "/conversations"))["items"]
    assert conversation["id"] == str(sent.conversation.id)
    assert conversation["lastMessage"]["text"] == "Noch verfügbar?"


async def test_second_inquiry_joins_the_existing_conversation(
    send_message, buyer, listing, conversation
):
    sent = await send_message(buyer, listing_id=listing.id)

    assert (sent.conversation.id, sent.message.sequence) == (conversation.id, 2)


async def test_seller_cannot_write_to_their_own_listing(send_message, seller, listing):
    with pytest.raises(OwnListingInquiryError):
        await send_message(seller, listing_id=listing.id)


@pytest.mark.parametrize("status", sorted(set(ListingStatus) - {ListingStatus.ACTIVE}))
async def test_first_message_needs_a_visible_listing(session, send_message, buyer, seller, status):
    listing = await create_listing(session, seller=seller, status=status)

    with pytest.raises(NotFoundError):
        await send_message(buyer, listing_id=listing.id)


async def test_conversation_stays_writable_after_the_listing_is_deleted(
    send_message, buyer, listing, conversation
):
    listing.deleted_at = get_current_time()

    sent = await send_message(buyer, listing_id=listing.id)

    assert sent.conversation.id == conversation.id


async def test_non_member_cannot_send(send_message, user, conversation):
    with pytest.raises(NotFoundError):
        await send_message(user, conversation_id=conversation.id)


async def test_message_is_emitted_to_both_members(
    send_message, emitted_events, buyer, seller, conversation
):
    await send_message(buyer, conversation_id=conversation.id)

    assert list_recipient_ids(emitted_events, "message:new") == [seller.id, buyer.id]


async def test_resend_returns_the_stored_message(session, send_message, buyer, listing):
    client_id = uuid4()

    first = await send_message(buyer, listing_id=listing.id, client_id=client_id)
    second = await send_message(buyer, listing_id=listing.id, client_id=client_id)

    assert second == first
    assert await count_rows(session, Message) == 1


async def test_resend_notifies_once(send_message, emitted_events, buyer, seller, listing):
    client_id = uuid4()

    await send_message(buyer, listing_id=listing.id, client_id=client_id)
    await send_message(buyer, listing_id=listing.id, client_id=client_id)

    assert list_recipient_ids(emitted_events, "notification:new") == [seller.id]


@pytest.mark.real_commits
async def test_parallel_first_messages_share_one_conversation(
    session, send_message, buyer, listing
):
    await session.commit()

    results = await asyncio.gather(*(send_message(buyer, listing_id=listing.id) for _ in range(5)))

    assert sorted(result.message.sequence for result in results) == [1, 2, 3, 4, 5]
    assert await count_rows(session, Conversation) == 1


@pytest.mark.real_commits
async def test_parallel_resends_store_one_message(session, send_message, buyer, listing):
    await session.commit()
    client_id = uuid4()

    await asyncio.gather(
        *(send_message(buyer, listing_id=listing.id, client_id=client_id) for _ in range(5))
    )

    assert await count_rows(session, Message) == 1


@pytest.mark.parametrize("column", ["deleted_at", "suspended_at"])
async def test_inactive_account_receives_no_message(
    send_message, buyer, seller, conversation, column
):
    setattr(seller, column, get_current_time())

    with pytest.raises(ChatPartnerUnavailableError):
        await send_message(buyer, conversation_id=conversation.id)


@pytest.mark.parametrize("text", [" \n", "a" * 5001, "a\x00"], ids=["blank", "too long", "NUL"])
def test_invalid_text_is_refused(text):
    with pytest.raises(ValidationError):
        SendMessageRequest(client_id=uuid4(), listing_id=uuid4(), text=text)


def test_message_without_a_target_is_refused():
    with pytest.raises(ValidationError, match="conversationId or listingId"):
        SendMessageRequest(client_id=uuid4(), text="Hallo")


async def test_sending_is_rate_limited(session, resources, buyer, conversation):
    context = EventContext(session, override_settings(resources, rate_limit_multiplier=1), buyer)
    request = SendMessageRequest(client_id=uuid4(), conversation_id=conversation.id, text="Hallo")
    for _ in range(60):
        await handle_message_send(context, request)

    with pytest.raises(RateLimitedError):
        await handle_message_send(context, request)


async def test_only_members_can_read_an_image(
    session, resources, client, auth_headers, send_message, buyer, seller, conversation
):
    photo = await create_stored_photo(session, resources, owner=buyer, purpose=MediaPurpose.MESSAGE)
    seller_headers = await create_auth_headers(session, seller)

    await send_message(buyer, conversation_id=conversation.id, text="", image_id=photo.id)

    path = f"/media/{photo.id}/small"
    assert (await client.get(path, headers=seller_headers)).status_code == 200
    assert (await client.get(path, headers=auth_headers)).status_code == 404


async def test_another_users_image_is_refused(session, send_message, buyer, user, conversation):
    photo = await create_media(session, owner=user, purpose=MediaPurpose.MESSAGE)

    with pytest.raises(MediaUnavailableError):
        await send_message(buyer, conversation_id=conversation.id, image_id=photo.id)


async def test_typing_reaches_only_the_partner(
    run_handler, emitted_events, buyer, seller, conversation
):
    await run_handler(handle_typing, buyer, TypingRequest(conversation_id=conversation.id))

    assert list_recipient_ids(emitted_events, "typing") == [seller.id]


async def test_non_member_cannot_signal_typing(run_handler, user, conversation):
    with pytest.raises(NotFoundError):
        await run_handler(handle_typing, user, TypingRequest(conversation_id=conversation.id))
