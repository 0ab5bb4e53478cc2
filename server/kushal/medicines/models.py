from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Numeric, SmallInteger, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kushal.core.database import Record

QUANTITY_TYPE = Numeric(12, 2)


class MedicineForm(StrEnum):
    TABLET = "tablet"
    CAPSULE = "capsule"
    SYRUP = "syrup"
    INJECTION = "injection"
    DROPS = "drops"
    INHALER = "inhaler"
    CREAM = "cream"
    POWDER = "powder"
    OTHER = "other"


class DoseUnit(StrEnum):
    TABLET = "tablet"
    CAPSULE = "capsule"
    ML = "ml"
    TEASPOON = "teaspoon"
    UNIT = "unit"
    DROP = "drop"
    PUFF = "puff"
    APPLICATION = "application"
    SACHET = "sachet"
    MG = "mg"
    DOSE = "dose"


class FoodTiming(StrEnum):
    ANY = "any"
    BEFORE_FOOD = "before_food"
    AFTER_FOOD = "after_food"


class DoseStatus(StrEnum):
    TAKEN = "taken"
    SKIPPED = "skipped"
    MISSED = "missed"
    # The row outlives an undo, so that a replay of the undone action loses to its `at`.
    UNDONE = "undone"


class Schedule(Record):
    """Once saved, only `effective_until` changes: an edit closes the schedule and adds a revision."""

    __tablename__ = "schedules"
    __table_args__ = (CheckConstraint("dose > 0", name="dose"),)

    medicine_id: Mapped[UUID] = mapped_column(ForeignKey("medicines.id", ondelete="CASCADE"), index=True)
    revision: Mapped[int]
    dose: Mapped[Decimal] = mapped_column(QUANTITY_TYPE)
    unit: Mapped[DoseUnit]
    # Ascending IST clock times as HH:mm.
    times: Mapped[list[str]]
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    food_timing: Mapped[FoodTiming]
    effective_from: Mapped[datetime]
    effective_until: Mapped[datetime | None]


class DoseLog(Record):
    __tablename__ = "dose_logs"
    __table_args__ = (UniqueConstraint("medicine_id", "due_at"),)

    medicine_id: Mapped[UUID] = mapped_column(ForeignKey("medicines.id", ondelete="CASCADE"))
    # None for a dose taken when needed, whose `due_at` is the time it was taken.
    schedule_id: Mapped[UUID | None] = mapped_column(ForeignKey("schedules.id", ondelete="CASCADE"), index=True)
    due_at: Mapped[datetime]
    dose: Mapped[Decimal] = mapped_column(QUANTITY_TYPE)
    unit: Mapped[DoseUnit]
    food_timing: Mapped[FoodTiming]
    status: Mapped[DoseStatus]
    # The time of the user's latest action, or None if only the job has written the row.
    at: Mapped[datetime | None]
    subtracted_stock: Mapped[Decimal] = mapped_column(QUANTITY_TYPE, default=0)


class Medicine(Record):
    __tablename__ = "medicines"
    __table_args__ = (
        UniqueConstraint("member_id", "idempotency_key"),
        CheckConstraint("pills_left >= 0", name="pills_left"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    pharmacy_id: Mapped[UUID | None] = mapped_column(ForeignKey("providers.id", ondelete="SET NULL"), index=True)
    idempotency_key: Mapped[str | None]
    name: Mapped[str]
    strength: Mapped[str | None]
    form: Mapped[MedicineForm]
    unit: Mapped[DoseUnit]
    pills_left: Mapped[Decimal | None] = mapped_column(QUANTITY_TYPE)
    active: Mapped[bool]
    revision: Mapped[int]
    # Every dose due before this instant has been checked for a miss. None once no dose remains.
    misses_checked_until: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[datetime]

    schedules: Mapped[list[Schedule]] = relationship(
        order_by=(Schedule.revision, Schedule.times), lazy="raise", cascade="all", passive_deletes=True
    )
    recent_logs: Mapped[list[DoseLog]] = relationship(order_by=DoseLog.due_at, lazy="raise", viewonly=True)

    @property
    def current_schedules(self) -> list[Schedule]:
        return [schedule for schedule in self.schedules if schedule.revision == self.revision]
