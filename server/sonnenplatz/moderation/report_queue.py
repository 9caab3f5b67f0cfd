"""What moderators read: the open counts, the report queue and one report with its history."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.clock import get_current_time
from sonnenplatz.moderation import decisions, log, report_queries
from sonnenplatz.moderation.actions import MEASURE_ACTIONS
from sonnenplatz.moderation.models import LogEntry, ReportDecision
from sonnenplatz.moderation.schemas import (
    LogEntryDetail,
    ModerationOverview,
    ReportAttributes,
    ReportReview,
    ReportSummary,
    SnapshotItemDetail,
)
from sonnenplatz.moderation.species_requests import select_species_requests
from sonnenplatz.pagination import Page, PageRequest, fetch_page
from sonnenplatz.photo_events.models import PhotoEvent
from sonnenplatz.reports.models import Report, ReportStatus, SnapshotItem
from sonnenplatz.verification.models import VerificationRequest, VerificationStatus

MAX_RELATED_ROW_COUNT = 20


async def build_overview(session: AsyncSession) -> ModerationOverview:
    open_reports = select(Report.id).filter_by(status=ReportStatus.OPEN)
    pending_requests = select(VerificationRequest.id).filter_by(status=VerificationStatus.PENDING)
    judging_events = select(PhotoEvent.id).where(
        PhotoEvent.decided_at.is_(None),
        PhotoEvent.deleted_at.is_(None),
        PhotoEvent.ends_at <= get_current_time(),
    )
    return ModerationOverview(
        open_report_count=await count_rows(session, open_reports),
        pending_verification_count=await count_rows(session, pending_requests),
        judging_event_count=await count_rows(session, judging_events),
        species_request_count=await count_rows(session, select_species_requests()),
    )


async def count_rows(session: AsyncSession, statement: Select[*tuple[Any, ...]]) -> int:
    return (await session.scalars(select(func.count()).select_from(statement.subquery()))).one()


async def fetch_report_page(
    session: AsyncSession, *, status: ReportStatus, page: PageRequest
) -> Page[ReportSummary]:
    reports, next_cursor = await fetch_page(
        session,
        report_queries.select_reports().where(Report.status == status),
        timestamp_column=Report.created_at,
        id_column=Report.id,
        page=page,
        is_oldest_first=status == ReportStatus.OPEN,
    )
    users_by_id = await load_users(session, reports)
    return Page(
        items=[build_summary(report, users_by_id) for report in reports], next_cursor=next_cursor
    )


async def build_review(session: AsyncSession, *, report: Report, moderator: User) -> ReportReview:
    users_by_id = await load_users(session, [report])
    author = await report_queries.find_author(session, report=report)
    other_reports = await session.scalars(
        report_queries.select_other_open_reports(report)
        .order_by(Report.created_at)
        .limit(MAX_RELATED_ROW_COUNT)
    )
    is_decision = LogEntry.id.in_(
        select(ReportDecision.log_entry_id).filter_by(report_id=report.id)
    )
    measures = log.select_entries().where(LogEntry.action.in_(MEASURE_ACTIONS), ~is_decision)
    actions = await decisions.find_available_actions(session, report=report, moderator=moderator)
    return ReportReview(
        **dict(build_summary(report, users_by_id)),
        target_id=report.target_id,
        context=[build_item(item, users_by_id) for item in report.snapshot[:-1]],
        reporter=users_by_id.get(report.reporter_id),
        reporter_name=report.reporter_name,
        reporter_email=report.reporter_email,
        is_author_suspended=bool(author and author.suspended_at),
        other_open_reports=[ReportAttributes.model_validate(other) for other in other_reports],
        decisions=await list_latest_entries(session, log.select_entries().where(is_decision)),
        earlier_measures=(
            await list_latest_entries(session, measures.filter_by(affected_user_id=author.id))
            if author
            else []
        ),
        available_actions=list(actions),
    )


async def list_latest_entries(
    session: AsyncSession, statement: Select[LogEntry]
) -> list[LogEntryDetail]:
    entries = await session.scalars(
        statement.order_by(LogEntry.created_at.desc()).limit(MAX_RELATED_ROW_COUNT)
    )
    return [LogEntryDetail.model_validate(entry) for entry in entries]


async def load_users(
    session: AsyncSession, reports: Collection[Report]
) -> dict[UUID | None, UserSummary]:
    """Return the reporters and the authors of `reports` by id."""
    user_ids = {report.reporter_id for report in reports}
    user_ids |= {item.author_id for report in reports for item in report.snapshot}
    users = await session.scalars(select(User).where(User.id.in_(user_ids - {None})))
    return {user.id: UserSummary.model_validate(user) for user in users}


def build_summary(report: Report, users_by_id: dict[UUID | None, UserSummary]) -> ReportSummary:
    return ReportSummary(
        **dict(ReportAttributes.model_validate(report)),
        target=build_item(report.snapshot[-1], users_by_id) if report.snapshot else None,
    )


def build_item(
    item: SnapshotItem, users_by_id: dict[UUID | None, UserSummary]
) -> SnapshotItemDetail:
    return SnapshotItemDetail(
        id=item.id,
        author=users_by_id.get(item.author_id),
        text=item.text,
        photo_ids=item.photo_ids,
        written_at=item.written_at,
    )
