import re

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.idempotency import find_replayed_row
from sonnenplatz.languages import Language
from sonnenplatz.listings.access import find_public_listing
from sonnenplatz.listings.models import Listing
from sonnenplatz.mail.service import queue_mail
from sonnenplatz.proofs.models import Proof
from sonnenplatz.proofs.service import find_proof_by_token
from sonnenplatz.reports.mails import build_receipt_mail
from sonnenplatz.reports.models import Report, ReportTargetType
from sonnenplatz.reports.schemas import WebReportForm
from sonnenplatz.reports.service import store_report
from sonnenplatz.reports.snapshots import copy_listing, copy_proof

LISTING_LINK_PATTERN = re.compile(r"/share/listing/([0-9a-f-]{36})")
PROOF_LINK_PATTERN = re.compile(r"/share/proof/([\w-]+)")


async def create_web_report(session: AsyncSession, *, form: WebReportForm) -> Report:
    web_reports = select(Report).where(Report.reporter_id.is_(None))
    if replayed_report := await find_replayed_row(session, web_reports, client_id=form.client_id):
        return replayed_report
    report = Report(
        client_id=form.client_id,
        snapshot=[],
        reason=form.reason,
        details=form.details,
        location=form.location,
        reporter_name=form.name,
        reporter_email=form.email,
    )
    if listing := await find_linked_listing(session, location=form.location):
        report.target_type, report.target_id = ReportTargetType.LISTING, listing.id
        report.snapshot = [copy_listing(listing)]
    elif proof := await find_linked_proof(session, location=form.location):
        report.target_type, report.target_id = ReportTargetType.PROOF, proof.id
        report.snapshot = [copy_proof(proof)]
    await store_report(session, report)
    if form.email:
        content = build_receipt_mail(report, Language.GERMAN)
        queue_mail(session, recipient=form.email, language=Language.GERMAN, content=content)
    return report


async def find_linked_listing(session: AsyncSession, *, location: str) -> Listing | None:
    match = LISTING_LINK_PATTERN.search(location)
    return await find_public_listing(session, listing_id=match[1]) if match else None


async def find_linked_proof(session: AsyncSession, *, location: str) -> Proof | None:
    match = PROOF_LINK_PATTERN.search(location)
    return await find_proof_by_token(session, token=match[1]) if match else None
