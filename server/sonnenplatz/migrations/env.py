import os

from alembic import context
from sqlalchemy import NullPool, create_engine

from sonnenplatz.config import use_psycopg_driver
from sonnenplatz.database import Base
from sonnenplatz.discovery import import_domain_modules

import_domain_modules("models")

# `upgrade_database` passes the URL; the `alembic` command reads it from the environment.
database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(use_psycopg_driver(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
