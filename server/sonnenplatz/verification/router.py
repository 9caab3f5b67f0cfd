from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.accounts.rate_limits import limit_by_user
from sonnenplatz.accounts.schemas import Account
from sonnenplatz.database import SessionDependency
from sonnenplatz.resources import ResourcesDependency
from sonnenplatz.verification import service
from sonnenplatz.verification.schemas import (
    MapVisibilityUpdate,
    Verification,
    VerificationCreate,
    VerificationOverview,
)

router = APIRouter(prefix="/account", tags=["verification"])


@router.get("/verification")
async def get_own_verification(
    user: CurrentUser, session: SessionDependency
) -> VerificationOverview:
    request = await service.find_latest_request(session, user_id=user.id)
    return VerificationOverview(
        latest_request=Verification.model_validate(request) if request else None
    )


@router.post(
    "/verification", status_code=201, dependencies=[limit_by_user("verification", "10/hour")]
)
async def request_verification(
    body: VerificationCreate,
    user: CurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> Verification:
    request = await service.request_verification(session, resources, user_id=user.id, body=body)
    return Verification.model_validate(request)


@router.put("/map-visibility")
async def set_map_visibility(
    body: MapVisibilityUpdate, user: CurrentUser, session: SessionDependency
) -> Account:
    await service.set_map_visibility(session, user=user, enabled=body.enabled)
    return Account.model_validate(user)
