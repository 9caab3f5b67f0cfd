import re

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.idempotency import find_replayed_row
from sonnenplatz.languages import Language
from sonnenplatz.listings.models import Listing
from sonnenplatz.mail.service import queue_mail
from sonnenplatz.reports.mails import build_receipt_mail
from sonnenplatz.reports.models import Report, ReportTargetType
from sonnenplatz.reports.schemas import WebReportForm
from sonnenplatz.reports.service import store_report
from sonnenplatz.reports.snapshots import copy_listing
from sonnenplatz.sharing.pages import find_public_listing

LISTING_LINK_PATTERN = re.compile(r"/share/listing/([0-9a-f-]{36})")


async def create_web_report(session: AsyncSession, *, form: WebReportForm) -> Report:
    web_reports = select(Report).where(Report.reporter_id.is_(None))
    if replayed_report := await find_replayed_row(session, web_reports, client_id=form.client_id):
        return replayed_report
    listing = await find_linked_listing(session, location=form.location)
    report = Report(
        client_id=form.client_id,
        target_type=ReportTargetType.LISTING if listing else None,
        target_id=listing.id if listing else None,
        snapshot=[copy_listing(listing)] if listing else [],
        reason=form.reason,
        details=form.details,
        location=form.location,
        reporter_name=form.name,
        reporter_email=form.email,
    )
    await store_report(session, report)
    if form.email:
        content = build_receipt_mail(report, Language.GERMAN)
        queue_mail(session, recipient=form.email, language=Language.GERMAN, content=content)
    return report


async def find_linked_listing(session: AsyncSession, *, location: str) -> Listing | None:
    match = LISTING_LINK_PATTERN.search(location)
    return await find_public_listing(session, listing_id=match[1]) if match else None
