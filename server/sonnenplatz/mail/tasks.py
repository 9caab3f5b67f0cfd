import logging
from datetime import timedelta

from aiosmtplib import SMTPRecipientsRefused
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.clock import get_current_time
from sonnenplatz.config import Settings
from sonnenplatz.database import open_transaction
from sonnenplatz.mail.models import OutgoingMail
from sonnenplatz.mail.smtp import send_mail
from sonnenplatz.resources import Resources
from sonnenplatz.worker import register_task

logger = logging.getLogger(__name__)

# The delay doubles with each attempt, so the last attempt is about three days after the first.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 13


@register_task(period=timedelta(minutes=1))
async def send_due_mails(resources: Resources) -> None:
    """Send each due mail in its own transaction. Parallel runs skip each other's rows."""
    while True:
        async with open_transaction(resources) as session:
            mail = await session.scalar(
                select(OutgoingMail)
                .where(OutgoingMail.next_attempt_at <= get_current_time())
                .order_by(OutgoingMail.next_attempt_at)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if mail is None:
                return
            await attempt_delivery(session, resources.settings, mail)


async def attempt_delivery(session: AsyncSession, settings: Settings, mail: OutgoingMail) -> None:
    retry_delay = FIRST_RETRY_DELAY * 2**mail.attempt_count
    mail.attempt_count += 1
    try:
        await send_mail(settings, mail)
    except Exception as error:
        # An uncaught error would keep this mail first in the queue and block all others.
        if mail.attempt_count < MAX_ATTEMPT_COUNT and not is_recipient_rejected(error):
            logger.warning("Mail %s is retried in %s: %r", mail.id, retry_delay, error)
            mail.next_attempt_at = get_current_time() + retry_delay
            return
        logger.exception("Mail %s is discarded after attempt %d", mail.id, mail.attempt_count)
    await session.delete(mail)


def is_recipient_rejected(error: Exception) -> bool:
    return isinstance(error, SMTPRecipientsRefused) and error.recipients[0].code >= 500
