import asyncio
from uuid import UUID

import pytest

from sonnenplatz.channels.models import Channel
from sonnenplatz.moderation.actions import FINAL_ACTIONS
from sonnenplatz.moderation.models import ModerationAction
from sonnenplatz.moderation.undo import UNDO_FUNCTIONS
from tests.factories.community import CHANNEL_ID, create_event_entry, create_photo_event
from tests.factories.expos import build_expo_body, create_expo


def test_each_action_is_either_undoable_or_final():
    assert set(UNDO_FUNCTIONS) == set(ModerationAction) - FINAL_ACTIONS


@pytest.mark.parametrize("change", ["edit", "archive", "reorder"])
async def test_undo_restores_the_channels(call_moderation, undo_entry, change):
    channels = (await call_moderation("GET", "/channels")).json()
    first = channels[0]
    ids = [channel["id"] for channel in channels if channel["group"] == first["group"]]
    path, body = {
        "edit": (f"/channels/{first['id']}", first | {"germanName": "Umbenannt"}),
        "archive": (f"/channels/{CHANNEL_ID}/archive", None),
        "reorder": ("/channel-order", {"group": first["group"], "channelIds": ids[::-1]}),
    }[change]
    await call_moderation("PUT", path, body)

    await undo_entry()

    assert (await call_moderation("GET", "/channels")).json() == channels


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_undo_restores_an_expo(session, call_moderation, list_items, undo_entry, method):
    expo = await create_expo(session)
    expected_expos = await list_items("/expos")
    await call_moderation(method, f"/expos/{expo.id}", build_expo_body(name="Umbenannt"))

    await undo_entry()

    assert await list_items("/expos") == expected_expos


async def test_replayed_create_is_logged_once(call_moderation, list_items):
    body = build_expo_body()

    await call_moderation("POST", "/expos", body)
    await call_moderation("POST", "/expos", body)

    assert len(await list_items("/log")) == 1


async def test_undo_does_not_overwrite_a_later_change(call_moderation, undo_entry):
    expo = (await call_moderation("POST", "/expos", build_expo_body())).json()
    await call_moderation("PUT", f"/expos/{expo['id']}", build_expo_body(name="Umbenannt"))

    assert (await undo_entry(index=1)).json()["code"] == "undo_superseded"


async def test_undone_winner_reopens_the_event(
    session, call_moderation, list_items, undo_entry, author
):
    event = await create_photo_event(session)
    entry = await create_event_entry(session, event=event, user=author)
    expected_events = await list_items("/photo-events")
    await call_moderation("PUT", f"/photo-events/{event.id}/winner", {"entryId": str(entry.id)})

    await undo_entry()

    assert await list_items("/photo-events") == expected_events


@pytest.mark.real_commits
async def test_parallel_archiving_is_logged_once(session, call_moderation, list_items):
    await session.commit()

    await asyncio.gather(
        *(call_moderation("PUT", f"/channels/{CHANNEL_ID}/archive") for _ in range(4))
    )

    assert len(await list_items("/log")) == 1


async def test_channel_saved_without_a_change_still_follows_the_product_data(
    session, call_moderation
):
    channel, *_ = (await call_moderation("GET", "/channels")).json()

    (await call_moderation("PUT", f"/channels/{channel['id']}", channel)).raise_for_status()

    assert (await session.get(Channel, UUID(channel["id"]))).edited_at is None
