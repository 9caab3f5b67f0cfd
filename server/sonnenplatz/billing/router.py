from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.billing.plans import build_plans
from sonnenplatz.billing.schemas import Entitlement, Plan
from sonnenplatz.billing.service import derive_entitlement
from sonnenplatz.database import SessionDependency
from sonnenplatz.resources import ResourcesDependency

router = APIRouter(prefix="/billing", tags=["billing"])


@router.get("/plans")
async def list_plans(resources: ResourcesDependency, _user: CurrentUser) -> list[Plan]:
    """Return one plan per tier, lowest first."""
    return build_plans(resources.settings)


@router.get("/entitlement")
async def get_entitlement(session: SessionDependency, user: CurrentUser) -> Entitlement:
    return await derive_entitlement(session, user_id=user.id)
