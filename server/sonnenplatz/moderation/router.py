from uuid import UUID

from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentModerator
from sonnenplatz.database import SessionDependency
from sonnenplatz.moderation import decisions, log, report_queries, report_queue, undo
from sonnenplatz.moderation.schemas import (
    DecisionRequest,
    LogEntryDetail,
    LogEntryReview,
    ModerationOverview,
    ReportReview,
    ReportSummary,
    UndoRequest,
)
from sonnenplatz.pagination import Page, PageDependency
from sonnenplatz.reports.models import ReportStatus
from sonnenplatz.resources import ResourcesDependency
from sonnenplatz.schemas import ShortText

router = APIRouter(prefix="/moderation", tags=["moderation"])


@router.get("/overview")
async def get_moderation_overview(
    session: SessionDependency, _moderator: CurrentModerator
) -> ModerationOverview:
    return await report_queue.build_overview(session)


@router.get("/reports")
async def list_reports(
    session: SessionDependency,
    page: PageDependency,
    _moderator: CurrentModerator,
    status: ReportStatus = ReportStatus.OPEN,
) -> Page[ReportSummary]:
    """Return the open reports, oldest first, or the resolved ones, newest first."""
    return await report_queue.fetch_report_page(session, status=status, page=page)


@router.get("/reports/{report_id}")
async def get_report(
    report_id: UUID, session: SessionDependency, moderator: CurrentModerator
) -> ReportReview:
    report = await report_queries.get_report(session, report_id=report_id)
    return await report_queue.build_review(session, report=report, moderator=moderator)


@router.post("/reports/{report_id}/decisions", status_code=201)
async def decide_report(
    report_id: UUID,
    body: DecisionRequest,
    session: SessionDependency,
    resources: ResourcesDependency,
    moderator: CurrentModerator,
) -> LogEntryDetail:
    """Apply the decision and resolve every open report about the same target."""
    entry = await decisions.decide_report(
        session, resources.settings, report_id=report_id, moderator=moderator, request=body
    )
    return LogEntryDetail.model_validate(await log.get_entry(session, entry_id=entry.id))


@router.get("/log")
async def list_log_entries(
    session: SessionDependency,
    page: PageDependency,
    _moderator: CurrentModerator,
    reference: ShortText = "",
) -> Page[LogEntryDetail]:
    """Return the log, newest first. `reference` is the number of an entry or of its report."""
    entries, next_cursor = await log.list_entries(session, reference=reference, page=page)
    items = [LogEntryDetail.model_validate(entry) for entry in entries]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/log/{entry_id}")
async def get_log_entry(
    entry_id: UUID, session: SessionDependency, _moderator: CurrentModerator
) -> LogEntryReview:
    entry = await log.get_entry(session, entry_id=entry_id)
    return await undo.build_entry_review(session, entry=entry)


@router.post("/log/{entry_id}/undo", status_code=204)
async def undo_log_entry(
    entry_id: UUID,
    body: UndoRequest,
    session: SessionDependency,
    resources: ResourcesDependency,
    moderator: CurrentModerator,
) -> None:
    await undo.undo_entry(
        session, resources.settings, entry_id=entry_id, moderator=moderator, reason=body.reason
    )
