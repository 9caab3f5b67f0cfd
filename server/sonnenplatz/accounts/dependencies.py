from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sonnenplatz.accounts.models import Role, User
from sonnenplatz.accounts.sign_ins import get_signed_in_user
from sonnenplatz.accounts.tokens import TokenClaims, TokenKind, decode_token
from sonnenplatz.database import SessionDependency
from sonnenplatz.errors import ForbiddenError, UnauthorizedError
from sonnenplatz.resources import ResourcesDependency

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def decode_access_token(
    resources: ResourcesDependency, bearer: BearerCredentials
) -> TokenClaims:
    if bearer is None:
        raise UnauthorizedError("The Authorization header holds no bearer token")
    return decode_token(resources.settings, bearer.credentials, TokenKind.ACCESS)


# Only `CurrentUser` checks that the sign-in is not revoked.
AccessTokenClaims = Annotated[TokenClaims, Depends(decode_access_token)]


async def get_current_user(
    session: SessionDependency, resources: ResourcesDependency, bearer: BearerCredentials
) -> User:
    claims = await decode_access_token(resources, bearer)
    return await get_signed_in_user(session, sign_in_id=claims.sign_in_id)


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_moderator(user: CurrentUser) -> User:
    if user.role != Role.MODERATOR:
        raise ForbiddenError(f"This route needs the role moderator, not {user.role}")
    return user


CurrentModerator = Annotated[User, Depends(get_current_moderator)]
