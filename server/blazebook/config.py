from pathlib import Path

from flask import current_app
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Read from environment variables of the same names. A field without a default is required."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    redis_url: str
    redis_key_prefix: str = "blazebook"
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    public_url: str = Field(pattern=r"^https?://")
    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: str
    trusted_proxy_count: int = Field(default=0, ge=0)
    rate_limits_enabled: bool = True

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        scheme, separator, remainder = database_url.partition("://")
        if not separator or not scheme.startswith("postgres"):
            raise ValueError("DATABASE_URL must start with postgresql://")
        return f"postgresql+psycopg://{remainder}"

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")

    @field_validator("media_directory")
    @classmethod
    def resolve_directory(cls, media_directory: Path) -> Path:
        return media_directory.resolve()


# Requests continue without Redis, so a connection attempt must fail quickly.
REDIS_TIMEOUT_SECONDS = 1


def build_flask_config(settings: Settings) -> dict[str, object]:
    return {
        "SETTINGS": settings,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MAX_CONTENT_LENGTH": 64 * 1024,
        "SQLALCHEMY_DATABASE_URI": settings.database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "pool_size": 10,
            # Statement parameters include notes, tokens and coordinates.
            "hide_parameters": True,
            # JIT compilation takes longer than any of the application's queries. The default page cost, which
            # assumes a spinning disk, makes the planner scan whole tables for the dashboard.
            "connect_args": {"options": "-c timezone=UTC -c jit=off -c random_page_cost=1.1", "connect_timeout": 5},
        },
        "MAIL_SERVER": settings.mail_server,
        "MAIL_PORT": settings.mail_port,
        "MAIL_USE_TLS": settings.mail_use_tls,
        "MAIL_USERNAME": settings.mail_username,
        "MAIL_PASSWORD": settings.mail_password and settings.mail_password.get_secret_value(),
        "MAIL_DEFAULT_SENDER": settings.mail_default_sender,
        "RATELIMIT_ENABLED": settings.rate_limits_enabled,
        "RATELIMIT_STORAGE_URI": settings.redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {
            "key_prefix": f"{settings.redis_key_prefix}:limits",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "RATELIMIT_SWALLOW_ERRORS": True,
        "COMPRESS_ALGORITHM": ["br", "zstd", "gzip"],
        "COMPRESS_BR_LEVEL": 6,
        "COMPRESS_ZSTD_LEVEL": 9,
        "COMPRESS_MIN_SIZE": 200,
    }


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
