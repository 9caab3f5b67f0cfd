from fastapi import APIRouter, Request

from sonnenplatz.accounts import credentials, registration, service, sign_ins
from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.rate_limits import (
    check_login_limits,
    check_password_reset_limits,
    limit_by_user,
)
from sonnenplatz.accounts.schemas import (
    Account,
    AuthResponse,
    LoginRequest,
    PasswordResetRequest,
    RefreshTokenRequest,
    RegisterRequest,
    TokenPair,
)
from sonnenplatz.database import SessionDependency, open_transaction
from sonnenplatz.errors import UnauthorizedError
from sonnenplatz.rate_limits import limit_by_address
from sonnenplatz.resources import ResourcesDependency

router = APIRouter(tags=["accounts"])


@router.post(
    "/auth/register", status_code=201, dependencies=[limit_by_address("register", "30/hour")]
)
async def register(
    body: RegisterRequest, session: SessionDependency, resources: ResourcesDependency
) -> AuthResponse:
    user = await registration.register_user(session, resources.settings, request=body)
    tokens = await sign_ins.create_sign_in(session, resources.settings, user=user)
    return build_auth_response(tokens, user)


@router.post("/auth/login")
async def login(
    body: LoginRequest, request: Request, session: SessionDependency, resources: ResourcesDependency
) -> AuthResponse:
    await check_login_limits(resources, request, email=body.email)
    user = await credentials.verify_credentials(
        session, resources.settings, email=body.email, password=body.password
    )
    tokens = await sign_ins.create_sign_in(session, resources.settings, user=user)
    return build_auth_response(tokens, user)


@router.post("/auth/refresh")
async def refresh_tokens(body: RefreshTokenRequest, resources: ResourcesDependency) -> TokenPair:
    # The error is raised after the commit, so that it does not roll back a revocation.
    async with open_transaction(resources) as session:
        tokens = await sign_ins.refresh_sign_in(
            session, resources.settings, refresh_token=body.refresh_token
        )
    if tokens is None:
        raise UnauthorizedError("The sign-in of refreshToken is revoked")
    return tokens


@router.post("/auth/logout", status_code=204)
async def logout(
    body: RefreshTokenRequest, session: SessionDependency, resources: ResourcesDependency
) -> None:
    await sign_ins.end_sign_in(session, resources.settings, refresh_token=body.refresh_token)


@router.post("/auth/password-reset", status_code=204)
async def request_password_reset(
    body: PasswordResetRequest,
    request: Request,
    session: SessionDependency,
    resources: ResourcesDependency,
) -> None:
    """Answers alike for known and unknown addresses."""
    await check_password_reset_limits(resources, request, email=body.email)
    await credentials.request_password_reset(session, resources.settings, email=body.email)


@router.get("/account")
async def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)


@router.post(
    "/account/confirmation-mail",
    status_code=204,
    dependencies=[limit_by_user("confirmation_mail", "5/hour")],
)
async def resend_confirmation_mail(
    user: CurrentUser, session: SessionDependency, resources: ResourcesDependency
) -> None:
    registration.resend_confirmation_mail(session, resources.settings, user=user)


@router.post("/account/adult-confirmation")
async def confirm_adult(user: CurrentUser) -> Account:
    service.record_adult_confirmation(user)
    return Account.model_validate(user)


def build_auth_response(tokens: TokenPair, user: User) -> AuthResponse:
    return AuthResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=Account.model_validate(user),
    )
