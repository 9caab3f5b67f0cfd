"""What reporters and affected users learn about a decision."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.config import Settings
from sonnenplatz.errors import NotFoundError
from sonnenplatz.languages import Language
from sonnenplatz.mail.service import queue_mail
from sonnenplatz.moderation.actions import DISMISSAL_ACTIONS, MEASURE_ACTIONS
from sonnenplatz.moderation.mails import build_measure_mail, build_outcome_mail
from sonnenplatz.moderation.models import LogEntry, ModerationAction, ReportDecision
from sonnenplatz.moderation.schemas import DecisionNotice, ReportAttributes, ReportOutcome
from sonnenplatz.notifications.payloads import MeasurePayload, ReportOutcomePayload
from sonnenplatz.notifications.service import notify_user, send_notification_mail
from sonnenplatz.reports.models import Report

# `verification.notifications` announces a withdrawn or restored badge.
ANNOUNCED_ACTIONS = MEASURE_ACTIONS - {ModerationAction.WITHDRAW_BADGE}


def build_measure_notice(settings: Settings, entry: LogEntry) -> DecisionNotice:
    return DecisionNotice(
        reference=entry.reference,
        action=entry.action,
        target_label=entry.target_label,
        reason=entry.reason,
        created_at=entry.created_at,
        undone_at=entry.undone_at,
        undo_reason=entry.undo_reason,
        objection_email=settings.operator_email,
    )


def build_outcome_notice(settings: Settings, report: Report, entry: LogEntry) -> ReportOutcome:
    """Omit the removed text and the reasons that are addressed to the affected user."""
    return ReportOutcome(
        report=ReportAttributes.model_validate(report),
        reference=report.reference,
        action=entry.action,
        target_label="",
        reason=entry.reason if entry.action in DISMISSAL_ACTIONS else "",
        created_at=entry.created_at,
        undone_at=entry.undone_at,
        undo_reason="",
        objection_email=settings.operator_email,
    )


async def get_measure_notice(
    session: AsyncSession, settings: Settings, *, entry_id: UUID, user_id: UUID
) -> DecisionNotice:
    entry = await session.scalar(
        select(LogEntry)
        .filter_by(id=entry_id, affected_user_id=user_id)
        .where(LogEntry.action.in_(MEASURE_ACTIONS))
    )
    if entry is None:
        raise NotFoundError(f"Measure {entry_id} does not exist")
    return build_measure_notice(settings, entry)


async def get_outcome_notice(
    session: AsyncSession, settings: Settings, *, report_id: UUID, reporter_id: UUID
) -> ReportOutcome:
    rows = await session.execute(
        select(Report, LogEntry)
        .join(ReportDecision, ReportDecision.report_id == Report.id)
        .join(LogEntry, LogEntry.id == ReportDecision.log_entry_id)
        .where(Report.id == report_id, Report.reporter_id == reporter_id)
        # The latest decision that is in force, or else the latest undone one.
        .order_by(LogEntry.undone_at.is_not(None), LogEntry.created_at.desc())
    )
    row = rows.first()
    if row is None:
        raise NotFoundError(f"Report {report_id} has no outcome")
    return build_outcome_notice(settings, *row)


async def notify_affected_user(
    session: AsyncSession, settings: Settings, *, entry: LogEntry
) -> None:
    """Announce the measure of `entry` or, if `entry` is undone, its end."""
    if entry.action not in ANNOUNCED_ACTIONS or entry.affected_user_id is None:
        return
    user = await session.get_one(User, entry.affected_user_id)
    is_undone = entry.undone_at is not None
    payload = MeasurePayload(measure_id=entry.id, is_undone=is_undone)
    excerpt = entry.undo_reason if is_undone else entry.reason
    await notify_user(session, user_id=user.id, payload=payload, excerpt=excerpt)

    content = build_measure_mail(build_measure_notice(settings, entry), user.language)
    if entry.action == ModerationAction.SUSPEND_USER and user.email:
        # A suspended user cannot open the app, so even an unconfirmed address gets this mail.
        queue_mail(session, recipient=user.email, language=user.language, content=content)
    else:
        await send_notification_mail(session, user=user, payload=payload, content=content)


async def notify_reporter(
    session: AsyncSession, settings: Settings, *, report: Report, entry: LogEntry
) -> None:
    notice = build_outcome_notice(settings, report, entry)
    if report.reporter_id:
        user = await session.get_one(User, report.reporter_id)
        payload = ReportOutcomePayload(
            report_id=report.id, has_measure=entry.action in MEASURE_ACTIONS
        )
        content = build_outcome_mail(notice, user.language)
        await notify_user(session, user_id=user.id, payload=payload, excerpt=notice.reason)
        await send_notification_mail(session, user=user, payload=payload, content=content)
    elif report.reporter_email:
        language = Language.GERMAN
        content = build_outcome_mail(notice, language)
        queue_mail(session, recipient=report.reporter_email, language=language, content=content)
