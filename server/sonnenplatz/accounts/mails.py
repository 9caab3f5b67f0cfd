from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.mail_tokens import create_mail_token
from sonnenplatz.accounts.models import MailTokenPurpose, User
from sonnenplatz.config import Settings
from sonnenplatz.languages import Language
from sonnenplatz.mail.service import MailContent, queue_mail

# These mails reach unconfirmed addresses, so they contain no text that a user typed.
CONFIRMATION_MAILS = {
    Language.GERMAN: MailContent(
        subject="Bestätige deine E-Mail-Adresse",
        heading="Willkommen am Sonnenplatz",
        paragraphs=["Bestätige deine Adresse, damit wir dich bei Wichtigem erreichen können."],
        button_label="Adresse bestätigen",
        footnote="Der Link gilt 24 Stunden. Du warst das nicht? Dann ignoriere diese E-Mail.",
    ),
    Language.ENGLISH: MailContent(
        subject="Confirm your e-mail address",
        heading="Welcome to Sonnenplatz",
        paragraphs=["Confirm your address so that we can reach you when it matters."],
        button_label="Confirm address",
        footnote="The link is valid for 24 hours. If this wasn't you, ignore this e-mail.",
    ),
}

PASSWORD_RESET_MAILS = {
    Language.GERMAN: MailContent(
        subject="Setz dein Passwort zurück",
        heading="Passwort vergessen?",
        paragraphs=["Kein Problem. Wähl ein neues Passwort für dein Sonnenplatz-Konto."],
        button_label="Neues Passwort wählen",
        footnote="Der Link gilt eine Stunde. Du warst das nicht? Dann ignoriere diese E-Mail.",
    ),
    Language.ENGLISH: MailContent(
        subject="Reset your password",
        heading="Forgot your password?",
        paragraphs=["No problem. Choose a new password for your Sonnenplatz account."],
        button_label="Choose a new password",
        footnote="The link is valid for one hour. If this wasn't you, ignore this e-mail.",
    ),
}


def queue_confirmation_mail(
    session: AsyncSession, settings: Settings, *, user: User, email: str
) -> None:
    token = create_mail_token(
        session, user_id=user.id, email=email, purpose=MailTokenPurpose.EMAIL_CONFIRMATION
    )
    queue_mail(
        session,
        recipient=email,
        language=user.language,
        content=CONFIRMATION_MAILS[user.language],
        button_url=f"{settings.public_url}/confirm-email/{token}",
    )


def queue_password_reset_mail(
    session: AsyncSession, settings: Settings, *, user: User, email: str
) -> None:
    token = create_mail_token(
        session, user_id=user.id, email=email, purpose=MailTokenPurpose.PASSWORD_RESET
    )
    queue_mail(
        session,
        recipient=email,
        language=user.language,
        content=PASSWORD_RESET_MAILS[user.language],
        button_url=f"{settings.public_url}/reset-password/{token}",
    )


def queue_notification_mail(
    session: AsyncSession, *, user: User, content: MailContent, button_url: str | None = None
) -> None:
    """Mail `content` to `user`, unless their address is unconfirmed or deleted."""
    if user.email and user.is_email_confirmed:
        queue_mail(
            session,
            recipient=user.email,
            language=user.language,
            content=content,
            button_url=button_url,
        )
