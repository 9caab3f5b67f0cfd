from uuid import UUID

from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.database import SessionDependency
from sonnenplatz.expos import service
from sonnenplatz.expos.schemas import ExpoDetail
from sonnenplatz.pagination import Page, PageDependency

router = APIRouter(prefix="/expos", tags=["expos"])


@router.get("")
async def list_expos(
    session: SessionDependency, user: CurrentUser, page: PageDependency
) -> Page[ExpoDetail]:
    """Return the running and upcoming expos, earliest first."""
    statement = service.select_upcoming_expos()
    return await service.fetch_expo_page(session, statement, viewer=user, page=page)


@router.get("/{expo_id}")
async def get_expo(session: SessionDependency, user: CurrentUser, expo_id: UUID) -> ExpoDetail:
    expo = await service.get_upcoming_expo(session, expo_id=expo_id)
    return service.build_expo_detail(expo, viewer=user)
