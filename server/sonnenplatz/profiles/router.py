from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.accounts.schemas import Account
from sonnenplatz.database import SessionDependency
from sonnenplatz.profiles import service
from sonnenplatz.profiles.schemas import ProfileUpdate

router = APIRouter(tags=["accounts"])


@router.put("/account/profile")
async def update_profile(
    body: ProfileUpdate, user: CurrentUser, session: SessionDependency
) -> Account:
    await service.update_profile(session, user=user, update=body)
    return Account.model_validate(user)
