from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sonnenplatz.accounts.models import Role, SignIn, User
from sonnenplatz.accounts.sign_ins import authenticate_access_token
from sonnenplatz.database import SessionDependency
from sonnenplatz.errors import ForbiddenError, UnauthorizedError
from sonnenplatz.resources import ResourcesDependency

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_sign_in(
    session: SessionDependency, resources: ResourcesDependency, bearer: BearerCredentials
) -> SignIn:
    if bearer is None:
        raise UnauthorizedError("The Authorization header holds no bearer token")
    return await authenticate_access_token(
        session, resources.settings, access_token=bearer.credentials
    )


CurrentSignIn = Annotated[SignIn, Depends(get_current_sign_in)]


async def get_current_user(sign_in: CurrentSignIn) -> User:
    return sign_in.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_moderator(user: CurrentUser) -> User:
    if user.role != Role.MODERATOR:
        raise ForbiddenError(f"This route needs the role moderator, not {user.role}")
    return user


CurrentModerator = Annotated[User, Depends(get_current_moderator)]
