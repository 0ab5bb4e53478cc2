from pathlib import Path

from dev.sms_inbox import SmsInbox
from kushal.core.settings import Settings


def build_settings(*, database_url: str, storage_directory: Path, sms_inbox: SmsInbox) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key="development-only-secret-key-0123456789",
        file_storage_url=str(storage_directory),
        smtp_host=sms_inbox.controller.hostname,
        smtp_port=sms_inbox.controller.port,
        smtp_security="none",
        smtp_sender="kushal@localhost",
        sms_gateway_domain="sms.localhost",
    )
