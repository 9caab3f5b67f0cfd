"""Account deletion without the app. It needs no sign-in, so a suspended user can use it too."""

from typing import Literal

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from sonnenplatz.accounts.credentials import authenticate_user, request_password_reset
from sonnenplatz.accounts.errors import InvalidCredentialsError
from sonnenplatz.accounts.rate_limits import check_login_limits, check_password_reset_limits
from sonnenplatz.accounts.schemas import PasswordResetRequest
from sonnenplatz.database import SessionDependency
from sonnenplatz.errors import RateLimitedError
from sonnenplatz.privacy.deletion import delete_account
from sonnenplatz.privacy.schemas import WebDeletionForm
from sonnenplatz.resources import ResourcesDependency
from sonnenplatz.web.rendering import render_page

FormError = Literal["email", "credentials", "confirmation", "rate_limit"]

FORM_ERRORS_BY_FIELD: dict[object, FormError] = {
    "email": "email",
    "password": "credentials",
    "confirmation": "confirmation",
}

router = APIRouter(prefix="/delete-account", include_in_schema=False)


@router.get("")
async def show_deletion_form() -> HTMLResponse:
    return render_page("privacy/delete_account.html", email="", error=None)


@router.post("")
async def submit_deletion_form(
    request: Request, session: SessionDependency, resources: ResourcesDependency
) -> HTMLResponse:
    values = dict(await request.form(max_files=0))
    try:
        form = WebDeletionForm.model_validate(values)
        await check_login_limits(resources, request, email=form.email)
        user = await authenticate_user(
            session, resources.settings, email=form.email, password=form.password
        )
    except ValidationError as error:
        return render_refusal(
            values.get("email"), FORM_ERRORS_BY_FIELD[error.errors()[0]["loc"][0]]
        )
    except RateLimitedError:
        return render_refusal(values.get("email"), "rate_limit")
    except InvalidCredentialsError:
        return render_refusal(values.get("email"), "credentials")
    await delete_account(session, user=user)
    return render_page("privacy/account_deleted.html")


@router.post("/password-reset")
async def submit_forgotten_password(
    request: Request, session: SessionDependency, resources: ResourcesDependency
) -> HTMLResponse:
    values = dict(await request.form(max_files=0))
    try:
        form = PasswordResetRequest.model_validate(values)
        await check_password_reset_limits(resources, request, email=form.email)
    except ValidationError:
        return render_refusal(values.get("email"), "email")
    except RateLimitedError:
        return render_refusal(values.get("email"), "rate_limit")
    await request_password_reset(session, resources.settings, email=form.email)
    return render_page("privacy/reset_requested.html", email=form.email)


def render_refusal(email: object, error: FormError) -> HTMLResponse:
    return render_page(
        "privacy/delete_account.html",
        status_code=429 if error == "rate_limit" else 422,
        email=email or "",
        error=error,
    )
