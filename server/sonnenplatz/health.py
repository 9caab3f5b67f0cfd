from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from sonnenplatz.database import SessionDependency
from sonnenplatz.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: SessionDependency) -> Health:
    """Succeeds when the process can query its database."""
    await session.execute(select(1))
    return Health()
