from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.accounts.rate_limits import limit_by_user
from sonnenplatz.database import SessionDependency
from sonnenplatz.reports import service
from sonnenplatz.reports.schemas import ReportCreate, ReportReceipt

router = APIRouter(prefix="/reports", tags=["reports"])


@router.post("", status_code=201, dependencies=[limit_by_user("report", "30/hour")])
async def create_report(
    body: ReportCreate, user: CurrentUser, session: SessionDependency
) -> ReportReceipt:
    report = await service.create_report(session, reporter=user, body=body)
    return ReportReceipt.model_validate(report)
