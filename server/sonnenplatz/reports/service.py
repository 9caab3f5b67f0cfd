from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.service import lock_user
from sonnenplatz.idempotency import find_replayed_row
from sonnenplatz.media.restrictions import mark_media_reported
from sonnenplatz.media.service import retain_media
from sonnenplatz.notifications.payloads import ReportReceiptPayload
from sonnenplatz.notifications.service import notify_user, send_notification_mail
from sonnenplatz.reports.errors import AlreadyReportedError, OwnContentReportError
from sonnenplatz.reports.mails import build_receipt_mail
from sonnenplatz.reports.models import Report, ReportStatus
from sonnenplatz.reports.schemas import ReportCreate
from sonnenplatz.reports.snapshots import capture_snapshot


async def create_report(session: AsyncSession, *, reporter: User, body: ReportCreate) -> Report:
    own_reports = select(Report).where(Report.reporter_id == reporter.id)
    if replayed_report := await find_replayed_row(session, own_reports, client_id=body.client_id):
        return replayed_report
    await lock_user(session, user_id=reporter.id)
    open_reports = own_reports.filter_by(
        target_type=body.target_type, target_id=body.target_id, status=ReportStatus.OPEN
    )
    if open_report := await session.scalar(open_reports):
        raise AlreadyReportedError(f"Report {open_report.id} about this target is still open")

    snapshot = await capture_snapshot(
        session, target_type=body.target_type, target_id=body.target_id, reporter_id=reporter.id
    )
    if snapshot[-1].author_id == reporter.id:
        raise OwnContentReportError(f"The reporter is the author of {body.target_id}")
    report = Report(reporter_id=reporter.id, snapshot=snapshot, **body.model_dump(by_alias=False))
    await store_report(session, report)
    await send_receipt(session, report=report, reporter=reporter)
    return report


async def store_report(session: AsyncSession, report: Report) -> None:
    """Save `report` and keep the photos of its snapshot, even if their author removes them."""
    session.add(report)
    await session.flush()
    photo_ids = [photo_id for item in report.snapshot for photo_id in item.photo_ids]
    await retain_media(session, media_ids=photo_ids)
    await mark_media_reported(session, media_ids=photo_ids)


async def send_receipt(session: AsyncSession, *, report: Report, reporter: User) -> None:
    payload = ReportReceiptPayload(report_id=report.id)
    content = build_receipt_mail(report, reporter.language)
    await notify_user(session, user_id=reporter.id, payload=payload)
    await send_notification_mail(session, user=reporter, payload=payload, content=content)
