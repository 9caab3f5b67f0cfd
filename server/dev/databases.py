"""Creates and drops the databases of development and test runs."""

import psycopg
from psycopg.sql import SQL, Identifier
from redis import Redis
from sqlalchemy import make_url

from sonnenplatz.config import Settings

DEFAULT_DATABASE_URL = "postgresql://localhost/sonnenplatz"
DEFAULT_REDIS_URL = "redis://localhost:6379/0"


def get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ValueError("DATABASE_URL names no database")
    return name


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def create_database_if_missing(database_url: str, *, template_name: str = "template1") -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = SQL("CREATE DATABASE {} TEMPLATE {}")
            connection.execute(statement.format(Identifier(name), Identifier(template_name)))


def drop_test_database(database_url: str) -> None:
    name = get_database_name(database_url)
    if "test" not in name:
        raise ValueError(f'Database "{name}" is not dropped because its name lacks "test".')
    with connect_to_server(database_url) as connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(Identifier(name)))


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database on the server of `database_url`."""
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
    )


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
            redis.delete(key)
