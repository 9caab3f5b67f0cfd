from uuid import UUID

from sqlalchemy import and_
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.change_mails import queue_password_changed_mail
from sonnenplatz.accounts.errors import (
    AccountSuspendedError,
    IncorrectPasswordError,
    InvalidCredentialsError,
)
from sonnenplatz.accounts.mail_tokens import consume_mail_token, revoke_mail_tokens
from sonnenplatz.accounts.mails import queue_password_reset_mail
from sonnenplatz.accounts.models import MailTokenPurpose, SignIn, User
from sonnenplatz.accounts.passwords import hash_password, verify_password
from sonnenplatz.accounts.service import find_user_by_email, lock_user
from sonnenplatz.accounts.sign_ins import revoke_sign_ins
from sonnenplatz.clock import get_current_time
from sonnenplatz.config import Settings


async def authenticate_user(
    session: AsyncSession, settings: Settings, *, email: str, password: str
) -> User:
    """Return the locked user with `email` and `password`, who may be suspended."""
    user = await find_user_by_email(session, email=email)
    password_hash = user.password_hash if user else None
    is_password_correct = await verify_password(settings, password, password_hash)
    if user is None or not is_password_correct:
        raise InvalidCredentialsError("email or password is incorrect")
    # Without the lock, a sign-in with the old password could outlive a parallel reset.
    user = await lock_user(session, user_id=user.id)
    if user.password_hash != password_hash:
        raise InvalidCredentialsError("password was changed during the sign-in")
    return user


async def verify_credentials(
    session: AsyncSession, settings: Settings, *, email: str, password: str
) -> User:
    user = await authenticate_user(session, settings, email=email, password=password)
    if user.suspended_at:
        raise AccountSuspendedError(f"User {user.id} is suspended")
    return user


async def reauthenticate_user(
    session: AsyncSession, settings: Settings, *, user: User, password: str
) -> None:
    """Lock the signed-in `user` and raise unless `password` is theirs."""
    await lock_user(session, user_id=user.id)
    if not await verify_password(settings, password, user.password_hash):
        raise IncorrectPasswordError("password is incorrect", field="password")


async def change_password(
    session: AsyncSession,
    settings: Settings,
    *,
    user: User,
    sign_in_id: UUID,
    password: str,
    new_password: str,
) -> None:
    """Set `new_password` and revoke all mail tokens and every sign-in except `sign_in_id`."""
    await reauthenticate_user(session, settings, user=user, password=password)
    user.password_hash = await hash_password(settings, new_password)
    await revoke_sign_ins(session, and_(SignIn.user_id == user.id, SignIn.id != sign_in_id))
    await revoke_mail_tokens(session, user=user)
    queue_password_changed_mail(session, settings, user=user)


async def request_password_reset(session: AsyncSession, settings: Settings, *, email: str) -> None:
    if user := await find_user_by_email(session, email=email):
        queue_password_reset_mail(session, settings, user=user, email=email)


async def reset_password(
    session: AsyncSession, settings: Settings, *, token: str, password: str
) -> bool:
    """Set `password` and revoke all sign-ins and mail tokens. Return whether `token` was valid."""
    user = await consume_mail_token(session, token=token, purpose=MailTokenPurpose.PASSWORD_RESET)
    if user is None:
        return False
    user.password_hash = await hash_password(settings, password)
    # The reset link proves access to the mailbox, as a confirmation link would.
    user.email_confirmed_at = user.email_confirmed_at or get_current_time()
    await revoke_sign_ins(session, SignIn.user_id == user.id)
    await revoke_mail_tokens(session, user=user)
    return True
