from functools import cache, partial
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.errors import AccountDeletedError
from sonnenplatz.accounts.models import SignIn, User
from sonnenplatz.accounts.schemas import TokenPair
from sonnenplatz.accounts.tokens import TOKEN_LIFETIMES, TokenKind, decode_token, encode_token_pair
from sonnenplatz.clock import get_current_time
from sonnenplatz.config import Settings
from sonnenplatz.database import register_after_commit_callback
from sonnenplatz.errors import UnauthorizedError
from sonnenplatz.sockets import disconnect_sign_ins

SIGN_IN_LIFETIME = TOKEN_LIFETIMES[TokenKind.REFRESH]
IS_VALID_SIGN_IN = and_(
    SignIn.id == bindparam("sign_in_id"), User.suspended_at.is_(None), User.deleted_at.is_(None)
)


async def create_sign_in(session: AsyncSession, settings: Settings, *, user: User) -> TokenPair:
    sign_in = SignIn(user_id=user.id, expires_at=get_current_time() + SIGN_IN_LIFETIME)
    session.add(sign_in)
    await session.flush()
    return encode_token_pair(settings, sign_in)


async def get_signed_in_user(session: AsyncSession, *, sign_in_id: UUID) -> User:
    user = await session.scalar(_select_signed_in_user(), {"sign_in_id": sign_in_id})
    if user is None:
        raise UnauthorizedError(f"Sign-in {sign_in_id} is revoked")
    return user


async def refresh_sign_in(
    session: AsyncSession, settings: Settings, *, refresh_token: str
) -> TokenPair | None:
    """Rotate `refresh_token`, or return None if its sign-in is revoked.

    A token stays valid until its successor is used, so a refresh whose response was lost can be
    retried. Any older token must be a copy, and revokes the sign-in.
    """
    claims = decode_token(settings, refresh_token, TokenKind.REFRESH)
    sign_in = await session.scalar(
        select(SignIn).join(User).where(IS_VALID_SIGN_IN).with_for_update(of=SignIn),
        {"sign_in_id": claims.sign_in_id},
    )
    if sign_in is None:
        user = await session.get(User, claims.user_id)
        if user and user.is_deleted:
            raise AccountDeletedError(f"User {user.id} is deleted")
        return None
    if claims.refresh_count < sign_in.refresh_count - 1:
        await revoke_sign_ins(session, SignIn.id == sign_in.id)
        return None
    sign_in.refresh_count = claims.refresh_count + 1
    sign_in.expires_at = get_current_time() + SIGN_IN_LIFETIME
    return encode_token_pair(settings, sign_in)


async def end_sign_in(session: AsyncSession, settings: Settings, *, refresh_token: str) -> None:
    claims = decode_token(settings, refresh_token, TokenKind.REFRESH)
    await revoke_sign_ins(session, SignIn.id == claims.sign_in_id)


async def revoke_sign_ins(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """End the sign-ins that match `condition`, and their sockets. No other code deletes them."""
    sign_in_ids = await session.scalars(delete(SignIn).where(condition).returning(SignIn.id))
    register_after_commit_callback(
        session, partial(disconnect_sign_ins, sign_in_ids=sign_in_ids.all())
    )


@cache
def _select_signed_in_user() -> Select[User]:
    return select(User).join(SignIn).where(IS_VALID_SIGN_IN)
