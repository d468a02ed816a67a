"""Settings, read from environment variables of the same name in upper case."""

from typing import Literal, TypeVar

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings

DEFAULT_PASSWORD_HASH_ROUNDS = 12

SettingsType = TypeVar("SettingsType", bound=BaseSettings)


class DatabaseSettings(BaseSettings):
    """The settings that the maintenance commands need."""

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    """The settings that `create_app` needs."""

    jwt_secret: SecretStr = Field(min_length=32)
    database_pool_size: int = Field(default=8, ge=1)
    password_hash_rounds: int = Field(default=DEFAULT_PASSWORD_HASH_ROUNDS, ge=4, le=16)
    # Rate limits per 15 minutes: requests of one client address to one /auth route, then wrong
    # passwords or reset emails of one client address for one account.
    auth_requests_per_address: int = Field(default=100, ge=1)
    auth_attempts_per_account: int = Field(default=10, ge=1)
    payment_timeout_seconds: float = Field(default=5, gt=0, le=5)
    max_open_orders_per_customer: int = Field(default=10, ge=1)
    # Bounds GET /shops and GET /admin/overview, which return every shop.
    max_shop_count: int = Field(default=5000, ge=1)
    # The bearer token of GET /metrics. Unset, the route answers 404.
    metrics_token: SecretStr | None = Field(default=None, min_length=16)


class SmtpSettings(BaseSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_seconds: float = Field(default=10, gt=0)
    email_from: str


class ProductionSettings(Settings, SmtpSettings):
    """Adds the settings from which `main` builds the real adapters."""

    # Both name a factory as "module:function".
    payment_gateway: str | None = None
    push_sender: str | None = None


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit with one line that names each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = "; ".join(
            f"{str(entry['loc'][0]).upper()}: {entry['msg']}" for entry in error.errors()
        )
        raise SystemExit(f"Invalid settings. {problems}") from None
