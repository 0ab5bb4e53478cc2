import logging
from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from kushal.core.events import PushTopic, publish_event
from kushal.core.jobs import Job, process_due_rows
from kushal.core.runtime import Runtime
from kushal.payments.errors import ProcessorUnavailableError
from kushal.payments.models import Payment, Refund, RefundState
from kushal.payments.provider import PaymentProvider
from kushal.payments.service import call_processor, compute_next_attempt_at

logger = logging.getLogger(__name__)


async def send_refunds(runtime: Runtime, *, provider: PaymentProvider) -> None:
    now = runtime.clock.get_now()

    async def send_refund(session: AsyncSession, refund: Refund) -> None:
        payment = await session.get_one(Payment, refund.payment_id)
        try:
            await call_processor(
                provider.refund(
                    order_id=payment.order_id, amount_paise=refund.amount_paise, idempotency_key=str(refund.id)
                )
            )
        except ProcessorUnavailableError:
            logger.warning("Processor unavailable for refund_id=%s", refund.id)
            refund.next_attempt_at = compute_next_attempt_at(first_attempt_at=refund.initiated_at, now=now)
            return
        refund.state = RefundState.COMPLETED
        refund.completed_at = now
        if payment.user_id is not None:
            await publish_event(
                session, user_id=payment.user_id, topic=PushTopic.BOOKINGS, record_id=payment.booking_id
            )

    is_due = (Refund.state == RefundState.INITIATED) & (Refund.next_attempt_at <= now)
    await process_due_rows(runtime, model=Refund, is_due=is_due, process_row=send_refund)


def list_payment_jobs(provider: PaymentProvider) -> list[Job]:
    return [Job(partial(send_refunds, provider=provider), interval_seconds=60)]
