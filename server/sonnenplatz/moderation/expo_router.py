from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sonnenplatz.accounts.dependencies import CurrentModerator
from sonnenplatz.database import SessionDependency
from sonnenplatz.expos import service
from sonnenplatz.expos.schemas import CreateExpoRequest, ExpoContent, ExpoDetail
from sonnenplatz.moderation import expo_editing
from sonnenplatz.pagination import Page, PageDependency

router = APIRouter(prefix="/moderation/expos", tags=["moderation"])


@router.get("")
async def list_managed_expos(
    session: SessionDependency,
    moderator: CurrentModerator,
    page: PageDependency,
    is_past: Annotated[bool, Query(alias="isPast")] = False,
) -> Page[ExpoDetail]:
    """Return the upcoming expos, earliest first, or the past ones, latest first."""
    statement = service.select_past_expos() if is_past else service.select_upcoming_expos()
    return await service.fetch_expo_page(
        session, statement, viewer=moderator, page=page, is_descending=is_past
    )


@router.post("", status_code=201)
async def create_expo(
    session: SessionDependency, moderator: CurrentModerator, body: CreateExpoRequest
) -> ExpoDetail:
    expo = await expo_editing.create_expo(session, moderator=moderator, request=body)
    return service.build_expo_detail(expo, viewer=moderator)


@router.get("/{expo_id}")
async def get_managed_expo(
    session: SessionDependency, moderator: CurrentModerator, expo_id: UUID
) -> ExpoDetail:
    expo = await service.get_any_expo(session, expo_id=expo_id)
    return service.build_expo_detail(expo, viewer=moderator)


@router.put("/{expo_id}")
async def update_expo(
    session: SessionDependency, moderator: CurrentModerator, expo_id: UUID, body: ExpoContent
) -> ExpoDetail:
    expo = await expo_editing.update_expo(
        session, moderator=moderator, expo_id=expo_id, content=body
    )
    return service.build_expo_detail(expo, viewer=moderator)


@router.delete("/{expo_id}", status_code=204)
async def delete_expo(
    session: SessionDependency, moderator: CurrentModerator, expo_id: UUID
) -> None:
    await expo_editing.delete_expo(session, moderator=moderator, expo_id=expo_id)
