from pathlib import Path
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from dev.mail_sink import MailSink, ReceivedMail
from sonnenplatz.errors import NotFoundError
from sonnenplatz.web.rendering import render_page, templates

MAILS_TEMPLATE = templates.from_string(Path(__file__).with_name("mails.html").read_text("utf-8"))


def create_mail_router(sink: MailSink) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/mails")
    def show_mails() -> HTMLResponse:
        return render_page(MAILS_TEMPLATE, mails=sink.list_mails())

    @router.get("/mails.json")
    def list_mails(to: str | None = None) -> list[ReceivedMail]:
        return [mail for mail in sink.list_mails() if to is None or mail.to == to.lower()]

    @router.get("/mails/{mail_id}")
    def show_mail(mail_id: UUID) -> HTMLResponse:
        for mail in sink.list_mails():
            if mail.id == mail_id:
                return HTMLResponse(mail.html)
        raise NotFoundError(f"Mail {mail_id} does not exist")

    return router
