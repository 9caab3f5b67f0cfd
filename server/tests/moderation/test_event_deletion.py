from datetime import timedelta

import pytest

from sonnenplatz.clock import get_current_time
from sonnenplatz.media.models import Media
from sonnenplatz.moderation.report_queue import build_overview
from tests.factories.community import create_event_entry, create_photo_event


@pytest.fixture
async def event(session):
    return await create_photo_event(session, ends_at=get_current_time() - timedelta(days=1))


@pytest.fixture
async def event_entry(session, event, author):
    return await create_event_entry(session, event=event, user=author)


@pytest.fixture
def delete_event(call_moderation, event):
    async def delete_event():
        (await call_moderation("DELETE", f"/photo-events/{event.id}")).raise_for_status()

    return delete_event


async def is_photo_withheld(session, event_entry):
    return (await session.get(Media, event_entry.photo_id, populate_existing=True)).is_withheld


@pytest.mark.usefixtures("event_entry")
async def test_undo_restores_the_event_with_its_entries(delete_event, list_items, undo_entry):
    expected_events = await list_items("/photo-events")
    await delete_event()

    await undo_entry()

    assert await list_items("/photo-events") == expected_events


async def test_deleted_event_awaits_no_judging(session, delete_event):
    await delete_event()

    assert (await build_overview(session)).judging_event_count == 0


async def test_deletion_withholds_the_photos(session, event_entry, delete_event):
    await delete_event()

    assert await is_photo_withheld(session, event_entry)


async def test_undo_releases_the_photos(session, event_entry, delete_event, undo_entry):
    await delete_event()

    await undo_entry()

    assert not await is_photo_withheld(session, event_entry)


async def test_undo_keeps_the_photo_of_a_removed_entry_withheld(
    session, event_entry, report_and_decide, delete_event, undo_entry
):
    await report_and_decide("event_entry", event_entry, "remove_event_entry")
    await delete_event()

    (await undo_entry()).raise_for_status()

    assert await is_photo_withheld(session, event_entry)


async def test_undo_is_refused_while_the_channel_has_another_event(
    session, delete_event, undo_entry
):
    await delete_event()
    await create_photo_event(session)

    assert (await undo_entry()).json()["code"] == "photo_event_exists"
