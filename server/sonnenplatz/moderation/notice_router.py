from uuid import UUID

from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.database import SessionDependency
from sonnenplatz.moderation import notices
from sonnenplatz.moderation.schemas import DecisionNotice, ReportOutcome
from sonnenplatz.resources import ResourcesDependency

router = APIRouter(tags=["reports"])


@router.get("/measures/{measure_id}")
async def get_measure(
    measure_id: UUID, session: SessionDependency, resources: ResourcesDependency, user: CurrentUser
) -> DecisionNotice:
    """Return a measure against the signed-in user."""
    return await notices.get_measure_notice(
        session, resources.settings, entry_id=measure_id, user_id=user.id
    )


@router.get("/reports/{report_id}/outcome")
async def get_report_outcome(
    report_id: UUID, session: SessionDependency, resources: ResourcesDependency, user: CurrentUser
) -> ReportOutcome:
    """Return the decision on a report of the signed-in user."""
    return await notices.get_outcome_notice(
        session, resources.settings, report_id=report_id, reporter_id=user.id
    )
