"""Builds pending exports. No lock is held while an archive is written."""

from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from sqlalchemy import and_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.service import lock_user
from sonnenplatz.clock import get_current_time
from sonnenplatz.database import open_transaction
from sonnenplatz.media import storage
from sonnenplatz.media.models import Media, MediaPurpose, MediaSize
from sonnenplatz.notifications.payloads import ExportReadyPayload
from sonnenplatz.notifications.service import notify_user, send_notification_mail
from sonnenplatz.privacy.archive import ARCHIVE_CONTENT_TYPE, write_archive
from sonnenplatz.privacy.mails import EXPORT_READY_MAILS
from sonnenplatz.privacy.models import EXPORT_LIFETIME, AccountExport, ExportStatus
from sonnenplatz.resources import Resources

# An attempt that failed, or whose worker died, is repeated after this time.
ATTEMPT_TIMEOUT = timedelta(minutes=20)
MAX_ATTEMPT_COUNT = 3


async def claim_due_export(resources: Resources) -> AccountExport | None:
    """Start an attempt on the oldest due export, and fail those without an attempt left."""
    now = get_current_time()
    is_due = and_(
        AccountExport.status == ExportStatus.PENDING, AccountExport.next_attempt_at <= now
    )
    async with open_transaction(resources) as session:
        await session.execute(
            update(AccountExport)
            .where(is_due, AccountExport.attempt_count >= MAX_ATTEMPT_COUNT)
            .values(status=ExportStatus.FAILED)
        )
        exports = await session.scalars(
            select(AccountExport)
            .where(is_due)
            .order_by(AccountExport.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if export := exports.first():
            export.attempt_count += 1
            export.next_attempt_at = now + ATTEMPT_TIMEOUT
        return export


async def build_export(resources: Resources, *, export: AccountExport) -> None:
    with TemporaryDirectory() as directory:
        path = Path(directory, export.file_name)
        await write_archive(resources, user_id=export.user_id, output_path=path)
        size_bytes = path.stat().st_size  # noqa: ASYNC240
        archive_id = await storage.write_files(resources.media_store, {MediaSize.ORIGINAL: path})
    async with open_transaction(resources) as session:
        is_completed = await complete_export(
            session, export=export, archive_id=archive_id, size_bytes=size_bytes
        )
    if not is_completed:
        await storage.erase_files(resources.media_store, archive_id)


async def complete_export(
    session: AsyncSession, *, export: AccountExport, archive_id: UUID, size_bytes: int
) -> bool:
    """Return False if the account was deleted, or another attempt finished, in the meantime."""
    user = await lock_user(session, user_id=export.user_id)
    current_export = await session.get(AccountExport, export.id, with_for_update=True)
    if current_export is None or current_export.status == ExportStatus.READY:
        return False
    session.add(
        Media(
            id=archive_id,
            owner_id=user.id,
            purpose=MediaPurpose.EXPORT,
            content_type=ARCHIVE_CONTENT_TYPE,
            reference_count=1,
        )
    )
    await session.flush()
    current_export.status = ExportStatus.READY
    current_export.archive_id = archive_id
    current_export.size_bytes = size_bytes
    current_export.expires_at = get_current_time() + EXPORT_LIFETIME
    payload = ExportReadyPayload()
    await notify_user(session, user_id=user.id, payload=payload)
    await send_notification_mail(
        session, user=user, payload=payload, content=EXPORT_READY_MAILS[user.language]
    )
    return True
