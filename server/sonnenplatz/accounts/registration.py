from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.errors import EmailTakenError
from sonnenplatz.accounts.mail_tokens import consume_mail_token
from sonnenplatz.accounts.mails import queue_confirmation_mail
from sonnenplatz.accounts.models import MailTokenPurpose, User
from sonnenplatz.accounts.passwords import hash_password
from sonnenplatz.accounts.schemas import RegisterRequest
from sonnenplatz.accounts.service import CONSENT_VERSION
from sonnenplatz.clock import get_current_time
from sonnenplatz.config import Settings
from sonnenplatz.geo.service import get_postcode


async def register_user(
    session: AsyncSession, settings: Settings, *, request: RegisterRequest
) -> User:
    # Hashing comes before the first query, so it occupies no database connection.
    password_hash = await hash_password(settings, request.password)
    postcode = await get_postcode(session, code=request.postcode)
    user = User(
        email=request.email,
        password_hash=password_hash,
        display_name=request.display_name,
        postcode=postcode.code,
        language=request.language,
        consent_version=CONSENT_VERSION,
        consent_accepted_at=get_current_time(),
    )
    session.add(user)
    try:
        await session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise EmailTakenError("email belongs to another account", field="email") from error
        raise
    queue_confirmation_mail(session, settings, user=user, email=request.email)
    return user


def resend_confirmation_mail(session: AsyncSession, settings: Settings, *, user: User) -> None:
    if user.email and not user.is_email_confirmed:
        queue_confirmation_mail(session, settings, user=user, email=user.email)


async def confirm_email(session: AsyncSession, *, token: str) -> bool:
    """Confirm the address that `token` was sent to. Return whether `token` was valid."""
    user = await consume_mail_token(
        session, token=token, purpose=MailTokenPurpose.EMAIL_CONFIRMATION
    )
    if user is None:
        return False
    user.email_confirmed_at = user.email_confirmed_at or get_current_time()
    return True
