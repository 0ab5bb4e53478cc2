"""SMS that a transaction queues and a job sends, so that a gateway failure never fails the request."""

import logging
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from kushal.core.database import Record
from kushal.core.jobs import Job, process_due_rows
from kushal.core.runtime import Runtime
from kushal.core.sms import SmsDeliveryError, send_sms

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=1)
MAX_AGE = timedelta(hours=24)


class QueuedSms(Record):
    __tablename__ = "queued_sms"

    phone: Mapped[str] = mapped_column(index=True)
    text: Mapped[str]
    created_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)


def enqueue_sms(session: AsyncSession, *, phone: str, text: str, now: datetime) -> None:
    session.add(QueuedSms(phone=phone, text=text, created_at=now, next_attempt_at=now))


async def send_queued_sms(runtime: Runtime) -> None:
    now = runtime.clock.get_now()

    async def send_or_postpone(session: AsyncSession, sms: QueuedSms) -> None:
        try:
            await send_sms(runtime.settings, phone=sms.phone, text=sms.text)
        except SmsDeliveryError as error:
            logger.warning("Sending sms_id=%s failed with %s", sms.id, type(error.__cause__).__name__)
            if now - sms.created_at < MAX_AGE:
                sms.next_attempt_at = now + RETRY_DELAY
                return
        await session.delete(sms)

    await process_due_rows(
        runtime, model=QueuedSms, is_due=QueuedSms.next_attempt_at <= now, process_row=send_or_postpone
    )


SMS_JOBS = [Job(send_queued_sms, interval_seconds=5)]
