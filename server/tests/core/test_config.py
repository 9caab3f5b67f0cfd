import pytest
from pydantic import ValidationError

from sonnenplatz.config import Settings, load_settings
from sonnenplatz.resources import open_resources
from tests.settings import BASE_SETTINGS
from tests.support.api_processes import build_environment


@pytest.fixture
def load_with_variable(monkeypatch):
    def load_with_variable(name, value):
        for variable in (build_environment(BASE_SETTINGS) | {name: value}).items():
            monkeypatch.setenv(*variable)
        return load_settings()

    return load_with_variable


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


@pytest.mark.parametrize(
    "name", ["database_url", "redis_url", "smtp_url", "public_url", "media_store_url"]
)
@pytest.mark.parametrize("suffix", ["/", " ", "/\r"], ids=ascii)
def test_url_ignores_a_trailing_slash_and_whitespace(load_with_variable, name, suffix):
    url = getattr(BASE_SETTINGS, name)

    assert getattr(load_with_variable(name.upper(), url + suffix), name) == url


@pytest.mark.parametrize(
    ("name", "value", "expected"),
    [
        ("apple_team_id", "", None),
        ("android_certificate_fingerprints", "", ()),
        ("android_certificate_fingerprints", f'["{"ab:" * 31}ab"]', ("AB:" * 31 + "AB",)),
        ("billing_period", "year\r", "year"),
        (
            "smtp_url",
            "smtps://me@example.com:p%2Fw@mail:465",
            "smtps://me@example.com:p%2Fw@mail:465",
        ),
    ],
)
def test_variable_is_read_as_operators_write_it(load_with_variable, name, value, expected):
    assert getattr(load_with_variable(name.upper(), value), name) == expected


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "geheim"),
        ("SMTP_URL", "smtp://me:geheim#1@mail.example:587"),
        ("PUBLIC_URL", "https://sonnenplatz.example/geheim"),
        ("MAIL_FROM", "geheim"),
        ("ANDROID_CERTIFICATE_FINGERPRINTS", "geheim"),
    ],
)
def test_invalid_variable_is_named_without_its_value(load_with_variable, name, value):
    with pytest.raises(SystemExit, match=f"(?i){name}") as exception_info:
        load_with_variable(name, value)

    assert "geheim" not in str(exception_info.value)
