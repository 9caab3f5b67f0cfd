"""Which decisions a report allows, and what each of them does."""

from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sonnenplatz.accounts.models import User
from sonnenplatz.chat.models import Message
from sonnenplatz.community.models import Post
from sonnenplatz.config import Settings
from sonnenplatz.listings.models import Listing, ListingStatus
from sonnenplatz.moderation import log, notices
from sonnenplatz.moderation.actions import MEASURE_ACTIONS, REMOVAL_ACTIONS
from sonnenplatz.moderation.badges import find_approved_request_id
from sonnenplatz.moderation.errors import DecisionUnavailableError, SelfSuspensionError
from sonnenplatz.moderation.models import LogEntry, ModerationAction, ReportDecision
from sonnenplatz.moderation.removals import remove_content
from sonnenplatz.moderation.report_queries import (
    find_author,
    get_report,
    select_other_open_reports,
)
from sonnenplatz.moderation.schemas import DecisionRequest
from sonnenplatz.moderation.suspensions import suspend_user
from sonnenplatz.photo_events.models import EventEntry
from sonnenplatz.proofs.lifecycle import revoke_proof
from sonnenplatz.proofs.models import Proof
from sonnenplatz.ratings.models import Rating
from sonnenplatz.reports.models import Report, ReportStatus, ReportTargetType
from sonnenplatz.verification.review import withdraw_badge

# The measure against each kind of content, and the ids of the rows that it can still apply to.
CONTENT_MEASURES = {
    ReportTargetType.LISTING: (
        ModerationAction.REMOVE_LISTING,
        select(Listing.id)
        .filter_by(deleted_at=None)
        .where(Listing.status != ListingStatus.REMOVED),
    ),
    ReportTargetType.POST: (
        ModerationAction.REMOVE_POST,
        select(Post.id).filter_by(deleted_at=None, removed_at=None),
    ),
    ReportTargetType.MESSAGE: (
        ModerationAction.REMOVE_MESSAGE,
        select(Message.id).filter_by(removed_at=None),
    ),
    ReportTargetType.RATING: (
        ModerationAction.REMOVE_RATING,
        select(Rating.id).filter_by(removed_at=None),
    ),
    ReportTargetType.EVENT_ENTRY: (
        ModerationAction.REMOVE_EVENT_ENTRY,
        select(EventEntry.id).filter_by(removed_at=None),
    ),
    ReportTargetType.PROOF: (
        ModerationAction.REVOKE_PROOF,
        select(Proof.id).filter_by(revoked_at=None),
    ),
}
ACCOUNT_ACTIONS = {ModerationAction.SUSPEND_USER, ModerationAction.WITHDRAW_BADGE}


async def find_available_actions(
    session: AsyncSession, *, report: Report, moderator: User
) -> dict[ModerationAction, UUID]:
    """Return each available action, in display order, with the id of the row that it changes.

    A resolved report still allows measures, so that a removal can be followed by a suspension.
    """
    target_ids: dict[ModerationAction, UUID] = {}
    if report.target_type in CONTENT_MEASURES:
        action, eligible_ids = CONTENT_MEASURES[report.target_type]
        if content_id := await session.scalar(eligible_ids.filter_by(id=report.target_id)):
            target_ids[action] = content_id
    author = await find_author(session, report=report)
    if author and not author.is_deleted:
        if request_id := await find_approved_request_id(session, user_id=author.id):
            target_ids[ModerationAction.WITHDRAW_BADGE] = request_id
        if author.suspended_at is None and author.id != moderator.id:
            target_ids[ModerationAction.SUSPEND_USER] = author.id
    if report.status == ReportStatus.OPEN and author is not moderator:
        target_ids[ModerationAction.DISMISS_REPORT] = report.id
        target_ids[ModerationAction.CLOSE_REPORT] = report.id
    return target_ids


async def decide_report(
    session: AsyncSession,
    settings: Settings,
    *,
    report_id: UUID,
    moderator: User,
    request: DecisionRequest,
) -> LogEntry:
    if replayed_entry := await log.find_replayed_entry(session, moderator, request.client_id):
        return replayed_entry
    await log.lock_log(session)
    report = await get_report(session, report_id=report_id)
    author = await find_author(session, report=report)
    if request.action == ModerationAction.SUSPEND_USER and author is moderator:
        raise SelfSuspensionError(f"Moderator {moderator.id} is the author of the target")
    target_ids = await find_available_actions(session, report=report, moderator=moderator)
    if request.action not in target_ids:
        raise DecisionUnavailableError(f"Report {report_id} does not allow {request.action}")

    entry = await log.record_action(
        session,
        request.action,
        moderator=moderator,
        target_id=target_ids[request.action],
        target_label="" if request.action in ACCOUNT_ACTIONS else build_target_label(report),
        affected_user_id=author.id if author else None,
        reason=request.reason,
        client_id=request.client_id,
    )
    reports = [report, *await session.scalars(select_other_open_reports(report))]
    session.add_all(
        ReportDecision(report_id=decided_report.id, log_entry_id=entry.id)
        for decided_report in reports
    )
    if entry.action in MEASURE_ACTIONS:
        await apply_measure(session, entry)
        await notices.notify_affected_user(session, settings, entry=entry)
    for decided_report in reports:
        if decided_report.status == ReportStatus.OPEN:
            decided_report.status = ReportStatus.RESOLVED
            await notices.notify_reporter(session, settings, report=decided_report, entry=entry)
    return entry


def build_target_label(report: Report) -> str:
    if report.target_type == ReportTargetType.USER:
        return ""
    if not report.snapshot:
        return report.location
    text = report.snapshot[-1].text
    has_title_line = report.target_type in {ReportTargetType.LISTING, ReportTargetType.PROOF}
    return text.partition("\n")[0] if has_title_line else text


async def apply_measure(session: AsyncSession, entry: LogEntry) -> None:
    if entry.action in REMOVAL_ACTIONS:
        await remove_content(session, entry)
    elif entry.action == ModerationAction.REVOKE_PROOF:
        await revoke_proof(session, proof=await session.get_one(Proof, entry.target_id))
    elif entry.action == ModerationAction.SUSPEND_USER:
        await suspend_user(session, entry)
    elif entry.action == ModerationAction.WITHDRAW_BADGE:
        await withdraw_badge(session, request_id=entry.get_target_id(), note=entry.reason)


async def reopen_reports(session: AsyncSession, entry: LogEntry) -> None:
    """Reopen the reports of `entry`, except those that their reporter has sent again."""
    duplicate = aliased(Report)
    has_open_duplicate = exists().where(
        duplicate.status == ReportStatus.OPEN,
        duplicate.reporter_id == Report.reporter_id,
        duplicate.target_id == Report.target_id,
    )
    report_ids = select(ReportDecision.report_id).filter_by(log_entry_id=entry.id)
    await session.execute(
        update(Report)
        .where(Report.id.in_(report_ids), ~has_open_duplicate)
        .values(status=ReportStatus.OPEN)
    )
