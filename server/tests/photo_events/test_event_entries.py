import asyncio

import pytest

from sonnenplatz.clock import get_current_time
from sonnenplatz.media.models import Media, MediaPurpose
from tests.factories.accounts import create_user
from tests.factories.community import (
    CHANNEL_ID,
    HIDING_REASONS,
    create_event_entry,
    create_hidden_user,
    create_photo_event,
)
from tests.factories.media import create_media


@pytest.fixture
async def photo(session, user):
    return await create_media(session, owner=user, purpose=MediaPurpose.EVENT)


async def submit_entry(client, event, photo, **overrides):
    body = {"photoId": str(photo.id), "consentAccepted": True} | overrides
    return await client.put(f"/photo-events/{event.id}/entry", json=body)


async def list_photo_ids(client, event):
    page = (await client.get(f"/photo-events/{event.id}/entries")).json()
    return [entry["photoId"] for entry in page["items"]]


async def test_channel_shows_its_open_event(client, event):
    channel = (await client.get(f"/channels/{CHANNEL_ID}")).json()

    assert channel["photoEvent"]["id"] == str(event.id)


async def test_ended_event_is_not_listed_as_open(client, session):
    await create_photo_event(session, ends_at=get_current_time())

    assert (await client.get("/photo-events")).json() == []


async def test_entry_needs_consent(client, event, photo):
    response = await submit_entry(client, event, photo, consentAccepted=False)

    assert list(response.json()["fields"]) == ["consentAccepted"]


async def test_second_entry_replaces_the_first(client, session, user, event, photo):
    await create_event_entry(session, event=event, user=user)

    await submit_entry(client, event, photo)

    assert await list_photo_ids(client, event) == [str(photo.id)]


async def test_repeated_submission_keeps_one_photo_reference(client, session, event, photo):
    await submit_entry(client, event, photo)
    await submit_entry(client, event, photo)

    await session.refresh(photo)
    assert photo.reference_count == 1


@pytest.mark.real_commits
async def test_parallel_submissions_leave_one_entry(client, session, user, event):
    photos = [await create_media(session, owner=user, purpose=MediaPurpose.EVENT) for _ in range(4)]
    await session.commit()

    responses = await asyncio.gather(*(submit_entry(client, event, photo) for photo in photos))

    assert {response.status_code for response in responses} == {204}
    assert len(await list_photo_ids(client, event)) == 1


async def test_photo_of_another_user_is_refused(client, session, event):
    owner = await create_user(session)
    photo = await create_media(session, owner=owner, purpose=MediaPurpose.EVENT)

    response = await submit_entry(client, event, photo)

    assert response.json()["fields"] == {"photoId": "media_unavailable"}


async def test_ended_event_takes_no_entry(client, session, photo):
    event = await create_photo_event(session, ends_at=get_current_time())

    assert (await submit_entry(client, event, photo)).json()["code"] == "photo_event_closed"


async def test_removed_entry_cannot_be_replaced(client, session, user, event, photo):
    await create_event_entry(session, event=event, user=user, removed_at=get_current_time())

    assert (await submit_entry(client, event, photo)).json()["code"] == "event_entry_removed"


async def test_withdrawal_deletes_the_photo(client, session, user, event):
    entry = await create_event_entry(session, event=event, user=user)

    await client.delete(f"/photo-events/{event.id}/entry")

    photo = await session.get(Media, entry.photo_id, populate_existing=True)
    assert photo.deleted_at is not None


async def test_withdrawal_keeps_other_entries(client, session, user, event):
    await create_event_entry(session, event=event, user=user)
    other_entry = await create_event_entry(session, event=event, user=await create_user(session))

    await client.delete(f"/photo-events/{event.id}/entry")

    assert await list_photo_ids(client, event) == [str(other_entry.photo_id)]


@pytest.mark.parametrize("reason", HIDING_REASONS)
async def test_entry_of_a_hidden_user_is_unlisted(client, session, user, event, reason):
    hidden_user = await create_hidden_user(session, viewer=user, reason=reason)
    await create_event_entry(session, event=event, user=hidden_user)

    assert await list_photo_ids(client, event) == []


async def test_banner_uses_only_visible_entries(client, session, user, event):
    hidden_user = await create_hidden_user(session, viewer=user, reason="blocks_viewer")
    await create_event_entry(session, event=event, user=hidden_user)
    entry = await create_event_entry(session, event=event, user=user)

    [summary] = (await client.get("/photo-events")).json()

    assert (summary["entryCount"], summary["photoId"]) == (1, str(entry.photo_id))
