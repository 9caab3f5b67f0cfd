from uuid import UUID

from sqlalchemy import ColumnElement, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.service import lock_user
from sonnenplatz.clock import get_current_time
from sonnenplatz.media.service import detach_media
from sonnenplatz.notifications.models import Notification
from sonnenplatz.notifications.payloads import ExportReadyPayload
from sonnenplatz.privacy.errors import ExportTooSoonError
from sonnenplatz.privacy.models import AccountExport, ExportStatus


async def find_export(session: AsyncSession, *, user_id: UUID) -> AccountExport | None:
    """Return the export of `user_id` unless it has expired."""
    exports = await session.scalars(
        select(AccountExport).where(
            AccountExport.user_id == user_id,
            or_(AccountExport.expires_at.is_(None), AccountExport.expires_at > get_current_time()),
        )
    )
    return exports.one_or_none()


async def request_export(session: AsyncSession, *, user_id: UUID, client_id: UUID) -> AccountExport:
    """Replace the export of `user_id` with a pending one. A pending export is returned as it is."""
    await lock_user(session, user_id=user_id)
    if export := await find_export(session, user_id=user_id):
        if export.client_id == client_id or export.status == ExportStatus.PENDING:
            return export
        if not export.can_renew:
            raise ExportTooSoonError(f"The next export is possible at {export.renewable_at}")
    await delete_exports(session, AccountExport.user_id == user_id)
    export = AccountExport(user_id=user_id, client_id=client_id)
    session.add(export)
    await session.flush()
    return export


async def delete_exports(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the exports that match `condition`, with their archives and notifications."""
    await session.execute(
        delete(Notification).where(
            Notification.payload == ExportReadyPayload().model_dump(mode="json"),
            Notification.user_id.in_(select(AccountExport.user_id).where(condition)),
        )
    )
    archive_ids = await session.scalars(
        delete(AccountExport).where(condition).returning(AccountExport.archive_id)
    )
    await detach_media(session, media_ids=[media_id for media_id in archive_ids if media_id])
