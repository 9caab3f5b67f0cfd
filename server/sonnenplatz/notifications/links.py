"""The link by which a mail opens a notification's screen in the app."""

from urllib.parse import urlencode

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.notifications.payloads import NotificationPayload
from sonnenplatz.resources import PUBLIC_URL_KEY
from sonnenplatz.web.rendering import render_page

router = APIRouter(include_in_schema=False)


def build_notification_url(session: AsyncSession, payload: NotificationPayload) -> str:
    query = urlencode(payload.model_dump(mode="json"))
    return f"{session.info[PUBLIC_URL_KEY]}/share/notification?{query}"


@router.get("/share/notification")
def show_notification_page(request: Request) -> HTMLResponse:
    """A browser shows this page where the link did not open the app. It reads no data."""
    return render_page("notifications/open_app.html", query=request.url.query)
