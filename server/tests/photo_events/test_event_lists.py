from datetime import timedelta

import pytest

from sonnenplatz.channels.keys import derive_channel_id
from sonnenplatz.channels.service import set_channel_archived
from sonnenplatz.clock import get_current_time
from tests.factories.accounts import create_user
from tests.factories.community import (
    CHANNEL_ID,
    create_event_entry,
    create_photo_event,
    create_winning_entry,
)

PAST_EVENTS_URL = f"/channels/{CHANNEL_ID}/past-photo-events"
ENTERED_EVENTS_URL = "/account/photo-events"


async def list_event_ids(client, url):
    return [event["id"] for event in (await client.get(url)).json()["items"]]


async def test_past_events_list_the_latest_decision_first(client, session):
    now = get_current_time()
    latest_event = await create_photo_event(session, decided_at=now)
    earlier_event = await create_photo_event(session, decided_at=now - timedelta(days=30))

    event_ids = await list_event_ids(client, PAST_EVENTS_URL)

    assert event_ids == [str(latest_event.id), str(earlier_event.id)]


@pytest.mark.usefixtures("event")
async def test_past_events_omit_an_undecided_event(client):
    assert await list_event_ids(client, PAST_EVENTS_URL) == []


async def test_past_events_omit_other_channels(client, session):
    await create_photo_event(
        session, channel_id=derive_channel_id("boas"), decided_at=get_current_time()
    )

    assert await list_event_ids(client, PAST_EVENTS_URL) == []


@pytest.mark.parametrize("is_decided", [True, False])
async def test_channel_has_past_events_after_a_decision(client, session, is_decided):
    await create_photo_event(session, decided_at=get_current_time() if is_decided else None)

    channel = (await client.get(f"/channels/{CHANNEL_ID}")).json()

    assert channel["hasPastPhotoEvents"] is is_decided


async def test_entered_events_include_an_archived_channel(client, session, user):
    entry = await create_winning_entry(session, user=user)
    await set_channel_archived(session, channel_id=CHANNEL_ID, is_archived=True)

    assert await list_event_ids(client, ENTERED_EVENTS_URL) == [str(entry.event_id)]


async def test_entered_events_omit_the_entries_of_others(client, session, event):
    await create_event_entry(session, event=event, user=await create_user(session))

    assert await list_event_ids(client, ENTERED_EVENTS_URL) == []
