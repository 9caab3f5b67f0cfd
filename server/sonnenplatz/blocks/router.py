from uuid import UUID

from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.accounts.rate_limits import limit_by_user
from sonnenplatz.blocks import service
from sonnenplatz.blocks.schemas import BlockedUser
from sonnenplatz.database import SessionDependency
from sonnenplatz.pagination import Page, PageDependency

router = APIRouter(tags=["blocks"])


@router.get("/blocks")
async def list_blocked_users(
    session: SessionDependency, user: CurrentUser, page: PageDependency
) -> Page[BlockedUser]:
    return await service.fetch_blocked_users_page(session, blocker_id=user.id, page=page)


@router.put(
    "/blocks/{user_id}", status_code=204, dependencies=[limit_by_user("block", "30/minute")]
)
async def block_user(user_id: UUID, session: SessionDependency, user: CurrentUser) -> None:
    await service.block_user(session, blocker_id=user.id, blocked_id=user_id)


@router.delete("/blocks/{user_id}", status_code=204)
async def unblock_user(user_id: UUID, session: SessionDependency, user: CurrentUser) -> None:
    await service.unblock_user(session, blocker_id=user.id, blocked_id=user_id)
