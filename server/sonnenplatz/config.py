import re
import sys
from enum import StrEnum
from typing import Annotated

from pydantic import (
    AfterValidator,
    EmailStr,
    Field,
    SecretStr,
    StringConstraints,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError
from sqlalchemy import make_url


class BillingPeriod(StrEnum):
    MONTH = "month"
    YEAR = "year"


def use_psycopg_driver(url: str) -> str:
    return make_url(url).set(drivername="postgresql+psycopg").render_as_string(hide_password=False)


def check_smtp_url(url: str) -> str:
    if not re.fullmatch(r"smtps?://([^/?#]*@)?(\[.+\]|[^/?#@:]+)(:\d+)?", url):
        raise ValueError(
            "expected smtp[s]://[user:password@]host[:port], with / ? and # percent-encoded"
        )
    return url


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[
        str, Field(pattern=r"^postgres.*://"), AfterValidator(use_psycopg_driver)
    ]
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str = Field(pattern=r"^rediss?://")
    redis_key_prefix: str = "sonnenplatz"
    secret_key: SecretStr = Field(min_length=32)
    smtp_url: Annotated[str, AfterValidator(check_smtp_url)]
    mail_from: str = Field(pattern="@")
    public_url: str = Field(pattern=r"^https?://[^/?#]+$")
    media_store_url: str = Field(pattern=r"^(file:///|s3://)")
    password_hash_rounds: int = Field(default=12, ge=4)
    rate_limit_multiplier: int = Field(default=1, ge=1)
    plus_price_cents: int = Field(default=299, ge=1)
    pro_price_cents: int = Field(default=699, ge=1)
    billing_period: BillingPeriod = BillingPeriod.MONTH
    apple_team_id: str | None = Field(default=None, pattern=r"^[A-Z0-9]{10}$")
    android_certificate_fingerprints: tuple[
        Annotated[
            str, StringConstraints(pattern=r"(?i)^([0-9A-F]{2}:){31}[0-9A-F]{2}$", to_upper=True)
        ],
        ...,
    ] = ()
    operator_name: str = Field(min_length=1)
    operator_address: str = Field(min_length=1)
    operator_email: EmailStr
    operator_phone: str = Field(min_length=1)
    operator_details: str = ""

    @field_validator("*", mode="before")
    @classmethod
    def strip_value(cls, value: object, info: ValidationInfo) -> object:
        """Ignore surrounding whitespace, such as a CR at the line end, and a URL's last slash."""
        if not isinstance(value, str) or info.field_name == "secret_key":
            return value
        is_url = str(info.field_name).endswith("_url")
        return value.strip().rstrip("/") if is_url else value.strip()


def load_settings() -> Settings:
    """Read the environment, or exit with one line for each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        sys.exit(
            "\n".join(
                f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
            )
        )
    except SettingsError as error:
        sys.exit(f"{error}: expected JSON")
