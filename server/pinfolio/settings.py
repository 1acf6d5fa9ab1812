"""Settings. Each field is read from the environment variable of the same name in upper case."""

from typing import Annotated

from limits import parse_many
from pydantic import AfterValidator, Field, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


def _validate_rate_limit(value: str) -> str:
    # Flask-Limiter skips a limit that it cannot parse, which would leave the endpoint unlimited.
    parse_many(value)
    return value


RateLimit = Annotated[str, AfterValidator(_validate_rate_limit)]
SecretKey = Annotated[str, Field(min_length=32, repr=False)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True, frozen=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "pinfolio"
    routing_url: str | None = Field(default=None, pattern=r"^https?://")
    storage_url: str | None = Field(default=None, pattern=r"^(file:///|s3://[a-z0-9.-]+(/|$))")
    backup_quota_bytes: int = Field(default=25 * 1024**3, ge=1)

    secret_key: SecretKey
    email_hash_key: SecretKey

    # No default: too low a count makes all clients share one rate limit, and too high a count
    # lets a client choose its own address.
    trusted_proxy_count: int = Field(ge=0)
    code_request_limit_per_address: RateLimit = "30 per hour"
    code_verify_limit_per_address: RateLimit = "100 per hour"
    route_limit_per_address: RateLimit = "60 per minute"

    mail_server: str
    mail_default_sender: str
    mail_port: int = Field(default=587, ge=1, le=65535)
    mail_use_tls: bool = True
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: str | None = Field(default=None, repr=False)


class SettingsError(Exception):
    """An environment variable is missing or invalid."""


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        descriptions = [
            f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
        ]
        raise SettingsError(f"Invalid environment. {'; '.join(descriptions)}") from None
