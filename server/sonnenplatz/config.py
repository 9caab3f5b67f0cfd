from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


class BillingPeriod(StrEnum):
    MONTH = "month"
    YEAR = "year"


def use_psycopg_driver(url: str) -> str:
    return make_url(url).set(drivername="postgresql+psycopg").render_as_string(hide_password=False)


def strip_trailing_slash(url: str) -> str:
    return url.rstrip("/")


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(frozen=True, hide_input_in_errors=True)

    database_url: Annotated[
        str, Field(pattern=r"^postgres.*://"), AfterValidator(use_psycopg_driver)
    ]
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str = Field(pattern=r"^rediss?://")
    redis_key_prefix: str = "sonnenplatz"
    secret_key: SecretStr = Field(min_length=32)
    smtp_url: str = Field(pattern=r"^smtps?://")
    mail_from: str
    public_url: Annotated[str, Field(pattern=r"^https?://"), AfterValidator(strip_trailing_slash)]
    media_store_url: str = Field(pattern=r"^(file:///|s3://)")
    password_hash_rounds: int = Field(default=12, ge=4)
    rate_limit_multiplier: int = Field(default=1, ge=1)
    plus_price_cents: int = Field(default=299, ge=1)
    pro_price_cents: int = Field(default=699, ge=1)
    billing_period: BillingPeriod = BillingPeriod.MONTH
    apple_team_id: str | None = Field(default=None, pattern=r"^[A-Z0-9]{10}$")
    android_certificate_fingerprints: tuple[
        Annotated[str, Field(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")], ...
    ] = ()
    operator_name: str = Field(min_length=1)
    operator_address: str = Field(min_length=1)
    operator_email: EmailStr
    operator_phone: str = Field(min_length=1)
    operator_details: str = ""
