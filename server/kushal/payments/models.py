from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kushal.core.database import Record
from kushal.payments.provider import PaymentState


class RefundState(StrEnum):
    INITIATED = "initiated"
    COMPLETED = "completed"


class Refund(Record):
    __tablename__ = "refunds"
    __table_args__ = (
        Index("ix_refunds_due", "next_attempt_at", postgresql_where=text("state = 'initiated'")),
        Index("ix_refunds_queue", "initiated_at", "id", postgresql_where=text("state = 'initiated'")),
    )

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), unique=True)
    amount_paise: Mapped[int]
    state: Mapped[RefundState]
    initiated_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]


class Payment(Record):
    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount_paise > 0", name="amount_paise"),
        # A processor's order cannot be withdrawn, so the payment of a quote stays pending after a correction.
        Index(
            "uq_payments_pending", "booking_id", "amount_paise", unique=True, postgresql_where=text("state = 'pending'")
        ),
        Index("ix_payments_due", "next_verification_at", postgresql_where=text("state = 'pending'")),
    )

    # No foreign key: a payment outlives the booking of a deleted account.
    booking_id: Mapped[UUID] = mapped_column(index=True)
    # The account to notify when a refund completes.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    amount_paise: Mapped[int]
    state: Mapped[PaymentState]
    order_id: Mapped[str]
    checkout_url: Mapped[str]
    attempt_number: Mapped[int]
    created_at: Mapped[datetime]
    next_verification_at: Mapped[datetime]

    refund: Mapped[Refund | None] = relationship(lazy="raise", viewonly=True)
