from fastapi import APIRouter

from sonnenplatz.accounts import credentials, email_change
from sonnenplatz.accounts.dependencies import AccessTokenClaims, CurrentUser
from sonnenplatz.accounts.rate_limits import limit_by_user
from sonnenplatz.accounts.schemas import (
    Account,
    EmailChangeRequest,
    LanguageUpdate,
    PasswordChangeRequest,
)
from sonnenplatz.database import SessionDependency
from sonnenplatz.resources import ResourcesDependency

# Shared by all routes that check the password of a signed-in user.
REAUTHENTICATION_LIMIT = limit_by_user("reauthentication", "10/15 minutes")

router = APIRouter(prefix="/account", tags=["accounts"])


@router.put("/language")
async def update_language(body: LanguageUpdate, user: CurrentUser) -> Account:
    """Set the language of mails."""
    user.language = body.language
    return Account.model_validate(user)


@router.post("/email", dependencies=[REAUTHENTICATION_LIMIT])
async def request_email_change(
    body: EmailChangeRequest,
    user: CurrentUser,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> Account:
    """The current address stays valid until the link mailed to the new one is confirmed."""
    await email_change.request_email_change(
        session, resources.settings, user=user, email=body.email, password=body.password
    )
    return Account.model_validate(user)


@router.delete("/pending-email")
async def cancel_email_change(user: CurrentUser, session: SessionDependency) -> Account:
    await email_change.cancel_email_change(session, user=user)
    return Account.model_validate(user)


@router.post("/password", dependencies=[REAUTHENTICATION_LIMIT])
async def change_password(
    body: PasswordChangeRequest,
    user: CurrentUser,
    claims: AccessTokenClaims,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> Account:
    """End all other sign-ins and cancel a pending address change."""
    await credentials.change_password(
        session,
        resources.settings,
        user=user,
        sign_in_id=claims.sign_in_id,
        password=body.password,
        new_password=body.new_password,
    )
    return Account.model_validate(user)
