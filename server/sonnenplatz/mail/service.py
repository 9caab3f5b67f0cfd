from collections.abc import Sequence
from dataclasses import dataclass

from email_validator import validate_email
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.languages import Language
from sonnenplatz.mail.models import OutgoingMail
from sonnenplatz.mail.smtp import MARK_CONTENT_ID
from sonnenplatz.mail.tasks import send_due_mails
from sonnenplatz.resources import PUBLIC_URL_KEY
from sonnenplatz.worker import enqueue_task

IMPRINT_LABELS = {Language.GERMAN: "Impressum", Language.ENGLISH: "Legal notice"}

templates = Environment(
    loader=PackageLoader("sonnenplatz.mail"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class MailQuote:
    """A person's words, set apart from the text of the mail."""

    label: str
    text: str


@dataclass(frozen=True, kw_only=True)
class MailContent:
    """The plain texts of a mail in one language. The HTML layout escapes them."""

    subject: str
    heading: str
    paragraphs: Sequence[str]
    quote: MailQuote | None = None
    button_label: str = ""
    footnote: str = ""


def queue_mail(
    session: AsyncSession,
    *,
    recipient: str,
    language: Language,
    content: MailContent,
    button_url: str | None = None,
) -> None:
    """Store a mail in the transaction of `session`. The worker sends it after the commit."""
    context = {
        "language": language,
        "content": content,
        "button_url": button_url,
        "mark_content_id": MARK_CONTENT_ID,
        "imprint_label": IMPRINT_LABELS[language],
        "imprint_url": f"{session.info[PUBLIC_URL_KEY]}/legal/imprint",
    }
    session.add(
        OutgoingMail(
            recipient=normalize_recipient(recipient),
            subject=" ".join(content.subject.split()),
            text_body=templates.get_template("layout.txt").render(context),
            html_body=templates.get_template("layout.html").render(context),
        )
    )
    enqueue_task(session, send_due_mails)


def normalize_recipient(address: str) -> str:
    """Many SMTP servers accept a domain with umlauts only in its ASCII form."""
    return validate_email(address, check_deliverability=False).ascii_email or address
