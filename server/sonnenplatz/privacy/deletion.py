from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.mail_tokens import revoke_mail_tokens
from sonnenplatz.accounts.mails import queue_notification_mail
from sonnenplatz.accounts.models import Role, SellerType, SignIn, User
from sonnenplatz.accounts.service import find_user_by_email
from sonnenplatz.accounts.sign_ins import revoke_sign_ins
from sonnenplatz.accounts.tiers import Tier
from sonnenplatz.clock import get_current_time
from sonnenplatz.languages import Language
from sonnenplatz.mail.models import OutgoingMail
from sonnenplatz.mail.service import normalize_recipient
from sonnenplatz.moderation.retention import pseudonymize_moderation_records
from sonnenplatz.privacy.erasure import erase_user_content
from sonnenplatz.privacy.mails import ACCOUNT_DELETED_MAILS

DELETED_DISPLAY_NAME = "Gelöschtes Konto"


async def delete_account(session: AsyncSession, *, user: User) -> None:
    """Erase the data of the locked `user`, whose row stays without anything that identifies it."""
    await pseudonymize_moderation_records(session, user=user)
    await delete_queued_mails(session, user=user)
    queue_notification_mail(session, user=user, content=ACCOUNT_DELETED_MAILS[user.language])
    await revoke_sign_ins(session, SignIn.user_id == user.id)
    await revoke_mail_tokens(session, user=user)
    await erase_user_content(session, user_id=user.id)
    user.deleted_at = get_current_time()
    anonymize_user(user)


async def delete_queued_mails(session: AsyncSession, *, user: User) -> None:
    addresses = [user.email]
    # A pending address may have become another user's in the meantime.
    if user.pending_email and not await find_user_by_email(session, email=user.pending_email):
        addresses.append(user.pending_email)
    recipients = [normalize_recipient(address) for address in addresses if address]
    await session.execute(delete(OutgoingMail).where(OutgoingMail.recipient.in_(recipients)))


def anonymize_user(user: User) -> None:
    user.display_name = DELETED_DISPLAY_NAME
    user.email = user.password_hash = user.postcode = user.avatar_id = None
    user.email_confirmed_at = user.adult_confirmed_at = user.suspended_at = None
    user.bio = user.imprint = ""
    user.verified = user.vacation = user.is_shown_on_map = False
    user.rating_count = user.rating_sum = 0
    user.language = Language.GERMAN
    user.role = Role.USER
    user.seller_type = SellerType.PRIVATE
    user.tier = Tier.FREE
