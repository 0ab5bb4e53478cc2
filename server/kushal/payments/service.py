import asyncio
from collections.abc import Awaitable, Sequence
from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.payments.errors import ProcessorUnavailableError
from kushal.payments.models import Payment, Refund, RefundState
from kushal.payments.provider import PaymentProvider, PaymentProviderError, PaymentState

ResultT = TypeVar("ResultT")

# Shorter than the app's 10 s request timeout, so that the user sees this server's refusal.
PROCESSOR_TIMEOUT_SECONDS = 8
MIN_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(hours=1)


async def call_processor(call: Awaitable[ResultT]) -> ResultT:
    try:
        return await asyncio.wait_for(call, PROCESSOR_TIMEOUT_SECONDS)
    except (PaymentProviderError, OSError) as error:
        raise ProcessorUnavailableError from error


def compute_next_attempt_at(*, first_attempt_at: datetime, now: datetime) -> datetime:
    """Back off by a tenth of the time since `first_attempt_at`."""
    return now + min(max((now - first_attempt_at) / 10, MIN_RETRY_DELAY), MAX_RETRY_DELAY)


async def get_or_create_pending_payment(
    session: AsyncSession,
    *,
    provider: PaymentProvider,
    booking_id: UUID,
    user_id: UUID,
    amount_paise: int,
    return_url: str,
    now: datetime,
) -> Payment:
    """Return the one pending payment of `amount_paise` for `booking_id`. The caller holds the booking's row lock."""
    payments = (await session.scalars(select(Payment).where(Payment.booking_id == booking_id))).all()
    for payment in payments:
        if payment.state is PaymentState.PENDING and payment.amount_paise == amount_paise:
            return payment

    payment_id = uuid4()
    order = await call_processor(
        provider.create_order(reference=str(payment_id), amount_paise=amount_paise, return_url=return_url)
    )
    payment = Payment(
        id=payment_id,
        booking_id=booking_id,
        user_id=user_id,
        amount_paise=amount_paise,
        state=PaymentState.PENDING,
        order_id=order.order_id,
        checkout_url=order.checkout_url,
        attempt_number=len(payments) + 1,
        created_at=now,
        next_verification_at=now + MIN_RETRY_DELAY,
    )
    session.add(payment)
    return payment


async def _lock_payments(session: AsyncSession, *conditions: ColumnElement[bool]) -> Sequence[Payment]:
    # A booking's payments overlap with its user's, so both sets are locked in the same order.
    statement = select(Payment).where(*conditions).order_by(Payment.id).with_for_update(key_share=True)
    return (await session.scalars(statement)).all()


async def lock_pending_payments(session: AsyncSession, *, booking_id: UUID) -> Sequence[Payment]:
    return await _lock_payments(session, Payment.booking_id == booking_id, Payment.state == PaymentState.PENDING)


async def lock_user_payments(session: AsyncSession, *, user_id: UUID) -> None:
    await _lock_payments(session, Payment.user_id == user_id)


async def create_refunds(session: AsyncSession, *, payments: Sequence[Payment], now: datetime) -> None:
    """Queue a full refund of each of `payments` that has none yet."""
    refunds = [
        {
            "payment_id": payment.id,
            "amount_paise": payment.amount_paise,
            "state": RefundState.INITIATED,
            "initiated_at": now,
            "next_attempt_at": now + MIN_RETRY_DELAY,
        }
        for payment in payments
    ]
    if refunds:
        await session.execute(insert(Refund).on_conflict_do_nothing(index_elements=[Refund.payment_id]), refunds)


async def refund_captured_payments(session: AsyncSession, *, booking_ids: Sequence[UUID], now: datetime) -> None:
    captured_payments = await session.scalars(
        select(Payment).where(Payment.booking_id.in_(booking_ids), Payment.state == PaymentState.CAPTURED)
    )
    await create_refunds(session, payments=captured_payments.all(), now=now)
