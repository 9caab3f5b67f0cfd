import logging
from datetime import timedelta

from sqlalchemy import select

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.service import lock_user
from sonnenplatz.clock import get_current_time
from sonnenplatz.database import open_transaction
from sonnenplatz.privacy.deletion import anonymize_user
from sonnenplatz.privacy.erasure import erase_user_content
from sonnenplatz.privacy.export_jobs import build_export, claim_due_export
from sonnenplatz.privacy.exports import delete_exports
from sonnenplatz.privacy.models import AccountExport
from sonnenplatz.resources import Resources
from sonnenplatz.worker import register_task

logger = logging.getLogger(__name__)

LATE_WRITE_SCAN_WINDOW = timedelta(days=1)


@register_task(period=timedelta(minutes=1))
async def build_due_exports(resources: Resources) -> None:
    while export := await claim_due_export(resources):
        try:
            await build_export(resources, export=export)
        except Exception:
            logger.exception("Attempt %d of export %s failed", export.attempt_count, export.id)


@register_task(period=timedelta(hours=1))
async def delete_expired_exports(resources: Resources) -> None:
    async with open_transaction(resources) as session:
        await delete_exports(session, AccountExport.expires_at <= get_current_time())


@register_task(period=timedelta(hours=1))
async def erase_late_writes(resources: Resources) -> None:
    """Erase what a request stored that was still running when its account was deleted."""
    cutoff = get_current_time() - LATE_WRITE_SCAN_WINDOW
    async with open_transaction(resources) as session:
        user_ids = list(await session.scalars(select(User.id).where(User.deleted_at > cutoff)))
    for user_id in user_ids:
        async with open_transaction(resources) as session:
            anonymize_user(await lock_user(session, user_id=user_id))
            await erase_user_content(session, user_id=user_id)
