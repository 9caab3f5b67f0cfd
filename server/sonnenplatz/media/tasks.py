from datetime import timedelta

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.clock import get_current_time
from sonnenplatz.database import open_transaction
from sonnenplatz.media import storage
from sonnenplatz.media.models import Media
from sonnenplatz.resources import Resources
from sonnenplatz.worker import enqueue_task, register_task

UNATTACHED_UPLOAD_RETENTION = timedelta(days=7)
# Longer than any transaction, so that a missing row means a rollback.
WRITE_MARKER_RETENTION = timedelta(hours=6)
ERASURE_BATCH_SIZE = 100


async def mark_media_deleted(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Make the media that match `conditions` unreadable, and erase their files after the commit."""
    await session.execute(
        update(Media)
        .where(Media.deleted_at.is_(None), *conditions)
        # Without its client_id, a late retry of the upload stores the file again.
        .values(deleted_at=get_current_time(), client_id=None)
    )
    enqueue_task(session, erase_deleted_media)


@register_task(period=timedelta(hours=1))
async def delete_unattached_uploads(resources: Resources) -> None:
    cutoff = get_current_time() - UNATTACHED_UPLOAD_RETENTION
    async with open_transaction(resources) as session:
        await mark_media_deleted(session, Media.reference_count == 0, Media.created_at < cutoff)


@register_task(period=timedelta(minutes=15))
async def erase_deleted_media(resources: Resources) -> None:
    next_batch = (
        select(Media)
        .where(Media.deleted_at.is_not(None), Media.erased_at.is_(None))
        .limit(ERASURE_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while True:
        async with open_transaction(resources) as session:
            batch = (await session.scalars(next_batch)).all()
            for media in batch:
                await storage.erase_files(resources.media_store, media.id)
                media.erased_at = get_current_time()
        if len(batch) < ERASURE_BATCH_SIZE:
            return


@register_task(period=timedelta(hours=1))
async def erase_orphaned_files(resources: Resources) -> None:
    """Erase the files whose row was never committed."""
    store = resources.media_store
    cutoff = get_current_time() - WRITE_MARKER_RETENTION
    async for media_ids in storage.list_write_markers(store, before=cutoff):
        async with open_transaction(resources) as session:
            stored_ids = set(await session.scalars(select(Media.id).where(Media.id.in_(media_ids))))
        for media_id in media_ids:
            if media_id not in stored_ids:
                await storage.erase_files(store, media_id)
            await storage.erase_write_marker(store, media_id)
