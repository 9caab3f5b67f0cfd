from uuid import uuid4

import pytest

from sonnenplatz.clock import get_current_time
from sonnenplatz.listings.models import ListingStatus
from sonnenplatz.media.service import detach_media
from sonnenplatz.ratings.models import Rating
from sonnenplatz.reports.models import ReportTargetType
from tests.factories.accounts import create_user
from tests.factories.blocks import create_block
from tests.factories.chat import create_conversation, create_message
from tests.factories.community import create_event_entry, create_photo_event, create_post
from tests.factories.listings import create_listing
from tests.factories.media import create_media


@pytest.fixture
async def conversation(session, listing, user):
    return await create_conversation(session, listing=listing, buyer=user)


@pytest.mark.parametrize("target_type", ReportTargetType)
async def test_unknown_target_is_not_found(user, send_report, target_type):
    assert (await send_report(target_type, user, targetId=str(uuid4()))).status_code == 404


async def test_listing_snapshot_survives_an_edit(
    session, listing, send_report, list_snapshot_items
):
    await send_report("listing", listing)

    listing.description = "Harmloser Text"
    await session.flush()

    [item] = await list_snapshot_items()
    assert item.text == "Eigene Nachzucht\nPython regius\n240,00\xa0€\n\nFrisst zuverlässig."


async def test_reported_photo_outlives_its_listing(session, author, send_report):
    photo = await create_media(session, owner=author, reference_count=1)
    listing = await create_listing(session, seller=author, photo_ids=[photo.id])
    await send_report("listing", listing)

    await detach_media(session, media_ids=listing.photo_ids)

    await session.refresh(photo)
    assert photo.deleted_at is None


async def test_draft_of_another_user_is_not_found(session, author, send_report):
    draft = await create_listing(session, seller=author, status=ListingStatus.DRAFT)

    assert (await send_report("listing", draft)).status_code == 404


async def test_user_snapshot_holds_the_profile(author, send_report, list_snapshot_items):
    await send_report("user", author)

    [item] = await list_snapshot_items()
    assert (item.author_id, item.text) == (author.id, "Schnäppchen-Zoo\nAlles muss raus.")


async def test_stranger_who_blocks_the_reporter_is_not_found(session, user, author, send_report):
    await create_block(session, blocker=author, blocked=user)

    assert (await send_report("user", author)).status_code == 404


@pytest.mark.parametrize("target_type", ["message", "listing", "user"])
async def test_blocked_chat_stays_reportable(
    session, user, author, listing, conversation, send_report, target_type
):
    message = await create_message(session, conversation=conversation, sender=author)
    await create_block(session, blocker=author, blocked=user)
    target = {"message": message, "listing": listing, "user": author}[target_type]

    assert (await send_report(target_type, target)).status_code == 201


async def test_message_snapshot_holds_the_ten_messages_before_it(
    session, author, conversation, send_report, list_snapshot_items
):
    messages = [
        await create_message(session, conversation=conversation, sender=author, text=str(index))
        for index in range(14)
    ]

    await send_report("message", messages[12])

    assert [int(item.text) for item in await list_snapshot_items()] == list(range(2, 13))


async def test_message_of_a_foreign_conversation_is_not_found(
    session, author, listing, send_report
):
    buyer = await create_user(session)
    conversation = await create_conversation(session, listing=listing, buyer=buyer)
    message = await create_message(session, conversation=conversation, sender=author)

    assert (await send_report("message", message)).status_code == 404


async def test_post_snapshot_holds_its_text(session, author, send_report, list_snapshot_items):
    post = await create_post(session, author=author, text="Wildfänge abzugeben")

    await send_report("post", post)

    [item] = await list_snapshot_items()
    assert (item.author_id, item.text) == (author.id, "Wildfänge abzugeben")


async def test_removed_post_is_not_found(session, author, send_report):
    post = await create_post(session, author=author, removed_at=get_current_time())

    assert (await send_report("post", post)).status_code == 404


async def test_rating_snapshot_belongs_to_the_buyer(
    session, user, author, send_report, list_snapshot_items
):
    rating = Rating(seller_id=user.id, buyer_id=author.id, client_id=uuid4(), stars=2, text="Mies")
    session.add(rating)
    await session.flush()

    await send_report("rating", rating)

    [item] = await list_snapshot_items()
    assert (item.author_id, item.text) == (author.id, "★★\nMies")


async def test_event_entry_snapshot_holds_its_photo(
    session, author, send_report, list_snapshot_items
):
    entry = await create_event_entry(session, event=await create_photo_event(session), user=author)

    await send_report("event_entry", entry)

    [item] = await list_snapshot_items()
    assert (item.author_id, item.photo_ids) == (author.id, [entry.photo_id])
