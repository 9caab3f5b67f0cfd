from datetime import timedelta

from sqlalchemy import delete, exists, update

from sonnenplatz.accounts.models import MailToken, MailTokenPurpose, SignIn, User
from sonnenplatz.accounts.sign_ins import revoke_sign_ins
from sonnenplatz.clock import get_current_time
from sonnenplatz.database import open_transaction
from sonnenplatz.resources import Resources
from sonnenplatz.worker import register_task


@register_task(period=timedelta(hours=1))
async def delete_expired_tokens(resources: Resources) -> None:
    now = get_current_time()
    has_expired_change = exists().where(
        MailToken.user_id == User.id,
        MailToken.email == User.pending_email,
        MailToken.purpose == MailTokenPurpose.EMAIL_CHANGE,
        MailToken.expires_at <= now,
    )
    async with open_transaction(resources) as session:
        await session.execute(update(User).where(has_expired_change).values(pending_email=None))
        await revoke_sign_ins(session, SignIn.expires_at <= now)
        await session.execute(delete(MailToken).where(MailToken.expires_at <= now))
