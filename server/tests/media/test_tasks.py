from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine

from sonnenplatz.clock import get_current_time
from sonnenplatz.database import open_transaction
from sonnenplatz.media import storage, tasks
from sonnenplatz.media.models import MediaSize
from sonnenplatz.media.service import delete_media
from sonnenplatz.worker import get_task_name
from tests.factories.media import PDF_CONTENT, create_media, create_stored_photo


async def count_objects(resources, media_id, prefix="files"):
    stored_objects = await resources.media_store.list_async(prefix).collect_async()
    return sum(str(media_id) in stored_object["path"] for stored_object in stored_objects)


async def erase_orphans_a_day_later(resources):
    with time_machine.travel(get_current_time() + timedelta(days=1)):
        await tasks.erase_orphaned_files(resources)


@pytest.mark.parametrize(
    ("age", "reference_count", "expected_deleted"),
    [
        (timedelta(days=7, minutes=1), 0, True),
        (timedelta(days=6, hours=23), 0, False),
        (timedelta(days=400), 1, False),
    ],
)
async def test_only_uploads_unattached_for_7_days_are_deleted(
    session, resources, user, age, reference_count, expected_deleted
):
    media = await create_media(
        session, owner=user, created_at=get_current_time() - age, reference_count=reference_count
    )

    await tasks.delete_unattached_uploads(resources)

    await session.refresh(media)
    assert (media.deleted_at is not None) == expected_deleted


async def test_deletion_sends_the_erasure_task(session, resources, user, monkeypatch):
    media = await create_media(session, owner=user)
    send_task = Mock()
    monkeypatch.setattr(resources.celery, "send_task", send_task)

    async with open_transaction(resources) as own_session:
        await delete_media(own_session, media_ids=[media.id])

    send_task.assert_called_once_with(get_task_name(tasks.erase_deleted_media), (), {})


async def test_erasure_removes_only_the_files_of_deleted_media(session, resources, user):
    deleted, kept = [await create_stored_photo(session, resources, owner=user) for _ in range(2)]
    await delete_media(session, media_ids=[deleted.id])

    await tasks.erase_deleted_media(resources)

    assert [await count_objects(resources, media.id) for media in (deleted, kept)] == [0, 3]


async def test_erasure_continues_past_one_batch(session, resources, user, monkeypatch):
    monkeypatch.setattr(tasks, "ERASURE_BATCH_SIZE", 2)
    photos = [await create_stored_photo(session, resources, owner=user) for _ in range(5)]
    await delete_media(session, media_ids=[photo.id for photo in photos])

    await tasks.erase_deleted_media(resources)

    assert [await count_objects(resources, photo.id) for photo in photos] == [0] * 5


async def test_next_scan_repeats_a_failed_erasure(session, resources, user, monkeypatch):
    photo = await create_stored_photo(session, resources, owner=user)
    await delete_media(session, media_ids=[photo.id])
    with monkeypatch.context() as outage:
        outage.setattr(storage, "erase_object", Mock(side_effect=ConnectionError))
        with pytest.raises(ConnectionError):
            await tasks.erase_deleted_media(resources)

    await tasks.erase_deleted_media(resources)

    assert await count_objects(resources, photo.id) == 0


async def test_files_without_a_row_are_erased(resources):
    media_id = await storage.write_files(resources.media_store, {MediaSize.ORIGINAL: PDF_CONTENT})

    await erase_orphans_a_day_later(resources)

    assert await count_objects(resources, media_id) == 0


async def test_files_of_a_running_transaction_are_kept(resources):
    media_id = await storage.write_files(resources.media_store, {MediaSize.ORIGINAL: PDF_CONTENT})

    await tasks.erase_orphaned_files(resources)

    assert await count_objects(resources, media_id) == 1


async def test_files_with_a_row_lose_only_their_marker(session, resources, user):
    photo = await create_stored_photo(session, resources, owner=user)

    await erase_orphans_a_day_later(resources)

    assert await count_objects(resources, photo.id) == 3
    assert await count_objects(resources, photo.id, storage.MARKER_PREFIX) == 0
