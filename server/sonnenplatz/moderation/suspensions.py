from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.mail_tokens import revoke_mail_tokens
from sonnenplatz.accounts.models import SignIn
from sonnenplatz.accounts.service import lock_user
from sonnenplatz.accounts.sign_ins import revoke_sign_ins
from sonnenplatz.clock import get_current_time
from sonnenplatz.moderation.models import LogEntry


async def suspend_user(session: AsyncSession, entry: LogEntry) -> None:
    user = await lock_user(session, user_id=entry.get_target_id())
    user.suspended_at = get_current_time()
    await revoke_sign_ins(session, SignIn.user_id == user.id)
    await revoke_mail_tokens(session, user=user)


async def lift_suspension(session: AsyncSession, entry: LogEntry) -> None:
    user = await lock_user(session, user_id=entry.get_target_id())
    user.suspended_at = None
