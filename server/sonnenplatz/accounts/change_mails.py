"""The mails about a changed address or password. They contain no text that a user typed."""

from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.mail_tokens import create_mail_token
from sonnenplatz.accounts.mails import queue_notification_mail
from sonnenplatz.accounts.models import MailTokenPurpose, User
from sonnenplatz.config import Settings
from sonnenplatz.languages import Language
from sonnenplatz.mail.service import MailContent, queue_mail

NEW_ADDRESS_MAILS = {
    Language.GERMAN: MailContent(
        subject="Bestätige deine neue E-Mail-Adresse",
        heading="Neue Adresse bestätigen",
        paragraphs=["Sobald du sie bestätigst, meldest du dich nur noch mit dieser Adresse an."],
        button_label="Adresse bestätigen",
        footnote="Der Link gilt 24 Stunden. Du warst das nicht? Dann ignoriere diese E-Mail.",
    ),
    Language.ENGLISH: MailContent(
        subject="Confirm your new e-mail address",
        heading="Confirm your new address",
        paragraphs=["Once you confirm it, you sign in with this address only."],
        button_label="Confirm address",
        footnote="The link is valid for 24 hours. If this wasn't you, ignore this e-mail.",
    ),
}

OLD_ADDRESS_MAILS = {
    Language.GERMAN: MailContent(
        subject="Deine E-Mail-Adresse soll geändert werden",
        heading="Neue Adresse angefordert",
        paragraphs=[
            "Für dein Sonnenplatz-Konto wurde eine neue E-Mail-Adresse eingetragen. Bis sie "
            "bestätigt ist, gilt weiter diese Adresse.",
            "Du warst das nicht? Ändere sofort dein Passwort, das bricht den Wechsel ab. Wenn du "
            "nicht mehr in dein Konto kommst, schreib uns.",
        ],
        button_label="Kontakt aufnehmen",
    ),
    Language.ENGLISH: MailContent(
        subject="Your e-mail address is about to change",
        heading="New address requested",
        paragraphs=[
            "A new e-mail address was entered for your Sonnenplatz account. This address stays "
            "valid until the new one is confirmed.",
            "If this wasn't you, change your password now, which cancels the change. If you can "
            "no longer sign in, write to us.",
        ],
        button_label="Contact us",
    ),
}

PASSWORD_CHANGED_MAILS = {
    Language.GERMAN: MailContent(
        subject="Dein Passwort wurde geändert",
        heading="Passwort geändert",
        paragraphs=[
            "Dein Sonnenplatz-Konto hat ein neues Passwort. Alle anderen Geräte sind abgemeldet.",
            "Du warst das nicht? Tipp in der App auf „Passwort vergessen?“ und schreib uns.",
        ],
        button_label="Kontakt aufnehmen",
    ),
    Language.ENGLISH: MailContent(
        subject="Your password was changed",
        heading="Password changed",
        paragraphs=[
            "Your Sonnenplatz account has a new password. All other devices are signed out.",
            "If this wasn't you, reset your password in the app and write to us.",
        ],
        button_label="Contact us",
    ),
}


def queue_email_change_mails(
    session: AsyncSession, settings: Settings, *, user: User, new_email: str
) -> None:
    """Send the link to `new_email` and a warning to the current address."""
    token = create_mail_token(
        session, user_id=user.id, email=new_email, purpose=MailTokenPurpose.EMAIL_CHANGE
    )
    queue_mail(
        session,
        recipient=new_email,
        language=user.language,
        content=NEW_ADDRESS_MAILS[user.language],
        button_url=f"{settings.public_url}/change-email/{token}",
    )
    if user.email:
        queue_mail(
            session,
            recipient=user.email,
            language=user.language,
            content=OLD_ADDRESS_MAILS[user.language],
            button_url=build_contact_url(settings),
        )


def queue_password_changed_mail(session: AsyncSession, settings: Settings, *, user: User) -> None:
    queue_notification_mail(
        session,
        user=user,
        content=PASSWORD_CHANGED_MAILS[user.language],
        button_url=build_contact_url(settings),
    )


def build_contact_url(settings: Settings) -> str:
    return f"{settings.public_url}/legal/imprint"
