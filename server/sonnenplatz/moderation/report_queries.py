from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from sonnenplatz.accounts.models import User
from sonnenplatz.errors import NotFoundError
from sonnenplatz.reports.models import Report, ReportStatus


def select_reports() -> Select[Report]:
    return select(Report).options(selectinload(Report.snapshot))


async def get_report(session: AsyncSession, *, report_id: UUID) -> Report:
    report = await session.scalar(select_reports().where(Report.id == report_id))
    if report is None:
        raise NotFoundError(f"Report {report_id} does not exist")
    return report


async def find_author(session: AsyncSession, *, report: Report) -> User | None:
    author_id = report.snapshot[-1].author_id if report.snapshot else None
    return await session.get(User, author_id) if author_id else None


def select_other_open_reports(report: Report) -> Select[Report]:
    return select_reports().where(
        Report.id != report.id,
        Report.status == ReportStatus.OPEN,
        Report.target_id.is_not(None),
        Report.target_id == report.target_id,
        Report.target_type == report.target_type,
    )
