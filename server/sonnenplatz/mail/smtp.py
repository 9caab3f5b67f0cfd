from email.message import EmailMessage
from pathlib import Path
from urllib.parse import unquote, urlsplit

import aiosmtplib

from sonnenplatz.config import Settings
from sonnenplatz.mail.models import OutgoingMail

SMTP_TIMEOUT_SECONDS = 15
# The mark is part of each mail, because mail clients block remote images and SVG.
MARK_FILE = Path(__file__).parents[1] / "web/static/mark.png"
MARK_CONTENT_ID = "mark@sonnenplatz"


async def send_mail(settings: Settings, mail: OutgoingMail) -> None:
    url = urlsplit(settings.smtp_url)
    has_implicit_tls = url.scheme == "smtps"
    await aiosmtplib.send(
        build_message(settings, mail),
        hostname=url.hostname,
        port=url.port,
        username=url.username and unquote(url.username),
        password=url.password and unquote(url.password),
        use_tls=has_implicit_tls,
        # Credentials require STARTTLS. None uses it if the server offers it.
        start_tls=True if url.username and not has_implicit_tls else None,
        timeout=SMTP_TIMEOUT_SECONDS,
    )


def build_message(settings: Settings, mail: OutgoingMail) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = mail.created_at
    # A stable id lets mail clients drop the duplicate after a crash between send and commit.
    message["Message-ID"] = f"<{mail.id}@{urlsplit(settings.public_url).hostname}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.text_body)
    message.add_alternative(mail.html_body, subtype="html")
    _, html_part = message.iter_parts()
    html_part.add_related(
        MARK_FILE.read_bytes(), "image", "png", cid=f"<{MARK_CONTENT_ID}>", disposition="inline"
    )
    return message
