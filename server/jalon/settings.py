"""Settings, read from environment variables of the same names."""

from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, NameEmail, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


def _select_psycopg_driver(url: str) -> str:
    scheme, _, location = url.partition("://")
    if scheme not in ("postgres", "postgresql", "postgresql+psycopg"):
        raise ValueError("DATABASE_URL must begin with postgresql://")
    return f"postgresql+psycopg://{location}"


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: Annotated[str, AfterValidator(_select_psycopg_driver)]
    database_pool_size: Annotated[int, Field(ge=1)] = 10


class Settings(DatabaseSettings):
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    redis_url: str
    redis_namespace: str = "jalon"
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: NameEmail

    @model_validator(mode="after")
    def check_smtp_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        if self.smtp_password and self.smtp_security == "none":
            raise ValueError("SMTP_SECURITY=none would send SMTP_PASSWORD unencrypted")
        return self
