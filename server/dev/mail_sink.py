"""A local SMTP server that prints and stores each mail instead of delivering it."""

import asyncio
import base64
import re
from datetime import datetime
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path
from uuid import UUID, uuid4

import typer
from aiosmtpd.smtp import SMTP, Envelope, Session

from sonnenplatz.clock import get_current_time
from sonnenplatz.schemas import ApiModel


class ReceivedMail(ApiModel):
    id: UUID
    received_at: datetime
    to: str
    subject: str
    text: str
    html: str
    links: list[str]


class MailSink:
    def __init__(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self.directory = directory

    async def start_server(self, port: int) -> asyncio.Server:
        return await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", port
        )

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        """The hook that aiosmtpd calls with each mail."""
        mail = parse_mail(envelope.original_content or b"")
        self.store_mail(mail)
        typer.echo(f"\nTo: {mail.to}\nSubject: {mail.subject}\n\n{mail.text}")
        return "250 OK"

    def store_mail(self, mail: ReceivedMail) -> None:
        # The rename is atomic, so the API process never reads a partial file.
        temporary_file = self.directory / f"{mail.id}.tmp"
        temporary_file.write_text(mail.model_dump_json(), encoding="utf-8")
        temporary_file.rename(temporary_file.with_suffix(".json"))

    def list_mails(self) -> list[ReceivedMail]:
        """Return the stored mails, newest first."""
        mails = [
            ReceivedMail.model_validate_json(path.read_bytes())
            for path in self.directory.glob("*.json")
        ]
        return sorted(mails, key=lambda mail: mail.received_at, reverse=True)


def parse_mail(content: bytes) -> ReceivedMail:
    message = message_from_bytes(content, policy=policy.default)
    text = read_body(message, "plain")
    return ReceivedMail(
        id=uuid4(),
        received_at=get_current_time(),
        to=str(message["To"]),
        subject=str(message["Subject"]),
        text=text,
        html=inline_images(read_body(message, "html"), message),
        links=re.findall(r"https?://\S+", text),
    )


def read_body(message: EmailMessage, subtype: str) -> str:
    body = message.get_body([subtype])
    return str(body.get_content()).replace("\r\n", "\n") if body else ""


def inline_images(html: str, message: EmailMessage) -> str:
    """Replace each `cid:` URL with a data URL, which a browser can show."""
    for part in message.walk():
        if content_id := part["Content-ID"]:
            data = base64.b64encode(part.get_content()).decode()
            data_url = f"data:{part.get_content_type()};base64,{data}"
            html = html.replace(f"cid:{content_id.strip('<>')}", data_url)
    return html


async def serve_mail_sink(directory: Path, port: int) -> None:
    server = await MailSink(directory).start_server(port)
    await server.serve_forever()
