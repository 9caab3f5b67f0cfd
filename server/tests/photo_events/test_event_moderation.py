from datetime import datetime, time, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from sonnenplatz.accounts.models import Role
from sonnenplatz.clock import BERLIN, get_current_berlin_date, get_current_time
from sonnenplatz.notifications.models import Notification
from tests.factories.accounts import create_user
from tests.factories.community import (
    CHANNEL_ID,
    create_event_entry,
    create_hidden_user,
    create_photo_event,
)

EVENTS_PATH = "/moderation/photo-events"


@pytest.fixture
async def user(session):
    return await create_user(session, role=Role.MODERATOR)


@pytest.fixture
async def entry(session, event):
    return await create_event_entry(session, event=event, user=await create_user(session))


def build_body(*, days_ahead=7):
    return {
        "clientId": str(uuid4()),
        "channelId": str(CHANNEL_ID),
        "theme": "Muster und Morphe",
        "lastDay": str(get_current_berlin_date() + timedelta(days=days_ahead)),
    }


async def pick_winner(client, entry):
    path = f"{EVENTS_PATH}/{entry.event_id}/winner"
    return await client.put(path, json={"entryId": str(entry.id)})


async def test_event_ends_at_berlin_midnight_after_its_last_day(client):
    tomorrow = get_current_berlin_date() + timedelta(days=1)

    response = await client.post(EVENTS_PATH, json=build_body(days_ahead=0))

    ends_at = datetime.fromisoformat(response.json()["endsAt"])
    assert ends_at == datetime.combine(tomorrow, time.min, BERLIN)


@pytest.mark.parametrize("days_ahead", [-1, 366])
async def test_last_day_outside_the_next_year_is_refused(client, days_ahead):
    response = await client.post(EVENTS_PATH, json=build_body(days_ahead=days_ahead))

    assert response.json()["fields"] == {"lastDay": "out_of_range"}


async def test_replayed_create_returns_the_same_event(client):
    body = build_body()

    first = await client.post(EVENTS_PATH, json=body)
    second = await client.post(EVENTS_PATH, json=body)

    assert second.json()["id"] == first.json()["id"]


@pytest.mark.usefixtures("event")
async def test_channel_has_one_undecided_event(client):
    response = await client.post(EVENTS_PATH, json=build_body())

    assert response.json()["fields"] == {"channelId": "photo_event_exists"}


async def test_later_last_day_reopens_an_ended_event(client, session):
    event = await create_photo_event(session, ends_at=get_current_time())

    await client.put(f"{EVENTS_PATH}/{event.id}", json=build_body())

    [summary] = (await client.get(EVENTS_PATH)).json()["items"]
    assert summary["status"] == "open"


async def test_event_with_entries_can_be_deleted(client, entry):
    await client.delete(f"{EVENTS_PATH}/{entry.event_id}")

    assert (await client.get(f"/photo-events/{entry.event_id}")).status_code == 404


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_decided_event_cannot_be_changed(client, entry, method):
    await pick_winner(client, entry)

    response = await client.request(method, f"{EVENTS_PATH}/{entry.event_id}", json=build_body())

    assert response.json()["code"] == "photo_event_decided"


async def test_winning_photo_becomes_the_cover(client, entry):
    await pick_winner(client, entry)

    channel = (await client.get(f"/channels/{CHANNEL_ID}")).json()
    assert channel["cover"]["photoId"] == str(entry.photo_id)


async def test_winner_is_notified(client, session, entry):
    await pick_winner(client, entry)

    notification = (await session.scalars(select(Notification))).one()
    assert notification.user_id == entry.user_id
    assert notification.payload["type"] == "photo_event_win"


async def test_second_pick_replaces_the_winner(client, session, event, entry):
    other_entry = await create_event_entry(session, event=event, user=await create_user(session))
    await pick_winner(client, entry)

    await pick_winner(client, other_entry)

    detail = (await client.get(f"/photo-events/{event.id}")).json()
    assert detail["winningEntry"]["id"] == str(other_entry.id)


async def test_removed_entry_cannot_win(client, session, user, event):
    entry = await create_event_entry(session, event=event, user=user, removed_at=get_current_time())

    assert (await pick_winner(client, entry)).status_code == 404


async def test_judging_ignores_blocks(client, session, user, event):
    entrant = await create_hidden_user(session, viewer=user, reason="blocks_viewer")
    entry = await create_event_entry(session, event=event, user=entrant)

    page = (await client.get(f"{EVENTS_PATH}/{event.id}/entries")).json()

    assert [item["id"] for item in page["items"]] == [str(entry.id)]
