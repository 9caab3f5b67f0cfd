from urllib.parse import urlsplit

import psycopg
from redis import RedisError
from sqlalchemy import exists, select

from dev.databases import connect_to_server, create_database_if_missing
from dev.seed.context import SeedContext
from dev.seed.demo_data import seed_demo_data
from sonnenplatz.accounts.models import User
from sonnenplatz.config import Settings
from sonnenplatz.database import open_transaction
from sonnenplatz.migrations import upgrade_database
from sonnenplatz.product_data import load_product_data
from sonnenplatz.resources import Resources, open_resources


class ServiceUnreachableError(Exception):
    def __init__(self, service_name: str, *, url: str, variable_name: str) -> None:
        address = urlsplit(url).netloc.rpartition("@")[2] or "the local socket"
        super().__init__(
            f"Cannot connect to {service_name} at {address}: "
            f"start it, or set {variable_name} to its address and credentials."
        )


async def prepare_database(settings: Settings) -> None:
    """Create and migrate the database, load product data, and seed it if it has no users."""
    async with open_resources(settings) as resources:
        await check_services(resources)
        create_database_if_missing(settings.database_url)
        upgrade_database(settings.database_url)
        await load_product_data(settings)
        async with open_transaction(resources) as session:
            if not await session.scalar(select(exists(User))):
                await seed_demo_data(SeedContext(session, resources))


async def check_services(resources: Resources) -> None:
    settings = resources.settings
    try:
        connect_to_server(settings.database_url).close()
    except psycopg.OperationalError as error:
        raise ServiceUnreachableError(
            "PostgreSQL", url=settings.database_url, variable_name="DATABASE_URL"
        ) from error
    try:
        await resources.redis.ping()
    except RedisError as error:
        raise ServiceUnreachableError(
            "Redis", url=settings.redis_url, variable_name="REDIS_URL"
        ) from error
