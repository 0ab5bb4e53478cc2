"""A local SMTP server that stands in for the email-to-SMS gateway."""

from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.loopback import HOST, find_free_port
from kushal.core.schemas import ApiModel


class ReceivedSms(ApiModel):
    phone: str
    text: str


class SmsInbox:
    def __init__(self) -> None:
        self.messages: list[ReceivedSms] = []
        self.controller = Controller(self, hostname=HOST, port=find_free_port(), server_hostname="localhost")

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        phone = "+" + envelope.rcpt_tos[0].partition("@")[0]
        self.messages.append(ReceivedSms(phone=phone, text=message.get_content().strip()))
        return "250 OK"

    def list_messages(self, phone: str | None = None) -> list[ReceivedSms]:
        """Return the messages sent to `phone`, or all of them, newest first."""
        return [message for message in reversed(self.messages) if phone in (None, message.phone)]
