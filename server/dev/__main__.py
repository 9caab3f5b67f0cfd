import asyncio
import sys
from threading import Thread

import typer
import uvicorn
from celery import beat

from dev.config import DevOptions, create_dev_settings
from dev.databases import delete_redis_keys, drop_test_database
from dev.mail_sink import serve_mail_sink
from dev.prepare import ServiceUnreachableError, prepare_database
from sonnenplatz.cli import UVICORN_OPTIONS
from sonnenplatz.worker import create_worker

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
options = DevOptions()
settings = create_dev_settings(options)


@cli.command("prepare")
def run_preparation() -> None:
    """Create and migrate the database, load product data, and seed it if it has no users."""
    try:
        asyncio.run(prepare_database(settings))
    except ServiceUnreachableError as error:
        sys.exit(str(error))


@cli.command("api")
def run_api(reload: bool = False) -> None:
    """Run the API with the dev routes, reachable from the local network."""
    typer.echo(f"API: {settings.public_url}\nMails: {settings.public_url}/dev/mails")
    uvicorn.run(
        "dev.app:create_dev_app",
        factory=True,
        host="0.0.0.0",  # noqa: S104
        port=options.api_port,
        reload=reload,
        reload_dirs=["sonnenplatz", "dev"] if reload else None,
        timeout_graceful_shutdown=2,
        **UVICORN_OPTIONS,
    )


@cli.command("worker")
def run_worker() -> None:
    """Run the worker and its scheduler in one process."""
    celery = create_worker(settings)
    scheduler = beat.Service(celery, scheduler_cls=beat.Scheduler)
    Thread(target=scheduler.start, daemon=True).start()
    celery.start(["--quiet", "worker", "--pool=solo", "--without-gossip", "--without-mingle"])


@cli.command("mail")
def run_mail_sink() -> None:
    """Run the SMTP sink."""
    asyncio.run(serve_mail_sink(options.mail_directory, options.smtp_port))


@cli.command("drop-database")
def drop_database() -> None:
    """Drop the database and Redis keys of a test run. The database name must contain "test"."""
    try:
        drop_test_database(settings.database_url)
    except ValueError as error:
        sys.exit(str(error))
    delete_redis_keys(settings)


if __name__ == "__main__":
    cli()
