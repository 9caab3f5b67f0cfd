import asyncio
import json
from datetime import datetime
from pathlib import Path
from typing import Annotated, Any

import typer
import uvicorn

from sonnenplatz.accounts.models import Role
from sonnenplatz.accounts.roles import grant_role
from sonnenplatz.accounts.tiers import Tier
from sonnenplatz.billing.grants import grant_tier
from sonnenplatz.config import load_settings
from sonnenplatz.errors import ApiError, NotFoundError
from sonnenplatz.logs import build_api_log_config
from sonnenplatz.openapi import build_openapi_document
from sonnenplatz.product_data import load_product_data
from sonnenplatz.resources import MAX_SOCKET_MESSAGE_BYTES
from sonnenplatz.worker import create_worker

UVICORN_OPTIONS: dict[str, Any] = {
    # These two cut the memory of an open socket from 145 KB to about 40 KB.
    "ws": "websockets-sansio",
    "ws_per_message_deflate": False,
    "ws_max_size": MAX_SOCKET_MESSAGE_BYTES,
    # The URLs of mail links and shared pages contain tokens.
    "access_log": False,
}

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database to the newest schema."""
    # Each API worker imports this module, and Alembic would add 8 MB to it.
    from sonnenplatz.migrations import upgrade_database  # noqa: PLC0415

    upgrade_database(load_settings().database_url)


@cli.command("load-product-data")
def run_product_data_load() -> None:
    """Load the bundled postcodes, species and channels. Safe to repeat."""
    asyncio.run(load_product_data(load_settings()))


@cli.command("grant-tier")
def run_tier_grant(
    email: str,
    tier: Tier,
    until: Annotated[datetime, typer.Option(formats=["%Y-%m-%d"], help="The last valid day.")],
) -> None:
    """Grant a tier to an account. It replaces an earlier grant, so `free` withdraws one."""
    try:
        entitlement = asyncio.run(
            grant_tier(load_settings(), email=email, tier=tier, until=until.date())
        )
    except ApiError as error:
        raise typer.BadParameter(str(error)) from error
    expiry = f" until {entitlement.valid_until}" if entitlement.valid_until else ""
    typer.echo(f"{email} has the tier {entitlement.tier}{expiry}.")


@cli.command("grant-role")
def run_role_grant(email: str, role: Role) -> None:
    """Set the role of the account with EMAIL. The role "user" withdraws moderation rights."""
    try:
        asyncio.run(grant_role(load_settings(), email=email, role=role))
    except NotFoundError as error:
        raise typer.BadParameter(str(error), param_hint="EMAIL") from error
    typer.echo(f"{email} has the role {role}.")


@cli.command("export-openapi")
def export_openapi(output_file: Annotated[Path, typer.Argument()] = Path("openapi.json")) -> None:
    """Write the OpenAPI document. Needs no database and no settings."""
    document = json.dumps(build_openapi_document(), indent=2, ensure_ascii=False)
    output_file.write_text(f"{document}\n", encoding="utf-8")


@cli.command("serve")
def run_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Run the API."""
    # Fails before uvicorn starts workers that would each fail on invalid settings.
    load_settings()
    uvicorn.run(
        "sonnenplatz.main:create_app_from_environment",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=build_api_log_config(),
        # With the default of 5 seconds, a busy host kills each new worker while it still imports.
        timeout_worker_healthcheck=60,
        **UVICORN_OPTIONS,
    )


@cli.command("worker")
def run_worker(concurrency: int = 2) -> None:
    """Run background tasks."""
    create_worker(load_settings()).start(
        ["worker", f"--concurrency={concurrency}", "--loglevel=INFO"]
    )


@cli.command("scheduler")
def run_scheduler() -> None:
    """Enqueue the periodic tasks. Run one scheduler per deployment."""
    # The default scheduler writes a state file to the working directory.
    arguments = ["beat", "--scheduler=celery.beat:Scheduler", "--loglevel=INFO"]
    create_worker(load_settings()).start(arguments)
