"""Sends SMS through an email-to-SMS gateway."""

import asyncio
import smtplib
import ssl
from email.message import EmailMessage

from kushal.core.errors import RefusalError
from kushal.core.settings import Settings

# Shorter than the app's 10 s request timeout, so that the user sees this server's refusal.
SMTP_TIMEOUT_SECONDS = 7


class SmsDeliveryError(RefusalError):
    status_code = 503
    error_code = "sms_delivery_failed"
    message_template = "We couldn't send the SMS. Please try again."


def _connect_smtp(settings: Settings) -> smtplib.SMTP:
    if settings.smtp_security == "tls":
        return smtplib.SMTP_SSL(
            settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
        )
    return smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)


def _send_email(settings: Settings, message: EmailMessage) -> None:
    with _connect_smtp(settings) as smtp:
        if settings.smtp_security == "starttls":
            smtp.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        smtp.send_message(message)


async def send_sms(settings: Settings, *, phone: str, text: str) -> None:
    """Send `text` to the E.164 number `phone` now, or raise SmsDeliveryError."""
    message = EmailMessage()
    message["From"] = settings.smtp_sender
    message["To"] = f"{phone.removeprefix('+')}@{settings.sms_gateway_domain}"
    message.set_content(text)
    try:
        await asyncio.to_thread(_send_email, settings, message)
    except OSError as error:
        raise SmsDeliveryError from error
