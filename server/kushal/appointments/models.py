from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kushal.core.database import Record
from kushal.providers.models import Provider


class AppointmentState(StrEnum):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"
    DONE = "done"


ACTIVE_STATES = (AppointmentState.REQUESTED, AppointmentState.CONFIRMED)


class Appointment(Record):
    __tablename__ = "appointments"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(
            "uq_appointments_slot",
            "provider_id",
            "slot_start",
            unique=True,
            postgresql_where=text("state <> 'cancelled'"),
        ),
        Index("ix_appointments_user_listing", "user_id", "slot_start", "id"),
        Index("ix_appointments_queue", "state", "slot_start", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="SET NULL"), index=True)
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"))
    idempotency_key: Mapped[str | None]
    patient_name: Mapped[str]
    slot_start: Mapped[datetime]
    state: Mapped[AppointmentState]
    created_at: Mapped[datetime]

    provider: Mapped[Provider] = relationship(lazy="raise")
