import os
from dataclasses import replace

from dev.databases import DEFAULT_DATABASE_URL, DEFAULT_REDIS_URL
from sonnenplatz.config import Settings

# The `settings` fixture replaces the database name, the Redis key prefix and the media store.
BASE_SETTINGS = Settings(
    database_url=os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL),
    redis_url=os.environ.get("REDIS_URL", DEFAULT_REDIS_URL),
    secret_key="a-secret-key-that-only-the-tests-use",
    smtp_url="smtp://smtp.invalid",
    mail_from="Sonnenplatz <hallo@sonnenplatz.example>",
    public_url="https://sonnenplatz.example",
    media_store_url="file:///unused",
    password_hash_rounds=4,
    rate_limit_multiplier=1000,
    operator_name="Sonnenplatz Beispiel GmbH",
    operator_address="Musterstraße 1, 50667 Köln",
    operator_email="hallo@sonnenplatz.example",
    operator_phone="0221 4710000",
)


def override_settings(resources, **overrides):
    return replace(resources, settings=resources.settings.model_copy(update=overrides))
