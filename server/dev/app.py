from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.config import DevOptions, create_dev_settings
from dev.mail_router import create_mail_router
from dev.mail_sink import MailSink
from dev.subscription_router import subscription_router
from sonnenplatz.main import create_app


def create_dev_app() -> ASGIApp:
    """Build the release app plus the dev routes, with CORS for the browser preview."""
    options = DevOptions()
    app = create_app(create_dev_settings(options))
    app.include_router(create_mail_router(MailSink(options.mail_directory)))
    app.include_router(subscription_router)
    # Wrapping the whole app also adds the CORS headers to 500 responses.
    return CORSMiddleware(
        app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )
