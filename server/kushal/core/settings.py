from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings that CLI commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    # A plain string, because PostgresDsn refuses socket URLs such as postgresql:///kushal.
    database_url: str


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    file_storage_url: str = "storage"
    max_sign_in_codes_per_ip_per_hour: int = Field(default=100, gt=0)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str
    sms_gateway_domain: str


class ProductionSettings(Settings):
    payment_provider: str = Field(description="Import path of a PaymentProvider factory, as module:name")
