"""The pages behind mail links. Only a POST consumes a token, because mail scanners send GETs."""

from typing import Annotated, Literal

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.credentials import reset_password
from sonnenplatz.accounts.email_change import confirm_email_change
from sonnenplatz.accounts.errors import EmailTakenError
from sonnenplatz.accounts.mail_tokens import find_mail_token
from sonnenplatz.accounts.models import MailTokenPurpose
from sonnenplatz.accounts.registration import confirm_email
from sonnenplatz.accounts.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from sonnenplatz.database import SessionDependency
from sonnenplatz.resources import ResourcesDependency
from sonnenplatz.web.rendering import render_page

router = APIRouter(include_in_schema=False)


@router.get("/confirm-email/{token}")
async def show_confirmation_form(token: str, session: SessionDependency) -> HTMLResponse:
    return await render_confirmation_form(
        session, token=token, purpose=MailTokenPurpose.EMAIL_CONFIRMATION
    )


@router.post("/confirm-email/{token}")
async def submit_confirmation_form(token: str, session: SessionDependency) -> HTMLResponse:
    if not await confirm_email(session, token=token):
        return render_invalid_link_page()
    return render_page("accounts/email_confirmed.html")


@router.get("/change-email/{token}")
async def show_email_change_form(token: str, session: SessionDependency) -> HTMLResponse:
    return await render_confirmation_form(
        session, token=token, purpose=MailTokenPurpose.EMAIL_CHANGE
    )


@router.post("/change-email/{token}")
async def submit_email_change_form(token: str, session: SessionDependency) -> HTMLResponse:
    try:
        is_token_valid = await confirm_email_change(session, token=token)
    except EmailTakenError:
        return render_page("accounts/email_taken.html", status_code=409)
    if not is_token_valid:
        return render_invalid_link_page()
    return render_page("accounts/email_changed.html")


@router.get("/reset-password/{token}")
async def show_reset_form(token: str, session: SessionDependency) -> HTMLResponse:
    return await render_reset_form(session, token=token)


@router.post("/reset-password/{token}")
async def submit_reset_form(
    token: str,
    session: SessionDependency,
    resources: ResourcesDependency,
    password: Annotated[str, Form()] = "",
    repeated_password: Annotated[str, Form()] = "",
) -> HTMLResponse:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        return await render_reset_form(session, token=token, error="length")
    if password != repeated_password:
        return await render_reset_form(session, token=token, error="mismatch")
    if not await reset_password(session, resources.settings, token=token, password=password):
        return render_invalid_link_page()
    return render_page("accounts/password_changed.html")


async def render_confirmation_form(
    session: AsyncSession, *, token: str, purpose: MailTokenPurpose
) -> HTMLResponse:
    mail_token = await find_mail_token(session, token=token, purpose=purpose)
    if mail_token is None:
        return render_invalid_link_page()
    return render_page("accounts/confirm_email.html", email=mail_token.email)


async def render_reset_form(
    session: AsyncSession, *, token: str, error: Literal["length", "mismatch"] | None = None
) -> HTMLResponse:
    mail_token = await find_mail_token(
        session, token=token, purpose=MailTokenPurpose.PASSWORD_RESET
    )
    if mail_token is None:
        return render_invalid_link_page()
    return render_page(
        "accounts/reset_password.html",
        status_code=422 if error else 200,
        email=mail_token.email,
        error=error,
        min_length=MIN_PASSWORD_LENGTH,
        max_length=MAX_PASSWORD_LENGTH,
    )


def render_invalid_link_page() -> HTMLResponse:
    return render_page("accounts/invalid_link.html", status_code=404)
