import pytest
from pydantic import ValidationError

from sonnenplatz.config import Settings
from sonnenplatz.resources import open_resources
from tests.settings import BASE_SETTINGS


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_gets_the_psycopg_driver(scheme):
    values = BASE_SETTINGS.model_dump() | {"database_url": f"{scheme}://app:p%40ss@db/app"}

    assert Settings(**values).database_url == "postgresql+psycopg://app:p%40ss@db/app"


@pytest.mark.parametrize(
    "name",
    [
        "database_url",
        "redis_url",
        "secret_key",
        "smtp_url",
        "mail_from",
        "public_url",
        "media_store_url",
        "operator_name",
        "operator_address",
        "operator_email",
        "operator_phone",
    ],
)
def test_required_setting_has_no_default(name, monkeypatch):
    monkeypatch.delenv(name.upper(), raising=False)

    with pytest.raises(ValidationError, match=name):
        Settings(**BASE_SETTINGS.model_dump(exclude={name}))


async def test_redis_url_needs_no_port(settings):
    settings = settings.model_copy(update={"redis_url": "redis://redis.invalid"})

    async with open_resources(settings) as resources:
        assert resources.redis.get_connection_kwargs()["host"] == "redis.invalid"


def test_short_secret_key_is_refused():
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**BASE_SETTINGS.model_dump() | {"secret_key": "x" * 31})
