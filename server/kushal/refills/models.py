from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kushal.core.database import Record
from kushal.medicines.models import DoseUnit, Medicine
from kushal.providers.models import Provider


class RefillState(StrEnum):
    SENT = "sent"
    ACCEPTED = "accepted"
    READY = "ready"
    CANCELLED = "cancelled"


class RefillOrder(Record):
    __tablename__ = "refill_orders"
    __table_args__ = (
        CheckConstraint("qty > 0", name="qty"),
        Index("uq_refill_orders_open", "medicine_id", unique=True, postgresql_where=text("closed_at IS NULL")),
        Index("ix_refill_orders_queue", "state", "number", postgresql_where=text("closed_at IS NULL")),
    )

    number: Mapped[int] = mapped_column(Identity(start=100_001), unique=True)
    medicine_id: Mapped[UUID] = mapped_column(ForeignKey("medicines.id", ondelete="CASCADE"), index=True)
    pharmacy_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"), index=True)
    qty: Mapped[int]
    unit: Mapped[DoseUnit]
    state: Mapped[RefillState]
    is_declined: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    accepted_at: Mapped[datetime | None]
    ready_at: Mapped[datetime | None]
    # Set by a cancellation, or when a ready order is added to stock.
    closed_at: Mapped[datetime | None]

    medicine: Mapped[Medicine] = relationship(lazy="raise")
    pharmacy: Mapped[Provider] = relationship(lazy="raise")

    @property
    def code(self) -> str:
        return f"R-{self.number}"
