"""What reports and the log keep of a deleted account, and for how long."""

import re
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from sonnenplatz.accounts.models import User
from sonnenplatz.clock import get_current_time
from sonnenplatz.media.restrictions import set_media_withheld
from sonnenplatz.media.service import detach_media
from sonnenplatz.moderation.models import LogEntry
from sonnenplatz.reports.models import Report, ReportTargetType, SnapshotItem

# The privacy policy states 6 months, and no 6 calendar months are shorter than this.
RETENTION_PERIOD = timedelta(days=181)
REDACTION_MARK = "[…]"


async def pseudonymize_moderation_records(session: AsyncSession, *, user: User) -> set[UUID]:
    """Remove the name, e-mail address and imprint of `user` from reports and log entries.

    Call it before those columns of `user` are cleared. Returns the ids of the user's photos that
    snapshots keep as evidence. Only moderators can read them; the caller must not delete them.
    """
    identity_pattern = build_identity_pattern(user)
    authored_report_ids = select(SnapshotItem.report_id).where(SnapshotItem.author_id == user.id)
    is_reporter = or_(Report.reporter_id == user.id, Report.reporter_email == user.email)
    reports = await session.scalars(
        select(Report)
        .where(or_(is_reporter, Report.id.in_(authored_report_ids)))
        .options(selectinload(Report.snapshot))
    )
    retained_photo_ids: set[UUID] = set()
    for report in reports.all():
        if report.reporter_email == user.email:
            report.reporter_name = report.reporter_email = ""
        report.details = identity_pattern.sub(REDACTION_MARK, report.details)
        for item in report.snapshot:
            item.text = identity_pattern.sub(REDACTION_MARK, item.text)
            if item.author_id == user.id and report.target_type == ReportTargetType.USER:
                # The snapshot of a profile consists of identifying data.
                await detach_media(session, media_ids=item.photo_ids)
                item.text, item.photo_ids = "", []
            elif item.author_id == user.id:
                retained_photo_ids.update(item.photo_ids)

    for entry in await session.scalars(select(LogEntry).filter_by(affected_user_id=user.id)):
        entry.target_label = identity_pattern.sub(REDACTION_MARK, entry.target_label)
        entry.reason = identity_pattern.sub(REDACTION_MARK, entry.reason)
        entry.undo_reason = identity_pattern.sub(REDACTION_MARK, entry.undo_reason)

    await set_media_withheld(session, media_ids=retained_photo_ids, is_withheld=True)
    return retained_photo_ids


def build_identity_pattern(user: User) -> re.Pattern[str]:
    identifiers = [user.imprint, user.email, user.display_name]
    alternatives = "|".join(re.escape(identifier) for identifier in identifiers if identifier)
    return re.compile(rf"(?<!\w)(?:{alternatives})(?!\w)", re.IGNORECASE)


async def delete_expired_records(session: AsyncSession) -> None:
    """Delete the snapshots and log entries of accounts deleted over `RETENTION_PERIOD` ago."""
    user_ids = select(User.id).where(User.deleted_at < get_current_time() - RETENTION_PERIOD)
    is_authored = SnapshotItem.author_id.in_(user_ids)
    report_ids = list(
        await session.scalars(
            select(SnapshotItem.report_id).where(is_authored, SnapshotItem.position == 0)
        )
    )
    await delete_snapshot_items(session, or_(is_authored, SnapshotItem.report_id.in_(report_ids)))
    await session.execute(delete(Report).where(Report.id.in_(report_ids)))
    # Their reports about others stay as the evidence for measures, without their author and text.
    await session.execute(
        update(Report).where(Report.reporter_id.in_(user_ids)).values(reporter_id=None, details="")
    )
    await session.execute(delete(LogEntry).where(LogEntry.affected_user_id.in_(user_ids)))


async def delete_snapshot_items(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    photo_id_lists = await session.scalars(
        delete(SnapshotItem).where(condition).returning(SnapshotItem.photo_ids)
    )
    await detach_media(
        session, media_ids=[photo_id for photo_ids in photo_id_lists for photo_id in photo_ids]
    )
