"""Single-use tokens for mail links. Only their hashes are stored."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import MailToken, MailTokenPurpose, User
from sonnenplatz.accounts.service import lock_user
from sonnenplatz.clock import get_current_time

MAIL_TOKEN_LIFETIMES = {
    MailTokenPurpose.EMAIL_CONFIRMATION: timedelta(hours=24),
    MailTokenPurpose.EMAIL_CHANGE: timedelta(hours=24),
    MailTokenPurpose.PASSWORD_RESET: timedelta(hours=1),
}


def create_mail_token(
    session: AsyncSession, *, user_id: UUID, email: str, purpose: MailTokenPurpose
) -> str:
    token = secrets.token_urlsafe()
    session.add(
        MailToken(
            user_id=user_id,
            purpose=purpose,
            email=email,
            token_hash=hash_token(token),
            expires_at=get_current_time() + MAIL_TOKEN_LIFETIMES[purpose],
        )
    )
    return token


async def find_mail_token(
    session: AsyncSession, *, token: str, purpose: MailTokenPurpose
) -> MailToken | None:
    return await session.scalar(
        select(MailToken).where(
            MailToken.token_hash == hash_token(token),
            MailToken.purpose == purpose,
            MailToken.expires_at > get_current_time(),
        )
    )


async def consume_mail_token(
    session: AsyncSession, *, token: str, purpose: MailTokenPurpose
) -> User | None:
    """Delete `token` and return its locked user, or None if `token` is not valid."""
    mail_token = await find_mail_token(session, token=token, purpose=purpose)
    if mail_token is None:
        return None
    # The user is locked before the token, so two links of one user cannot deadlock.
    user = await lock_user(session, user_id=mail_token.user_id)
    deleted_id = await session.scalar(
        delete(MailToken).where(MailToken.id == mail_token.id).returning(MailToken.id)
    )
    # A link requested while the address changed was not revoked with the others.
    is_address_current = mail_token.email in (user.email, user.pending_email)
    return user if deleted_id and is_address_current else None


async def revoke_mail_tokens(session: AsyncSession, *, user: User) -> None:
    """Invalidate all open links of `user`, which also cancels a pending address change."""
    user.pending_email = None
    await session.execute(delete(MailToken).where(MailToken.user_id == user.id))


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
