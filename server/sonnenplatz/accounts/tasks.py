from datetime import timedelta

from sqlalchemy import delete

from sonnenplatz.accounts.models import MailToken, SignIn
from sonnenplatz.accounts.sign_ins import revoke_sign_ins
from sonnenplatz.clock import get_current_time
from sonnenplatz.database import open_transaction
from sonnenplatz.resources import Resources
from sonnenplatz.worker import register_task


@register_task(period=timedelta(hours=1))
async def delete_expired_tokens(resources: Resources) -> None:
    now = get_current_time()
    async with open_transaction(resources) as session:
        await revoke_sign_ins(session, SignIn.expires_at <= now)
        await session.execute(delete(MailToken).where(MailToken.expires_at <= now))
