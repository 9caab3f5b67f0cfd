from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.change_mails import queue_email_change_mails
from sonnenplatz.accounts.credentials import reauthenticate_user
from sonnenplatz.accounts.errors import EmailTakenError, EmailUnchangedError
from sonnenplatz.accounts.mail_tokens import consume_mail_token, revoke_mail_tokens
from sonnenplatz.accounts.models import MailToken, MailTokenPurpose, User
from sonnenplatz.accounts.service import find_user_by_email, lock_user
from sonnenplatz.clock import get_current_time
from sonnenplatz.config import Settings


async def request_email_change(
    session: AsyncSession, settings: Settings, *, user: User, email: str, password: str
) -> None:
    """Mail a confirmation link to `email`. It replaces the link of an earlier request."""
    await reauthenticate_user(session, settings, user=user, password=password)
    if email == user.email:
        raise EmailUnchangedError("email is the current address", field="email")
    if await find_user_by_email(session, email=email):
        raise EmailTakenError("email belongs to another account", field="email")
    await cancel_email_change(session, user=user)
    user.pending_email = email
    queue_email_change_mails(session, settings, user=user, new_email=email)


async def cancel_email_change(session: AsyncSession, *, user: User) -> None:
    await lock_user(session, user_id=user.id)
    user.pending_email = None
    await session.execute(
        delete(MailToken).where(
            MailToken.user_id == user.id, MailToken.purpose == MailTokenPurpose.EMAIL_CHANGE
        )
    )


async def confirm_email_change(session: AsyncSession, *, token: str) -> bool:
    """Switch to the pending address and revoke all links. Return whether `token` was valid."""
    user = await consume_mail_token(session, token=token, purpose=MailTokenPurpose.EMAIL_CHANGE)
    if user is None:
        return False
    new_email = user.pending_email
    await revoke_mail_tokens(session, user=user)
    try:
        async with session.begin_nested():
            user.email = new_email
            user.email_confirmed_at = get_current_time()
    except IntegrityError as error:
        raise EmailTakenError("Another account has taken the pending address") from error
    return True
