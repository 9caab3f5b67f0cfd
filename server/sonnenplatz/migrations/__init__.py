from alembic import command
from alembic.config import Config


def upgrade_database(database_url: str, *, revision: str = "head") -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "sonnenplatz:migrations")
    command.upgrade(config, revision)
