from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kushal.core.database import Record
from kushal.members.models import Sex
from kushal.payments.models import Payment


class BookingState(StrEnum):
    AWAITING_QUOTE = "awaiting_quote"
    PENDING_PAYMENT = "pending_payment"
    CONFIRMED = "confirmed"
    COLLECTOR_ASSIGNED = "collector_assigned"
    SAMPLE_COLLECTED = "sample_collected"
    REPORT_READY = "report_ready"
    CANCELLED = "cancelled"


class CancelReason(StrEnum):
    USER_REQUEST = "user_request"
    PAYMENT_EXPIRED = "payment_expired"
    QUOTE_DECLINED = "quote_declined"
    QUOTE_NOT_SENT = "quote_not_sent"
    STAFF_REQUEST = "staff_request"
    MEMBER_DELETED = "member_deleted"


class Booking(Record):
    __tablename__ = "bookings"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        CheckConstraint("amount_paise IS NOT NULL OR state IN ('awaiting_quote', 'cancelled')", name="amount_paise"),
        Index("ix_bookings_user_listing", "user_id", "slot_start", "id"),
        Index("ix_bookings_capacity", "pincode", "slot_start", postgresql_where=text("state <> 'cancelled'")),
        Index("ix_bookings_payment_due", "payment_due_at", postgresql_where=text("state = 'pending_payment'")),
        Index("ix_bookings_queue", "state", "slot_start", "number"),
        Index("ix_bookings_report_due", "report_due_at", "number", postgresql_where=text("state = 'sample_collected'")),
    )

    number: Mapped[int] = mapped_column(Identity(start=100_001), unique=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="SET NULL"), index=True)
    address_id: Mapped[UUID | None] = mapped_column(ForeignKey("addresses.id", ondelete="SET NULL"), index=True)
    idempotency_key: Mapped[str | None]
    request_digest: Mapped[str]

    # Copied at booking time, so that later edits and deletions leave the record unchanged.
    patient_name: Mapped[str]
    patient_dob: Mapped[date]
    patient_sex: Mapped[Sex]
    address_label: Mapped[str]
    address_line: Mapped[str]
    pincode: Mapped[str]
    contact_phone: Mapped[str] = mapped_column(index=True)
    # Serialized schemas.BookingItem objects.
    items: Mapped[list[dict[str, JsonValue]]] = mapped_column(JSONB)

    custom_tests: Mapped[list[str]]
    prescription_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id", ondelete="SET NULL"), index=True)
    slot_start: Mapped[datetime]
    amount_paise: Mapped[int | None]
    fasting_hours: Mapped[int]
    turnaround_hours: Mapped[int]
    payment_due_at: Mapped[datetime | None]
    collector_name: Mapped[str | None]
    collector_phone: Mapped[str | None]
    report_due_at: Mapped[datetime | None]
    is_delay_announced: Mapped[bool] = mapped_column(default=False)
    report_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id", ondelete="SET NULL"), index=True)

    state: Mapped[BookingState]
    cancel_reason: Mapped[CancelReason | None]
    cancel_note: Mapped[str | None]
    created_at: Mapped[datetime]
    quoted_at: Mapped[datetime | None]
    confirmed_at: Mapped[datetime | None]
    collector_assigned_at: Mapped[datetime | None]
    sample_collected_at: Mapped[datetime | None]
    report_ready_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]

    payments: Mapped[list[Payment]] = relationship(
        primaryjoin="Booking.id == foreign(Payment.booking_id)",
        order_by=Payment.attempt_number,
        lazy="raise",
        viewonly=True,
    )

    @property
    def code(self) -> str:
        return f"K-{self.number}"

    @property
    def has_unpaid_quote(self) -> bool:
        return self.state is BookingState.PENDING_PAYMENT and self.quoted_at is not None

    def is_report_delayed(self, now: datetime) -> bool:
        is_overdue = self.report_due_at is not None and now > self.report_due_at
        return self.state is BookingState.SAMPLE_COLLECTED and is_overdue
