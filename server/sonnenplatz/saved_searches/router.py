from uuid import UUID

from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.database import SessionDependency
from sonnenplatz.saved_searches import service
from sonnenplatz.saved_searches.schemas import SavedSearchDetail, SavedSearchList, SaveSearchRequest

router = APIRouter(prefix="/saved-searches", tags=["saved-searches"])


@router.get("")
async def list_saved_searches(session: SessionDependency, user: CurrentUser) -> SavedSearchList:
    searches = await service.list_saved_searches(session, user_id=user.id)
    items = [SavedSearchDetail.model_validate(search) for search in searches]
    return SavedSearchList(items=items, limit=service.MAX_SAVED_SEARCH_COUNT)


@router.post("", status_code=201)
async def save_search(
    body: SaveSearchRequest, session: SessionDependency, user: CurrentUser
) -> SavedSearchDetail:
    search = await service.save_search(session, user=user, request=body)
    return SavedSearchDetail.model_validate(search)


@router.delete("/{search_id}", status_code=204)
async def delete_saved_search(
    search_id: UUID, session: SessionDependency, user: CurrentUser
) -> None:
    await service.delete_saved_search(session, user_id=user.id, search_id=search_id)
